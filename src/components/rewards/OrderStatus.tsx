import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/navigation/NotFoundState';
import { Card, ListSkeleton, Notice, Overline, QueryFallback, Row, Text } from '@/components/ui';
import { formatPostalCode } from '@/domain/input/contact';
import { usePointBalance } from '@/hooks/auth/useSession';
import { useOrder } from '@/hooks/rewards/useOrders';

import { CancelOrderButton } from './CancelOrderButton';
import { OrderProgress } from './OrderProgress';
import { OrderSummary } from './OrderSummary';
import { PointAmount } from './PointAmount';

export function OrderStatus({ uid, orderId }: { uid: string; orderId: string }) {
  const { t } = useTranslation();
  const { order, query } = useOrder(uid, orderId);
  const pointBalance = usePointBalance();

  if (order === null) return <NotFoundState title={t('failure.orderNotFound')} />;
  if (!order) return <QueryFallback query={query} skeleton={<ListSkeleton rowCount={3} />} />;
  return (
    <>
      <Card padding="3">
        <OrderSummary order={order} />
      </Card>
      {order.state === 'cancelled' ? (
        <Notice tone="milk" icon="arrow-u-left-top" title={t('orders.messages.cancelled')} />
      ) : (
        <OrderProgress state={order.state} />
      )}
      <Card gap="0.5">
        <Overline marginBottom="1">{t('rewards.shippingAddress')}</Overline>
        <Text variant="strong">{order.shipName}</Text>
        <Text>{`〒${formatPostalCode(order.postalCode)}`}</Text>
        <Text>{order.address}</Text>
        <Text color="muted">{order.phone}</Text>
      </Card>
      {pointBalance !== null && (
        <Row
          gap="2"
          paddingHorizontal="4"
          paddingVertical="3"
          borderRadius="card"
          backgroundColor="points-tint"
        >
          <Text flex={1}>{t('points.yourPoints')}</Text>
          <PointAmount points={pointBalance} isLarge />
        </Row>
      )}
      {order.state === 'placed' && <CancelOrderButton order={order} />}
    </>
  );
}
