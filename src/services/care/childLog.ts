import type { LogEntry } from '@/domain/log/schemas';
import {
  ALL_TIME,
  getBackfillPage,
  getTimeRange,
  listDays,
  RECENT_DAY_COUNT,
  type SparseType,
  sparseTypeSchema,
} from '@/domain/sync/days';
import { getEntryId, selectWinners } from '@/domain/sync/versions';
import { DAY_MS } from '@/domain/time/durations';

import type { CareContext } from './careContext';
import { createDayCache } from './dayCache';
import type { EntryBatch } from './remote';
import { createTaskQueue } from '../tasks';

/** One child's confirmed entries: fills the day cache from storage and from the server. */
export function createChildLog(context: CareContext, childId: string) {
  const { clock, remote, notify } = context;
  const cache = createDayCache(context, childId);
  const { firstStoredDay, getProgress } = cache;
  const enqueueCacheTask = createTaskQueue();
  const enqueueRequest = createTaskQueue();
  /** Days before the first complete one that were fetched on demand since the app started. */
  const fetchedDays = new Set<number>();
  let isRemoved = false;

  const getFirstCompleteDay = () =>
    Math.max(firstStoredDay, getProgress().firstCompleteDay ?? Infinity);
  const isDayComplete = (day: number) => day >= getFirstCompleteDay() || fetchedDays.has(day);
  const isTypeComplete = (type: SparseType) => getProgress().completeTypes.includes(type);
  const getNextPage = () => getBackfillPage(getProgress().firstCompleteDay, firstStoredDay);

  function runCacheTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueueCacheTask(() => {
      if (isRemoved) throw new Error(`The log of childId=${childId} was removed`);
      return task();
    });
  }

  // An unreadable log starts empty. The first task that needs a stored day reports the failure.
  const restored = runCacheTask(async () => {
    await cache.restoreProgress();
    const now = clock.getNow();
    const recentDays = listDays({ startAt: now - RECENT_DAY_COUNT * DAY_MS, endAt: now + DAY_MS });
    await cache.readDays([...recentDays, ...getProgress().pinnedDays]);
  })
    .catch(() => undefined)
    .finally(notify);

  /** The cursor is taken before any entry is pulled, so that no change falls between the two. */
  async function ensureCursor(): Promise<number> {
    await restored;
    const cursor = getProgress().cursor ?? (await remote.fetchCursor(childId));
    await runCacheTask(() => cache.updateProgress({ cursor }));
    return cursor;
  }

  /**
   * Requests run one at a time, each with the storing of its answer. An answer that was stored late
   * could otherwise restore a version whose successor the cache has seen and not kept.
   */
  function runRequest(request: () => Promise<void>): Promise<void> {
    return enqueueRequest(() => ensureCursor().then(request)).finally(notify);
  }

  /**
   * A cached version was the winner when it arrived, so comparing with it is enough. For any other
   * entry the winner can be in a day that the device lacks, so the server is asked for it.
   */
  async function storeVersions(versions: LogEntry[]): Promise<void> {
    const unseen = await runCacheTask(() => cache.selectUnseen(selectWinners(versions)));
    const unknown = unseen.filter(
      (version) => cache.belongsInMemory(version) && !cache.findEntry(getEntryId(version)),
    );
    const otherVersions = await remote.fetchOtherVersions(childId, unknown);
    await runCacheTask(() => cache.storeWinners(selectWinners([...unseen, ...otherVersions])));
  }

  /** The cursor advances only once all entries of the batch are stored. */
  function acceptBatch({ entries, cursor }: EntryBatch): Promise<void> {
    return runRequest(async () => {
      await storeVersions(entries);
      const nextCursor = Math.max(cursor, getProgress().cursor ?? 0);
      await runCacheTask(() => cache.updateProgress({ cursor: nextCursor }));
    });
  }

  function pullType(type: SparseType): Promise<void> {
    return runRequest(async () => {
      if (isTypeComplete(type)) return;
      await storeVersions(await remote.fetchEntriesOfType(childId, type, ALL_TIME));
      await runCacheTask(() =>
        cache.updateProgress({ completeTypes: [...getProgress().completeTypes, type] }),
      );
    });
  }

  /** Pulls the next incomplete days. The weights follow the recent days, since Home needs both. */
  async function pullBackfillPage(): Promise<void> {
    await runRequest(async () => {
      const page = getNextPage();
      if (!page) return;
      await storeVersions(await remote.fetchEntries(childId, getTimeRange(page)));
      await runCacheTask(async () => {
        // A corrupt day that was found meanwhile leaves a gap between the page and the complete days.
        if (getProgress().firstCompleteDay !== page.endDay) return;
        await cache.updateProgress({ firstCompleteDay: page.firstDay });
      });
    });
    if (!isTypeComplete('weight')) await pullType('weight');
  }

  /** Reads consecutive `days` from storage, and fetches those that the device does not hold. */
  async function loadDays(days: number[]): Promise<void> {
    const listMissingDays = () => days.filter((day) => !isDayComplete(day));
    await runCacheTask(() => cache.readDays(days)).finally(notify);
    if (listMissingDays().length === 0) return;
    await runRequest(async () => {
      const missingDays = listMissingDays();
      if (missingDays.length === 0) return;
      const range = { firstDay: Math.min(...missingDays), endDay: Math.max(...missingDays) + 1 };
      const versions = await remote.fetchEntries(childId, getTimeRange(range));
      cache.keepDays(missingDays);
      await storeVersions(versions);
      for (const day of missingDays) fetchedDays.add(day);
    });
  }

  const loadStoredDays = () => runCacheTask(cache.readAllDays).finally(notify);

  async function loadType(type: SparseType): Promise<void> {
    await loadStoredDays();
    if (!isTypeComplete(type)) await pullType(type);
  }

  /** For a child created on this device, whose log is known to be empty without a pull. */
  function markEmpty(): Promise<void> {
    const completeTypes = sparseTypeSchema.options;
    return runCacheTask(() =>
      cache.updateProgress({ cursor: 0, firstCompleteDay: firstStoredDay, completeTypes }),
    );
  }

  function remove(): Promise<void> {
    isRemoved = true;
    return enqueueCacheTask(cache.removeAll);
  }

  return {
    childId,
    firstStoredDay,
    restored,
    getProgress,
    getDayEntries: cache.getDayEntries,
    findEntry: cache.findEntry,
    listEntries: cache.listEntries,
    /** The device holds every entry that starts from this instant on. Infinity before any pull. */
    getCompleteStartAt: () => getFirstCompleteDay() * DAY_MS,
    hasDays: (days: number[]) => days.every((day) => cache.isDayRead(day) && isDayComplete(day)),
    hasType: (type: SparseType) => cache.isFullyRead() && isTypeComplete(type),
    loadDays,
    loadStoredDays,
    loadType,
    loadCursor: () => enqueueRequest(ensureCursor),
    acceptBatch,
    /** Runs `push`, and stores the version that the server then holds. */
    acceptPush: (push: () => Promise<LogEntry>) =>
      runRequest(async () => storeVersions([await push()])),
    needsBackfill: () => getNextPage() !== null || !isTypeComplete('weight'),
    pullBackfillPage,
    markEmpty,
    remove,
  };
}

export type ChildLog = ReturnType<typeof createChildLog>;
