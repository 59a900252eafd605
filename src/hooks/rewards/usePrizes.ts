import { useEffect, useMemo } from 'react';

import { isPrizeActive } from '@/domain/rewards/prizes';
import { prizeSchema } from '@/domain/rewards/schemas';
import { MINUTE_MS } from '@/domain/time/durations';
import { useCachedQuery, usePagedQuery } from '@/hooks/common/useCachedQuery';
import { useJapanToday } from '@/hooks/common/useClock';
import { fetchPrize, fetchPrizePage } from '@/services/prizes';
import { DEVICE_OWNER } from '@/services/storage';

export const PRIZES_KEY = 'prizes';

const optionalPrizeSchema = prizeSchema.nullable();

function useCatalog(staleTime: number) {
  const japanToday = useJapanToday();
  return usePagedQuery({
    ownerId: DEVICE_OWNER,
    key: [PRIZES_KEY, 'catalog'],
    itemSchema: prizeSchema,
    fetchPage: (firestore, cursor) => fetchPrizePage(firestore, japanToday, cursor),
    staleTime,
  });
}

/**
 * The prizes on offer today, cheapest first. With `maxCost`, only those in stock up to that cost.
 * `prizes` is undefined until it has loaded, and `hasMore` says that later pages can add to it.
 */
export function usePrizes(maxCost: number | null) {
  const japanToday = useJapanToday();
  const query = useCatalog(MINUTE_MS);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const prizes = useMemo(
    () =>
      data
        ?.filter((prize) => isPrizeActive(prize, japanToday))
        .filter((prize) => maxCost === null || (prize.stock > 0 && prize.cost <= maxCost)),
    [data, japanToday, maxCost],
  );
  const hasMore = hasNextPage && (data?.at(-1)?.cost ?? 0) <= (maxCost ?? Infinity);

  // An empty list cannot be scrolled to its next page.
  const isPending = prizes?.length === 0 && hasMore;
  useEffect(() => {
    if (isPending && !isFetching && !isError) void fetchNextPage();
  }, [isPending, isFetching, isError, data, fetchNextPage]);

  return { prizes: isPending ? undefined : prizes, hasMore, query };
}

/** `prize` is undefined until it has loaded, and null when it is not on offer. */
export function usePrize(prizeId: string) {
  const japanToday = useJapanToday();
  const catalog = useCatalog(Infinity);
  const query = useCachedQuery({
    ownerId: DEVICE_OWNER,
    key: [PRIZES_KEY, 'prize', prizeId],
    schema: optionalPrizeSchema,
    fetchData: (firestore) => fetchPrize(firestore, prizeId),
    staleTime: 0,
  });
  const listedPrize = catalog.data?.find(({ id }) => id === prizeId);
  const prize =
    listedPrize && catalog.dataUpdatedAt > query.dataUpdatedAt ? listedPrize : query.data;
  return { prize: prize && (isPrizeActive(prize, japanToday) ? prize : null), query };
}
