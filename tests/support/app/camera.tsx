import { act, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';

import type { CameraViewProps, PermissionState } from '@/services/types';

const PICTURE_URI = 'file:///picture.jpg';

/** The user grants an `undetermined` permission when asked. */
export function createTestCamera(initialPermission: PermissionState) {
  let permission = initialPermission;
  let viewProps: CameraViewProps | null = null;

  function TestCameraView({ ref, ...props }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takePicture: async () => PICTURE_URI }));
    useEffect(() => {
      viewProps = props;
      return () => {
        viewProps = null;
      };
    });
    return null;
  }

  function getViewProps(): CameraViewProps {
    if (!viewProps) throw new Error('The camera view is not mounted');
    return viewProps;
  }

  const waitUntilStarted = () => waitFor(getViewProps);

  return {
    View: TestCameraView,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    waitUntilStarted,
    isTorchOn: () => getViewProps().isTorchOn,
    /** Reports `payload` in `frameCount` frames, with no render between them. */
    async emitQrCode(payload: string, frameCount = 1) {
      await waitUntilStarted();
      act(() => {
        for (let frame = 0; frame < frameCount; frame += 1) getViewProps().onQrCode(payload);
      });
    },
    async emitError() {
      await waitUntilStarted();
      act(() => getViewProps().onError());
    },
  };
}
