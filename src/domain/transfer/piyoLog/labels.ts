import { parseHeightCm, parseMilkMl, parseTemperatureC, parseWeightKg } from '../../log/amounts';
import type { EntryType, Side } from '../../log/schemas';
import type { ImportedEntry } from '../schemas';
import type { SourceLine } from './lines';

export const SLEEP_LABEL = '寝る';
export const WAKE_LABEL = '起きる';

export type EventFields = Pick<ImportedEntry, 'type'> & Partial<ImportedEntry>;

interface LabelFormat {
  /** Matches the value, from the end of the label. It also matches where there is none. */
  valuePattern?: RegExp;
  /** Null for a value that is unreadable or out of range. */
  parseValue(value: string): EventFields | null;
}

const AMOUNT_PATTERN = /^\s*(?:-?\d[\d.,]*(?:\s?(?:°?[a-z]+|[℃㎖㎏㎝])|度)?(?![^\s(]))?/i;
const BREAST_PATTERN = /^\s*(?:母乳)?(?:[\s→←▶◀/\ufe0e\ufe0f]*[左右]\s*\d+分(?:\d+秒)?)*/;
const SIDE_PATTERN = /([左右])\s*(\d+)分(?:(\d+)秒)?/g;
/** The length of a sleep, or the mark of an unpaired line. */
const SLEEP_PATTERN = /^\s*(?:\((?:\s*!\s*|(?:\d+時間)?\s*(?:\d+分)?)\))?/;

function createFixedFormat(fields: EventFields): LabelFormat {
  return { parseValue: () => fields };
}

/** Milk is logged without an amount too, but a measurement is nothing without its value. */
function createAmountFormat(
  fields: EventFields,
  fieldName: 'amountMl' | 'weightKg' | 'heightCm' | 'temperatureC',
  parseAmount: (text: string) => number | null,
): LabelFormat {
  return {
    valuePattern: AMOUNT_PATTERN,
    parseValue(value) {
      if (!value && fieldName === 'amountMl') return fields;
      const amount = parseAmount(value);
      return amount === null ? null : { ...fields, [fieldName]: amount };
    },
  };
}

/** An arrow points to the side that came last. A slash gives no order. */
function getLastSide(value: string, sides: Side[]): Side | null {
  if (sides.length > 1 && !/[→←▶◀]/.test(value)) return null;
  return (/[←◀]/.test(value) ? sides[0] : sides.at(-1)) ?? null;
}

function parseBreastfeed(value: string): EventFields {
  const turns = [...value.matchAll(SIDE_PATTERN)].map(([, side, minutes, seconds = 0]) => ({
    side: side === '左' ? ('L' as const) : ('R' as const),
    durationSec: Number(minutes) * 60 + Number(seconds),
  }));
  if (turns.length === 0) return { type: 'breast' };
  const sumSeconds = (side: Side) =>
    turns.reduce((total, turn) => total + (turn.side === side ? turn.durationSec : 0), 0);
  const sides = turns.map(({ side }) => side);
  const lastSide = getLastSide(value, sides);
  return { type: 'breast', leftSec: sumSeconds('L'), rightSec: sumSeconds('R'), lastSide };
}

const createTypeFormat = (type: EntryType) => createFixedFormat({ type });
const SLEEP_FORMAT = { ...createTypeFormat('sleep'), valuePattern: SLEEP_PATTERN };

const LABEL_FORMATS = new Map<string, LabelFormat>([
  [SLEEP_LABEL, SLEEP_FORMAT],
  [WAKE_LABEL, SLEEP_FORMAT],
  ['ミルク', createAmountFormat({ type: 'milk' }, 'amountMl', parseMilkMl)],
  // Dakko has one type for every bottle, so the note tells expressed milk from formula.
  ['搾母乳', createAmountFormat({ type: 'milk', note: '搾母乳' }, 'amountMl', parseMilkMl)],
  ['搾乳', createAmountFormat({ type: 'pumping' }, 'amountMl', parseMilkMl)],
  ['母乳', { valuePattern: BREAST_PATTERN, parseValue: parseBreastfeed }],
  ['おしっこ', createFixedFormat({ type: 'diaper', diaperKind: 'wet' })],
  ['うんち', createFixedFormat({ type: 'diaper', diaperKind: 'dirty' })],
  ['お風呂', createTypeFormat('bath')],
  ['体重', createAmountFormat({ type: 'weight' }, 'weightKg', parseWeightKg)],
  ['身長', createAmountFormat({ type: 'height' }, 'heightCm', parseHeightCm)],
  ['体温', createAmountFormat({ type: 'temperature' }, 'temperatureC', parseTemperatureC)],
  ['くすり', createTypeFormat('medicine')],
  ['離乳食', createTypeFormat('solids')],
  ['予防接種', createTypeFormat('vaccination')],
  ['できた', createTypeFormat('milestone')],
]);

export function isKnownLabel(label: string): boolean {
  return LABEL_FORMATS.has(label);
}

/** Splits what follows the label. `detail` is a remark in parentheses, such as a stool's color. */
export function splitMemo(label: string, { text, asciiText }: SourceLine) {
  const afterLabel = asciiText.slice(label.length);
  const value = LABEL_FORMATS.get(label)?.valuePattern?.exec(afterLabel)?.[0] ?? '';
  const [detailText = '', detail = ''] =
    /^\(([^()]*)\)/.exec(afterLabel.slice(value.length).trimStart()) ?? [];
  const remainder = text.slice(label.length + value.length).trimStart();
  return { value: value.trim(), detail, memo: remainder.slice(detailText.length).trim() };
}

export function joinNotes(notes: (string | null | undefined)[]): string | null {
  return notes.filter(Boolean).join('\n') || null;
}

/** Null for an invalid value. An unknown label gives a note that holds the whole text. */
export function parseEventFields(label: string, body: SourceLine): EventFields | null {
  const format = LABEL_FORMATS.get(label);
  if (!format) return { type: 'note', note: body.text.replace(/\s{2,}/g, ' ') };
  const { value, detail, memo } = splitMemo(label, body);
  const fields = format.parseValue(value);
  return fields && { ...fields, note: joinNotes([fields.note, detail, memo]) };
}

/** The length of the sleep that a wake line states, in minutes. */
export function parseSleepMinutes(value: string): number | null {
  const [, hours, minutes] = /^\((?:(\d+)時間)?\s*(?:(\d+)分)?\)$/.exec(value) ?? [];
  return hours || minutes ? Number(hours ?? 0) * 60 + Number(minutes ?? 0) : null;
}
