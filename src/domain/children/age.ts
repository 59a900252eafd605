import { addCalendarDays, addCalendarMonths, countDaysBetween } from '../time/calendar';

const PREGNANCY_TERM_DAYS = 280;
const MAX_OVERDUE_DAYS = 28;
const MAX_CHILD_AGE_MONTHS = 12 * 12;

export type AgeBand = 'prenatal' | '0-2' | '3-5' | '6-8' | '9-11' | '12-17' | '18-23' | '24+';

function getMonthIndex(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

/** Whole months and the days since. A birth date after `today` (another time zone) gives 0. */
export function getAge(birthDate: string, today: string): { months: number; days: number } {
  if (today <= birthDate) return { months: 0, days: 0 };
  const monthDifference = getMonthIndex(today) - getMonthIndex(birthDate);
  const isMonthComplete = addCalendarMonths(birthDate, monthDifference) <= today;
  const months = isMonthComplete ? monthDifference : monthDifference - 1;
  return { months, days: countDaysBetween(addCalendarMonths(birthDate, months), today) };
}

export function getAgeBand(ageMonths: number): AgeBand {
  if (ageMonths < 3) return '0-2';
  if (ageMonths < 6) return '3-5';
  if (ageMonths < 9) return '6-8';
  if (ageMonths < 12) return '9-11';
  if (ageMonths < 18) return '12-17';
  if (ageMonths < 24) return '18-23';
  return '24+';
}

/** Keeps counting past 40 weeks, because a passed due date does not imply a birth. */
export function getPregnancyAge(dueDate: string, today: string): { weeks: number; days: number } {
  const dayCount = Math.max(0, PREGNANCY_TERM_DAYS - countDaysBetween(today, dueDate));
  return { weeks: Math.floor(dayCount / 7), days: dayCount % 7 };
}

/** The inclusive ranges of the dates that a parent can enter on `today`. */
export function getChildDateLimits(today: string) {
  return {
    minBirthDate: addCalendarMonths(today, -MAX_CHILD_AGE_MONTHS),
    maxBirthDate: today,
    minDueDate: addCalendarDays(today, -MAX_OVERDUE_DAYS),
    maxDueDate: addCalendarDays(today, PREGNANCY_TERM_DAYS),
  };
}
