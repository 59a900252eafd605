import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContentCardSkeleton } from '@/components/content/ContentCard';
import { CARD_STYLE, EmptyState, PagedList, Tappable } from '@/components/ui';
import { useOrders } from '@/hooks/rewards/useOrders';

import { OrderSummary } from './OrderSummary';

export function OrderList({ uid }: { uid: string }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useOrders(uid)}
      skeleton={<ContentCardSkeleton cardCount={4} />}
      empty={
        <EmptyState
          title={t('orders.emptyTitle')}
          message={t('orders.emptyMessage')}
          action={{ label: t('orders.seePrizes'), onPress: () => router.dismissTo('/rewards') }}
        />
      }
      renderItem={({ item }) => (
        <Tappable
          onPress={() => router.navigate(`/orders/${item.id}`)}
          {...CARD_STYLE}
          padding="3"
          marginBottom="3"
        >
          <OrderSummary order={item} />
        </Tappable>
      )}
    />
  );
}
