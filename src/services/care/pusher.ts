import type { Change } from '@/domain/sync/changes';
import { decideChildPush, decideEntryPush } from '@/domain/sync/conflicts';

import { getFailureReason } from '../failures';
import type { CareContext } from './careContext';
import { PushDeniedError } from './remote';
import type { Replica } from './replica';
import type { ServerClock } from './serverClock';
import { createRetryTimer, createTaskQueue } from './tasks';

/** Sends the outbox to the server, children first. */
export function createPusher(
  { clock, remote, notify }: CareContext,
  replica: Replica,
  serverClock: ServerClock,
) {
  const { outbox } = replica;
  const refusedChanges = new Set<Change>();
  const enqueue = createTaskQueue();
  const retryTimer = createRetryTimer(clock, flush);
  let isEnabled = false;
  let isFlushQueued = false;

  const isLatest = (change: Change) => outbox.findChange(change.document.id) === change;
  const isSendable = (change: Change) =>
    isEnabled && isLatest(change) && !refusedChanges.has(change);

  async function send(change: Change): Promise<void> {
    if (change.kind === 'child') {
      const child = await remote.pushChild(change.document.id, (remoteChild) =>
        decideChildPush(change, remoteChild, serverClock.getNow()),
      );
      await replica.acceptChildren([child]);
    } else {
      const entry = await remote.pushEntry(change.document.id, (remoteEntry) =>
        decideEntryPush(change.document, remoteEntry, serverClock.getNow()),
      );
      await replica.getLog(entry.childId).acceptEntries([entry]);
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

  /** A denial can mean a lost race, a wrong clock or a deleted child, so it is checked once. */
  async function pushChange(change: Change): Promise<void> {
    if (await trySend(change)) return;
    await replica.acceptChildren(await remote.fetchChildren());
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
    retry,
    setEnabled,
    countRefused: () => [...refusedChanges].filter(isLatest).length,
  };
}
