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

async function addTwin(firestore: Firestore, uid: string, twin: SampleMember['twin']) {
  const { docs } = await firestore.collection('children').where('userId', '==', uid).get();
  if (docs.length > 1) return;
  await firestore.doc(`children/${uid}-twin`).set({ ...docs[0]?.data(), ...twin, isActive: false });
}

async function seedMember(
  firestore: Firestore,
  now: number,
  { key, email }: TestLogin,
  { signUp, twin, history }: SampleMember,
): Promise<void> {
  const uid = getSampleUid(key);
  await ensureAuthUser(uid, email);
  // Signs up at `now` and backdates afterwards, because a history can start before the birth date.
  await handleCompleteSignUp(firestore, now, uid, { ...signUp, hasAcceptedTerms: true }, email);
  if (twin) await addTwin(firestore, uid, twin);
  const membershipDayCount = Math.max(0, ...history.map(({ daysAgo }) => daysAgo));
  const createdAt = Timestamp.fromMillis(now - membershipDayCount * DAY_MS);
  await firestore.doc(`users/${uid}`).update({ createdAt, termsAcceptedAt: createdAt });
  await replayHistory(firestore, now, uid, history);
}

export function createMemberSeeder(keys: TestLoginKey[]) {
  return async (firestore: Firestore, now: number): Promise<void> => {
    const members = createSampleMembers(getJapanDate(now));
    const logins = TEST_LOGINS.filter(({ key }) => keys.includes(key));
    await Promise.all(logins.map((login) => seedMember(firestore, now, login, members[login.key])));
  };
}
