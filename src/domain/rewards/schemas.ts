import { z } from 'zod';

import { idSchema } from '../ids';
import { parsePhoneNumber, parsePostalCode } from '../input/contact';
import { calendarDateSchema, instantSchema } from '../time/schemas';

/** `prizes/{id}`, on offer from `activeFrom` through `activeTo` in Japan time. */
export const prizeSchema = z.object({
  id: z.string(),
  title: z.string(),
  titleJa: z.string().nullable().default(null),
  description: z.string().default(''),
  descriptionJa: z.string().nullable().default(null),
  imageUrl: z.string(),
  cost: z.int().positive(),
  stock: z.int().nonnegative(),
  activeFrom: calendarDateSchema,
  activeTo: calendarDateSchema,
});
export type Prize = z.infer<typeof prizeSchema>;

function createParsedTextSchema(parseText: (text: string) => string | null, message: string) {
  return z.string().max(64, message).transform(parseText).pipe(z.string(message));
}

export const shippingAddressSchema = z.object({
  shipName: z.string().trim().min(1, 'shipNameRequired').max(50, 'shipNameTooLong'),
  postalCode: createParsedTextSchema(parsePostalCode, 'postalCodeInvalid'),
  address: z.string().trim().min(1, 'addressRequired').max(200, 'addressTooLong'),
  phone: createParsedTextSchema(parsePhoneNumber, 'phoneInvalid'),
});
export type ShippingAddress = z.infer<typeof shippingAddressSchema>;

/** The part of an order's cost that was taken from one lot. */
const lotSpendSchema = z.object({
  lotId: z.string(),
  points: z.int().positive(),
  expiresOn: calendarDateSchema,
});
export type LotSpend = z.infer<typeof lotSpendSchema>;

/** `orders/{id}` */
export const orderSchema = z.object({
  id: z.string(),
  userId: z.string(),
  prizeId: z.string(),
  prizeTitle: z.string(),
  prizeTitleJa: z.string().nullable().default(null),
  prizeImageUrl: z.string(),
  cost: z.int(),
  lotSpends: z.array(lotSpendSchema),
  shipName: z.string(),
  postalCode: z.string(),
  address: z.string(),
  phone: z.string(),
  state: z.enum(['placed', 'shipped', 'delivered', 'cancelled']),
  createdAt: instantSchema,
  /** When `state` last changed. */
  updatedAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const placeOrderRequestSchema = z.object({
  prizeId: idSchema,
  shippingAddress: shippingAddressSchema,
  expectedCost: z.int().positive(),
  requestId: idSchema,
});
export type PlaceOrderRequest = z.infer<typeof placeOrderRequestSchema>;

export const placeOrderResponseSchema = z.object({ orderId: z.string(), pointBalance: z.int() });

export const cancelOrderRequestSchema = z.object({ orderId: idSchema });
export type CancelOrderRequest = z.infer<typeof cancelOrderRequestSchema>;

export const cancelOrderResponseSchema = z.object({ pointBalance: z.int() });
