import { z } from 'zod';

import { ageBandSchema } from '../children/ageBands';
import { SECOND_MS } from '../time/durations';
import { instantSchema } from '../time/schemas';

export const MESSAGE_MAX_LENGTH = 500;
export const MESSAGE_INTERVAL_MS = 3 * SECOND_MS;

/** `chatRooms/{roomId}/messages/{id}`. `userId` and `nickname` are null once the author has left. */
export const chatMessageSchema = z.object({
  id: z.string(),
  roomId: ageBandSchema,
  userId: z.string().nullable(),
  nickname: z.string().nullable(),
  text: z.string(),
  createdAt: instantSchema,
  /** Set only by the server. */
  hidden: z.boolean(),
  /** Set by the author, together with an empty `text`. */
  deleted: z.boolean().default(false),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const reportReasonSchema = z.enum([
  'abuse',
  'spam',
  'personalInfo',
  'unsafeAdvice',
  'other',
]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** `blocks/{userId}_{blockedUserId}` */
export const blockSchema = z.object({
  id: z.string(),
  userId: z.string(),
  blockedUserId: z.string(),
  blockedNickname: z.string(),
  createdAt: instantSchema,
});
export type Block = z.infer<typeof blockSchema>;
