import { randomUUID } from 'node:crypto';

import { type DocumentData, serverTimestamp } from 'firebase/firestore';

import { MAX_DIAPER_COUNT } from '@/domain/diapers/schemas';
import { DAY_MS } from '@/domain/time/durations';

import { connectRules, expectDenied } from '../support/rulesProject';

const { connectAs, writeAsServer, createMember } = connectRules();

let ownerUid: string;

const getDateFromNow = (dayCount: number) => new Date(Date.now() + dayCount * DAY_MS);

/** The owner's document, as `uid` sees it. */
const getStockReference = (uid: string | null) => connectAs(uid).doc(`diaperStocks/${ownerUid}`);

function writeStock(uid: string | null, fields: DocumentData = {}) {
  return getStockReference(uid).set({
    userId: ownerUid,
    remainingCount: 20,
    countedAt: serverTimestamp(),
    ...fields,
  });
}

beforeAll(() => writeAsServer('users/otherMember', {}));

beforeEach(async () => {
  ownerUid = await createMember();
});

it.each([0, MAX_DIAPER_COUNT])('lets the owner store remainingCount=%s', async (remainingCount) => {
  await writeStock(ownerUid, { remainingCount });

  expect((await getStockReference(ownerUid).get()).data()).toMatchObject({ remainingCount });
});

it('lets the owner read the missing document', async () => {
  expect((await getStockReference(ownerUid).get()).exists).toBe(false);
});

it('lets the owner advance the anchor to a past instant', async () => {
  await writeStock(ownerUid, { countedAt: getDateFromNow(-20) });

  await expect(writeStock(ownerUid, { countedAt: getDateFromNow(-7) })).resolves.toBeUndefined();
});

it('denies a rollover that would replace a later adjustment', async () => {
  await writeStock(ownerUid);

  await expectDenied(writeStock(ownerUid, { countedAt: getDateFromNow(-7) }));
});

describe.each(['otherMember', null])('uid=%s', (uid) => {
  it('cannot read', () => expectDenied(getStockReference(uid).get()));
  it('cannot write', () => expectDenied(writeStock(uid)));
  it('cannot write with its own userId', () => expectDenied(writeStock(uid, { userId: uid })));
});

it.each([
  { remainingCount: -1 },
  { remainingCount: MAX_DIAPER_COUNT + 1 },
  { remainingCount: 1.5 },
  { remainingCount: '20' },
  { countedAt: getDateFromNow(1) },
  { countedAt: 0 },
  { userId: 'otherMember' },
  { pointBalance: 100 },
])('denies the fields %j', (fields) => expectDenied(writeStock(ownerUid, fields)));

it('denies a write without a profile', async () => {
  ownerUid = randomUUID();

  await expectDenied(writeStock(ownerUid));
});

it('denies a deletion', async () => {
  await writeStock(ownerUid);

  await expectDenied(getStockReference(ownerUid).delete());
});
