import { z } from 'zod';

import { productSchema } from '@/domain/points/schemas';
import { HOUR_MS } from '@/domain/time/durations';
import { useCachedQuery } from '@/hooks/common/useCachedQuery';
import { fetchDiaperProducts } from '@/services/diapers';
import { DEVICE_OWNER } from '@/services/storage';

const productsSchema = z.array(productSchema);

export function useDiaperProducts() {
  return useCachedQuery({
    ownerId: DEVICE_OWNER,
    key: ['diaperProducts'],
    schema: productsSchema,
    fetchData: fetchDiaperProducts,
    staleTime: HOUR_MS,
  });
}
