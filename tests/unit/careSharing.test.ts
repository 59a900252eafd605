import type { LogEntry } from '@/domain/log/schemas';
import { isOpenSleep } from '@/domain/log/sleep';
import { isWeight } from '@/domain/sync/days';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { listPinnedEntries } from '@/services/care/entryQueries';

import type { CareDevice } from '../support/careDevice';
import { CAREGIVER_ID, createMemoryServer, OWNER_ID, waitUntilIdle } from '../support/memoryServer';

/** A shared child with one entry of the owner, and a device for each member. */
async function createFamily(fields: Partial<LogEntry> = {}, daysAgo = 0) {
  const server = createMemoryServer();
  const childId = server.writeChild({ caregiverIds: [CAREGIVER_ID] }).id;
  const entry = server.writeEntry({ childId, ...fields }, server.state.now - daysAgo * DAY_MS);
  const owner = await server.connectDevice();
  const caregiver = await server.connectDevice(CAREGIVER_ID);
  server.state.now += HOUR_MS;
  return { server, childId, entry, owner, caregiver };
}

async function editEntry(device: CareDevice, entry: LogEntry, changes: Partial<LogEntry>) {
  await device.run(({ updateEntry }) => updateEntry(entry, changes));
  await waitUntilIdle();
}

async function reconnect(device: CareDevice): Promise<void> {
  device.setOnline(true);
  await waitUntilIdle();
}

const listPinned = (device: CareDevice, childId: string) =>
  listPinnedEntries(device.getEngine().replica, childId);
const getRevokedShares = (device: CareDevice) => device.getEngine().replica.getRevokedShares();

describe("a change of the other member's entry", () => {
  it('leaves the first version as it is', async () => {
    const { server, childId, entry, caregiver } = await createFamily();

    await editEntry(caregiver, entry, { note: 'Warm' });

    expect(server.listEntries(childId)).toHaveLength(2);
    expect(server.listEntries(childId)).toContainEqual(entry);
  });

  it('shows one entry with the same ID and its new author after a restart', async () => {
    const { childId, entry, owner, caregiver } = await createFamily();

    await editEntry(caregiver, entry, { note: 'Warm' });
    await owner.restartOffline();

    expect(owner.listEntries(childId)).toMatchObject([
      { id: entry.id, note: 'Warm', userId: CAREGIVER_ID },
    ]);
  });

  it('loses to a later change that synced first', async () => {
    const { server, childId, entry, owner, caregiver } = await createFamily();
    caregiver.setOnline(false);
    await editEntry(caregiver, entry, { note: 'Earlier' });
    server.state.now += 1;
    await editEntry(owner, entry, { note: 'Later' });

    await reconnect(caregiver);

    expect(caregiver.listEntries(childId)).toMatchObject([{ note: 'Later' }]);
  });

  it('has the same winner on both devices when the stamps tie', async () => {
    const { childId, entry, owner, caregiver } = await createFamily();
    const devices = [owner, caregiver];
    for (const device of devices) device.setOnline(false);
    for (const device of devices) await editEntry(device, entry, { note: device.getEngine().uid });

    await Promise.all(devices.map(reconnect));

    expect(caregiver.listEntries(childId)).toEqual(owner.listEntries(childId));
  });

  it('can be a deletion that is undone', async () => {
    const { childId, entry, owner, caregiver } = await createFamily({ note: 'Warm' });
    await caregiver.run(({ deleteEntry }) => deleteEntry(entry));
    await waitUntilIdle();

    await caregiver.run(({ restoreEntry }) => restoreEntry(entry));
    await waitUntilIdle();

    expect(owner.listEntries(childId)).toMatchObject([{ id: entry.id, note: 'Warm' }]);
  });

  it('can be a move to a sibling', async () => {
    const { server, childId, entry, caregiver } = await createFamily();
    const siblingId = server.writeChild({ caregiverIds: [CAREGIVER_ID] }).id;
    await waitUntilIdle();

    await editEntry(caregiver, entry, { childId: siblingId });

    expect([childId, siblingId].map((id) => server.listLiveEntries(id).length)).toEqual([0, 1]);
  });

  it('unpins an ended sleep', async () => {
    const { childId, entry, owner, caregiver } = await createFamily({ type: 'sleep' }, 40);

    await editEntry(caregiver, entry, { endAt: entry.startAt + HOUR_MS });
    await owner.restartOffline();

    expect(listPinned(owner, childId).filter(isOpenSleep)).toEqual([]);
  });

  it('gives a new device the weight before a deleted one', async () => {
    const { server, childId, entry, caregiver } = await createFamily({ type: 'weight' }, 300);
    const earlier = server.writeEntry({ childId, type: 'weight' }, entry.startAt - DAY_MS);
    await caregiver.run(({ deleteEntry }) => deleteEntry(entry));
    await waitUntilIdle();

    const device = await server.connectDevice();
    await device.restartOffline();

    expect(listPinned(device, childId).filter(isWeight)).toEqual([earlier]);
  });

  it('hides a late loser whose winner has left the stored months', async () => {
    const { server, childId, entry, owner, caregiver } = await createFamily();
    caregiver.setOnline(false);
    await editEntry(caregiver, entry, { note: 'Earlier' });
    server.state.now += 1;
    await editEntry(owner, entry, { startAt: entry.startAt - 300 * DAY_MS });

    await reconnect(caregiver);

    expect([owner, caregiver].map((device) => device.listEntries(childId, 1))).toEqual([[], []]);
  });
});

describe('a shared child', () => {
  it("is selected without a change of any of the caregiver's children", async () => {
    const { server, childId, caregiver } = await createFamily();
    const ownChild = server.writeChild({ userId: CAREGIVER_ID });
    await waitUntilIdle();
    caregiver.setOnline(false);

    await caregiver.run(({ selectChild }) => selectChild(ownChild.id));
    await caregiver.run(({ selectChild }) => selectChild(childId));

    expect(caregiver.getPendingCount()).toBe(0);
  });

  it('cannot be edited by a caregiver', async () => {
    const { childId, caregiver } = await createFamily();

    const update = caregiver.run(({ updateChild }) => updateChild(childId, { name: 'Aki' }));

    await expect(update).rejects.toMatchObject({ reason: 'childNotFound' });
  });

  it('stays revoked when the owner pushes an edit from before the revocation', async () => {
    const { server, childId, owner } = await createFamily();
    owner.setOnline(false);
    await owner.run(({ updateChild }) => updateChild(childId, { name: 'Aki' }));
    server.revokeCaregiver(childId);

    await reconnect(owner);

    expect(server.children.get(childId)).toMatchObject({ name: 'Aki', caregiverIds: [] });
  });
});

describe('the end of access', () => {
  async function revokeWithUnsyncedEntry() {
    const family = await createFamily();
    const { server, childId, caregiver } = family;
    caregiver.setOnline(false);
    const unsyncedEntry = await caregiver.addEntry(childId);
    server.revokeCaregiver(childId);
    await reconnect(caregiver);
    return { ...family, unsyncedEntry };
  }

  it('removes the child and its log from the device', async () => {
    const { caregiver } = await revokeWithUnsyncedEntry();

    await caregiver.restartOffline();

    expect(caregiver.getChildren()).toEqual([]);
    expect(caregiver.listKeys('/log/')).toEqual([]);
  });

  it('keeps the unsynced entries across a restart', async () => {
    const { childId, caregiver, unsyncedEntry } = await revokeWithUnsyncedEntry();

    await caregiver.restartOffline();

    expect(getRevokedShares(caregiver)).toEqual([
      { childId, childName: 'Haru', entries: [unsyncedEntry] },
    ]);
  });

  it('keeps the unsynced entries across a sign-out', async () => {
    const { childId, caregiver, unsyncedEntry } = await revokeWithUnsyncedEntry();
    for (const key of caregiver.listKeys('')) {
      if (!key.includes('/outbox/')) caregiver.values.delete(key);
    }

    await caregiver.restart();
    await waitUntilIdle();

    expect(getRevokedShares(caregiver)).toMatchObject([{ childId, entries: [unsyncedEntry] }]);
  });

  it('discards the unsynced entries when it is dismissed', async () => {
    const { childId, caregiver } = await revokeWithUnsyncedEntry();

    await caregiver.getEngine().replica.dismissRevokedShare(childId);
    await caregiver.restart();
    await waitUntilIdle();

    expect(getRevokedShares(caregiver)).toEqual([]);
    expect(caregiver.getPendingCount()).toBe(0);
  });

  it("follows the owner's deletion of the child", async () => {
    const { childId, owner, caregiver } = await createFamily();

    await owner.run(({ deleteChild }) => deleteChild(childId));
    await waitUntilIdle();

    expect(getRevokedShares(caregiver)).toEqual([{ childId, childName: 'Haru', entries: [] }]);
  });

  it('does not stop the pull of another child', async () => {
    const { server, childId, caregiver } = await createFamily();
    const ownChildId = server.writeChild({ userId: CAREGIVER_ID }).id;
    await waitUntilIdle();
    server.revokeCaregiver(childId);
    await waitUntilIdle();

    server.writeEntry({ childId: ownChildId, userId: CAREGIVER_ID });
    await waitUntilIdle();

    expect(caregiver.listEntries(ownChildId)).toHaveLength(1);
  });

  it("removes the author from the owner's stored copy", async () => {
    const { server, childId, owner } = await createFamily({ userId: CAREGIVER_ID });

    server.revokeCaregiver(childId);
    await waitUntilIdle();
    await owner.restartOffline();

    expect(owner.listEntries(childId)).toMatchObject([{ userId: OWNER_ID, isAuthorRemoved: true }]);
  });

  it('lets a caregiver who is invited again edit an entry that passed to the owner', async () => {
    const { server, childId, entry, caregiver } = await createFamily({ userId: CAREGIVER_ID });
    caregiver.setOnline(false);
    await editEntry(caregiver, entry, { note: 'Warm' });
    server.revokeCaregiver(childId);
    server.inviteCaregiver(childId);

    await reconnect(caregiver);

    expect(server.listLiveEntries(childId)).toMatchObject([{ id: entry.id, note: 'Warm' }]);
  });
});

describe('flushChild', () => {
  it('resolves once the server has the entries', async () => {
    const { server, childId, caregiver } = await createFamily();
    await caregiver.addEntry(childId);

    await caregiver.getEngine().flushChild(childId);

    expect(server.listLiveEntries(childId)).toHaveLength(2);
  });

  it('rejects offline with an unsynced entry', async () => {
    const { childId, caregiver } = await createFamily();
    caregiver.setOnline(false);
    await caregiver.addEntry(childId);

    await expect(caregiver.getEngine().flushChild(childId)).rejects.toMatchObject({
      reason: 'offline',
    });
  });
});
