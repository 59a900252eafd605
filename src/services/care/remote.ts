import type { Child } from '@/domain/children/schemas';
import type { EntryType, LogEntry, TimeRange } from '@/domain/log/schemas';
import type { PushDecision } from '@/domain/sync/conflicts';

/** The server refused a write. Sending it again unchanged is unlikely to help. */
export class PushDeniedError extends Error {}

export type DecidePush<Document> = (remote: Document | null) => PushDecision<Document>;

export interface Observer<Value> {
  onValue(value: Value): void;
  /** The subscription has ended. */
  onError(error: unknown): void;
}

export interface ChildList {
  children: Child[];
  /** Every child that the member can read, including a malformed one that `children` lacks. */
  readableIds: string[];
}

export interface EntryBatch {
  entries: LogEntry[];
  /** The latest `syncedAt` among `entries`. */
  cursor: number;
}

/**
 * The children that one member owns or shares, and their entries, on the server. Reads include
 * tombstones and superseded versions unless noted.
 */
export interface CareRemote {
  fetchServerTime(): Promise<number>;
  /** Runs `decide` in a transaction, and resolves with the document that the server then holds. */
  pushChild(childId: string, decide: DecidePush<Child>): Promise<Child>;
  pushEntry(entryId: string, decide: DecidePush<LogEntry>): Promise<LogEntry>;
  fetchChildren(): Promise<ChildList>;
  fetchEntries(childId: string, range: TimeRange): Promise<LogEntry[]>;
  fetchEntriesOfType(childId: string, type: EntryType, range: TimeRange): Promise<LogEntry[]>;
  /** The other versions of the entries that `versions` belong to. May repeat some of `versions`. */
  fetchOtherVersions(childId: string, versions: LogEntry[]): Promise<LogEntry[]>;
  /** The earliest `startAt` from `minStartAt` on, among the versions that are not tombstones. */
  fetchFirstStartAt(childId: string, minStartAt: number): Promise<number | null>;
  /** The latest `syncedAt` among the child's entries, or 0. */
  fetchCursor(childId: string): Promise<number>;
  watchChildren(observer: Observer<ChildList>): () => void;
  /** Reports the entries with `syncedAt >= since` in that order, then each change. May repeat. */
  watchEntries(childId: string, since: number, observer: Observer<EntryBatch>): () => void;
}
