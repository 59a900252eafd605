import { startsInRange } from '../sync/days';
import { addCalendarDays, getLocalDayStart } from '../time/calendar';
import type { LogEntry, TimeRange } from './schemas';
import { isSleepOverdue } from './sleep';

/** A local calendar day. It is not 24 hours long when the clocks change. */
export function getDayRange(date: string): TimeRange {
  return { startAt: getLocalDayStart(date), endAt: getLocalDayStart(addCalendarDays(date, 1)) };
}

export function isFeed(entry: LogEntry): boolean {
  return entry.type === 'milk' || entry.type === 'breast';
}

/** The entries that start on a day, and the sleeps that run into it, latest first. */
export function getDayEntries(entries: LogEntry[], day: TimeRange, now: number): LogEntry[] {
  function isSleepFromDayBefore(entry: LogEntry): boolean {
    if (entry.type !== 'sleep' || isSleepOverdue(entry, now)) return false;
    return entry.startAt < day.startAt && (entry.endAt ?? now) > day.startAt;
  }
  return entries
    .filter((entry) => startsInRange(entry, day) || isSleepFromDayBefore(entry))
    .sort((first, second) => second.startAt - first.startAt);
}
