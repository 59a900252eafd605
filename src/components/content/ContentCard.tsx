import { router } from 'expo-router';

import { Card, CARD_STYLE, Column, Skeleton, SkeletonBlock, Tappable, Text } from '@/components/ui';
import type { Content } from '@/domain/content/schemas';

import { ContentCaption } from './ContentCaption';
import { ContentImage } from './ContentImage';
import { VIDEO_ASPECT_RATIO, VideoPoster } from './VideoPoster';

const ROW_STYLE = { flexDirection: 'row', alignItems: 'center', gap: '3', padding: '2.5' } as const;
const THUMBNAIL_STYLE = { width: 92, height: 76, borderRadius: 'control' } as const;

function CardText({ content }: { content: Content }) {
  return (
    <>
      <ContentCaption content={content} />
      <Text variant="strong" numberOfLines={2}>
        {content.title}
      </Text>
      {content.summary ? (
        <Text variant="detail" color="muted" numberOfLines={2}>
          {content.summary}
        </Text>
      ) : null}
    </>
  );
}

export function ContentCard({ content }: { content: Content }) {
  const openDetail = () => router.navigate(`/content/${content.id}`);

  if (content.kind === 'video') {
    return (
      <Tappable onPress={openDetail} {...CARD_STYLE} overflow="hidden">
        <VideoPoster content={content} />
        <Column gap="0.5" padding="3.5">
          <CardText content={content} />
        </Column>
      </Tappable>
    );
  }
  return (
    <Tappable onPress={openDetail} {...CARD_STYLE} {...ROW_STYLE}>
      <ContentImage content={content} {...THUMBNAIL_STYLE} />
      <Column flex={1} gap="0.5">
        <CardText content={content} />
      </Column>
    </Tappable>
  );
}

export function VideoCardSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Card key={index} padding={0} overflow="hidden">
          <SkeletonBlock aspectRatio={VIDEO_ASPECT_RATIO} borderRadius={0} />
          <Column gap="2" padding="3.5">
            <SkeletonBlock width="20%" height={11} />
            <SkeletonBlock width="70%" height={14} />
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}

export function ContentCardSkeleton({ cardCount }: { cardCount: number }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} {...ROW_STYLE}>
          <SkeletonBlock {...THUMBNAIL_STYLE} />
          <Column flex={1} gap="2">
            <SkeletonBlock width="35%" height={11} />
            <SkeletonBlock width="80%" height={14} />
            <SkeletonBlock width="55%" height={11} />
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}
