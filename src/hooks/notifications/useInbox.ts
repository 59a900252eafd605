import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { useRuntime } from '@/context/RuntimeProvider';
import { addReadIds, buildInbox, type InboxItem } from '@/domain/notifications/inbox';
import { useProfile } from '@/hooks/auth/useSession';
import { useToday } from '@/hooks/common/useClock';
import { useToast } from '@/hooks/common/useToast';
import { useCampaignQuery } from '@/hooks/content/useCampaignQuery';
import { useOrders } from '@/hooks/rewards/useOrders';
import { useEarliestLots, useNextExpiry } from '@/hooks/rewards/usePoints';
import { useAccountQuery } from '@/hooks/sync/useAccountQuery';
import { getStorageKey, readStoredValue, writeStoredValue } from '@/services/storage';

const READ_IDS_NAME = 'inboxReadIds';
const readIdsSchema = z.array(z.string());

/** `readIds` is undefined until storage has answered. */
function useReadIds(uid: string) {
  const { services, queryClient } = useRuntime();
  const { showFailure } = useToast();
  const storageKey = getStorageKey(uid, READ_IDS_NAME);
  const queryKey = [uid, READ_IDS_NAME];
  const { data: readIds } = useQuery({
    queryKey,
    queryFn: async () => (await readStoredValue(services.storage, storageKey, readIdsSchema)) ?? [],
    staleTime: Infinity,
  });

  function markRead(items: InboxItem[]): void {
    const itemIds = items.map(({ id }) => id);
    const nextIds = addReadIds(readIds ?? [], itemIds);
    queryClient.setQueryData(queryKey, nextIds);
    writeStoredValue(services.storage, storageKey, nextIds).catch(showFailure);
  }

  return { readIds, markRead };
}

export function useInbox(uid: string) {
  const today = useToday();
  const areCampaignsOn = useProfile()?.notifications.campaigns;
  const { matches: campaigns = [], query: campaignsQuery } = useCampaignQuery();
  const accountQuery = useAccountQuery();
  const lotsQuery = useEarliestLots(uid);
  const ordersQuery = useOrders(uid);
  const expiry = useNextExpiry(uid);
  const { readIds, markRead } = useReadIds(uid);

  const items = buildInbox(
    { campaigns: areCampaignsOn ? campaigns : [], orders: ordersQuery.data ?? [], expiry },
    today,
  );
  const unreadItems = readIds ? items.filter(({ id }) => !readIds.includes(id)) : [];
  const sourceQueries = [campaignsQuery, ordersQuery, lotsQuery];
  const query = {
    /** An inbox without items is empty only once every source has answered. */
    isLoaded: accountQuery.isLoaded && sourceQueries.every(({ data }) => data !== undefined),
    isError: [accountQuery, ...sourceQueries].some(({ isError }) => isError),
    refetch() {
      if (accountQuery.isError) accountQuery.refetch();
      return Promise.all(sourceQueries.map(({ refetch }) => refetch()));
    },
  };
  return { items, unreadItems, markRead, query };
}
