import type { LogEntry } from '@/domain/log/schemas';
import { addCalendarDays } from '@/domain/time/calendar';
import { useToday } from '@/hooks/common/useClock';

import { useLogEntries } from './useLogEntries';

/** Yesterday's and today's entries, oldest first. */
export function useRecentEntries(childId: string): LogEntry[] {
  const today = useToday();
  return useLogEntries(childId, addCalendarDays(today, -1), today).entries;
}
