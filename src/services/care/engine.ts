import { AppError } from '../failures';
import type { KeyValueStorage } from '../types';
import { createEditActions, type EditActions } from './actions';
import type { CareContext } from './careContext';
import { createEntryReader } from './entryReader';
import { createPuller } from './puller';
import { createPusher } from './pusher';
import { createReplica } from './replica';
import { createServerClock } from './serverClock';
import { createTaskQueue } from '../tasks';

export interface SyncConditions {
  /** The device is online, and requests carry this member's credentials. */
  isConnected: boolean;
  isForeground: boolean;
}

/** Keeps a response that arrives after sign-out from storing the member's data again. */
function guardWrites(storage: KeyValueStorage, isClosed: () => boolean): KeyValueStorage {
  const rejectWrite = () => Promise.reject(new Error('The care engine is closed'));
  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    multiGet: (keys) => storage.multiGet(keys),
    setItem: (key, value) => (isClosed() ? rejectWrite() : storage.setItem(key, value)),
    removeItem: (key) => (isClosed() ? rejectWrite() : storage.removeItem(key)),
    multiRemove: (keys) => (isClosed() ? rejectWrite() : storage.multiRemove(keys)),
  };
}

/** Storage and sync for one member. See docs/sync.md. */
export function createCareEngine(options: CareContext) {
  let isClosed = false;
  let isRestored = false;
  let revokedShareCount = 0;
  let conditions: SyncConditions = { isConnected: false, isForeground: true };

  const storage = guardWrites(options.storage, () => isClosed);
  const context: CareContext = { ...options, storage, notify };
  const replica = createReplica(context);
  const serverClock = createServerClock(context);
  const actions = createEditActions(context, replica, serverClock);
  const pusher = createPusher(context, replica, serverClock);
  const puller = createPuller(context, replica);
  const enqueueAction = createTaskQueue();

  function notify(): void {
    if (isClosed || !isRestored) return;
    const previousCount = revokedShareCount;
    revokedShareCount = replica.getRevokedShares().length;
    // A new invitation makes the entries of a revoked share sendable again.
    if (revokedShareCount !== previousCount) pusher.retry();
    puller.refresh();
    options.notify();
  }

  function applyConditions(): void {
    const canSync = isRestored && !isClosed && conditions.isConnected;
    pusher.setEnabled(canSync);
    puller.setEnabled(canSync && conditions.isForeground);
  }

  function setConditions(nextConditions: SyncConditions): void {
    conditions = nextConditions;
    applyConditions();
  }

  /** No action runs before this succeeds, because it could overwrite an unread outbox record. */
  async function restoreOnce(): Promise<void> {
    if (isRestored) return;
    try {
      await Promise.all([replica.restore(), serverClock.restore()]);
    } catch (cause) {
      throw new AppError('storageFailed', `Could not read the data of uid=${options.uid}`, {
        cause,
      });
    }
    isRestored = true;
    applyConditions();
    notify();
  }

  function runAction<Result>(action: (actions: EditActions) => Promise<Result>): Promise<Result> {
    return enqueueAction(async () => {
      await restoreOnce();
      const result = await action(actions);
      pusher.flush();
      return result;
    });
  }

  function close(): void {
    isClosed = true;
    applyConditions();
  }

  return {
    uid: options.uid,
    replica,
    restore: () => enqueueAction(restoreOnce),
    runAction,
    setConditions,
    retrySync: pusher.retry,
    countRefused: pusher.countRefused,
    reader: createEntryReader(context, replica),
    flushChild: (childId: string) =>
      enqueueAction(restoreOnce).then(() => pusher.flushChild(childId)),
    pullChildren: () => enqueueAction(restoreOnce).then(replica.pullChildren),
    close,
  };
}

export type CareEngine = ReturnType<typeof createCareEngine>;
