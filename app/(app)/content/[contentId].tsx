import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContentDetail, ContentDetailSkeleton } from '@/components/content/ContentDetail';
import { ContentScreen } from '@/components/content/ContentScreen';
import { NotFoundState } from '@/components/navigation/NotFoundState';
import { QueryFallback, ScrollBody } from '@/components/ui';
import { useContentItem } from '@/hooks/content/useContentItem';

export default function ContentDetailScreen() {
  const { t } = useTranslation();
  const { contentId } = useLocalSearchParams<{ contentId: string }>();
  const { content, query } = useContentItem(contentId);

  return (
    <ContentScreen>
      <ScrollBody>
        {content && <ContentDetail key={content.id} content={content} />}
        {content === null && <NotFoundState title={t('content.unavailable')} />}
        {content === undefined && (
          <QueryFallback query={query} skeleton={<ContentDetailSkeleton />} />
        )}
      </ScrollBody>
    </ContentScreen>
  );
}
