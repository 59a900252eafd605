import { getExpiredRefundPoints, getLotExpiryDate, getNextExpiry } from '@/domain/points/expiry';
import { createExpiryEntry, createRefundEntry, createSpendEntry } from '@/domain/points/ledger';
import type { PointLot } from '@/domain/points/schemas';

const TODAY = '2027-01-15';

function createLot(id: string, remainingPoints: number, expiresOn: string, earnedAt = 0): PointLot {
  return { id, userId: 'u1', remainingPoints, isOpen: remainingPoints > 0, expiresOn, earnedAt };
}

const EXPIRED_LOT = createLot('expired', 5, '2027-01-14');
const LAST_DAY_LOT = createLot('lastDay', 20, TODAY);
const LATER_LOT = createLot('later', 50, '2027-06-01');
const LOTS = [LATER_LOT, EXPIRED_LOT, LAST_DAY_LOT];

it.each([
  ['2025-01-15T00:00+09:00', '2027-01-15'],
  ['2025-01-15T23:59+09:00', '2027-01-15'],
  ['2028-02-29T12:00+09:00', '2030-02-28'],
])('points earned at %s are valid through %s', (earnedAt, expected) => {
  expect(getLotExpiryDate(Date.parse(earnedAt))).toBe(expected);
});

describe('getNextExpiry', () => {
  it('sums the lots of the earliest date that has not passed', () => {
    const lots = [...LOTS, createLot('sameDay', 10, TODAY)];

    expect(getNextExpiry(lots, TODAY)).toEqual({ expiresOn: TODAY, points: 30 });
  });

  it('is null without a spendable lot', () => {
    expect(getNextExpiry([EXPIRED_LOT, createLot('spent', 0, TODAY)], TODAY)).toBeNull();
  });
});

it('counts only ended lots as an expired refund', () => {
  const lotSpends = LOTS.map((lot) => ({ ...lot, lotId: lot.id, points: lot.remainingPoints }));

  expect(getExpiredRefundPoints(lotSpends, TODAY)).toBe(5);
});

describe('createExpiryEntry', () => {
  it('closes only the lots that have ended', () => {
    expect(createExpiryEntry(LOTS, TODAY)).toMatchObject({
      delta: -5,
      changedLots: [{ id: 'expired', remainingPoints: 0, isOpen: false }],
    });
  });

  it('is null when no lot has ended', () => {
    expect(createExpiryEntry([LAST_DAY_LOT], TODAY)).toBeNull();
  });
});

describe('createSpendEntry', () => {
  it('takes the oldest valid lots', () => {
    expect(createSpendEntry(LOTS, 30, TODAY)?.changedLots).toMatchObject([
      { id: 'lastDay', remainingPoints: 0, isOpen: false },
      { id: 'later', remainingPoints: 40, isOpen: true },
    ]);
  });

  it('takes the earlier of two lots of one day', () => {
    const lots = [createLot('second', 10, TODAY, 2), createLot('first', 10, TODAY, 1)];

    expect(createSpendEntry(lots, 10, TODAY)?.lotSpends).toMatchObject([{ lotId: 'first' }]);
  });

  it('is null when only an expired lot would cover the rest', () => {
    expect(createSpendEntry(LOTS, 71, TODAY)).toBeNull();
  });
});

it('reopens a spent lot on a refund', () => {
  const lotSpends = [{ lotId: 'spent', points: 20, expiresOn: TODAY }];

  expect(createRefundEntry([createLot('spent', 0, TODAY)], lotSpends)).toMatchObject({
    delta: 20,
    changedLots: [{ remainingPoints: 20, isOpen: true, expiresOn: TODAY }],
  });
});
