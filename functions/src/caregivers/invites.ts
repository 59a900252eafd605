import { randomInt } from 'node:crypto';

import { type Firestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '../../../src/domain/caregivers/inviteCode';
import {
  type CancelCaregiverInviteRequest,
  type CreateCaregiverInviteRequest,
  type CreateCaregiverInviteResponse,
  INVITE_LIFETIME_MS,
  MAX_CAREGIVER_COUNT,
} from '../../../src/domain/caregivers/schemas';
import type { Child } from '../../../src/domain/children/schemas';
import { instantSchema } from '../../../src/domain/time/schemas';
import { readLiveChild, requireOwnChild } from '../children/childStore';
import { getDigest } from '../shared/digest';
import { parseOptionalDocument, requireProfile } from '../shared/documents';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';

/** `caregiverInvites/{childId}`, so a child has at most one invite. Server-only. */
export const inviteSchema = z.object({
  id: z.string(),
  codeHash: z.string(),
  expiresAt: instantSchema,
});

export function getInviteRef(firestore: Firestore, childId: string) {
  return firestore.doc(`caregiverInvites/${childId}`);
}

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

export function assertBelowCaregiverLimit({ id, caregiverIds }: Child): void {
  if (caregiverIds.length < MAX_CAREGIVER_COUNT) return;
  throw new Refusal(
    'caregiverLimitReached',
    `childId=${id} has caregiverCount=${caregiverIds.length}`,
  );
}

/** The undeleted child whose unexpired invite has `codeHash`, or null. */
export async function findInvitingChild(
  firestore: Firestore,
  transaction: Transaction,
  now: number,
  codeHash: string,
): Promise<Child | null> {
  const { docs } = await transaction.get(
    firestore.collection('caregiverInvites').where('codeHash', '==', codeHash).limit(1),
  );
  const invite = parseOptionalDocument(inviteSchema, docs[0]);
  if (!invite || invite.expiresAt <= now) return null;
  return readLiveChild(firestore, transaction, invite.id);
}

/** Replaces the child's previous invite. Only the response holds the code. */
export function handleCreateCaregiverInvite(
  firestore: Firestore,
  now: number,
  uid: string,
  { childId }: CreateCaregiverInviteRequest,
): Promise<CreateCaregiverInviteResponse> {
  const code = generateInviteCode();
  const expiresAt = now + INVITE_LIFETIME_MS;

  return runTransaction(firestore, async (transaction) => {
    requireProfile(await transaction.get(firestore.doc(`users/${uid}`)));
    const child = requireOwnChild(await readLiveChild(firestore, transaction, childId), uid);
    assertBelowCaregiverLimit(child);
    transaction.set(getInviteRef(firestore, childId), {
      codeHash: getDigest(code),
      expiresAt: Timestamp.fromMillis(expiresAt),
    });
    return { code, expiresAt };
  });
}

export function handleCancelCaregiverInvite(
  firestore: Firestore,
  _now: number,
  uid: string,
  { childId }: CancelCaregiverInviteRequest,
): Promise<Record<string, never>> {
  return runTransaction(firestore, async (transaction) => {
    requireOwnChild(await readLiveChild(firestore, transaction, childId), uid);
    transaction.delete(getInviteRef(firestore, childId));
    return {};
  });
}
