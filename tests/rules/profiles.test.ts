import { deleteField, type DocumentData } from 'firebase/firestore';

import { NICKNAME_MAX_LENGTH, PREFECTURE_CODES } from '@/domain/accounts/schemas';

import { connectRules, expectAllowed, expectDenied } from '../support/rulesProject';

const NOTIFICATIONS = { campaigns: false, chat: true, reminders: true };

const { connectAs, createMember } = connectRules();

let ownerUid: string;

const getProfileReference = (uid: string | null) => connectAs(uid).doc(`users/${ownerUid}`);

const expectUpdateDenied = (uid: string | null, changes: DocumentData) =>
  expectDenied(getProfileReference(uid).update(changes));

beforeEach(async () => {
  ownerUid = await createMember({ prefecture: '13', pointBalance: 0, pushToken: 'token' });
});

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

it('checks only the changed fields', async () => {
  ownerUid = await createMember({ nickname: '' });

  await expectAllowed(getProfileReference(ownerUid).update({ mapVisible: true }));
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
  { pushToken: ['token'] },
  { notifications: true },
  { notifications: { campaigns: true } },
  { notifications: { ...NOTIFICATIONS, campaigns: 1 } },
  { notifications: { ...NOTIFICATIONS, chat: 1 } },
  { notifications: { ...NOTIFICATIONS, reminders: 1 } },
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
