import { useMemo } from 'react';

import { useRuntime } from '@/context/RuntimeProvider';
import { stockBasisSchema } from '@/domain/diapers/schemas';
import { type DiaperStock, getDiaperStock, getStockStartDate } from '@/domain/diapers/stock';
import type { TimeRange } from '@/domain/log/schemas';
import { useUid } from '@/hooks/auth/useSession';
import { useCachedQuery } from '@/hooks/common/useCachedQuery';
import { useToday } from '@/hooks/common/useClock';
import { fetchStockBasis, saveStockAdjustment } from '@/services/diapers';
import { LEDGER_QUERY_KEY, refreshQueries } from '@/services/queryCache';
import { DEVICE_OWNER } from '@/services/storage';
import { applyNetworkTimeout } from '@/services/timeout';

import { useHouseholdChanges } from './useHouseholdChanges';

/** Under the ledger's key, so that registering a pack refreshes it. */
const STOCK_QUERY_KEY = [LEDGER_QUERY_KEY, 'diaperStock'];
const optionalBasisSchema = stockBasisSchema.nullable();

/** `stock` is undefined until it is known, and null without a pack or an adjustment. */
export function useDiaperStockQuery() {
  const uid = useUid();
  const today = useToday();
  const { care, services } = useRuntime();
  const fetchChanges = (range: TimeRange) => care.fetchHouseholdEntries('diaper', range);
  const basisQuery = useCachedQuery({
    ownerId: uid ?? DEVICE_OWNER,
    key: STOCK_QUERY_KEY,
    schema: optionalBasisSchema,
    fetchData: async (firestore) =>
      uid ? fetchStockBasis(firestore, uid, services.clock.getNow(), fetchChanges) : null,
  });
  const basis = basisQuery.data;
  const startDate = basis ? getStockStartDate(basis.anchor, today) : null;
  const { changes, loadQuery } = useHouseholdChanges(startDate ?? today, today);

  const stock = useMemo(() => {
    if (!basis) return basis;
    return startDate && changes ? getDiaperStock(basis, changes, today) : undefined;
  }, [basis, startDate, changes, today]);

  return {
    stock,
    isError: basisQuery.isError || loadQuery.isError,
    refetch: () => Promise.all([basisQuery.refetch(), loadQuery.refetch()]),
  };
}

/** The household's diapers left and their run-out date. Null for a guest, and while unknown. */
export function useDiaperStock(): DiaperStock | null {
  return useDiaperStockQuery().stock ?? null;
}

/** Returns a function that stores a manual count and resolves once the screens show it. */
export function useStockAdjustment(uid: string) {
  const { services, queryClient } = useRuntime();

  async function adjustStock(remainingCount: number): Promise<void> {
    await saveStockAdjustment(services.firebase.firestore, uid, remainingCount);
    await refreshQueries(queryClient, [uid, ...STOCK_QUERY_KEY]);
  }

  return (remainingCount: number) =>
    applyNetworkTimeout(services.clock, adjustStock(remainingCount));
}
