import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import { useToast } from '@/hooks/common/useToast';
import type { LocationProblem } from '@/services/map';

export function LocationNotice({
  problem,
  onRetry,
}: {
  problem: LocationProblem;
  onRetry?(): void;
}) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { showFailure } = useToast();
  return (
    <Notice
      tone="points"
      icon={problem === 'outsideJapan' ? 'earth' : 'map-marker-off-outline'}
      title={t(`map.problems.${problem}.title`)}
      message={t(`map.problems.${problem}.message`)}
    >
      {problem === 'denied' && (
        <Button
          variant="secondary"
          label={t('map.openSettings')}
          onPress={() => openSystemSettings().catch(showFailure)}
        />
      )}
      {problem === 'unavailable' && onRetry && (
        <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}
