import { randomUUID } from 'node:crypto';

import { type Child, childSchema } from '@/domain/children/schemas';
import { type LogEntry, logEntrySchema, type TimeRange } from '@/domain/log/schemas';
import { compareByStart, startsInRange } from '@/domain/sync/days';
import { applyEntryId, getEntryId, selectWinners } from '@/domain/sync/versions';
import { MINUTE_MS } from '@/domain/time/durations';
import { type CareRemote, PushDeniedError } from '@/services/care/remote';
import { AppError } from '@/services/failures';

import { createCareDevice } from './careDevice';

export const OWNER_ID = 'member';
export const CAREGIVER_ID = 'caregiver';

/** The engine and this server use only promises, so all their work ends before the next task. */
export const waitUntilIdle = () => new Promise((resolve) => setImmediate(resolve));

const filterByRange = (entries: LogEntry[], range: TimeRange) =>
  entries.filter((entry) => startsInRange(entry, range));

/** Children and entries behind `CareRemote`, with the rules on access, authors and `updatedAt`. */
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
  const listLiveEntries = (childId: string) =>
    selectWinners(listEntries(childId))
      .filter((e) => !e.deleted)
      .map(applyEntryId)
      .sort(compareByStart);
  const getCursor = (childId: string) => Math.max(0, ...listRows(childId).map((r) => r.syncedAt));
  const notifyListeners = () => listeners.forEach((listener) => listener());

  function writeChild(fields: Partial<Child> = {}): Child {
    const defaults = { id: randomUUID(), userId: OWNER_ID, name: 'Haru', birthDate: '2026-01-05' };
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
    const defaults = { id: randomUUID(), userId: OWNER_ID, type: 'bath', deleted: false };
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

  function setCaregivers(childId: string, caregiverIds: string[]): void {
    const child = children.get(childId)!;
    writeChild({ ...child, caregiverIds, updatedAt: Math.max(state.now, child.updatedAt + 1) });
  }

  /** Ends the caregiver's access, and passes their entries to the owner. */
  function revokeCaregiver(childId: string): void {
    setCaregivers(childId, []);
    for (const entry of listEntries(childId).filter(({ userId }) => userId === CAREGIVER_ID)) {
      writeEntry({ ...entry, userId: OWNER_ID, isAuthorRemoved: true });
    }
  }

  function checkStamp({ updatedAt }: Child | LogEntry): void {
    if (updatedAt > state.now + 5 * MINUTE_MS) throw new PushDeniedError(`updatedAt=${updatedAt}`);
  }

  function createRemote(uid: string, isOnline: () => boolean): CareRemote {
    const listChildren = () =>
      [...children.values()].filter((child) => [child.userId, ...child.caregiverIds].includes(uid));
    const getChildList = () => ({
      children: listChildren(),
      readableIds: listChildren().map(({ id }) => id),
    });
    const hasAccess = (childId: string) =>
      listChildren().some(({ id, deleted }) => id === childId && !deleted);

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

    function readLog<Result>(childId: string, read: (entries: LogEntry[]) => Result) {
      return request(() => {
        if (!hasAccess(childId)) throw new Error(`uid=${uid} cannot read childId=${childId}`);
        return read(listEntries(childId));
      });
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
          if (document.userId !== uid) throw new PushDeniedError(`uid=${uid} is not the owner`);
          return writeChild(document);
        }),
      pushEntry: (entryId, decide) =>
        request(() => {
          const stored = rows.get(entryId)?.entry ?? null;
          const { action, document } = decide(stored);
          if (!hasAccess(document.childId)) {
            throw new PushDeniedError(`uid=${uid} has no access to childId=${document.childId}`);
          }
          if (action === 'adopt') return document;
          checkStamp(document);
          if (stored && stored.userId !== uid)
            throw new PushDeniedError(`uid=${uid} is not the author`);
          if (
            rows.get(getEntryId(document))?.entry.supersedesEntryId !== null &&
            document.supersedesEntryId
          ) {
            throw new PushDeniedError(
              `supersedesEntryId=${document.supersedesEntryId} is not a first version`,
            );
          }
          return writeEntry(document);
        }),
      fetchChildren: () => request(getChildList),
      fetchEntries: (childId, range) =>
        readLog(childId, (entries) => {
          if (state.fetchCountUntilFailure === 0) throw new AppError('offline', 'Fetch failed');
          state.fetchCountUntilFailure -= 1;
          return filterByRange(entries, range);
        }),
      fetchEntriesOfType: (childId, type, range) =>
        readLog(childId, (entries) => filterByRange(entries, range).filter((e) => e.type === type)),
      async fetchOtherVersions(childId, versions) {
        const entryIds = new Set(versions.map(getEntryId));
        if (entryIds.size === 0) return [];
        return readLog(childId, (entries) => entries.filter((e) => entryIds.has(getEntryId(e))));
      },
      fetchFirstStartAt: (childId, minStartAt) =>
        readLog(
          childId,
          (entries) => entries.find((e) => !e.deleted && e.startAt >= minStartAt)?.startAt ?? null,
        ),
      fetchCursor: (childId) => readLog(childId, () => getCursor(childId)),
      watchChildren: ({ onValue }) => watch(() => onValue(getChildList())),
      watchEntries: (childId, since, { onValue, onError }) =>
        watch(() => {
          if (!hasAccess(childId))
            return onError(new Error(`uid=${uid} cannot read childId=${childId}`));
          const changedRows = listRows(childId).filter(({ syncedAt }) => syncedAt >= since);
          onValue({ entries: changedRows.map(({ entry }) => entry), cursor: getCursor(childId) });
        }),
    };
  }

  /** A device that is online and has finished its first pull. */
  async function connectDevice(uid = OWNER_ID) {
    const device = createCareDevice({
      uid,
      createRemote: ({ isOnline }) => createRemote(uid, isOnline),
      getTrueNow: () => state.now,
    });
    await device.restart();
    device.setOnline(true);
    await waitUntilIdle();
    return device;
  }

  return {
    state,
    children,
    writeChild,
    writeEntry,
    listEntries,
    listLiveEntries,
    connectDevice,
    inviteCaregiver: (childId: string) => setCaregivers(childId, [CAREGIVER_ID]),
    revokeCaregiver,
  };
}
