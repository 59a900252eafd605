import { useEffect, useState } from 'react';

import { useServices } from '@/context/RuntimeProvider';
import { SECOND_MS } from '@/domain/time/durations';

const STARTUP_DELAY_MS = SECOND_MS;

/** False for a moment after mounting, for work that must not compete with the first screen. */
export function useIsStartupComplete(): boolean {
  const { clock } = useServices();
  const [isComplete, setIsComplete] = useState(false);
  useEffect(() => clock.scheduleTimeout(() => setIsComplete(true), STARTUP_DELAY_MS), [clock]);
  return isComplete;
}
