import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { MINUTE_MS } from '@/domain/time/durations';
import type { CoarseLocation } from '@/services/types';

import { createPermission } from './permissions';

export const phoneLocation: CoarseLocation = {
  ...createPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: 15 * MINUTE_MS })) ??
      // The refresh after launch must not open Android's dialog about location accuracy.
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
