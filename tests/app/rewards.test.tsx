import { randomUUID } from 'node:crypto';

import { format } from 'date-fns/format';

import { getLotExpiryDate } from '@/domain/points/expiry';
import type { Prize } from '@/domain/rewards/schemas';
import { PAGE_SIZE } from '@/services/paging';

import {
  createDevice,
  createMemberWithOrder,
  createTemporaryPrize,
  fillField,
  fillShippingAddress,
  findControl,
  press,
  pressElement,
  renderApp,
  restartApp,
  screen,
  scrollToRow,
  waitFor,
  waitForPath,
  waitForText,
} from '../support/app';
import type { Device } from '../support/app/device';
import {
  createMember,
  createSerial,
  readOrders,
  readPointBalance,
  SHIPPING_ADDRESS,
  updateDocument,
  writeDocument,
} from '../support/backend';
import { callFunction } from '../support/backendCallables';

/** Opens the filled exchange form of an 80-point prize, as a member with 200 points. */
async function openExchange() {
  const member = await createMember({ pointBalance: 200 });
  const prize = await createTemporaryPrize({ cost: 80 });
  const device = await renderApp({ member, path: `/exchange/${prize.id}` });
  await fillShippingAddress();
  return { ...device, uid: member.uid, prize };
}

/** Stores a fresh copy of the catalog whose first page ends with `prize`. */
function storeFirstCatalogPage({ storage }: Device, prize: Prize) {
  const queryKey = ['device', 'prizes', 'catalog'];
  const queryHash = JSON.stringify(queryKey);
  const nextCursor = [prize.cost, prize.activeTo, prize.activeFrom, prize.id];
  const state = { data: { pages: [{ items: [prize], nextCursor }] }, dataUpdatedAt: Date.now() };
  const text = JSON.stringify({ queryKey, queryHash, state, buster: '' });
  return storage.setItem(`dakko/v1/device/query-${queryHash}`, text);
}

// The grid renders only its first rows and sorts by cost, so its tests use the lowest costs.
describe('Prizes', () => {
  it('hides prizes above the balance under Affordable', async () => {
    const affordablePrize = await createTemporaryPrize({ cost: 1 });
    const expensivePrize = await createTemporaryPrize({ cost: 2 });
    await renderApp({ member: await createMember({ pointBalance: 1 }), path: '/rewards' });
    await waitForText(expensivePrize.title);

    await press('Affordable', 'radio');

    await waitFor(() => expect(screen.queryByText(expensivePrize.title)).not.toBeOnTheScreen());
    expect(screen.getByText(affordablePrize.title)).toBeVisible();
  });

  it('shows an empty state when nothing is affordable', async () => {
    await renderApp({ member: await createMember({ pointBalance: 0 }), path: '/rewards' });

    await press('Affordable', 'radio');

    await waitForText('A few more packs and a prize is yours');
  });

  it('finds an affordable prize on the page after a sold-out one', async () => {
    // These costs sort after the prizes of every other test.
    const soldOutPrize = await createTemporaryPrize({ cost: 8_000_000, stock: 0 });
    const prize = await createTemporaryPrize({ cost: 8_000_001 });
    const device = createDevice();
    await storeFirstCatalogPage(device, soldOutPrize);
    const member = await createMember({ pointBalance: prize.cost });
    await renderApp({ member, device, path: '/rewards' });

    await press('Affordable', 'radio');

    await waitFor(() => expect(screen.queryByText(soldOutPrize.title)).not.toBeOnTheScreen());
    await waitForText(prize.title);
  });

  it('shows the next prize on Home for the current balance', async () => {
    const prize = await createTemporaryPrize({ cost: 7_000_010 });
    const member = await createMember({ pointBalance: 0 });
    await renderApp({ member });
    await findControl(/^0 points/);

    await updateDocument(`users/${member.uid}`, { pointBalance: 7_000_009 });

    await waitForText(new RegExp(prize.title));
  });

  it('shows a cached prize offline, without allowing its exchange', async () => {
    const prize = await createTemporaryPrize({ cost: 1 });
    const member = await createMember({ pointBalance: 100 });
    const { connectivity, storage } = await renderApp({ member, path: '/rewards' });
    await waitFor(() => expect(storage.findKeys(prize.id)).not.toEqual([]));

    connectivity.setOnline(false);
    await restartApp({ path: '/rewards' });
    await press(new RegExp(prize.title));

    await waitForText('Connect to exchange prizes');
    expect(await findControl('Exchange')).toBeDisabled();
  });

  it('disables the exchange of a prize that is out of stock', async () => {
    const prize = await createTemporaryPrize({ stock: 0 });

    await renderApp({
      member: await createMember({ pointBalance: 100 }),
      path: `/prizes/${prize.id}`,
    });

    await waitForText('Out of stock');
    expect(await findControl('Exchange')).toBeDisabled();
  });

  it('asks a guest to sign in before an exchange', async () => {
    const prize = await createTemporaryPrize();
    await renderApp({ path: `/prizes/${prize.id}` });

    await press('Exchange');

    await waitForPath('/sign-in');
  });

  it('reports an unknown prize', async () => {
    await renderApp({ path: `/prizes/${randomUUID()}` });

    await waitForText('This prize is no longer offered');
  });

  it('shows the Japanese title in Japanese', async () => {
    const prize = await createTemporaryPrize({ titleJa: 'らっこのぬいぐるみ' });
    await renderApp({ path: '/settings' });

    await press('日本語', 'tab');
    await restartApp({ path: `/prizes/${prize.id}` });

    await waitForText('らっこのぬいぐるみ');
  });
});

describe('Exchange', () => {
  it('prefills the address of the last order', async () => {
    const { member, prize } = await createMemberWithOrder();

    await renderApp({ member, path: `/exchange/${prize.id}` });

    await screen.findByDisplayValue(SHIPPING_ADDRESS.shipName);
    expect(screen.getByLabelText('Postal code')).toHaveDisplayValue('060-0808');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(SHIPPING_ADDRESS.address);
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue(SHIPPING_ADDRESS.phone);
  });

  it('rejects a postal code of 6 digits', async () => {
    const { connectivity } = await openExchange();
    await fillField('Postal code', '060080');

    await press('Confirm exchange');

    await waitForText('Enter a 7-digit postal code');
    expect(connectivity.getCallCount('placeOrder')).toBe(0);
  });

  it('places one order for a double tap', async () => {
    const { connectivity, uid } = await openExchange();
    const confirmButton = await findControl('Confirm exchange');

    pressElement(confirmButton);
    pressElement(confirmButton);

    await waitForText('Placed');
    expect(connectivity.getCallCount('placeOrder')).toBe(1);
    expect(await readOrders(uid)).toHaveLength(1);
  });

  it('shows a changed cost instead of charging it', async () => {
    const { prize, uid } = await openExchange();
    await updateDocument(`prizes/${prize.id}`, { cost: 90 });

    await press('Confirm exchange');

    await waitForText(/^This prize’s points have changed/);
    await waitForText('90');
    expect(await readPointBalance(uid)).toBe(200);
  });
});

describe('Orders', () => {
  it('refunds a cancelled order', async () => {
    const { member, prize } = await createMemberWithOrder();
    await renderApp({ member, path: '/orders' });
    await press(new RegExp(prize.title));

    await press('Cancel order');
    await press('Yes, cancel it');

    await waitForText('Cancelled');
    await waitForText('100');
    expect(await readPointBalance(member.uid)).toBe(100);
  });

  it('offers no cancellation once shipped', async () => {
    const { member, orderId } = await createMemberWithOrder();
    await updateDocument(`orders/${orderId}`, { state: 'shipped' });

    await renderApp({ member, path: `/orders/${orderId}` });

    await waitForText('Your prize is on its way.');
    expect(screen.queryByText('Cancel order')).toBeNull();
  });

  it('reports an unknown order', async () => {
    await renderApp({ member: await createMember(), path: `/orders/${randomUUID()}` });

    await waitForText('We can’t find this order');
  });

  it('leads from the empty state to the prizes', async () => {
    await renderApp({ member: await createMember(), path: '/orders' });

    await press('See prizes');

    await waitForPath('/rewards');
  });
});

describe('Points history', () => {
  it('lists an earning with its product', async () => {
    const member = await createMember();
    const { code } = await createSerial({ points: 10, product: { name: 'Night Pants' } });
    await callFunction(member, 'registerSerial', { code, requestId: randomUUID() });

    await renderApp({ member, path: '/points' });

    await waitForText('Night Pants · M · 62 diapers');
    expect(screen.getByText('+10')).toBeVisible();
  });

  it('shows the next expiry', async () => {
    const earnedAt = Date.now();
    const expiryText = format(`${getLotExpiryDate(earnedAt)}T00:00`, 'MMM d, yyyy');

    await renderApp({
      member: await createMember({ pointBalance: 50, earnedAt }),
      path: '/points',
    });

    await waitForText(`50 points expire on ${expiryText}`);
  });

  it('loads the second page on scroll', async () => {
    const member = await createMember();
    const txnCount = PAGE_SIZE + 1;
    await Promise.all(
      Array.from({ length: txnCount }, (_, index) =>
        writeDocument(`pointTxns/${randomUUID()}`, {
          userId: member.uid,
          delta: index + 1,
          kind: 'adjust',
          createdAt: new Date(Date.now() - index * 60_000),
        }),
      ),
    );
    await renderApp({ member, path: '/points' });

    scrollToRow(await screen.findByText('+1'), PAGE_SIZE - 5);

    await waitForText(`+${txnCount}`);
  });

  it('leads from the empty state to Scan', async () => {
    await renderApp({ member: await createMember(), path: '/points' });

    await press('Scan a sticker');

    await waitForPath('/scan');
  });
});
