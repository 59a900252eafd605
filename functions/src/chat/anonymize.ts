import type { Firestore } from 'firebase-admin/firestore';

import { AGE_BANDS } from '../../../src/domain/children/ageBands';
import { waitForAll } from '../shared/concurrency';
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
export function anonymizeChatData(firestore: Firestore, uid: string): Promise<void> {
  return waitForAll([
    ...AGE_BANDS.map((roomId) => anonymizeMessages(firestore, roomId, uid)),
    deleteDocuments(
      firestore.collection('blocks').where('userId', '==', uid).limit(WRITE_PAGE_SIZE),
    ),
    deleteDocuments(
      firestore.collection('blocks').where('blockedUserId', '==', uid).limit(WRITE_PAGE_SIZE),
    ),
    // A report's document ID contains the uid, so clearing `reporterId` would not be enough.
    deleteDocuments(
      firestore.collection('reports').where('reporterId', '==', uid).limit(WRITE_PAGE_SIZE),
    ),
    firestore.doc(`chatRateLimits/${uid}`).delete(),
  ]);
}
