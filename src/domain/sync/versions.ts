import type { LogEntry } from '../log/schemas';

// An entry has one or more versions, each a document: the first, and corrections that name it.

/** The ID of the entry's first version, which identifies the entry. */
export function getEntryId({ id, supersedesEntryId }: LogEntry): string {
  return supersedesEntryId ?? id;
}

/**
 * Whether `candidate` replaces `current`. The later `updatedAt` wins, then the greater document ID.
 * A transfer to the child's owner changes neither, and replaces only the same document.
 */
export function isWinningVersion(candidate: LogEntry, current: LogEntry | undefined): boolean {
  if (current === undefined) return true;
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  if (candidate.id !== current.id) return candidate.id > current.id;
  return candidate.isAuthorRemoved && !current.isAuthorRemoved;
}

/** The winning version of each entry in `versions`, which can be a tombstone. */
export function selectWinners(versions: LogEntry[]): LogEntry[] {
  const winnersByEntryId = new Map<string, LogEntry>();
  for (const version of versions) {
    const entryId = getEntryId(version);
    if (isWinningVersion(version, winnersByEntryId.get(entryId))) {
      winnersByEntryId.set(entryId, version);
    }
  }
  return [...winnersByEntryId.values()];
}

/** `version` as the screens get it, with an `id` that stays the same across corrections. */
export function applyEntryId(version: LogEntry): LogEntry {
  return version.supersedesEntryId === null ? version : { ...version, id: getEntryId(version) };
}

/** Only a member's own first version is edited in place. Any other edit is a new correction. */
export function canEditInPlace(version: LogEntry, uid: string): boolean {
  return version.supersedesEntryId === null && version.userId === uid && !version.isAuthorRemoved;
}
