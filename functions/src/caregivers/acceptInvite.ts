import { type Firestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { profileSchema } from '../../../src/domain/accounts/schemas';
import {
  type AcceptCaregiverInviteRequest,
  type AcceptCaregiverInviteResponse,
  INVITE_LIFETIME_MS,
} from '../../../src/domain/caregivers/schemas';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { readLiveChild, updateChild } from '../children/childStore';
import { getDigest } from '../shared/digest';
import { parseOptionalDocument, requireProfile } from '../shared/documents';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';
import { assertBelowCaregiverLimit, findInvitingChild, getInviteRef } from './invites';

export const MAX_FAILURE_COUNT = 5;
export const FAILURE_WINDOW_MS = 15 * MINUTE_MS;

/** `inviteAttempts/{uid}`. Server-only. */
export const attemptLogSchema = z.object({
  failureTimes: z.array(z.int()),
  /** Lets a call whose response was lost succeed again, although its invite is removed. */
  lastAcceptance: z.object({ codeHash: z.string(), childId: z.string() }).nullable(),
});
type AttemptLog = z.infer<typeof attemptLogSchema>;

/** Omits the failures that are outside the window. */
async function readAttemptLog(
  firestore: Firestore,
  transaction: Transaction,
  now: number,
  uid: string,
): Promise<AttemptLog> {
  const snapshot = await transaction.get(firestore.doc(`inviteAttempts/${uid}`));
  const log = parseOptionalDocument(attemptLogSchema, snapshot);
  return {
    failureTimes: log?.failureTimes.filter((failedAt) => now - failedAt < FAILURE_WINDOW_MS) ?? [],
    lastAcceptance: log?.lastAcceptance ?? null,
  };
}

function writeAttemptLog(
  firestore: Firestore,
  transaction: Transaction,
  now: number,
  uid: string,
  log: AttemptLog,
): void {
  transaction.set(firestore.doc(`inviteAttempts/${uid}`), {
    ...log,
    // The field of the collection's TTL policy.
    expiresAt: Timestamp.fromMillis(now + INVITE_LIFETIME_MS),
  });
}

/**
 * Checks the code and counts a failure in one transaction, so concurrent calls can neither exceed
 * the failure limit nor use one code twice.
 */
export function handleAcceptCaregiverInvite(
  firestore: Firestore,
  now: number,
  uid: string,
  { code }: AcceptCaregiverInviteRequest,
): Promise<AcceptCaregiverInviteResponse> {
  const codeHash = getDigest(code);

  return runTransaction(firestore, async (transaction) => {
    const profile = requireProfile(await transaction.get(firestore.doc(`users/${uid}`)));
    const log = await readAttemptLog(firestore, transaction, now, uid);
    if (log.lastAcceptance?.codeHash === codeHash) {
      const joinedChild = await readLiveChild(firestore, transaction, log.lastAcceptance.childId);
      if (joinedChild?.caregiverIds.includes(uid)) return { childId: joinedChild.id };
    }
    if (log.failureTimes.length >= MAX_FAILURE_COUNT) {
      throw new Refusal('tooManyAttempts', `uid=${uid} has failureCount=${MAX_FAILURE_COUNT}`);
    }

    const child = await findInvitingChild(firestore, transaction, now, codeHash);
    // An owner without a profile is deleting the account.
    const ownerSnapshot = child && (await transaction.get(firestore.doc(`users/${child.userId}`)));
    const owner = ownerSnapshot && parseOptionalDocument(profileSchema, ownerSnapshot);
    if (!child || !owner) {
      const failureTimes = [...log.failureTimes, now];
      writeAttemptLog(firestore, transaction, now, uid, { ...log, failureTimes });
      return new Refusal('inviteInvalid', 'code is unknown, used, replaced or expired');
    }
    if (child.userId === uid || child.caregiverIds.includes(uid)) {
      throw new Refusal('alreadyMember', `uid=${uid} is a member of childId=${child.id}`);
    }
    assertBelowCaregiverLimit(child);

    updateChild(firestore, transaction, now, child, {
      caregiverIds: [...child.caregiverIds, uid],
      memberNicknames: {
        ...child.memberNicknames,
        [child.userId]: owner.nickname,
        [uid]: profile.nickname,
      },
    });
    transaction.delete(getInviteRef(firestore, child.id));
    const lastAcceptance = { codeHash, childId: child.id };
    writeAttemptLog(firestore, transaction, now, uid, { ...log, lastAcceptance });
    return { childId: child.id };
  });
}
