import { useMemo } from 'react';
import { z } from 'zod';

import { isPrizeActive } from '@/domain/rewards/prizes';
import { prizeSchema } from '@/domain/rewards/schemas';
import { MINUTE_MS } from '@/domain/time/durations';
import { useCachedQuery } from '@/hooks/common/useCachedQuery';
import { useJapanToday } from '@/hooks/common/useClock';
import { fetchPrizes } from '@/services/rewards';
import { DEVICE_OWNER } from '@/services/storage';

export const PRIZES_KEY = 'prizes';

const prizesSchema = z.array(prizeSchema);

/** The prizes on offer today, cheapest first. `prizes` is undefined until they have loaded. */
export function usePrizes({ staleTime = MINUTE_MS } = {}) {
  const japanToday = useJapanToday();
  const query = useCachedQuery({
    ownerId: DEVICE_OWNER,
    key: [PRIZES_KEY],
    schema: prizesSchema,
    fetchData: (firestore) => fetchPrizes(firestore, japanToday),
    staleTime,
  });
  const prizes = useMemo(
    () =>
      query.data
        ?.filter((prize) => isPrizeActive(prize, japanToday))
        .sort((first, second) => first.cost - second.cost),
    [query.data, japanToday],
  );
  return { prizes, query };
}
