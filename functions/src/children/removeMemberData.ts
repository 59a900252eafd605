import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { handleRemoveCaregiver } from '../caregivers/removeCaregiver';
import { handleTransferEntries } from '../caregivers/transferEntries';
import { deleteDocuments, readDocuments, WRITE_PAGE_SIZE } from '../shared/documents';
import { runTransaction } from '../shared/transaction';
import { readLiveChild, updateChild } from './childStore';
import { handlePurgeChild } from './purgeChild';

/** Removes the children that `uid` owns, with every member's entries. */
export async function deleteOwnedChildren(firestore: Firestore, uid: string): Promise<void> {
  const children = readDocuments(
    firestore.collection('children').where('userId', '==', uid).limit(WRITE_PAGE_SIZE),
    WRITE_PAGE_SIZE,
  );
  for await (const { id: childId, ref } of children) {
    // The tombstone comes first, so that no caregiver adds an entry during the purge.
    await runTransaction(firestore, async (transaction) => {
      const child = await readLiveChild(firestore, transaction, childId);
      if (child) updateChild(firestore, transaction, Date.now(), child, { deleted: true });
    });
    await handlePurgeChild(firestore, childId);
    await ref.delete();
  }
}

export async function leaveSharedChildren(firestore: Firestore, uid: string): Promise<void> {
  const children = readDocuments(
    firestore
      .collection('children')
      .where('caregiverIds', 'array-contains', uid)
      .limit(WRITE_PAGE_SIZE),
    WRITE_PAGE_SIZE,
  );
  for await (const { id: childId } of children) {
    await handleRemoveCaregiver(firestore, Date.now(), uid, { childId, caregiverId: uid });
  }
}

/**
 * Passes the entries that `uid` wrote to their children's owners, and removes those of deleted
 * children. It starts from the entries, so it also finishes the transfer of an earlier removal.
 */
export async function releaseAuthoredEntries(firestore: Firestore, uid: string): Promise<void> {
  const firstPageQuery = firestore
    .collection('logEntries')
    .where('userId', '==', uid)
    .limit(WRITE_PAGE_SIZE);
  const transferredChildIds = new Set<string>();

  for await (const entry of readDocuments(firstPageQuery, WRITE_PAGE_SIZE)) {
    const childId = z.string().parse(entry.get('childId'));
    if (transferredChildIds.has(childId)) continue;
    await handleTransferEntries(firestore, childId, uid);
    transferredChildIds.add(childId);
  }
  await deleteDocuments(firstPageQuery);
}
