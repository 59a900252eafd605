import { getChildAudience, matchesAnyAudience } from '@/domain/content/targeting';
import { useChildren } from '@/hooks/children/useChildren';
import { useToday } from '@/hooks/common/useClock';

import { useAudience } from './useAudience';
import { useContentQuery } from './useContentQuery';

/** `matches` holds the running campaigns for any of the member's children, newest first. */
export function useCampaignQuery() {
  const { children } = useChildren();
  const audience = useAudience();
  const today = useToday();
  const audiences = children.map((child) => getChildAudience(child, today));
  if (audience) audiences.push(audience);
  return useContentQuery(['campaign'], (content) => matchesAnyAudience(content, audiences));
}
