import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfMinute } from 'date-fns/startOfMinute';

import { getLocalDayStart } from '../time/calendar';
import { HOUR_MS } from '../time/durations';
import type { EntryType } from './schemas';

/** A time up to this far ahead is an input error, and is not moved to the day before. */
const MAX_FUTURE_OFFSET_MS = HOUR_MS;

/** Whether entries of `type` are often copied from the child's health handbook months later. */
export function isBackfillType(type: EntryType): boolean {
  return type === 'weight' || type === 'height' || type === 'vaccination' || type === 'milestone';
}

/** The hours and minutes of `time` on the local day of `dayInstant`. */
function setTimeOfDay(dayInstant: number, time: Date): Date {
  return startOfMinute(set(dayInstant, { hours: time.getHours(), minutes: time.getMinutes() }));
}

/** `time` on the entry's day, or on the day before when that would be well in the future. */
export function resolveStartTime(startAt: number, time: Date, now: number): number {
  const sameDay = setTimeOfDay(startAt, time);
  return (
    sameDay.getTime() > now + MAX_FUTURE_OFFSET_MS ? addDays(sameDay, -1) : sameDay
  ).getTime();
}

/** The first occurrence of `time` from the minute of `startAt` on. */
export function resolveEndTime(startAt: number, time: Date): number {
  const sameDay = setTimeOfDay(startAt, time);
  const endTime = sameDay < startOfMinute(startAt) ? addDays(sameDay, 1) : sameDay;
  return Math.max(startAt, endTime.getTime());
}

/** The time of day of `instant` on another calendar date. */
export function moveToDate(instant: number, date: string): number {
  return setTimeOfDay(getLocalDayStart(date), new Date(instant)).getTime();
}
