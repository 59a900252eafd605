import { Column, Icon } from '@/components/ui';
import type { Content } from '@/domain/content/schemas';
import { SHADOWS } from '@/theme/colors';

import { ContentImage } from './ContentImage';

export const VIDEO_ASPECT_RATIO = 16 / 9;

export function VideoPoster({ content }: { content: Content }) {
  return (
    <Column position="relative">
      <ContentImage content={content} aspectRatio={VIDEO_ASPECT_RATIO} />
      <Column
        position="absolute"
        right={14}
        bottom={14}
        padding="3"
        borderRadius="pill"
        backgroundColor="primary"
        boxShadow={SHADOWS.floating}
      >
        <Icon name="play" color="on-primary" size={28} />
      </Column>
    </Column>
  );
}
