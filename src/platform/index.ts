import { openSettings } from 'expo-linking';

import type { Services } from '@/services/types';

import { phoneCamera } from './camera';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { createTextRecognizer } from './textRecognizer';

export function createPhoneServices(): Omit<
  Services,
  'firebase' | 'storage' | 'clock' | 'createId'
> {
  return {
    connectivity: createConnectivity(),
    camera: phoneCamera,
    textRecognizer: createTextRecognizer(),
    DatePicker,
    openSystemSettings: openSettings,
  };
}
