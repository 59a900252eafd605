import { isDeepStrictEqual } from 'node:util';

import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import { profileSchema } from '../../../src/domain/accounts/schemas';
import { parseOptionalDocument, readDocuments } from '../shared/documents';
import { runJob } from '../shared/job';
import { runTransaction } from '../shared/transaction';
import { createPresence, PRESENCE_LIFETIME_MS } from './presence';
import { readActiveChild, readPresence, replacePresence } from './presenceStore';

export const REVIEW_PAGE_SIZE = 100;

/**
 * Moves an existing presence to the active child's band, or removes it if the member opted out,
 * has no child or stopped refreshing. It reads the current documents and not a trigger's payload,
 * so repeated and reordered events are harmless.
 */
export function handleReconcilePresence(
  firestore: Firestore,
  now: number,
  uid: string,
): Promise<void> {
  return runTransaction(firestore, async (transaction) => {
    const presence = await readPresence(firestore, transaction, uid);
    if (!presence) return;
    const profileSnapshot = await transaction.get(firestore.doc(`users/${uid}`));
    const profile = parseOptionalDocument(profileSchema, profileSnapshot);
    const child = await readActiveChild(firestore, transaction, uid);
    const hasLapsed = now - presence.updatedAt >= PRESENCE_LIFETIME_MS;

    const nextPresence =
      profile?.mapVisible && child && !hasLapsed ? createPresence(presence, child, now) : null;
    if (isDeepStrictEqual(presence, nextPresence)) return;
    await replacePresence(firestore, transaction, presence, nextPresence);
  });
}

export function removePresence(firestore: Firestore, uid: string): Promise<void> {
  return runTransaction(firestore, async (transaction) => {
    const presence = await readPresence(firestore, transaction, uid);
    await replacePresence(firestore, transaction, presence, null);
  });
}

/**
 * Reconciles every presence whose `reviewAt` has passed, one at a time because they share the
 * bands' documents.
 */
export async function handleReviewPresence(firestore: Firestore, now: number): Promise<void> {
  const firstPageQuery = firestore
    .collection('mapPresence')
    .where('reviewAt', '<=', Timestamp.fromMillis(now))
    .orderBy('reviewAt')
    .limit(REVIEW_PAGE_SIZE);
  await runJob('presence review', async (runTask) => {
    for await (const { id: uid } of readDocuments(firstPageQuery, REVIEW_PAGE_SIZE)) {
      await runTask(`uid=${uid}`, () => handleReconcilePresence(firestore, now, uid));
    }
  });
}
