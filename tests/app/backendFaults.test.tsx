import { router } from 'expo-router';
import { getApp } from 'firebase/app';
import { disableNetwork, getFirestore } from 'firebase/firestore';

import { DAY_MS } from '@/domain/time/durations';
import { NETWORK_TIMEOUT_MS } from '@/services/timeout';

import {
  createTemporaryPrize,
  fillShippingAddress,
  findControl,
  press,
  renderApp,
  screen,
  submitSignIn,
  waitFor,
  waitForText,
} from '../support/app';
import { findSwitcher } from '../support/app/children';
import type { Device } from '../support/app/device';
import { createCouple, createInviteCode, readCaregiverIds } from '../support/app/family';
import { resumeFirestore, stallFirestore } from '../support/app/firestoreFaults';
import { createMember, readOrders, updateDocument } from '../support/backend';
import { createChild, createEntries } from '../support/backendLog';

/** Haru's parent, with 120 points, a weight and a temperature. */
async function createParent() {
  const member = await createMember({ pointBalance: 120 });
  const child = await createChild(member.uid);
  // Other tests publish campaigns, which would fill the inbox.
  await updateDocument(`users/${member.uid}`, { 'notifications.campaigns': false });
  const startAt = Date.now() - DAY_MS;
  await createEntries(member.uid, child.id, [
    { type: 'weight', startAt, weightKg: 6.42 },
    { type: 'temperature', startAt, temperatureC: 38.4 },
  ]);
  return { ...member, childId: child.id };
}

/** A child's requests run one at a time, so a screen's own request can start after a timeout. */
function advanceUntilRetry(clock: Device['clock']) {
  return waitFor(() => {
    clock.advance(NETWORK_TIMEOUT_MS);
    return screen.getByRole('button', { name: 'Retry' });
  });
}

describe('a stalled backend', () => {
  it.each([
    ['/children/caregivers', 'caregiverIds', /Haru/],
    ['/import', 'caregiverIds', /PiyoLog/],
    ['/growth', 'logEntries', /6\.42/],
    ['/health', 'logEntries', /38\.4/],
    ['/report', 'logEntries', /38\.4/],
    ['/export', 'logEntries', /2 entries/],
    ['/points', 'pointTxns', /\+120/],
    ['/notifications', 'pointLots', 'You’re all caught up'],
  ])('offers Retry on %s, which loads %s', async (path, stalledText, expectedText) => {
    const member = await createParent();
    stallFirestore(stalledText);
    const { clock } = await renderApp({ member, path: `${path}?childId=${member.childId}` });

    await advanceUntilRetry(clock);
    expect(screen.queryAllByText(expectedText)).toEqual([]);
    resumeFirestore();
    await press('Retry');

    expect(await screen.findAllByText(expectedText)).not.toEqual([]);
  });

  it('offers Retry on Home after a sign-in, which loads the account', async () => {
    const member = await createParent();
    const { clock } = await renderApp({ path: '/sign-in' });
    stallFirestore(member.uid);
    await submitSignIn(member);

    await advanceUntilRetry(clock);
    resumeFirestore();
    await press('Retry');

    expect(await findSwitcher('Haru')).toBeVisible();
  });
});

describe('an unreachable backend', () => {
  it('shows an error instead of an empty list', async () => {
    const { id } = await renderApp({ member: await createMember(), path: '/settings' });
    await disableNetwork(getFirestore(getApp(id)));

    router.navigate('/chat/blocked');

    expect(await findControl('Retry')).toBeVisible();
    expect(screen.queryByText('You haven’t blocked anyone')).toBeNull();
  });
});

describe('a retry after a lost response', () => {
  async function loseResponse(device: Device, functionName: string, buttonName: string) {
    const droppedResponse = device.connectivity.dropNextResponse(functionName);
    await press(buttonName);
    await droppedResponse;
    device.clock.advance(NETWORK_TIMEOUT_MS);
  }

  it('places one order', async () => {
    const member = await createMember({ pointBalance: 200 });
    const prize = await createTemporaryPrize({ cost: 80 });
    const device = await renderApp({ member, path: `/exchange/${prize.id}` });
    await fillShippingAddress();
    await loseResponse(device, 'placeOrder', 'Confirm exchange');
    await waitForText('Connect to exchange prizes');

    await press('Confirm exchange');

    await findControl('Cancel order');
    expect(await readOrders(member.uid)).toHaveLength(1);
  });

  it('joins with the code that the first attempt used up', async () => {
    const couple = await createCouple();
    const path = `/children/join?code=${await createInviteCode(couple)}`;
    const device = await renderApp({ member: couple.partner, path });
    await loseResponse(device, 'acceptCaregiverInvite', 'Join');
    await waitForText('Connect to join');

    await press('Join');

    await findSwitcher('Haru');
    expect(await readCaregiverIds(couple)).toEqual([couple.partner.uid]);
  });
});
