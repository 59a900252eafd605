import { z } from 'zod';

import { type Child, childSchema } from '@/domain/children/schemas';
import { useCachedQuery } from '@/hooks/common/useCachedQuery';
import { fetchChildren } from '@/services/children';

const childrenSchema = z.array(childSchema);

export function useActiveChild(uid: string): Child | null {
  const { data: children } = useCachedQuery({
    ownerId: uid,
    key: ['children'],
    schema: childrenSchema,
    fetchData: (firestore) => fetchChildren(firestore, uid),
    staleTime: 0,
  });
  return children?.find((child) => child.isActive) ?? children?.[0] ?? null;
}
