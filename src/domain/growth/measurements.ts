import type { LogEntry } from '../log/schemas';
import { compareByStart } from '../sync/days';
import { countDaysBetween, getLocalDate } from '../time/calendar';

export const MEASURE_TYPES = ['weight', 'height'] as const;
export type MeasureType = (typeof MEASURE_TYPES)[number];

/** Over fewer days, a feed or a full diaper outweighs the growth. */
const MIN_RATE_DAY_COUNT = 6;

export interface Measurement {
  entry: LogEntry;
  /** Kilograms or centimeters. */
  value: number;
  date: string;
  /** Negative for a measurement dated before the birth. */
  ageDays: number;
  /** Since the previous measurement. Null for the first. */
  change: { amount: number; sinceDate: string; amountPerDay: number | null } | null;
}

/** Oldest first. */
export function listMeasurements(
  entries: LogEntry[],
  type: MeasureType,
  birthDate: string,
): Measurement[] {
  const points = [...entries].sort(compareByStart).flatMap((entry) => {
    const value = type === 'weight' ? entry.weightKg : entry.heightCm;
    const date = getLocalDate(entry.startAt);
    return value === null ? [] : { entry, value, date, ageDays: countDaysBetween(birthDate, date) };
  });
  return points.map((point, index) => {
    const previous = points[index - 1];
    if (!previous) return { ...point, change: null };
    const amount = Number((point.value - previous.value).toFixed(3));
    const dayCount = point.ageDays - previous.ageDays;
    const amountPerDay = dayCount >= MIN_RATE_DAY_COUNT ? amount / dayCount : null;
    return { ...point, change: { amount, sinceDate: previous.date, amountPerDay } };
  });
}
