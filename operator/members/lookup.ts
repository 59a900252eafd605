import type { Firestore } from 'firebase-admin/firestore';

import { pointAdjustmentSchema } from '../../functions/src/points/adjustPoints';
import { parseDocument, parseOptionalDocument } from '../../functions/src/shared/documents';
import { type Profile, profileSchema } from '../../src/domain/accounts/schemas';
import { pointTxnSchema } from '../../src/domain/points/schemas';
import { documentIdSchema } from './documentId';

const MAX_MATCH_COUNT = 10;
const RECENT_TXN_COUNT = 20;

/** Accounts are never merged, so an e-mail address or a legacy member ID can match several. */
export async function findMembers(firestore: Firestore, identifier: string): Promise<Profile[]> {
  const text = identifier.normalize('NFKC').trim();
  const spellings = [...new Set([text, text.toLowerCase(), text.toUpperCase()])];
  const [uidMatch, emailMatches, legacyMatches] = await Promise.all([
    documentIdSchema.safeParse(text).success ? firestore.doc(`users/${text}`).get() : null,
    firestore.collection('users').where('email', 'in', spellings).limit(MAX_MATCH_COUNT).get(),
    firestore
      .collection('users')
      .where('legacyMemberId', 'in', spellings)
      .limit(MAX_MATCH_COUNT)
      .get(),
  ]);
  const members = [
    ...(uidMatch?.exists ? [uidMatch] : []),
    ...emailMatches.docs,
    ...legacyMatches.docs,
  ].map((snapshot) => parseDocument(profileSchema, snapshot));
  return [...new Map(members.map((member) => [member.id, member])).values()];
}

/** The newest transactions, each with the `reason` that an operator gave, or null. */
export async function readRecentTxns(firestore: Firestore, uid: string) {
  const { docs } = await firestore
    .collection('pointTxns')
    .where('userId', '==', uid)
    .orderBy('createdAt', 'desc')
    .limit(RECENT_TXN_COUNT)
    .get();
  if (docs.length === 0) return [];
  const adjustments = await firestore.getAll(
    ...docs.map(({ id }) => firestore.doc(`pointAdjustments/${id}`)),
  );
  return docs.map((snapshot, index) => ({
    ...parseDocument(pointTxnSchema, snapshot),
    reason: parseOptionalDocument(pointAdjustmentSchema, adjustments[index])?.reason ?? null,
  }));
}
