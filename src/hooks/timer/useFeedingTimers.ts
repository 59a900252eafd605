import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';
import type { Side } from '@/domain/log/schemas';
import { getSideSeconds, getTotalSeconds } from '@/domain/timer/feedingTimer';
import type { Feed, FeedingTimer } from '@/domain/timer/schemas';
import { useClockValue } from '@/hooks/common/useClock';

/** Under a second, because a timer's seconds do not begin on the clock's. */
const TICK_INTERVAL_MS = 250;

/** Keyed by child ID or `GUEST_TIMER_KEY`. */
export function useFeedingTimers(): Partial<Record<string, FeedingTimer>> {
  return useStore(useRuntime().feedingTimers.store, (state) => state.timers);
}

export function useGuestFeeds(): Feed[] {
  return useStore(useRuntime().feedingTimers.store, (state) => state.guestFeeds);
}

/** The live seconds on `side`, or on both sides when `side` is omitted. */
export function useTimerSeconds(timer: FeedingTimer | undefined, side?: Side): number {
  return useClockValue(TICK_INTERVAL_MS, (now) => {
    if (!timer) return 0;
    return side ? getSideSeconds(timer, side, now) : getTotalSeconds(timer, now);
  });
}
