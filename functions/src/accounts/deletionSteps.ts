import type { Firestore, Query } from 'firebase-admin/firestore';

import { anonymizeChatData } from '../chat/anonymize';
import {
  deleteOwnedChildren,
  leaveSharedChildren,
  releaseAuthoredEntries,
} from '../children/removeMemberData';
import { unlinkLegacyRecord } from '../legacy/links';
import { removePresence } from '../map/reconcilePresence';
import { deleteDocuments, WRITE_PAGE_SIZE, writeInPages } from '../shared/documents';

/**
 * Removes one kind of a member's data. It must be idempotent, since a resumed deletion repeats it,
 * and independent of the other steps, which run concurrently.
 */
export type DeletionStep = (firestore: Firestore, uid: string) => Promise<unknown>;

function anonymizeSerials(firstPageQuery: Query): Promise<void> {
  // `state` stays `used`, so that nobody can register the serial again.
  return writeInPages(firstPageQuery, (batch, serialRef) =>
    batch.update(serialRef, { usedBy: null, requestId: null }),
  );
}

/** In sequence, because the entries' transfer and the map's triggers depend on the children. */
async function removeCareData(firestore: Firestore, uid: string): Promise<void> {
  await removePresence(firestore, uid);
  await deleteOwnedChildren(firestore, uid);
  await leaveSharedChildren(firestore, uid);
  await releaseAuthoredEntries(firestore, uid);
  await deleteDocuments(
    firestore.collection('logImports').where('userId', '==', uid).limit(WRITE_PAGE_SIZE),
  );
}

/** A feature that stores a uid adds its step here. Orders have none: shipping law requires them. */
export const DELETION_STEPS: DeletionStep[] = [
  anonymizeChatData,
  unlinkLegacyRecord,
  removeCareData,
  (firestore, uid) => firestore.doc(`inviteAttempts/${uid}`).delete(),
  (firestore, uid) => firestore.doc(`diaperStocks/${uid}`).delete(),
  (firestore, uid) =>
    deleteDocuments(
      firestore.collection('pointLots').where('userId', '==', uid).limit(WRITE_PAGE_SIZE),
    ),
  (firestore, uid) =>
    deleteDocuments(
      firestore.collection('pointTxns').where('userId', '==', uid).limit(WRITE_PAGE_SIZE),
    ),
  (firestore, uid) => firestore.doc(`registrationCounters/${uid}`).delete(),
  (firestore, uid) =>
    anonymizeSerials(
      firestore.collection('serials').where('usedBy', '==', uid).limit(WRITE_PAGE_SIZE),
    ),
];
