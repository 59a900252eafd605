import { z } from 'zod';

import { instantSchema } from '../time/schemas';

export const contentKindSchema = z.enum(['news', 'campaign', 'tip', 'video', 'mascot']);
export type ContentKind = z.infer<typeof contentKindSchema>;

export const timeOfDaySchema = z.enum(['morning', 'daytime', 'evening', 'night']);
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

const boundSchema = z.int().nonnegative().nullable().default(null);

/**
 * `content/{id}`, in one language. The bounds are inclusive, and a null bound is open. An item with
 * only month bounds is for born children, one with only week bounds is for pregnancies, and one
 * with neither is for everyone.
 */
export const contentSchema = z.object({
  id: z.string(),
  kind: contentKindSchema,
  locale: z.enum(['en', 'ja']),
  title: z.string(),
  /** One line below the title in a list. */
  summary: z.string().default(''),
  /** Plain text, with a blank line between paragraphs. For `mascot`, the message. */
  body: z.string(),
  imageUrl: z.string().nullable().default(null),
  /** The file of a `video`. */
  mediaUrl: z.string().nullable().default(null),
  minAgeMonths: boundSchema,
  maxAgeMonths: boundSchema,
  minPregnancyWeeks: boundSchema,
  maxPregnancyWeeks: boundSchema,
  /** Limits a `mascot` message to a part of the day. */
  timeOfDay: timeOfDaySchema.nullable().default(null),
  publishedAt: instantSchema,
  expiresAt: instantSchema.nullable().default(null),
  /** Set by the server from `publishedAt` and `expiresAt`. Clients can read only published items. */
  isPublished: z.boolean(),
});
export type Content = z.infer<typeof contentSchema>;
