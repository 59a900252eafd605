import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';

export function useIsOnline(): boolean {
  return useStore(useRuntime().network.store, (state) => state.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(useRuntime().network.store, (state) => state.isForeground);
}
