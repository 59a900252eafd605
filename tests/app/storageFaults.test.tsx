import { getStorageKey } from '@/services/storage';

import storedValues from '../fixtures/v1/storage.json';
import {
  createDevice,
  createTemporaryPrize,
  fillShippingAddress,
  findControl,
  press,
  renderApp,
  restartApp,
  screen,
  submitSerial,
  submitSignIn,
  waitFor,
  waitForText,
} from '../support/app';
import type { Device } from '../support/app/device';
import { createCouple } from '../support/app/family';
import { createMember, createSerial, readOrders } from '../support/backend';
import { FIXTURE_UID } from '../support/fixtures';

const FAILURE_TEXT = /^Couldn’t save on this phone/;

async function fillStorage({ storage }: Device): Promise<void> {
  storage.setFull(true);
}

describe('a full storage', () => {
  it('still shows a list from the server', async () => {
    const member = await createMember({ pointBalance: 120 });

    await renderApp({ member, path: '/points', beforeLaunch: fillStorage });

    expect(await screen.findByText('+120')).toBeVisible();
  });

  it('still shows a new invitation', async () => {
    const { owner, familyPath } = await createCouple();
    const { storage } = await renderApp({ member: owner, path: familyPath });
    await findControl('Invite someone');
    storage.setFull(true);

    await press('Invite someone');

    expect(await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).toBeVisible();
  });

  it('keeps a serial unused until there is space', async () => {
    const { code } = await createSerial({ points: 10 });
    const member = await createMember();
    const device = await renderApp({ member, path: '/scan', beforeLaunch: fillStorage });
    await submitSerial(code);
    await waitForText(FAILURE_TEXT);
    device.storage.setFull(false);

    await press('Register');

    expect(await screen.findByText('+10 points')).toBeVisible();
  });

  it('places no order, because a retry could not be recognized', async () => {
    const member = await createMember({ pointBalance: 200 });
    const prize = await createTemporaryPrize();
    await renderApp({ member, path: `/exchange/${prize.id}`, beforeLaunch: fillStorage });
    await fillShippingAddress();

    await press('Confirm exchange');

    await waitForText(FAILURE_TEXT);
    expect(await readOrders(member.uid)).toEqual([]);
  });

  it('starts no timer', async () => {
    await renderApp({ path: '/timer', beforeLaunch: fillStorage });

    await press('Left');

    await waitForText(FAILURE_TEXT);
    expect(await findControl('Left')).not.toBeSelected();
  });

  it('still signs in', async () => {
    const member = await createMember({ pointBalance: 50 });
    const device = createDevice();
    device.storage.setFull(true);
    await renderApp({ device, path: '/sign-in' });

    await submitSignIn(member);

    expect(await findControl(/^50 points/)).toBeVisible();
  });

  it('does not undo a sign-out at the next launch', async () => {
    const member = await createMember();
    const { storage } = await renderApp({ member, path: '/settings', beforeLaunch: fillStorage });

    await press('Sign out');
    await press('Yes, sign out');

    await findControl('Sign in');
    await waitFor(() => expect(storage.findKeys(member.uid)).toEqual([]));
  });
});

describe('corrupt feeding timers', () => {
  const NOTICE_TITLE = 'A timed feed couldn’t be read';

  async function openHome(storedText: string) {
    const device = createDevice();
    await device.storage.setItem(getStorageKey('device', 'feedingTimers'), storedText);
    await renderApp({ device });
  }

  it('keep the timer that is still valid', async () => {
    const [timer] = Object.values(storedValues[`dakko/v1/${FIXTURE_UID}/feedingTimers`].timers);

    await openHome(JSON.stringify({ timers: { guest: timer, other: {} }, guestFeeds: 1 }));

    await waitForText(NOTICE_TITLE);
    expect(await findControl(/Feeding · Left/)).toBeVisible();
  });

  it('are reported until the notice is dismissed', async () => {
    await openHome('{"timers":{"gue');
    await press('OK');
    await waitFor(() => expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen());

    await restartApp();

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});
