import type { Firestore } from 'firebase-admin/firestore';

import { readPages } from '../shared/documents';

const PAGE_SIZE = 400;

/**
 * Removes a deleted child's entries, and blanks the tombstone that tells other devices of the
 * deletion. A repeated call continues an interrupted one.
 */
export async function handlePurgeChild(firestore: Firestore, childId: string): Promise<void> {
  const entriesQuery = firestore
    .collection('logEntries')
    .where('childId', '==', childId)
    .select()
    .limit(PAGE_SIZE);
  for await (const entries of readPages(entriesQuery, PAGE_SIZE, (query) => query.get())) {
    const batch = firestore.batch();
    for (const entry of entries) batch.delete(entry.ref);
    await batch.commit();
  }
  await firestore
    .doc(`children/${childId}`)
    .update({ name: '', birthDate: null, dueDate: null, sex: 'unset', isActive: false });
}
