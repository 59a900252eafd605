import { randomUUID } from 'node:crypto';

import { handleAcceptCaregiverInvite } from '../../functions/src/caregivers/acceptInvite';
import { handleCreateCaregiverInvite } from '../../functions/src/caregivers/invites';
import { childSchema } from '../../src/domain/children/schemas';
import { type connectHandlers, NOW } from './backendHandlers';

/** Calls the invite handlers in the project of `backend`. */
export function connectCaregivers(backend: ReturnType<typeof connectHandlers>) {
  const { firestore } = backend;

  async function createChild(userId: string): Promise<string> {
    const childId = randomUUID();
    await backend.writeDocument(`children/${childId}`, {
      userId,
      name: 'Haru',
      birthDate: '2026-08-31',
      isActive: true,
      updatedAt: new Date(NOW),
      deleted: false,
    });
    return childId;
  }

  const readChild = async (childId: string) =>
    childSchema.parse(await backend.readDocument(`children/${childId}`));

  const createInvite = (uid: string, childId: string) =>
    handleCreateCaregiverInvite(firestore, NOW, uid, { childId });

  const acceptInvite = (uid: string, code: string, now = NOW) =>
    handleAcceptCaregiverInvite(firestore, now, uid, { code });

  /** Resolves with the used code. */
  async function joinChild(childId: string, uid: string): Promise<string> {
    const { code } = await createInvite((await readChild(childId)).userId, childId);
    await acceptInvite(uid, code);
    return code;
  }

  return {
    createChild,
    readChild,
    createInvite,
    acceptInvite,
    joinChild,
    readEntries: (childId: string) =>
      backend.readMatchingDocuments('logEntries', 'childId', childId),
  };
}
