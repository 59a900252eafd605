import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  IconBadge,
  ListRow,
  ProgressBar,
  Tappable,
  Text,
  TOUCH_TARGET,
} from '@/components/ui';
import { useChildren } from '@/hooks/children/useChildren';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useDiaperStockQuery } from '@/hooks/diapers/useDiaperStock';
import { useStockText } from '@/hooks/diapers/useStockText';

import { AdjustStockSheet } from './AdjustStockSheet';
import { CardFallback } from './CardFallback';

/** The supply at which the bar is full. */
const FULL_SUPPLY_DAY_COUNT = 7;

export function StockCard({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getStockText = useStockText();
  const { stock, ...query } = useDiaperStockQuery();
  const bornChildCount = useChildren().children.filter(({ birthDate }) => birthDate).length;
  const [isAdjusting, setIsAdjusting] = useState(false);
  if (stock === undefined) {
    return <CardFallback title={t('diapers.stockTitle')} height={96} query={query} />;
  }

  const adjustButton = (
    <Tappable
      isDisabled={!isOnline}
      onPress={() => setIsAdjusting(true)}
      minWidth={TOUCH_TARGET}
      minHeight={TOUCH_TARGET}
      alignItems="flex-end"
      justifyContent="center"
    >
      <Text variant="detailStrong" color={isOnline ? 'primary' : 'muted'}>
        {t(stock ? 'diapers.adjust' : 'diapers.enterCount')}
      </Text>
    </Tappable>
  );
  const householdText = stock && bornChildCount > 1 ? t('diapers.household') : null;
  const footnote = isOnline ? householdText : t('diapers.adjustOffline');

  return (
    <Card paddingTop="1.5" paddingBottom={stock?.runOut || footnote ? '4' : '1.5'}>
      <ListRow
        leading={<IconBadge name="package-variant" tone="points" />}
        {...getStockText(stock)}
        trailing={adjustButton}
      />
      {stock?.runOut && (
        <ProgressBar
          fraction={stock.runOut.dayCount / FULL_SUPPLY_DAY_COUNT}
          label={t('diapers.supplyLabel')}
        />
      )}
      {footnote && (
        <Text variant="detail" color="muted" marginTop="2">
          {footnote}
        </Text>
      )}
      {isAdjusting && (
        <AdjustStockSheet
          uid={uid}
          currentCount={stock?.remainingCount}
          onClose={() => setIsAdjusting(false)}
        />
      )}
    </Card>
  );
}
