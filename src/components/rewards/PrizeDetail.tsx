import { useTranslation } from 'react-i18next';

import { useOpenMemberRoute } from '@/components/navigation/MemberGate';
import {
  Button,
  IconBadge,
  ListCard,
  ListRow,
  ProgressBar,
  Row,
  Screen,
  ScrollBody,
  StackHeader,
  Text,
} from '@/components/ui';
import { getMissingPoints } from '@/domain/rewards/prizes';
import type { Prize } from '@/domain/rewards/schemas';
import { usePointBalance } from '@/hooks/auth/useSession';
import { useFormat } from '@/hooks/common/useFormat';
import { useIsOnline } from '@/hooks/common/useNetwork';

import { PointAmount } from './PointAmount';
import { PrizeImage } from './PrizeImage';
import { StockBadge } from './StockBadge';

function ExchangeFooter({ prize }: { prize: Prize }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pointBalance = usePointBalance();
  const openMemberRoute = useOpenMemberRoute();
  const missingPoints = pointBalance === null ? 0 : getMissingPoints(prize, pointBalance);

  function getBlockerText(): string | null {
    if (prize.stock === 0) return t('rewards.restockHint');
    if (missingPoints > 0) return t('rewards.pointsNeeded', { count: missingPoints });
    return isOnline ? null : t('rewards.connectToExchange');
  }
  const blockerText = getBlockerText();

  return (
    <>
      {blockerText && (
        <Text variant="detailMedium" color="muted" textAlign="center">
          {blockerText}
        </Text>
      )}
      {missingPoints > 0 && prize.stock > 0 && (
        <ProgressBar
          fraction={1 - missingPoints / prize.cost}
          label={t('rewards.pointsNeeded', { count: missingPoints })}
        />
      )}
      <Button
        label={t('rewards.exchange')}
        isDisabled={blockerText !== null}
        onPress={() => openMemberRoute(`/exchange/${prize.id}`)}
      />
    </>
  );
}

export function PrizeDetail({ prize }: { prize: Prize }) {
  const { t } = useTranslation();
  const { formatDate, selectText } = useFormat();
  return (
    <Screen header={<StackHeader />} footer={<ExchangeFooter prize={prize} />}>
      <ScrollBody>
        <PrizeImage
          prizeId={prize.id}
          imageUrl={prize.imageUrl}
          aspectRatio={1.3}
          borderRadius="sheet"
        />
        <Text variant="title" role="heading" marginTop="1" maxFontSizeMultiplier={1.1}>
          {selectText(prize.title, prize.titleJa)}
        </Text>
        <Row justifyContent="space-between" gap="2">
          <PointAmount points={prize.cost} isLarge />
          <StockBadge prize={prize} />
        </Row>
        <Text color="muted">{selectText(prize.description, prize.descriptionJa)}</Text>
        <ListCard>
          <ListRow
            leading={<IconBadge name="truck-outline" tone="milk" />}
            title={t('rewards.shippingTitle')}
            detail={t('rewards.shippingDetail')}
          />
          <ListRow
            leading={<IconBadge name="calendar-blank-outline" tone="sleep" />}
            title={t('rewards.availableThrough', { date: formatDate(prize.activeTo, 'full') })}
            detail={t('rewards.whileStockLasts')}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
