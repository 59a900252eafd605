import { formatISO } from 'date-fns/formatISO';

import type { LogEntry, TimeRange } from '../log/schemas';
import { compareByStart } from '../sync/days';
import { addCalendarMonths, getLocalDate, getLocalDayStart } from '../time/calendar';
import { type Cell, formatCsv } from './csv';

/**
 * In UTF-16 code units, so 200 KB. Android passes shared text through a Binder buffer of 1 MB that
 * the whole process uses, and the share intent carries the text twice.
 */
export const MAX_SHARE_LENGTH = 100_000;

/** The last month also covers entries that a wrong clock or an import dated in the future. */
const FUTURE_MONTH_COUNT = 12;

const VALUE_COLUMNS = [
  'amountMl',
  'leftSec',
  'rightSec',
  'lastSide',
  'diaperKind',
  'weightKg',
  'heightCm',
  'temperatureC',
  'title',
  'dose',
  'reaction',
  'note',
] as const;

const HEADER = formatCsv([['type', 'startAt', 'endAt', ...VALUE_COLUMNS]]);

export interface ExportMonth extends TimeRange {
  /** `YYYY-MM` */
  id: string;
}

export interface CsvRecord {
  text: string;
  startAt: number;
}

/** A CSV text with its own header, of at most `MAX_SHARE_LENGTH`. */
export interface CsvPart {
  text: string;
  entryCount: number;
  firstEntryAt: number;
  lastEntryAt: number;
}

function listCells(entry: LogEntry): Cell[] {
  const endText = entry.endAt === null ? null : formatISO(entry.endAt);
  const values = VALUE_COLUMNS.map((column) => entry[column]);
  return [entry.type, formatISO(entry.startAt), endText, ...values];
}

/** One record for each of `entries`, by start. */
export function formatCsvRecords(entries: LogEntry[]): CsvRecord[] {
  return [...entries]
    .sort(compareByStart)
    .map((entry) => ({ text: formatCsv([listCells(entry)]), startAt: entry.startAt }));
}

/** `records` in as few parts as the share sheet allows. */
export function joinCsvRecords(records: CsvRecord[]): CsvPart[] {
  const parts: CsvPart[] = [];
  for (const { text, startAt } of records) {
    let part = parts.at(-1);
    if (!part || part.text.length + text.length > MAX_SHARE_LENGTH) {
      part = { text: HEADER, entryCount: 0, firstEntryAt: startAt, lastEntryAt: 0 };
      parts.push(part);
    }
    part.text += text;
    part.entryCount += 1;
    part.lastEntryAt = startAt;
  }
  return parts;
}

export function formatCsvParts(entries: LogEntry[]): CsvPart[] {
  return joinCsvRecords(formatCsvRecords(entries));
}

function getMonthStart(instant: number): string {
  return `${getLocalDate(instant).slice(0, 7)}-01`;
}

/** The local months from that of `firstEntryAt` to the current one, newest first. */
export function listExportMonths(firstEntryAt: number, now: number): ExportMonth[] {
  const lastDate = getMonthStart(Math.max(firstEntryAt, now));
  const months: ExportMonth[] = [];
  for (
    let date = getMonthStart(firstEntryAt);
    date <= lastDate;
    date = addCalendarMonths(date, 1)
  ) {
    const endDate = addCalendarMonths(date, date === lastDate ? FUTURE_MONTH_COUNT : 1);
    months.unshift({
      id: date.slice(0, 7),
      startAt: getLocalDayStart(date),
      endAt: getLocalDayStart(endDate),
    });
  }
  return months;
}
