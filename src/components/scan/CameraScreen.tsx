import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, StackHeader } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import { SchemeOverride } from '@/context/ThemeProvider';
import { useIsForeground } from '@/hooks/common/useNetwork';
import type { CameraHandle } from '@/services/types';

import { ViewfinderFrame } from './Viewfinder';

interface CameraScreenProps {
  cameraRef?: Ref<CameraHandle>;
  hasPermission: boolean;
  modeSwitch: ReactNode;
  onQrCode(payload: string): void;
  onCameraError(): void;
  /** The instruction, progress or rejection, shown at thumb height. */
  children: ReactNode;
}

/** The full-screen camera with its aiming frame and torch. */
export function CameraScreen({
  cameraRef,
  hasPermission,
  modeSwitch,
  onQrCode,
  onCameraError,
  children,
}: CameraScreenProps) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <SchemeOverride scheme="dark">
      <Column flex={1} paddingTop={insets.top} backgroundColor="background">
        {isFocused && <StatusBar style="light" />}
        {hasPermission && isFocused && isForeground && (
          <Column position="absolute" inset={0}>
            <camera.View
              ref={cameraRef}
              isTorchOn={isTorchOn}
              onQrCode={onQrCode}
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
        <Column position="absolute" left="4" right="4" bottom={insets.bottom + 16}>
          {children}
        </Column>
      </Column>
    </SchemeOverride>
  );
}
