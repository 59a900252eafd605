import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import {
  createDevice,
  fillField,
  findControl,
  press,
  renderApp,
  restartApp,
  screen,
  submitSignIn,
  waitFor,
  waitForPath,
  waitForText,
} from '../support/app';
import { createMember, updateDocument } from '../support/backend';
import { createChild, createEntries, readEntries } from '../support/backendLog';

const BIRTH_DATE = '2026-09-01';

async function createParent() {
  const member = await createMember();
  const child = await createChild(member.uid, { name: 'Hana', birthDate: BIRTH_DATE });
  return { member, childId: child.id };
}

async function createTwinParent() {
  const parent = await createParent();
  const twin = await createChild(parent.member.uid, {
    name: 'Sora',
    birthDate: BIRTH_DATE,
    isActive: false,
  });
  return { ...parent, twinId: twin.id };
}

/** A device whose time changes only in `clock.advance`, so that durations are exact. */
function createFixedTimeDevice() {
  const device = createDevice();
  let now = Date.now();
  function advance(durationMs: number): void {
    now += durationMs;
    device.clock.advance(durationMs);
  }
  return { ...device, clock: { ...device.clock, getNow: () => now, advance } };
}

async function openGuestTimer() {
  return renderApp({ path: '/timer', device: createFixedTimeDevice() });
}

async function openMemberTimer(parent?: Awaited<ReturnType<typeof createParent>>) {
  const { member, childId } = parent ?? (await createParent());
  const path = `/timer?childId=${childId}`;
  const device = await renderApp({ member, path, device: createFixedTimeDevice() });
  await findControl(/Hana/);
  return { ...device, member, childId };
}

async function startSide(name: 'Left' | 'Right'): Promise<void> {
  await press(name);
  await screen.findByRole('button', { name, selected: true });
}

async function waitForEntries(childId: string, expected: object[]): Promise<void> {
  await waitFor(async () => expect(await readEntries(childId)).toMatchObject(expected));
}

async function saveGuestFeed(): Promise<void> {
  await startSide('Left');
  await press('Finish');
  await waitForText('Feed saved on this phone');
}

async function signInFromTimer(member: Parameters<typeof submitSignIn>[0]): Promise<void> {
  await press('Back');
  await press('Sign in');
  await submitSignIn(member);
  await waitForPath('/');
}

describe('Feeding timer', () => {
  it('check 8: saves both sides of a feed that spans an app kill', async () => {
    const { clock, childId } = await openMemberTimer();
    await startSide('Left');
    clock.advance(2 * MINUTE_MS);
    await startSide('Right');
    clock.advance(MINUTE_MS);

    await restartApp({ path: '/timer' });
    clock.advance(MINUTE_MS);
    await press('Finish');

    await waitForText(/^Last ended on: Right/);
    await waitForEntries(childId, [{ type: 'breast', leftSec: 120, rightSec: 120, lastSide: 'R' }]);
  });

  it('logs both breasts in 4 taps from Home', async () => {
    const { member, childId } = await createParent();
    await renderApp({ member });
    await findControl(/Switch child/);

    await press('Timer');
    await startSide('Left');
    await startSide('Right');
    await press('Finish');

    await waitForText('Feed saved');
    await waitForEntries(childId, [{ type: 'breast', lastSide: 'R' }]);
  });

  it('stops counting when the running side is tapped', async () => {
    const { clock } = await openGuestTimer();
    await startSide('Left');
    clock.advance(MINUTE_MS);

    await press('Left');
    await waitForText(/^Paused/);
    clock.advance(5 * MINUTE_MS);

    expect(screen.getAllByRole('timer', { name: '1:00' })).toHaveLength(2);
  });

  it('keeps the timer when the discard question is declined', async () => {
    await openGuestTimer();
    await startSide('Left');

    await press('Discard');
    await press('Keep timing');

    expect(await findControl('Left')).toBeSelected();
  });

  it('saves nothing when a feed is discarded', async () => {
    await openGuestTimer();
    await startSide('Left');

    await press('Discard');
    await press('Discard feed');

    await waitForText('Tap a side to start');
    expect(screen.queryByText(/^Last ended on/)).toBeNull();
  });

  it('keeps the timer when the save fails', async () => {
    const { storage } = await openMemberTimer();
    await startSide('Left');
    storage.setFull(true);

    await press('Finish');

    await waitForText(/^Couldn’t save on this phone/);
    expect(await findControl('Left')).toBeSelected();
  });

  it('saves one entry when the app is killed before Finish removes the timer', async () => {
    const { member, childId } = await createParent();
    const device = createFixedTimeDevice();
    const { removeItem } = device.storage;
    await renderApp({ member, path: '/timer', device });
    await findControl(/Hana/);
    await startSide('Left');
    device.storage.removeItem = (key) =>
      key.endsWith('/feedingTimers') ? new Promise(() => {}) : removeItem(key);
    await press('Finish');
    await waitForEntries(childId, [{ lastSide: 'L' }]);
    device.storage.removeItem = removeItem;

    await restartApp({ path: '/timer' });
    await startSide('Right');
    await press('Finish');

    await waitForEntries(childId, [{ lastSide: 'R' }]);
  });
});

describe('A feed over 90 minutes', () => {
  async function finishLongFeed() {
    const app = await openMemberTimer();
    await startSide('Left');
    app.clock.advance(91 * MINUTE_MS);
    await press('Finish');
    return app;
  }

  it('saves the measured time when confirmed', async () => {
    const { childId } = await finishLongFeed();

    await press('Save');

    await waitForEntries(childId, [{ leftSec: 91 * 60, rightSec: 0 }]);
  });

  it('saves the corrected minutes', async () => {
    const { childId } = await finishLongFeed();

    await fillField('Left (minutes)', '12');
    await press('Save');

    await waitForEntries(childId, [{ leftSec: 12 * 60, rightSec: 0 }]);
  });
});

describe('Last side', () => {
  it('shows a breastfeed logged on another device', async () => {
    const { member, childId, clock } = await openMemberTimer();
    const endAt = clock.getNow() - 130 * MINUTE_MS;

    await createEntries(member.uid, childId, [
      {
        type: 'breast',
        startAt: endAt - MINUTE_MS,
        endAt,
        leftSec: 60,
        rightSec: 0,
        lastSide: 'L',
      },
    ]);

    expect(await screen.findByText('Last ended on: Left, 2h 10m ago')).toBeOnTheScreen();
  });

  it('returns to the previous feed after Undo', async () => {
    const { clock } = await openMemberTimer();
    await startSide('Left');
    await press('Finish');
    await waitForText('Feed saved');
    clock.advance(MINUTE_MS);
    await startSide('Right');
    await press('Finish');
    await waitForText(/^Last ended on: Right/);

    await press('Undo');

    expect(await screen.findByText(/^Last ended on: Left/)).toBeOnTheScreen();
  });

  it('survives an app kill for a guest', async () => {
    await openGuestTimer();
    await saveGuestFeed();

    await restartApp({ path: '/timer' });

    expect(await screen.findByText(/^Last ended on: Left/)).toBeOnTheScreen();
  });
});

describe('Accounts', () => {
  it('continues a guest’s timer after sign-in and saves it to the child', async () => {
    const { member, childId } = await createParent();
    const { clock } = await openGuestTimer();
    await startSide('Left');
    clock.advance(3 * MINUTE_MS);

    await signInFromTimer(member);
    await waitForText('Hana');
    await press(/Feeding · Left/);
    await press('Finish');

    await waitForEntries(childId, [{ leftSec: 180 }]);
  });

  it('adds a guest’s feeds to the child’s log on request', async () => {
    const { member, childId } = await createParent();
    await openGuestTimer();
    await saveGuestFeed();
    await signInFromTimer(member);

    await press('Add to Hana’s log');

    await waitForEntries(childId, [{ type: 'breast', lastSide: 'L' }]);
  });

  it('deletes a guest’s feeds when the offer is declined', async () => {
    const { member } = await createParent();
    const { storage } = await openGuestTimer();
    await saveGuestFeed();
    await signInFromTimer(member);

    await press('Don’t add');
    await press('Delete');

    await waitFor(() => expect(storage.findKeys('leftSec')).toEqual([]));
  });

  it('continues a member’s timer when they sign in again', async () => {
    const { member, childId, clock } = await openMemberTimer();
    await startSide('Left');
    clock.advance(3 * MINUTE_MS);
    await press('Back');
    await press('Settings');
    await press('Sign out');
    await waitForText('A timed feed isn’t in the log yet');
    await press('Yes, sign out');
    await waitForPath('/');

    await press('Sign in');
    await submitSignIn(member);
    await press(/Feeding · Left/);
    await press('Finish');

    await waitForEntries(childId, [{ leftSec: 180 }]);
  });

  it('hides the timer of a member without a child after sign-out', async () => {
    await renderApp({ member: await createMember(), path: '/timer' });
    await startSide('Left');
    await press('Back');

    await press('Settings');
    await press('Sign out');
    await press('Yes, sign out');

    await findControl('Sign in');
    expect(screen.queryByText(/^Feeding ·/)).toBeNull();
  });
});

describe('Running bars', () => {
  it('opens the timer of the twin whose bar is tapped', async () => {
    const parent = await createTwinParent();
    await openMemberTimer(parent);
    await startSide('Left');
    await restartApp({ path: `/timer?childId=${parent.twinId}` });
    await findControl(/Sora/);
    await startSide('Right');
    await press('Back');

    await press(/Feeding · Left/);
    await press('Finish');

    await waitForEntries(parent.childId, [{ lastSide: 'L' }]);
  });

  it('stops the timer of a child who is deleted on another device', async () => {
    const { childId, storage } = await openMemberTimer();
    await startSide('Left');

    await updateDocument(`children/${childId}`, { deleted: true, updatedAt: new Date() });

    await waitFor(() => expect(storage.findKeys('elapsedMs')).toEqual([]));
  });

  async function openTabWithSleep(elapsedMs: number) {
    const { member, childId } = await createParent();
    await createEntries(member.uid, childId, [{ type: 'sleep', startAt: Date.now() - elapsedMs }]);
    await renderApp({ member, path: '/rewards' });
    return childId;
  }

  it('ends an open sleep with Wake', async () => {
    const childId = await openTabWithSleep(HOUR_MS);

    await press('Wake');

    await waitFor(async () => expect((await readEntries(childId))[0]?.endAt).toBeTruthy());
  });

  it('asks for the end of a sleep that is open for 16 hours', async () => {
    await openTabWithSleep(17 * HOUR_MS);

    await press('Set end');

    expect(await findControl('Save')).toBeOnTheScreen();
  });
});
