import { isExpired } from '@/domain/content/publication';
import { contentSchema } from '@/domain/content/schemas';
import { MINUTE_MS } from '@/domain/time/durations';
import { useCachedQuery } from '@/hooks/common/useCachedQuery';
import { useNow } from '@/hooks/common/useClock';
import { fetchContent } from '@/services/content';
import { DEVICE_OWNER } from '@/services/storage';

import { useContentSection } from './useContentSection';
import { useCampaignQuery } from './useCampaignQuery';

const optionalContentSchema = contentSchema.nullable();

/**
 * `content` is undefined until it has loaded, and null when it is missing, unpublished or expired.
 * A list's copy is shown meanwhile, which is how an item opens offline.
 */
export function useContentItem(contentId: string) {
  const now = useNow(MINUTE_MS);
  const lists = [
    useContentSection('news'),
    useContentSection('tips'),
    useContentSection('videos'),
    useCampaignQuery(),
  ];
  const query = useCachedQuery({
    ownerId: DEVICE_OWNER,
    key: ['contentItem', contentId],
    schema: optionalContentSchema,
    fetchData: (firestore) => fetchContent(firestore, contentId),
  });
  const listedContent = lists
    .flatMap((list) => list.query.data ?? [])
    .find(({ id }) => id === contentId);
  const content = query.data === undefined ? listedContent : query.data;
  return { content: content && isExpired(content, now) ? null : content, query };
}
