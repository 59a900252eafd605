import { useEffect, useState } from 'react';

import { useServices } from '@/context/RuntimeProvider';

/** True once `isActive` has been true for `delayMs` without interruption or change of `resetCount`. */
export function useDelayedFlag(isActive: boolean, delayMs: number, resetCount = 0): boolean {
  const { clock } = useServices();
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isActive) return;
    const cancelTimeout = clock.scheduleTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      cancelTimeout();
      setHasElapsed(false);
    };
  }, [clock, isActive, delayMs, resetCount]);

  return isActive && hasElapsed;
}
