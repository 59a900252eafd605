import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

import type { Clock } from '../types';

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
