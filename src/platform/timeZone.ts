import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { Services } from '@/services/types';

function getSystemTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/**
 * Hermes caches the time zone of its launch (facebook/hermes#1751), while the native date pickers
 * follow the system's. Only a new runtime picks up a change. Call this at launch.
 */
export function createTimeZoneReload(): Services['reloadIfTimeZoneChanged'] {
  const launchTimeZone = getSystemTimeZone();
  return () => {
    if (getSystemTimeZone() === launchTimeZone) return;
    void reloadAppAsync(`timeZone changed from ${launchTimeZone}`);
  };
}
