import { z } from 'zod';

import { parsePieceCount } from '../log/amounts';
import { packSchema } from '../points/schemas';
import { instantSchema } from '../time/schemas';

export const MAX_DIAPER_COUNT = 9999;

/** `diaperStocks/{uid}`: the household had `remainingCount` diapers just before `countedAt`. */
export const stockAnchorSchema = z.object({
  remainingCount: z.int().min(0).max(MAX_DIAPER_COUNT),
  countedAt: instantSchema,
});
export type StockAnchor = z.infer<typeof stockAnchorSchema>;

/** The `pointTxns/{id}` of a registered diaper pack. */
export const registeredPackSchema = z.object({
  id: z.string(),
  product: packSchema,
  createdAt: instantSchema,
});
export type RegisteredPack = z.infer<typeof registeredPackSchema>;

/** What the count needs from the server: an anchor, and the packs since then, oldest first. */
export const stockBasisSchema = z.object({
  anchor: stockAnchorSchema,
  packs: z.array(registeredPackSchema),
});
export type StockBasis = z.infer<typeof stockBasisSchema>;

export const adjustmentFormSchema = z.object({
  remainingCount: z
    .string()
    .transform((text) => parsePieceCount(text, MAX_DIAPER_COUNT))
    .pipe(z.number('diaperCountInvalid')),
});
