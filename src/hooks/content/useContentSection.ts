import { z } from 'zod';

import type { Content, ContentKind } from '@/domain/content/schemas';
import { matchesAnyAudience } from '@/domain/content/targeting';
import type { PagedQuery } from '@/hooks/common/useCachedQuery';

import { useAudience } from './useAudience';
import { useContentQuery } from './useContentQuery';

export const contentSectionSchema = z.enum(['news', 'tips', 'videos']);
export type ContentSection = z.infer<typeof contentSectionSchema>;

const SECTION_KINDS: Record<ContentSection, ContentKind[]> = {
  news: ['news', 'campaign'],
  tips: ['tip'],
  videos: ['video'],
};

/** Videos are never filtered by age, and neither is any section while the age is unknown. */
export function useContentSection(section: ContentSection) {
  const audience = useAudience();
  return useContentQuery(
    SECTION_KINDS[section],
    (content) => section === 'videos' || !audience || matchesAnyAudience(content, [audience]),
  );
}

/** The section's query with only the matches as its data, for a `PagedList`. */
export function useContentList(section: ContentSection): PagedQuery<Content> {
  const { query, matches } = useContentSection(section);
  const isSearching = matches?.length === 0 && query.hasNextPage;
  return { ...query, data: isSearching ? undefined : matches };
}
