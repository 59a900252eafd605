import { compactNumberText, extractDigits, normalizeNumberText } from '../input/digits';

export const SERIAL_LENGTH = 17;
const GROUP_LENGTH = 4;

/** Mod 10, with the weights 3, 1, 3, 1… from the first digit. */
export function getCheckDigit(first16Digits: string): number {
  const weightedSum = [...first16Digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return (10 - (weightedSum % 10)) % 10;
}

function hasValidCheckDigit(digits: string): boolean {
  return getCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
}

function getOnlyValue<Value>(values: Value[]): Value | null {
  return values.length === 1 ? (values[0] ?? null) : null;
}

/** The 17 digits of a bare number, or the only run of 17 digits in other text such as a URL. */
function findSerialDigits(text: string): string | null {
  const compactText = compactNumberText(text);
  // The digits of a percent escape such as `%20` are not part of the run that follows it.
  const searchedText = /^\d+$/.test(compactText)
    ? compactText
    : text.normalize('NFKC').replace(/%[0-9a-f]{2}/gi, ' ');
  const digitRuns = searchedText.match(/\d+/g) ?? [];
  return getOnlyValue(digitRuns.filter((run) => run.length === SERIAL_LENGTH));
}

/** Parses typed text or a QR payload. Null unless it holds one serial whose check digit holds. */
export function parseSerial(text: string): string | null {
  const digits = findSerialDigits(text);
  return digits !== null && hasValidCheckDigit(digits) ? digits : null;
}

/** Groups a full or partial serial as 4-4-4-4-1, joined by spaces. */
export function formatSerial(digits: string): string {
  return digits.replace(/(\d{4})(?=\d)/g, '$1 ');
}

/**
 * The 17-digit numbers that adjacent digit groups form. One in ten arbitrary numbers passes the
 * check digit, so a subset of `groups` counts only if it is split where the sticker splits it.
 */
function listSerialCandidates(groups: string[]): string[] {
  const alignedNumbers = groups.map((_, startIndex) => {
    let digits = '';
    for (const group of groups.slice(startIndex, startIndex + SERIAL_LENGTH)) {
      digits += group;
      if (digits.length % GROUP_LENGTH !== 0) break;
    }
    return digits;
  });
  return [groups.join(''), ...alignedNumbers].filter(({ length }) => length === SERIAL_LENGTH);
}

/** Finds the serial in a text recognizer's output. Null if there is none, or more than one. */
export function findSerialInLines(lines: string[]): string | null {
  const groupSequences = normalizeNumberText(lines.join(' ')).match(/\d+( \d+)*/g) ?? [];
  const serials = groupSequences
    .flatMap((sequence) => listSerialCandidates(sequence.split(' ')))
    .filter(hasValidCheckDigit);
  return getOnlyValue([...new Set(serials)]);
}

export interface SerialEdit {
  digits: string;
  /** An index into `formatSerial(digits)`. */
  caretIndex: number;
}

function createSerialEdit(digits: string, digitCountBeforeCaret: number): SerialEdit {
  return { digits, caretIndex: formatSerial(digits.slice(0, digitCountBeforeCaret)).length };
}

/** The lengths of the unchanged start and end of a text. They never overlap. */
function measureUnchangedEnds(previousText: string, nextText: string) {
  const maxLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && previousText[prefixLength] === nextText[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return { prefixLength, suffixLength };
}

/** The whole serial that was pasted into `previousText`, unless several insertions would fit. */
function findPastedSerial(previousText: string, nextText: string): string | null {
  const insertedLength = nextText.length - previousText.length;
  const pastedSerials = new Set<string | null>();
  for (let index = 0; insertedLength >= SERIAL_LENGTH && index <= previousText.length; index += 1) {
    const endIndex = index + insertedLength;
    if (nextText.slice(0, index) + nextText.slice(endIndex) === previousText) {
      pastedSerials.add(findSerialDigits(nextText.slice(index, endIndex)));
    }
  }
  return pastedSerials.size > 0 ? getOnlyValue([...pastedSerials]) : findSerialDigits(nextText);
}

/**
 * Applies one change of a text field that showed `previousText`, which is `formatSerial(digits)`.
 * A pasted serial replaces the content. Any other change beyond 17 digits is ignored, because
 * truncating it could produce another valid serial.
 */
export function editSerialDigits(previousText: string, nextText: string): SerialEdit {
  const digits = extractDigits(nextText);
  const { prefixLength, suffixLength } = measureUnchangedEnds(previousText, nextText);
  const prefixDigitCount = extractDigits(previousText.slice(0, prefixLength)).length;

  if (digits.length > SERIAL_LENGTH) {
    const pastedSerial = findPastedSerial(previousText, nextText);
    return pastedSerial === null
      ? createSerialEdit(extractDigits(previousText), prefixDigitCount)
      : createSerialEdit(pastedSerial, SERIAL_LENGTH);
  }

  // Formatting would restore a deleted group space, so the digit before it is deleted instead.
  const isSpaceDeletion =
    nextText.length === previousText.length - 1 &&
    prefixLength + suffixLength === nextText.length &&
    previousText[prefixLength] === ' ';
  if (isSpaceDeletion) {
    const remainingDigits = digits.slice(0, prefixDigitCount - 1) + digits.slice(prefixDigitCount);
    return createSerialEdit(remainingDigits, prefixDigitCount - 1);
  }

  const textBeforeCaret = nextText.slice(0, nextText.length - suffixLength);
  return createSerialEdit(digits, extractDigits(textBeforeCaret).length);
}
