import { timeoutManager } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@/domain/time/calendar';
import { DAY_MS, SECOND_MS } from '@/domain/time/durations';
import { PAGE_SIZE } from '@/services/paging';
import { NETWORK_TIMEOUT_MS } from '@/services/timeout';

import {
  createTemporaryPrize,
  press,
  pressElement,
  renderApp,
  screen,
  scrollToRow,
  submitSignIn,
  waitFor,
} from '../support/app';
import { findSwitcher } from '../support/app/children';
import type { Device } from '../support/app/device';
import { clearFault, disconnectFirestore, injectFault } from '../support/app/faults';
import { createMember, updateDocument, writeDocument, writeDocuments } from '../support/backend';
import { createContent } from '../support/backendContent';
import { createChild, createEntries } from '../support/backendLog';
import { findFixtureDocument } from '../support/fixtures';

// Skips the second that a query waits before its automatic retry.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs === SECOND_MS ? 0 : delayMs),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (interval) => clearInterval(interval),
});

/** Haru's parent, with 120 points, an order, yesterday's weight and temperature, and today's milk. */
async function createParent() {
  const member = await createMember({ pointBalance: 120 });
  const child = await createChild(member.uid);
  // Other tests publish campaigns, which would fill the inbox.
  await updateDocument(`users/${member.uid}`, { 'notifications.campaigns': false });
  const startAt = Date.now() - DAY_MS;
  const [weight] = await createEntries(member.uid, child.id, [
    { type: 'weight', startAt, weightKg: 6.42 },
    { type: 'temperature', startAt, temperatureC: 38.4 },
    { type: 'milk', startAt: Date.now(), amountMl: 135 },
  ]);
  const orderPath = `orders/${randomUUID()}`;
  await writeDocument(orderPath, { ...findFixtureDocument('orders').fields, userId: member.uid });
  return { ...member, childId: child.id, weight, orderPath };
}

// No test writes as this member.
let parent: Awaited<ReturnType<typeof createParent>>;
beforeAll(async () => {
  parent = await createParent();
});

/** Throws while a skeleton shows. Some screens have one button for each card. */
function getRetryButtons() {
  expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  return screen.getAllByRole('button', { name: 'Retry' });
}

/** A child's requests run one at a time, so this can take several timeouts. */
function advanceUntilRetry({ clock }: Device) {
  return waitFor(() => {
    clock.advance(NETWORK_TIMEOUT_MS);
    return getRetryButtons();
  });
}

/** Looks the buttons up again, because a late response can replace them with skeletons. */
function pressEachRetry(device: Device): Promise<void> {
  return waitFor(async () => {
    await advanceUntilRetry(device);
    getRetryButtons().forEach(pressElement);
  });
}

/**
 * Opens `path` while the backend is down. The first retry of the request that contains
 * `requestText` stalls, the second is cut off in mid-call, and the third has no fault.
 */
async function loadThroughFaults(path: string, requestText: string) {
  const device = await renderApp({ member: parent, path, beforeLaunch: disconnectFirestore });

  const stalledRequest = injectFault(device, 'stall', requestText);
  await pressEachRetry(device);
  await stalledRequest;
  await advanceUntilRetry(device);

  const pendingRequest = injectFault(device, 'stall', requestText);
  await pressEachRetry(device);
  await pendingRequest;
  await disconnectFirestore(device);
  await advanceUntilRetry(device);

  clearFault();
  await pressEachRetry(device);
}

describe('Retry, after a backend that is down, stalled and cut off in mid-call,', () => {
  it.each([
    ['/', 'caregiverIds', /Haru/],
    ['/children/caregivers', 'caregiverIds', /Haru/],
    ['/records', 'caregiverIds', 'Growth chart'],
    ['/log', 'logEntries', /135/],
    ['/sleep', 'logEntries', 'Rakko is learning the rhythm'],
    ['/growth', 'logEntries', /6\.42/],
    ['/health', 'logEntries', /38\.4/],
    ['/report', 'logEntries', /38\.4/],
    ['/export', 'logEntries', /3 entries/],
    ['/diapers', 'diaperStocks', 'Enter'],
    ['/points', 'pointTxns', /\+120/],
    ['/orders', 'orders', 'Towel set'],
    ['/notifications', 'pointLots', 'You’re all caught up'],
    ['/map', 'mapCounts', 'Add my heart'],
    ['/chat/18-23', 'messages', 'It’s quiet in here'],
    ['/chat/blocked', 'blocks', 'You haven’t blocked anyone'],
  ])('loads %s, which reads %s', async (path, requestText, expectedText) => {
    await loadThroughFaults(`${path}?childId=${parent.childId}`, requestText);

    expect(await screen.findAllByText(expectedText)).not.toEqual([]);
  });

  it.each(['/rewards', '/prizes/ID'])('loads the prize on %s', async (path) => {
    // The cheapest prize is the first of the list.
    const { id, title } = await createTemporaryPrize({ cost: 1 });

    await loadThroughFaults(path.replace('ID', id), 'prizes');

    expect(await screen.findAllByText(title)).not.toEqual([]);
  });

  it.each([
    ['/content?section=videos', 'video'],
    ['/content/ID', 'content'],
  ])('loads the video on %s', async (path, requestText) => {
    const mediaUrl = 'https://media.example/lullaby.mp4';
    const { id, title } = await createContent({ kind: 'video', mediaUrl });

    await loadThroughFaults(path.replace('ID', id), requestText);

    expect(await screen.findByText(title)).toBeVisible();
  });

  it('loads an order', async () => {
    await loadThroughFaults(`/${parent.orderPath}`, 'orders');

    expect(await screen.findByText('Hanako Sato')).toBeVisible();
  });

  it('loads an entry into the editor', async () => {
    const { id, childId, startAt } = parent.weight;
    const path = `/entry/weight?entryId=${id}&childId=${childId}&date=${getLocalDate(startAt)}`;

    await loadThroughFaults(path, 'logEntries');

    expect(await screen.findByDisplayValue('6.42')).toBeVisible();
  });
});

it('offers Retry for the recent imports when their callable stalls', async () => {
  const device = await renderApp({ member: parent, path: '/records' });
  const request = injectFault(device, 'stall', 'listImports');
  await press(/^Import/);
  await request;
  device.clock.advance(NETWORK_TIMEOUT_MS);
  clearFault();

  await press('Couldn’t load recent imports. Retry');

  await waitFor(() => expect(device.connectivity.getCallCount('listImports')).toBe(1));
});

it('offers Retry for the next page of a list when it stalls', async () => {
  const member = await createMember();
  await writeDocuments(
    Array.from({ length: PAGE_SIZE + 1 }, (_, index) => ({
      path: `pointTxns/${randomUUID()}`,
      fields: {
        userId: member.uid,
        delta: index + 1,
        kind: 'adjust',
        createdAt: new Date(Date.now() - index * DAY_MS),
      },
    })),
  );
  const device = await renderApp({ member, path: '/points' });
  const firstRow = await screen.findByText('+1');
  const request = injectFault(device, 'stall', 'pointTxns');
  scrollToRow(firstRow, PAGE_SIZE - 5);
  await request;
  device.clock.advance(NETWORK_TIMEOUT_MS);
  clearFault();

  await press('Couldn’t load more. Retry');

  expect(await screen.findByText(`+${PAGE_SIZE + 1}`)).toBeVisible();
});

it('offers Retry on Home when the profile stalls after a sign-in', async () => {
  const device = await renderApp({ path: '/sign-in' });
  void injectFault(device, 'stall', parent.uid);
  await submitSignIn(parent);

  await advanceUntilRetry(device);
  clearFault();
  await press('Retry');

  expect(await findSwitcher('Haru')).toBeVisible();
});
