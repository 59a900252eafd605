import { useTranslation } from 'react-i18next';

import { Column, FigureText, Row, Text } from '@/components/ui';
import { isFeed } from '@/domain/log/day';
import type { LogEntry, TimeRange } from '@/domain/log/schemas';
import { clipRanges, getSleepRanges, sumRangesMs } from '@/domain/log/sleep';
import { useDurationText } from '@/hooks/common/useDurationText';
import type { Tone } from '@/theme/colors';

import { DayStrip, HourAxis, StripBar, StripDot } from './DayStrip';
import { ENTRY_BADGES } from './entryAppearance';

function Total({ value, label, tone }: { value: string | number; label: string; tone: Tone }) {
  return (
    <Column accessible aria-label={`${label}: ${value}`} flexGrow={1} alignItems="center">
      <FigureText color={tone} maxFontSizeMultiplier={1.1}>
        {String(value)}
      </FigureText>
      <Text variant="detail" color="muted" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Column>
  );
}

interface DaySummaryProps {
  day: TimeRange;
  dayEntries: LogEntry[];
  now: number;
}

export function DaySummary({ day, dayEntries, now }: DaySummaryProps) {
  const { t } = useTranslation();
  const { formatDuration } = useDurationText();
  const sleepRanges = clipRanges(getSleepRanges(dayEntries, now), day);
  const feeds = dayEntries.filter(isFeed);
  const totalMl = feeds.reduce((sum, feed) => sum + (feed.amountMl ?? 0), 0);
  const diaperCount = dayEntries.filter((entry) => entry.type === 'diaper').length;

  return (
    <Column gap="2">
      <Column aria-hidden gap="0.5">
        <DayStrip height={22}>
          {sleepRanges.map((range) => (
            <StripBar key={range.startAt} day={day} range={range} color="sleep" />
          ))}
          {feeds.map((feed) => (
            <StripDot
              key={feed.id}
              day={day}
              instant={feed.startAt}
              color={ENTRY_BADGES[feed.type].tone}
            />
          ))}
        </DayStrip>
        <HourAxis />
      </Column>
      <Row alignItems="flex-start">
        <Total
          tone="sleep"
          label={t('log.totals.sleep')}
          value={formatDuration(sumRangesMs(sleepRanges))}
        />
        <Total
          tone="milk"
          label={totalMl > 0 ? t('log.totals.feedsWithMilk', { totalMl }) : t('log.totals.feeds')}
          value={feeds.length}
        />
        <Total tone="points" label={t('log.totals.diapers')} value={diaperCount} />
      </Row>
    </Column>
  );
}
