import { useMemo } from 'react';

import { useServices } from '@/context/RuntimeProvider';
import { getDayEntries, getDayRange } from '@/domain/log/day';
import { addCalendarDays } from '@/domain/time/calendar';
import { useMinuteStart } from '@/hooks/common/useClock';

import { useLogEntries } from './useLogEntries';

/** The timeline of `date`. The result keeps its identity until the entries or the minute change. */
export function useDayEntries(childId: string, date: string) {
  const { clock } = useServices();
  const minuteStartAt = useMinuteStart();
  const { entries, status, retry } = useLogEntries(childId, addCalendarDays(date, -1), date);

  return useMemo(() => {
    // An entry saved during this minute is later than `minuteStartAt`.
    const now = Math.max(minuteStartAt, clock.getNow());
    const day = getDayRange(date);
    const dayEntries = getDayEntries(entries, day, now);
    const isKnown = status === 'ready' || dayEntries.length > 0;
    return { day, dayEntries, now, isKnown, status, retry };
  }, [entries, status, retry, date, minuteStartAt, clock]);
}

export type DayEntries = ReturnType<typeof useDayEntries>;
