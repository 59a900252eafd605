import type { ViewStyle } from '@tamagui/core';

import { TintedImage } from '@/components/ui';
import type { Content } from '@/domain/content/schemas';

import { KIND_APPEARANCES } from './kindAppearances';

type ContentImageProps = Omit<ViewStyle, 'content'> & { content: Content };

export function ContentImage({ content, ...frame }: ContentImageProps) {
  return (
    <TintedImage
      itemId={content.id}
      imageUrl={content.imageUrl}
      fallbackIcon={KIND_APPEARANCES[content.kind].icon}
      {...frame}
    />
  );
}
