import { connectHandlers, describeRefusal, parseJapanTime } from '../support/backendHandlers';

const backend = connectHandlers();
const { cancelOrder, createProfile } = backend;

/** An order at 80 from a lot of 100 that is valid through 2027-01-15. */
async function createOrder() {
  const uid = await createProfile({
    pointBalance: 100,
    earnedAt: parseJapanTime('2025-01-15T12:00'),
  });
  const prize = await backend.createPrize({ cost: 80, stock: 5 });
  const { orderId } = await backend.placeOrder(uid, prize);
  return { uid, prize, orderId };
}

it('marks the order as cancelled', async () => {
  const { uid, orderId } = await createOrder();

  await cancelOrder(uid, orderId);

  expect(await backend.readOrders(uid)).toMatchObject([{ state: 'cancelled' }]);
});

it('refunds the paid cost and one unit of stock after a repricing and two cancellations', async () => {
  const { uid, prize, orderId } = await createOrder();
  await backend.updateDocument(`prizes/${prize.id}`, { cost: 120 });

  await cancelOrder(uid, orderId);
  await cancelOrder(uid, orderId);

  expect(await backend.readPointBalance(uid)).toBe(100);
  expect((await backend.readPrize(prize.id)).stock).toBe(5);
});

it('refunds to the original lot', async () => {
  const { uid, orderId } = await createOrder();

  await cancelOrder(uid, orderId);

  expect(await backend.readPointLots(uid)).toMatchObject([
    { remainingPoints: 100, expiresOn: '2027-01-15' },
  ]);
});

it('expires a refund whose lot has ended', async () => {
  const { uid, orderId } = await createOrder();

  const { pointBalance } = await cancelOrder(uid, orderId, parseJapanTime('2027-01-16T00:00'));

  expect(pointBalance).toBe(0);
  expect((await backend.readPointTxns(uid)).slice(-2)).toMatchObject([
    { kind: 'refund', delta: 80 },
    { kind: 'expire', delta: -100 },
  ]);
});

it('refunds an order whose prize was deleted', async () => {
  const { uid, prize, orderId } = await createOrder();
  await backend.firestore.doc(`prizes/${prize.id}`).delete();

  expect(await cancelOrder(uid, orderId)).toEqual({ pointBalance: 100 });
});

it.each(['shipped', 'delivered'])('refuses a %s order', async (state) => {
  const { uid, orderId } = await createOrder();
  await backend.updateDocument(`orders/${orderId}`, { state });

  await expect(cancelOrder(uid, orderId)).rejects.toMatchObject(
    describeRefusal('orderNotCancellable'),
  );
});

it("refuses another member's order", async () => {
  const { orderId } = await createOrder();

  const cancellation = cancelOrder(await createProfile(), orderId);

  await expect(cancellation).rejects.toMatchObject(describeRefusal('orderNotFound'));
});

it('refuses a missing order', async () => {
  const cancellation = cancelOrder(await createProfile(), 'missing');

  await expect(cancellation).rejects.toMatchObject(describeRefusal('orderNotFound'));
});
