import { HISTORY_DAY_COUNT } from '@/domain/sleep/history';
import { addCalendarDays } from '@/domain/time/calendar';
import { useToday } from '@/hooks/common/useClock';
import { useLogEntries } from '@/hooks/log/useLogEntries';

/** The entries that the predictions and the sleep insight look at. */
export function usePredictionHistory(childId: string) {
  const today = useToday();
  return useLogEntries(childId, addCalendarDays(today, -HISTORY_DAY_COUNT), today);
}
