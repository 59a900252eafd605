import type { LogEntry } from '@/domain/log/schemas';
import { isNewerVersion } from '@/domain/sync/conflicts';
import {
  type DayRange,
  getDay,
  listDays,
  listPinnedDays,
  RECENT_DAY_COUNT,
  STORED_DAY_COUNT,
} from '@/domain/sync/days';
import { DAY_MS } from '@/domain/time/durations';

import type { CareContext } from './careContext';
import { createLogStorage, INITIAL_PROGRESS, type LogProgress } from './logStorage';
import { createTaskQueue } from './tasks';

/** One child's entries as the server confirmed them, tombstones included, cached by day. */
export function createChildLog(context: CareContext, childId: string) {
  const { clock, remote, notify } = context;
  const logStorage = createLogStorage(context, childId);
  const enqueue = createTaskQueue();
  const firstStoredDay = getDay(clock.getNow()) - STORED_DAY_COUNT;
  const entriesByDay = new Map<number, LogEntry[]>();
  const entriesById = new Map<string, LogEntry>();
  /** Days before `firstCompleteDay` that were fetched on demand since the app started. */
  const fetchedDays = new Set<number>();
  let progress = INITIAL_PROGRESS;
  let isFullyRead = false;
  let isRemoved = false;

  const getDayEntries = (day: number) => entriesByDay.get(day) ?? [];
  const isDayRead = (day: number) => isFullyRead || entriesByDay.has(day);
  const isDayComplete = (day: number) =>
    day >= (progress.firstCompleteDay ?? Infinity) || fetchedDays.has(day);
  const isUnseen = (entry: LogEntry) => isNewerVersion(entry, entriesById.get(entry.id));

  function cacheDay(day: number, entries: LogEntry[]): void {
    for (const { id } of getDayEntries(day)) entriesById.delete(id);
    for (const entry of entries) entriesById.set(entry.id, entry);
    entriesByDay.set(day, entries);
  }

  async function updateProgress(changes: Partial<LogProgress>): Promise<void> {
    const nextProgress = { ...progress, ...changes };
    if (isRemoved || JSON.stringify(nextProgress) === JSON.stringify(progress)) return;
    await logStorage.writeProgress(nextProgress);
    progress = nextProgress;
  }

  async function markIncompleteBefore(day: number): Promise<void> {
    if (day > (progress.firstCompleteDay ?? Infinity)) {
      await updateProgress({ firstCompleteDay: day });
    }
  }

  async function readDays(days: number[]): Promise<void> {
    const unreadDays = days.filter((day) => !isDayRead(day));
    if (unreadDays.length === 0) return;
    for (const { day, entries } of await logStorage.readDays(unreadDays)) {
      if (entries === null) {
        await markIncompleteBefore(day + 1);
        await logStorage.removeDays([day]);
      }
      cacheDay(day, entries ?? []);
    }
  }

  /** Reads every stored day, after evicting those that have left the stored months. */
  async function readAllDays(): Promise<void> {
    if (isFullyRead) return;
    const storedDays = await logStorage.listStoredDays();
    const isExpired = (day: number) => day < firstStoredDay && !progress.pinnedDays.includes(day);
    await markIncompleteBefore(firstStoredDay);
    await logStorage.removeDays(storedDays.filter(isExpired));
    await readDays(storedDays.filter((day) => !isExpired(day)));
    isFullyRead = true;
  }

  async function storeEntries(received: LogEntry[]): Promise<void> {
    await readDays([...new Set(received.map((entry) => getDay(entry.startAt)))]);
    if (isRemoved || !received.some(isUnseen)) return;
    // An edit can change an entry's day, so its previous version can be in any stored day.
    await readAllDays();
    const unseenById = new Map<string, LogEntry>();
    for (const entry of received.filter(isUnseen)) {
      if (isNewerVersion(entry, unseenById.get(entry.id))) unseenById.set(entry.id, entry);
    }
    const unseenEntries = [...unseenById.values()];
    const isKept = (entry: LogEntry) => !unseenById.has(entry.id);

    const previousPinnedDays = progress.pinnedDays;
    const nextEntries = [...entriesById.values()].filter(isKept).concat(unseenEntries);
    const pinnedDays = listPinnedDays(nextEntries, firstStoredDay);
    await updateProgress({ pinnedDays });

    async function replaceDay(day: number, entries: LogEntry[]): Promise<void> {
      const isPinned = pinnedDays.includes(day) || previousPinnedDays.includes(day);
      if (day >= firstStoredDay || isPinned) await logStorage.writeDay(day, entries);
      cacheDay(day, entries);
    }

    // A moved entry leaves its old day first. A kill then leaves it missing until the pull repeats,
    // whereas a second copy would stay.
    for (const { id, startAt } of unseenEntries) {
      const previousDay = getDay(entriesById.get(id)?.startAt ?? startAt);
      if (previousDay === getDay(startAt)) continue;
      const otherEntries = getDayEntries(previousDay).filter((entry) => entry.id !== id);
      await replaceDay(previousDay, otherEntries);
    }
    const changedDays = new Set([
      ...unseenEntries.map((entry) => getDay(entry.startAt)),
      ...pinnedDays.filter((day) => !previousPinnedDays.includes(day)),
    ]);
    for (const day of changedDays) {
      const addedEntries = unseenEntries.filter((entry) => getDay(entry.startAt) === day);
      await replaceDay(day, getDayEntries(day).filter(isKept).concat(addedEntries));
    }
  }

  /** Runs `task` after the earlier ones, and then lets the screens read the result. */
  function runTask(task: () => Promise<void>): Promise<void> {
    return enqueue(task).finally(notify);
  }

  // An unreadable log starts empty. The first task that needs a stored day reports the failure.
  const restored = runTask(async () => {
    progress = await logStorage.readProgress();
    const now = clock.getNow();
    const recentDays = listDays({ startAt: now - RECENT_DAY_COUNT * DAY_MS, endAt: now + DAY_MS });
    await readDays([...new Set([...recentDays, ...progress.pinnedDays])]);
  }).catch(() => undefined);

  /** Stores entries from the server. `cursor` advances only once all of them are stored. */
  function acceptEntries(entries: LogEntry[], cursor?: number): Promise<void> {
    return runTask(async () => {
      await storeEntries(entries);
      if (cursor === undefined) return;
      await updateProgress({ cursor: Math.max(cursor, progress.cursor ?? 0) });
    });
  }

  function acceptBackfillPage({ firstDay, endDay }: DayRange, entries: LogEntry[]): Promise<void> {
    return runTask(async () => {
      await storeEntries(entries);
      // A corrupt day that was found meanwhile leaves a gap between the page and the complete days.
      if (progress.firstCompleteDay !== endDay) return;
      await updateProgress({ firstCompleteDay: firstDay });
    });
  }

  /** Reads consecutive `days` from storage, and fetches those that the device does not hold. */
  async function loadDays(days: number[]): Promise<void> {
    await runTask(() => readDays(days));
    const missingDays = days.filter((day) => !isDayComplete(day));
    if (missingDays.length === 0) return;
    const range = { firstDay: Math.min(...missingDays), endDay: Math.max(...missingDays) + 1 };
    const entries = await remote.fetchEntries(childId, range);
    await runTask(async () => {
      await storeEntries(entries);
      for (const day of missingDays) fetchedDays.add(day);
    });
  }

  function remove(): Promise<void> {
    isRemoved = true;
    return enqueue(logStorage.removeAll);
  }

  return {
    childId,
    firstStoredDay,
    restored,
    getProgress: () => progress,
    getDayEntries,
    findEntry: (entryId: string) => entriesById.get(entryId),
    hasDays: (days: number[]) => days.every((day) => isDayRead(day) && isDayComplete(day)),
    loadDays,
    acceptEntries,
    acceptBackfillPage,
    /** For a child created on this device, whose log is known to be empty without a pull. */
    markEmpty: () => runTask(() => updateProgress({ cursor: 0, firstCompleteDay: firstStoredDay })),
    remove,
  };
}

export type ChildLog = ReturnType<typeof createChildLog>;
