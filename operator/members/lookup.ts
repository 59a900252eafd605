import type { Firestore } from 'firebase-admin/firestore';

import { getLegacyRecordPath, legacyRecordSchema } from '../../functions/src/legacy/records';
import { pointAdjustmentSchema } from '../../functions/src/points/adjustPoints';
import { parseDocument, parseOptionalDocument } from '../../functions/src/shared/documents';
import { profileSchema } from '../../src/domain/accounts/schemas';
import { LEGACY_SOURCES } from '../../src/domain/legacy/schemas';
import { pointTxnSchema } from '../../src/domain/points/schemas';
import { documentIdSchema } from './documentId';

const MAX_MATCH_COUNT = 10;
const RECENT_TXN_COUNT = 20;

/** Accounts are never merged, so an e-mail address or a legacy member ID can match several. */
export async function findMembers(firestore: Firestore, identifier: string) {
  const text = identifier.normalize('NFKC').trim();
  const [emailMatches, recordSnapshots] = await Promise.all([
    firestore
      .collection('users')
      .where('email', 'in', [text, text.toLowerCase()])
      .limit(MAX_MATCH_COUNT)
      .get(),
    firestore.getAll(
      ...LEGACY_SOURCES.map((source) => firestore.doc(getLegacyRecordPath(source, text))),
    ),
  ]);
  const records = recordSnapshots.flatMap(
    (snapshot) => parseOptionalDocument(legacyRecordSchema, snapshot) ?? [],
  );
  const uids = new Set([
    ...(documentIdSchema.safeParse(text).success ? [text] : []),
    ...emailMatches.docs.map(({ id }) => id),
    ...records.flatMap(({ uid }) => uid ?? []),
  ]);
  const profileSnapshots = await Promise.all(
    [...uids].map((uid) => firestore.doc(`users/${uid}`).get()),
  );
  return {
    profiles: profileSnapshots.flatMap(
      (snapshot) => parseOptionalDocument(profileSchema, snapshot) ?? [],
    ),
    uncreditedRecords: records.filter(({ isCredited }) => !isCredited),
  };
}

/** The newest transactions, each with the `reason` that an operator gave, or null. */
export async function readRecentTxns(firestore: Firestore, uid: string) {
  const { docs } = await firestore
    .collection('pointTxns')
    .where('userId', '==', uid)
    .orderBy('createdAt', 'desc')
    .limit(RECENT_TXN_COUNT)
    .get();
  if (docs.length === 0) return [];
  const adjustments = await firestore.getAll(
    ...docs.map(({ id }) => firestore.doc(`pointAdjustments/${id}`)),
  );
  return docs.map((snapshot, index) => ({
    ...parseDocument(pointTxnSchema, snapshot),
    reason: parseOptionalDocument(pointAdjustmentSchema, adjustments[index])?.reason ?? null,
  }));
}
