import type { LogEntry } from '../log/schemas';
import { isSleepOverdue } from '../log/sleep';
import { startsInRange } from '../sync/days';
import { listDates } from '../time/calendar';
import { findMaxTemperatureC, type ReportDay, summarizeDay, type Totals } from './days';

export const REPORT_DAY_COUNTS = [1, 7, 30] as const;
export type ReportDayCount = (typeof REPORT_DAY_COUNTS)[number];

/** The lists of a report, in order. `type` gives a list its icon. */
const SECTIONS = [
  { name: 'temperatures', type: 'temperature', otherType: null },
  { name: 'medicines', type: 'medicine', otherType: null },
  { name: 'vaccinations', type: 'vaccination', otherType: null },
  { name: 'measurements', type: 'weight', otherType: 'height' },
  { name: 'solids', type: 'solids', otherType: null },
  { name: 'notes', type: 'note', otherType: 'milestone' },
] as const;
type Section = (typeof SECTIONS)[number];
export type SectionName = Section['name'];

export type ReportSection = Section & { entries: LogEntry[] };

export interface Report {
  lastDate: string;
  createdAt: number;
  /** Oldest first. */
  days: ReportDay[];
  /** The totals of a one-day report, and otherwise the daily averages. */
  totals: Totals;
  maxTemperatureC: number | null;
  /** Only those that have entries. */
  sections: ReportSection[];
  /** Whether the totals leave out a sleep that was never ended. */
  hasOverdueSleep: boolean;
}

/** Leaves out the unfinished day, and for each figure the days on which it was not logged. */
function getAverages(days: ReportDay[], now: number): Totals {
  const completeDays = days.filter(({ isLogged, range }) => isLogged && range.endAt <= now);

  function getAverage(name: keyof Totals, decimalCount: number): number | null {
    const values = completeDays.flatMap(({ totals }) => totals[name] ?? []);
    if (values.length === 0) return null;
    const average = values.reduce((sum, value) => sum + value, 0) / values.length;
    return Number(average.toFixed(decimalCount));
  }

  return {
    sleepMs: getAverage('sleepMs', 0),
    feedCount: getAverage('feedCount', 1),
    milkMl: getAverage('milkMl', 0),
    breastMs: getAverage('breastMs', 0),
    diaperCount: getAverage('diaperCount', 1),
    wetCount: getAverage('wetCount', 1),
    dirtyCount: getAverage('dirtyCount', 1),
  };
}

/** A remark on a routine entry, such as "vomited" on a feed, is listed with the notes. */
function findSection(entry: LogEntry): SectionName | null {
  const section = SECTIONS.find(
    ({ type, otherType }) => entry.type === type || entry.type === otherType,
  );
  return section?.name ?? (entry.note ? 'notes' : null);
}

/** `entries` must include the day before the period, whose sleep can run into it. */
export function createReport(
  entries: LogEntry[],
  lastDate: string,
  dayCount: ReportDayCount,
  now: number,
): Report {
  const days = listDates(lastDate, dayCount).map((date) => summarizeDay(entries, date, now));
  const periodEntries = days.flatMap((day) =>
    day.entries.filter((entry) => startsInRange(entry, day.range)),
  );
  return {
    lastDate,
    createdAt: now,
    days,
    totals: days.length === 1 && days[0] ? days[0].totals : getAverages(days, now),
    maxTemperatureC: findMaxTemperatureC(periodEntries),
    sections: SECTIONS.map((section) => ({
      ...section,
      entries: periodEntries.filter((entry) => findSection(entry) === section.name),
    })).filter((section) => section.entries.length > 0),
    hasOverdueSleep: periodEntries.some((entry) => isSleepOverdue(entry, now)),
  };
}

export function isReportEmpty({ days }: Report): boolean {
  return days.every(({ entries }) => entries.length === 0);
}
