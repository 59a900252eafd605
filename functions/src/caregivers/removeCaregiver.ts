import type { Firestore } from 'firebase-admin/firestore';

import type { RemoveCaregiverRequest } from '../../../src/domain/caregivers/schemas';
import { readLiveChild, requireOwnChild, updateChild } from '../children/childStore';
import { runTransaction } from '../shared/transaction';
import { getInviteRef } from './invites';

/**
 * Ends the caregiver's access, which triggers `transferCaregiverEntries`. Changes nothing if
 * `caregiverId` is not a caregiver of the child.
 */
export function handleRemoveCaregiver(
  firestore: Firestore,
  now: number,
  uid: string,
  { childId, caregiverId }: RemoveCaregiverRequest,
): Promise<Record<string, never>> {
  return runTransaction(firestore, async (transaction) => {
    const child = await readLiveChild(firestore, transaction, childId);
    const isLeaving = caregiverId === uid;
    if (!isLeaving) requireOwnChild(child, uid);
    if (!child?.caregiverIds.includes(caregiverId)) return {};

    updateChild(firestore, transaction, now, child, {
      caregiverIds: child.caregiverIds.filter((id) => id !== caregiverId),
      memberNicknames: Object.fromEntries(
        Object.entries(child.memberNicknames).filter(([id]) => id !== caregiverId),
      ),
    });
    // The caregiver may have seen the open invite's code, and could join again with it.
    transaction.delete(getInviteRef(firestore, childId));
    return {};
  });
}
