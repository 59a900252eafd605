import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '../time/durations';
import {
  formatTemperatureC,
  parseHeightCm,
  parseMilkMl,
  parseMinutes,
  parseTemperatureC,
  parseWeightKg,
} from './amounts';
import {
  diaperKindSchema,
  DOSE_MAX_LENGTH,
  type EntryFields,
  type EntryType,
  MAX_ENTRY_DURATION_MS,
  NOTE_MAX_LENGTH,
  reactionSchema,
  sideSchema,
  TITLE_MAX_LENGTH,
} from './schemas';

/** Allows for another phone's clock being slightly ahead. */
const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

/** The field that a new entry of each type must have. */
const REQUIRED_FIELDS: Partial<Record<EntryType, keyof EntryFields>> = {
  milk: 'amountMl',
  pumping: 'amountMl',
  diaper: 'diaperKind',
  note: 'note',
  weight: 'weightKg',
  height: 'heightCm',
  temperature: 'temperatureC',
  medicine: 'title',
  vaccination: 'title',
  milestone: 'title',
};

const formShapeSchema = z.object({
  childId: z.string(),
  startAt: z.number(),
  endAt: z.number().nullable(),
  amountText: z.string().trim(),
  weightText: z.string().trim(),
  heightText: z.string().trim(),
  temperatureText: z.string().trim(),
  title: z.string().trim(),
  dose: z.string().trim(),
  reaction: reactionSchema.nullable(),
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
    heightText: String(fields.heightCm ?? ''),
    temperatureText: fields.temperatureC === null ? '' : formatTemperatureC(fields.temperatureC),
    title: fields.title ?? '',
    dose: fields.dose ?? '',
    reaction: fields.reaction,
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
  const { childId, startAt, endAt, diaperKind, reaction } = values;
  return {
    ...original,
    childId,
    startAt,
    endAt,
    diaperKind,
    amountMl: parseMilkMl(values.amountText),
    weightKg: parseWeightKg(values.weightText),
    heightCm: parseHeightCm(values.heightText),
    temperatureC: parseTemperatureC(values.temperatureText),
    title: values.title || null,
    dose: values.dose || null,
    reaction,
    note: values.note || null,
    ...(original.type === 'breast' && readBreastFields(values, original)),
  };
}

function findErrors(
  values: EntryFormValues,
  fields: EntryFields,
  requiredField: keyof EntryFields | undefined,
  now: number,
): FormErrors {
  const { type, startAt, endAt } = fields;
  const latestAt = now + FUTURE_TOLERANCE_MS;
  const isTooLong = endAt !== null && endAt - startAt > MAX_ENTRY_DURATION_MS;
  const isMissing = (name: keyof EntryFields) => name === requiredField && fields[name] === null;
  const isInvalid = (name: keyof EntryFields, text: string) =>
    text === '' ? isMissing(name) : fields[name] === null;
  return {
    startAt: startAt > latestAt && 'timeInFuture',
    endAt:
      type !== 'breast' &&
      (isTooLong ? 'entryTooLong' : endAt !== null && endAt > latestAt && 'timeInFuture'),
    amountText: isInvalid('amountMl', values.amountText) && 'milkInvalid',
    weightText: isInvalid('weightKg', values.weightText) && 'weightInvalid',
    heightText: isInvalid('heightCm', values.heightText) && 'heightInvalid',
    temperatureText: isInvalid('temperatureC', values.temperatureText) && 'temperatureInvalid',
    title: isMissing('title')
      ? 'titleRequired'
      : values.title.length > TITLE_MAX_LENGTH && 'titleTooLong',
    dose: values.dose.length > DOSE_MAX_LENGTH && 'doseTooLong',
    leftText: parseMinutes(values.leftText) === null && 'minutesInvalid',
    rightText:
      parseMinutes(values.rightText) === null
        ? 'minutesInvalid'
        : type === 'breast' && isTooLong && 'entryTooLong',
    diaperKind: isMissing('diaperKind') && 'diaperKindRequired',
    note: isMissing('note')
      ? 'noteRequired'
      : values.note.length > NOTE_MAX_LENGTH && 'noteTooLong',
  };
}

/** An imported entry can lack its type's required field, and must stay editable without it. */
function getRequiredField(original: EntryFields, isStored: boolean) {
  const name = REQUIRED_FIELDS[original.type];
  return name && isStored && original[name] === null ? undefined : name;
}

/** Validates the editor's values, and gives `original` with those values applied. */
export function createEntryFormSchema(
  original: EntryFields,
  getNow: () => number,
  { isStored = false } = {},
) {
  const requiredField = getRequiredField(original, isStored);
  return formShapeSchema.transform((values, context) => {
    const fields = readFields(values, original);
    const errors = findErrors(values, fields, requiredField, getNow());
    for (const [name, message] of Object.entries(errors)) {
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
