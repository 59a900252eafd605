import { MINUTE_MS } from '../time/durations';

export const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

/** `signedInAt` is the ID token's `auth_time`, which every sign-in method sets and no refresh does. */
export function isSignInRecent(signedInAt: number, now: number): boolean {
  return now - signedInAt <= RECENT_SIGN_IN_MS;
}
