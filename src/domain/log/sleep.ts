import { HOUR_MS } from '../time/durations';
import type { LogEntry, TimeRange } from './schemas';

/** A sleep that has been open this long was probably never ended. */
const OVERDUE_SLEEP_MS = 16 * HOUR_MS;

export function isOpenSleep(entry: LogEntry): boolean {
  return entry.type === 'sleep' && typeof entry.endAt !== 'number';
}

export function isSleepOverdue(entry: LogEntry, now: number): boolean {
  return isOpenSleep(entry) && now - entry.startAt >= OVERDUE_SLEEP_MS;
}

/** Sorts `ranges`, and joins those that overlap or are at most `maxGapMs` apart. */
export function mergeRanges(ranges: TimeRange[], maxGapMs = 0): TimeRange[] {
  const merged: TimeRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.startAt - second.startAt)) {
    const previous = merged.at(-1);
    if (previous && range.startAt - previous.endAt <= maxGapMs) {
      previous.endAt = Math.max(previous.endAt, range.endAt);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}

/** The non-empty parts of `ranges` that lie within `bounds`. */
export function clipRanges(ranges: TimeRange[], bounds: TimeRange): TimeRange[] {
  return ranges
    .map(({ startAt, endAt }) => ({
      startAt: Math.max(startAt, bounds.startAt),
      endAt: Math.min(endAt, bounds.endAt),
    }))
    .filter(({ startAt, endAt }) => endAt > startAt);
}

export function sumRangesMs(ranges: TimeRange[]): number {
  return ranges.reduce((totalMs, { startAt, endAt }) => totalMs + endAt - startAt, 0);
}

/** The time asleep, sorted and without overlaps. An open sleep runs to `now`, unless overdue. */
export function getSleepRanges(entries: LogEntry[], now: number): TimeRange[] {
  return mergeRanges(
    entries
      .filter((entry) => entry.type === 'sleep' && !entry.deleted && !isSleepOverdue(entry, now))
      .map(({ startAt, endAt }) => ({ startAt, endAt: endAt ?? now }))
      .filter(({ startAt, endAt }) => endAt > startAt),
  );
}

export function getSleepTotalMs(entries: LogEntry[], range: TimeRange, now: number): number {
  return sumRangesMs(clipRanges(getSleepRanges(entries, now), range));
}
