import { useTranslation } from 'react-i18next';

import { DayStrip, HourAxis, StripBar } from '@/components/log/DayStrip';
import { Column, Legend, Row, Text } from '@/components/ui';
import { getDayRange } from '@/domain/log/day';
import { sumRangesMs } from '@/domain/log/sleep';
import type { SleepDay } from '@/domain/sleep/types';
import { useDurationText } from '@/hooks/common/useDurationText';
import { useFormat } from '@/hooks/common/useFormat';

const LABEL_WIDTH = 38;

function DayRow({ date, nightRanges, napRanges }: SleepDay) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatDuration } = useDurationText();
  const day = getDayRange(date);
  const description = t(
    nightRanges.length + napRanges.length > 0
      ? 'sleep.dayDescription'
      : 'sleep.emptyDayDescription',
    {
      date: formatDate(date, 'weekdayMonthDay'),
      night: formatDuration(sumRangesMs(nightRanges)),
      naps: formatDuration(sumRangesMs(napRanges)),
    },
  );

  return (
    <Row accessible role="img" aria-label={description}>
      <Text variant="label" color="muted" width={LABEL_WIDTH} maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'weekday')}
      </Text>
      <Column flex={1}>
        <DayStrip height={18}>
          {nightRanges.map((range) => (
            <StripBar key={range.startAt} day={day} range={range} color="sleep" />
          ))}
          {napRanges.map((range) => (
            <StripBar key={range.startAt} day={day} range={range} color="nap" />
          ))}
        </DayStrip>
      </Column>
    </Row>
  );
}

/** One row a day, from midnight to midnight. Each row has its totals as text for screen readers. */
export function WeekChart({ days }: { days: SleepDay[] }) {
  const { t } = useTranslation();
  return (
    <Column testID="sleep-chart" gap="2">
      {days.map((day) => (
        <DayRow key={day.date} {...day} />
      ))}
      <Column aria-hidden gap="2" paddingLeft={LABEL_WIDTH}>
        <HourAxis />
        <Legend
          items={(['sleep', 'nap'] as const).map((color) => ({
            color,
            label: t(`sleep.legend.${color}`),
          }))}
        />
      </Column>
    </Column>
  );
}
