import { getDateAtOffset } from '../time/calendar';
import { HOUR_MS } from '../time/durations';
import { getChildDateLimits } from './age';
import type { FirstChild } from './schemas';

const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** The server does not know the device's time zone, so it accepts what any time zone allows. */
export function areChildDatesValid(
  { birthDate, dueDate }: Pick<FirstChild, 'birthDate' | 'dueDate'>,
  now: number,
): boolean {
  const { minBirthDate, minDueDate } = getChildDateLimits(getDateAtOffset(now, MIN_UTC_OFFSET_MS));
  const { maxBirthDate, maxDueDate } = getChildDateLimits(getDateAtOffset(now, MAX_UTC_OFFSET_MS));
  if (birthDate) return minBirthDate <= birthDate && birthDate <= maxBirthDate;
  if (dueDate) return minDueDate <= dueDate && dueDate <= maxDueDate;
  return false;
}
