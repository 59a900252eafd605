import { randomUUID } from 'node:crypto';

import { FieldValue, type Firestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { MINUTE_MS } from '../../../src/domain/time/durations';
import { parseOptionalDocument } from '../shared/documents';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';
import { hashMemberId } from './records';

export const MAX_ATTEMPT_COUNT = 5;
export const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;

/** `legacyAttempts/{ID digest}`, for known and unknown IDs alike. */
export const attemptLogSchema = z.object({
  attempts: z.array(z.object({ id: z.string(), startedAt: z.int() })),
});

/**
 * Counts an attempt before its password is checked, so that concurrent calls cannot exceed the
 * limit. The returned function removes that attempt alone: clearing all of them would let a member
 * of one source reset the limit for the same ID in the other.
 */
export async function reserveAttempt(firestore: Firestore, now: number, memberId: string) {
  const logRef = firestore.doc(`legacyAttempts/${hashMemberId(memberId)}`);
  const attempt = { id: randomUUID(), startedAt: now };

  await runTransaction(firestore, async (transaction) => {
    const log = parseOptionalDocument(attemptLogSchema, await transaction.get(logRef));
    const recentAttempts = (log?.attempts ?? []).filter(
      ({ startedAt }) => now - startedAt < ATTEMPT_WINDOW_MS,
    );
    if (recentAttempts.length >= MAX_ATTEMPT_COUNT) {
      throw new Refusal('tooManyAttempts', `memberId has attemptCount=${recentAttempts.length}`);
    }
    transaction.set(logRef, {
      attempts: [...recentAttempts, attempt],
      // The field of the collection's TTL policy.
      expiresAt: Timestamp.fromMillis(now + ATTEMPT_WINDOW_MS),
    });
  });

  return () => logRef.update({ attempts: FieldValue.arrayRemove(attempt) });
}
