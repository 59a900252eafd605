import { useTranslation } from 'react-i18next';

import { Card, Column, FigureText, Overline, Row, Text } from '@/components/ui';
import type { Measurement, MeasureType } from '@/domain/growth/measurements';
import { useFormat } from '@/hooks/common/useFormat';
import type { useDiaperProducts } from '@/hooks/diapers/useDiaperProducts';
import { useGrowthText } from '@/hooks/growth/useGrowthText';
import { TEXT_STYLES } from '@/theme/typography';

import { GrowthChart } from './GrowthChart';

function LatestChange({ type, change }: { type: MeasureType; change: Measurement['change'] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatChange } = useGrowthText();

  if (!change) {
    return (
      <Text variant="detail" color="muted">
        {t('growth.singleHint')}
      </Text>
    );
  }
  return (
    <Row flexWrap="wrap" columnGap="3">
      <Text variant="detailStrong" color="primary">
        {t('growth.changeSince', {
          change: formatChange(type, change.amount),
          date: formatDate(change.sinceDate, 'full'),
        })}
      </Text>
      {type === 'weight' && change.amountPerDay !== null && (
        <Text variant="detail" color="muted">
          {t('growth.gainPerDay', { change: formatChange(type, change.amountPerDay) })}
        </Text>
      )}
    </Row>
  );
}

interface GrowthCardProps {
  type: MeasureType;
  measurements: Measurement[];
  productsQuery: ReturnType<typeof useDiaperProducts>;
}

/** The latest value, its change, and the chart. */
export function GrowthCard({ type, measurements, productsQuery }: GrowthCardProps) {
  const { t } = useTranslation();
  const { formatValue } = useGrowthText();
  const latest = measurements.at(-1);
  const isWeight = type === 'weight';
  if (!latest) return null;

  return (
    <Card gap="3">
      <Column>
        <Overline>{t(`growth.latest.${type}`)}</Overline>
        <FigureText fontSize={TEXT_STYLES.figureLarge.fontSize}>
          {formatValue(type, latest.value)}
        </FigureText>
        <LatestChange type={type} change={latest.change} />
      </Column>
      <GrowthChart
        type={type}
        measurements={measurements.filter(({ ageDays }) => ageDays >= 0)}
        products={isWeight ? (productsQuery.data ?? []) : []}
      />
      {isWeight && !productsQuery.data && !productsQuery.isFetching && (
        <Text variant="label" color="muted">
          {t('growth.sizesUnavailable')}
        </Text>
      )}
    </Card>
  );
}
