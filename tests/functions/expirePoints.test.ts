import { LOT_PAGE_SIZE } from '../../functions/src/points/ledgerStore';
import { connectHandlers, parseJapanTime } from '../support/backendHandlers';

const backend = connectHandlers();
const { createProfile, earnPoints, expirePoints, readPointBalance } = backend;

const EARNED_AT = parseJapanTime('2025-01-15T12:00');
const DAY_AFTER_EXPIRY = parseJapanTime('2027-01-16T00:05');

it('expires the unspent part of the oldest lot once when it runs twice', async () => {
  const uid = await createProfile();
  await earnPoints(uid, 100, EARNED_AT);
  await earnPoints(uid, 50, parseJapanTime('2025-06-01T12:00'));
  await backend.placeOrder(uid, await backend.createPrize({ cost: 80 }));

  await expirePoints(DAY_AFTER_EXPIRY);
  await expirePoints(DAY_AFTER_EXPIRY);

  const txns = await backend.readPointTxns(uid);
  expect(txns.filter(({ kind }) => kind === 'expire')).toMatchObject([{ delta: -20 }]);
  expect(await readPointBalance(uid)).toBe(50);
});

it('keeps a lot through its last day in Japan time', async () => {
  const uid = await createProfile({ pointBalance: 100, earnedAt: EARNED_AT });

  await expirePoints(parseJapanTime('2027-01-15T23:59'));

  expect(await readPointBalance(uid)).toBe(100);
});

it('reaches the members beyond the first page of lots', async () => {
  const firstUid = await createProfile();
  await backend.createOnePointLots(firstUid, LOT_PAGE_SIZE + 5, '2027-01-01');
  const secondUid = await createProfile({ pointBalance: 100, earnedAt: EARNED_AT });

  await expirePoints(DAY_AFTER_EXPIRY);

  expect([await readPointBalance(firstUid), await readPointBalance(secondUid)]).toEqual([0, 0]);
});

it('skips the lots of a deleted profile', async () => {
  const uid = await createProfile({ pointBalance: 100, earnedAt: EARNED_AT });
  await backend.firestore.doc(`users/${uid}`).delete();

  await expirePoints(DAY_AFTER_EXPIRY);

  expect(await backend.readDocument(`users/${uid}`)).toBeUndefined();
});

describe('with a balance below the sum of its lots', () => {
  const corruptBackend = connectHandlers();

  it('fails only after it has processed the other members', async () => {
    const options = { pointBalance: 100, earnedAt: EARNED_AT };
    const corruptUid = await corruptBackend.createProfile(options);
    await corruptBackend.updateDocument(`users/${corruptUid}`, { pointBalance: 1 });
    const uid = await corruptBackend.createProfile(options);

    await expect(corruptBackend.expirePoints(DAY_AFTER_EXPIRY)).rejects.toThrow('errorCount=1');
    expect(await corruptBackend.readPointBalance(uid)).toBe(0);
  });
});
