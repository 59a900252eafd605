import type { Firestore } from 'firebase-admin/firestore';

import { AGE_BANDS } from '../../../src/domain/children/ageBands';
import { deleteDocuments, WRITE_PAGE_SIZE, writeInPages } from '../shared/documents';

function anonymizeMessages(firestore: Firestore, roomId: string, uid: string): Promise<void> {
  return writeInPages(
    firestore
      .doc(`chatRooms/${roomId}`)
      .collection('messages')
      .where('userId', '==', uid)
      .limit(WRITE_PAGE_SIZE),
    (batch, messageRef) => batch.update(messageRef, { userId: null, nickname: null }),
  );
}

/** Removes `uid` and the member's nickname from the chat. The text of the messages stays. */
export async function anonymizeChatData(firestore: Firestore, uid: string): Promise<void> {
  await Promise.all(AGE_BANDS.map((roomId) => anonymizeMessages(firestore, roomId, uid)));
  await deleteDocuments(
    firestore.collection('blocks').where('userId', '==', uid).limit(WRITE_PAGE_SIZE),
  );
  await deleteDocuments(
    firestore.collection('blocks').where('blockedUserId', '==', uid).limit(WRITE_PAGE_SIZE),
  );
  // A report's document ID contains the uid, so clearing `reporterId` would not be enough.
  await deleteDocuments(
    firestore.collection('reports').where('reporterId', '==', uid).limit(WRITE_PAGE_SIZE),
  );
  await firestore.doc(`chatRateLimits/${uid}`).delete();
}
