import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, SegmentedControl, Text } from '@/components/ui';
import { countDailyChanges, getDailyAverage } from '@/domain/diapers/history';
import { addCalendarDays } from '@/domain/time/calendar';
import { useToday } from '@/hooks/common/useClock';
import { useLogEntries } from '@/hooks/log/useLogEntries';

import { CardFallback } from './CardFallback';
import { ChangeChart, ChangeLegend } from './ChangeChart';

const PERIOD_DAY_COUNTS = [7, 30] as const;

export function ChangeHistoryCard({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const [dayCount, setDayCount] = useState<number>(PERIOD_DAY_COUNTS[0]);
  const { entries, status, retry } = useLogEntries(
    childId,
    addCalendarDays(today, 1 - dayCount),
    today,
  );
  const days = useMemo(
    () => countDailyChanges(entries, today, dayCount),
    [entries, today, dayCount],
  );
  const average = status === 'ready' ? getDailyAverage(days, today) : null;
  const hasChart = status === 'ready' && days.some(({ total }) => total > 0);

  return (
    <Card gap="3">
      <Row flexWrap="wrap" justifyContent="space-between" gap="2">
        <Text variant="heading" role="heading">
          {average === null
            ? t('diapers.changesTitle')
            : t('diapers.dailyAverage', { average: Number(average.toFixed(1)) })}
        </Text>
        {hasChart && <ChangeLegend />}
      </Row>
      {hasChart && <ChangeChart days={days} />}
      {status === 'ready' && !hasChart && (
        <Text variant="detail" color="muted">
          {t('diapers.noChanges')}
        </Text>
      )}
      {status !== 'ready' && (
        <CardFallback
          isInsideCard
          title={t('diapers.period', { dayCount })}
          height={146}
          query={{ isError: status === 'error', refetch: retry }}
        />
      )}
      <SegmentedControl<number>
        options={PERIOD_DAY_COUNTS.map((value) => ({
          value,
          label: t('diapers.period', { dayCount: value }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
    </Card>
  );
}
