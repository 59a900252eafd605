import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/context/RuntimeProvider';

/** Empty for a guest. `isLoaded` is false only until the first pull on a new device. */
export function useChildren() {
  return useStore(
    useRuntime().care.store,
    useShallow(({ children, activeChild, isLoaded }) => ({ children, activeChild, isLoaded })),
  );
}
