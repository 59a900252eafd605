import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { HOUR_MS } from './durations';

export const JAPAN_UTC_OFFSET_MS = 9 * HOUR_MS;

export function getDateAtOffset(instant: number, utcOffsetMs: number): string {
  return new Date(instant + utcOffsetMs).toISOString().slice(0, 10);
}

/** The calendar date in Japan. Program days (serial limit, expiry, prize dates) use it. */
export function getJapanDate(instant: number): string {
  return getDateAtOffset(instant, JAPAN_UTC_OFFSET_MS);
}

/** The calendar date in the device's time zone. */
export function getLocalDate(instant: number | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The instant at which `date` begins in the device's time zone. */
export function getLocalDayStart(date: string): number {
  return parseISO(date).getTime();
}

export function addCalendarDays(date: string, dayCount: number): string {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

/** The `dayCount` dates that end with `lastDate`, oldest first. */
export function listDates(lastDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addCalendarDays(lastDate, index + 1 - dayCount),
  );
}

/** Clamps to the end of a shorter month: 2026-08-31 plus 6 months is 2027-02-28. */
export function addCalendarMonths(date: string, monthCount: number): string {
  return getLocalDate(addMonths(parseISO(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
