import { getAuth } from 'firebase-admin/auth';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { handleCompleteSignUp } from '../../functions/src/accounts/completeSignUp';
import { getJapanDate } from '../../src/domain/time/calendar';
import { DAY_MS } from '../../src/domain/time/durations';
import { replayHistory } from './memberHistory';
import { createSampleMembers, type SampleMember } from './sampleMembers';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin, type TestLoginKey } from './samples';

export function getSampleUid(key: TestLoginKey): string {
  return `sample-${key}`;
}

async function ensureAuthUser(uid: string, email: string): Promise<void> {
  const { users } = await getAuth().getUsers([{ uid }]);
  if (users.length === 0) await getAuth().createUser({ uid, email, password: TEST_PASSWORD });
}

async function seedMember(
  firestore: Firestore,
  now: number,
  { key, email }: TestLogin,
  { signUp, history }: SampleMember,
): Promise<void> {
  const uid = getSampleUid(key);
  await ensureAuthUser(uid, email);
  // Signs up at `now` and backdates afterwards, because a history can start before the birth date.
  await handleCompleteSignUp(firestore, now, uid, { ...signUp, hasAcceptedTerms: true }, email);
  const membershipDayCount = Math.max(0, ...history.map(({ daysAgo }) => daysAgo));
  const createdAt = Timestamp.fromMillis(now - membershipDayCount * DAY_MS);
  await firestore.doc(`users/${uid}`).update({ createdAt, termsAcceptedAt: createdAt });
  await replayHistory(firestore, now, uid, history);
}

export async function seedMembers(firestore: Firestore, now: number): Promise<void> {
  const members = createSampleMembers(getJapanDate(now));
  await Promise.all(
    TEST_LOGINS.map((login) => seedMember(firestore, now, login, members[login.key])),
  );
}
