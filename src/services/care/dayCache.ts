import type { LogEntry } from '@/domain/log/schemas';
import { getDay, groupByDay, isSparse, listPinnedDays, STORED_DAY_COUNT } from '@/domain/sync/days';
import { getEntryId, isWinningVersion } from '@/domain/sync/versions';

import type { CareContext } from './careContext';
import { createLogStorage, INITIAL_PROGRESS, type LogProgress } from './logStorage';

/**
 * The winning version of each of one child's confirmed entries, tombstones included, by day, in
 * memory and in storage. The caller runs the asynchronous functions one at a time.
 */
export function createDayCache(context: CareContext, childId: string) {
  const logStorage = createLogStorage(context, childId);
  const firstStoredDay = getDay(context.clock.getNow()) - STORED_DAY_COUNT;
  const entriesByDay = new Map<number, LogEntry[]>();
  const entriesById = new Map<string, LogEntry>();
  /** Days that a screen has asked for. They stay in memory even if they are not stored. */
  const requestedDays = new Set<number>();
  let progress = INITIAL_PROGRESS;
  let isFullyRead = false;

  const getDayEntries = (day: number) => entriesByDay.get(day) ?? [];
  const isDayRead = (day: number) => isFullyRead || entriesByDay.has(day);
  const findWinner = (version: LogEntry) => entriesById.get(getEntryId(version));
  const isRecent = (entry: LogEntry) => getDay(entry.startAt) >= firstStoredDay;
  const belongsInStorage = (entry: LogEntry) =>
    isRecent(entry) || (isSparse(entry) && !entry.deleted);
  const belongsInMemory = (entry: LogEntry) =>
    isRecent(entry) || isSparse(entry) || requestedDays.has(getDay(entry.startAt));

  function cacheDay(day: number, entries: LogEntry[]): void {
    for (const entry of getDayEntries(day)) entriesById.delete(getEntryId(entry));
    for (const entry of entries) entriesById.set(getEntryId(entry), entry);
    entriesByDay.set(day, entries);
  }

  async function updateProgress(changes: Partial<LogProgress>): Promise<void> {
    const nextProgress = { ...progress, ...changes };
    if (JSON.stringify(nextProgress) === JSON.stringify(progress)) return;
    await logStorage.writeProgress(nextProgress);
    progress = nextProgress;
  }

  async function markIncompleteBefore(day: number): Promise<void> {
    if (day > (progress.firstCompleteDay ?? Infinity)) {
      await updateProgress({ firstCompleteDay: day });
    }
  }

  async function readDays(days: number[]): Promise<void> {
    const unreadDays = [...new Set(days)].filter((day) => !isDayRead(day));
    if (unreadDays.length === 0) return;
    for (const { day, entries } of await logStorage.readDays(unreadDays)) {
      if (entries === null) {
        await markIncompleteBefore(day + 1);
        await updateProgress({ completeTypes: [] });
        await logStorage.writeDay(day, []);
      }
      cacheDay(day, entries ?? []);
    }
  }

  /** Reads every stored day, and evicts the entries that have left the stored months. */
  async function readAllDays(): Promise<void> {
    if (isFullyRead) return;
    const storedDays = await logStorage.listStoredDays();
    await readDays(storedDays);
    for (const day of storedDays) {
      const entries = getDayEntries(day);
      if (entries.every(belongsInStorage)) continue;
      await markIncompleteBefore(firstStoredDay);
      await logStorage.writeDay(day, entries.filter(belongsInStorage));
      cacheDay(day, entries.filter(belongsInMemory));
    }
    isFullyRead = true;
  }

  /** Those of `winners` that the cache lacks. Reads only their own days if there is none. */
  async function selectUnseen(winners: LogEntry[]): Promise<LogEntry[]> {
    const isUnseen = (version: LogEntry) => isWinningVersion(version, findWinner(version));
    await readDays(winners.map(({ startAt }) => getDay(startAt)));
    // An edit can change an entry's day, so its other version can be in any stored day.
    if (winners.some(isUnseen)) await readAllDays();
    return winners.filter(isUnseen);
  }

  async function changeDay(day: number, removed: LogEntry[], added: LogEntry[]): Promise<void> {
    const entries = getDayEntries(day)
      .filter((entry) => !removed.includes(entry))
      .concat(added);
    if ([...removed, ...added].some(belongsInStorage)) {
      await logStorage.writeDay(day, entries.filter(belongsInStorage));
    }
    cacheDay(day, entries);
  }

  /** Replaces the entries' cached versions with `winners`, and keeps only those that belong here. */
  async function storeWinners(winners: LogEntry[]): Promise<void> {
    if (winners.length === 0) return;
    const added = winners.filter(belongsInMemory);
    const replaced = new Set(winners.flatMap((winner) => findWinner(winner) ?? []));
    const nextEntries = [...entriesById.values()]
      .filter((entry) => !replaced.has(entry))
      .concat(added);
    // Days before the stored months miss changes from here on.
    await markIncompleteBefore(firstStoredDay);
    await updateProgress({ pinnedDays: listPinnedDays(nextEntries, firstStoredDay) });

    // A moved entry leaves its old day first. A kill then leaves it missing until the pull repeats,
    // whereas a second copy would stay.
    const addedDaysById = new Map(added.map((entry) => [getEntryId(entry), getDay(entry.startAt)]));
    const moved = [...replaced].filter(
      (entry) => addedDaysById.get(getEntryId(entry)) !== getDay(entry.startAt),
    );
    for (const [day, entries] of groupByDay(moved)) await changeDay(day, entries, []);
    for (const [day, entries] of groupByDay(added)) {
      await changeDay(
        day,
        entries.flatMap((entry) => findWinner(entry) ?? []),
        entries,
      );
    }
  }

  return {
    firstStoredDay,
    getProgress: () => progress,
    restoreProgress: async () => void (progress = await logStorage.readProgress()),
    updateProgress,
    getDayEntries,
    findEntry: (entryId: string) => entriesById.get(entryId),
    listEntries: () => [...entriesById.values()],
    isDayRead,
    isFullyRead: () => isFullyRead,
    readDays,
    readAllDays,
    keepDays: (days: number[]) => days.forEach((day) => requestedDays.add(day)),
    belongsInMemory,
    selectUnseen,
    storeWinners,
    removeAll: logStorage.removeAll,
  };
}
