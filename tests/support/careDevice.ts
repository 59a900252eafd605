import { randomUUID } from 'node:crypto';

import type { EntryDraft } from '@/domain/log/schemas';
import { listDays } from '@/domain/sync/days';
import { DAY_MS } from '@/domain/time/durations';
import type { EditActions } from '@/services/care/actions';
import { createCareEngine } from '@/services/care/engine';
import { listEntries } from '@/services/care/entryQueries';
import type { CareRemote } from '@/services/care/remote';
import type { Clock, KeyValueStorage } from '@/services/types';

interface DeviceOptions {
  uid: string;
  createRemote(device: { clock: Clock; isOnline(): boolean }): CareRemote;
  getTrueNow?(): number;
}

/** A care engine on in-memory storage, with a clock that can be wrong and a process that can die. */
export function createCareDevice({ uid, createRemote, getTrueNow = Date.now }: DeviceOptions) {
  const values = new Map<string, string>();
  const timeouts = new Set<() => void>();
  const readKeys: string[] = [];
  const writtenTexts: string[] = [];
  const state = {
    clockErrorMs: 0,
    isStorageFull: false,
    /** The process dies instead of making the write that follows this many more. */
    writeCountUntilKill: Infinity,
    isKilled: false,
  };
  let isOnline = false;

  const clock: Clock = {
    getNow: () => getTrueNow() + state.clockErrorMs,
    scheduleTimeout(callback) {
      timeouts.add(callback);
      return () => void timeouts.delete(callback);
    },
  };

  function beginWrite(): void {
    if (state.writeCountUntilKill === 0) {
      state.isKilled = true;
      engine.close();
      throw new Error('The process was killed');
    }
    state.writeCountUntilKill -= 1;
  }

  function readValue(key: string): string | null {
    readKeys.push(key);
    return values.get(key) ?? null;
  }

  const storage: KeyValueStorage = {
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)] as const),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      if (state.isStorageFull) throw new Error(`Storage is full: cannot write key=${key}`);
      beginWrite();
      writtenTexts.push(value);
      values.set(key, value);
    },
    removeItem: (key) => storage.multiRemove([key]),
    async multiRemove(keys) {
      beginWrite();
      keys.forEach((key) => values.delete(key));
    },
  };

  const remote = createRemote({ clock, isOnline: () => isOnline });
  const createEngine = () =>
    createCareEngine({ uid, storage, clock, remote, createId: randomUUID, notify() {} });
  let engine = createEngine();

  function setOnline(value: boolean): void {
    isOnline = value;
    engine.setConditions({ isConnected: value, isForeground: true });
  }

  /** Starts a new process. Only storage survives from the previous one. */
  async function restart(): Promise<void> {
    engine.close();
    Object.assign(state, { writeCountUntilKill: Infinity, isKilled: false });
    engine = createEngine();
    await engine.restore();
    setOnline(isOnline);
  }

  const getRange = (dayCount: number) => ({
    startAt: getTrueNow() - dayCount * DAY_MS,
    endAt: getTrueNow() + DAY_MS,
  });
  const run = <Result>(action: (actions: EditActions) => Promise<Result>) =>
    engine.runAction(action);

  return {
    state,
    values,
    readKeys,
    writtenTexts,
    setOnline,
    restart,
    async restartOffline() {
      setOnline(false);
      await restart();
    },
    run,
    getEngine: () => engine,
    getChildren: () => engine.replica.getChildren(),
    getPendingCount: () => engine.replica.outbox.listChanges().length,
    addEntry: (childId: string, fields: Partial<EntryDraft> = {}) =>
      run(({ addEntry }) => addEntry({ childId, type: 'bath', startAt: getTrueNow(), ...fields })),
    /** The entries of the last `dayCount` days that are in memory. */
    listEntries: (childId: string, dayCount = 400) =>
      listEntries(engine.replica, childId, getRange(dayCount)),
    loadDays: (childId: string, dayCount: number) =>
      engine.replica.getLog(childId).loadDays(listDays(getRange(dayCount))),
    listKeys: (pattern: string) => [...values.keys()].filter((key) => key.includes(pattern)),
    fireTimeouts() {
      for (const callback of [...timeouts]) if (timeouts.delete(callback)) callback();
    },
  };
}

export type CareDevice = ReturnType<typeof createCareDevice>;
