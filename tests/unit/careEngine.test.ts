import { isOpenSleep } from '@/domain/log/sleep';
import { getDay, isWeight } from '@/domain/sync/days';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { listPinnedEntries, memoizeEntries } from '@/services/care/entryQueries';

import { createMemoryServer, waitUntilIdle } from '../support/memoryServer';

/** A child with `entriesPerDay` entries on each of the last `dayCount` days. */
function createLog(dayCount = 0, entriesPerDay = 1) {
  const server = createMemoryServer();
  const childId = server.writeChild().id;
  const getPastInstant = (daysAgo: number) => server.state.now - daysAgo * DAY_MS;
  for (let index = 0; index < dayCount * entriesPerDay; index += 1) {
    server.writeEntry({ childId }, getPastInstant(index / entriesPerDay));
  }
  return { server, childId, getPastInstant };
}

const listDayKeys = (keys: Iterable<string>) => [...keys].filter((key) => key.includes('/day/'));
const countBytes = (texts: Iterable<string>) => Buffer.byteLength([...texts].join(''));

describe('a save', () => {
  it('writes one key under 10 KB with a long log and a long outbox', async () => {
    const { server, childId } = createLog(70, 14);
    const device = await server.connectDevice();
    device.setOnline(false);
    for (let count = 0; count < 300; count += 1) await device.addEntry(childId);
    device.writtenTexts.length = 0;

    await device.addEntry(childId, { type: 'note', note: 'あ'.repeat(1000) });

    expect(device.writtenTexts).toHaveLength(1);
    expect(countBytes(device.writtenTexts)).toBeLessThan(10_000);
  });

  it('fails and shows nothing when storage is full', async () => {
    const { server, childId } = createLog();
    const device = await server.connectDevice();
    device.state.isStorageFull = true;

    await expect(device.addEntry(childId)).rejects.toMatchObject({ reason: 'storageFailed' });
    expect(device.listEntries(childId)).toEqual([]);
  });

  it('leaves one entry when repeated with the same entryId', async () => {
    const { server, childId } = createLog();
    const device = await server.connectDevice();
    const draft = { childId, type: 'bath', startAt: server.state.now } as const;

    await device.run(({ addEntry }) => addEntry(draft, 'feed'));
    await device.run(({ addEntry }) => addEntry(draft, 'feed'));

    expect(device.listEntries(childId)).toHaveLength(1);
  });

  it('restores the values of an entry whose deletion has synced', async () => {
    const { server, childId } = createLog();
    const entry = server.writeEntry({ childId, type: 'milk', amountMl: 120 });
    const device = await server.connectDevice();
    await device.run(({ deleteEntry }) => deleteEntry(entry));
    await waitUntilIdle();

    await device.run(({ restoreEntry }) => restoreEntry(entry));
    await waitUntilIdle();

    expect(server.listLiveEntries(childId)).toMatchObject([{ id: entry.id, amountMl: 120 }]);
  });

  it.each([1, 2, 3, 4, 5])(
    'moves an entry to a sibling despite a kill after write %i',
    async (writeCount) => {
      const { server, childId } = createLog();
      const siblingId = server.writeChild().id;
      const entry = server.writeEntry({ childId });
      const device = await server.connectDevice();
      device.state.writeCountUntilKill = writeCount;

      await device.run(({ updateEntry }) => updateEntry(entry, { childId: siblingId }));
      await waitUntilIdle();
      await device.restart();
      await waitUntilIdle();

      expect([childId, siblingId].map((id) => server.listLiveEntries(id).length)).toEqual([0, 1]);
    },
  );
});

describe('the stored log', () => {
  it('is read only for the recent days at a cold start', async () => {
    const device = await createLog(180).server.connectDevice();
    device.readKeys.length = 0;

    await device.restartOffline();

    expect(listDayKeys(device.readKeys)).toHaveLength(6);
  });

  it('is read only for the recent days at an online start that receives nothing new', async () => {
    const device = await createLog(365, 14).server.connectDevice();
    device.readKeys.length = 0;

    await device.restart();
    await waitUntilIdle();

    expect(listDayKeys(device.readKeys)).toHaveLength(6);
  });

  it('takes under 500 KB for a child with a year of 14 entries a day', async () => {
    const device = await createLog(365, 14).server.connectDevice();

    expect(countBytes(device.values.values())).toBeLessThan(500_000);
  });

  it('serves six months offline', async () => {
    const { server, childId } = createLog(180);
    const device = await server.connectDevice();
    await device.restartOffline();

    await device.loadDays(childId, 180);

    expect(device.listEntries(childId)).toHaveLength(180);
  });

  it('is extended from the server on demand', async () => {
    const { server, childId } = createLog(250);
    const device = await server.connectDevice();

    await device.loadDays(childId, 250);

    expect(device.listEntries(childId)).toHaveLength(250);
  });

  it('evicts the days that have left the six months', async () => {
    const { server, childId } = createLog(10);
    const device = await server.connectDevice();
    server.state.now += 200 * DAY_MS;
    await device.restart();

    await device.addEntry(childId);
    await waitUntilIdle();

    expect(listDayKeys(device.values.keys())).toHaveLength(1);
  });

  it.each([
    ['the last weight', 'weight', 300, isWeight],
    ['an open sleep', 'sleep', 40, isOpenSleep],
  ] as const)('has %s at a cold start, however old', async (_name, type, daysAgo, isMatch) => {
    const { server, childId, getPastInstant } = createLog(2);
    const entry = server.writeEntry({ childId, type }, getPastInstant(daysAgo));
    const device = await server.connectDevice();

    await device.restartOffline();

    expect(listPinnedEntries(device.getEngine().replica, childId).filter(isMatch)).toEqual([entry]);
  });

  it('pulls a corrupt day again', async () => {
    const { server, childId, getPastInstant } = createLog(5);
    const device = await server.connectDevice();
    device.values.set(`dakko/v1/member/log/${childId}/day/${getDay(getPastInstant(2))}`, '[{"id');

    await device.restart();
    await waitUntilIdle();

    expect(device.listEntries(childId)).toEqual(server.listLiveEntries(childId));
  });

  it('is removed with its child', async () => {
    const { server, childId } = createLog(5);
    const device = await server.connectDevice();

    await device.run(({ deleteChild }) => deleteChild(childId));

    expect(listDayKeys(device.values.keys())).toEqual([]);
  });
});

describe('a pull', () => {
  it('resumes an interrupted backfill without repeating its pages', async () => {
    const { server, childId } = createLog(180);
    server.state.fetchCountUntilFailure = 10;
    const device = await server.connectDevice();
    server.state.fetchCountUntilFailure = 4;

    await device.restart();
    await waitUntilIdle();

    expect(device.listEntries(childId)).toHaveLength(180);
  });

  it("keeps the identity of today's entries during the backfill", async () => {
    const { server, childId } = createLog(180);
    server.state.fetchCountUntilFailure = 1;
    const device = await server.connectDevice();
    const selectToday = memoizeEntries(() => device.listEntries(childId, 1));
    const entriesBeforeBackfill = selectToday(null);
    server.state.fetchCountUntilFailure = Infinity;

    device.fireTimeouts();
    await waitUntilIdle();

    expect(selectToday(null)).toBe(entriesBeforeBackfill);
  });

  it('does not move the cursor past entries that could not be stored', async () => {
    const { server, childId } = createLog();
    const device = await server.connectDevice();
    device.state.isStorageFull = true;
    server.writeEntry({ childId });
    await waitUntilIdle();
    device.state.isStorageFull = false;
    server.state.now += HOUR_MS;
    server.writeEntry({ childId });

    device.fireTimeouts();
    await waitUntilIdle();

    expect(device.listEntries(childId)).toHaveLength(2);
  });
});

describe('children', () => {
  it('keeps a birth date entered offline across a kill', async () => {
    const server = createMemoryServer();
    const { id } = server.writeChild({ birthDate: null, dueDate: '2027-01-20' });
    const device = await server.connectDevice();
    device.setOnline(false);

    await device.run(({ updateChild }) => updateChild(id, { birthDate: '2027-01-09' }));
    await device.restart();

    expect(device.getChildren()).toMatchObject([{ birthDate: '2027-01-09' }]);
  });

  it('follows isActive for the first selection', async () => {
    const server = createMemoryServer();
    server.writeChild({ id: 'first', isActive: false });
    server.writeChild({ id: 'second', isActive: true });

    const device = await server.connectDevice();

    expect(device.getEngine().replica.getActiveChild()?.id).toBe('second');
  });

  it("does not switch another device's selection", async () => {
    const { server, childId } = createLog();
    const siblingId = server.writeChild({ isActive: false }).id;
    const [device, otherDevice] = [await server.connectDevice(), await server.connectDevice()];

    await device.run(({ selectChild }) => selectChild(siblingId));
    await waitUntilIdle();
    await otherDevice.restart();

    expect(otherDevice.getEngine().replica.getActiveChild()).toMatchObject({
      id: childId,
      isActive: false,
    });
  });

  it("does not revert another device's edit with a selection made offline", async () => {
    const { server } = createLog();
    const siblingId = server.writeChild({ isActive: false }).id;
    const [device, otherDevice] = [await server.connectDevice(), await server.connectDevice()];
    device.setOnline(false);
    await otherDevice.run(({ updateChild }) => updateChild(siblingId, { name: 'Aki' }));
    await device.run(({ selectChild }) => selectChild(siblingId));

    device.setOnline(true);
    await waitUntilIdle();

    expect(server.children.get(siblingId)).toMatchObject({ name: 'Aki', isActive: true });
  });
});
