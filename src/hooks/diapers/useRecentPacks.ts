import { z } from 'zod';

import { registeredPackSchema } from '@/domain/diapers/schemas';
import { useCachedQuery } from '@/hooks/common/useCachedQuery';
import { fetchRecentPacks } from '@/services/diapers';
import { LEDGER_QUERY_KEY } from '@/services/queryCache';

const packsSchema = z.array(registeredPackSchema);

/** The household's latest diaper packs, newest first. */
export function useRecentPacks(uid: string) {
  return useCachedQuery({
    ownerId: uid,
    key: [LEDGER_QUERY_KEY, 'diaperPacks'],
    schema: packsSchema,
    fetchData: (firestore) => fetchRecentPacks(firestore, uid),
  });
}
