import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import type { CompleteSignUpRequest } from '../../../src/domain/accounts/schemas';
import { areChildDatesValid } from '../../../src/domain/children/dateValidation';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';

/** Creates the profile and the first child. Changes nothing if the profile exists. */
export async function handleCompleteSignUp(
  firestore: Firestore,
  now: number,
  uid: string,
  { nickname, prefecture, child }: CompleteSignUpRequest,
  email: string,
): Promise<Record<string, never>> {
  if (child && !areChildDatesValid(child, now)) {
    throw new Refusal(
      'invalidRequest',
      `child with birthDate=${child.birthDate} dueDate=${child.dueDate} is out of range`,
    );
  }
  const profileRef = firestore.doc(`users/${uid}`);
  const createdAt = Timestamp.fromMillis(now);

  await runTransaction(firestore, async (transaction) => {
    if ((await transaction.get(firestore.doc(`accountDeletions/${uid}`))).exists) {
      throw new Refusal('accountDeleted', `uid=${uid} has a deletion marker`);
    }
    if ((await transaction.get(profileRef)).exists) return;
    transaction.create(profileRef, {
      authSubject: uid,
      email,
      legacyMemberId: null,
      nickname,
      prefecture,
      pointBalance: 0,
      mapVisible: false,
      pushToken: null,
      termsAcceptedAt: createdAt,
      createdAt,
    });
    if (child) {
      transaction.create(firestore.collection('children').doc(), {
        userId: uid,
        name: child.name,
        birthDate: child.birthDate ?? null,
        dueDate: child.dueDate ?? null,
        sex: child.sex,
        isActive: true,
        updatedAt: createdAt,
        deleted: false,
      });
    }
  });
  return {};
}
