import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

function getSystemTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/**
 * Hermes caches the time zone of its launch (facebook/hermes#1751), while the native date pickers
 * follow the system's. Only a new runtime picks up a change. It starts on the return from the
 * background, where the system could have ended the app anyway.
 */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = getSystemTimeZone();
  let wasInBackground = false;
  AppState.addEventListener('change', (appState) => {
    if (appState === 'inactive') return;
    const hasReturned = wasInBackground && appState === 'active';
    wasInBackground = appState === 'background';
    if (hasReturned && getSystemTimeZone() !== launchTimeZone) {
      void reloadAppAsync(`timeZone changed from ${launchTimeZone}`);
    }
  });
}
