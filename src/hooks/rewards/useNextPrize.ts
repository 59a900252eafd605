import { useTranslation } from 'react-i18next';

import { findNextPrize, getMissingPoints } from '@/domain/rewards/prizes';
import { useFormat } from '@/hooks/common/useFormat';

import { usePrizes } from './usePrizes';

/** Progress toward the cheapest prize that `pointBalance` does not reach, or null without one. */
export function useNextPrize(pointBalance: number) {
  const { t } = useTranslation();
  const { selectText } = useFormat();
  const prize = findNextPrize(usePrizes().prizes ?? [], pointBalance);
  if (!prize) return null;

  const title = selectText(prize.title, prize.titleJa);
  const missingPoints = getMissingPoints(prize, pointBalance);
  return {
    title,
    missingPoints,
    fraction: pointBalance / prize.cost,
    progressText: t('points.moreForPrize', { count: missingPoints, title }),
  };
}
