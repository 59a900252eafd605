import { useEffect } from 'react';

import { useLanguage } from '@/context/LanguageProvider';
import { isExpired } from '@/domain/content/publication';
import { type Content, type ContentKind, contentSchema } from '@/domain/content/schemas';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { usePagedQuery } from '@/hooks/common/useCachedQuery';
import { useNow } from '@/hooks/common/useClock';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { fetchContentPage, MIN_MATCH_COUNT } from '@/services/content';
import { DEVICE_OWNER } from '@/services/storage';

/** Only these kinds are time-sensitive. Refreshing a list costs a page of reads (docs/cost.md). */
const TIME_SENSITIVE_KINDS: ContentKind[] = ['news', 'campaign'];

function getStaleTime(kinds: readonly ContentKind[]): number {
  return kinds.some((kind) => TIME_SENSITIVE_KINDS.includes(kind)) ? MINUTE_MS : 12 * HOUR_MS;
}

/**
 * Published items of `kinds` in the app's language. `query.data` holds every loaded item, and
 * `matches` those that pass `isTargeted` and have not expired. It is undefined until loaded.
 */
export function useContentQuery(
  kinds: readonly ContentKind[],
  isTargeted: (content: Content) => boolean,
) {
  const locale = useLanguage();
  const isOnline = useIsOnline();
  const now = useNow(MINUTE_MS);
  const isMatch = (content: Content) => !isExpired(content, now) && isTargeted(content);
  const query = usePagedQuery({
    ownerId: DEVICE_OWNER,
    key: ['content', locale, ...kinds],
    itemSchema: contentSchema,
    fetchPage: (firestore, cursor) =>
      fetchContentPage(firestore, { kinds, locale, isMatch }, cursor),
    staleTime: getStaleTime(kinds),
  });
  const matches = query.data?.filter(isMatch);

  // Pages that were loaded for another age can hold too few matches for the list to scroll.
  // A refetch, unlike a next page, puts the missing matches into the first page, which is stored.
  const { data, hasNextPage, isFetching, isError, refetch } = query;
  const hasFewMatches = matches !== undefined && matches.length < MIN_MATCH_COUNT;
  const needsRefetch = hasFewMatches && hasNextPage && isOnline && !isFetching && !isError;
  useEffect(() => {
    if (needsRefetch) void refetch({ cancelRefetch: false });
  }, [needsRefetch, data, refetch]);

  return { query, matches };
}
