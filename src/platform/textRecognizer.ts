import { requireOptionalNativeModule } from 'expo';

import type { TextRecognizer } from '@/services/types';

/** Null in a build without the native module, such as Expo Go. */
export function createTextRecognizer(): TextRecognizer | null {
  if (!requireOptionalNativeModule('ExpoTextExtractor')) return null;
  return {
    async recognizeLines(imageUri) {
      // The package throws at import where its native module is missing.
      const { extractTextFromImage } = await import('expo-text-extractor');
      const textBlocks = await extractTextFromImage(imageUri);
      return textBlocks.flatMap((block) => block.split('\n'));
    },
  };
}
