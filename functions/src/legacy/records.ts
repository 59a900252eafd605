import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { LEGACY_SOURCES, type LegacySource } from '../../../src/domain/legacy/schemas';
import { getDigest } from '../shared/digest';

/** `legacyMembers/{source}_{ID digest}`, which only the server reads. */
export const legacyRecordSchema = z.object({
  id: z.string(),
  source: z.enum(LEGACY_SOURCES),
  memberId: z.string(),
  passwordHash: z.string(),
  pointBalance: z.int().nonnegative(),
  /** Written by the first sign-in, and never by an import. */
  uid: z.string().nullable().default(null),
  /** Written by `completeSignUp`, and never by an import. It outlasts an account deletion. */
  isCredited: z.boolean().default(false),
});
export type LegacyRecord = z.infer<typeof legacyRecordSchema>;

export type ImportedLegacyMember = Omit<LegacyRecord, 'id' | 'uid' | 'isCredited'>;

/** The same for any case and width of `memberId`. As a digest, it cannot form a path. */
export function hashMemberId(memberId: string): string {
  return getDigest(memberId.normalize('NFKC').toLowerCase());
}

export function getLegacyRecordPath(source: LegacySource, memberId: string): string {
  return `legacyMembers/${source}_${hashMemberId(memberId)}`;
}

export async function findLinkedRecordRef(firestore: Firestore, uid: string) {
  const { docs } = await firestore
    .collection('legacyMembers')
    .where('uid', '==', uid)
    .limit(1)
    .get();
  return docs[0]?.ref ?? null;
}
