import { z } from 'zod';

import { idSchema } from '../ids';

/** In order of precedence, for an ID and a password that are valid in both. */
export const LEGACY_SOURCES = ['program', 'partner'] as const;
export type LegacySource = (typeof LEGACY_SOURCES)[number];

/** The partner's IDs can be e-mail addresses, which have up to 254 characters. */
export const legacyMemberIdSchema = z.string().normalize('NFKC').trim().min(1).max(254);

export const signInLegacyMemberRequestSchema = z.object({
  memberId: legacyMemberIdSchema,
  password: z.string().min(1).max(1024),
  /** Set for a re-authentication, which must not switch to the other source's account. */
  expectedUid: idSchema.nullish(),
});
export type SignInLegacyMemberRequest = z.infer<typeof signInLegacyMemberRequestSchema>;

export const signInLegacyMemberResponseSchema = z.object({ customToken: z.string() });
export type SignInLegacyMemberResponse = z.infer<typeof signInLegacyMemberResponseSchema>;
