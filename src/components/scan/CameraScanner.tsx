import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';

import { useServices } from '@/context/RuntimeProvider';
import { parseInviteLink } from '@/domain/caregivers/inviteLink';
import { JOIN_PATH } from '@/domain/caregivers/routes';
import { useIsOnline } from '@/hooks/common/useNetwork';
import type { SerialScanner } from '@/hooks/scan/useSerialScanner';
import type { CameraHandle } from '@/services/types';

import { CameraScreen } from './CameraScreen';
import { ViewfinderPanel } from './Viewfinder';

interface CameraScannerProps {
  scanner: SerialScanner;
  hasPermission: boolean;
  modeSwitch: ReactNode;
  onCameraError(): void;
}

export function CameraScanner({ scanner, ...screenProps }: CameraScannerProps) {
  const { textRecognizer } = useServices();
  const isOnline = useIsOnline();
  const cameraRef = useRef<CameraHandle>(null);
  /** The camera keeps reporting frames until the screen is replaced. */
  const isOpeningInviteRef = useRef(false);

  function readNumber(): void {
    if (cameraRef.current) scanner.submitPicture(cameraRef.current);
  }

  function openInvite(code: string): void {
    if (isOpeningInviteRef.current || scanner.isBusy || scanner.registration) return;
    isOpeningInviteRef.current = true;
    router.replace({ pathname: JOIN_PATH, params: { code } });
  }

  function readPayload(payload: string): void {
    const inviteCode = parseInviteLink(payload);
    if (inviteCode) openInvite(inviteCode);
    else if (isOnline) scanner.submitQrPayload(payload);
  }

  return (
    <CameraScreen {...screenProps} cameraRef={cameraRef} onQrCode={readPayload}>
      {!scanner.registration && (
        <ViewfinderPanel scanner={scanner} onReadNumber={textRecognizer ? readNumber : undefined} />
      )}
    </CameraScreen>
  );
}
