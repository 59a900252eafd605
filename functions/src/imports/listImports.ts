import type { Firestore } from 'firebase-admin/firestore';

import {
  type ImportSummary,
  importSummarySchema,
  type ListImportsRequest,
} from '../../../src/domain/transfer/schemas';

/** Three years of monthly exports. */
const LISTED_IMPORT_COUNT = 36;

/** The caller's latest imports for a child, newest first, without any malformed record. */
export async function handleListImports(
  firestore: Firestore,
  uid: string,
  { childId }: ListImportsRequest,
): Promise<{ imports: ImportSummary[] }> {
  const { docs } = await firestore
    .collection('logImports')
    .where('childId', '==', childId)
    .where('userId', '==', uid)
    .orderBy('createdAt', 'desc')
    .limit(LISTED_IMPORT_COUNT)
    .select('createdAt', 'entryCount', 'firstEntryAt', 'lastEntryAt')
    .get();
  const imports = docs.flatMap(
    (snapshot) => importSummarySchema.safeParse({ ...snapshot.data(), id: snapshot.id }).data ?? [],
  );
  return { imports };
}
