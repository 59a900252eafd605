import { z } from 'zod';

import type { LogEntry, TimeRange } from '../log/schemas';
import { isOpenSleep } from '../log/sleep';
import { DAY_MS } from '../time/durations';

// A "day" here is a count of UTC days since the epoch, so it does not depend on the time zone.

export const ALL_TIME: TimeRange = { startAt: 0, endAt: Date.UTC(9999, 0) };
export const STORED_DAY_COUNT = 186;
/** The days that a cold start reads, and that a new device pulls first. */
export const RECENT_DAY_COUNT = 4;
const BACKFILL_PAGE_DAY_COUNT = 14;
/** More than one, so that deleting the last weight offline reveals the one before it. */
const PINNED_WEIGHT_COUNT = 3;

/** The types that are logged rarely, and that a device stores however old they are. */
export const sparseTypeSchema = z.enum(['weight', 'height', 'vaccination', 'milestone']);
export type SparseType = z.infer<typeof sparseTypeSchema>;

/** From `firstDay`, inclusive, to `endDay`, exclusive. A null `endDay` has no upper bound. */
export interface DayRange {
  firstDay: number;
  endDay: number | null;
}

export function getDay(instant: number): number {
  return Math.floor(instant / DAY_MS);
}

export function getTimeRange({ firstDay, endDay }: DayRange): TimeRange {
  return { startAt: firstDay * DAY_MS, endAt: endDay === null ? ALL_TIME.endAt : endDay * DAY_MS };
}

export function listDays({ startAt, endAt }: TimeRange): number[] {
  const firstDay = getDay(startAt);
  return Array.from({ length: getDay(endAt - 1) - firstDay + 1 }, (_, index) => firstDay + index);
}

/** The next days to pull, newest first, or null once the stored months are complete. */
export function getBackfillPage(
  firstCompleteDay: number | null,
  firstStoredDay: number,
): DayRange | null {
  if (firstCompleteDay === null) {
    return { firstDay: firstStoredDay + STORED_DAY_COUNT - RECENT_DAY_COUNT, endDay: null };
  }
  if (firstCompleteDay <= firstStoredDay) return null;
  const firstDay = Math.max(firstStoredDay, firstCompleteDay - BACKFILL_PAGE_DAY_COUNT);
  return { firstDay, endDay: firstCompleteDay };
}

export function groupByDay(entries: LogEntry[]): Map<number, LogEntry[]> {
  const entriesByDay = new Map<number, LogEntry[]>();
  for (const entry of entries) {
    const dayEntries = entriesByDay.get(getDay(entry.startAt)) ?? [];
    dayEntries.push(entry);
    entriesByDay.set(getDay(entry.startAt), dayEntries);
  }
  return entriesByDay;
}

export function compareByStart(first: LogEntry, second: LogEntry): number {
  return first.startAt - second.startAt || (first.id < second.id ? -1 : 1);
}

export function isWeight(entry: LogEntry): boolean {
  return entry.type === 'weight';
}

export function isSparse({ type }: LogEntry): boolean {
  return sparseTypeSchema.options.some((sparseType) => sparseType === type);
}

export function startsInRange({ startAt }: LogEntry, range: TimeRange): boolean {
  return range.startAt <= startAt && startAt < range.endAt;
}

/** The days that a cold start needs however old they are: open sleeps and the last weights. */
export function listPinnedDays(entries: LogEntry[], firstStoredDay: number): number[] {
  const liveEntries = entries.filter((entry) => !entry.deleted);
  const pinnedEntries = [
    ...liveEntries.filter((entry) => isOpenSleep(entry) && getDay(entry.startAt) >= firstStoredDay),
    ...liveEntries.filter(isWeight).sort(compareByStart).slice(-PINNED_WEIGHT_COUNT),
  ];
  return [...new Set(pinnedEntries.sort(compareByStart).map((entry) => getDay(entry.startAt)))];
}
