import { useTranslation } from 'react-i18next';

import { Badge, Column, Icon, Row, Skeleton, SkeletonBlock, Text } from '@/components/ui';
import type { Content } from '@/domain/content/schemas';
import { useFormat } from '@/hooks/common/useFormat';

import { ContentCaption } from './ContentCaption';
import { ContentImage } from './ContentImage';
import { VideoPlayer } from './VideoPlayer';

const IMAGE_STYLE = { aspectRatio: 1.6, borderRadius: 'sheet' } as const;

function CampaignDeadline({ expiresAt }: { expiresAt: number }) {
  const { t } = useTranslation();
  // `expiresAt` is exclusive, so a campaign that expires at midnight runs until the day before.
  const date = useFormat().formatDate(expiresAt - 1, 'full');
  return (
    <Row>
      <Badge icon="clock-outline" tone="points" label={t('content.endsAt', { date })} />
    </Row>
  );
}

function TipNote() {
  const { t } = useTranslation();
  return (
    <Row gap="2.5" marginTop="2" padding="3" borderRadius="control" backgroundColor="surface-tint">
      <Icon name="stethoscope" color="muted" size={20} />
      <Text variant="detail" color="muted" flex={1}>
        {t('content.tipNote')}
      </Text>
    </Row>
  );
}

export function ContentDetail({ content }: { content: Content }) {
  return (
    <>
      {content.kind === 'video' ? (
        <VideoPlayer content={content} />
      ) : (
        <ContentImage content={content} {...IMAGE_STYLE} />
      )}
      <Column gap="1.5" marginTop="2">
        <ContentCaption content={content} />
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.1}>
          {content.title}
        </Text>
        {content.summary ? <Text color="muted">{content.summary}</Text> : null}
      </Column>
      {content.kind === 'campaign' && content.expiresAt !== null && (
        <CampaignDeadline expiresAt={content.expiresAt} />
      )}
      {content.body.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} fontSize={16} lineHeight={1.65}>
          {paragraph}
        </Text>
      ))}
      {content.kind === 'tip' && <TipNote />}
    </>
  );
}

export function ContentDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock {...IMAGE_STYLE} />
      <SkeletonBlock width="30%" height={12} />
      <SkeletonBlock width="75%" height={28} />
      <SkeletonBlock height={120} />
    </Skeleton>
  );
}
