import type { Firestore } from 'firebase-admin/firestore';

import type { PreviewImportRequest } from '../../../src/domain/transfer/schemas';
import { getImportedEntryRef, isAlreadyImported, requireChildMember } from './importStore';

/** Counts the events of `sourceKeys` that an import would leave out. */
export function handlePreviewImport(
  firestore: Firestore,
  uid: string,
  { childId, sourceKeys }: PreviewImportRequest,
): Promise<{ existingCount: number }> {
  const entryRefs = sourceKeys.map((key) => getImportedEntryRef(firestore, childId, key));
  return firestore.runTransaction(
    async (transaction) => {
      await requireChildMember(firestore, transaction, childId, uid);
      const snapshots = await transaction.getAll(...entryRefs, { fieldMask: ['isImportUndone'] });
      return { existingCount: snapshots.filter(isAlreadyImported).length };
    },
    { readOnly: true },
  );
}
