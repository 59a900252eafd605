import type { LogEntry } from '@/domain/log/schemas';
import { ALL_TIME } from '@/domain/sync/days';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { listEntriesOfType } from '@/services/care/entryQueries';

import { CAREGIVER_ID, createMemoryServer, waitUntilIdle } from '../support/memoryServer';

/** A device whose child has one entry for each of `daysAgoValues`. */
async function createHistory(daysAgoValues: number[], fields: Partial<LogEntry> = {}) {
  const server = createMemoryServer();
  const childId = server.writeChild().id;
  const entries = daysAgoValues.map((daysAgo) =>
    server.writeEntry({ childId, ...fields }, server.state.now - daysAgo * DAY_MS),
  );
  const device = await server.connectDevice();
  const getLog = () => device.getEngine().replica.getLog(childId);
  const getReader = () => device.getEngine().reader;
  return { server, childId, entries, device, getLog, getReader };
}

describe('readEntries', () => {
  it('joins old, stored and unsynced entries without keeping the old ones', async () => {
    const { childId, entries, device, getLog, getReader } = await createHistory([400, 100]);
    device.getEngine().setConditions({ isConnected: false, isForeground: true });
    const unsyncedEntry = await device.addEntry(childId);

    expect(await getReader().readEntries(childId, ALL_TIME)).toEqual([...entries, unsyncedEntry]);
    expect(getLog().listEntries()).toEqual([entries[1]]);
  });

  it('serves the stored months offline', async () => {
    const { server, childId, entries, device, getReader } = await createHistory([100]);
    await device.restartOffline();

    const range = { startAt: server.state.now - 150 * DAY_MS, endAt: server.state.now };

    expect(await getReader().readEntries(childId, range)).toEqual(entries);
  });

  it('rejects an older range offline', async () => {
    const { childId, device, getReader } = await createHistory([400]);
    await device.restartOffline();

    await expect(getReader().readEntries(childId, ALL_TIME)).rejects.toMatchObject({
      reason: 'offline',
    });
  });
});

describe('findFirstEntryAt', () => {
  it('skips an entry that another member deleted', async () => {
    const { server, childId, entries, getReader } = await createHistory([400, 300]);
    server.writeEntry({
      childId,
      userId: CAREGIVER_ID,
      supersedesEntryId: entries[0]!.id,
      deleted: true,
    });

    expect(await getReader().findFirstEntryAt(childId)).toBe(entries[1]!.startAt);
  });

  it('is null for an empty log', async () => {
    const { childId, getReader } = await createHistory([]);

    expect(await getReader().findFirstEntryAt(childId)).toBeNull();
  });
});

it('counts a corrected diaper change once for the household', async () => {
  const { server, childId, entries, getReader } = await createHistory([10], { type: 'diaper' });
  server.writeEntry({ childId, type: 'diaper', supersedesEntryId: entries[0]!.id });

  expect(await getReader().fetchHouseholdEntries('diaper', ALL_TIME)).toHaveLength(1);
});

it('serves a loaded sparse type offline, with the changes that arrived since', async () => {
  const { server, childId, entries, device, getLog } = await createHistory([400], {
    type: 'height',
  });
  await getLog().loadType('height');
  const added = server.writeEntry({
    childId,
    type: 'height',
    startAt: server.state.now - 300 * DAY_MS,
  });
  await waitUntilIdle();
  await device.restartOffline();

  await getLog().loadType('height');

  expect(listEntriesOfType(device.getEngine().replica, childId, 'height')).toEqual([
    ...entries,
    added,
  ]);
});

describe('an import of 3,000 entries', () => {
  async function importEntries(firstDaysAgo: number) {
    const history = await createHistory([]);
    const { server, childId, device } = history;
    device.setOnline(false);
    const entries = Array.from({ length: 3000 }, (_, index) =>
      server.writeEntry({
        childId,
        startAt: server.state.now - firstDaysAgo * DAY_MS + index * HOUR_MS,
      }),
    );
    device.writtenTexts.length = 0;
    device.setOnline(true);
    await waitUntilIdle();
    return { ...history, entries };
  }

  it('leaves nothing in storage or memory when it is old', async () => {
    const { device, getLog } = await importEntries(900);

    expect(device.listKeys('/day/')).toEqual([]);
    expect(getLog().listEntries()).toEqual([]);
  });

  it('writes each recent day once', async () => {
    const { device } = await importEntries(150);

    const dayWriteCount = device.writtenTexts.filter((text) => text.includes('startAt')).length;

    expect(dayWriteCount).toBe(device.listKeys('/day/').length);
  });

  it('disappears when it is undone', async () => {
    const { server, childId, entries, device } = await importEntries(250);
    device.setOnline(false);
    for (const entry of entries)
      server.writeEntry({ ...entry, deleted: true, updatedAt: entry.updatedAt + 1 });

    device.setOnline(true);
    await waitUntilIdle();

    expect(device.listEntries(childId)).toEqual([]);
  });
});
