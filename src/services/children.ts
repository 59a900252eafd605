import { collection, type Firestore, limit, query, where } from 'firebase/firestore';

import { type Child, childSchema } from '@/domain/children/schemas';

import { fetchDocuments } from './documents';

export function fetchChildren(firestore: Firestore, uid: string): Promise<Child[]> {
  return fetchDocuments(
    query(
      collection(firestore, 'children'),
      where('userId', '==', uid),
      where('deleted', '==', false),
      limit(20),
    ),
    childSchema,
  );
}
