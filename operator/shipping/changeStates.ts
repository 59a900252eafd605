import type { DocumentData, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseOptionalDocument } from '../../functions/src/shared/documents';
import { runTransaction } from '../../functions/src/shared/transaction';
import { splitIntoBatches } from '../../src/domain/transfer/batches';
import { type OperatorContext, OperatorError } from '../context';
import { assertNoErrors } from '../tables/readTable';

const TRANSACTION_SIZE = 500;

const stateSchema = z.object({ state: z.string() });

export interface StateChange {
  collectionName: 'serials' | 'orders';
  fromState: string;
  toState: string;
  /** Left unchanged without an error, as `toState` is, which makes a rerun safe. */
  skippedState?: string;
  /** Written together with the state. */
  fields: DocumentData;
}

function getRef(firestore: Firestore, { collectionName }: StateChange, id: string) {
  return firestore.doc(`${collectionName}/${id}`);
}

function planChange(snapshots: DocumentSnapshot[], change: StateChange) {
  const pendingIds: string[] = [];
  const errors: string[] = [];
  for (const snapshot of snapshots) {
    const state = parseOptionalDocument(stateSchema, snapshot)?.state;
    if (!state) errors.push(`${snapshot.id}: not found`);
    else if (state === change.fromState) pendingIds.push(snapshot.id);
    else if (state !== change.toState && state !== change.skippedState) {
      errors.push(`${snapshot.id}: state=${state} cannot become ${change.toState}`);
    }
  }
  return { pendingIds, errors };
}

/** Resolves with the IDs that need the change. Rejects with every illegal transition. */
async function validateChange(context: OperatorContext, ids: string[], change: StateChange) {
  const firestore = context.getFirestore();
  const pendingIds: string[] = [];
  const errors: string[] = [];
  let checkedCount = 0;
  for (const batchIds of splitIntoBatches(ids, TRANSACTION_SIZE)) {
    const snapshots = await firestore.getAll(
      ...batchIds.map((id) => getRef(firestore, change, id)),
    );
    const plan = planChange(snapshots, change);
    pendingIds.push(...plan.pendingIds);
    errors.push(...plan.errors);
    checkedCount += batchIds.length;
    context.reportProgress('Checked', checkedCount, ids.length);
  }
  assertNoErrors(change.collectionName, errors);
  return pendingIds;
}

/** Checks each state again in a transaction, since a member can cancel or register at any time. */
async function commitChange(context: OperatorContext, ids: string[], change: StateChange) {
  const firestore = context.getFirestore();
  let changedCount = 0;
  for (const batchIds of splitIntoBatches(ids, TRANSACTION_SIZE)) {
    changedCount += await runTransaction(firestore, async (transaction) => {
      const snapshots = await transaction.getAll(
        ...batchIds.map((id) => getRef(firestore, change, id)),
      );
      const { pendingIds, errors } = planChange(snapshots, change);
      if (errors.length > 0) {
        const summary = `Stopped at changedCount=${changedCount}, because these changed during the run:`;
        throw new OperatorError([summary, ...errors].join('\n  '));
      }
      for (const id of pendingIds) {
        transaction.update(getRef(firestore, change, id), {
          ...change.fields,
          state: change.toState,
        });
      }
      return pendingIds.length;
    });
    context.reportProgress('Changed', changedCount, ids.length);
  }
  return changedCount;
}

/** Validates every document, then changes their states and prints the counts. */
export async function changeStates(
  context: OperatorContext,
  ids: string[],
  change: StateChange,
  { dryRun = false },
): Promise<void> {
  const pendingIds = await validateChange(context, ids, change);
  const changedCount = dryRun ? pendingIds.length : await commitChange(context, pendingIds, change);
  context.print(
    `${dryRun ? 'Would mark' : 'Marked'} ${changedCount} ${change.toState}, ${ids.length - changedCount} unchanged.`,
  );
}
