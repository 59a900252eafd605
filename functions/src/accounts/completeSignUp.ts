import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { type CompleteSignUpRequest, profileSchema } from '../../../src/domain/accounts/schemas';
import { areChildDatesValid } from '../../../src/domain/children/dateValidation';
import { creditLegacyBalance } from '../legacy/creditBalance';
import { findLinkedRecordRef, legacyRecordSchema } from '../legacy/records';
import { parseDocument } from '../shared/documents';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';

/**
 * Creates the profile and the first child, and credits a legacy member's balance. Changes nothing
 * if the profile exists.
 */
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
  const legacyRecordRef = await findLinkedRecordRef(firestore, uid);

  await runTransaction(firestore, async (transaction) => {
    if ((await transaction.get(firestore.doc(`accountDeletions/${uid}`))).exists) {
      throw new Refusal('accountDeleted', `uid=${uid} has a deletion marker`);
    }
    if ((await transaction.get(profileRef)).exists) return;
    const legacyRecord =
      legacyRecordRef && parseDocument(legacyRecordSchema, await transaction.get(legacyRecordRef));

    const profileFields = {
      authSubject: uid,
      email,
      legacyMemberId: legacyRecord?.memberId ?? null,
      nickname,
      prefecture,
      pointBalance: 0,
      mapVisible: false,
      pushToken: null,
      termsAcceptedAt: createdAt,
      createdAt,
    };
    transaction.create(profileRef, profileFields);
    if (legacyRecord) {
      const profile = profileSchema.parse({ ...profileFields, id: uid });
      creditLegacyBalance(firestore, transaction, now, profile, legacyRecord);
    }
    if (child) {
      transaction.create(firestore.collection('children').doc(), {
        userId: uid,
        name: child.name,
        birthDate: child.birthDate ?? null,
        dueDate: child.dueDate ?? null,
        sex: child.sex,
        isActive: true,
        caregiverIds: [],
        memberNicknames: {},
        updatedAt: createdAt,
        deleted: false,
      });
    }
  });
  return {};
}
