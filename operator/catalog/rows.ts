import { z } from 'zod';

import { contentKindSchema, timeOfDaySchema } from '../../src/domain/content/schemas';
import { createChoiceCell, dateCell, decimalCell, integerCell } from '../tables/cells';
import { countCell, endTimeCell, httpsUrlCell, idCell, startTimeCell, textCell } from './cells';

const optionalTextCell = textCell.nullable().default(null);
const labelCell = textCell.normalize('NFKC').default('');
const boundCell = countCell.nullable().default(null);
const optionalUrlCell = httpsUrlCell.nullable().default(null);
const lowercaseCell = z.string().normalize('NFKC').toLowerCase();

function isOrdered(min: number | null, max: number | null): boolean {
  return min === null || max === null || min <= max;
}

export const productRowSchema = z
  .object({
    id: idCell,
    name: textCell,
    nameJa: optionalTextCell,
    category: createChoiceCell(['diaper', 'goods']),
    line: labelCell,
    size: labelCell,
    pieceCount: countCell,
    minWeightKg: decimalCell.default(0),
    maxWeightKg: decimalCell.default(0),
    minAgeMonths: countCell.default(0),
  })
  .refine((row) => row.category !== 'diaper' || row.size !== '', {
    path: ['size'],
    error: 'is required for category=diaper',
  })
  .refine((row) => row.category !== 'diaper' || row.minWeightKg < row.maxWeightKg, {
    path: ['maxWeightKg'],
    error: 'must exceed minWeightKg for category=diaper',
  });

export const prizeRowSchema = z
  .object({
    id: idCell,
    title: textCell,
    titleJa: optionalTextCell,
    description: textCell.default(''),
    descriptionJa: optionalTextCell,
    imageUrl: httpsUrlCell,
    cost: integerCell.pipe(z.int().positive()),
    stock: countCell,
    activeFrom: dateCell,
    activeTo: dateCell,
  })
  .refine((row) => row.activeFrom <= row.activeTo, {
    path: ['activeTo'],
    error: 'is before activeFrom',
  });

export const contentRowSchema = z
  .strictObject({
    id: idCell,
    kind: lowercaseCell.pipe(contentKindSchema),
    locale: createChoiceCell(['en', 'ja']),
    title: textCell,
    summary: textCell.default(''),
    body: textCell,
    imageUrl: optionalUrlCell,
    mediaUrl: optionalUrlCell,
    minAgeMonths: boundCell,
    maxAgeMonths: boundCell,
    minPregnancyWeeks: boundCell,
    maxPregnancyWeeks: boundCell,
    timeOfDay: lowercaseCell.pipe(timeOfDaySchema).nullable().default(null),
    publishedAt: startTimeCell,
    expiresAt: endTimeCell.nullable().default(null),
  })
  .refine((row) => row.kind !== 'video' || row.mediaUrl !== null, {
    path: ['mediaUrl'],
    error: 'is required for kind=video',
  })
  .refine((row) => isOrdered(row.minAgeMonths, row.maxAgeMonths), {
    path: ['maxAgeMonths'],
    error: 'is less than minAgeMonths',
  })
  .refine((row) => isOrdered(row.minPregnancyWeeks, row.maxPregnancyWeeks), {
    path: ['maxPregnancyWeeks'],
    error: 'is less than minPregnancyWeeks',
  })
  .refine((row) => row.expiresAt === null || row.publishedAt < row.expiresAt, {
    path: ['expiresAt'],
    error: 'is not after publishedAt',
  });
export type ContentRow = z.output<typeof contentRowSchema>;
