import { arrayUnion, serverTimestamp } from 'firebase/firestore/lite';

import { childSchema } from '../../src/domain/children/schemas';
import { readDocument, readProfile, updateDocument } from './backend';

/** Shares the child with `uid`, as an accepted invite does. Both members need a profile. */
export async function addCaregiver(childId: string, uid: string): Promise<void> {
  const child = childSchema.parse(await readDocument(`children/${childId}`));
  const [owner, caregiver] = await Promise.all([readProfile(child.userId), readProfile(uid)]);
  await updateDocument(`children/${childId}`, {
    caregiverIds: arrayUnion(uid),
    memberNicknames: {
      ...child.memberNicknames,
      [child.userId]: owner.nickname,
      [uid]: caregiver.nickname,
    },
    updatedAt: new Date(Math.max(Date.now(), child.updatedAt + 1)),
    syncedAt: serverTimestamp(),
  });
}
