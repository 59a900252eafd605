import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, Column, Tappable, Text, TOUCH_TARGET } from '@/components/ui';
import { selectDailyItem } from '@/domain/content/rotation';
import { useToday } from '@/hooks/common/useClock';
import { useContentSection } from '@/hooks/content/useContentSection';

import { AudienceHeading } from './AudienceHeading';
import { ContentCard, ContentCardSkeleton } from './ContentCard';

/** Home's section. It has no Retry: the list behind its link says why nothing has loaded. */
export function ContentHighlights() {
  const { t } = useTranslation();
  const news = useContentSection('news');
  const tips = useContentSection('tips');
  const latestNews = news.matches?.[0];
  const dailyTip = selectDailyItem(tips.matches ?? [], useToday());
  const isUnavailable = [news, tips].every(({ query }) => !query.data && !query.isLoading);

  return (
    <Column gap="0.5">
      <AudienceHeading>
        <Tappable
          role="link"
          onPress={() => router.navigate('/content')}
          minHeight={TOUCH_TARGET}
          justifyContent="center"
        >
          <Text variant="detailStrong" color="primary">
            {t('content.title')}
          </Text>
        </Tappable>
      </AudienceHeading>
      <Column gap="3">
        {news.query.isLoading && <ContentCardSkeleton cardCount={1} />}
        {latestNews && <ContentCard content={latestNews} />}
        {tips.query.isLoading && <ContentCardSkeleton cardCount={1} />}
        {dailyTip && <ContentCard content={dailyTip} />}
        {isUnavailable && (
          <Card>
            <Text color="muted">{t('content.highlightsUnavailable')}</Text>
          </Card>
        )}
      </Column>
    </Column>
  );
}
