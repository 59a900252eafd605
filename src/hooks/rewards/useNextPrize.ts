import { useTranslation } from 'react-i18next';

import { findNextPrize, getMissingPoints } from '@/domain/rewards/prizes';
import { HOUR_MS } from '@/domain/time/durations';
import { useFormat } from '@/hooks/common/useFormat';

import { usePrizes } from './usePrizes';

/** Progress toward the cheapest prize that `pointBalance` does not reach, or null without one. */
export function useNextPrize(pointBalance: number) {
  const { t } = useTranslation();
  const { selectText } = useFormat();
  // Progress needs no current stock, and each refresh reads the whole catalog.
  const { prizes } = usePrizes({ staleTime: 12 * HOUR_MS });
  const prize = findNextPrize(prizes ?? [], pointBalance);
  if (!prize) return null;

  const title = selectText(prize.title, prize.titleJa);
  const missingPoints = getMissingPoints(prize, pointBalance);
  return {
    fraction: pointBalance / prize.cost,
    progressText: t('points.moreForPrize', { count: missingPoints, title }),
  };
}
