import { randomUUID } from 'node:crypto';

import {
  createDevice,
  findControl,
  press,
  renderApp,
  screen,
  submitSignIn,
  waitFor,
  waitForText,
} from '../support/app';
import { createMemberWithTwins, findSwitcher } from '../support/app/children';
import { createMember, updateDocument, writeDocument } from '../support/backend';
import { createEntries, readEntries } from '../support/backendLog';

const PENDING_LABEL = 'Changes waiting to sync';

async function logWetDiaper(): Promise<void> {
  await press('Diaper');
  await press('Wet');
  await findControl('Undo');
}

/** Opens Home and logs one diaper for Haru while offline. */
async function queueEntry() {
  const twins = await createMemberWithTwins();
  const device = await renderApp({ member: twins.member });
  await findSwitcher('Haru');
  device.connectivity.setOnline(false);
  await logWetDiaper();
  return { ...twins, ...device };
}

/** Logs one diaper under an ID that another member's entry holds, which the rules refuse. */
async function logRefusedEntry() {
  const twins = await createMemberWithTwins();
  const entryId = randomUUID();
  await writeDocument(`logEntries/${entryId}`, { userId: randomUUID() });
  await renderApp({ member: twins.member, device: { ...createDevice(), createId: () => entryId } });
  await press('Diaper');
  await press('Wet');
  return { ...twins, entryId };
}

async function signOut(): Promise<void> {
  await press('Settings');
  await press('Sign out');
  await press('Yes, sign out');
  await findControl('Sign in');
}

async function waitForEntryCount(childId: string, expectedCount: number): Promise<void> {
  await waitFor(async () => expect(await readEntries(childId)).toHaveLength(expectedCount));
}

describe('the sync indicator', () => {
  it('stays hidden while an online save syncs', async () => {
    const { member } = await createMemberWithTwins();
    await renderApp({ member });

    await logWetDiaper();

    expect(screen.queryByRole('button', { name: PENDING_LABEL })).toBeNull();
  });

  it('explains an offline save until it has synced', async () => {
    const { connectivity } = await queueEntry();

    await press(PENDING_LABEL);
    await waitForText('1 change is waiting to sync');
    connectivity.setOnline(true);

    await waitForText('Everything is synced');
    expect(screen.queryByRole('button', { name: PENDING_LABEL })).toBeNull();
  });

  it('shows a short error for a refused write', async () => {
    await logRefusedEntry();

    expect(await screen.findByText('Couldn’t sync. It’s still on this phone.')).toBeVisible();
  });

  it('sends a refused entry again on Retry', async () => {
    const { member, haru, entryId } = await logRefusedEntry();
    await press('Some changes didn’t sync');
    await waitForText('1 change didn’t sync');
    // An older version of the member's own entry is one that the rules let the device replace.
    await createEntries(member.uid, haru.id, [
      { id: entryId, type: 'bath', startAt: 1, updatedAt: 1 },
    ]);

    await press('Retry');

    await waitForText('Everything is synced');
    expect(await readEntries(haru.id)).toMatchObject([{ diaperKind: 'wet' }]);
  });

  it('tells of entries dropped with a child that was deleted elsewhere', async () => {
    const { haru, connectivity } = await queueEntry();
    const now = new Date();
    await updateDocument(`children/${haru.id}`, { deleted: true, updatedAt: now, syncedAt: now });

    connectivity.setOnline(true);
    await press('Some entries weren’t kept');

    expect(await screen.findByText('1 entry wasn’t kept')).toBeVisible();
    expect(screen.getByText(/The profile for Haru was deleted/)).toBeVisible();
  });
});

describe('signing out with an unsynced entry', () => {
  it('warns first', async () => {
    await queueEntry();

    await press('Settings');
    await press('Sign out');

    expect(await screen.findByText('1 change hasn’t synced yet')).toBeVisible();
  });

  it('hides the outbox from the next account and sends it when its owner returns', async () => {
    const { member, haru, connectivity } = await queueEntry();
    await signOut();
    connectivity.setOnline(true);

    await press('Sign in');
    await submitSignIn(await createMember());
    await findControl('Add your baby');
    connectivity.setOnline(false);
    await waitForText('You’re offline');
    expect(screen.queryByRole('button', { name: PENDING_LABEL })).toBeNull();
    expect(await readEntries(haru.id)).toEqual([]);

    await signOut();
    connectivity.setOnline(true);
    await press('Sign in');
    await submitSignIn(member);
    await waitForEntryCount(haru.id, 1);
  });
});
