import { z } from 'zod';

import { getNextExpiry } from '@/domain/points/expiry';
import { pointLotSchema, pointTxnSchema } from '@/domain/points/schemas';
import { useCachedQuery, usePagedQuery } from '@/hooks/common/useCachedQuery';
import { useJapanToday } from '@/hooks/common/useClock';
import { fetchEarliestLots, fetchPointTxnPage } from '@/services/points';
import { LEDGER_QUERY_KEY } from '@/services/queryCache';

const lotsSchema = z.array(pointLotSchema);

export function usePointTxns(uid: string) {
  return usePagedQuery({
    ownerId: uid,
    key: [LEDGER_QUERY_KEY, 'txns'],
    itemSchema: pointTxnSchema,
    fetchPage: (firestore, cursor) => fetchPointTxnPage(firestore, uid, cursor),
  });
}

export function useEarliestLots(uid: string) {
  return useCachedQuery({
    ownerId: uid,
    key: [LEDGER_QUERY_KEY, 'lots'],
    schema: lotsSchema,
    fetchData: (firestore) => fetchEarliestLots(firestore, uid),
  });
}

export function useNextExpiry(uid: string) {
  const japanToday = useJapanToday();
  const { data: lots } = useEarliestLots(uid);
  return lots ? getNextExpiry(lots, japanToday) : null;
}
