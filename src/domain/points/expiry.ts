import type { LotSpend } from '../rewards/schemas';
import { addCalendarMonths, getJapanDate } from '../time/calendar';
import type { PointLot } from './schemas';

const LOT_LIFETIME_MONTHS = 24;

/** The last day, in Japan time, on which points earned at `earnedAt` can be spent. */
export function getLotExpiryDate(earnedAt: number): string {
  return addCalendarMonths(getJapanDate(earnedAt), LOT_LIFETIME_MONTHS);
}

export function isLotExpired(lot: { expiresOn: string }, japanToday: string): boolean {
  return lot.expiresOn < japanToday;
}

export function sumRemainingPoints(lots: readonly Pick<PointLot, 'remainingPoints'>[]): number {
  return lots.reduce((sum, lot) => sum + lot.remainingPoints, 0);
}

/** The earliest expiry date that has not passed, with the points of every lot that ends then. */
export function getNextExpiry(
  lots: readonly Pick<PointLot, 'remainingPoints' | 'expiresOn'>[],
  japanToday: string,
): { expiresOn: string; points: number } | null {
  const validLots = lots.filter((lot) => lot.remainingPoints > 0 && !isLotExpired(lot, japanToday));
  const [expiresOn] = validLots.map((lot) => lot.expiresOn).sort();
  if (expiresOn === undefined) return null;
  const points = sumRemainingPoints(validLots.filter((lot) => lot.expiresOn === expiresOn));
  return { expiresOn, points };
}

/** The part of an order's refund that expires at once, because its lots have ended since. */
export function getExpiredRefundPoints(lotSpends: readonly LotSpend[], japanToday: string): number {
  return lotSpends
    .filter((lotSpend) => isLotExpired(lotSpend, japanToday))
    .reduce((sum, lotSpend) => sum + lotSpend.points, 0);
}
