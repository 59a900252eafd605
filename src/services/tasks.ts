import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

import type { Clock } from './types';

const MIN_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

/** Returns a function that runs its tasks one at a time, in order. A failed task stops no other. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

/** Calls `retry` after a delay that doubles with each `schedule` since the last `reset`. */
export function createRetryTimer(clock: Clock, retry: () => void) {
  let delayMs = MIN_RETRY_DELAY_MS;
  let cancelTimeout: (() => void) | undefined;

  function schedule(): void {
    cancelTimeout?.();
    cancelTimeout = clock.scheduleTimeout(retry, delayMs);
    delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function reset(): void {
    cancelTimeout?.();
    delayMs = MIN_RETRY_DELAY_MS;
  }

  return { schedule, reset };
}

/** Calls `start`, and again with a backoff after each job that reports an error, until `stop`. */
export function keepRunning<Job extends { stop(): void }>(
  clock: Clock,
  start: (onError: () => void) => Job,
) {
  const retryTimer = createRetryTimer(clock, startJob);
  let currentJob: Job | null = null;

  function stopJob(): void {
    currentJob?.stop();
    currentJob = null;
  }

  function startJob(): void {
    const job = start(() => {
      if (job !== currentJob) return;
      stopJob();
      retryTimer.schedule();
    });
    currentJob = job;
  }

  function stop(): void {
    retryTimer.reset();
    stopJob();
  }

  startJob();
  return { getCurrent: () => currentJob, stop };
}
