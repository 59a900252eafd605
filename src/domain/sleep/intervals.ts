import type { TimeRange } from '../log/schemas';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { MIN_SAMPLE_COUNT } from './history';
import { createPrediction } from './quantiles';
import { getTimeOfDayMs } from './timeOfDay';
import type { Prediction } from './types';

const RECENCY_HALF_LIFE_MS = 7 * DAY_MS;
const TIME_OF_DAY_DEVIATION_MS = 1.5 * HOUR_MS;
/** An interval further away in time of day is no evidence for the current one. */
const MAX_TIME_OF_DAY_DISTANCE_MS = 3 * TIME_OF_DAY_DEVIATION_MS;

/** A past wake window or time between feeds, with its relevance to the current one. */
export interface WeightedInterval extends TimeRange {
  weight: number;
}

/** How much later in the day `instant` is than `originAt`, from -12 to 12 hours. */
function getTimeOfDayOffsetMs(instant: number, originAt: number): number {
  const offsetMs = getTimeOfDayMs(instant) - getTimeOfDayMs(originAt);
  return offsetMs - Math.round(offsetMs / DAY_MS) * DAY_MS;
}

/** The `intervals` that began near the time of day of `originAt`, weighted by that and recency. */
export function weighIntervals(intervals: TimeRange[], originAt: number): WeightedInterval[] {
  return intervals.flatMap((interval) => {
    const distanceMs = Math.abs(getTimeOfDayOffsetMs(interval.startAt, originAt));
    if (distanceMs > MAX_TIME_OF_DAY_DISTANCE_MS) return [];
    const similarity = Math.exp(-0.5 * (distanceMs / TIME_OF_DAY_DEVIATION_MS) ** 2);
    const recency = 0.5 ** ((originAt - interval.startAt) / RECENCY_HALF_LIFE_MS);
    return [{ ...interval, weight: similarity * recency }];
  });
}

/**
 * The end of the interval that began at `originAt`. Null with too few `intervals`.
 * At `clockWeight` 0 a past interval repeats its duration, and at 1 the time of day that it ended.
 */
export function predictIntervalEnd(
  intervals: WeightedInterval[],
  originAt: number,
  clockWeight = 0,
): Prediction | null {
  if (intervals.length < MIN_SAMPLE_COUNT) return null;
  return createPrediction(
    intervals.map(({ startAt, endAt, weight }) => {
      const durationMs = endAt - startAt + clockWeight * getTimeOfDayOffsetMs(startAt, originAt);
      return { value: originAt + Math.max(0, durationMs), weight };
    }),
  );
}

/** The time from the end of each of the sorted `ranges` to the start of the next. */
export function getGaps(ranges: TimeRange[]): TimeRange[] {
  return ranges.flatMap(({ endAt }, index) => {
    const next = ranges[index + 1];
    return next ? [{ startAt: endAt, endAt: next.startAt }] : [];
  });
}
