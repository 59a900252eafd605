import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewStyle } from 'tamagui';

import { Column, Icon } from '@/components/ui';
import { pickTone } from '@/theme/colors';

type PrizeImageProps = ViewStyle & { prizeId: string; imageUrl: string };

/** The prize's picture on a tint, or a gift icon when the picture cannot be loaded. */
export function PrizeImage({ prizeId, imageUrl, ...frame }: PrizeImageProps) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const tone = pickTone(prizeId);
  return (
    <Column
      aria-hidden
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      backgroundColor={`${tone}-tint`}
      {...frame}
    >
      {failedUrl === imageUrl ? (
        <Icon name="gift-outline" color={tone} size={32} />
      ) : (
        <Image
          source={imageUrl}
          recyclingKey={prizeId}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(imageUrl)}
        />
      )}
    </Column>
  );
}
