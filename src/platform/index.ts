import { openSettings } from 'expo-linking';

import type { Services } from '@/services/types';

import { phoneCamera } from './camera';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { phoneLocation } from './location';
import { selectMapView } from './MapView';
import { clipboard, printHtml, shareText } from './sharing';
import { createTextRecognizer } from './textRecognizer';
import { createTimeZoneReload } from './timeZone';
import { VideoView } from './VideoView';

export function createPhoneServices(
  FallbackMapView: Services['MapView'],
): Omit<
  Services,
  'firebase' | 'storage' | 'clock' | 'createId' | 'push' | 'reminders' | 'allowedMediaOrigins'
> {
  return {
    connectivity: createConnectivity(),
    camera: phoneCamera,
    textRecognizer: createTextRecognizer(),
    DatePicker,
    VideoView,
    location: phoneLocation,
    MapView: selectMapView(FallbackMapView),
    openSystemSettings: openSettings,
    reloadIfTimeZoneChanged: createTimeZoneReload(),
    shareText,
    printHtml,
    clipboard,
  };
}
