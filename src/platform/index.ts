import { openSettings } from 'expo-linking';

import type { Services } from '@/services/types';

import { phoneCamera } from './camera';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { createTextRecognizer } from './textRecognizer';
import { VideoView } from './VideoView';

export function createPhoneServices(): Omit<
  Services,
  'firebase' | 'storage' | 'clock' | 'createId' | 'push' | 'reminders' | 'allowedMediaOrigins'
> {
  return {
    connectivity: createConnectivity(),
    camera: phoneCamera,
    textRecognizer: createTextRecognizer(),
    DatePicker,
    VideoView,
    openSystemSettings: openSettings,
  };
}
