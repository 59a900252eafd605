import { parseISO } from 'date-fns/parseISO';

import { SECOND_MS } from '../../time/durations';
import type { ImportedEntry } from '../schemas';
import type { DayBlock } from './blocks';
import { type LogEvent, splitEvents } from './events';
import { type EventFields, joinNotes, parseEventFields, splitMemo } from './labels';
import { type SkippedLine, skipLines, type SkipReason, type SourceLine } from './lines';

/** Only in the event's own column, which ends at two spaces. A memo can mention a plan. */
const PLAN_PATTERN = /^(?:\S+\s)*\S*\(予定\)/;

/** An event with a readable time and value, before sleeps are paired and diapers are merged. */
export interface Draft {
  date: string;
  time: string;
  label: string;
  /** The text of the value, such as `180ml`. */
  value: string;
  /** Counts the events of a day that share a time and a label, from 0. */
  occurrence: number;
  fields: EventFields & Pick<ImportedEntry, 'startAt'>;
  lines: SourceLine[];
}

/** What is left after one step of the parser, and the lines that the step has dropped. */
export interface DraftResult {
  drafts: Draft[];
  skippedLines: SkippedLine[];
}

/** Independent of values and memos, so that a correction in PiyoLog does not make a new entry. */
export function getSourceKey({ date, time, label, occurrence }: Draft): string {
  return `${date}T${time}/${label}/${occurrence}`;
}

function createDraft(date: string, { time, label, body, lines }: LogEvent): Draft | SkipReason {
  if (time === null) return 'invalidDate';
  if (PLAN_PATTERN.test(body.asciiText)) return 'planned';
  const { value } = splitMemo(label, body);
  const fields = parseEventFields(label, body);
  if (!fields) return 'invalidValue';

  const startAt = parseISO(`${date}T${time}`).getTime();
  const feedSec = (fields.leftSec ?? 0) + (fields.rightSec ?? 0);
  const endAt = feedSec > 0 ? startAt + feedSec * SECOND_MS : null;
  const note = joinNotes([fields.note, ...lines.slice(1).map(({ text }) => text)]);
  const draftFields = { ...fields, startAt, endAt, note };
  return { date, time, label, value, occurrence: 0, fields: draftFields, lines };
}

export function createDrafts({ date, dateLine, lines }: DayBlock): DraftResult {
  if (date === null) {
    return { drafts: [], skippedLines: skipLines([dateLine, ...lines], 'invalidDate') };
  }
  const { events, skippedLines } = splitEvents(lines);
  const drafts: Draft[] = [];
  const occurrenceCounts = new Map<string, number>();
  for (const event of events) {
    const draft = createDraft(date, event);
    if (typeof draft === 'string') {
      skippedLines.push(...skipLines(event.lines, draft));
      continue;
    }
    const occurrence = occurrenceCounts.get(getSourceKey(draft)) ?? 0;
    occurrenceCounts.set(getSourceKey(draft), occurrence + 1);
    drafts.push({ ...draft, occurrence });
  }
  return { drafts, skippedLines };
}
