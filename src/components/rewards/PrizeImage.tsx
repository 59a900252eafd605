import type { ViewStyle } from '@tamagui/core';

import { TintedImage } from '@/components/ui';

type PrizeImageProps = ViewStyle & { prizeId: string; imageUrl: string };

export function PrizeImage({ prizeId, ...props }: PrizeImageProps) {
  return <TintedImage itemId={prizeId} fallbackIcon="gift-outline" {...props} />;
}
