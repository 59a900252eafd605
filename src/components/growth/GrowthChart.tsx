import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';

import { Column, Row, Text, type TextProps } from '@/components/ui';
import { useColors } from '@/context/ThemeProvider';
import { createAgeAxis, createValueAxis, getAxisRatio } from '@/domain/growth/axes';
import type { Measurement, MeasureType } from '@/domain/growth/measurements';
import { listSizeBands } from '@/domain/growth/sizeBands';
import type { Product } from '@/domain/points/schemas';
import { useFormat } from '@/hooks/common/useFormat';
import { useGrowthText } from '@/hooks/growth/useGrowthText';

import { getBandTone, SIZE_COLUMN_WIDTH, SizeBar, SizeLegend } from './SizeBands';

const HEIGHT = 268;
const PLOT = { top: 28, bottom: HEIGHT - 24, left: 34, rightMargin: 12 };
const LABEL = { width: 28, height: 16 };
/** With more points, their dots would merge and hide the line. */
const MAX_DOT_COUNT = 24;

function AxisLabel(props: TextProps) {
  return (
    <Text
      variant="label"
      color="muted"
      position="absolute"
      width={LABEL.width}
      maxFontSizeMultiplier={1}
      {...props}
    />
  );
}

interface GrowthChartProps {
  type: MeasureType;
  /** Oldest first, and none before the birth. */
  measurements: Measurement[];
  /** Their size ranges are drawn behind the curve. */
  products: Product[];
}

export function GrowthChart({ type, measurements, products }: GrowthChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormat();
  const { formatValue } = useGrowthText();
  const [width, setWidth] = useState(0);
  const first = measurements.at(0);
  const last = measurements.at(-1);
  if (!first || !last) return null;

  const ageAxis = createAgeAxis(measurements.map(({ ageDays }) => ageDays));
  const valueAxis = createValueAxis(
    measurements.map(({ value }) => value),
    type,
  );
  const bands = listSizeBands(products, valueAxis);
  const columnCount = Math.max(0, ...bands.map(({ columnIndex }) => columnIndex + 1));
  const plotRight = width - PLOT.rightMargin - columnCount * SIZE_COLUMN_WIDTH;
  const columnsLeft = plotRight + PLOT.rightMargin;
  const getX = (age: number) => PLOT.left + getAxisRatio(ageAxis, age) * (plotRight - PLOT.left);
  const getY = (value: number) =>
    PLOT.bottom - getAxisRatio(valueAxis, value) * (PLOT.bottom - PLOT.top);
  const points = measurements.map(({ entry, ageDays, value }) => ({
    id: entry.id,
    x: getX(ageDays / ageAxis.daysPerUnit),
    y: getY(value),
  }));
  const dots = points.length > MAX_DOT_COUNT ? points.slice(-1) : points;
  const summary = t('growth.chartLabel', {
    type: t(`log.types.${type}`),
    count: measurements.length,
    firstValue: formatValue(type, first.value),
    firstDate: formatDate(first.date, 'full'),
    lastValue: formatValue(type, last.value),
    lastDate: formatDate(last.date, 'full'),
  });

  return (
    <Column gap="3">
      <View
        accessible
        role="img"
        aria-label={summary}
        testID="growth-chart"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Column position="relative" height={HEIGHT}>
          {width > 0 && (
            <>
              <Svg width={width} height={HEIGHT}>
                {bands.map((band) => (
                  <Rect
                    key={band.size}
                    x={PLOT.left}
                    y={getY(band.maxKg)}
                    width={columnsLeft + (band.columnIndex + 0.5) * SIZE_COLUMN_WIDTH - PLOT.left}
                    height={getY(band.minKg) - getY(band.maxKg)}
                    fill={colors[getBandTone(band)]}
                    fillOpacity={0.1}
                  />
                ))}
                {valueAxis.ticks.map((tick) => (
                  <Line
                    key={tick}
                    x1={PLOT.left}
                    x2={plotRight}
                    y1={getY(tick)}
                    y2={getY(tick)}
                    stroke={colors.muted}
                    strokeOpacity={0.18}
                  />
                ))}
                <Polyline
                  points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
                  fill="none"
                  stroke={colors.primary}
                  strokeWidth={2.5}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
                {dots.map(({ id, x, y }) => (
                  <Circle
                    key={id}
                    cx={x}
                    cy={y}
                    r={id === last.entry.id ? 6.5 : 4}
                    fill={colors.primary}
                    stroke={colors.surface}
                    strokeWidth={1.5}
                  />
                ))}
              </Svg>
              {bands.map((band) => (
                <SizeBar
                  key={band.size}
                  band={band}
                  left={columnsLeft + band.columnIndex * SIZE_COLUMN_WIDTH}
                  top={getY(band.maxKg)}
                  bottom={getY(band.minKg)}
                />
              ))}
              <AxisLabel top={0} left={0} textAlign="right">
                {t(`growth.units.${type}`)}
              </AxisLabel>
              {valueAxis.ticks.map((tick) => (
                <AxisLabel
                  key={tick}
                  top={getY(tick) - LABEL.height / 2}
                  left={0}
                  textAlign="right"
                >
                  {tick}
                </AxisLabel>
              ))}
              {ageAxis.ticks.map((tick) => (
                <AxisLabel
                  key={tick}
                  top={PLOT.bottom + 6}
                  left={getX(tick) - LABEL.width / 2}
                  textAlign="center"
                >
                  {tick}
                </AxisLabel>
              ))}
            </>
          )}
        </Column>
        <Row justifyContent="center">
          <Text variant="label" color="muted">
            {t(`growth.ageUnits.${ageAxis.unit}`)}
          </Text>
        </Row>
      </View>
      {bands.length > 0 && <SizeLegend bands={bands} />}
    </Column>
  );
}
