import type { DiaperKind, LogEntry } from '../log/schemas';
import { getLocalDate, listDates } from '../time/calendar';

export type DailyChangeCount = Record<DiaperKind, number> & { date: string; total: number };

export function isDiaperChange(entry: LogEntry): boolean {
  return entry.type === 'diaper' && !entry.deleted;
}

/** One item for each of the `dayCount` local days that end with `today`, oldest first. */
export function countDailyChanges(
  entries: LogEntry[],
  today: string,
  dayCount: number,
): DailyChangeCount[] {
  const days = listDates(today, dayCount).map((date) => ({
    date,
    wet: 0,
    dirty: 0,
    both: 0,
    total: 0,
  }));
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  for (const { startAt, diaperKind } of entries.filter(isDiaperChange)) {
    const day = daysByDate.get(getLocalDate(startAt));
    if (!day) continue;
    day[diaperKind ?? 'wet'] += 1;
    day.total += 1;
  }
  return days;
}

/** Excludes `today`, which is incomplete, and unlogged days. Null if no day remains. */
export function getDailyAverage(days: DailyChangeCount[], today: string): number | null {
  const loggedDays = days.filter(({ date, total }) => date !== today && total > 0);
  if (loggedDays.length === 0) return null;
  return loggedDays.reduce((sum, { total }) => sum + total, 0) / loggedDays.length;
}
