import { useDeferredValue, useMemo } from 'react';

import { predictNextFeed } from '@/domain/feeds/nextFeed';
import { predictBedtime } from '@/domain/sleep/bedtime';
import { predictNextNap } from '@/domain/sleep/nextNap';
import { useMinuteStart } from '@/hooks/common/useClock';
import { useServices } from '@/context/RuntimeProvider';

import { usePredictionHistory } from './usePredictionHistory';

/** The next nap, feed and bedtime. Each is null without a sound and current prediction. */
export function useForecast(childId: string) {
  const { clock } = useServices();
  const minuteStartAt = useMinuteStart();
  // A save is shown first, and the predictions follow.
  const entries = useDeferredValue(usePredictionHistory(childId).entries);

  return useMemo(() => {
    // An entry saved during this minute is later than `minuteStartAt`.
    const now = Math.max(minuteStartAt, clock.getNow());
    return {
      nap: predictNextNap(entries, now),
      feed: predictNextFeed(entries, now),
      bedtime: predictBedtime(entries, now),
    };
  }, [entries, minuteStartAt, clock]);
}
