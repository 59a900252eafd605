import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { readLiveChild } from '../children/childStore';
import { WRITE_PAGE_SIZE } from '../shared/documents';
import { runTransaction } from '../shared/transaction';

const IMPORT_PAGE_SIZE = 50;

/**
 * Resolves with whether more entries can remain. The membership is read in the same transaction, so
 * a transfer takes nothing from a caregiver who has joined again.
 */
function transferPage(firestore: Firestore, childId: string, authorId: string): Promise<boolean> {
  return runTransaction(firestore, async (transaction) => {
    const child = await readLiveChild(firestore, transaction, childId);
    if (!child || child.userId === authorId || child.caregiverIds.includes(authorId)) return false;
    const importRecords = await transaction.get(
      firestore
        .collection('logImports')
        .where('childId', '==', childId)
        .where('userId', '==', authorId)
        .limit(IMPORT_PAGE_SIZE),
    );
    const entries = await transaction.get(
      firestore
        .collection('logEntries')
        .where('childId', '==', childId)
        .where('userId', '==', authorId)
        .limit(WRITE_PAGE_SIZE),
    );
    for (const { ref } of importRecords.docs) transaction.delete(ref);
    for (const { ref } of entries.docs) {
      // `updatedAt` stays, so that the same version of each entry wins.
      transaction.update(ref, {
        userId: child.userId,
        isAuthorRemoved: true,
        syncedAt: FieldValue.serverTimestamp(),
      });
    }
    return entries.size === WRITE_PAGE_SIZE || importRecords.size === IMPORT_PAGE_SIZE;
  });
}

/**
 * Passes a former caregiver's entries to the child's owner, and removes their import records. A
 * repeated call continues an interrupted one.
 */
export async function handleTransferEntries(
  firestore: Firestore,
  childId: string,
  authorId: string,
): Promise<void> {
  let hasNextPage = true;
  while (hasNextPage) hasNextPage = await transferPage(firestore, childId, authorId);
}
