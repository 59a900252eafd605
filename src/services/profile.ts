import { doc, updateDoc } from 'firebase/firestore';

import type { ProfileChanges } from '@/domain/accounts/schemas';

import { getFailureReason } from './failures';
import { reconnectFirestore } from './reconnect';
import { applyNetworkTimeout } from './timeout';
import type { Services } from './types';

/** Resolves once the server has the change. The session shows it at once. */
export async function updateProfile(
  { firebase, clock }: Services,
  uid: string,
  changes: ProfileChanges,
): Promise<void> {
  try {
    await applyNetworkTimeout(clock, updateDoc(doc(firebase.firestore, 'users', uid), changes));
  } catch (error) {
    // A retry would otherwise queue behind this write, on a stream that can be stalled.
    if (getFailureReason(error) === 'offline') reconnectFirestore(firebase.firestore);
    throw error;
  }
}
