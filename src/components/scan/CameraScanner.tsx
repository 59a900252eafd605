import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, StackHeader } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import { SchemeOverride } from '@/context/ThemeProvider';
import { useIsForeground, useIsOnline } from '@/hooks/common/useNetwork';
import type { SerialScanner } from '@/hooks/scan/useSerialScanner';
import type { CameraHandle } from '@/services/types';

import { ViewfinderFrame, ViewfinderPanel } from './Viewfinder';

interface CameraScannerProps {
  scanner: SerialScanner;
  hasPermission: boolean;
  modeSwitch: ReactNode;
  onCameraError(): void;
}

export function CameraScanner({
  scanner,
  hasPermission,
  modeSwitch,
  onCameraError,
}: CameraScannerProps) {
  const { t } = useTranslation();
  const { camera, textRecognizer } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function readNumber(): void {
    if (cameraRef.current) scanner.submitPicture(cameraRef.current);
  }

  return (
    <SchemeOverride scheme="dark">
      <Column flex={1} paddingTop={insets.top} backgroundColor="background">
        {isFocused && <StatusBar style="light" />}
        {hasPermission && isFocused && isForeground && (
          <Column position="absolute" inset={0}>
            <camera.View
              ref={cameraRef}
              isTorchOn={isTorchOn}
              onQrCode={(payload) => isOnline && scanner.submitQrPayload(payload)}
              onError={onCameraError}
            />
          </Column>
        )}
        <ViewfinderFrame />
        <StackHeader
          exit="close"
          center={modeSwitch}
          trailing={
            <IconButton
              role="switch"
              isChecked={isTorchOn}
              variant={isTorchOn ? 'primary' : 'secondary'}
              icon="flashlight"
              label={t('scan.torch')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
        {!scanner.registration && (
          <ViewfinderPanel
            scanner={scanner}
            onReadNumber={textRecognizer ? readNumber : undefined}
          />
        )}
      </Column>
    </SchemeOverride>
  );
}
