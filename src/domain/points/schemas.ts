import { z } from 'zod';

import { idSchema } from '../ids';
import { calendarDateSchema, instantSchema } from '../time/schemas';

/** `products/{id}`. `nameJa` is shown instead of `name` in Japanese. */
export const productSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameJa: z.string().nullable().default(null),
  category: z.enum(['diaper', 'goods']),
  line: z.string(),
  size: z.string(),
  pieceCount: z.int().nonnegative(),
  minWeightKg: z.number(),
  maxWeightKg: z.number(),
  minAgeMonths: z.int(),
  /** A withdrawn product is not recommended, but its serials still earn points. */
  isWithdrawn: z.boolean().optional(),
});
export type Product = z.infer<typeof productSchema>;

/** What a sticker was attached to, copied at registration so that catalog edits leave it intact. */
export const packSchema = productSchema.pick({
  id: true,
  name: true,
  nameJa: true,
  category: true,
  size: true,
  pieceCount: true,
});
export type Pack = z.infer<typeof packSchema>;

/** `serials/{code}`, which only the server reads. */
export const serialSchema = z.object({
  productId: z.string(),
  points: z.int().positive(),
  state: z.enum(['unused', 'used', 'void']),
  usedBy: z.string().nullable().default(null),
  /** Of the call that used the serial, so that its retry can be recognized. */
  requestId: z.string().nullable().default(null),
});

/** `pointTxns/{id}`. An earning has `product`; a spending or refund has the prize's title. */
export const pointTxnSchema = z.object({
  id: z.string(),
  userId: z.string(),
  delta: z.int(),
  kind: z.enum(['earn', 'spend', 'refund', 'expire', 'import', 'adjust']),
  serialCode: z.string().nullable().default(null),
  orderId: z.string().nullable().default(null),
  product: packSchema.nullable().default(null),
  prizeTitle: z.string().nullable().default(null),
  prizeTitleJa: z.string().nullable().default(null),
  createdAt: instantSchema,
});
export type PointTxn = z.infer<typeof pointTxnSchema>;

/** `pointLots/{id}`: one earning, valid through `expiresOn` in Japan time. */
export const pointLotSchema = z.object({
  id: z.string(),
  userId: z.string(),
  remainingPoints: z.int().nonnegative(),
  /** `remainingPoints > 0`, stored so that a query can select it by equality. */
  isOpen: z.boolean(),
  expiresOn: calendarDateSchema,
  earnedAt: instantSchema,
});
export type PointLot = z.infer<typeof pointLotSchema>;

export const registerSerialRequestSchema = z.object({
  code: z.string().max(2048),
  requestId: idSchema,
});
export type RegisterSerialRequest = z.infer<typeof registerSerialRequestSchema>;

export const registerSerialResponseSchema = z.object({
  points: z.int(),
  pointBalance: z.int(),
  product: packSchema,
});
export type Registration = z.infer<typeof registerSerialResponseSchema>;
