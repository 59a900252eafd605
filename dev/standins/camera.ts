import type { Camera, TextRecognizer } from '@/services/types';

import { readSettings, writeSetting } from './settings';
import { Viewfinder } from './Viewfinder';

export const camera: Camera = {
  getPermission: async () => readSettings().cameraPermission,
  async requestPermission() {
    if (readSettings().cameraPermission === 'undetermined') {
      writeSetting('cameraPermission', 'granted');
    }
    return readSettings().cameraPermission;
  },
  View: Viewfinder,
};

/** The viewfinder's picture is a `data:text/plain` URI that holds the sticker's printed text. */
export const textRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const response = await fetch(imageUri);
    return (await response.text()).split('\n');
  },
};
