import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { importSummarySchema } from '../../../src/domain/transfer/schemas';
import { readLiveChild } from '../children/childStore';
import { deriveId } from '../shared/digest';
import { requireProfile } from '../shared/documents';
import { Refusal } from '../shared/refusal';

/** `logImports/{id}`, which only the server reads and writes. */
export const importRecordSchema = importSummarySchema.extend({
  userId: z.string(),
  childId: z.string(),
  /** The entries that this import added and that an undo has not removed yet. */
  entryIds: z.array(z.string()),
});

/** The same for every member and every export that holds the event. */
export function getImportedEntryRef(firestore: Firestore, childId: string, sourceKey: string) {
  return firestore.doc(`logEntries/import-${deriveId(childId, sourceKey)}`);
}

/** An entry that a member has deleted counts as imported. One that an undo removed does not. */
export function isAlreadyImported(snapshot: DocumentSnapshot): boolean {
  return snapshot.exists && snapshot.get('isImportUndone') !== true;
}

export async function requireChildMember(
  firestore: Firestore,
  transaction: Transaction,
  childId: string,
  uid: string,
): Promise<void> {
  requireProfile(await transaction.get(firestore.doc(`users/${uid}`)));
  const child = await readLiveChild(firestore, transaction, childId);
  if (child?.userId !== uid && !child?.caregiverIds.includes(uid)) {
    throw new Refusal('childNotFound', `uid=${uid} is not a member of childId=${childId}`);
  }
}
