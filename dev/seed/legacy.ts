import { hash } from 'bcryptjs';
import type { Firestore } from 'firebase-admin/firestore';

import { getLegacyRecordPath, type ImportedLegacyMember } from '../../functions/src/legacy/records';
import { LEGACY_TEST_LOGINS, TEST_PASSWORD } from './samples';

const BCRYPT_COST = 10;

export async function seedLegacyMember(
  firestore: Firestore,
  member: Omit<ImportedLegacyMember, 'passwordHash'>,
): Promise<void> {
  const passwordHash = await hash(TEST_PASSWORD, BCRYPT_COST);
  await firestore
    .doc(getLegacyRecordPath(member.source, member.memberId))
    .set({ ...member, passwordHash }, { merge: true });
}

export async function seedLegacyMembers(firestore: Firestore): Promise<void> {
  await Promise.all(LEGACY_TEST_LOGINS.map((member) => seedLegacyMember(firestore, member)));
}
