import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraScreen } from '@/components/scan/CameraScreen';
import { SystemSettingsButton } from '@/components/settings/SystemSettingsButton';
import {
  Button,
  Column,
  EmptyState,
  Notice,
  Screen,
  ScrollBody,
  StackHeader,
  Text,
} from '@/components/ui';
import { parseInviteLink } from '@/domain/caregivers/inviteLink';
import { useCameraPermission } from '@/hooks/scan/useCameraPermission';

interface InviteScannerProps {
  modeSwitch: ReactNode;
  onScan(code: string): void;
  onTypeInstead(): void;
}

export function InviteScanner({ modeSwitch, onScan, onTypeInstead }: InviteScannerProps) {
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function readPayload(payload: string): void {
    const code = parseInviteLink(payload);
    if (code) onScan(code);
    else setHasSeenOtherCode(true);
  }

  if (permission === 'denied' || hasCameraFailed) {
    const problem = permission === 'denied' ? 'denied' : 'failed';
    return (
      <Screen header={<StackHeader exit="close" center={modeSwitch} />}>
        <ScrollBody>
          <EmptyState
            pose="puzzled"
            title={t(`scan.camera.${problem}Title`)}
            message={t(`caregivers.join.camera.${problem}`)}
          />
          {problem === 'denied' && <SystemSettingsButton />}
          <Button label={t('caregivers.join.typeInstead')} onPress={onTypeInstead} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <CameraScreen
      hasPermission={permission === 'granted'}
      modeSwitch={modeSwitch}
      onQrCode={readPayload}
      onCameraError={() => setHasCameraFailed(true)}
    >
      {hasSeenOtherCode ? (
        <Notice tone="points" icon="qrcode-remove" title={t('caregivers.join.wrongQr')} />
      ) : (
        <Column padding="3.5" borderRadius="card" backgroundColor="background">
          <Text textAlign="center">{t('caregivers.join.aim')}</Text>
        </Column>
      )}
    </CameraScreen>
  );
}
