import { isFeed } from '../log/day';
import type { LogEntry } from '../log/schemas';
import { mergeRanges } from '../log/sleep';
import { getRecentEntries, isPredictionStale } from '../sleep/history';
import { getGaps, predictIntervalEnd, weighIntervals } from '../sleep/intervals';
import type { Prediction } from '../sleep/types';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

/** Entries this close are one feed, such as a breastfeed and a bottle after it. */
const MAX_FEED_GAP_MS = 30 * MINUTE_MS;
/** A longer interval means that a feed was not logged. */
const MAX_FEED_INTERVAL_MS = 12 * HOUR_MS;
/** Feeds follow both hunger and the family's timetable, so the two count equally. */
const CLOCK_WEIGHT = 0.5;

/** The start of the next feed. Null with too little history, or once the usual range has passed. */
export function predictNextFeed(entries: LogEntry[], now: number): Prediction | null {
  const feeds = mergeRanges(
    getRecentEntries(entries, now)
      .filter(isFeed)
      .map(({ startAt, endAt }) => ({ startAt, endAt: Math.max(startAt, endAt ?? startAt) })),
    MAX_FEED_GAP_MS,
  );
  const fedAt = feeds.at(-1)?.endAt;
  if (fedAt === undefined) return null;

  const intervals = getGaps(feeds).filter(
    ({ startAt, endAt }) => endAt - startAt <= MAX_FEED_INTERVAL_MS,
  );
  const feed = predictIntervalEnd(weighIntervals(intervals, fedAt), fedAt, CLOCK_WEIGHT);
  return feed && !isPredictionStale(feed, now) ? feed : null;
}
