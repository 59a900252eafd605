import { randomUUID } from 'node:crypto';

import { assertFails, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteField, type DocumentData, setLogLevel } from 'firebase/firestore';

import { NICKNAME_MAX_LENGTH, PREFECTURE_CODES } from '@/domain/accounts/schemas';

import { loadRules } from '../support/backendRules';

const NOTIFICATIONS = { campaigns: false, chat: true, reminders: true };

let environment: RulesTestEnvironment;
let ownerUid: string;

function getProfileReference(uid: string | null) {
  const context = uid
    ? environment.authenticatedContext(uid)
    : environment.unauthenticatedContext();
  return context.firestore().doc(`users/${ownerUid}`);
}

async function expectUpdateDenied(uid: string | null, changes: DocumentData) {
  expect(await assertFails(getProfileReference(uid).update(changes))).toMatchObject({
    code: 'permission-denied',
  });
}

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('error');
  environment = await loadRules(`demo-rules-${randomUUID().slice(0, 8)}`);
});

beforeEach(() => {
  ownerUid = randomUUID();
  const profile = { nickname: 'Hana', prefecture: '13', pointBalance: 0, pushToken: 'token' };
  return environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(`users/${ownerUid}`).set(profile),
  );
});

afterAll(() => environment.cleanup());

it.each([
  { nickname: 'は'.repeat(NICKNAME_MAX_LENGTH) },
  { prefecture: PREFECTURE_CODES.at(0) },
  { prefecture: PREFECTURE_CODES.at(-1) },
  { mapVisible: true },
  { pushToken: 'newToken' },
  { pushToken: null },
  { notifications: NOTIFICATIONS },
])('lets the owner write %j', async (changes) => {
  await getProfileReference(ownerUid).update(changes);

  expect((await getProfileReference(ownerUid).get()).data()).toMatchObject(changes);
});

it.each(['otherMember', null])('denies an update by uid=%s', (uid) =>
  expectUpdateDenied(uid, { nickname: 'Mika' }),
);

it.each([
  { nickname: '' },
  { nickname: '  ' },
  { nickname: 'a'.repeat(NICKNAME_MAX_LENGTH + 1) },
  { nickname: 1 },
  { prefecture: '00' },
  { prefecture: '48' },
  { prefecture: '130' },
  { prefecture: 13 },
  { mapVisible: 'true' },
  { pushToken: '' },
  { pushToken: 1 },
  { notifications: true },
  { notifications: { campaigns: true } },
  { notifications: { ...NOTIFICATIONS, chat: 1 } },
  { notifications: { ...NOTIFICATIONS, orders: true } },
  { nickname: 'Mika', pointBalance: 100 },
  { email: 'other@example.com' },
  { legacyMemberId: 'A1' },
  { role: 'operator' },
])('denies the owner writing %j', (changes) => expectUpdateDenied(ownerUid, changes));

it('denies an oversized push token', () =>
  expectUpdateDenied(ownerUid, { pushToken: 'a'.repeat(4097) }));

it.each(['nickname', 'pointBalance'])('denies removing %s', (field) =>
  expectUpdateDenied(ownerUid, { [field]: deleteField() }),
);
