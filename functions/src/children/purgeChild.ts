import type { Firestore } from 'firebase-admin/firestore';

import { deleteDocuments, WRITE_PAGE_SIZE } from '../shared/documents';

/**
 * Removes a deleted child's entries, and blanks the tombstone that tells other devices of the
 * deletion. A repeated call continues an interrupted one.
 */
export async function handlePurgeChild(firestore: Firestore, childId: string): Promise<void> {
  await deleteDocuments(
    firestore.collection('logEntries').where('childId', '==', childId).limit(WRITE_PAGE_SIZE),
  );
  const childRef = firestore.doc(`children/${childId}`);
  // An account deletion can have removed the tombstone in the meantime.
  if (!(await childRef.get()).exists) return;
  await childRef.update({
    name: '',
    birthDate: null,
    dueDate: null,
    sex: 'unset',
    isActive: false,
  });
}
