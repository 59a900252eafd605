import { type EntryFields, MAX_ENTRY_DURATION_MS, MAX_SIDE_SEC, type Side } from '../log/schemas';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import type { Feed, FeedCorrection, FeedingTimer, TimerState } from './schemas';

const LONG_FEED_MS = 90 * MINUTE_MS;

export function startTimer(entryId: string, side: Side, now: number): FeedingTimer {
  return {
    entryId,
    startAt: now,
    side,
    isRunning: true,
    changedAt: now,
    elapsedMs: { L: 0, R: 0 },
  };
}

function getSideMs(timer: FeedingTimer, side: Side, now: number): number {
  const isSideRunning = timer.isRunning && timer.side === side;
  // `now` precedes `changedAt` after the device clock is set back.
  return timer.elapsedMs[side] + (isSideRunning ? Math.max(0, now - timer.changedAt) : 0);
}

export function getSideSeconds(timer: FeedingTimer, side: Side, now: number): number {
  return Math.floor(getSideMs(timer, side, now) / SECOND_MS);
}

export function getTotalSeconds(timer: FeedingTimer, now: number): number {
  return getSideSeconds(timer, 'L', now) + getSideSeconds(timer, 'R', now);
}

export function pauseTimer(timer: FeedingTimer, now: number): FeedingTimer {
  if (!timer.isRunning) return timer;
  const elapsedMs = { L: getSideMs(timer, 'L', now), R: getSideMs(timer, 'R', now) };
  return { ...timer, isRunning: false, changedAt: now, elapsedMs };
}

/** Pauses `side` if it is running. Otherwise starts it and pauses the other side. */
export function toggleTimerSide(timer: FeedingTimer, side: Side, now: number): FeedingTimer {
  const pausedTimer = pauseTimer(timer, now);
  if (timer.isRunning && timer.side === side) return pausedTimer;
  return { ...pausedTimer, side, isRunning: true, changedAt: now };
}

/** A paused timer's feed ends at the pause. The values stay within what the server accepts. */
export function measureFeed(timer: FeedingTimer, now: number): Feed {
  const { entryId, startAt, side, changedAt } = pauseTimer(timer, now);
  return {
    entryId,
    startAt,
    endAt: Math.min(Math.max(changedAt, startAt), startAt + MAX_ENTRY_DURATION_MS),
    leftSec: Math.min(getSideSeconds(timer, 'L', now), MAX_SIDE_SEC),
    rightSec: Math.min(getSideSeconds(timer, 'R', now), MAX_SIDE_SEC),
    lastSide: side,
  };
}

export function getFeedDurationMs({ leftSec, rightSec }: Feed): number {
  return (leftSec + rightSec) * SECOND_MS;
}

/** A long feed needs confirmation, because the timer was probably left running. */
export function isLongFeed(feed: Feed): boolean {
  return getFeedDurationMs(feed) > LONG_FEED_MS;
}

/** Keeps the start and moves the end. A side corrected to 0 minutes cannot be `lastSide`. */
export function correctFeed(feed: Feed, { leftMinutes, rightMinutes }: FeedCorrection): Feed {
  let { lastSide } = feed;
  if (leftMinutes === 0) lastSide = 'R';
  if (rightMinutes === 0) lastSide = 'L';
  return {
    ...feed,
    endAt: feed.startAt + (leftMinutes + rightMinutes) * MINUTE_MS,
    leftSec: (leftMinutes * MINUTE_MS) / SECOND_MS,
    rightSec: (rightMinutes * MINUTE_MS) / SECOND_MS,
    lastSide,
  };
}

export interface LastFeed {
  side: Side;
  endAt: number;
}

/** The feed that ended last, among the `records` that have a `lastSide`. */
export function findLastFeed(
  records: readonly Pick<EntryFields, 'startAt' | 'endAt' | 'lastSide'>[],
): LastFeed | null {
  let lastFeed: LastFeed | null = null;
  for (const record of records) {
    const endAt = record.endAt ?? record.startAt;
    if (record.lastSide && (!lastFeed || endAt >= lastFeed.endAt)) {
      lastFeed = { side: record.lastSide, endAt };
    }
  }
  return lastFeed;
}

/** Merging the same `guestState` twice changes nothing, so an interrupted merge can be repeated. */
export function mergeTimerStates(memberState: TimerState, guestState: TimerState): TimerState {
  const entryIds = new Set(memberState.guestFeeds.map((feed) => feed.entryId));
  const newFeeds = guestState.guestFeeds.filter((feed) => !entryIds.has(feed.entryId));
  return {
    timers: { ...memberState.timers, ...guestState.timers },
    guestFeeds: [...memberState.guestFeeds, ...newFeeds],
  };
}
