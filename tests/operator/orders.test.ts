import { randomUUID } from 'node:crypto';

import { handleCancelOrder } from '../../functions/src/rewards/cancelOrder';
import { handlePlaceOrder } from '../../functions/src/rewards/placeOrder';
import { type Order, orderSchema, type ShippingAddress } from '../../src/domain/rewards/schemas';
import { SHIPPING_ADDRESS } from '../support/backend';
import { readExportedTable } from '../support/exportedTable';
import { connectOperator } from '../support/operator';

const { firestore, runCommand, createPath, writeInputFile, ...backend } = connectOperator();

const PLACED_AT = Date.now() - 60_000;

/** A member with 100 points orders a prize that costs 80 and has a stock of 10. */
async function createOrder(state: Order['state'] = 'placed', address?: Partial<ShippingAddress>) {
  const [uid, prize] = await Promise.all([
    backend.createProfile({ pointBalance: 100 }),
    backend.createPrize({ cost: 80, stock: 10 }),
  ]);
  const { orderId } = await handlePlaceOrder(firestore, PLACED_AT, uid, {
    prizeId: prize.id,
    expectedCost: prize.cost,
    shippingAddress: { ...SHIPPING_ADDRESS, ...address },
    requestId: randomUUID(),
  });
  await backend.updateDocument(`orders/${orderId}`, { state });
  return { uid, orderId, prizeId: prize.id };
}

const readOrder = async (orderId: string) =>
  orderSchema.parse(await backend.readDocument(`orders/${orderId}`));

async function exportOrder(orderId: string) {
  const filePath = createPath();
  await runCommand('orders', 'export', '--output', filePath);
  return { filePath, row: readExportedTable(filePath).find((row) => row.orderId === orderId) };
}

describe('orders list', () => {
  it('lists recent orders with their states', async () => {
    const { orderId } = await createOrder('delivered');
    const { output } = await runCommand('orders', 'list');
    expect(output).toMatch(new RegExp(`${orderId}\t.+\tdelivered\t`));
  });

  it('lists only the orders in --state', async () => {
    const [placed, shipped] = await Promise.all([createOrder(), createOrder('shipped')]);
    const { output } = await runCommand('orders', 'list', '--state', 'shipped');
    expect(output).toContain(shipped.orderId);
    expect(output).not.toContain(placed.orderId);
  });
});

describe('orders export', () => {
  it.each([
    ['09012345678', '090-1234-5678'],
    ['0312345678', '03-1234-5678'],
    ['0112345678', '011-234-5678'],
  ])('keeps the leading zeros of a postal code and phone=%s', async (phone, expectedPhone) => {
    const { orderId } = await createOrder('placed', { phone });
    const { row } = await exportOrder(orderId);
    expect(row).toMatchObject({ postalCode: '060-0808', phone: expectedPhone });
  });

  it('keeps a name from running as a formula', async () => {
    const { orderId } = await createOrder('placed', { shipName: '=1+1' });
    expect((await exportOrder(orderId)).row?.name).toBe("'=1+1");
  });

  it('omits an order that is already shipped', async () => {
    const { orderId } = await createOrder('shipped');
    expect((await exportOrder(orderId)).row).toBeUndefined();
  });
});

describe('orders ship and deliver', () => {
  it('ships the orders of an exported file', async () => {
    const { orderId } = await createOrder();
    await runCommand('orders', 'ship', '--file', (await exportOrder(orderId)).filePath);
    expect((await readOrder(orderId)).state).toBe('shipped');
  });

  it('records when an order was delivered', async () => {
    const { orderId } = await createOrder('shipped');
    await runCommand('orders', 'deliver', orderId);
    const order = await readOrder(orderId);
    expect(order.state).toBe('delivered');
    expect(order.updatedAt).toBeGreaterThan(PLACED_AT);
  });

  it('leaves a shipped order unchanged on a rerun', async () => {
    const { orderId } = await createOrder('shipped');
    const { output } = await runCommand('orders', 'ship', orderId);
    expect(output).toBe('Marked 0 shipped, 1 unchanged.\n');
    expect((await readOrder(orderId)).updatedAt).toBe(PLACED_AT);
  });

  it('writes nothing with --dry-run', async () => {
    const { orderId } = await createOrder();
    const { output } = await runCommand('orders', 'ship', '--dry-run', orderId);
    expect(output).toContain('Would mark 1 shipped');
    expect((await readOrder(orderId)).state).toBe('placed');
  });

  it('names each illegal transition and writes nothing', async () => {
    const [shipped, placed] = await Promise.all([createOrder('shipped'), createOrder()]);
    const result = await runCommand('orders', 'deliver', shipped.orderId, placed.orderId, 'typo');
    expect(result.errorOutput).toContain(`${placed.orderId}: state=placed cannot become delivered`);
    expect(result.errorOutput).toContain('typo: not found');
    expect((await readOrder(shipped.orderId)).state).toBe('shipped');
  });

  it('refuses IDs together with a file', async () => {
    const filePath = writeInputFile('orderId\nfirst\n');
    const { errorOutput } = await runCommand('orders', 'ship', 'second', '--file', filePath);
    expect(errorOutput).toContain('give either orderId arguments or --file');
  });

  it('either ships or refunds an order that its member cancels concurrently', async () => {
    const { uid, orderId } = await createOrder();
    await Promise.allSettled([
      runCommand('orders', 'ship', orderId),
      handleCancelOrder(firestore, Date.now(), uid, { orderId }),
    ]);
    const outcome = [(await readOrder(orderId)).state, await backend.readPointBalance(uid)];
    expect([
      ['shipped', 20],
      ['cancelled', 100],
    ]).toContainEqual(outcome);
  });
});

describe('orders cancel', () => {
  it('refunds once when it is run twice', async () => {
    const { uid, orderId } = await createOrder();
    await runCommand('orders', 'cancel', orderId);
    await runCommand('orders', 'cancel', orderId);
    expect(await backend.readPointBalance(uid)).toBe(100);
  });

  it('refuses a shipped order', async () => {
    const { orderId } = await createOrder('shipped');
    const { errorOutput } = await runCommand('orders', 'cancel', orderId);
    expect(errorOutput).toContain('has state=shipped');
  });

  it("restores the stock of a deleted member's order, without a refund", async () => {
    const { uid, orderId, prizeId } = await createOrder();
    const lots = await backend.readPointLots(uid);
    const deletedPaths = [`users/${uid}`, ...lots.map(({ id }) => `pointLots/${id}`)];
    await Promise.all(deletedPaths.map((path) => firestore.doc(path).delete()));

    await runCommand('orders', 'cancel', orderId);

    expect((await readOrder(orderId)).state).toBe('cancelled');
    expect((await backend.readPrize(prizeId)).stock).toBe(10);
    expect(await backend.readPointLots(uid)).toEqual([]);
  });
});
