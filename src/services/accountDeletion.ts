import { EmailAuthProvider, reauthenticateWithCredential, type User } from 'firebase/auth';
import {
  collection,
  type Firestore,
  getCountFromServer,
  limit,
  query,
  type Query,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import { isSignInRecent } from '@/domain/accounts/recentSignIn';

import { callFunction } from './callables';
import { AppError } from './failures';
import { signInLegacyMember } from './legacySignIn';
import type { Runtime } from './runtime';
import { applyNetworkTimeout } from './timeout';
import type { Services } from './types';

const MAX_DOCUMENT_COUNT = 1_000_000;

export const accountCountsSchema = z.object({ entryCount: z.int(), orderCount: z.int() });
export type AccountCounts = z.infer<typeof accountCountsSchema>;

async function countDocuments(countedQuery: Query): Promise<number> {
  return (await getCountFromServer(countedQuery)).data().count;
}

/** The rules allow a query on log entries only for one child at a time. */
export async function fetchAccountCounts(
  firestore: Firestore,
  uid: string,
  ownChildIds: string[],
): Promise<AccountCounts> {
  const [orderCount, ...entryCounts] = await Promise.all([
    countDocuments(
      query(collection(firestore, 'orders'), where('userId', '==', uid), limit(MAX_DOCUMENT_COUNT)),
    ),
    ...ownChildIds.map((childId) =>
      countDocuments(
        query(
          collection(firestore, 'logEntries'),
          where('childId', '==', childId),
          where('deleted', '==', false),
          limit(MAX_DOCUMENT_COUNT),
        ),
      ),
    ),
  ]);
  return { entryCount: entryCounts.reduce((sum, count) => sum + count, 0), orderCount };
}

async function requireUser({ firebase: { auth } }: Services): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new AppError('signInRequired', 'auth.currentUser is null');
  return auth.currentUser;
}

/** An estimate from the device's clock. The server decides, and refuses with `recentSignInRequired`. */
export async function hasRecentSignIn(services: Services): Promise<boolean> {
  const { clock } = services;
  const { authTime } = await applyNetworkTimeout(
    clock,
    requireUser(services).then((user) => user.getIdTokenResult()),
  );
  return isSignInRecent(Date.parse(authTime), clock.getNow());
}

/** Renews the ID token's `auth_time`. */
export async function reauthenticate(
  { services, session }: Runtime,
  password: string,
): Promise<void> {
  const { profile } = session.store.getState();
  if (profile?.legacyMemberId) {
    return signInLegacyMember(services, {
      memberId: profile.legacyMemberId,
      password,
      expectedUid: profile.id,
    });
  }
  const request = requireUser(services).then((user) =>
    reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email ?? '', password)),
  );
  await applyNetworkTimeout(services.clock, request);
}

/**
 * The response is not what ends the session. The server removes the profile first, and the session
 * ends when its listener reports that, so a deletion may outlast this call's timeout.
 */
export async function deleteAccount(
  { services, session, queryClient }: Runtime,
  uid: string,
): Promise<void> {
  await callFunction(services, 'deleteAccount', {}, z.unknown());
  await session.endAfterDeletion(uid);
  queryClient.removeQueries({ queryKey: [uid] });
}
