import { useTranslation } from 'react-i18next';

import { SystemSettingsButton } from '@/components/settings/SystemSettingsButton';
import { Notice } from '@/components/ui';

export type CameraProblem = 'denied' | 'failed';

export function CameraProblemNotice({ problem }: { problem: CameraProblem }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="points"
      icon="camera-off-outline"
      title={t(`scan.camera.${problem}Title`)}
      message={t(`scan.camera.${problem}Message`)}
    >
      {problem === 'denied' && <SystemSettingsButton />}
    </Notice>
  );
}
