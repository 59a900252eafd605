import type { LogEntry } from '@/domain/log/schemas';
import { type Change, getSubjectId } from '@/domain/sync/changes';
import { decideChildPush, decideEntryPush, isNewerVersion } from '@/domain/sync/conflicts';
import { getEntryId } from '@/domain/sync/versions';

import { AppError, getFailureReason } from '../failures';
import type { CareContext } from './careContext';
import { PushDeniedError } from './remote';
import type { Replica } from './replica';
import type { ServerClock } from './serverClock';
import { createRetryTimer, createTaskQueue } from '../tasks';

/** Sends the outbox to the server, children first. */
export function createPusher(
  { clock, remote, createId, notify }: CareContext,
  replica: Replica,
  serverClock: ServerClock,
) {
  const { outbox } = replica;
  const refusedChanges = new Set<Change>();
  const enqueue = createTaskQueue();
  const retryTimer = createRetryTimer(clock, flush);
  let isEnabled = false;
  let isFlushQueued = false;

  const isPending = (change: Change) =>
    outbox.findChange(getSubjectId(change)) === change && !replica.isRevokedChange(change);
  const isSendable = (change: Change) =>
    isEnabled && isPending(change) && !refusedChanges.has(change);

  async function pushVersion(version: LogEntry): Promise<LogEntry> {
    const entryId = getEntryId(version);
    const confirmed = replica.getLog(version.childId).findEntry(entryId) ?? null;
    const stored = await remote.pushEntry(version.id, (remoteVersion) =>
      decideEntryPush(version, remoteVersion, confirmed, serverClock.getNow()),
    );
    if (stored.userId === version.userId || !isNewerVersion(version, stored)) return stored;
    // The document passed to the child's owner before this member was invited again.
    return pushVersion({ ...version, id: createId(), supersedesEntryId: entryId });
  }

  async function send(change: Change): Promise<void> {
    if (change.kind === 'child') {
      const child = await remote.pushChild(change.document.id, (remoteChild) =>
        decideChildPush(change, remoteChild, serverClock.getNow()),
      );
      await replica.acceptChild(child);
    } else {
      const { document } = change;
      await replica.getLog(document.childId).acceptPush(() => pushVersion(document));
    }
    await replica.dequeue(change);
  }

  /** Resolves with false when the server denies the write. */
  async function trySend(change: Change): Promise<boolean> {
    try {
      await send(change);
      return true;
    } catch (error) {
      if (error instanceof PushDeniedError) return false;
      throw error;
    }
  }

  /** A denial can mean a lost race, a wrong clock or the end of access, so it is checked once. */
  async function pushChange(change: Change): Promise<void> {
    if (await trySend(change)) return;
    await replica.pullChildren();
    if (!isSendable(change)) return;
    await serverClock.measureOffset();
    if (await trySend(change)) return;
    refusedChanges.add(change);
    notify();
  }

  /** Resolves with false when a change needs another attempt. */
  async function pushOutbox(): Promise<boolean> {
    const entryChanges = outbox.listChanges().filter((change) => change.kind === 'entry');
    let isComplete = true;
    for (const change of [...outbox.listChildChanges(), ...entryChanges]) {
      if (!isSendable(change)) continue;
      try {
        await pushChange(change);
      } catch (error) {
        isComplete = false;
        // Entries depend on their child. Any other failure concerns only its own change.
        if (change.kind === 'child' || getFailureReason(error) === 'offline') break;
      }
    }
    return isComplete;
  }

  function flush(): void {
    if (!isEnabled || isFlushQueued) return;
    isFlushQueued = true;
    void enqueue(async () => {
      isFlushQueued = false;
      if (await pushOutbox()) retryTimer.reset();
      else if (isEnabled) retryTimer.schedule();
    });
  }

  /** Also sends the refused changes again. */
  function retry(): void {
    if (!isEnabled) return;
    refusedChanges.clear();
    notify();
    flush();
  }

  /** Sends the outbox now, and rejects if an entry of `childId` stays in it. */
  async function flushChild(childId: string): Promise<void> {
    retry();
    // Resolves after the flush that `retry` queued.
    await enqueue(() => Promise.resolve());
    const changes = outbox.listEntryChanges(childId);
    if (changes.length === 0) return;
    const message = `childId=${childId} has unsent changeCount=${changes.length}`;
    if (changes.some(replica.isRevokedChange)) throw new AppError('childNotFound', message);
    const isRefused = changes.every((change) => refusedChanges.has(change));
    throw new AppError(isRefused ? 'unexpected' : 'offline', message);
  }

  function setEnabled(value: boolean): void {
    if (value === isEnabled) return;
    isEnabled = value;
    retryTimer.reset();
    if (!isEnabled) return;
    // The previous offset serves until a denial shows that it is wrong.
    enqueue(serverClock.measureOffset).catch(() => undefined);
    retry();
  }

  return {
    flush,
    flushChild,
    retry,
    setEnabled,
    countRefused: () => [...refusedChanges].filter(isPending).length,
  };
}
