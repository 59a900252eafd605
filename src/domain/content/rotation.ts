import { countDaysBetween } from '../time/calendar';
import type { TimeOfDay } from './schemas';

const ROTATION_START_DATE = '2000-01-01';

/** `hour` is 0 to 23 in the device's time zone. */
export function getTimeOfDay(hour: number): TimeOfDay {
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 11) return 'morning';
  return hour < 17 ? 'daytime' : 'evening';
}

/** Advances by one item each day, and by `offset` more. Undefined when `items` is empty. */
export function selectDailyItem<Item>(
  items: readonly Item[],
  today: string,
  offset = 0,
): Item | undefined {
  return items.at((countDaysBetween(ROTATION_START_DATE, today) + offset) % items.length);
}
