import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { RefusalReason } from '../../../src/domain/refusals';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  signInRequired: 'unauthenticated',
  recentSignInRequired: 'failed-precondition',
  profileMissing: 'failed-precondition',
  accountDeleted: 'failed-precondition',
  invalidCredentials: 'permission-denied',
  tooManyAttempts: 'resource-exhausted',
  invalidRequest: 'invalid-argument',
  contention: 'aborted',
  serialMalformed: 'invalid-argument',
  serialUnknown: 'not-found',
  serialVoid: 'failed-precondition',
  serialUsed: 'already-exists',
  dailyLimitReached: 'resource-exhausted',
  registrationLocked: 'resource-exhausted',
  prizeUnavailable: 'failed-precondition',
  outOfStock: 'failed-precondition',
  costChanged: 'failed-precondition',
  insufficientPoints: 'failed-precondition',
  requestConflict: 'already-exists',
  orderNotFound: 'not-found',
  orderNotCancellable: 'failed-precondition',
  mapOptInRequired: 'failed-precondition',
  childRequired: 'failed-precondition',
  childNotFound: 'not-found',
  inviteInvalid: 'not-found',
  alreadyMember: 'already-exists',
  caregiverLimitReached: 'resource-exhausted',
  importNotFound: 'not-found',
};

/** An expected rejection. The app shows the text of `reason`; `message` is for developers. */
export class Refusal extends HttpsError {
  constructor(
    readonly reason: RefusalReason,
    message: string,
  ) {
    super(ERROR_CODES[reason], message, { reason });
  }
}
