import { CURSOR_OVERLAP_MS } from '@/domain/sync/conflicts';

import type { ChildLog } from './childLog';
import type { CareContext } from './careContext';
import type { CareRemote } from './remote';
import type { Replica } from './replica';
import { keepRunning } from '../tasks';

/** Keeps one child's log up to date until `stop` or the first failure. */
function startLogPull(remote: CareRemote, log: ChildLog, onError: () => void) {
  let unsubscribe: (() => void) | undefined;
  let isStopped = false;
  let isBackfilling = false;

  async function pullPages(): Promise<void> {
    while (log.needsBackfill() && !isStopped) await log.pullBackfillPage();
  }

  /** Pulls the stored days that are incomplete, on a new device or after a corrupt day. */
  function backfill(): void {
    if (!unsubscribe || isBackfilling || !log.needsBackfill()) return;
    isBackfilling = true;
    pullPages().then(() => (isBackfilling = false), onError);
  }

  async function listen(): Promise<void> {
    const cursor = await log.loadCursor();
    if (isStopped) return;
    // A failed batch rejects the chain, so no later batch moves the cursor past it.
    let lastBatch = Promise.resolve();
    unsubscribe = remote.watchEntries(log.childId, cursor - CURSOR_OVERLAP_MS, {
      onValue(batch) {
        lastBatch = lastBatch.then(() => log.acceptBatch(batch));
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

/** Listens to the member's children and to each child's entries. Each listener restarts alone. */
export function createPuller({ clock, remote }: CareContext, replica: Replica) {
  const logPullsByChildId = new Map<string, ReturnType<typeof keepLogPulled>>();
  let childrenPull: ReturnType<typeof keepChildrenPulled> | null = null;

  function keepLogPulled(childId: string) {
    return keepRunning(clock, (onError) => startLogPull(remote, replica.getLog(childId), onError));
  }

  function keepChildrenPulled() {
    return keepRunning(clock, (onError) => ({
      stop: remote.watchChildren({
        onValue: (childList) => void replica.acceptChildList(childList).catch(onError),
        onError,
      }),
    }));
  }

  /** Follows a change of the children or of a log's progress. */
  function refresh(): void {
    const children = childrenPull ? replica.getChildren() : [];
    const childIds = children.map(({ id }) => id).filter(replica.isConfirmed);
    for (const [childId, pull] of logPullsByChildId) {
      if (childIds.includes(childId)) pull.getCurrent()?.backfill();
      else if (logPullsByChildId.delete(childId)) pull.stop();
    }
    for (const childId of childIds.filter((id) => !logPullsByChildId.has(id))) {
      logPullsByChildId.set(childId, keepLogPulled(childId));
    }
  }

  function setEnabled(isEnabled: boolean): void {
    if (isEnabled === (childrenPull !== null)) return;
    childrenPull?.stop();
    childrenPull = isEnabled ? keepChildrenPulled() : null;
    refresh();
  }

  return { setEnabled, refresh };
}
