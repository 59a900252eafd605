import { z } from 'zod';

import { idSchema } from '../ids';
import { HOUR_MS } from '../time/durations';
import { isInviteCode } from './inviteCode';

/** For each child, besides its owner. */
export const MAX_CAREGIVER_COUNT = 4;
export const INVITE_LIFETIME_MS = 24 * HOUR_MS;

/** The canonical form, as `parseInviteCode` returns it. */
const inviteCodeSchema = z.string().refine(isInviteCode, 'code is not an invite code');

export const createCaregiverInviteRequestSchema = z.object({ childId: idSchema });
export type CreateCaregiverInviteRequest = z.infer<typeof createCaregiverInviteRequestSchema>;

export const createCaregiverInviteResponseSchema = z.object({
  code: inviteCodeSchema,
  expiresAt: z.number(),
});
export type CreateCaregiverInviteResponse = z.infer<typeof createCaregiverInviteResponseSchema>;

export const cancelCaregiverInviteRequestSchema = z.object({ childId: idSchema });
export type CancelCaregiverInviteRequest = z.infer<typeof cancelCaregiverInviteRequestSchema>;

export const acceptCaregiverInviteRequestSchema = z.object({ code: inviteCodeSchema });
export type AcceptCaregiverInviteRequest = z.infer<typeof acceptCaregiverInviteRequestSchema>;

export const acceptCaregiverInviteResponseSchema = z.object({ childId: z.string() });
export type AcceptCaregiverInviteResponse = z.infer<typeof acceptCaregiverInviteResponseSchema>;

/** The owner revokes a caregiver. A caregiver who passes their own uid leaves. */
export const removeCaregiverRequestSchema = z.object({ childId: idSchema, caregiverId: idSchema });
export type RemoveCaregiverRequest = z.infer<typeof removeCaregiverRequestSchema>;
