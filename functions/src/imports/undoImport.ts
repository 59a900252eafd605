import {
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { logEntrySchema } from '../../../src/domain/log/schemas';
import { getNextStamp } from '../../../src/domain/sync/conflicts';
import { IMPORT_BATCH_SIZE, type UndoImportRequest } from '../../../src/domain/transfer/schemas';
import { parseDocument, parseOptionalDocument, readPages } from '../shared/documents';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';
import { importRecordSchema, requireChildMember } from './importStore';

/** The entries of `sortedIds`, and the versions that supersede them. */
async function readVersions(
  firestore: Firestore,
  transaction: Transaction,
  childId: string,
  sortedIds: string[],
): Promise<DocumentSnapshot[]> {
  const entryRefs = sortedIds.map((entryId) => firestore.doc(`logEntries/${entryId}`));
  const versions = (await transaction.getAll(...entryRefs)).filter(({ exists }) => exists);
  // One range replaces eight `in` queries. It also holds the few corrections of other imports.
  const pages = readPages(
    firestore
      .collection('logEntries')
      .where('childId', '==', childId)
      .where('supersedesEntryId', '>=', sortedIds[0])
      .where('supersedesEntryId', '<=', sortedIds.at(-1))
      .limit(IMPORT_BATCH_SIZE),
    IMPORT_BATCH_SIZE,
    transaction,
  );
  for await (const page of pages) {
    versions.push(
      ...page.filter((version) => sortedIds.includes(version.get('supersedesEntryId'))),
    );
  }
  return versions;
}

/**
 * Removes one batch of the caller's import, and its record with the last batch. Devices learn of a
 * removal from tombstones. They share one stamp, so that a new import outranks every version.
 */
export function handleUndoImport(
  firestore: Firestore,
  now: number,
  uid: string,
  { importId }: UndoImportRequest,
): Promise<{ remainingCount: number }> {
  const recordRef = firestore.doc(`logImports/${importId}`);

  return runTransaction(firestore, async (transaction) => {
    const record = parseOptionalDocument(importRecordSchema, await transaction.get(recordRef));
    if (record?.userId !== uid) {
      throw new Refusal('importNotFound', `uid=${uid} has no importId=${importId}`);
    }
    await requireChildMember(firestore, transaction, record.childId, uid);

    const sortedIds = [...record.entryIds].sort();
    const batchIds = sortedIds.slice(0, IMPORT_BATCH_SIZE);
    const versions = await readVersions(firestore, transaction, record.childId, batchIds);
    const stamps = versions.map((version) =>
      getNextStamp(now, parseDocument(logEntrySchema, version)),
    );
    const tombstone = {
      deleted: true,
      isImportUndone: true,
      updatedAt: Timestamp.fromMillis(Math.max(now, ...stamps)),
      syncedAt: FieldValue.serverTimestamp(),
    };
    for (const { ref } of versions) transaction.update(ref, tombstone);

    const entryIds = sortedIds.slice(IMPORT_BATCH_SIZE);
    if (entryIds.length === 0) transaction.delete(recordRef);
    else transaction.update(recordRef, { entryIds, entryCount: entryIds.length });
    return { remainingCount: entryIds.length };
  });
}
