import { isKnownLabel, splitMemo } from './labels';
import { type SkippedLine, skipLines, type SourceLine } from './lines';

const TIMED_LINE_PATTERN =
  /^(?:(午前|午後)\s?)?(\d\d?):(\d\d)(?:\s?([AP]M|午前|午後))?(\s+)(?=\S)/i;
const TOTAL_PATTERN = /^(?:\S{1,12}合計[\d\s左右分回時間/ml().]+|(?:おしっこ|うんち)\s+\d+回)$/;
const LABEL_PATTERN = /^(?:母乳(?=[左右])|[^\s(][^\s(\d]{0,39}|\()/;
/** "Until", "from", "around": the time is a part of a sentence. */
const TIME_PARTICLE_PATTERN = /^(?:まで|から|頃|ごろ|くらい|ぐらい|過ぎ|すぎ)/;

/** An event line and the further lines of its memo. */
export interface LogEvent {
  /** `HH:mm`, or null for a time that does not exist. */
  time: string | null;
  /** The whitespace between the time and the label. */
  separator: string;
  label: string;
  /** The event line after its time. */
  body: SourceLine;
  lines: SourceLine[];
}

function parseTime(hourText: string, minuteText: string, meridiem?: string): string | null {
  const writtenHour = Number(hourText);
  if (writtenHour > (meridiem ? 12 : 23) || Number(minuteText) > 59) return null;
  const isAfternoon = /PM|午後/i.test(meridiem ?? '');
  const hour = meridiem ? (writtenHour % 12) + (isAfternoon ? 12 : 0) : writtenHour;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

function parseEventLine(line: SourceLine): LogEvent | null {
  const match = TIMED_LINE_PATTERN.exec(line.asciiText);
  if (!match) return null;
  const [prefix, leadingMeridiem, hourText = '', minuteText = '', meridiem, separator = ''] = match;
  const asciiText = line.asciiText.slice(prefix.length);
  return {
    time: parseTime(hourText, minuteText, leadingMeridiem ?? meridiem),
    separator,
    label: LABEL_PATTERN.exec(asciiText)?.[0] ?? '',
    body: { ...line, text: line.text.slice(prefix.length), asciiText },
    lines: [line],
  };
}

/**
 * Whether a line that starts with a time continues the memo of `previous`. A memo starts
 * on its event's line. Its lines lack the export's separator, and where that has been collapsed to
 * one space, they show by reading as a sentence or by going back in time.
 */
function isMemoLine(candidate: LogEvent, previous: LogEvent | undefined): boolean {
  if (!previous || !hasMemo(previous)) return false;
  if (previous.separator.length > 1) return candidate.separator.length === 1;
  if (TIME_PARTICLE_PATTERN.test(candidate.label)) return true;
  return isKnownLabel(previous.label) && (candidate.time ?? '') < (previous.time ?? '');
}

function hasMemo(event: LogEvent): boolean {
  return event.lines.length > 1 || splitMemo(event.label, event.body).memo !== '';
}

/** The events of a day's lines. They end at the totals, after which the diary follows. */
export function splitEvents(lines: SourceLine[]) {
  const totalsIndex = lines.findIndex(isTotal);
  const eventLines = totalsIndex < 0 ? lines : lines.slice(0, totalsIndex);
  const trailingLines = lines.slice(eventLines.length);
  const diaryIndex = trailingLines.findIndex((line) => !isTotal(line));

  const events: LogEvent[] = [];
  const skippedLines: SkippedLine[] =
    diaryIndex < 0 ? [] : skipLines(trailingLines.slice(diaryIndex), 'diary');
  for (const line of eventLines) {
    const event = parseEventLine(line);
    const previous = events.at(-1);
    if (event && !isMemoLine(event, previous)) events.push(event);
    else if (previous) previous.lines.push(line);
    else skippedLines.push(...skipLines([line], 'unrecognized'));
  }
  return { events, skippedLines };
}

function isTotal({ asciiText }: SourceLine): boolean {
  return TOTAL_PATTERN.test(asciiText);
}
