import { subDays } from 'date-fns/subDays';

import type { LogEntry, TimeRange } from '../log/schemas';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import type { Prediction } from './types';

/** Predictions and the sleep insight ignore entries that started more days ago than this. */
export const HISTORY_DAY_COUNT = 14;
/** The fewest nights or intervals that a prediction rests on. */
export const MIN_SAMPLE_COUNT = 3;

const MAX_REGULAR_RANGE_MS = HOUR_MS;
const STALE_AFTER_MS = 15 * MINUTE_MS;

export function getHistoryRange(now: number): TimeRange {
  return { startAt: subDays(now, HISTORY_DAY_COUNT).getTime(), endAt: now };
}

/** The entries that are not deleted and started in the `HISTORY_DAY_COUNT` days up to `now`. */
export function getRecentEntries(entries: LogEntry[], now: number): LogEntry[] {
  const historyStartAt = getHistoryRange(now).startAt;
  return entries.filter(
    ({ startAt, deleted }) => startAt >= historyStartAt && startAt <= now && !deleted,
  );
}

/** Whether the usual range is too wide for one time to represent it. */
export function isPredictionIrregular({ earliestAt, latestAt }: Prediction): boolean {
  return latestAt - earliestAt > MAX_REGULAR_RANGE_MS;
}

export function isPredictionStale({ latestAt }: Prediction, now: number): boolean {
  return now > latestAt + STALE_AFTER_MS;
}
