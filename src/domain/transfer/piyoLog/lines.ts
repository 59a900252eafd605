export interface SourceLine {
  /** Counted from 1. */
  lineNumber: number;
  /** As written, without the surrounding whitespace. */
  text: string;
  /** `text` with full-width ASCII converted. An index is valid in both. */
  asciiText: string;
}

export type SkipReason =
  | 'diary'
  | 'unrecognized'
  | 'invalidDate'
  | 'invalidValue'
  | 'planned'
  | 'duplicate'
  | 'missingWake'
  | 'missingSleepStart'
  | 'noteTooLong';

export interface SkippedLine {
  lineNumber: number;
  text: string;
  reason: SkipReason;
}

/** The lines that are not blank. `trim` also removes a byte order mark. */
export function splitLines(text: string): SourceLine[] {
  return text.split(/\r\n|[\r\n\u2028\u2029]/).flatMap((rawText, index) => {
    const lineText = rawText.trim();
    if (!lineText) return [];
    const asciiText = lineText.replace(/[！-～]/g, (character) => character.normalize('NFKC'));
    return [{ lineNumber: index + 1, text: lineText, asciiText }];
  });
}

export function skipLines(lines: SourceLine[], reason: SkipReason): SkippedLine[] {
  return lines.map(({ lineNumber, text }) => ({ lineNumber, text, reason }));
}
