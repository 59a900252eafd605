import { doc, updateDoc } from 'firebase/firestore';

import type { ProfileChanges } from '@/domain/accounts/schemas';

import { applyNetworkTimeout } from './timeout';
import type { Services } from './types';

/** Resolves once the server has the change. The session shows it at once. */
export function updateProfile(
  { firebase, clock }: Services,
  uid: string,
  changes: ProfileChanges,
): Promise<void> {
  return applyNetworkTimeout(clock, updateDoc(doc(firebase.firestore, 'users', uid), changes));
}
