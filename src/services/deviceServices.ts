import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Clock, Services } from './types';

const systemClock: Clock = {
  getNow: () => Date.now(),
  scheduleTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

export function createDeviceServices(): Pick<Services, 'storage' | 'clock' | 'createId'> {
  return { storage: AsyncStorage, clock: systemClock, createId: randomUUID };
}
