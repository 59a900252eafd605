import { router } from 'expo-router';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { readStoredInvite } from '@/services/caregivers';
import { listEntries } from '@/services/care/entryQueries';
import { createRuntime } from '@/services/runtime';

import storedValues from '../fixtures/v1/storage.json';
import { createDevice, press, renderApp, screen, waitForText } from '../support/app';
import { findSwitcher } from '../support/app/children';
import type { Device } from '../support/app/device';
import { connectFirebase, disconnectFirebase } from '../support/app/firebase';
import { createMember } from '../support/backend';
import { FIXTURE_UID, findFixtureDocument } from '../support/fixtures';

const FIXTURE_NOW = Date.parse('2027-01-11T05:55+09:00');
const CHILD_ID = findFixtureDocument('children').id;

/** Stores the fixture as the data of `uid`. A `corruptText` replaces every value. */
async function storeFixture({ storage }: Device, uid: string, corruptText?: string) {
  const replaceUid = (text: string) => text.replaceAll(FIXTURE_UID, uid);
  const rows = Object.entries(storedValues).map(([key, value]) => ({
    key: replaceUid(key),
    text: corruptText ?? replaceUid(JSON.stringify(value)),
  }));
  for (const { key, text } of rows) await storage.setItem(key, text);
  return rows.map(({ key }) => key);
}

/** A device on which Firebase Auth holds a new member, with a child named Aki. */
async function createSignedInDevice() {
  const { uid, email, password } = await createMember({
    child: { name: 'Aki', birthDate: '2026-08-31' },
  });
  const device = createDevice();
  const firebase = connectFirebase(device);
  await signInWithEmailAndPassword(firebase.auth, email, password);
  await disconnectFirebase(firebase);
  return { device, uid };
}

describe('the storage of version 1', () => {
  it('restores the session, the log, the outbox and the timers', async () => {
    const device = createDevice();
    device.clock.setNow(FIXTURE_NOW);
    await storeFixture(device, FIXTURE_UID);
    const firebase = connectFirebase(device);
    const { restore, session, preferences, care, feedingTimers } = createRuntime({
      ...device,
      firebase,
    });

    await restore();
    await disconnectFirebase(firebase);

    const { replica, ...careState } = care.store.getState();
    await replica?.getLog(CHILD_ID).loadStoredDays();
    const range = { startAt: Date.parse('2026-12-01'), endAt: FIXTURE_NOW };
    expect(replica && listEntries(replica, CHILD_ID, range)).toMatchObject([
      { weightKg: 12.4 },
      { type: 'bath' },
      { amountMl: 140 },
      { diaperKind: 'wet' },
    ]);
    expect(replica?.getLog(CHILD_ID).needsBackfill()).toBe(false);
    expect(careState).toMatchObject({
      activeChild: { name: 'Haruka' },
      pendingCount: 2,
      unreadableCount: 0,
      revokedShares: [{ childName: 'Sora' }],
    });
    expect(session.store.getState().profile).toMatchObject({ nickname: 'Hana', pointBalance: 120 });
    expect(preferences.store.getState().theme).toBe('dark');
    expect(feedingTimers.store.getState()).toMatchObject({
      timers: { [CHILD_ID]: { side: 'L', isRunning: true } },
      guestFeeds: [{ rightSec: 600 }],
    });
    expect(await readStoredInvite(device.storage, FIXTURE_UID, CHILD_ID)).not.toBeNull();
  });

  it('shows its stored copies offline', async () => {
    const { device, uid } = await createSignedInDevice();
    device.clock.setNow(FIXTURE_NOW);
    device.connectivity.setOnline(false);
    const keys = await storeFixture(device, uid);
    const queryKeys = keys.filter((key) => key.includes('/query-'));
    await renderApp({ device });

    for (const [path, expectedText] of [
      ['/prizes/fixture-prize', 'Towel set'],
      ['/points', /\+1,000/],
      [`/orders/${findFixtureDocument('orders').id}`, /Hanako Sato/],
      ['/diapers', /Dakko Pants XXL/],
      ['/content/fixture-campaign', 'Every pack earns twice.'],
      ['/chat/24+', 'Hello from Sapporo'],
      ['/chat/blocked', 'Mio'],
      ['/import', /1 entry/],
      ['/account/delete', /1 order/],
      ['/map', /famil/],
    ] as const) {
      router.navigate(path);
      await screen.findAllByText(expectedText);
      router.back();
    }

    // A stored query that fails its schema is removed.
    expect(await device.storage.getAllKeys()).toEqual(expect.arrayContaining(queryKeys));
  });
});

describe('a storage in which every value is corrupt', () => {
  async function openCorruptStorage(corruptText: string) {
    const { device, uid } = await createSignedInDevice();
    await storeFixture(device, uid, corruptText);
    return renderApp({ device });
  }

  it.each(['[{"id', '{"unknown":1}'])('loads the account again after %s', async (corruptText) => {
    await openCorruptStorage(corruptText);

    expect(await findSwitcher('Aki')).toBeVisible();
  });

  it('reports the outbox records, and removes them only on request', async () => {
    const { storage } = await openCorruptStorage('[null]');
    await press('Some changes didn’t sync');
    await waitForText('2 changes on this phone can’t be read');
    expect(storage.findKeys('/outbox/')).toHaveLength(2);

    await press('Remove damaged data');

    await waitForText('Everything is synced');
    expect(storage.findKeys('/outbox/')).toEqual([]);
  });
});
