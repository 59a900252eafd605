import type { Child } from '../children/schemas';
import type { LogEntry } from '../log/schemas';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { type ChildChange, getChildPatch } from './changes';

/** A pull starts this long before its cursor, because commits can become visible out of order. */
export const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;

/** The error of a measured clock offset. A stamp within it is not in the server's future. */
const CLOCK_TOLERANCE_MS = 10 * SECOND_MS;

interface Versioned {
  updatedAt: number;
}

/** What a push transaction does. Either way, `document` is what the server holds afterwards. */
export interface PushDecision<Document> {
  action: 'write' | 'adopt';
  document: Document;
}

/** The `updatedAt` of the version that follows `previous`. */
export function getNextStamp(serverNow: number, previous: Versioned | null): number {
  return Math.max(serverNow, (previous?.updatedAt ?? 0) + 1);
}

export function isNewerVersion(candidate: Versioned, current: Versioned | undefined): boolean {
  return current === undefined || candidate.updatedAt > current.updatedAt;
}

/** Assumes that the server read its clock halfway between the request and the response. */
export function getClockOffsetMs(sentAt: number, serverTime: number, receivedAt: number): number {
  return Math.round(serverTime - (sentAt + receivedAt) / 2);
}

/**
 * `remote` is the document with the ID of `local`. The later `updatedAt` wins, and the server wins a
 * tie. A restamped version stays ahead of `confirmed`, the winner that the device knows.
 */
export function decideEntryPush(
  local: LogEntry,
  remote: LogEntry | null,
  confirmed: LogEntry | null,
  serverNow: number,
): PushDecision<LogEntry> {
  if (remote && (remote.userId !== local.userId || !isNewerVersion(local, remote))) {
    return { action: 'adopt', document: remote };
  }
  const isInFuture = local.updatedAt > serverNow + CLOCK_TOLERANCE_MS;
  const updatedAt = isInFuture
    ? Math.max(getNextStamp(serverNow, remote), getNextStamp(serverNow, confirmed))
    : local.updatedAt;
  return { action: 'write', document: { ...local, updatedAt } };
}

/** A deletion is final. Otherwise the changed fields replace the server's. */
export function decideChildPush(
  { document, patch }: ChildChange,
  remote: Child | null,
  serverNow: number,
): PushDecision<Child> {
  if (remote && (remote.deleted || Object.keys(getChildPatch(remote, patch)).length === 0)) {
    return { action: 'adopt', document: remote };
  }
  const updatedAt = getNextStamp(serverNow, remote);
  return { action: 'write', document: { ...(remote ?? document), ...patch, updatedAt } };
}

/** The latest version of each child in either list. */
export function mergeChildren(known: Child[], received: Child[]): Child[] {
  const childrenById = new Map(known.map((child) => [child.id, child]));
  for (const child of received) {
    const current = childrenById.get(child.id);
    if (!current || !isNewerVersion(current, child)) childrenById.set(child.id, child);
  }
  return [...childrenById.values()];
}
