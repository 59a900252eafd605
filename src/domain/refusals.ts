import { z } from 'zod';

/** The `details.reason` of a callable's refusal. Each has text under `failure` in the locale files. */
export const refusalReasonSchema = z.enum([
  'signInRequired',
  'recentSignInRequired',
  'profileMissing',
  'accountDeleted',
  'invalidCredentials',
  'tooManyAttempts',
  'invalidRequest',
  'contention',
  'serialMalformed',
  'serialUnknown',
  'serialVoid',
  'serialUsed',
  'dailyLimitReached',
  'registrationLocked',
  'prizeUnavailable',
  'outOfStock',
  'costChanged',
  'insufficientPoints',
  'requestConflict',
  'orderNotFound',
  'orderNotCancellable',
  'mapOptInRequired',
  'childRequired',
  'childNotFound',
  'inviteInvalid',
  'alreadyMember',
  'caregiverLimitReached',
  'importNotFound',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;
