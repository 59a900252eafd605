import { GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { hasGrpcStatus } from './grpc';
import { Refusal } from './refusal';

/**
 * Runs `update` in a read-write transaction. A thrown `Refusal` rolls the writes back. A returned
 * one is thrown after they commit, for writes that must outlast the refusal, such as a failure
 * counter. A read-only transaction takes no locks and cannot be aborted, so it needs no wrapper.
 */
export async function runTransaction<Result>(
  firestore: Firestore,
  update: (transaction: Transaction) => Promise<Result | Refusal>,
): Promise<Result> {
  const outcome = await firestore.runTransaction(update).catch((error: unknown) => {
    if (!hasGrpcStatus(error, GrpcStatus.ABORTED)) throw error;
    return new Refusal('contention', 'transaction was aborted on every attempt');
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
