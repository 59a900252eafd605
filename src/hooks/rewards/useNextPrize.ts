import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRuntime } from '@/context/RuntimeProvider';
import { findNextPrize, getMissingPoints, isPrizeActive } from '@/domain/rewards/prizes';
import { prizeSchema } from '@/domain/rewards/schemas';
import { HOUR_MS } from '@/domain/time/durations';
import { useCachedQuery } from '@/hooks/common/useCachedQuery';
import { useJapanToday } from '@/hooks/common/useClock';
import { useFormat } from '@/hooks/common/useFormat';
import { fetchNextPrizes } from '@/services/prizes';
import { LEDGER_QUERY_KEY } from '@/services/queryCache';

const prizesSchema = z.array(prizeSchema);

/** Progress toward the cheapest prize that `pointBalance` does not reach, or null without one. */
export function useNextPrize(uid: string, pointBalance: number) {
  const { t } = useTranslation();
  const { selectText } = useFormat();
  const { session } = useRuntime();
  const japanToday = useJapanToday();
  const { data: prizes = [] } = useCachedQuery({
    ownerId: uid,
    key: [LEDGER_QUERY_KEY, 'nextPrizes'],
    schema: prizesSchema,
    fetchData(firestore) {
      // A change of the balance starts this fetch before the next render passes it in.
      const currentBalance = session.store.getState().profile?.pointBalance ?? pointBalance;
      return fetchNextPrizes(firestore, japanToday, currentBalance);
    },
    staleTime: 12 * HOUR_MS,
  });
  const activePrizes = prizes.filter((prize) => isPrizeActive(prize, japanToday));
  const prize = findNextPrize(activePrizes, pointBalance);
  if (!prize) return null;

  const title = selectText(prize.title, prize.titleJa);
  const missingPoints = getMissingPoints(prize, pointBalance);
  return {
    fraction: pointBalance / prize.cost,
    progressText: t('points.moreForPrize', { count: missingPoints, title }),
  };
}
