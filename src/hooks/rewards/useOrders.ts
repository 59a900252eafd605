import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeProvider';
import { orderSchema, type Prize, type ShippingAddress } from '@/domain/rewards/schemas';
import { useAction } from '@/hooks/common/useAction';
import { useCachedQuery, usePagedQuery } from '@/hooks/common/useCachedQuery';
import { LEDGER_QUERY_KEY, refreshQueries } from '@/services/queryCache';
import { cancelOrder, fetchOrder, fetchOrderPage, placeOrder } from '@/services/rewards';
import { DEVICE_OWNER } from '@/services/storage';

import { PRIZES_KEY } from './usePrizes';

const optionalOrderSchema = orderSchema.nullable();

// The operator changes an order's state, so these queries refresh whenever a screen opens.

export function useOrders(uid: string) {
  return usePagedQuery({
    ownerId: uid,
    key: [LEDGER_QUERY_KEY, 'orders'],
    itemSchema: orderSchema,
    fetchPage: (firestore, cursor) => fetchOrderPage(firestore, uid, cursor),
    staleTime: 0,
  });
}

/** `order` is undefined until it has loaded, and null when it does not exist. */
export function useOrder(uid: string, orderId: string) {
  const listedOrder = useOrders(uid).data?.find((order) => order.id === orderId);
  const query = useCachedQuery({
    ownerId: uid,
    key: [LEDGER_QUERY_KEY, 'order', orderId],
    schema: optionalOrderSchema,
    fetchData: (firestore) => fetchOrder(firestore, orderId),
    staleTime: 0,
  });
  return { order: query.data === undefined ? listedOrder : query.data, query };
}

/** An order action, refused or not, shows that stock, prices or order states may have changed. */
function useRewardsRefresh(uid: string): () => void {
  const { queryClient } = useRuntime();
  return () => {
    void refreshQueries(queryClient, [DEVICE_OWNER, PRIZES_KEY]);
    void refreshQueries(queryClient, [uid, LEDGER_QUERY_KEY]);
  };
}

export function usePlaceOrder(uid: string, prize: Prize, onPlaced: (orderId: string) => void) {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const refreshRewards = useRewardsRefresh(uid);
  return useAction(
    async (shippingAddress: ShippingAddress) => {
      const request = { prizeId: prize.id, expectedCost: prize.cost, shippingAddress };
      const { orderId } = await placeOrder(services, uid, request).finally(refreshRewards);
      onPlaced(orderId);
    },
    { offlineText: t('rewards.connectToExchange') },
  );
}

export function useCancelOrder(uid: string, orderId: string, onCancelled: () => void) {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const refreshRewards = useRewardsRefresh(uid);
  return useAction(
    async () => {
      await cancelOrder(services, orderId).finally(refreshRewards);
      onCancelled();
    },
    { offlineText: t('orders.connectToCancel') },
  );
}
