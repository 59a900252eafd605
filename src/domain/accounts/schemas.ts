import { z } from 'zod';

import { containsBlockedWord } from '../chat/wordFilter';
import { firstChildSchema } from '../children/schemas';
import { instantSchema } from '../time/schemas';

// An error message of an input schema is a key under `validation` in the locale files.

export const NICKNAME_MAX_LENGTH = 20;
const PASSWORD_MIN_LENGTH = 8;

/** Two-digit JIS X 0401 codes, from '01' (Hokkaido) to '47' (Okinawa). */
export const PREFECTURE_CODES = Array.from({ length: 47 }, (_, index) =>
  String(index + 1).padStart(2, '0'),
);

const nicknameSchema = z
  .string()
  .trim()
  .min(1, 'nicknameRequired')
  .max(NICKNAME_MAX_LENGTH, 'nicknameTooLong')
  // The chat shows it with every message.
  .refine((nickname) => !containsBlockedWord(nickname), 'nicknameBlocked');

const prefectureSchema = z
  .string()
  .refine((code) => PREFECTURE_CODES.includes(code), 'prefectureRequired');

/** NFKC turns the full-width letters of a Japanese keyboard into ASCII. */
const loginIdSchema = z.string().normalize('NFKC').trim();

export const emailSchema = loginIdSchema.pipe(z.email('emailInvalid'));

export const newPasswordSchema = z.string().min(PASSWORD_MIN_LENGTH, 'passwordTooShort');

export const credentialsSchema = z.object({
  loginId: loginIdSchema.min(1, 'loginIdRequired'),
  password: z.string().min(1, 'passwordRequired'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const profileDetailsSchema = z.object({
  nickname: nicknameSchema,
  prefecture: prefectureSchema,
});
export type ProfileDetails = z.infer<typeof profileDetailsSchema>;

export const completeSignUpRequestSchema = profileDetailsSchema.extend({
  hasAcceptedTerms: z.boolean().refine((isAccepted) => isAccepted, 'termsRequired'),
  child: firstChildSchema.nullish(),
});
export type CompleteSignUpRequest = z.infer<typeof completeSignUpRequestSchema>;

const notificationSettingsSchema = z.object({
  campaigns: z.boolean().default(true),
  chat: z.boolean().default(true),
  /** The bedtime and diaper reminders. */
  reminders: z.boolean().default(false),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

/** `users/{uid}` */
export const profileSchema = z.object({
  id: z.string(),
  /** Empty for a legacy member. */
  email: z.string(),
  legacyMemberId: z.string().nullable().default(null),
  nickname: z.string(),
  prefecture: z.string(),
  pointBalance: z.int().nonnegative(),
  mapVisible: z.boolean().default(false),
  /** Set by the operator. A banned member can read the chat but not write in it. */
  isBanned: z.boolean().default(false),
  pushToken: z.string().nullable().default(null),
  notifications: notificationSettingsSchema.prefault({}),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The fields that a member can write. */
export type ProfileChanges = Partial<
  Pick<Profile, 'nickname' | 'prefecture' | 'mapVisible' | 'pushToken' | 'notifications'>
>;
