import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CARD_STYLE, Column, Row, Tappable, Text } from '@/components/ui';
import { getMissingPoints, getStockStatus } from '@/domain/rewards/prizes';
import type { Prize } from '@/domain/rewards/schemas';
import { useFormat } from '@/hooks/common/useFormat';

import { PointAmount } from './PointAmount';
import { PrizeImage } from './PrizeImage';

export const PrizeCard = memo(function PrizeCard({
  prize,
  pointBalance,
}: {
  prize: Prize;
  pointBalance: number | null;
}) {
  const { t } = useTranslation();
  const title = useFormat().selectText(prize.title, prize.titleJa);
  const stockStatus = getStockStatus(prize);
  const missingPoints = pointBalance === null ? 0 : getMissingPoints(prize, pointBalance);
  const statusText =
    stockStatus === 'inStock' && missingPoints > 0
      ? t('rewards.pointsShort', { count: missingPoints })
      : t(`rewards.stock.${stockStatus}`, { stock: prize.stock });

  return (
    <Tappable
      label={`${title}, ${t('points.amount', { count: prize.cost })}, ${statusText}`}
      onPress={() => router.navigate(`/prizes/${prize.id}`)}
      {...CARD_STYLE}
      flexGrow={1}
      overflow="hidden"
    >
      <PrizeImage
        prizeId={prize.id}
        imageUrl={prize.imageUrl}
        aspectRatio={1.5}
        opacity={stockStatus === 'out' ? 0.45 : 1}
      />
      <Column flexGrow={1} justifyContent="space-between" gap="1" padding="3">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Row justifyContent="space-between" flexWrap="wrap" columnGap="2">
          <PointAmount points={prize.cost} />
          <Text variant="label" color={stockStatus === 'low' ? 'breast' : 'muted'}>
            {statusText}
          </Text>
        </Row>
      </Column>
    </Tappable>
  );
});
