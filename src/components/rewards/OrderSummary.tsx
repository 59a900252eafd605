import { useTranslation } from 'react-i18next';

import { Badge, Column, Row, Text } from '@/components/ui';
import type { Order } from '@/domain/rewards/schemas';
import { useFormat } from '@/hooks/common/useFormat';

import { PointAmount } from './PointAmount';
import { PrizeImage } from './PrizeImage';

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
    <Row gap="3">
      <PrizeImage
        prizeId={order.prizeId}
        imageUrl={order.prizeImageUrl}
        width={92}
        height={76}
        borderRadius="control"
      />
      <Column flex={1} gap="0.5">
        <Text variant="strong">{selectText(order.prizeTitle, order.prizeTitleJa)}</Text>
        <Text variant="detail" color="muted">
          {formatDate(order.createdAt, 'full')}
        </Text>
        <Row justifyContent="space-between" flexWrap="wrap" gap="1">
          <PointAmount points={order.cost} />
          <Badge tone={STATE_TONES[order.state]} label={t(`orders.states.${order.state}`)} />
        </Row>
      </Column>
    </Row>
  );
}
