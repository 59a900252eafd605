import type { LogEntry } from '../log/schemas';
import { HOUR_MS } from '../time/durations';
import { isPredictionStale, MIN_SAMPLE_COUNT } from './history';
import {
  getEveningDate,
  getEveningTimeMs,
  getSleepBlocks,
  getSleepHistory,
  type Night,
  type SleepHistory,
} from './nights';
import { createPrediction } from './quantiles';
import { getInstantAt } from './timeOfDay';
import type { Prediction } from './types';

const BEDTIME_NIGHT_COUNT = 7;
/** A sleep in progress that began at most this long before the usual range is the night sleep. */
const EARLY_BEDTIME_MS = HOUR_MS;

/** The last logged nights. Empty when they are too few to show a habit. */
export function getBedtimeNights(nights: Night[]): Night[] {
  return nights.length < MIN_SAMPLE_COUNT ? [] : nights.slice(-BEDTIME_NIGHT_COUNT);
}

/** The bedtimes of `getBedtimeNights`, each moved to the same wall-clock time of this evening. */
export function projectBedtimes(nights: Night[], now: number): number[] {
  const date = getEveningDate(now);
  return getBedtimeNights(nights).map(({ startAt }) =>
    getInstantAt(date, getEveningTimeMs(startAt)),
  );
}

/** The median bedtime on the evening of `now`, even when it has passed. */
export function getUsualBedtime(nights: Night[], now: number): Prediction | null {
  const bedtimes = projectBedtimes(nights, now);
  if (bedtimes.length === 0) return null;
  return createPrediction(bedtimes.map((value) => ({ value, weight: 1 })));
}

/** Tonight's night sleep if it has begun, even if it is too short yet to be in `nights`. */
export function findCurrentNight(
  { sleeps, nights, isAsleep }: SleepHistory,
  now: number,
): Night | null {
  const date = getEveningDate(now);
  const lastNight = nights.at(-1);
  if (lastNight?.date === date) return lastNight;

  const bedtime = getUsualBedtime(nights, now);
  if (!isAsleep || !bedtime) return null;
  // A sleep that starts at `now` is empty, so it is not in `sleeps`.
  const startAt = getSleepBlocks([...sleeps, { startAt: now, endAt: now }]).at(-1)?.startAt ?? now;
  return startAt >= bedtime.earliestAt - EARLY_BEDTIME_MS ? { date, startAt } : null;
}

/** Tonight's bedtime. Null once the night sleep has begun or the usual range has passed. */
export function predictBedtime(entries: LogEntry[], now: number): Prediction | null {
  const history = getSleepHistory(entries, now);
  if (findCurrentNight(history, now)) return null;
  const bedtime = getUsualBedtime(history.nights, now);
  return bedtime && !isPredictionStale(bedtime, now) ? bedtime : null;
}
