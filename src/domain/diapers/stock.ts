import type { LogEntry, TimeRange } from '../log/schemas';
import { startsInRange } from '../sync/days';
import { addCalendarDays, getLocalDate } from '../time/calendar';
import { DAY_MS } from '../time/durations';
import { countDailyChanges, getDailyAverage, isDiaperChange } from './history';
import {
  MAX_DIAPER_COUNT,
  type RegisteredPack,
  type StockAnchor,
  type StockBasis,
} from './schemas';

/** The days before today that give the daily rate. */
const RATE_DAY_COUNT = 7;
const LOW_STOCK_DAY_COUNT = 3;
/** An anchor older than `ROLLOVER_AGE_MS` advances to `ROLLOVER_LAG_MS` before now. */
const ROLLOVER_AGE_MS = 14 * DAY_MS;
/** Leaves late and edited entries a week in which they still change the count. */
const ROLLOVER_LAG_MS = 7 * DAY_MS;
/** Bounds the entries that a cached basis can make the device load. */
const MAX_BASIS_AGE_DAYS = 45;

export interface DiaperStock {
  remainingCount: number;
  /** Null until a day before today has a logged change. */
  runOut: { dayCount: number; date: string } | null;
}

/** A time range that begins with `addedCount` new diapers and has no other restock. */
export interface StockInterval extends TimeRange {
  addedCount: number;
}

/** Without a stored anchor, the count starts at the first pack. Null if there is neither. */
export function createStockBasis(
  anchor: StockAnchor | null,
  packs: RegisteredPack[],
): StockBasis | null {
  const diaperPacks = packs
    .filter(({ product }) => product.category === 'diaper')
    .filter(({ createdAt }) => createdAt >= (anchor?.countedAt ?? 0))
    .sort((first, second) => first.createdAt - second.createdAt);
  if (anchor) return { anchor, packs: diaperPacks };
  const [firstPack] = diaperPacks;
  if (!firstPack) return null;
  return { anchor: { remainingCount: 0, countedAt: firstPack.createdAt }, packs: diaperPacks };
}

/** Splits the time from the anchor to `endAt` at each pack. */
export function listStockIntervals({ anchor, packs }: StockBasis, endAt: number): StockInterval[] {
  const restocks = [
    { startAt: anchor.countedAt, addedCount: anchor.remainingCount },
    ...packs
      .filter(({ createdAt }) => createdAt < endAt)
      .map(({ createdAt, product }) => ({ startAt: createdAt, addedCount: product.pieceCount })),
  ];
  return restocks.map((restock, index) => ({
    ...restock,
    endAt: restocks[index + 1]?.startAt ?? endAt,
  }));
}

/** Stops at 0 in each interval, so changes made with unregistered diapers leave no debt. */
export function countRemaining(intervals: { addedCount: number; changeCount: number }[]): number {
  const remainingCount = intervals.reduce(
    (count, { addedCount, changeCount }) => Math.max(0, count + addedCount - changeCount),
    0,
  );
  return Math.min(remainingCount, MAX_DIAPER_COUNT);
}

/** The instant that `anchor` should advance to, or null while it is recent. */
export function getRolloverInstant(anchor: StockAnchor, now: number): number | null {
  return now - anchor.countedAt > ROLLOVER_AGE_MS ? now - ROLLOVER_LAG_MS : null;
}

/** The first date whose entries `getDiaperStock` needs, or null if `anchor` is too old to use. */
export function getStockStartDate(anchor: StockAnchor, today: string): string | null {
  const anchorDate = getLocalDate(anchor.countedAt);
  if (anchorDate < addCalendarDays(today, -MAX_BASIS_AGE_DAYS)) return null;
  const rateStartDate = addCalendarDays(today, -RATE_DAY_COUNT);
  return anchorDate < rateStartDate ? anchorDate : rateStartDate;
}

/** The diapers left at `endAt`, given the diaper `changes` since the anchor. */
export function countRemainingUntil(basis: StockBasis, changes: LogEntry[], endAt: number): number {
  return countRemaining(
    listStockIntervals(basis, endAt).map((interval) => ({
      addedCount: interval.addedCount,
      changeCount: changes.filter((change) => startsInRange(change, interval)).length,
    })),
  );
}

/** `entries` are those of every child, from `getStockStartDate` on. */
export function getDiaperStock(basis: StockBasis, entries: LogEntry[], today: string): DiaperStock {
  const changes = entries.filter(isDiaperChange);
  const remainingCount = countRemainingUntil(basis, changes, Infinity);
  const dailyRate = getDailyAverage(countDailyChanges(changes, today, RATE_DAY_COUNT + 1), today);
  if (dailyRate === null) return { remainingCount, runOut: null };
  const dayCount = Math.floor(remainingCount / dailyRate);
  return { remainingCount, runOut: { dayCount, date: addCalendarDays(today, dayCount) } };
}

export function isStockLow({ runOut }: DiaperStock): boolean {
  return runOut !== null && runOut.dayCount <= LOW_STOCK_DAY_COUNT;
}
