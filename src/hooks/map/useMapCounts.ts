import type { AgeBand } from '@/domain/children/age';
import { mapCountsSchema } from '@/domain/map/schemas';
import { useCachedQuery } from '@/hooks/common/useCachedQuery';
import { fetchMapCounts } from '@/services/map';
import { DEVICE_OWNER } from '@/services/storage';

export const MAP_COUNTS_QUERY_KEY = 'mapCounts';

export function useMapCounts(band: AgeBand) {
  return useCachedQuery({
    ownerId: DEVICE_OWNER,
    key: [MAP_COUNTS_QUERY_KEY, band],
    schema: mapCountsSchema,
    fetchData: (firestore) => fetchMapCounts(firestore, band),
  });
}
