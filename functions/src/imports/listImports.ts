import type { Firestore } from 'firebase-admin/firestore';

import {
  type ImportSummary,
  importSummarySchema,
  type ListImportsRequest,
} from '../../../src/domain/transfer/schemas';
import { parseDocument } from '../shared/documents';

/** Three years of monthly exports. */
const LISTED_IMPORT_COUNT = 36;

/** The caller's latest imports for a child, newest first. */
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
  return { imports: docs.map((snapshot) => parseDocument(importSummarySchema, snapshot)) };
}
