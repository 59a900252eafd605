import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewStyle } from '@tamagui/core';

import { pickTone } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Column } from './layout';

export type TintedImageProps = ViewStyle & {
  /** Chooses the tint. */
  itemId: string;
  imageUrl: string | null;
  fallbackIcon: IconName;
};

/** A picture on a tint, or `fallbackIcon` when the picture is missing or cannot be loaded. */
export function TintedImage({ itemId, imageUrl, fallbackIcon, ...frame }: TintedImageProps) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const tone = pickTone(itemId);
  return (
    <Column
      aria-hidden
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      backgroundColor={`${tone}-tint`}
      {...frame}
    >
      {imageUrl === null || imageUrl === failedUrl ? (
        <Icon name={fallbackIcon} color={tone} size={32} />
      ) : (
        <Image
          source={imageUrl}
          recyclingKey={itemId}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(imageUrl)}
        />
      )}
    </Column>
  );
}
