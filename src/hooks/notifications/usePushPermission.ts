import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';

/** Null until the system has answered. */
export function usePushPermission() {
  return useStore(useRuntime().pushPermission.store, (state) => state.permission);
}

/** Explains notifications when the member leaves the scanner, so no run of scans is interrupted. */
export function useExplanationAfterScan(hasRegistered: boolean): void {
  const { pushPermission } = useRuntime();
  useEffect(() => {
    if (hasRegistered) return () => void pushPermission.openExplanationOnce();
  }, [hasRegistered, pushPermission]);
}
