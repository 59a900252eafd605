import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { isMapCellId } from '../../../src/domain/map/mesh';
import { HOUR_MS } from '../../../src/domain/time/durations';
import { requireProfile } from '../shared/documents';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';
import { createPresence } from './presence';
import { readActiveChild, readPresence, replacePresence } from './presenceStore';

const REFRESH_INTERVAL_MS = HOUR_MS;

export const updatePresenceRequestSchema = z.object({
  cellId: z.string().refine(isMapCellId, 'cellId is not a 5 km mesh code in Japan'),
});

/** `isUpdated` is false if the previous refresh is less than `REFRESH_INTERVAL_MS` old. */
export function handleUpdatePresence(
  firestore: Firestore,
  now: number,
  uid: string,
  { cellId }: z.infer<typeof updatePresenceRequestSchema>,
): Promise<{ isUpdated: boolean }> {
  return runTransaction(firestore, async (transaction) => {
    const profile = requireProfile(await transaction.get(firestore.doc(`users/${uid}`)));
    if (!profile.mapVisible) {
      throw new Refusal('mapOptInRequired', `uid=${uid} has mapVisible=false`);
    }
    const presence = await readPresence(firestore, transaction, uid);
    if (presence && now - presence.updatedAt < REFRESH_INTERVAL_MS) return { isUpdated: false };
    const child = await readActiveChild(firestore, transaction, uid);
    if (!child) throw new Refusal('childRequired', `uid=${uid} has no child`);

    const nextPresence = createPresence({ userId: uid, cellId, updatedAt: now }, child, now);
    await replacePresence(firestore, transaction, presence, nextPresence);
    return { isUpdated: true };
  });
}
