import { useMemo } from 'react';

import type { EntryType } from '@/domain/log/schemas';
import { addCalendarDays } from '@/domain/time/calendar';
import { useToday } from '@/hooks/common/useClock';
import { useLogEntries } from '@/hooks/log/useLogEntries';

export const HEALTH_HISTORY_DAY_COUNT = 30;

/** The entries of `type` in the last `HEALTH_HISTORY_DAY_COUNT` days, oldest first. */
export function useRecentEntriesOfType(childId: string, type: EntryType) {
  const today = useToday();
  const startDate = addCalendarDays(today, 1 - HEALTH_HISTORY_DAY_COUNT);
  const { entries, status, retry } = useLogEntries(childId, startDate, today);
  const entriesOfType = useMemo(
    () => entries.filter((entry) => entry.type === type),
    [entries, type],
  );
  return { entries: entriesOfType, status, retry };
}
