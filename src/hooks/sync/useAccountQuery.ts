import { useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';
import { useDelayedFlag } from '@/hooks/common/useDelayedFlag';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { NETWORK_TIMEOUT_MS } from '@/services/timeout';

/**
 * The first load of the member's profile and children on this device, in the shape of a query.
 * Their listeners retry without end and report no failure, so `isError` is a timeout.
 */
export function useAccountQuery() {
  const { session, care } = useRuntime();
  const isProfileKnown = useStore(
    session.store,
    ({ uid, profile, isProfileMissing }) => uid === null || profile !== null || isProfileMissing,
  );
  const hasChildren = useStore(care.store, (state) => state.isLoaded);
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const isLoaded = isProfileKnown && hasChildren;
  const isError = useDelayedFlag(!isLoaded && isOnline, NETWORK_TIMEOUT_MS, retryCount);

  function refetch(): void {
    setRetryCount(retryCount + 1);
    void care.pullChildren();
  }

  return { isLoaded, isError, refetch };
}
