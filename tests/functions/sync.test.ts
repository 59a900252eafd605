import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/region';
import { ALL_TIME } from '@/domain/sync/days';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { createFirestoreRemote } from '@/services/care/firestoreRemote';

import { connectEmulators } from '../../dev/connectEmulators';
import { FIREBASE_OPTIONS, TEST_PORTS } from '../../dev/emulatorConfig';
import { createMember, EMULATOR_HOST, updateDocument } from '../support/backend';
import { callFunction } from '../support/backendCallables';
import { addCaregiver } from '../support/backendCaregivers';
import { createChild, createEntries, readEntries } from '../support/backendLog';
import { type CareDevice, createCareDevice } from '../support/careDevice';
import { enableListenerRetry } from '../support/listenerRetry';
import { waitUntil } from '../support/waitUntil';

// The SDK logs a warning for each denied write.
setLogLevel('error');
enableListenerRetry();

const cleanupTasks: (() => Promise<void>)[] = [];
afterEach(() => Promise.all(cleanupTasks.splice(0).map((cleanUp) => cleanUp())));

async function createFamily() {
  const member = await createMember();
  return { member, childId: (await createChild(member.uid)).id };
}

/** A signed-in device that has pulled the member's children. */
async function connectDevice({ uid, email, password }: Awaited<ReturnType<typeof createMember>>) {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  const firebase = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  connectEmulators(firebase, EMULATOR_HOST, TEST_PORTS);
  await signInWithEmailAndPassword(firebase.auth, email, password);
  const device = createCareDevice({
    uid,
    createRemote: ({ clock }) => createFirestoreRemote({ firebase, clock }, uid),
  });
  cleanupTasks.push(() => {
    device.getEngine().close();
    return deleteApp(app);
  });
  await device.restart();
  device.setOnline(true);
  await waitUntil(() => expect(device.getEngine().replica.isLoaded()).toBe(true));
  return device;
}

const waitUntilSent = (device: CareDevice) =>
  waitUntil(() => expect(device.getPendingCount()).toBe(0));

const createBaths = (count: number) =>
  Array.from({ length: count }, () => ({ type: 'bath' as const, startAt: Date.now() }));

it("shows each device the other's entries live", async () => {
  const { member, childId } = await createFamily();
  const devices = [await connectDevice(member), await connectDevice(member)];

  await Promise.all(devices.map((device) => device.addEntry(childId)));

  await waitUntil(() =>
    expect(devices.map((device) => device.listEntries(childId).length)).toEqual([2, 2]),
  );
});

it('sends a child added offline ahead of its entries', async () => {
  const device = await connectDevice(await createMember());
  device.setOnline(false);
  const fields = { name: 'Aki', birthDate: '2026-08-31', dueDate: null, sex: 'f' } as const;
  const child = await device.run(({ addChild }) => addChild(fields));
  const entry = await device.addEntry(child.id);

  device.setOnline(true);
  await waitUntilSent(device);

  expect(await readEntries(child.id)).toMatchObject([{ id: entry.id }]);
});

it('keeps an entry deleted when an earlier offline edit arrives later', async () => {
  const { member, childId } = await createFamily();
  const device = await connectDevice(member);
  const entry = await device.addEntry(childId);
  await waitUntilSent(device);
  device.setOnline(false);
  await device.run(({ updateEntry }) => updateEntry(entry, { note: 'Edited offline' }));
  const tombstone = { ...entry, deleted: true, updatedAt: Date.now() + MINUTE_MS };
  await createEntries(member.uid, childId, [tombstone]);

  device.setOnline(true);
  await waitUntilSent(device);

  expect(await readEntries(childId)).toEqual([tombstone]);
  expect(device.listEntries(childId)).toEqual([]);
});

it.each([
  ['online', true],
  ['offline', false],
])('syncs an entry after the clock went 1 day fast while %s', async (_name, isOnline) => {
  const { member, childId } = await createFamily();
  const device = await connectDevice(member);
  await device.addEntry(childId);
  await waitUntilSent(device);
  device.setOnline(isOnline);
  device.state.clockErrorMs = DAY_MS;

  await device.addEntry(childId);
  device.setOnline(true);
  await waitUntilSent(device);

  expect(await readEntries(childId)).toHaveLength(2);
});

it("drops a deleted twin's queued entries with a notice, and syncs the other twin's", async () => {
  const { member, childId } = await createFamily();
  const twin = await createChild(member.uid, { name: 'Aki' });
  const device = await connectDevice(member);
  device.setOnline(false);
  for (const id of [twin.id, twin.id, twin.id, childId]) await device.addEntry(id);
  await updateDocument(`children/${twin.id}`, { deleted: true, updatedAt: new Date() });

  device.setOnline(true);
  await waitUntilSent(device);

  expect(device.getEngine().replica.getDroppedNotice()).toEqual({
    childName: 'Aki',
    entryCount: 3,
  });
  expect(await readEntries(childId)).toHaveLength(1);
});

describe('a refused entry', () => {
  async function createRefusedEntry() {
    const { member, childId } = await createFamily();
    const device = await connectDevice(member);
    const entry = await device.addEntry(childId, { type: 'milk', amountMl: 5000 });
    await waitUntil(() => expect(device.getEngine().countRefused()).toBe(1));
    return { device, childId, entry };
  }

  it('does not block a later entry', async () => {
    const { device, childId } = await createRefusedEntry();

    const { id } = await device.addEntry(childId);

    await waitUntil(async () => expect(await readEntries(childId)).toMatchObject([{ id }]));
  });

  it('leaves the outbox when it is deleted', async () => {
    const { device, entry } = await createRefusedEntry();

    await device.run(({ deleteEntry }) => deleteEntry(entry));

    await waitUntil(() => expect(device.getPendingCount()).toBe(0));
  });
});

it('receives more changes than one page holds', async () => {
  const { member, childId } = await createFamily();
  const device = await connectDevice(member);
  const log = device.getEngine().replica.getLog(childId);
  await waitUntil(() => expect(log.getProgress().firstCompleteDay).toBe(log.firstStoredDay));

  await createEntries(member.uid, childId, createBaths(300));

  await waitUntil(() => expect(device.listEntries(childId).length).toBe(300));
});

it("removes a deleted child's entries on the server", async () => {
  const { member, childId } = await createFamily();
  await createEntries(member.uid, childId, createBaths(2));
  const device = await connectDevice(member);

  await device.run(({ deleteChild }) => deleteChild(childId));

  await waitUntil(async () => expect(await readEntries(childId)).toEqual([]));
});

describe('a shared child', () => {
  async function createSharedChild() {
    const { member: owner, childId } = await createFamily();
    const caregiver = await createMember();
    await addCaregiver(childId, caregiver.uid);
    const revokeCaregiver = () =>
      callFunction(owner, 'removeCaregiver', { childId, caregiverId: caregiver.uid });
    return { owner, caregiver, childId, revokeCaregiver };
  }

  const waitForEntries = (device: CareDevice, childId: string, expected: object[]) =>
    waitUntil(() => expect(device.listEntries(childId)).toMatchObject(expected));

  it('lets one parent start a sleep and the other end it offline', async () => {
    const { owner, caregiver, childId } = await createSharedChild();
    const [ownerDevice, caregiverDevice] = await Promise.all([
      connectDevice(owner),
      connectDevice(caregiver),
    ]);
    const sleep = await ownerDevice.addEntry(childId, { type: 'sleep' });
    await waitForEntries(caregiverDevice, childId, [{ id: sleep.id }]);
    const endAt = sleep.startAt + MINUTE_MS;
    caregiverDevice.setOnline(false);

    await caregiverDevice.run(({ updateEntry }) => updateEntry(sleep, { endAt }));
    caregiverDevice.setOnline(true);

    await waitForEntries(ownerDevice, childId, [{ id: sleep.id, endAt, userId: caregiver.uid }]);
  });

  it('gives a new device only the winners, wherever the other versions are', async () => {
    const { owner, caregiver, childId } = await createSharedChild();
    const [corrected, reverted] = await createEntries(owner.uid, childId, createBaths(40));
    await createEntries(caregiver.uid, childId, [
      { type: 'bath', startAt: Date.now() - 300 * DAY_MS, supersedesEntryId: corrected!.id },
      {
        type: 'bath',
        startAt: Date.now() - 400 * DAY_MS,
        supersedesEntryId: reverted!.id,
        updatedAt: 1,
      },
    ]);

    const device = await connectDevice(caregiver);

    await waitUntil(() => expect(device.listEntries(childId)).toHaveLength(39));
    const { reader } = device.getEngine();
    const oldEntries = await reader.readEntries(childId, {
      ...ALL_TIME,
      endAt: Date.now() - DAY_MS,
    });
    expect(oldEntries).toMatchObject([{ id: corrected!.id }]);
    expect(await reader.findFirstEntryAt(childId)).toBe(oldEntries[0]?.startAt);
  });

  it("clears a revoked caregiver's listening device", async () => {
    const { owner, caregiver, childId, revokeCaregiver } = await createSharedChild();
    await createEntries(owner.uid, childId, createBaths(1));
    const device = await connectDevice(caregiver);
    await waitForEntries(device, childId, [{ type: 'bath' }]);

    await revokeCaregiver();

    await waitUntil(() => expect(device.listKeys(`/log/${childId}`)).toEqual([]));
    expect(device.getChildren()).toEqual([]);
  });

  it("keeps a revoked caregiver's unsynced entry, and syncs their own child", async () => {
    const { caregiver, childId, revokeCaregiver } = await createSharedChild();
    const ownChild = await createChild(caregiver.uid);
    const device = await connectDevice(caregiver);
    device.setOnline(false);
    const entry = await device.addEntry(childId);
    await device.addEntry(ownChild.id);
    await revokeCaregiver();

    device.setOnline(true);

    await waitUntil(async () => expect(await readEntries(ownChild.id)).toHaveLength(1));
    await waitUntil(() =>
      expect(device.getEngine().replica.getRevokedShares()).toEqual([
        { childId, childName: 'Haru', entries: [entry] },
      ]),
    );
  });

  it("shows the owner a revoked caregiver's entry without its author", async () => {
    const { owner, caregiver, childId, revokeCaregiver } = await createSharedChild();
    await createEntries(caregiver.uid, childId, createBaths(1));
    const device = await connectDevice(owner);
    await waitForEntries(device, childId, [{ userId: caregiver.uid }]);

    await revokeCaregiver();

    await waitForEntries(device, childId, [{ userId: owner.uid, isAuthorRemoved: true }]);
  });
});
