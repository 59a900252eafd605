import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { parseMilkMl, parseMinutes, parseWeightKg } from './amounts';
import {
  diaperKindSchema,
  type EntryFields,
  MAX_ENTRY_DURATION_MS,
  NOTE_MAX_LENGTH,
  sideSchema,
} from './schemas';

/** Allows for another phone's clock being slightly ahead. */
const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

const formShapeSchema = z.object({
  childId: z.string(),
  startAt: z.number(),
  endAt: z.number().nullable(),
  amountText: z.string(),
  weightText: z.string(),
  leftText: z.string(),
  rightText: z.string(),
  diaperKind: diaperKindSchema.nullable(),
  lastSide: sideSchema.nullable(),
  note: z.string().trim(),
});
export type EntryFormValues = z.infer<typeof formShapeSchema>;

/** Keys under `validation` in the locale files, by field. */
type FormErrors = Partial<Record<keyof EntryFormValues, string | false>>;

function formatMinutes(seconds: number | null): string {
  return seconds ? String(Math.round(seconds / 60)) : '';
}

export function getFormValues(fields: EntryFields): EntryFormValues {
  return {
    childId: fields.childId,
    startAt: fields.startAt,
    endAt: fields.endAt,
    amountText: String(fields.amountMl ?? ''),
    weightText: String(fields.weightKg ?? ''),
    leftText: formatMinutes(fields.leftSec),
    rightText: formatMinutes(fields.rightSec),
    diaperKind: fields.diaperKind,
    lastSide: fields.lastSide,
    note: fields.note ?? '',
  };
}

/** The form shows whole minutes, so an untouched field keeps the timer's exact seconds. */
function readSeconds(minutesText: string, originalSeconds: number | null): number | null {
  if (minutesText === formatMinutes(originalSeconds)) return originalSeconds;
  return (parseMinutes(minutesText) ?? 0) * 60;
}

function readBreastFields(values: EntryFormValues, original: EntryFields) {
  const leftSec = readSeconds(values.leftText, original.leftSec);
  const rightSec = readSeconds(values.rightText, original.rightSec);
  const isUnchanged = leftSec === original.leftSec && rightSec === original.rightSec;
  const durationMs = isUnchanged
    ? (original.endAt ?? original.startAt) - original.startAt
    : ((leftSec ?? 0) + (rightSec ?? 0)) * SECOND_MS;
  const endAt = durationMs > 0 ? values.startAt + durationMs : null;
  return { leftSec, rightSec, endAt, lastSide: values.lastSide };
}

function readFields(values: EntryFormValues, original: EntryFields): EntryFields {
  const { childId, startAt, endAt, diaperKind } = values;
  return {
    ...original,
    childId,
    startAt,
    endAt,
    diaperKind,
    amountMl: parseMilkMl(values.amountText),
    weightKg: parseWeightKg(values.weightText),
    note: values.note || null,
    ...(original.type === 'breast' && readBreastFields(values, original)),
  };
}

function findErrors(values: EntryFormValues, fields: EntryFields, now: number): FormErrors {
  const { type, startAt, endAt } = fields;
  const latestAt = now + FUTURE_TOLERANCE_MS;
  const isTooLong = endAt !== null && endAt - startAt > MAX_ENTRY_DURATION_MS;
  const isNoteMissing = type === 'note' && fields.note === null;
  return {
    startAt: startAt > latestAt && 'timeInFuture',
    endAt:
      type !== 'breast' &&
      (isTooLong ? 'entryTooLong' : endAt !== null && endAt > latestAt && 'timeInFuture'),
    amountText: type === 'milk' && fields.amountMl === null && 'milkInvalid',
    weightText: type === 'weight' && fields.weightKg === null && 'weightInvalid',
    leftText: parseMinutes(values.leftText) === null && 'minutesInvalid',
    rightText:
      parseMinutes(values.rightText) === null
        ? 'minutesInvalid'
        : type === 'breast' && isTooLong && 'entryTooLong',
    diaperKind: type === 'diaper' && fields.diaperKind === null && 'diaperKindRequired',
    note: isNoteMissing ? 'noteRequired' : values.note.length > NOTE_MAX_LENGTH && 'noteTooLong',
  };
}

/** Validates the editor's values, and gives `original` with those values applied. */
export function createEntryFormSchema(original: EntryFields, getNow: () => number) {
  return formShapeSchema.transform((values, context) => {
    const fields = readFields(values, original);
    for (const [name, message] of Object.entries(findErrors(values, fields, getNow()))) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
    return fields;
  });
}

/** Only what an edit changed, so that saving it keeps a change made meanwhile on another phone. */
export function getChangedFields(original: EntryFields, edited: EntryFields): Partial<EntryFields> {
  const originalValues = new Map(Object.entries(original));
  return Object.fromEntries(
    Object.entries(edited).filter(([name, value]) => value !== originalValues.get(name)),
  );
}
