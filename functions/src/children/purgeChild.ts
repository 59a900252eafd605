import type { Firestore } from 'firebase-admin/firestore';

import { getInviteRef } from '../caregivers/invites';
import { waitForAll } from '../shared/concurrency';
import { deleteDocuments, WRITE_PAGE_SIZE } from '../shared/documents';
import { runTransaction } from '../shared/transaction';

/**
 * Removes a deleted child's invite and every member's entries and import records, and blanks the
 * tombstone that tells other devices of the deletion. A repeated call continues an interrupted one.
 */
export async function handlePurgeChild(firestore: Firestore, childId: string): Promise<void> {
  await waitForAll([
    getInviteRef(firestore, childId).delete(),
    deleteDocuments(
      firestore.collection('logEntries').where('childId', '==', childId).limit(WRITE_PAGE_SIZE),
    ),
    deleteDocuments(
      firestore.collection('logImports').where('childId', '==', childId).limit(WRITE_PAGE_SIZE),
    ),
  ]);
  const childRef = firestore.doc(`children/${childId}`);
  await runTransaction(firestore, async (transaction) => {
    // An account deletion can have removed the tombstone in the meantime.
    if (!(await transaction.get(childRef)).exists) return;
    transaction.update(childRef, {
      name: '',
      birthDate: null,
      dueDate: null,
      sex: 'unset',
      isActive: false,
      caregiverIds: [],
      memberNicknames: {},
    });
  });
}
