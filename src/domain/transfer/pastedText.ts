import { foldText } from '../input/foldText';
import { splitDayBlocks } from './piyoLog/blocks';
import { splitLines } from './piyoLog/lines';
import { type ParsedExport, parsePiyoLogExport } from './piyoLog/parsePiyoLogExport';
import { MAX_IMPORT_ENTRY_COUNT } from './schemas';

/** About five times the text of `MAX_IMPORT_ENTRY_COUNT` events, which leaves room for diaries. */
export const MAX_PASTE_LENGTH = 400_000;

const OTHER_LANGUAGE_TITLE_PATTERN = /^\s*[[【]?Piyo\s?(?:Log|日[誌志])[\]】-]/i;

export type PasteProblem =
  | { kind: 'empty' | 'tooLong' | 'otherLanguage' | 'notPiyoLog' | 'noEvents' }
  | { kind: 'severalChildren'; childNames: string[] }
  | { kind: 'tooManyEntries'; entryCount: number };

export interface PastedExport extends ParsedExport {
  kind: 'export';
  /** As the export states it. */
  childName: string | null;
}

/** The export that `text` holds, or the reason why it cannot be imported. */
export function parsePastedText(text: string): PastedExport | PasteProblem {
  if (text.length > MAX_PASTE_LENGTH) return { kind: 'tooLong' };
  const lines = splitLines(text);
  if (lines.length === 0) return { kind: 'empty' };
  if (OTHER_LANGUAGE_TITLE_PATTERN.test(text)) return { kind: 'otherLanguage' };

  const { blocks } = splitDayBlocks(lines);
  const childNames = [...new Set(blocks.flatMap(({ childName }) => childName ?? []))];
  if (childNames.length === 0 && (blocks.length === 0 || !text.includes('ぴよログ'))) {
    return { kind: 'notPiyoLog' };
  }
  if (childNames.length > 1) return { kind: 'severalChildren', childNames };

  const { entries, skippedLines } = parsePiyoLogExport(text);
  if (entries.length === 0 && skippedLines.length === 0) return { kind: 'noEvents' };
  if (entries.length > MAX_IMPORT_ENTRY_COUNT) {
    return { kind: 'tooManyEntries', entryCount: entries.length };
  }
  return { kind: 'export', childName: childNames[0] || null, entries, skippedLines };
}

function normalizeName(name: string): string {
  return foldText(name).replace(/\s|(?:ちゃん|くん|君|さん)$/g, '');
}

/** Ignores width, case, the kana script, spaces and an honorific. False if either name is missing. */
export function areNamesDifferent(exportName: string | null, childName: string): boolean {
  if (!exportName || !childName) return false;
  return normalizeName(exportName) !== normalizeName(childName);
}
