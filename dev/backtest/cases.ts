import { getAge } from '@/domain/children/age';
import { isFeed } from '@/domain/log/day';
import type { LogEntry, TimeRange } from '@/domain/log/schemas';
import { getSleepRanges, mergeRanges } from '@/domain/log/sleep';
import {
  EVENING_START_MS,
  findNights,
  getEveningDate,
  getEveningTimeMs,
  isNapStart,
  MORNING_START_MS,
} from '@/domain/sleep/nights';
import { getGaps } from '@/domain/sleep/intervals';
import { getQuantile } from '@/domain/sleep/quantiles';
import { getInstantAt, getTimeOfDayMs } from '@/domain/sleep/timeOfDay';
import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import type { CareLog } from './careLogs';

/** A moment at which a prediction is scored. */
export interface BacktestCase {
  now: number;
  actualAt: number;
  baselineAt: number;
}

/** The usual wake time below each age. */
const WAKE_TIMES = [
  { ageLimitMonths: 2, minutes: 45 },
  { ageLimitMonths: 3, minutes: 75 },
  { ageLimitMonths: 4, minutes: 97.5 },
  { ageLimitMonths: 5, minutes: 105 },
  { ageLimitMonths: 7, minutes: 150 },
  { ageLimitMonths: 11, minutes: 180 },
  { ageLimitMonths: 13, minutes: 210 },
  { ageLimitMonths: 18, minutes: 225 },
];
const TODDLER_WAKE_MINUTES = 285;

function getAgeMonths(log: CareLog, instant: number): number {
  return getAge(log.birthDate, getLocalDate(instant)).months;
}

/** The sleeps and nights as they are known once the log is complete. */
function getActualSleep(entries: LogEntry[]) {
  const afterLogAt = (entries.at(-1)?.startAt ?? 0) + 2 * DAY_MS;
  const sleeps = getSleepRanges(entries, afterLogAt);
  return { sleeps, nights: findNights(sleeps, afterLogAt) };
}

/** The median of the first sleep after 17:00 on the 7 evenings before `date`. */
function getBaselineBedtime(sleeps: TimeRange[], date: string): number | null {
  const firstTimesMs = new Map<string, number>();
  const weekStartAt = getInstantAt(addCalendarDays(date, -7), EVENING_START_MS);
  const noonAt = getInstantAt(date, 12 * HOUR_MS);
  for (const { startAt } of sleeps) {
    if (startAt < weekStartAt || startAt >= noonAt) continue;
    const eveningDate = getEveningDate(startAt);
    const timeMs = getEveningTimeMs(startAt);
    if (timeMs >= EVENING_START_MS && !firstTimesMs.has(eveningDate)) {
      firstTimesMs.set(eveningDate, timeMs);
    }
  }
  const samples = [...firstTimesMs.values()].map((value) => ({ value, weight: 1 }));
  return samples.length > 0 ? getInstantAt(date, getQuantile(samples, 0.5)) : null;
}

export function listBedtimeCases(log: CareLog): BacktestCase[] {
  const { sleeps, nights } = getActualSleep(log.entries);
  return nights.flatMap(({ date, startAt }) => {
    const now = getInstantAt(date, 12 * HOUR_MS);
    const baselineAt = getBaselineBedtime(sleeps, date);
    if (baselineAt === null || getAgeMonths(log, now) < 3) return [];
    return [{ now, actualAt: startAt, baselineAt }];
  });
}

export function listNapCases(log: CareLog): BacktestCase[] {
  const { sleeps, nights } = getActualSleep(log.entries);
  return getGaps(mergeRanges(sleeps, 15 * MINUTE_MS))
    .filter(
      ({ startAt, endAt }) =>
        getTimeOfDayMs(startAt) >= MORNING_START_MS &&
        endAt - startAt <= 8 * HOUR_MS &&
        isNapStart(endAt, nights),
    )
    .map(({ startAt, endAt }) => {
      const ageMonths = getAgeMonths(log, startAt);
      const wakeTime = WAKE_TIMES.find(({ ageLimitMonths }) => ageMonths < ageLimitMonths);
      const baselineAt = startAt + (wakeTime?.minutes ?? TODDLER_WAKE_MINUTES) * MINUTE_MS;
      return { now: startAt + MINUTE_MS, actualAt: endAt, baselineAt };
    });
}

export function listFeedCases(log: CareLog): BacktestCase[] {
  const feeds = mergeRanges(
    log.entries.filter(isFeed).map(({ startAt, endAt }) => ({ startAt, endAt: endAt ?? startAt })),
    30 * MINUTE_MS,
  );
  return feeds.flatMap(({ startAt, endAt }, index) => {
    const actualAt = feeds[index + 1]?.startAt ?? Infinity;
    if (actualAt - startAt > 12 * HOUR_MS || getAgeMonths(log, startAt) >= 12) return [];
    return [{ now: endAt + MINUTE_MS, actualAt, baselineAt: startAt + 3 * HOUR_MS }];
  });
}
