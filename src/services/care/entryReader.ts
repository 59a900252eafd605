import type { EntryType, LogEntry, TimeRange } from '@/domain/log/schemas';
import { ALL_TIME, startsInRange } from '@/domain/sync/days';
import { selectWinners } from '@/domain/sync/versions';

import type { CareContext } from './careContext';
import { listCurrentEntries } from './entryQueries';
import type { Replica } from './replica';

/** One-time reads of any range. They keep nothing that they fetch, and reject if incomplete. */
export function createEntryReader({ remote }: CareContext, replica: Replica) {
  async function fetchWinners(childId: string, versions: LogEntry[]): Promise<LogEntry[]> {
    return selectWinners([...versions, ...(await remote.fetchOtherVersions(childId, versions))]);
  }

  /** The live entries that start in `range`, unsynced ones included, by `startAt`. */
  async function readEntries(childId: string, range: TimeRange): Promise<LogEntry[]> {
    const log = replica.getLog(childId);
    await log.loadStoredDays();
    const missingRange = { ...range, endAt: Math.min(range.endAt, log.getCompleteStartAt()) };
    const fetchedVersions =
      missingRange.startAt < missingRange.endAt
        ? await fetchWinners(childId, await remote.fetchEntries(childId, missingRange))
        : [];
    const isInRange = (entry: LogEntry) => startsInRange(entry, range);
    const versions = [...fetchedVersions, ...log.listEntries().filter(isInRange)];
    return listCurrentEntries(replica, childId, versions).filter(isInRange);
  }

  /** The first `startAt` on the server whose version is neither superseded nor deleted here. */
  async function fetchFirstLiveStartAt(
    childId: string,
    minStartAt: number,
  ): Promise<number | null> {
    const startAt = await remote.fetchFirstStartAt(childId, minStartAt);
    if (startAt === null) return null;
    const range = { startAt, endAt: startAt + 1 };
    const winners = await fetchWinners(childId, await remote.fetchEntries(childId, range));
    const entries = listCurrentEntries(replica, childId, winners);
    if (entries.some((entry) => startsInRange(entry, range))) return startAt;
    return fetchFirstLiveStartAt(childId, range.endAt);
  }

  /** The `startAt` of the child's first entry, unsynced ones included, or null without any. */
  async function findFirstEntryAt(childId: string): Promise<number | null> {
    const confirmedAt = replica.isConfirmed(childId)
      ? await fetchFirstLiveStartAt(childId, ALL_TIME.startAt)
      : null;
    const pendingAt = listCurrentEntries(replica, childId, [])[0]?.startAt ?? null;
    return pendingAt === null ? confirmedAt : Math.min(pendingAt, confirmedAt ?? pendingAt);
  }

  /** Every child's live entries of `type` as the server has them, since the device can be behind. */
  async function fetchHouseholdEntries(type: EntryType, range: TimeRange): Promise<LogEntry[]> {
    const children = (await remote.fetchChildren()).children.filter((child) => !child.deleted);
    const winners = await Promise.all(
      children.map(async ({ id }) =>
        fetchWinners(id, await remote.fetchEntriesOfType(id, type, range)),
      ),
    );
    return winners
      .flat()
      .filter((entry) => !entry.deleted && entry.type === type && startsInRange(entry, range));
  }

  return { readEntries, findFirstEntryAt, fetchHouseholdEntries };
}
