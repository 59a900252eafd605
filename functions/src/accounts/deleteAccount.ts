import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import { isSignInRecent } from '../../../src/domain/accounts/recentSignIn';
import { waitForAll } from '../shared/concurrency';
import { readDocuments } from '../shared/documents';
import { runJob } from '../shared/job';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';
import { DELETION_STEPS } from './deletionSteps';

const MARKER_PAGE_SIZE = 100;

function ignoreMissingUser(error: unknown): void {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
}

/**
 * Writes the marker and removes the profile atomically. From then on the rules and the callables
 * refuse the member's ID tokens, so the member adds no data while the steps run.
 */
function beginDeletion(firestore: Firestore, now: number, uid: string, signedInAt: number) {
  const markerRef = firestore.doc(`accountDeletions/${uid}`);
  return runTransaction(firestore, async (transaction) => {
    if ((await transaction.get(markerRef)).exists) return;
    if (!isSignInRecent(signedInAt, now)) {
      throw new Refusal('recentSignInRequired', `uid=${uid} has signedInAt=${signedInAt}`);
    }
    transaction.create(markerRef, { requestedAt: Timestamp.fromMillis(now), isComplete: false });
    transaction.delete(firestore.doc(`users/${uid}`));
  });
}

async function finishDeletion(
  firestore: Firestore,
  auth: Auth,
  uid: string,
  steps = DELETION_STEPS,
) {
  // Stops sign-ins and token refreshes for as long as the steps take.
  await auth.updateUser(uid, { disabled: true }).catch(ignoreMissingUser);
  await waitForAll(steps.map((runStep) => runStep(firestore, uid)));
  await auth.deleteUser(uid).catch(ignoreMissingUser);
  await firestore.doc(`accountDeletions/${uid}`).update({ isComplete: true });
}

/** A repeated call continues an interrupted one, and needs no recent sign-in. */
export async function handleDeleteAccount(
  firestore: Firestore,
  auth: Auth,
  now: number,
  { uid, signedInAt }: { uid: string; signedInAt: number },
  steps = DELETION_STEPS,
): Promise<Record<string, never>> {
  await beginDeletion(firestore, now, uid, signedInAt);
  await finishDeletion(firestore, auth, uid, steps);
  return {};
}

/** Finishes every interrupted deletion. */
export async function handleResumeDeletions(firestore: Firestore, auth: Auth): Promise<void> {
  const firstPageQuery = firestore
    .collection('accountDeletions')
    .where('isComplete', '==', false)
    .limit(MARKER_PAGE_SIZE);
  await runJob('deletion', async (runTask) => {
    for await (const { id: uid } of readDocuments(firstPageQuery, MARKER_PAGE_SIZE)) {
      await runTask(`uid=${uid}`, () => finishDeletion(firestore, auth, uid));
    }
  });
}
