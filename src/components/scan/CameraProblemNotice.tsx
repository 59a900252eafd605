import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';

export type CameraProblem = 'denied' | 'failed';

interface CameraProblemNoticeProps {
  problem: CameraProblem;
  /** What the member can do instead. */
  message: string;
}

export function CameraProblemNotice({ problem, message }: CameraProblemNoticeProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  return (
    <Notice
      tone="points"
      icon="camera-off-outline"
      title={t(`scan.camera.${problem}Title`)}
      message={message}
    >
      {problem === 'denied' && (
        <Button variant="secondary" label={t('scan.openSettings')} onPress={openSystemSettings} />
      )}
    </Notice>
  );
}
