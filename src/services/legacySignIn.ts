import { signInWithCustomToken, type User } from 'firebase/auth';

import {
  type SignInLegacyMemberRequest,
  signInLegacyMemberResponseSchema,
} from '@/domain/legacy/schemas';

import { callFunction } from './callables';
import { applyNetworkTimeout } from './timeout';
import type { Services } from './types';

export async function signInLegacyMember(
  services: Services,
  request: SignInLegacyMemberRequest,
): Promise<void> {
  const { firebase, clock } = services;
  const { customToken } = await callFunction(
    services,
    'signInLegacyMember',
    request,
    signInLegacyMemberResponseSchema,
  );
  await applyNetworkTimeout(clock, signInWithCustomToken(firebase.auth, customToken));
}

/** Only a custom token creates an Auth user without an e-mail address. */
export function isLegacyUser(user: User | null): boolean {
  return user !== null && !user.email;
}
