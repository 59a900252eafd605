import { calendarDateSchema } from '../../time/schemas';
import type { SourceLine } from './lines';

const TITLE_PATTERN = /^(?:【ぴよログ】|ぴよログ\s*-)\s*(?=\d{4}[年/])/;
const SEPARATOR_PATTERN = /^-{10,}$/;
const DATE_PATTERN = /^(20\d\d)[/年-](\d\d?)[/月-](\d\d?)日?\s*(?:\(.{1,3}\))?,?$/;
const NAME_PATTERN = /^(?!\d\d?:\d\d)(.{0,60}?)\s?\([^()]{0,20}\d\s?(?:日|[かヶカ]月|歳)前?\)$/;

/** One day of an export. */
export interface DayBlock {
  dateLine: SourceLine;
  /** Null for a date that does not exist. */
  date: string | null;
  childName: string | null;
  /** The events, the totals and the diary. */
  lines: SourceLine[];
}

function matchDate(line: SourceLine | undefined): RegExpExecArray | null {
  return DATE_PATTERN.exec(line?.asciiText.replace(TITLE_PATTERN, '') ?? '');
}

function isTitleOrSeparator({ asciiText }: SourceLine): boolean {
  return TITLE_PATTERN.test(asciiText) || SEPARATOR_PATTERN.test(asciiText);
}

/** A date elsewhere belongs to a memo or a diary. */
function isBlockStart(line: SourceLine, previous?: SourceLine, next?: SourceLine): boolean {
  return (
    !previous ||
    isTitleOrSeparator(previous) ||
    isTitleOrSeparator(line) ||
    NAME_PATTERN.test(next?.asciiText ?? '')
  );
}

function parseDate([, year, month = '', day = '']: RegExpExecArray): string | null {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).data ?? null;
}

/** `leadingLines` are those before the first date, without titles and separators. */
export function splitDayBlocks(lines: SourceLine[]) {
  const blocks: DayBlock[] = [];
  const leadingLines: SourceLine[] = [];
  for (const [index, line] of lines.entries()) {
    const dateMatch = matchDate(line);
    if (dateMatch && isBlockStart(line, lines[index - 1], lines[index + 1])) {
      blocks.push({ dateLine: line, date: parseDate(dateMatch), childName: null, lines: [] });
      continue;
    }
    if (isTitleOrSeparator(line)) continue;

    const block = blocks.at(-1);
    const isAfterDate = block && block.dateLine === lines[index - 1];
    const nameMatch = isAfterDate && NAME_PATTERN.exec(line.asciiText);
    if (nameMatch) block.childName = line.text.slice(0, nameMatch[1]?.length).trim();
    else (block?.lines ?? leadingLines).push(line);
  }
  return { blocks, leadingLines };
}
