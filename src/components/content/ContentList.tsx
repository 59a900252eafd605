import { useTranslation } from 'react-i18next';

import { Column, EmptyState, PagedList } from '@/components/ui';
import { type ContentSection, useContentList } from '@/hooks/content/useContentSection';

import { ContentCard, ContentCardSkeleton, VideoCardSkeleton } from './ContentCard';

export function ContentList({ section }: { section: ContentSection }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useContentList(section)}
      skeleton={
        section === 'videos' ? <VideoCardSkeleton /> : <ContentCardSkeleton cardCount={5} />
      }
      empty={
        <EmptyState
          title={t(`content.empty.${section}.title`)}
          message={t(`content.empty.${section}.message`)}
        />
      }
      renderItem={({ item }) => (
        <Column paddingBottom="3">
          <ContentCard content={item} />
        </Column>
      )}
    />
  );
}
