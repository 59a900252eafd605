import { GrpcStatus } from 'firebase-admin/firestore';

import { Refusal } from '../../functions/src/shared/refusal';
import { runTransaction } from '../../functions/src/shared/transaction';
import { connectHandlers, describeRefusal } from '../support/backendHandlers';

const CALL_COUNT = 10;

/** The tests mostly wait for locks, so they overlap, each in a project of its own. */
function testInOwnProject(
  name: string,
  runTest: (backend: ReturnType<typeof connectHandlers>) => Promise<void>,
) {
  const backend = connectHandlers();
  it.concurrent(name, () => runTest(backend));
}

function runConcurrently<Result>(createCall: () => Promise<Result>): Promise<Result>[] {
  return Array.from({ length: CALL_COUNT }, createCall);
}

/** Counts the calls by `success` or refusal reason. Any other error is thrown. */
async function countOutcomes(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    if (result.status === 'rejected' && !(result.reason instanceof Refusal)) throw result.reason;
    const outcome = result.status === 'fulfilled' ? 'success' : result.reason.reason;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

testInOwnProject('credits one of ten members who claim the same serial', async (backend) => {
  const uids = await Promise.all(runConcurrently(() => backend.createProfile()));
  const { code } = await backend.createSerial({ points: 10 });

  const outcomes = await countOutcomes(uids.map((uid) => backend.registerSerial(uid, code)));

  expect(outcomes).toEqual({ success: 1, serialUsed: 9 });
  expect((await Promise.all(uids.map(backend.readPointBalance))).filter(Boolean)).toEqual([10]);
});

testInOwnProject('credits once for ten copies of one request', async (backend) => {
  const uid = await backend.createProfile();
  const { code } = await backend.createSerial({ points: 10 });

  const outcomes = await countOutcomes(
    runConcurrently(() => backend.registerSerial(uid, code, { requestId: 'first' })),
  );

  expect(outcomes).toEqual({ success: 10 });
  expect(await backend.readPointBalance(uid)).toBe(10);
});

testInOwnProject('sells the last prize to one of ten members', async (backend) => {
  const uids = await Promise.all(
    runConcurrently(() => backend.createProfile({ pointBalance: 100 })),
  );
  const prize = await backend.createPrize({ stock: 1 });

  const outcomes = await countOutcomes(uids.map((uid) => backend.placeOrder(uid, prize)));

  expect(outcomes).toEqual({ success: 1, outOfStock: 9 });
  expect((await backend.readPrize(prize.id)).stock).toBe(0);
});

testInOwnProject('accepts one of ten orders when the balance covers one', async (backend) => {
  const uid = await backend.createProfile({ pointBalance: 100 });
  const prize = await backend.createPrize({ cost: 80 });

  const outcomes = await countOutcomes(runConcurrently(() => backend.placeOrder(uid, prize)));

  expect(outcomes).toEqual({ success: 1, insufficientPoints: 9 });
  expect(await backend.readPointBalance(uid)).toBe(20);
});

testInOwnProject('refunds once for ten cancellations', async (backend) => {
  const uid = await backend.createProfile({ pointBalance: 100 });
  const { orderId } = await backend.placeOrder(uid, await backend.createPrize());

  await Promise.all(runConcurrently(() => backend.cancelOrder(uid, orderId)));

  expect(await backend.readPointBalance(uid)).toBe(100);
});

testInOwnProject(
  'refuses with contention when every attempt of a transaction is aborted',
  async (backend) => {
    const abortedError = Object.assign(new Error('lock timeout'), { code: GrpcStatus.ABORTED });

    const result = runTransaction(backend.firestore, () => Promise.reject(abortedError));

    await expect(result).rejects.toMatchObject(describeRefusal('contention'));
  },
);
