import fc from 'fast-check';

import { ALL_TIME, isWeight } from '@/domain/sync/days';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { listPinnedEntries } from '@/services/care/entryQueries';

import type { CareDevice } from '../support/careDevice';
import { CAREGIVER_ID, createMemoryServer, OWNER_ID, waitUntilIdle } from '../support/memoryServer';

const DAY_COUNT = 12;
/** Outside the stored months. */
const OLD_DAYS_AGO = 300;
const DEVICE_UIDS = [OWNER_ID, OWNER_ID, CAREGIVER_ID, CAREGIVER_ID];

const daysAgo = fc.oneof(
  { weight: 5, arbitrary: fc.nat(DAY_COUNT - 2) },
  fc.constant(OLD_DAYS_AGO),
);
const entryType = fc.constantFrom('bath', 'weight');
const commandArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('add'), entryType, daysAgo }) },
  { weight: 6, arbitrary: fc.record({ kind: fc.constant('edit'), index: fc.nat(), daysAgo }) },
  fc.record({ kind: fc.constant('delete'), index: fc.nat() }),
  fc.record({ kind: fc.constant('setShared'), isShared: fc.boolean() }),
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('setOnline'), isOnline: fc.boolean() }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('kill'), writeCount: fc.nat(6) }) },
  fc.record({
    kind: fc.constant('setClockError'),
    errorMs: fc.constantFrom(0, 3 * MINUTE_MS, -3 * MINUTE_MS, DAY_MS, -DAY_MS),
  }),
);

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_UIDS.length - 1),
  command: commandArbitrary,
  elapsedMs: fc.constantFrom(0, 1, MINUTE_MS, 20 * MINUTE_MS),
  /** How far background work gets before the next step. Null lets it finish. */
  microtaskCount: fc.option(fc.nat(60), { freq: 3 }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A version whose action resolved, so that the parent saw "Saved". A deletion has no note. */
interface ConfirmedVersion {
  deviceIndex: number;
  note: string | null;
}

async function runSteps(steps: Step[]) {
  const server = createMemoryServer();
  const childId = server.writeChild({ caregiverIds: [CAREGIVER_ID] }).id;
  const devices = await Promise.all(DEVICE_UIDS.map((uid) => server.connectDevice(uid)));
  const versionsById = new Map<string, ConfirmedVersion[]>();

  async function runCommand(device: CareDevice, { command }: Step, note: string) {
    const getStartAt = (dayCount: number) => server.state.now - dayCount * DAY_MS;
    switch (command.kind) {
      case 'setOnline':
        return device.setOnline(command.isOnline);
      case 'kill':
        return void (device.state.writeCountUntilKill = command.writeCount);
      case 'setClockError':
        return void (device.state.clockErrorMs = command.errorMs);
      case 'setShared':
        return command.isShared ? server.inviteCaregiver(childId) : server.revokeCaregiver(childId);
      case 'add':
        return device.addEntry(childId, {
          note,
          type: command.entryType,
          startAt: getStartAt(command.daysAgo),
        });
    }
    const entries = device.listEntries(childId, DAY_COUNT);
    const entry = entries[command.index % entries.length];
    if (!entry) return;
    if (command.kind === 'edit') {
      const changes = { note, startAt: getStartAt(command.daysAgo) };
      return device.run(({ updateEntry }) => updateEntry(entry, changes));
    }
    await device.run(({ deleteEntry }) => deleteEntry(entry));
    return { ...entry, note: null };
  }

  for (const [stepIndex, step] of steps.entries()) {
    const { deviceIndex, elapsedMs, microtaskCount } = step;
    const device = devices[deviceIndex]!;
    server.state.now += elapsedMs;
    if (device.state.isKilled) await device.restart();
    const saved = await runCommand(device, step, `step ${stepIndex}`).catch((error: unknown) => {
      if (!device.state.isKilled) throw error;
    });
    if (saved) {
      const versions = versionsById.get(saved.id) ?? [];
      versionsById.set(saved.id, [...versions, { deviceIndex, note: saved.note }]);
    }
    if (microtaskCount === null) await waitUntilIdle();
    for (let count = 0; count < (microtaskCount ?? 0); count += 1) await Promise.resolve();
  }

  // The entries that a revoked caregiver could not send are sent after a new invitation.
  server.inviteCaregiver(childId);
  for (const device of devices) {
    device.state.writeCountUntilKill = Infinity;
    if (device.state.isKilled) await device.restart();
    device.setOnline(true);
    await waitUntilIdle();
    device.fireTimeouts();
    await waitUntilIdle();
  }
  for (const device of devices) device.fireTimeouts();
  await waitUntilIdle();
  return { server, serverEntries: server.listLiveEntries(childId), childId, devices, versionsById };
}

/** Reads a device's log from its storage alone. The weight is known before any day is loaded. */
async function readStoredLog(device: CareDevice, childId: string) {
  await device.restartOffline();
  const lastWeight = listPinnedEntries(device.getEngine().replica, childId).findLast(isWeight);
  await device.loadDays(childId, DAY_COUNT);
  return { lastWeight, recentEntries: device.listEntries(childId, DAY_COUNT) };
}

function checkRuns(checkResult: (result: Awaited<ReturnType<typeof runSteps>>) => Promise<void>) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 70, size: 'max' });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => checkResult(await runSteps(steps))),
    { seed: 20270110, numRuns: 150 },
  );
}

describe('two members with two devices each, and random edits, disconnects, clock errors, kills and revocations', () => {
  it('start offline with the server’s recent entries and last weight', () =>
    checkRuns(async ({ server, serverEntries, childId, devices }) => {
      const minStartAt = server.state.now - DAY_COUNT * DAY_MS;
      const recentEntries = serverEntries.filter(({ startAt }) => startAt >= minStartAt);
      const lastWeight = serverEntries.findLast(isWeight);
      for (const device of [...devices, await server.connectDevice(CAREGIVER_ID)]) {
        expect(device.getPendingCount()).toBe(0);
        expect(await readStoredLog(device, childId)).toEqual({ lastWeight, recentEntries });
      }
    }));

  it('read the same entries of all time, from storage and the server together', () =>
    checkRuns(async ({ serverEntries, childId, devices }) => {
      for (const device of devices) {
        expect(await device.getEngine().reader.readEntries(childId, ALL_TIME)).toEqual(
          serverEntries,
        );
      }
    }));

  it('end each confirmed entry with the last version that one of them saved', () =>
    checkRuns(async ({ serverEntries, versionsById }) => {
      expect(serverEntries.filter(({ id }) => !versionsById.has(id))).toEqual([]);
      for (const [entryId, versions] of versionsById) {
        const lastNoteByDevice = new Map(versions.map((v) => [v.deviceIndex, v.note]));
        const finalNote = serverEntries.find(({ id }) => id === entryId)?.note ?? null;
        expect([...lastNoteByDevice.values()]).toContain(finalNote);
      }
    }));
});
