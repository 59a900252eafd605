import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraViewProps } from '@/services/types';

import { createPermission } from './permissions';

function PhoneCameraView({ ref, isTorchOn, onQrCode, onError }: CameraViewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!cameraRef.current) throw new Error('takePicture was called on an unmounted camera');
      const picture = await cameraRef.current.takePictureAsync({
        quality: 0.8,
        shutterSound: false,
      });
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={(barcode) => onQrCode(barcode.data)}
      onMountError={onError}
    />
  );
}

export const phoneCamera: Camera = {
  ...createPermission(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  View: PhoneCameraView,
};
