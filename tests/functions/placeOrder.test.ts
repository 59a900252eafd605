import { LOT_PAGE_SIZE } from '../../functions/src/points/ledgerStore';
import { SHIPPING_ADDRESS } from '../support/backend';
import { connectHandlers, describeRefusal, parseJapanTime } from '../support/backendHandlers';

const backend = connectHandlers();
const { createPrize, createProfile, earnPoints, placeOrder } = backend;

describe('an accepted order', () => {
  it('lowers the balance and the stock', async () => {
    const uid = await createProfile({ pointBalance: 100 });
    const prize = await createPrize({ cost: 80, stock: 3 });

    const { pointBalance } = await placeOrder(uid, prize);

    expect([pointBalance, await backend.readPointBalance(uid)]).toEqual([20, 20]);
    expect((await backend.readPrize(prize.id)).stock).toBe(2);
  });

  it('is stored as placed, with a transaction that names the prize', async () => {
    const uid = await createProfile({ pointBalance: 80 });
    const prize = await createPrize({ cost: 80, title: 'Bib' });

    const { orderId } = await placeOrder(uid, prize);

    expect(await backend.readOrders(uid)).toMatchObject([
      { id: orderId, state: 'placed', cost: 80, prizeTitle: 'Bib', ...SHIPPING_ADDRESS },
    ]);
    expect(await backend.readPointTxns(uid)).toContainEqual(
      expect.objectContaining({ kind: 'spend', delta: -80, orderId, prizeTitle: 'Bib' }),
    );
  });

  it('takes the oldest lots and records them', async () => {
    const uid = await createProfile();
    await earnPoints(uid, 50, parseJapanTime('2026-06-01T12:00'));
    await earnPoints(uid, 50, parseJapanTime('2026-01-15T12:00'));

    await placeOrder(uid, await createPrize({ cost: 80 }));

    expect((await backend.readOrders(uid))[0]?.lotSpends).toMatchObject([
      { points: 50, expiresOn: '2028-01-15' },
      { points: 30, expiresOn: '2028-06-01' },
    ]);
  });

  it('spends more lots than one page holds', async () => {
    const uid = await createProfile();
    await backend.createOnePointLots(uid, LOT_PAGE_SIZE + 5, '2028-01-01');

    const { pointBalance } = await placeOrder(uid, await createPrize({ cost: LOT_PAGE_SIZE + 1 }));

    expect(pointBalance).toBe(4);
  });

  it('is accepted at 23:59 Japan time on activeTo', async () => {
    const uid = await createProfile({ pointBalance: 100 });
    const prize = await createPrize({ activeTo: '2027-01-10' });

    const result = await placeOrder(uid, prize, { now: parseJapanTime('2027-01-10T23:59') });

    expect(result.pointBalance).toBe(20);
  });
});

describe('refusals', () => {
  it.each([
    ['insufficientPoints', { cost: 101 }],
    ['outOfStock', { stock: 0 }],
    ['prizeUnavailable', { activeTo: '2027-01-09' }],
    ['prizeUnavailable', { activeFrom: '2027-01-11' }],
  ] as const)('gives %s for a prize with %j and changes nothing', async (reason, fields) => {
    const uid = await createProfile({ pointBalance: 100 });
    const prize = await createPrize(fields);

    await expect(placeOrder(uid, prize)).rejects.toMatchObject(describeRefusal(reason));
    expect(await backend.readPointBalance(uid)).toBe(100);
    expect(await backend.readPrize(prize.id)).toEqual(prize);
    expect(await backend.readOrders(uid)).toEqual([]);
  });

  it('refuses a missing prize', async () => {
    const order = placeOrder(await createProfile(), { id: 'missing', cost: 80 });

    await expect(order).rejects.toMatchObject(describeRefusal('prizeUnavailable'));
  });

  it('refuses a changed cost', async () => {
    const uid = await createProfile({ pointBalance: 100 });

    const order = placeOrder(uid, await createPrize({ cost: 90 }), { expectedCost: 80 });

    await expect(order).rejects.toMatchObject(describeRefusal('costChanged'));
  });
});

describe('lots that ended before the expiry job ran', () => {
  const earnedAt = parseJapanTime('2025-01-09T12:00');

  it('expire ahead of the spend', async () => {
    const uid = await createProfile({ pointBalance: 30, earnedAt });
    await earnPoints(uid, 100, parseJapanTime('2026-01-01T12:00'));

    await placeOrder(uid, await createPrize({ cost: 80 }));

    expect((await backend.readPointTxns(uid)).slice(-2)).toMatchObject([
      { kind: 'expire', delta: -30 },
      { kind: 'spend', delta: -80 },
    ]);
  });

  it('expire even if the order is then refused', async () => {
    const uid = await createProfile({ pointBalance: 100, earnedAt });

    const order = placeOrder(uid, await createPrize({ cost: 80 }));

    await expect(order).rejects.toMatchObject(describeRefusal('insufficientPoints'));
    expect(await backend.readPointBalance(uid)).toBe(0);
  });
});

describe('retries', () => {
  const requestId = 'first';

  async function createOrder() {
    const uid = await createProfile({ pointBalance: 200 });
    const prize = await createPrize({ stock: 1 });
    return { uid, prize, result: await placeOrder(uid, prize, { requestId }) };
  }

  it('replays the result, although the first call took the last prize', async () => {
    const { uid, prize, result } = await createOrder();

    expect(await placeOrder(uid, prize, { requestId })).toEqual(result);
    expect(await backend.readOrders(uid)).toHaveLength(1);
  });

  it('refuses the requestId with another prize', async () => {
    const { uid } = await createOrder();

    const retry = placeOrder(uid, await createPrize(), { requestId });

    await expect(retry).rejects.toMatchObject(describeRefusal('requestConflict'));
  });

  it('refuses the requestId with another address', async () => {
    const { uid, prize } = await createOrder();
    const shippingAddress = { ...SHIPPING_ADDRESS, postalCode: '1000001' };

    const retry = placeOrder(uid, prize, { requestId, shippingAddress });

    await expect(retry).rejects.toMatchObject(describeRefusal('requestConflict'));
  });

  it("keeps two members' equal requestIds apart", async () => {
    const [first, second] = await Promise.all([createOrder(), createOrder()]);

    expect(first.result.orderId).not.toBe(second.result.orderId);
  });
});
