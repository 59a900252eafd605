import fc from 'fast-check';

import { isLotExpired, sumRemainingPoints } from '../../src/domain/points/expiry';
import { getJapanDate } from '../../src/domain/time/calendar';
import { DAY_MS } from '../../src/domain/time/durations';
import { connectHandlers, describeRefusal, NOW } from '../support/backendHandlers';

const backend = connectHandlers();

const stepArbitrary = fc.record({
  action: fc.constantFrom('earn', 'earn', 'spend', 'spend', 'cancel', 'expire'),
  amount: fc.integer({ min: 1, max: 100 }),
  elapsedDays: fc.constantFrom(0, 1, 200, 365, 730, 731),
});

async function spendPoints(uid: string, cost: number, now: number) {
  const lots = await backend.readPointLots(uid);
  const validLots = lots.filter((lot) => !isLotExpired(lot, getJapanDate(now)));
  const order = backend.placeOrder(uid, await backend.createPrize({ cost }), { now });
  if (sumRemainingPoints(validLots) >= cost) return [(await order).orderId];
  await expect(order).rejects.toMatchObject(describeRefusal('insufficientPoints'));
  return [];
}

async function expectConsistentLedger(uid: string) {
  const [pointBalance, txns, lots] = await Promise.all([
    backend.readPointBalance(uid),
    backend.readPointTxns(uid),
    backend.readPointLots(uid),
  ]);
  expect(pointBalance).toBeGreaterThanOrEqual(0);
  expect(txns.reduce((sum, { delta }) => sum + delta, 0)).toBe(pointBalance);
  expect(sumRemainingPoints(lots)).toBe(pointBalance);
}

it('keeps the balance equal to the sum of transactions and of lots, and never below 0', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 12, maxLength: 16 }),
    async (steps) => {
      const uid = await backend.createProfile();
      const orderIds: string[] = [];
      let now = NOW;
      for (const { action, amount, elapsedDays } of steps) {
        now += elapsedDays * DAY_MS;
        const orderId = orderIds[amount % orderIds.length];
        if (action === 'earn') await backend.earnPoints(uid, amount, now);
        if (action === 'spend') orderIds.push(...(await spendPoints(uid, amount, now)));
        if (action === 'cancel' && orderId) await backend.cancelOrder(uid, orderId, now);
        if (action === 'expire') await backend.expirePoints(now);
        await expectConsistentLedger(uid);
      }
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 10 });
}, 180_000);
