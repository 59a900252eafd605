import type { LogEntry, TimeRange } from '@/domain/log/schemas';
import { isNewerVersion } from '@/domain/sync/conflicts';
import { compareByStart, listDays } from '@/domain/sync/days';

import type { Replica } from './replica';

/** The version of an entry that the screens show, which can be a tombstone. */
export function findEntry(
  replica: Replica,
  childId: string,
  entryId: string,
): LogEntry | undefined {
  const confirmed = replica.getLog(childId).findEntry(entryId);
  const change = replica.outbox.findChange(entryId);
  return change?.kind === 'entry' && isNewerVersion(change.document, confirmed)
    ? change.document
    : confirmed;
}

/** The current version of each entry that is in `days` or in the outbox, by `startAt`. */
function listCurrentEntries(replica: Replica, childId: string, days: number[]): LogEntry[] {
  const entryIds = new Set([
    ...days.flatMap(replica.getLog(childId).getDayEntries).map(({ id }) => id),
    ...replica.outbox.listEntryChanges(childId).map(({ document }) => document.id),
  ]);
  return [...entryIds]
    .flatMap((entryId) => findEntry(replica, childId, entryId) ?? [])
    .filter((entry) => !entry.deleted)
    .sort(compareByStart);
}

/** The known entries that start in `range`. */
export function listEntries(replica: Replica, childId: string, range: TimeRange): LogEntry[] {
  return listCurrentEntries(replica, childId, listDays(range)).filter(
    ({ startAt }) => range.startAt <= startAt && startAt < range.endAt,
  );
}

/** Includes the child's open sleeps and last weights, however old. */
export function listPinnedEntries(replica: Replica, childId: string): LogEntry[] {
  return listCurrentEntries(replica, childId, replica.getLog(childId).getProgress().pinnedDays);
}

/** Wraps `select` so that it returns the same array while the entries' versions are the same. */
export function memoizeEntries<Input>(select: (input: Input) => LogEntry[]) {
  let previousEntries: LogEntry[] = [];
  const isUnchanged = ({ id, updatedAt }: LogEntry, index: number) =>
    id === previousEntries[index]?.id && updatedAt === previousEntries[index]?.updatedAt;

  return (input: Input): LogEntry[] => {
    const entries = select(input);
    if (entries.length !== previousEntries.length || !entries.every(isUnchanged)) {
      previousEntries = entries;
    }
    return previousEntries;
  };
}
