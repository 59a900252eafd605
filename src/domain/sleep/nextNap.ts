import type { LogEntry, TimeRange } from '../log/schemas';
import { mergeRanges } from '../log/sleep';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getUsualBedtime } from './bedtime';
import { isPredictionStale } from './history';
import { getGaps, predictIntervalEnd, weighIntervals } from './intervals';
import { getEveningDate, getSleepHistory, isNapStart, MORNING_START_MS } from './nights';
import { sumWeights } from './quantiles';
import { getTimeOfDayMs } from './timeOfDay';
import type { Prediction } from './types';

/** A shorter waking is part of the sleep around it. */
const MAX_SLEEP_GAP_MS = 15 * MINUTE_MS;
/** A longer wake window means that a sleep was not logged. */
const MAX_WAKE_WINDOW_MS = 8 * HOUR_MS;

function isMorningOrLater(instant: number): boolean {
  return getTimeOfDayMs(instant) >= MORNING_START_MS;
}

function isDaytimeWakeWindow({ startAt, endAt }: TimeRange): boolean {
  return isMorningOrLater(startAt) && endAt - startAt <= MAX_WAKE_WINDOW_MS;
}

/** The start of the next nap. Null while asleep, at night, and when the next sleep is bedtime. */
export function predictNextNap(entries: LogEntry[], now: number): Prediction | null {
  const { sleeps, nights, isAsleep } = getSleepHistory(entries, now);
  const wokeAt = sleeps.at(-1)?.endAt;
  if (isAsleep || wokeAt === undefined || !isMorningOrLater(wokeAt)) return null;
  if (nights.at(-1)?.date === getEveningDate(now)) return null;

  const wakeWindows = weighIntervals(
    getGaps(mergeRanges(sleeps, MAX_SLEEP_GAP_MS)).filter(isDaytimeWakeWindow),
    wokeAt,
  );
  const windowsBeforeNap = wakeWindows.filter(({ endAt }) => isNapStart(endAt, nights));
  const windowsBeforeBedtime = wakeWindows.filter(({ endAt }) =>
    nights.some(({ startAt }) => startAt === endAt),
  );
  if (sumWeights(windowsBeforeBedtime) > sumWeights(windowsBeforeNap)) return null;

  const nap = predictIntervalEnd(windowsBeforeNap, wokeAt);
  if (!nap || isPredictionStale(nap, now)) return null;
  const bedtime = getUsualBedtime(nights, now);
  return bedtime && nap.expectedAt >= bedtime.expectedAt ? null : nap;
}
