import { entryFieldsSchema } from '@/domain/log/schemas';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';

export const TODAY = '2027-01-20';

export function parseTime(time, daysAgo = 0) {
  return new Date(`${TODAY}T${time}`).getTime() - daysAgo * DAY_MS;
}

export function createEntry(fields) {
  const entryFields = entryFieldsSchema.parse({ childId: 'child', ...fields });
  return { ...entryFields, id: 'entry', userId: 'member', updatedAt: 0, deleted: false };
}

/** A sleep from `period`, such as `20:00-06:00`. One without an end, such as `20:00`, is open. */
export function createSleep(period, daysAgo = 0) {
  const [start, end] = period.split('-');
  const endAt = end ? parseTime(end, end < start ? daysAgo - 1 : daysAgo) : null;
  return createEntry({ type: 'sleep', startAt: parseTime(start, daysAgo), endAt });
}

export function createFeed(time, daysAgo = 0, durationMinutes = 0) {
  const startAt = parseTime(time, daysAgo);
  if (durationMinutes === 0) return createEntry({ type: 'milk', startAt });
  return createEntry({ type: 'breast', startAt, endAt: startAt + durationMinutes * MINUTE_MS });
}

/** The entries of `createDay(daysAgo)` for each of the `dayCount` days before today. */
export function createDays(dayCount, createDay) {
  return Array.from({ length: dayCount }, (_, index) => createDay(index + 1)).flat();
}

/** The same sleeps on each of the `dayCount` days before today. */
export function repeatSleeps(periods, dayCount = 7) {
  return createDays(dayCount, (daysAgo) => periods.map((period) => createSleep(period, daysAgo)));
}

/** A night until 06:00 for each of `bedtimes`, latest first. `00:10` is after that evening. */
export function createNights(bedtimes) {
  return bedtimes.map((bedtime, index) =>
    createSleep(`${bedtime}-06:00`, bedtime < '04:00' ? index : index + 1),
  );
}
