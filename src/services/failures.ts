import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { z } from 'zod';

import { type RefusalReason, refusalReasonSchema } from '@/domain/refusals';

/** Why an action failed. Each has text under `failure` in the locale files. */
export type FailureReason =
  | RefusalReason
  | 'offline'
  | 'emailInUse'
  | 'qrNotRecognized'
  | 'numberNotRecognized'
  | 'storageFailed'
  | 'unexpected';

export class AppError extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

const REASON_BY_FIREBASE_CODE: Record<string, FailureReason> = {
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/user-disabled': 'invalidCredentials',
  'auth/invalid-email': 'invalidCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/network-request-failed': 'offline',
  // The Functions SDK reports a network failure as `internal`, and a token refresh that could not
  // reach the server as `unauthenticated`.
  'functions/internal': 'offline',
  'functions/unauthenticated': 'offline',
  'functions/unavailable': 'offline',
  'functions/deadline-exceeded': 'offline',
  unavailable: 'offline',
  cancelled: 'offline',
  'deadline-exceeded': 'offline',
};

const refusalDetailsSchema = z.object({ reason: refusalReasonSchema });

/** The server's reason for refusing a call, or null when `error` is not a refusal. */
export function getRefusalReason(error: unknown): RefusalReason | null {
  if (!(error instanceof FunctionsError)) return null;
  return refusalDetailsSchema.safeParse(error.details).data?.reason ?? null;
}

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof AppError) return error.reason;
  if (!(error instanceof FirebaseError)) return 'unexpected';
  return getRefusalReason(error) ?? REASON_BY_FIREBASE_CODE[error.code] ?? 'unexpected';
}
