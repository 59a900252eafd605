import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';
import { SECOND_MS } from '@/domain/time/durations';
import { useDelayedFlag } from '@/hooks/common/useDelayedFlag';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useSyncStatus } from '@/hooks/log/useSyncStatus';

/** A save that syncs within this time shows nothing. */
const PENDING_DELAY_MS = 3 * SECOND_MS;

export type SyncAlert = 'refused' | 'dropped' | 'pending';

/** Shows `message` each time `count` rises, but not for the count found at mount. */
function useErrorToastOnIncrease(count: number, message: string): void {
  const { toasts } = useRuntime();
  const previousCountRef = useRef(count);

  useEffect(() => {
    if (count > previousCountRef.current) toasts.show({ kind: 'error', message });
    previousCountRef.current = count;
  }, [toasts, count, message]);
}

export function useUnreadableCount(): number {
  return useStore(useRuntime().care.store, (state) => state.unreadableCount);
}

/** The most urgent sync state worth showing, or null. A new failure also shows a toast. */
export function useSyncAlert(): SyncAlert | null {
  const { t } = useTranslation();
  const { pendingCount, refusedCount, droppedNotice } = useSyncStatus();
  const unreadableCount = useUnreadableCount();
  const isOnline = useIsOnline();
  const isSlow = useDelayedFlag(pendingCount > 0, PENDING_DELAY_MS);
  useErrorToastOnIncrease(refusedCount, t('sync.refusedToast'));
  useErrorToastOnIncrease(droppedNotice?.entryCount ?? 0, t('sync.droppedToast'));

  if (refusedCount > 0 || unreadableCount > 0) return 'refused';
  if (droppedNotice) return 'dropped';
  return pendingCount > 0 && (isSlow || !isOnline) ? 'pending' : null;
}
