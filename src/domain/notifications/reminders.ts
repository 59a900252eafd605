import type { LogEntry } from '../log/schemas';
import { findCurrentNight, getUsualBedtime } from '../sleep/bedtime';
import { getEveningDate, getEveningTimeMs, getSleepHistory } from '../sleep/nights';
import { getInstantAt } from '../sleep/timeOfDay';
import { addCalendarDays } from '../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

/** Outside the quiet time, since these reminders lead to an exchange or a purchase. */
const DAYTIME_REMINDER_MS = 10 * HOUR_MS;
export const EXPIRY_NOTICE_DAY_COUNT = 30;
const EXPIRY_LEAD_DAY_COUNTS = [EXPIRY_NOTICE_DAY_COUNT, 7, 1];
const DIAPER_LEAD_DAY_COUNTS = [3, 1];
export const BEDTIME_LEAD_MS = 30 * MINUTE_MS;
/** The usual bedtime drifts, so these reminders stop when the app stays closed for longer. */
const BEDTIME_DAY_OFFSETS = [0, 1, 2];

// Each function returns the instants after `now` at which a reminder is due, earliest first.

function planDaytimeReminders(date: string, leadDayCounts: number[], now: number): number[] {
  return leadDayCounts
    .map((dayCount) => getInstantAt(addCalendarDays(date, -dayCount), DAYTIME_REMINDER_MS))
    .filter((dueAt) => dueAt > now);
}

export function planExpiryReminders(expiresOn: string, now: number): number[] {
  return planDaytimeReminders(expiresOn, EXPIRY_LEAD_DAY_COUNTS, now);
}

export function planDiaperReminders(runOutDate: string, now: number): number[] {
  return planDaytimeReminders(runOutDate, DIAPER_LEAD_DAY_COUNTS, now);
}

/** Leaves out tonight once the night sleep has begun. */
export function planBedtimeReminders(entries: LogEntry[], now: number): number[] {
  const history = getSleepHistory(entries, now);
  const bedtime = getUsualBedtime(history.nights, now);
  if (!bedtime) return [];
  const timeOfDayMs = getEveningTimeMs(bedtime.expectedAt) - BEDTIME_LEAD_MS;
  return BEDTIME_DAY_OFFSETS.slice(findCurrentNight(history, now) ? 1 : 0)
    .map((dayOffset) => getInstantAt(addCalendarDays(getEveningDate(now), dayOffset), timeOfDayMs))
    .filter((dueAt) => dueAt > now);
}
