import { randomUUID } from 'node:crypto';

import { type Child, childSchema } from '@/domain/children/schemas';
import { type LogEntry, logEntrySchema } from '@/domain/log/schemas';
import { compareByStart, getDay, isWeight } from '@/domain/sync/days';
import { MINUTE_MS } from '@/domain/time/durations';
import { type CareRemote, PushDeniedError } from '@/services/care/remote';
import { AppError } from '@/services/failures';

import { createCareDevice } from './careDevice';

const UID = 'member';

/** The engine and this server use only promises, so all their work ends before the next task. */
export const waitUntilIdle = () => new Promise((resolve) => setImmediate(resolve));

/** One member's data behind `CareRemote`, with the rules on `updatedAt` and deleted children. */
export function createMemoryServer() {
  const children = new Map<string, Child>();
  const rows = new Map<string, { entry: LogEntry; syncedAt: number }>();
  const listeners = new Set<() => void>();
  const state = { now: Date.UTC(2027, 0, 10, 3), fetchCountUntilFailure: Infinity };

  const listRows = (childId: string) =>
    [...rows.values()].filter(({ entry }) => entry.childId === childId);
  const listEntries = (childId: string) =>
    listRows(childId)
      .map(({ entry }) => entry)
      .sort(compareByStart);
  const listLiveEntries = (childId: string) => listEntries(childId).filter((e) => !e.deleted);
  const getCursor = (childId: string) => Math.max(0, ...listRows(childId).map((r) => r.syncedAt));
  const notifyListeners = () => listeners.forEach((listener) => listener());

  function writeChild(fields: Partial<Child> = {}): Child {
    const defaults = { id: randomUUID(), userId: UID, name: 'Haru', birthDate: '2026-01-05' };
    const child = childSchema.parse({
      ...defaults,
      isActive: true,
      updatedAt: state.now,
      ...fields,
    });
    children.set(child.id, child);
    notifyListeners();
    return child;
  }

  function writeEntry(fields: Partial<LogEntry>, syncedAt = state.now): LogEntry {
    const defaults = { id: randomUUID(), userId: UID, type: 'bath', deleted: false };
    const entry = logEntrySchema.parse({
      ...defaults,
      startAt: syncedAt,
      updatedAt: syncedAt,
      ...fields,
    });
    rows.set(entry.id, { entry, syncedAt });
    notifyListeners();
    return entry;
  }

  function checkStamp({ updatedAt }: Child | LogEntry): void {
    if (updatedAt > state.now + 5 * MINUTE_MS) throw new PushDeniedError(`updatedAt=${updatedAt}`);
  }

  function createRemote({ isOnline }: { isOnline(): boolean }): CareRemote {
    async function transmit(): Promise<void> {
      await Promise.resolve();
      if (!isOnline()) throw new AppError('offline', 'The device is offline');
    }

    /** A disconnect can lose the request, or the response to a committed write. */
    async function request<Result>(handle: () => Result): Promise<Result> {
      await transmit();
      const result = handle();
      await transmit();
      return result;
    }

    function watch(emit: () => void): () => void {
      const listener = () => void Promise.resolve().then(() => listeners.has(listener) && emit());
      listeners.add(listener);
      listener();
      return () => void listeners.delete(listener);
    }

    return {
      fetchServerTime: () => request(() => state.now),
      pushChild: (childId, decide) =>
        request(() => {
          const { action, document } = decide(children.get(childId) ?? null);
          if (action === 'adopt') return document;
          checkStamp(document);
          return writeChild(document);
        }),
      pushEntry: (entryId, decide) =>
        request(() => {
          const { action, document } = decide(rows.get(entryId)?.entry ?? null);
          if (action === 'adopt') return document;
          checkStamp(document);
          if (children.get(document.childId)?.deleted !== false) {
            throw new PushDeniedError(`childId=${document.childId} is missing or deleted`);
          }
          return writeEntry(document);
        }),
      fetchChildren: () => request(() => [...children.values()]),
      fetchEntries: (childId, { firstDay, endDay }) =>
        request(() => {
          if (state.fetchCountUntilFailure === 0) throw new AppError('offline', 'Fetch failed');
          state.fetchCountUntilFailure -= 1;
          const isInRange = (day: number) => day >= firstDay && day < (endDay ?? Infinity);
          return listEntries(childId).filter(({ startAt }) => isInRange(getDay(startAt)));
        }),
      fetchLastWeight: (childId) =>
        request(() => listLiveEntries(childId).filter(isWeight).slice(-1)),
      fetchCursor: (childId) => request(() => getCursor(childId)),
      watchChildren: ({ onValue }) => watch(() => onValue([...children.values()])),
      watchEntries: (childId, since, { onValue }) =>
        watch(() => {
          const changedRows = listRows(childId).filter(({ syncedAt }) => syncedAt >= since);
          onValue({ entries: changedRows.map(({ entry }) => entry), cursor: getCursor(childId) });
        }),
    };
  }

  /** A device that is online and has finished its first pull. */
  async function connectDevice() {
    const device = createCareDevice({ uid: UID, createRemote, getTrueNow: () => state.now });
    await device.restart();
    device.setOnline(true);
    await waitUntilIdle();
    return device;
  }

  return { state, children, writeChild, writeEntry, listLiveEntries, connectDevice };
}
