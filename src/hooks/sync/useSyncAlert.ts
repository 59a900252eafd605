import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime, useServices } from '@/context/RuntimeProvider';
import { SECOND_MS } from '@/domain/time/durations';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useSyncStatus } from '@/hooks/log/useSyncStatus';

/** A save that syncs within this time shows nothing. */
const PENDING_DELAY_MS = 3 * SECOND_MS;

export type SyncAlert = 'refused' | 'dropped' | 'pending';

/** True once `isActive` has been true for `delayMs` without interruption. */
function useDelayedFlag(isActive: boolean, delayMs: number): boolean {
  const { clock } = useServices();
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isActive) return;
    const cancelTimeout = clock.scheduleTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      cancelTimeout();
      setHasElapsed(false);
    };
  }, [clock, isActive, delayMs]);

  return isActive && hasElapsed;
}

/** Shows `message` each time `count` rises, but not for the count found at mount. */
function useErrorToastOnIncrease(count: number, message: string): void {
  const { toasts } = useRuntime();
  const previousCountRef = useRef(count);

  useEffect(() => {
    if (count > previousCountRef.current) toasts.show({ kind: 'error', message });
    previousCountRef.current = count;
  }, [toasts, count, message]);
}

/** The most urgent sync state worth showing, or null. A new failure also shows a toast. */
export function useSyncAlert(): SyncAlert | null {
  const { t } = useTranslation();
  const { pendingCount, refusedCount, droppedNotice } = useSyncStatus();
  const isOnline = useIsOnline();
  const isSlow = useDelayedFlag(pendingCount > 0, PENDING_DELAY_MS);
  useErrorToastOnIncrease(refusedCount, t('sync.refusedToast'));
  useErrorToastOnIncrease(droppedNotice?.entryCount ?? 0, t('sync.droppedToast'));

  if (refusedCount > 0) return 'refused';
  if (droppedNotice) return 'dropped';
  return pendingCount > 0 && (isSlow || !isOnline) ? 'pending' : null;
}
