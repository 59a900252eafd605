import { requireOptionalNativeModule } from 'expo';

import type { TextRecognizer } from '@/services/types';

/** Null in a build without the native module, such as Expo Go. */
export function createTextRecognizer(): TextRecognizer | null {
  if (!requireOptionalNativeModule('ExpoTextExtractor')) return null;
  // The package throws at import where its native module is missing.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const extractor: typeof import('expo-text-extractor') = require('expo-text-extractor');
  return {
    async recognizeLines(imageUri) {
      const textBlocks = await extractor.extractTextFromImage(imageUri);
      return textBlocks.flatMap((block) => block.split('\n'));
    },
  };
}
