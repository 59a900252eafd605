import { parseISO } from 'date-fns/parseISO';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';

/** The local wall-clock time of `instant`, in milliseconds since 00:00. */
export function getTimeOfDayMs(instant: number): number {
  const date = new Date(instant);
  return date.getHours() * HOUR_MS + date.getMinutes() * MINUTE_MS + date.getSeconds() * SECOND_MS;
}

/** The instant at a wall-clock time of `date`. A `timeOfDayMs` past 24 hours is on the next day. */
export function getInstantAt(date: string, timeOfDayMs: number): number {
  return parseISO(date).setHours(0, 0, 0, timeOfDayMs);
}
