import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useRuntime } from '@/context/RuntimeProvider';

/**
 * Applies a change of the time zone when the app returns from the background to this route. That
 * reloads the app, so the route must hold no unsaved input.
 */
export function useTimeZoneReload(): void {
  const { network, services } = useRuntime();
  useFocusEffect(
    useCallback(
      () =>
        network.store.subscribe(({ isForeground }, previous) => {
          if (isForeground && !previous.isForeground) services.reloadIfTimeZoneChanged();
        }),
      [network, services],
    ),
  );
}
