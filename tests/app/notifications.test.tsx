import { randomUUID } from 'node:crypto';

import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import {
  createDevice,
  findControl,
  press,
  renderApp,
  restartApp,
  screen,
  submitSerial,
  waitFor,
  waitForPath,
  waitForText,
} from '../support/app';
import { TEST_PUSH_TOKEN } from '../support/app/notifications';
import {
  createMember,
  createSerial,
  readProfile,
  updateDocument,
  writeDocument,
} from '../support/backend';
import { addCaregiver } from '../support/backendCaregivers';
import { callFunction } from '../support/backendCallables';
import { createContent } from '../support/backendContent';
import { createChild, createEntries } from '../support/backendLog';

const EXPLANATION_TITLE = 'Hear from Rakko?';
const ALL_ON = { campaigns: true, chat: true, reminders: true };
const TODAY = addCalendarDays(getLocalDate(Date.now()), -1);
const parseTime = (time, daysAgo = 0) => new Date(`${TODAY}T${time}`).getTime() - daysAgo * DAY_MS;

/** A member with every toggle on, and 20 points that expire in about 15 days. */
async function createSubscriber() {
  const member = await createMember({ pointBalance: 20, earnedAt: Date.now() - 715 * DAY_MS });
  await updateDocument(`users/${member.uid}`, { notifications: ALL_ON });
  return member;
}

/** A child with 7 nights from 20:00, and 20 diapers that are used at 2 a day. */
async function createLoggedChild(uid) {
  const child = await createChild(uid, { birthDate: addCalendarDays(TODAY, -150) });
  const entries = [1, 2, 3, 4, 5, 6, 7].flatMap((daysAgo) => {
    const startAt = parseTime('20:00', daysAgo);
    return [
      { type: 'sleep', startAt, endAt: startAt + 10 * HOUR_MS },
      { type: 'diaper', diaperKind: 'wet', startAt: parseTime('09:00', daysAgo) },
      { type: 'diaper', diaperKind: 'wet', startAt: parseTime('15:00', daysAgo) },
    ];
  });
  await createEntries(uid, child.id, entries);
  await writeDocument(`diaperStocks/${uid}`, {
    remainingCount: 20,
    countedAt: new Date(parseTime('08:00')),
  });
  return child;
}

/** Opens the app at noon, outside the quiet time. */
function openApp(member, path, pushPermission = 'granted') {
  const device = createDevice({ pushPermission });
  device.clock.setNow(parseTime('12:00'));
  return renderApp({ member, path, device });
}

async function setToggle(name, isOn) {
  const namePattern = new RegExp(`^${name}`);
  await press(namePattern, 'switch');
  await screen.findByRole('switch', { name: namePattern, checked: isOn });
}

/**
 * The bell and the reminders start after a delay, so the clock advances while this waits. It keeps
 * the real speed, since a faster one would trigger network timeouts.
 */
function waitWithClock({ clock }, assert) {
  const intervalMs = 250;
  function advanceAndAssert() {
    clock.advance(intervalMs);
    assert();
  }
  return waitFor(advanceAndAssert, { interval: intervalMs });
}

function waitForReminderPaths(device, expectedPaths) {
  return waitWithClock(device, () => {
    const paths = new Set(device.reminders.getScheduled().map(({ path }) => path));
    expect(paths).toEqual(new Set(expectedPaths));
  });
}

function waitForStoredToken(uid, expectedToken) {
  return waitFor(async () => expect((await readProfile(uid)).pushToken).toBe(expectedToken));
}

async function registerSerialAndLeave() {
  await submitSerial((await createSerial()).code);
  await press('Done');
  await waitForPath('/');
}

async function signOut() {
  await press('Sign out');
  await press('Yes, sign out');
  await findControl('Sign in');
}

describe('permission', () => {
  it('is never asked at launch', async () => {
    const device = await openApp(await createSubscriber(), '/', 'undetermined');

    await waitWithClock(device, () => screen.getByRole('button', { name: /unread/ }));

    expect(screen.queryByText(EXPLANATION_TITLE)).toBeNull();
    expect(device.push.requestPermission).not.toHaveBeenCalled();
  });

  it('is asked after the first scan and its explanation, and the token is saved', async () => {
    const member = await createMember();
    const { push } = await renderApp({ member, path: '/scan' });

    await registerSerialAndLeave();
    await waitForText(EXPLANATION_TITLE);
    expect(push.requestPermission).not.toHaveBeenCalled();
    await press('Continue');

    await waitForStoredToken(member.uid, TEST_PUSH_TOKEN);
  });

  it('is not explained again after a later scan', async () => {
    await renderApp({ member: await createMember(), path: '/scan' });
    await registerSerialAndLeave();
    await press('Not now');
    await restartApp({ path: '/scan' });

    await registerSerialAndLeave();

    await findControl('Settings');
    expect(screen.queryByText(EXPLANATION_TITLE)).toBeNull();
  });

  it('is asked when a toggle is turned on', async () => {
    const { push } = await openApp(await createMember(), '/settings', 'undetermined');

    await setToggle('Reminders', true);
    await press('Continue');

    expect(push.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('links to the system settings after a denial', async () => {
    const { openSystemSettings } = await openApp(await createMember(), '/settings', 'denied');

    await press('Open phone settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('messages', () => {
  it.each([
    ['Campaigns', 'campaign'],
    ['Chat', 'chat'],
    ['Reminders', 'reminder'],
  ])('shows a banner only while %s is on', async (toggleName, category) => {
    const { push } = await openApp(await createSubscriber(), '/settings');
    await push.emitMessage({ category, title: 'First message' });
    await press('Dismiss notification');

    await setToggle(toggleName, false);
    await push.emitMessage({ category, title: 'Second message' });

    expect(screen.queryByText('Second message')).toBeNull();
  });

  it('opens the target of a banner', async () => {
    const { push } = await openApp(await createMember(), '/');
    await push.emitMessage({ title: 'Shipped', path: '/orders' });

    await press(/Shipped/);

    await waitForPath('/orders');
  });

  it('opens the target of the tap that launched the app', async () => {
    const device = createDevice();
    device.push.onMessage = (listener) => {
      listener({ category: 'reminder', title: '', body: '', path: '/points', wasTapped: true });
      return () => {};
    };

    await renderApp({ member: await createMember(), device });

    await waitForPath('/points');
  });
});

describe('inbox', () => {
  it('keeps an opened item read after a restart', async () => {
    const device = await openApp(await createSubscriber(), '/');
    await waitWithClock(device, () => screen.getByRole('button', { name: /unread/ }));
    await press(/unread/);
    await press(/^Unread, 20 points expire/);
    await waitForPath('/points');

    await restartApp({ path: '/notifications' });

    expect(await findControl(/^20 points expire/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Unread, 20 points/ })).toBeNull();
  });

  it('lists a campaign only while Campaigns is on', async () => {
    const member = await createSubscriber();
    const { title } = await createContent({ kind: 'campaign', title: randomUUID() });
    await openApp(member, '/notifications');
    await waitForText(title);

    await updateDocument(`users/${member.uid}`, { 'notifications.campaigns': false });

    await waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());
  });
});

describe('reminders', () => {
  async function openWithAllReminders() {
    const member = await createSubscriber();
    const child = await createLoggedChild(member.uid);
    const device = await openApp(member, '/settings');
    await waitForReminderPaths(device, ['/points', '/sleep', '/diapers']);
    return { device, child };
  }

  it('keeps only the points reminders when Reminders is turned off', async () => {
    const { device } = await openWithAllReminders();

    await setToggle('Reminders', false);

    await waitForReminderPaths(device, ['/points']);
  });

  it('cancels the reminders of a deleted child', async () => {
    const { device, child } = await openWithAllReminders();
    const now = new Date();

    await updateDocument(`children/${child.id}`, { deleted: true, updatedAt: now, syncedAt: now });

    await waitForReminderPaths(device, ['/points']);
  });

  it('cancels the reminders of a child whose share is revoked', async () => {
    const [owner, caregiver] = await Promise.all([createMember(), createSubscriber()]);
    const child = await createLoggedChild(owner.uid);
    await addCaregiver(child.id, caregiver.uid);
    const device = await openApp(caregiver, '/settings');
    await waitForReminderPaths(device, ['/points', '/sleep']);

    await callFunction(owner, 'removeCaregiver', { childId: child.id, caregiverId: caregiver.uid });

    await waitForReminderPaths(device, ['/points']);
  });
});

describe('sign-out', () => {
  it('clears the token and the reminders', async () => {
    const member = await createSubscriber();
    const device = await openApp(member, '/settings');
    await waitForStoredToken(member.uid, TEST_PUSH_TOKEN);
    await waitForReminderPaths(device, ['/points']);

    await signOut();

    expect((await readProfile(member.uid)).pushToken).toBeNull();
    expect(device.reminders.getScheduled()).toEqual([]);
  });

  it('finishes offline', async () => {
    const member = await createMember();
    const { connectivity } = await openApp(member, '/settings');
    await waitForStoredToken(member.uid, TEST_PUSH_TOKEN);
    connectivity.setOnline(false);

    await signOut();

    expect(screen).toHavePathname('/');
  });

  describe('offline', () => {
    async function openOffline() {
      const member = await createMember();
      const device = await openApp(member, '/settings');
      await waitForStoredToken(member.uid, TEST_PUSH_TOKEN);
      device.connectivity.setOnline(false);
      return device;
    }

    it('revokes the token at once', async () => {
      const { push } = await openOffline();

      await signOut();

      await waitFor(() => expect(push.revokeToken).toHaveBeenCalledTimes(1));
    });

    it('repeats a failed revocation on the next connection', async () => {
      const { connectivity, push } = await openOffline();
      push.revokeToken.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
      await signOut();
      expect(push.revokeToken).toHaveBeenCalledTimes(1);

      connectivity.setOnline(true);

      await waitFor(() => expect(push.revokeToken).toHaveBeenCalledTimes(2));
    });
  });
});
