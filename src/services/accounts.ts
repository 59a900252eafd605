import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { z } from 'zod';

import type { CompleteSignUpRequest, Credentials } from '@/domain/accounts/schemas';

import { callFunction } from './callables';
import { getFailureReason } from './failures';
import { signInLegacyMember } from './legacySignIn';
import { refreshQueries } from './queryCache';
import type { Runtime } from './runtime';
import { applyNetworkTimeout } from './timeout';
import type { Services } from './types';

async function signInWithEmail(
  { firebase, clock }: Services,
  { loginId, password }: Credentials,
): Promise<void> {
  await applyNetworkTimeout(clock, signInWithEmailAndPassword(firebase.auth, loginId, password));
}

/** The partner service's IDs can be e-mail addresses, so Firebase's refusal is not final. */
export async function signIn(services: Services, credentials: Credentials): Promise<void> {
  const { loginId, password } = credentials;
  if (loginId.includes('@')) {
    try {
      return await signInWithEmail(services, credentials);
    } catch (error) {
      if (getFailureReason(error) !== 'invalidCredentials') throw error;
    }
  }
  await signInLegacyMember(services, { memberId: loginId, password });
}

/** Creates the Auth user. Repeating it after a lost response signs in to that same user. */
export async function createLogin(
  services: Services,
  email: string,
  password: string,
): Promise<void> {
  const { firebase, clock } = services;
  try {
    await applyNetworkTimeout(
      clock,
      createUserWithEmailAndPassword(firebase.auth, email, password),
    );
  } catch (error) {
    if (getFailureReason(error) !== 'emailInUse') throw error;
    await signInWithEmail(services, { loginId: email, password }).catch(() =>
      Promise.reject(error),
    );
  }
}

export async function completeSignUp(
  { services, session, care, queryClient }: Runtime,
  request: CompleteSignUpRequest,
): Promise<void> {
  await callFunction(services, 'completeSignUp', request, z.unknown());
  await care.pullChildren();
  await session.loadCreatedProfile();
  // Home is mounted below the form, and loaded the member's data before the profile existed.
  void refreshQueries(queryClient, [session.store.getState().uid]);
}

/** Succeeds for an unknown address too, so that the screen does not reveal who is a member. */
export async function requestPasswordReset(
  { firebase, clock }: Services,
  email: string,
  languageCode: string,
): Promise<void> {
  firebase.auth.languageCode = languageCode;
  try {
    await applyNetworkTimeout(clock, sendPasswordResetEmail(firebase.auth, email));
  } catch (error) {
    if (getFailureReason(error) !== 'invalidCredentials') throw error;
  }
}

/** Signs out and removes the member's data from this device, except for the outbox and the timers. */
export async function signOutMember(
  { services, session, care, pushToken, queryClient }: Runtime,
  uid: string,
): Promise<void> {
  await pushToken.clearToken();
  await signOut(services.firebase.auth);
  care.close();
  queryClient.removeQueries({ queryKey: [uid] });
  await session.removeStoredData(uid, { keepsUnsynced: true });
}
