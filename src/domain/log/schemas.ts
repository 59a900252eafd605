import { z } from 'zod';

import { HOUR_MS, SECOND_MS } from '../time/durations';
import { instantSchema } from '../time/schemas';

export const NOTE_MAX_LENGTH = 1000;
export const TITLE_MAX_LENGTH = 60;
export const DOSE_MAX_LENGTH = 30;
export const TEMPERATURE_C_RANGE = { min: 34, max: 43 };
export const HEIGHT_CM_RANGE = { min: 20, max: 150 };
export const MILK_ML_RANGE = { min: 1, max: 1000 };
export const WEIGHT_KG_RANGE = { min: 0.3, max: 40 };
/** The longest time from an entry's start to its end. */
export const MAX_ENTRY_DURATION_MS = 24 * HOUR_MS;
/** The longest time on one breast. */
export const MAX_SIDE_SEC = MAX_ENTRY_DURATION_MS / SECOND_MS;

export const entryTypeSchema = z.enum([
  'sleep',
  'milk',
  'breast',
  'diaper',
  'bath',
  'note',
  'weight',
  'temperature',
  'medicine',
  'vaccination',
  'solids',
  'pumping',
  'height',
  'milestone',
]);
export type EntryType = z.infer<typeof entryTypeSchema>;

export const diaperKindSchema = z.enum(['wet', 'dirty', 'both']);
export type DiaperKind = z.infer<typeof diaperKindSchema>;

export const sideSchema = z.enum(['L', 'R']);
export type Side = z.infer<typeof sideSchema>;

export const reactionSchema = z.enum(['liked', 'neutral', 'disliked', 'symptoms']);
export type Reaction = z.infer<typeof reactionSchema>;

/** What a parent records. A field that does not apply to `type` is null. */
export const entryFieldsSchema = z.object({
  childId: z.string(),
  type: entryTypeSchema,
  startAt: instantSchema,
  /** Null for a sleep in progress, and for an entry without a duration. */
  endAt: instantSchema.nullable().default(null),
  /** Given from a bottle, or pumped. */
  amountMl: z.number().nullable().default(null),
  weightKg: z.number().nullable().default(null),
  diaperKind: diaperKindSchema.nullable().default(null),
  leftSec: z.number().nullable().default(null),
  rightSec: z.number().nullable().default(null),
  lastSide: sideSchema.nullable().default(null),
  temperatureC: z.number().nullable().default(null),
  heightCm: z.number().nullable().default(null),
  /** The name of a medicine, a vaccine, a food or a milestone. */
  title: z.string().nullable().default(null),
  /** The amount of a medicine, as the parent typed it. */
  dose: z.string().nullable().default(null),
  /** To solids. */
  reaction: reactionSchema.nullable().default(null),
  note: z.string().nullable().default(null),
});
export type EntryFields = z.infer<typeof entryFieldsSchema>;

/** A new entry. An omitted field is null. */
export type EntryDraft = Pick<EntryFields, 'childId' | 'type' | 'startAt'> & Partial<EntryFields>;

/** `logEntries/{id}`, without the server-set `syncedAt`. */
export const logEntrySchema = entryFieldsSchema.extend({
  id: z.string(),
  userId: z.string(),
  /** The first version of the entry that this one replaces, if another member wrote that. */
  supersedesEntryId: z.string().nullable().default(null),
  /** Set by the server when a former caregiver's entry passes to the child's owner. */
  isAuthorRemoved: z.boolean().default(false),
  updatedAt: instantSchema,
  deleted: z.boolean(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

/** From `startAt`, inclusive, to `endAt`, exclusive. */
export interface TimeRange {
  startAt: number;
  endAt: number;
}
