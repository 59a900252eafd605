import type { CoarseLocation } from '@/services/types';

import { readSettings, writeSetting } from './settings';

const POSITIONS = {
  tokyo: { latitude: 35.6812, longitude: 139.7671 },
  wakkanai: { latitude: 45.4, longitude: 141.7 },
  honolulu: { latitude: 21.31, longitude: -157.86 },
};

export const location: CoarseLocation = {
  getPermission: async () => readSettings().locationPermission,
  async requestPermission() {
    if (readSettings().locationPermission === 'undetermined') {
      writeSetting('locationPermission', 'granted');
    }
    return readSettings().locationPermission;
  },
  async getPosition() {
    const { position } = readSettings();
    if (position === 'unavailable') throw new Error('The stand-in has position=unavailable');
    return POSITIONS[position];
  },
};
