import type { LogEntry } from '@/domain/log/schemas';
import { DAY_MS } from '@/domain/time/durations';
import type { EditActions } from '@/services/care/actions';

import type { CareDevice } from '../support/careDevice';
import { CAREGIVER_ID, createMemoryServer, waitUntilIdle } from '../support/memoryServer';

const OUTBOX_PREFIX = 'dakko/v1/member/outbox/';
const CORRUPT_TEXTS = ['[{"id', '{"unknown":1}', '[null]'];

/** A synced device with twins, and three days of entries for the first. */
async function connectFamily() {
  const server = createMemoryServer();
  const childId = server.writeChild().id;
  const siblingId = server.writeChild({ name: 'Aki', isActive: false }).id;
  const entry = server.writeEntry({ childId });
  for (const daysAgo of [1, 2]) server.writeEntry({ childId }, server.state.now - daysAgo * DAY_MS);
  return { server, childId, siblingId, entry, device: await server.connectDevice() };
}

async function reconnect(device: CareDevice): Promise<void> {
  device.setOnline(true);
  await waitUntilIdle();
}

describe.each(CORRUPT_TEXTS)('storage that holds %s', (corruptText) => {
  it.each(['children', 'selectedChild', 'revokedShares', 'clockOffset', 'progress', 'day/'])(
    'under %s loses neither a synced nor an unsynced entry',
    async (name) => {
      const { server, childId, device } = await connectFamily();
      device.setOnline(false);
      await device.addEntry(childId);
      const keys = device.listKeys(`/${name}`);
      for (const key of keys.length > 0 ? keys : [`dakko/v1/member/${name}`]) {
        device.values.set(key, corruptText);
      }

      await device.restart();
      await reconnect(device);

      expect(server.listLiveEntries(childId)).toHaveLength(4);
      expect(device.listEntries(childId)).toEqual(server.listLiveEntries(childId));
    },
  );

  it('in an outbox record keeps and reports it, and sends the others', async () => {
    const { server, childId, device } = await connectFamily();
    device.values.set(`${OUTBOX_PREFIX}1`, corruptText);
    await device.restart();

    await device.addEntry(childId);
    await waitUntilIdle();

    expect(server.listLiveEntries(childId)).toHaveLength(4);
    expect(device.values.get(`${OUTBOX_PREFIX}1`)).toBe(corruptText);
    expect(device.getEngine().replica.outbox.countUnreadable()).toBe(1);
  });
});

it('discards only the unreadable outbox records', async () => {
  const { childId, device } = await connectFamily();
  device.values.set(`${OUTBOX_PREFIX}1`, '');
  await device.restartOffline();
  await device.addEntry(childId);

  await device.getEngine().replica.outbox.discardUnreadable();

  expect(device.listKeys(OUTBOX_PREFIX)).toEqual([`${OUTBOX_PREFIX}2`]);
});

it('keeps every new change beside an outbox key without a sequence', async () => {
  const { childId, device } = await connectFamily();
  device.values.set(`${OUTBOX_PREFIX}unknown`, '[]');
  await device.restartOffline();

  await device.addEntry(childId);
  await device.addEntry(childId);
  await device.restart();

  expect(device.getPendingCount()).toBe(2);
});

describe('a full storage', () => {
  type Subjects = { childId: string; siblingId: string; entry: LogEntry };
  const newChild = { name: 'Sora', birthDate: '2026-12-01', dueDate: null, sex: 'f' } as const;
  const edits: Record<string, (actions: EditActions, subjects: Subjects) => Promise<unknown>> = {
    addChild: (actions) => actions.addChild(newChild),
    updateChild: (actions, { childId }) => actions.updateChild(childId, { name: 'Sora' }),
    deleteChild: (actions, { childId }) => actions.deleteChild(childId),
    selectChild: (actions, { siblingId }) => actions.selectChild(siblingId),
    updateEntry: (actions, { entry }) => actions.updateEntry(entry, { note: 'Warm' }),
    moveEntry: (actions, { entry, siblingId }) =>
      actions.updateEntry(entry, { childId: siblingId }),
    deleteEntry: (actions, { entry }) => actions.deleteEntry(entry),
    restoreEntry: (actions, { entry }) => actions.restoreEntry(entry),
  };

  it.each(Object.entries(edits))('rejects %s and changes nothing', async (_name, edit) => {
    const { device, ...subjects } = await connectFamily();
    const readState = () => [device.getChildren(), device.listEntries(subjects.childId)];
    const previousState = readState();
    device.state.isStorageFull = true;

    const result = device.run((actions) => edit(actions, subjects));

    await expect(result).rejects.toMatchObject({ reason: 'storageFailed' });
    expect(readState()).toEqual(previousState);
  });

  it('still sends the outbox, and catches up without a duplicate once there is space', async () => {
    const { server, childId, device } = await connectFamily();
    device.setOnline(false);
    await device.addEntry(childId);
    device.state.isStorageFull = true;
    server.writeEntry({ childId, type: 'note', note: 'From another phone' });
    await reconnect(device);
    expect(server.listLiveEntries(childId)).toHaveLength(5);

    device.state.isStorageFull = false;
    device.fireTimeouts();
    await waitUntilIdle();

    expect(device.getPendingCount()).toBe(0);
    expect(device.listEntries(childId)).toHaveLength(5);
  });
});

describe('an account switch with 300 unsynced entries', () => {
  /** The storage that the owner's sign-out leaves, opened by `uid`. */
  async function switchAccount(uid?: string) {
    const { server, childId, device } = await connectFamily();
    server.inviteCaregiver(childId);
    device.setOnline(false);
    for (let count = 0; count < 300; count += 1) await device.addEntry(childId);
    device.getEngine().close();

    const nextDevice = await server.connectDevice(uid);
    nextDevice.values.clear();
    for (const key of device.listKeys(OUTBOX_PREFIX)) {
      nextDevice.values.set(key, device.values.get(key)!);
    }
    await nextDevice.restart();
    await waitUntilIdle();
    return { server, childId, nextDevice };
  }

  it('neither shows nor sends them as a caregiver of the same child', async () => {
    const { server, childId, nextDevice } = await switchAccount(CAREGIVER_ID);

    expect(nextDevice.listEntries(childId)).toHaveLength(3);
    expect(server.listLiveEntries(childId)).toHaveLength(3);
    expect(nextDevice.listKeys(OUTBOX_PREFIX)).toHaveLength(300);
  });

  it('sends each once when their author returns', async () => {
    const { server, childId, nextDevice } = await switchAccount();

    expect(server.listLiveEntries(childId)).toHaveLength(303);
    expect(nextDevice.listKeys(OUTBOX_PREFIX)).toEqual([]);
  });
});
