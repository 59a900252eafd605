import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { palette } from '@/components/illustrations/palette';
import { Column, Divider, Row, Text, type TextProps } from '@/components/ui';
import type { DailyChangeCount } from '@/domain/diapers/history';
import { diaperKindSchema } from '@/domain/log/schemas';
import { useFormat } from '@/hooks/common/useFormat';

const PLOT_HEIGHT = 104;
const LABEL_HEIGHT = 20;
const MIN_SCALE_COUNT = 4;
/** With more days, the bars are too narrow for labels of their own and get axes. */
const MAX_LABELLED_DAY_COUNT = 7;
const KIND_COLORS = { wet: palette.sky, dirty: palette.star, both: palette.fur };

function ChartLabel(props: TextProps) {
  return (
    <Text variant="label" color="muted" textAlign="center" maxFontSizeMultiplier={1.2} {...props} />
  );
}

export function ChangeLegend() {
  const { t } = useTranslation();
  return (
    <Row aria-hidden gap="2.5">
      {diaperKindSchema.options.map((kind) => (
        <Row key={kind} gap="1">
          <View
            style={{ width: 9, height: 9, borderRadius: 5, backgroundColor: KIND_COLORS[kind] }}
          />
          <ChartLabel>{t(`log.diaperKinds.${kind}`)}</ChartLabel>
        </Row>
      ))}
    </Row>
  );
}

interface DayBarProps {
  day: DailyChangeCount;
  scaleCount: number;
  isLabelled: boolean;
}

function DayBar({ day, scaleCount, isLabelled }: DayBarProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const date = formatDate(day.date, 'weekdayMonthDay');

  return (
    <Column
      accessible
      role="img"
      aria-label={t('diapers.dayLabel', { ...day, date })}
      flex={1}
      gap="1"
    >
      {isLabelled && <ChartLabel color="text">{day.total || '–'}</ChartLabel>}
      <Column
        height={(day.total / scaleCount) * PLOT_HEIGHT}
        flexDirection="column-reverse"
        gap={1}
        borderRadius={isLabelled ? 7 : 2}
        overflow="hidden"
      >
        {diaperKindSchema.options
          .filter((kind) => day[kind] > 0)
          .map((kind) => (
            <View key={kind} style={{ flex: day[kind], backgroundColor: KIND_COLORS[kind] }} />
          ))}
      </Column>
    </Column>
  );
}

/** Stacked bars by kind. Each bar is one element for screen readers, with its figures. */
export function ChangeChart({ days }: { days: DailyChangeCount[] }) {
  const { formatDate } = useFormat();
  const isLabelled = days.length <= MAX_LABELLED_DAY_COUNT;
  const maxCount = Math.max(MIN_SCALE_COUNT, ...days.map(({ total }) => total));
  // Even, so that the middle grid line is a whole number.
  const scaleCount = isLabelled ? maxCount : maxCount + (maxCount % 2);
  const gridCounts = isLabelled ? [] : [0, scaleCount / 2, scaleCount];
  const axisIndexes = [0, Math.floor(days.length / 2), days.length - 1];
  const axisDays = isLabelled ? days : days.filter((_, index) => axisIndexes.includes(index));
  const columnStyle = isLabelled
    ? ({ gap: '2.5' } as const)
    : ({ gap: '0.5', paddingLeft: '6' } as const);

  return (
    <Column testID="diaper-chart" gap="1.5">
      <Column position="relative">
        {gridCounts.map((count) => (
          <Row
            key={count}
            aria-hidden
            position="absolute"
            left={0}
            right={0}
            bottom={(count / scaleCount) * PLOT_HEIGHT - LABEL_HEIGHT / 2}
            height={LABEL_HEIGHT}
          >
            <ChartLabel width={24} textAlign="left">
              {count}
            </ChartLabel>
            <Divider flex={1} />
          </Row>
        ))}
        <Row
          position="relative"
          height={PLOT_HEIGHT + LABEL_HEIGHT}
          alignItems="flex-end"
          {...columnStyle}
        >
          {days.map((day) => (
            <DayBar key={day.date} day={day} scaleCount={scaleCount} isLabelled={isLabelled} />
          ))}
        </Row>
      </Column>
      <Row aria-hidden justifyContent="space-between" {...columnStyle}>
        {axisDays.map(({ date }) => (
          <ChartLabel key={date} flex={isLabelled ? 1 : undefined}>
            {formatDate(date, isLabelled ? 'weekday' : 'monthDay')}
          </ChartLabel>
        ))}
      </Row>
    </Column>
  );
}
