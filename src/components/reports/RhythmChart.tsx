import { useTranslation } from 'react-i18next';

import { DayStrip, HourAxis, StripBar, StripDot } from '@/components/log/DayStrip';
import { ENTRY_BADGES } from '@/components/log/entryAppearance';
import { Column, Legend, Row, Text } from '@/components/ui';
import { isFeed } from '@/domain/log/day';
import type { ReportDay } from '@/domain/reports/days';
import { useFormat } from '@/hooks/common/useFormat';

/** With more days, the strips are too thin for the feeds' dots and for a label. */
const MAX_DETAILED_DAY_COUNT = 7;
const LABEL_WIDTH = 38;

/** One strip a day, oldest first. */
export function RhythmChart({ days }: { days: ReportDay[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isDetailed = days.length <= MAX_DETAILED_DAY_COUNT;
  const feedTypes = isDetailed ? (['breast', 'milk'] as const) : [];

  return (
    <Column aria-hidden gap={isDetailed ? 4 : 2}>
      {days.map(({ date, range, entries, sleepRanges }) => (
        <Row key={date}>
          {isDetailed && (
            <Text variant="label" color="muted" width={LABEL_WIDTH} maxFontSizeMultiplier={1.2}>
              {formatDate(date, 'weekday')}
            </Text>
          )}
          <Column flex={1}>
            <DayStrip height={isDetailed ? 15 : 4}>
              {sleepRanges.map((sleep) => (
                <StripBar key={sleep.startAt} day={range} range={sleep} color="nap" />
              ))}
              {isDetailed &&
                entries
                  .filter(isFeed)
                  .map(({ id, type, startAt }) => (
                    <StripDot
                      key={id}
                      day={range}
                      instant={startAt}
                      color={ENTRY_BADGES[type].tone}
                    />
                  ))}
            </DayStrip>
          </Column>
        </Row>
      ))}
      <Column gap="2" paddingLeft={isDetailed ? LABEL_WIDTH : 0}>
        <HourAxis />
        <Legend
          items={[
            { color: 'nap', label: t('log.totals.sleep') },
            ...feedTypes.map((type) => ({ color: type, label: t(`log.buttons.${type}`) })),
          ]}
        />
      </Column>
    </Column>
  );
}
