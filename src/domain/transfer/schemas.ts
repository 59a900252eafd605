import { z } from 'zod';

import { idSchema } from '../ids';
import {
  diaperKindSchema,
  entryTypeSchema,
  HEIGHT_CM_RANGE,
  MAX_ENTRY_DURATION_MS,
  MAX_SIDE_SEC,
  MILK_ML_RANGE,
  NOTE_MAX_LENGTH,
  sideSchema,
  TEMPERATURE_C_RANGE,
  WEIGHT_KG_RANGE,
} from '../log/schemas';
import { instantSchema } from '../time/schemas';

export const MAX_IMPORT_ENTRY_COUNT = 3000;
/** The entries that one call writes or removes, in one transaction. */
export const IMPORT_BATCH_SIZE = 240;

const SIDE_SEC_RANGE = { min: 0, max: MAX_SIDE_SEC };

function createAmountSchema({ min, max }: { min: number; max: number }) {
  return z.number().min(min).max(max).nullable().default(null);
}

const sourceKeySchema = z.string().min(1).max(100);
const entryInstantSchema = z.int().min(Date.UTC(1999, 0)).max(Date.UTC(2101, 0));

/** An entry of another app. The limits are those that firestore.rules sets for `logEntries`. */
export const importedEntrySchema = z
  .strictObject({
    /** Identifies the event in every export that contains it, in any time zone. */
    sourceKey: sourceKeySchema,
    type: entryTypeSchema,
    startAt: entryInstantSchema,
    endAt: entryInstantSchema.nullable().default(null),
    amountMl: createAmountSchema(MILK_ML_RANGE),
    weightKg: createAmountSchema(WEIGHT_KG_RANGE),
    heightCm: createAmountSchema(HEIGHT_CM_RANGE),
    temperatureC: createAmountSchema(TEMPERATURE_C_RANGE),
    leftSec: createAmountSchema(SIDE_SEC_RANGE),
    rightSec: createAmountSchema(SIDE_SEC_RANGE),
    lastSide: sideSchema.nullable().default(null),
    diaperKind: diaperKindSchema.nullable().default(null),
    note: z.string().max(NOTE_MAX_LENGTH).nullable().default(null),
  })
  .refine(({ type, endAt }) => type !== 'sleep' || endAt !== null, 'a sleep needs endAt')
  .refine(
    ({ startAt, endAt }) =>
      endAt === null || (endAt >= startAt && endAt - startAt <= MAX_ENTRY_DURATION_MS),
    'endAt must be within 24 hours after startAt',
  );
export type ImportedEntry = z.infer<typeof importedEntrySchema>;

export const previewImportRequestSchema = z.object({
  childId: idSchema,
  sourceKeys: z.array(sourceKeySchema).min(1).max(MAX_IMPORT_ENTRY_COUNT),
});
export type PreviewImportRequest = z.infer<typeof previewImportRequestSchema>;
export const previewImportResponseSchema = z.object({ existingCount: z.number() });

export const importEntriesRequestSchema = z.object({
  childId: idSchema,
  /** Chosen by the caller, and the same for every batch and retry of one import. */
  importId: idSchema,
  entries: z
    .array(importedEntrySchema)
    .min(1)
    .max(IMPORT_BATCH_SIZE)
    .refine(
      (entries) => new Set(entries.map(({ sourceKey }) => sourceKey)).size === entries.length,
      'each sourceKey must be unique',
    ),
});
export type ImportEntriesRequest = z.infer<typeof importEntriesRequestSchema>;
/** `addedCount` includes the earlier batches of the import. */
export const importEntriesResponseSchema = z.object({ addedCount: z.number() });

export const undoImportRequestSchema = z.object({ importId: idSchema });
export type UndoImportRequest = z.infer<typeof undoImportRequestSchema>;
export const undoImportResponseSchema = z.object({ remainingCount: z.number() });

export const importSummarySchema = z.object({
  id: z.string(),
  createdAt: instantSchema,
  entryCount: z.number(),
  firstEntryAt: instantSchema,
  lastEntryAt: instantSchema,
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const listImportsRequestSchema = z.object({ childId: idSchema });
export type ListImportsRequest = z.infer<typeof listImportsRequestSchema>;
export const listImportsResponseSchema = z.object({ imports: z.array(importSummarySchema) });
