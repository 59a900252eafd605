import { SECOND_MS } from '@/domain/time/durations';

import { AppError } from './failures';
import type { Clock } from './types';

export const NETWORK_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Rejects as `offline` when `request` is still pending after `NETWORK_TIMEOUT_MS`. The SDK's own
 * timeouts start only after the token refresh, which can stall for longer than that.
 */
export function applyNetworkTimeout<Result>(
  clock: Clock,
  request: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.scheduleTimeout(
      () => reject(new AppError('offline', `No response within timeoutMs=${NETWORK_TIMEOUT_MS}`)),
      NETWORK_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(cancelTimeout);
  });
}
