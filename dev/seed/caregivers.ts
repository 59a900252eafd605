import { getHours } from 'date-fns/getHours';
import type { Firestore } from 'firebase-admin/firestore';

import { handleAcceptCaregiverInvite } from '../../functions/src/caregivers/acceptInvite';
import { handleCreateCaregiverInvite } from '../../functions/src/caregivers/invites';
import { parseDocument } from '../../functions/src/shared/documents';
import { type LogEntry, logEntrySchema } from '../../src/domain/log/schemas';
import { writeDocuments } from './batches';
import { findSampleChild } from './logs';
import { getSampleUid } from './members';

/** Baths, bottles, and the diapers before and after work. */
function isLoggedByCaregiver({ type, startAt }: LogEntry): boolean {
  const hour = getHours(startAt);
  return type === 'bath' || type === 'milk' || (type === 'diaper' && (hour < 9 || hour >= 17));
}

/** Makes `papa` a caregiver of Hana, and the author of part of her log. */
export async function seedCaregivers(firestore: Firestore, now: number): Promise<void> {
  const child = await findSampleChild(firestore, 'hana', 'Hana');
  if (!child) return;
  const caregiverId = getSampleUid('papa');
  if (!child.caregiverIds.includes(caregiverId)) {
    const request = { childId: child.id };
    const { code } = await handleCreateCaregiverInvite(firestore, now, child.userId, request);
    await handleAcceptCaregiverInvite(firestore, now, caregiverId, { code });
  }

  const { docs } = await firestore.collection('logEntries').where('childId', '==', child.id).get();
  const documents = docs
    .filter((snapshot) => isLoggedByCaregiver(parseDocument(logEntrySchema, snapshot)))
    .map((snapshot) => ({
      path: snapshot.ref.path,
      fields: { ...snapshot.data(), userId: caregiverId },
    }));
  await writeDocuments(firestore, documents);
}
