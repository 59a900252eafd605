import { z } from 'zod';

import {
  acceptCaregiverInviteResponseSchema,
  createCaregiverInviteResponseSchema,
  type RemoveCaregiverRequest,
} from '@/domain/caregivers/schemas';
import type { Child } from '@/domain/children/schemas';

import { callFunction } from './callables';
import type { Runtime } from './runtime';
import { getStorageKey, ignoreCacheFailure, readStoredValue, writeStoredValue } from './storage';
import type { KeyValueStorage } from './types';

const inviteSchema = createCaregiverInviteResponseSchema.extend({
  /** The child's caregivers when the invite was created. A further one has used the code. */
  caregiverIds: z.array(z.string()),
});
export type Invite = z.infer<typeof inviteSchema>;

function getInviteKey(ownerId: string, childId: string): string {
  return getStorageKey(ownerId, `caregiverInvite/${childId}`);
}

/** The server returns a code only once, so the owner's device stores it to show it again. */
export function readStoredInvite(storage: KeyValueStorage, ownerId: string, childId: string) {
  return readStoredValue(storage, getInviteKey(ownerId, childId), inviteSchema);
}

/** An `invite` of null removes the stored one. */
export async function storeInvite(
  storage: KeyValueStorage,
  ownerId: string,
  childId: string,
  invite: Invite | null,
): Promise<void> {
  const key = getInviteKey(ownerId, childId);
  const write = invite ? writeStoredValue(storage, key, invite) : storage.removeItem(key);
  await write.catch(ignoreCacheFailure);
}

/** Replaces the child's previous invite. */
export async function createInvite({ services, care }: Runtime, child: Child): Promise<Invite> {
  // A new child must reach the server first. If it does not, the callable reports `childNotFound`.
  await care.flushChild(child.id).catch(() => undefined);
  const response = await callFunction(
    services,
    'createCaregiverInvite',
    { childId: child.id },
    createCaregiverInviteResponseSchema,
  );
  return { ...response, caregiverIds: child.caregiverIds };
}

export async function cancelInvite({ services }: Runtime, childId: string): Promise<void> {
  await callFunction(services, 'cancelCaregiverInvite', { childId }, z.unknown());
}

/** The shared child becomes the active one. */
export async function acceptInvite({ services, care }: Runtime, code: string): Promise<void> {
  const { childId } = await callFunction(
    services,
    'acceptCaregiverInvite',
    { code },
    acceptCaregiverInviteResponseSchema,
  );
  await care.pullChildren();
  // The code is used up, so a selection that cannot be stored must not be reported as a failure.
  await care.selectChild(childId).catch(ignoreCacheFailure);
}

export async function removeCaregiver(
  { services, care }: Runtime,
  request: RemoveCaregiverRequest,
): Promise<void> {
  await callFunction(services, 'removeCaregiver', request, z.unknown());
  await care.pullChildren();
}

/** Call it after `care.flushChild`, because the server refuses the member's writes afterwards. */
export async function leaveChild(runtime: Runtime, uid: string, childId: string): Promise<void> {
  const { care } = runtime;
  await removeCaregiver(runtime, { childId, caregiverId: uid });
  // The engine reports every end of access, but a member who left needs no notice of it.
  const share = care.store.getState().revokedShares.find((share) => share.childId === childId);
  if (share?.entries.length === 0) await care.dismissRevokedShare(childId);
}
