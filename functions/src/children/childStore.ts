import {
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { type Child, childSchema } from '../../../src/domain/children/schemas';
import { getNextStamp } from '../../../src/domain/sync/conflicts';
import { parseDocument, parseOptionalDocument } from '../shared/documents';
import { Refusal } from '../shared/refusal';

/** Above the app's limit of children, which devices that were offline can exceed together. */
const CHILD_QUERY_LIMIT = 100;

/** Empty for a missing document. */
export function getCaregiverIds(snapshot: DocumentSnapshot | undefined): string[] {
  return childSchema.shape.caregiverIds.parse(snapshot?.get('caregiverIds'));
}

/** Null if the child is missing or deleted. */
export async function readLiveChild(
  firestore: Firestore,
  transaction: Transaction,
  childId: string,
): Promise<Child | null> {
  const snapshot = await transaction.get(firestore.doc(`children/${childId}`));
  const child = parseOptionalDocument(childSchema, snapshot);
  return child?.deleted ? null : child;
}

/** Refuses another member's child like a missing one, so that a refusal reveals no child ID. */
export function requireOwnChild(child: Child | null, uid: string): Child {
  if (child?.userId !== uid) throw new Refusal('childNotFound', `uid=${uid} owns no such child`);
  return child;
}

/** The undeleted children that `uid` owns or is a caregiver of. */
export async function readMemberChildren(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<Child[]> {
  const owned = await transaction.get(
    firestore
      .collection('children')
      .where('userId', '==', uid)
      .where('deleted', '==', false)
      .limit(CHILD_QUERY_LIMIT),
  );
  const shared = await transaction.get(
    firestore
      .collection('children')
      .where('caregiverIds', 'array-contains', uid)
      .limit(CHILD_QUERY_LIMIT),
  );
  return [...owned.docs, ...shared.docs]
    .map((snapshot) => parseDocument(childSchema, snapshot))
    .filter(({ deleted }) => !deleted);
}

/** Writes a new version of `child`, which devices prefer to their own copy. */
export function updateChild(
  firestore: Firestore,
  transaction: Transaction,
  now: number,
  child: Child,
  fields: Partial<Pick<Child, 'caregiverIds' | 'memberNicknames' | 'deleted'>>,
): void {
  transaction.update(firestore.doc(`children/${child.id}`), {
    ...fields,
    updatedAt: Timestamp.fromMillis(getNextStamp(now, child)),
    syncedAt: FieldValue.serverTimestamp(),
  });
}
