import { useTranslation } from 'react-i18next';

import { Badge, Row, Text } from '@/components/ui';
import type { Order } from '@/domain/rewards/schemas';
import { useFormat } from '@/hooks/common/useFormat';

import { PointAmount } from './PointAmount';
import { PrizeRow } from './PrizeRow';

const STATE_TONES = {
  placed: 'points',
  shipped: 'milk',
  delivered: 'primary',
  cancelled: 'danger',
} as const;

export function OrderSummary({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDate, selectText } = useFormat();
  return (
    <PrizeRow
      prizeId={order.prizeId}
      imageUrl={order.prizeImageUrl}
      title={selectText(order.prizeTitle, order.prizeTitleJa)}
    >
      <Text variant="detail" color="muted">
        {formatDate(order.createdAt, 'full')}
      </Text>
      <Row justifyContent="space-between" flexWrap="wrap" gap="1">
        <PointAmount points={order.cost} />
        <Badge tone={STATE_TONES[order.state]} label={t(`orders.states.${order.state}`)} />
      </Row>
    </PrizeRow>
  );
}
