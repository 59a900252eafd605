import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type {
  SignInLegacyMemberRequest,
  SignInLegacyMemberResponse,
} from '../../../src/domain/legacy/schemas';
import { Refusal } from '../shared/refusal';
import { reserveAttempt } from './attempts';
import { linkLegacyRecord } from './links';
import type { LegacyRecord } from './records';
import { createImportedHashVerifier, type LegacyCredentialVerifier } from './verifier';

/** A linked record comes first, so that a later import never moves a member to another account. */
function selectRecord(records: LegacyRecord[], expectedUid?: string | null) {
  if (expectedUid) return records.find(({ uid }) => uid === expectedUid);
  return records.find(({ uid }) => uid !== null) ?? records[0];
}

export async function handleSignInLegacyMember(
  firestore: Firestore,
  auth: Auth,
  now: number,
  { memberId, password, expectedUid }: SignInLegacyMemberRequest,
  verifier: LegacyCredentialVerifier = createImportedHashVerifier(firestore),
): Promise<SignInLegacyMemberResponse> {
  const releaseAttempt = await reserveAttempt(firestore, now, memberId);
  const record = selectRecord(await verifier.verifyCredentials(memberId, password), expectedUid);
  if (!record) throw new Refusal('invalidCredentials', 'memberId and password match no record');
  await releaseAttempt();

  const uid = expectedUid ?? (await linkLegacyRecord(firestore, record.id));
  return { customToken: await auth.createCustomToken(uid) };
}
