import type { LogEntry, TimeRange } from '../log/schemas';
import { clipRanges, getSleepRanges, isSleepOverdue, mergeRanges } from '../log/sleep';
import { addCalendarDays, getLocalDate } from '../time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { getHistoryRange, getRecentEntries } from './history';
import { getInstantAt, getTimeOfDayMs } from './timeOfDay';

export const EVENING_START_MS = 17 * HOUR_MS;
export const MORNING_START_MS = 5 * HOUR_MS;
const FIRST_NAP_START_MS = 7 * HOUR_MS;

/** An evening lasts until 04:00 of the next day. */
const EVENING_END_MS = 4 * HOUR_MS;
const MAX_BLOCK_GAP_MS = 30 * MINUTE_MS;
const MIN_NIGHT_BLOCK_MS = 2 * HOUR_MS;

/** The start of the night sleep of the evening of `date`. */
export interface Night {
  date: string;
  startAt: number;
}

/** The date of the evening that `instant` belongs to or precedes. */
export function getEveningDate(instant: number): string {
  const date = getLocalDate(instant);
  return getTimeOfDayMs(instant) < EVENING_END_MS ? addCalendarDays(date, -1) : date;
}

/** The wall-clock time of `instant`, continued past 24 hours until the evening ends. */
export function getEveningTimeMs(instant: number): number {
  const timeOfDayMs = getTimeOfDayMs(instant);
  return timeOfDayMs < EVENING_END_MS ? timeOfDayMs + DAY_MS : timeOfDayMs;
}

export function getSleepBlocks(sleeps: TimeRange[]): TimeRange[] {
  return mergeRanges(sleeps, MAX_BLOCK_GAP_MS);
}

/** The nights in `sleeps`, oldest first. The current evening counts once it has a long block. */
export function findNights(sleeps: TimeRange[], now: number): Night[] {
  const blocksByDate = new Map<string, TimeRange[]>();
  for (const block of getSleepBlocks(sleeps)) {
    if (getEveningTimeMs(block.startAt) < EVENING_START_MS) continue;
    const date = getEveningDate(block.startAt);
    blocksByDate.set(date, [...(blocksByDate.get(date) ?? []), block]);
  }

  const currentDate = getEveningDate(now);
  return [...blocksByDate].flatMap(([date, blocks]) => {
    const longBlock = blocks.find(({ startAt, endAt }) => endAt - startAt >= MIN_NIGHT_BLOCK_MS);
    const firstBlock = longBlock ?? (date < currentDate ? blocks[0] : undefined);
    return firstBlock ? [{ date, startAt: firstBlock.startAt }] : [];
  });
}

/** Whether a sleep that starts at `startAt` is a nap: from 07:00, and before that day's night. */
export function isNapStart(startAt: number, nights: Night[]): boolean {
  if (getTimeOfDayMs(startAt) < FIRST_NAP_START_MS) return false;
  const date = getLocalDate(startAt);
  const night = nights.find((candidate) => candidate.date === date);
  return !night || startAt < night.startAt;
}

export interface SleepHistory {
  /** Sorted, without overlaps, and ending no later than `now`. */
  sleeps: TimeRange[];
  nights: Night[];
  isAsleep: boolean;
}

export function getSleepHistory(entries: LogEntry[], now: number): SleepHistory {
  const sleepEntries = getRecentEntries(entries, now).filter(({ type }) => type === 'sleep');
  const history = getHistoryRange(now);
  const sleeps = clipRanges(getSleepRanges(sleepEntries, now), history);
  return {
    sleeps,
    // The start of the history can cut the first evening, which would give a late bedtime.
    nights: findNights(sleeps, now).filter(
      ({ date }) => getInstantAt(date, EVENING_START_MS) >= history.startAt,
    ),
    isAsleep: sleepEntries.some(
      (entry) => (entry.endAt ?? Infinity) > now && !isSleepOverdue(entry, now),
    ),
  };
}
