import { FieldValue, type Firestore, Timestamp } from 'firebase-admin/firestore';

import { entryFieldsSchema, logEntrySchema } from '../../../src/domain/log/schemas';
import { getNextStamp } from '../../../src/domain/sync/conflicts';
import {
  type ImportedEntry,
  type ImportEntriesRequest,
  MAX_IMPORT_ENTRY_COUNT,
} from '../../../src/domain/transfer/schemas';
import { parseOptionalDocument } from '../shared/documents';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';
import {
  getImportedEntryRef,
  importRecordSchema,
  isAlreadyImported,
  requireChildMember,
} from './importStore';

function createEntryDocument(
  uid: string,
  childId: string,
  entry: ImportedEntry,
  updatedAt: number,
) {
  return {
    ...entryFieldsSchema.parse({ ...entry, childId }),
    startAt: Timestamp.fromMillis(entry.startAt),
    endAt: entry.endAt === null ? null : Timestamp.fromMillis(entry.endAt),
    userId: uid,
    supersedesEntryId: null,
    isAuthorRemoved: false,
    deleted: false,
    updatedAt: Timestamp.fromMillis(updatedAt),
    syncedAt: FieldValue.serverTimestamp(),
  };
}

/**
 * Adds one batch of an import, without the entries that are there already. The entries and the
 * import's record change together, so a repeated call is harmless and an undo misses nothing.
 */
export function handleImportEntries(
  firestore: Firestore,
  now: number,
  uid: string,
  { childId, importId, entries }: ImportEntriesRequest,
): Promise<{ addedCount: number }> {
  const recordRef = firestore.doc(`logImports/${importId}`);
  const entryRefs = entries.map(({ sourceKey }) =>
    getImportedEntryRef(firestore, childId, sourceKey),
  );

  return runTransaction(firestore, async (transaction) => {
    await requireChildMember(firestore, transaction, childId, uid);
    const record = parseOptionalDocument(importRecordSchema, await transaction.get(recordRef));
    if (record && (record.userId !== uid || record.childId !== childId)) {
      throw new Refusal('requestConflict', `importId=${importId} belongs to another import`);
    }

    const snapshots = await transaction.getAll(...entryRefs);
    const additions = entries.flatMap((entry, index) => {
      const snapshot = snapshots[index];
      return snapshot && !isAlreadyImported(snapshot) ? [{ entry, snapshot }] : [];
    });
    const entryIds = [...(record?.entryIds ?? []), ...additions.map(({ snapshot }) => snapshot.id)];
    if (additions.length === 0) return { addedCount: entryIds.length };
    if (entryIds.length > MAX_IMPORT_ENTRY_COUNT) {
      throw new Refusal('invalidRequest', `entryCount=${entryIds.length} exceeds the limit`);
    }

    for (const { entry, snapshot } of additions) {
      const updatedAt = getNextStamp(now, parseOptionalDocument(logEntrySchema, snapshot));
      transaction.set(snapshot.ref, createEntryDocument(uid, childId, entry, updatedAt));
    }
    const startTimes = additions.map(({ entry }) => entry.startAt);
    transaction.set(recordRef, {
      userId: uid,
      childId,
      entryIds,
      entryCount: entryIds.length,
      firstEntryAt: Timestamp.fromMillis(Math.min(record?.firstEntryAt ?? Infinity, ...startTimes)),
      lastEntryAt: Timestamp.fromMillis(Math.max(record?.lastEntryAt ?? 0, ...startTimes)),
      createdAt: Timestamp.fromMillis(record?.createdAt ?? now),
    });
    return { addedCount: entryIds.length };
  });
}
