import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '@/context/RuntimeProvider';
import type { LogEntry } from '@/domain/log/schemas';
import type { CareState } from '@/services/care';

/**
 * Subscribes to the entries that `selectEntries` returns while the screen is focused. A hidden screen
 * neither runs the selector nor renders for a change, and reads the store again on focus.
 */
export function useScreenEntries(selectEntries: (state: CareState) => LogEntry[]): LogEntry[] {
  const { store } = useRuntime().care;
  // Undefined outside a navigator, where nothing is hidden.
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFocus = navigation?.addListener('focus', notify);
      const unsubscribeStore = store.subscribe(() => {
        if (navigation?.isFocused() ?? true) notify();
      });
      return () => {
        unsubscribeFocus?.();
        unsubscribeStore();
      };
    },
    [store, navigation],
  );

  return useSyncExternalStore(subscribe, () => selectEntries(store.getState()));
}
