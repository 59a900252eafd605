import type { LotSpend } from '../rewards/schemas';
import { getLotExpiryDate, isLotExpired, sumRemainingPoints } from './expiry';
import type { PointLot, PointTxn } from './schemas';

/** One transaction and the new state of the lots that it changes. `delta` is their net change. */
export interface LedgerEntry {
  kind: PointTxn['kind'];
  delta: number;
  changedLots: PointLot[];
}

export interface Credit {
  kind: 'earn' | 'import' | 'adjust';
  lotId: string;
  userId: string;
  points: number;
  earnedAt: number;
}

function setRemainingPoints(lot: PointLot, remainingPoints: number): PointLot {
  return { ...lot, remainingPoints, isOpen: remainingPoints > 0 };
}

function compareOldestFirst(first: PointLot, second: PointLot): number {
  if (first.expiresOn === second.expiresOn) return first.earnedAt - second.earnedAt;
  return first.expiresOn < second.expiresOn ? -1 : 1;
}

/** The lots that can be spent on `japanToday`, oldest first. */
export function getSpendableLots(lots: readonly PointLot[], japanToday: string): PointLot[] {
  return lots
    .filter((lot) => lot.isOpen && !isLotExpired(lot, japanToday))
    .sort(compareOldestFirst);
}

export function createCreditEntry({ kind, lotId, userId, points, earnedAt }: Credit): LedgerEntry {
  const lot = {
    id: lotId,
    userId,
    remainingPoints: points,
    isOpen: points > 0,
    expiresOn: getLotExpiryDate(earnedAt),
    earnedAt,
  };
  return { kind, delta: points, changedLots: [lot] };
}

/** Closes every lot that has ended. Null if there is none. */
export function createExpiryEntry(
  lots: readonly PointLot[],
  japanToday: string,
): LedgerEntry | null {
  const expiredLots = lots.filter((lot) => lot.isOpen && isLotExpired(lot, japanToday));
  if (expiredLots.length === 0) return null;
  return {
    kind: 'expire',
    delta: -sumRemainingPoints(expiredLots),
    changedLots: expiredLots.map((lot) => setRemainingPoints(lot, 0)),
  };
}

/** Takes `cost` from the oldest spendable lots. Null if they hold less than `cost`. */
export function createSpendEntry(
  lots: readonly PointLot[],
  cost: number,
  japanToday: string,
): (LedgerEntry & { lotSpends: LotSpend[] }) | null {
  const changedLots: PointLot[] = [];
  const lotSpends: LotSpend[] = [];
  let unpaidPoints = cost;
  for (const lot of getSpendableLots(lots, japanToday)) {
    if (unpaidPoints === 0) break;
    const points = Math.min(lot.remainingPoints, unpaidPoints);
    changedLots.push(setRemainingPoints(lot, lot.remainingPoints - points));
    lotSpends.push({ lotId: lot.id, points, expiresOn: lot.expiresOn });
    unpaidPoints -= points;
  }
  return unpaidPoints === 0 ? { kind: 'spend', delta: -cost, changedLots, lotSpends } : null;
}

/** Returns a spend to its original lots, so that cancelling never extends an expiry date. */
export function createRefundEntry(
  lots: readonly PointLot[],
  lotSpends: readonly LotSpend[],
): LedgerEntry {
  const changedLots = lotSpends.map(({ lotId, points }) => {
    const lot = lots.find(({ id }) => id === lotId);
    if (!lot) throw new Error(`lotId=${lotId} of a refund is missing from lots`);
    return setRemainingPoints(lot, lot.remainingPoints + points);
  });
  const delta = lotSpends.reduce((sum, { points }) => sum + points, 0);
  return { kind: 'refund', delta, changedLots };
}
