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
import { splitIntoBatches } from '../../../src/domain/transfer/batches';
import { parseDocument, parseOptionalDocument } from '../shared/documents';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';
import { importRecordSchema, requireChildMember } from './importStore';

/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;
/** Each member, present or former, has written at most one version of an entry. */
const MAX_VERSION_COUNT = MAX_FILTER_VALUE_COUNT * 50;

/** The entries of `entryIds`, and the versions that supersede them. */
async function readVersions(
  firestore: Firestore,
  transaction: Transaction,
  childId: string,
  entryIds: string[],
): Promise<DocumentSnapshot[]> {
  const entryRefs = entryIds.map((entryId) => firestore.doc(`logEntries/${entryId}`));
  const firstVersions = await transaction.getAll(...entryRefs);
  const laterVersions = await Promise.all(
    splitIntoBatches(entryIds, MAX_FILTER_VALUE_COUNT).map((batchIds) =>
      transaction.get(
        firestore
          .collection('logEntries')
          .where('childId', '==', childId)
          .where('supersedesEntryId', 'in', batchIds)
          .limit(MAX_VERSION_COUNT),
      ),
    ),
  );
  return [
    ...firstVersions.filter(({ exists }) => exists),
    ...laterVersions.flatMap(({ docs }) => docs),
  ];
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

    const batchIds = record.entryIds.slice(0, IMPORT_BATCH_SIZE);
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

    const entryIds = record.entryIds.slice(IMPORT_BATCH_SIZE);
    if (entryIds.length === 0) transaction.delete(recordRef);
    else transaction.update(recordRef, { entryIds, entryCount: entryIds.length });
    return { remainingCount: entryIds.length };
  });
}
