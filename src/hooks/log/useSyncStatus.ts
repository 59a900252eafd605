import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/context/RuntimeProvider';

/** `pendingCount` includes the refused changes. */
export function useSyncStatus() {
  const { store, dismissDroppedNotice } = useRuntime().care;
  return useStore(
    store,
    useShallow(({ pendingCount, refusedCount, droppedNotice }) => ({
      pendingCount,
      refusedCount,
      droppedNotice,
      dismissDroppedNotice,
    })),
  );
}
