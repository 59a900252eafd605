import { useTranslation } from 'react-i18next';

import { SystemSettingsButton } from '@/components/settings/SystemSettingsButton';
import { Button, Notice } from '@/components/ui';
import type { LocationProblem } from '@/services/map';

export function LocationNotice({
  problem,
  onRetry,
}: {
  problem: LocationProblem;
  onRetry?(): void;
}) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="points"
      icon={problem === 'outsideJapan' ? 'earth' : 'map-marker-off-outline'}
      title={t(`map.problems.${problem}.title`)}
      message={t(`map.problems.${problem}.message`)}
    >
      {problem === 'denied' && <SystemSettingsButton />}
      {problem === 'unavailable' && onRetry && (
        <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}
