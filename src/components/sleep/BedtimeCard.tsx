import { useTranslation } from 'react-i18next';

import { Mascot } from '@/components/illustrations/Mascot';
import { Column, Gradient, Icon, Overline, Text } from '@/components/ui';
import type { Prediction } from '@/domain/sleep/types';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { usePredictionText } from '@/hooks/sleep/usePredictionText';

const STARS = [
  { top: 16, right: 132, size: 12 },
  { top: 52, right: 116, size: 9 },
  { top: 10, right: 84, size: 8 },
];

export function BedtimeCard({ bedtime }: { bedtime: Prediction | null }) {
  const { t } = useTranslation();
  const { formatRoundedTime, formatRange } = usePredictionText();
  const isNarrow = useIsNarrowWindow();

  return (
    <Column minHeight={136} padding="4" borderRadius="card" overflow="hidden">
      <Gradient from="deep-violet" to="deep-violet-end" />
      {!isNarrow &&
        STARS.map(({ size, ...position }) => (
          <Column key={position.top} position="absolute" {...position}>
            <Icon name="star-four-points" color="star" size={size} />
          </Column>
        ))}
      <Column position="absolute" right={2} bottom={-16}>
        <Mascot pose="sleeping" size={isNarrow ? 96 : 124} />
      </Column>
      <Column accessible paddingRight={isNarrow ? 68 : 96}>
        <Overline color="on-deep">{t('sleep.predictedBedtime')}</Overline>
        {bedtime && (
          <Text variant="hero" fontSize={54} color="on-deep" maxFontSizeMultiplier={1}>
            {formatRoundedTime(bedtime.expectedAt)}
          </Text>
        )}
        <Text variant="detailMedium" color="on-deep" marginTop={bedtime ? 0 : '3'}>
          {bedtime ? t('sleep.usually', { range: formatRange(bedtime) }) : t('sleep.noBedtime')}
        </Text>
      </Column>
    </Column>
  );
}
