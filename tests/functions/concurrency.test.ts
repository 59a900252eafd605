import { GrpcStatus } from 'firebase-admin/firestore';

import { Refusal } from '../../functions/src/shared/refusal';
import { runTransaction } from '../../functions/src/shared/transaction';
import { connectHandlers, describeRefusal } from '../support/backendHandlers';

const backend = connectHandlers();
const { createPrize, createProfile, createSerial, placeOrder, registerSerial } = backend;

const CALL_COUNT = 10;

function runConcurrently<Result>(createCall: () => Promise<Result>): Promise<Result>[] {
  return Array.from({ length: CALL_COUNT }, createCall);
}

/** Counts the calls by `success` or refusal reason. Any other error is thrown. */
async function countOutcomes(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    if (result.status === 'rejected' && !(result.reason instanceof Refusal)) throw result.reason;
    const outcome = result.status === 'fulfilled' ? 'success' : result.reason.details.reason;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

it('credits one of ten members who claim the same serial', async () => {
  const uids = await Promise.all(runConcurrently(() => createProfile()));
  const { code } = await createSerial({ points: 10 });

  const outcomes = await countOutcomes(uids.map((uid) => registerSerial(uid, code)));

  expect(outcomes).toEqual({ success: 1, serialUsed: 9 });
  expect((await Promise.all(uids.map(backend.readPointBalance))).filter(Boolean)).toEqual([10]);
});

it('credits once for ten copies of one request', async () => {
  const uid = await createProfile();
  const { code } = await createSerial({ points: 10 });

  const outcomes = await countOutcomes(
    runConcurrently(() => registerSerial(uid, code, { requestId: 'first' })),
  );

  expect(outcomes).toEqual({ success: 10 });
  expect(await backend.readPointBalance(uid)).toBe(10);
});

it('sells the last prize to one of ten members', async () => {
  const uids = await Promise.all(runConcurrently(() => createProfile({ pointBalance: 100 })));
  const prize = await createPrize({ stock: 1 });

  const outcomes = await countOutcomes(uids.map((uid) => placeOrder(uid, prize)));

  expect(outcomes).toEqual({ success: 1, outOfStock: 9 });
  expect((await backend.readPrize(prize.id)).stock).toBe(0);
});

it('accepts one of ten orders when the balance covers one', async () => {
  const uid = await createProfile({ pointBalance: 100 });
  const prize = await createPrize({ cost: 80 });

  const outcomes = await countOutcomes(runConcurrently(() => placeOrder(uid, prize)));

  expect(outcomes).toEqual({ success: 1, insufficientPoints: 9 });
  expect(await backend.readPointBalance(uid)).toBe(20);
});

it('refunds once for ten cancellations', async () => {
  const uid = await createProfile({ pointBalance: 100 });
  const { orderId } = await placeOrder(uid, await createPrize());

  await Promise.all(runConcurrently(() => backend.cancelOrder(uid, orderId)));

  expect(await backend.readPointBalance(uid)).toBe(100);
});

it('refuses with contention when every attempt of a transaction is aborted', async () => {
  const abortedError = Object.assign(new Error('lock timeout'), { code: GrpcStatus.ABORTED });

  const result = runTransaction(backend.firestore, () => Promise.reject(abortedError));

  await expect(result).rejects.toMatchObject(describeRefusal('contention'));
});
