import type { Firestore } from 'firebase-admin/firestore';

import { profileSchema } from '../../../src/domain/accounts/schemas';
import { readMemberChildren, updateChild } from '../children/childStore';
import { parseOptionalDocument } from '../shared/documents';
import { runTransaction } from '../shared/transaction';

/**
 * Copies the member's nickname to the shared children. It reads the current profile and not a
 * trigger's payload, so repeated and reordered events are harmless.
 */
export function handleSyncNickname(firestore: Firestore, now: number, uid: string): Promise<void> {
  return runTransaction(firestore, async (transaction) => {
    const profileSnapshot = await transaction.get(firestore.doc(`users/${uid}`));
    const profile = parseOptionalDocument(profileSchema, profileSnapshot);
    if (!profile) return;

    for (const child of await readMemberChildren(firestore, transaction, uid)) {
      const copiedNickname = child.memberNicknames[uid];
      if (copiedNickname === undefined || copiedNickname === profile.nickname) continue;
      const memberNicknames = { ...child.memberNicknames, [uid]: profile.nickname };
      updateChild(firestore, transaction, now, child, { memberNicknames });
    }
  });
}
