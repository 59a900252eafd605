import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { parseDocument } from '../shared/documents';
import { runTransaction } from '../shared/transaction';
import { findLinkedRecordRef, legacyRecordSchema } from './records';

/** Returns the record's uid. A uid with a deletion marker is never usable again, so it is replaced. */
export function linkLegacyRecord(firestore: Firestore, recordId: string): Promise<string> {
  const recordRef = firestore.doc(`legacyMembers/${recordId}`);
  return runTransaction(firestore, async (transaction) => {
    const { uid } = parseDocument(legacyRecordSchema, await transaction.get(recordRef));
    if (uid) {
      const marker = await transaction.get(firestore.doc(`accountDeletions/${uid}`));
      if (!marker.exists) return uid;
    }
    const newUid = randomUUID();
    transaction.update(recordRef, { uid: newUid });
    return newUid;
  });
}

/** Keeps the credentials and `isCredited`, so that the member can join again with 0 points. */
export async function unlinkLegacyRecord(firestore: Firestore, uid: string): Promise<void> {
  const recordRef = await findLinkedRecordRef(firestore, uid);
  if (!recordRef) return;
  await runTransaction(firestore, async (transaction) => {
    // A concurrent sign-in can have linked a new uid since the query.
    const record = parseDocument(legacyRecordSchema, await transaction.get(recordRef));
    if (record.uid === uid) transaction.update(recordRef, { uid: null });
  });
}
