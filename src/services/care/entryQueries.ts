import type { LogEntry, TimeRange } from '@/domain/log/schemas';
import { compareByStart, listDays, type SparseType, startsInRange } from '@/domain/sync/days';
import { applyEntryId, getEntryId, isWinningVersion, selectWinners } from '@/domain/sync/versions';

import type { Replica } from './replica';

/** The winning version of an entry, which can be a tombstone. */
export function findEntry(
  replica: Replica,
  childId: string,
  entryId: string,
): LogEntry | undefined {
  const confirmed = replica.getLog(childId).findEntry(entryId);
  const change = replica.outbox.findChange(entryId);
  return change?.kind === 'entry' && isWinningVersion(change.document, confirmed)
    ? change.document
    : confirmed;
}

/** The live entries among `versions` and the outbox as the screens get them, by `startAt`. */
export function listCurrentEntries(
  replica: Replica,
  childId: string,
  versions: LogEntry[],
): LogEntry[] {
  const pendingVersions = replica.outbox.listEntryChanges(childId).map(({ document }) => document);
  const candidates = [...versions, ...pendingVersions];
  const log = replica.getLog(childId);
  const confirmedVersions = candidates.flatMap(
    (version) => log.findEntry(getEntryId(version)) ?? [],
  );
  return selectWinners([...confirmedVersions, ...candidates])
    .filter((version) => !version.deleted)
    .map(applyEntryId)
    .sort(compareByStart);
}

/** The known entries that start in `range`. */
export function listEntries(replica: Replica, childId: string, range: TimeRange): LogEntry[] {
  const versions = listDays(range).flatMap(replica.getLog(childId).getDayEntries);
  return listCurrentEntries(replica, childId, versions).filter((entry) =>
    startsInRange(entry, range),
  );
}

/** Includes the child's open sleeps and last weights, however old. */
export function listPinnedEntries(replica: Replica, childId: string): LogEntry[] {
  const log = replica.getLog(childId);
  return listCurrentEntries(
    replica,
    childId,
    log.getProgress().pinnedDays.flatMap(log.getDayEntries),
  );
}

export function listEntriesOfType(replica: Replica, childId: string, type: SparseType): LogEntry[] {
  const isOfType = (entry: LogEntry) => entry.type === type;
  const versions = replica.getLog(childId).listEntries().filter(isOfType);
  return listCurrentEntries(replica, childId, versions).filter(isOfType);
}

/** Wraps `select` so that it returns the same array while the entries' versions are the same. */
export function memoizeEntries<Input>(select: (input: Input) => LogEntry[]) {
  let previousEntries: LogEntry[] = [];
  function isUnchanged({ id, updatedAt, userId }: LogEntry, index: number): boolean {
    const previous = previousEntries[index];
    return id === previous?.id && updatedAt === previous.updatedAt && userId === previous.userId;
  }

  return (input: Input): LogEntry[] => {
    const entries = select(input);
    if (entries.length !== previousEntries.length || !entries.every(isUnchanged)) {
      previousEntries = entries;
    }
    return previousEntries;
  };
}
