import { CURSOR_OVERLAP_MS } from '@/domain/sync/conflicts';
import { getBackfillPage } from '@/domain/sync/days';

import type { ChildLog } from './childLog';
import type { CareContext } from './careContext';
import type { CareRemote } from './remote';
import type { Replica } from './replica';
import { createRetryTimer } from './tasks';

/** Keeps one child's log up to date until `stop` or the first failure. */
function startLogPull(remote: CareRemote, log: ChildLog, onError: () => void) {
  const { childId, firstStoredDay } = log;
  let unsubscribe: (() => void) | undefined;
  let isStopped = false;
  let isBackfilling = false;

  const getNextPage = () => getBackfillPage(log.getProgress().firstCompleteDay, firstStoredDay);

  async function pullPages(): Promise<void> {
    for (let page = getNextPage(); page && !isStopped; page = getNextPage()) {
      const isFirstPage = page.endDay === null;
      const results = await Promise.all([
        remote.fetchEntries(childId, page),
        isFirstPage ? remote.fetchLastWeight(childId) : [],
      ]);
      await log.acceptBackfillPage(page, results.flat());
    }
  }

  /** Pulls the stored days that are incomplete, on a new device or after a corrupt day. */
  function backfill(): void {
    if (!unsubscribe || isBackfilling || !getNextPage()) return;
    isBackfilling = true;
    pullPages().then(() => (isBackfilling = false), onError);
  }

  async function listen(): Promise<void> {
    await log.restored;
    // The cursor is taken before any day is pulled, so that no change falls between the two.
    const cursor = log.getProgress().cursor ?? (await remote.fetchCursor(childId));
    await log.acceptEntries([], cursor);
    if (isStopped) return;
    // A failed batch rejects the chain, so no later batch moves the cursor past it.
    let lastBatch = Promise.resolve();
    unsubscribe = remote.watchEntries(childId, cursor - CURSOR_OVERLAP_MS, {
      onValue(batch) {
        lastBatch = lastBatch.then(() => log.acceptEntries(batch.entries, batch.cursor));
        lastBatch.catch(onError);
      },
      onError,
    });
    backfill();
  }

  function stop(): void {
    isStopped = true;
    unsubscribe?.();
  }

  listen().catch(onError);
  return { backfill, stop };
}

/** Listens to the member's children and to each child's entries. A failure restarts all of them. */
export function createPuller({ clock, remote }: CareContext, replica: Replica) {
  const retryTimer = createRetryTimer(clock, connect);
  let connection: ReturnType<typeof openConnection> | null = null;
  let isEnabled = false;

  function openConnection() {
    const pullsByChildId = new Map<string, ReturnType<typeof startLogPull>>();
    let isClosed = false;
    const unsubscribeChildren = remote.watchChildren({
      onValue: (children) => void replica.acceptChildren(children).catch(handleError),
      onError: handleError,
    });

    function handleError(): void {
      if (isClosed) return;
      disconnect();
      retryTimer.schedule();
    }

    function refresh(): void {
      const childIds = replica.getChildren().map(({ id }) => id);
      for (const [childId, pull] of pullsByChildId) {
        if (childIds.includes(childId)) pull.backfill();
        else if (pullsByChildId.delete(childId)) pull.stop();
      }
      for (const childId of childIds.filter((id) => !pullsByChildId.has(id))) {
        pullsByChildId.set(childId, startLogPull(remote, replica.getLog(childId), handleError));
      }
    }

    function close(): void {
      isClosed = true;
      unsubscribeChildren();
      pullsByChildId.forEach((pull) => pull.stop());
    }

    return { refresh, close };
  }

  function connect(): void {
    connection = openConnection();
    connection.refresh();
  }

  function disconnect(): void {
    connection?.close();
    connection = null;
  }

  function setEnabled(value: boolean): void {
    if (value === isEnabled) return;
    isEnabled = value;
    retryTimer.reset();
    if (isEnabled) connect();
    else disconnect();
  }

  /** `refresh` follows a change of the children or of a log's progress. */
  return { setEnabled, refresh: () => connection?.refresh() };
}
