import { useTranslation } from 'react-i18next';

import { Column, Row, Text } from '@/components/ui';
import type { SizeBand } from '@/domain/growth/sizeBands';
import type { Tone } from '@/theme/colors';

export const SIZE_COLUMN_WIDTH = 26;
const MIN_LABELLED_HEIGHT = 16;
/** Neighboring hues, which do not mix to gray where two sizes overlap. */
const BAND_TONES = ['breast', 'sleep', 'milk', 'bath', 'points'] as const;

export function getBandTone({ sizeIndex }: SizeBand): Tone {
  return BAND_TONES[sizeIndex % BAND_TONES.length] ?? 'primary';
}

interface SizeBarProps {
  band: SizeBand;
  left: number;
  top: number;
  bottom: number;
}

/** A size's extent beside the plot, where overlapping sizes stand side by side. */
export function SizeBar({ band, left, top, bottom }: SizeBarProps) {
  const tone = getBandTone(band);
  return (
    <Column
      position="absolute"
      left={left}
      top={top}
      width={SIZE_COLUMN_WIDTH - 2}
      height={bottom - top}
      justifyContent="center"
      borderRadius={7}
      borderWidth={1}
      borderColor={tone}
      backgroundColor={`${tone}-tint`}
    >
      {bottom - top >= MIN_LABELLED_HEIGHT && (
        <Text variant="labelStrong" color={tone} textAlign="center" maxFontSizeMultiplier={1}>
          {band.size}
        </Text>
      )}
    </Column>
  );
}

export function SizeLegend({ bands }: { bands: SizeBand[] }) {
  const { t } = useTranslation();
  return (
    <Column gap="1.5">
      <Text variant="label" color="muted">
        {t('growth.diaperSizes')}
      </Text>
      <Row flexWrap="wrap" gap="1.5">
        {bands.map((band) => {
          const { size, minKg, maxKg } = band;
          const tone = getBandTone(band);
          return (
            <Column
              key={size}
              paddingHorizontal="2.5"
              paddingVertical="1"
              borderRadius="pill"
              backgroundColor={`${tone}-tint`}
            >
              <Text variant="labelStrong" color={tone}>
                {t(minKg > 0 ? 'growth.sizeRange' : 'growth.sizeLimit', { size, minKg, maxKg })}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}
