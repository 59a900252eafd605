import { GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { Refusal } from './refusal';

function isContentionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ABORTED;
}

/**
 * Runs `update` in a transaction. A thrown `Refusal` rolls the writes back. A returned one is
 * thrown after they commit, for writes that must outlast the refusal, such as a failure counter.
 */
export async function runTransaction<Result>(
  firestore: Firestore,
  update: (transaction: Transaction) => Promise<Result | Refusal>,
): Promise<Result> {
  const outcome = await firestore.runTransaction(update).catch((error: unknown) => {
    if (!isContentionError(error)) throw error;
    return new Refusal('contention', 'transaction was aborted on every attempt');
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
