import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, Column, Row, Text } from '@/components/ui';
import { useColors } from '@/context/ThemeProvider';
import { useIsOnline } from '@/hooks/common/useNetwork';
import type { SerialScanner } from '@/hooks/scan/useSerialScanner';

import { ScanFailure, ScanOfflineNotice } from './ScanFailure';

const FRAME_SIZE = 240;

/** The aiming frame over the camera picture. */
export function ViewfinderFrame() {
  return (
    <Column
      pointerEvents="none"
      position="absolute"
      top="40%"
      left="50%"
      width={FRAME_SIZE}
      height={FRAME_SIZE}
      marginTop={-FRAME_SIZE / 2}
      marginLeft={-FRAME_SIZE / 2}
      borderWidth={3}
      borderColor="primary"
      borderRadius="sheet"
    />
  );
}

interface ViewfinderPanelProps {
  scanner: SerialScanner;
  /** Undefined where the device cannot recognize text. */
  onReadNumber?(): void;
}

/** The sticker scanner's instruction, progress or rejection. */
export function ViewfinderPanel({ scanner, onReadNumber }: ViewfinderPanelProps) {
  const { t } = useTranslation();
  const { primary } = useColors();

  if (!useIsOnline()) return <ScanOfflineNotice />;
  if (scanner.failureText) {
    return (
      <ScanFailure scanner={scanner}>
        <Button variant="secondary" label={t('scan.tryAgain')} onPress={scanner.retry} />
      </ScanFailure>
    );
  }
  return (
    <Column gap="3" padding="3.5" borderRadius="card" backgroundColor="background">
      <Row gap="2" justifyContent="center" aria-live="polite">
        {scanner.isBusy && <ActivityIndicator color={primary} />}
        <Text textAlign="center" flexShrink={1}>
          {t(scanner.isBusy ? 'scan.registering' : 'scan.aim')}
        </Text>
      </Row>
      {onReadNumber && !scanner.isBusy && (
        <Button
          variant="secondary"
          icon="text-recognition"
          label={t('scan.readNumber')}
          onPress={onReadNumber}
        />
      )}
    </Column>
  );
}
