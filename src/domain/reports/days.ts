import { getDayEntries, getDayRange, isFeed } from '../log/day';
import type { LogEntry, TimeRange } from '../log/schemas';
import { clipRanges, getSleepRanges, sumRangesMs } from '../log/sleep';
import { startsInRange } from '../sync/days';
import { SECOND_MS } from '../time/durations';

/** A day's totals, or their averages. A figure is null if its kind of entry was not logged. */
export interface Totals {
  sleepMs: number | null;
  feedCount: number | null;
  /** From bottles. Pumped milk is not a feed. */
  milkMl: number | null;
  breastMs: number | null;
  diaperCount: number | null;
  /** A diaper of the kind `both` counts as wet and as dirty. */
  wetCount: number | null;
  dirtyCount: number | null;
}

/** A key figure as localized text. `value` is null if nothing was logged. */
export interface Figure {
  type: 'sleep' | 'milk' | 'diaper' | 'temperature';
  label: string;
  value: string | null;
  details: string[];
}

export interface ReportDay {
  date: string;
  range: TimeRange;
  /** Oldest first, with the sleep that runs into the day. */
  entries: LogEntry[];
  /** Whether an entry starts on the day. The morning end of a night is not enough. */
  isLogged: boolean;
  sleepRanges: TimeRange[];
  totals: Totals;
  maxTemperatureC: number | null;
}

function sumIfLogged(entries: LogEntry[], getValue: (entry: LogEntry) => number): number | null {
  return entries.length > 0 ? entries.reduce((sum, entry) => sum + getValue(entry), 0) : null;
}

function getTotals(entries: LogEntry[], sleepRanges: TimeRange[]): Totals {
  const feeds = entries.filter(isFeed);
  const diapers = entries.filter(({ type }) => type === 'diaper');
  return {
    sleepMs: sumRangesMs(sleepRanges) || null,
    feedCount: feeds.length || null,
    milkMl: sumIfLogged(feeds, ({ amountMl }) => amountMl ?? 0),
    breastMs: sumIfLogged(
      feeds,
      (feed) => ((feed.leftSec ?? 0) + (feed.rightSec ?? 0)) * SECOND_MS,
    ),
    diaperCount: diapers.length || null,
    wetCount: sumIfLogged(diapers, ({ diaperKind }) => Number(diaperKind !== 'dirty')),
    dirtyCount: sumIfLogged(diapers, (diaper) => Number(isDirtyDiaper(diaper))),
  };
}

export function isDirtyDiaper({ diaperKind }: LogEntry): boolean {
  return diaperKind === 'dirty' || diaperKind === 'both';
}

export function findMaxTemperatureC(entries: LogEntry[]): number | null {
  const temperaturesC = entries.flatMap(({ temperatureC }) => temperatureC ?? []);
  return temperaturesC.length > 0 ? Math.max(...temperaturesC) : null;
}

/** `entries` must include the day before `date`, whose sleep can run into it. */
export function summarizeDay(entries: LogEntry[], date: string, now: number): ReportDay {
  const range = getDayRange(date);
  const dayEntries = getDayEntries(entries, range, now).reverse();
  const sleepRanges = clipRanges(getSleepRanges(dayEntries, now), range);
  return {
    date,
    range,
    entries: dayEntries,
    isLogged: dayEntries.some((entry) => startsInRange(entry, range)),
    sleepRanges,
    totals: getTotals(dayEntries, sleepRanges),
    maxTemperatureC: findMaxTemperatureC(dayEntries),
  };
}
