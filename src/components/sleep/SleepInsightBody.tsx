import { useTranslation } from 'react-i18next';

import {
  Badge,
  Card,
  Column,
  FigureText,
  Notice,
  Overline,
  QueryFallback,
  Row,
  ScrollBody,
  SectionHeading,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@/components/ui';
import { getAge } from '@/domain/children/age';
import type { Child } from '@/domain/children/schemas';
import { getSleepInsight } from '@/domain/sleep/insight';
import { MINUTE_MS } from '@/domain/time/durations';
import { useChildText } from '@/hooks/children/useChildText';
import { useNow, useToday } from '@/hooks/common/useClock';
import { useDurationText } from '@/hooks/common/useDurationText';
import { usePredictionHistory } from '@/hooks/sleep/usePredictionHistory';

import { AdviceCard } from './AdviceCard';
import { BedtimeCard } from './BedtimeCard';
import { LearningCard } from './LearningCard';
import { WeekChart } from './WeekChart';

/** Before this age, a baby has no settled day and night rhythm. */
const RHYTHM_AGE_MONTHS = 3;

function AverageSleep({ averageMs, normMs }: { averageMs: number; normMs: number }) {
  const { t } = useTranslation();
  const { formatDuration } = useDurationText();
  return (
    <Row justifyContent="space-between" flexWrap="wrap" gap="2">
      <Column>
        <Overline>{t('sleep.average')}</Overline>
        <FigureText fontSize={28}>{formatDuration(averageMs)}</FigureText>
      </Column>
      {averageMs >= normMs ? (
        <Badge tone="primary" icon="check" label={t('sleep.typical')} />
      ) : (
        <Badge tone="points" label={t('sleep.belowNorm', { norm: formatDuration(normMs) })} />
      )}
    </Row>
  );
}

export function SleepInsightBody({ child }: { child: Child }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const today = useToday();
  const childName = useChildText().getChildName(child);
  const { entries, status, retry } = usePredictionHistory(child.id);
  const ageMonths = getAge(child.birthDate ?? today, today).months;

  if (status !== 'ready') {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock height={136} borderRadius="card" />
        <SkeletonBlock height={300} borderRadius="card" />
      </Skeleton>
    );
    return (
      <ScrollBody>
        <QueryFallback
          query={{ isError: status === 'error', refetch: retry }}
          skeleton={skeleton}
        />
      </ScrollBody>
    );
  }

  const insight = getSleepInsight(entries, ageMonths, now);
  const isReady = insight.status === 'ready';
  return (
    <ScrollBody>
      {isReady ? <BedtimeCard bedtime={insight.bedtime} /> : <LearningCard {...insight} />}
      <Card gap="3">
        {isReady && <AverageSleep {...insight} />}
        <WeekChart days={insight.days} />
      </Card>
      {isReady && (
        <>
          <SectionHeading>{t('sleep.adviceFor', { childName })}</SectionHeading>
          {ageMonths < RHYTHM_AGE_MONTHS && (
            <Notice
              tone="sleep"
              icon="heart-outline"
              title={t('sleep.newbornTitle')}
              message={t('sleep.newbornMessage')}
            />
          )}
          {insight.advice.map((advice) => (
            <AdviceCard key={advice.kind} advice={advice} childName={childName} />
          ))}
          <Text variant="label" color="muted" textAlign="center">
            {t('sleep.disclaimer')}
          </Text>
        </>
      )}
    </ScrollBody>
  );
}
