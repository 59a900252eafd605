import { useTranslation } from 'react-i18next';

import { Card, Column, IconBadge, Row, Text } from '@/components/ui';
import type { SleepAdvice } from '@/domain/sleep/types';
import { useDurationText } from '@/hooks/common/useDurationText';
import { usePredictionText } from '@/hooks/sleep/usePredictionText';

const BADGES = {
  consistentBedtime: { name: 'clock-outline', tone: 'sleep' },
  addNap: { name: 'bed-clock', tone: 'milk' },
  shortenLateNap: { name: 'weather-sunset', tone: 'points' },
  steady: { name: 'check-circle-outline', tone: 'primary' },
} as const;

export function AdviceCard({ advice, childName }: { advice: SleepAdvice; childName: string }) {
  const { t } = useTranslation();
  const { formatDuration } = useDurationText();
  const { formatRoundedTime, formatRange } = usePredictionText();

  function getMessage(): string {
    switch (advice.kind) {
      case 'consistentBedtime':
        return t('sleep.advice.consistentBedtime.message', {
          spread: formatDuration(advice.spreadMs),
          range: formatRange(advice),
        });
      case 'addNap':
        return t('sleep.advice.addNap.message', {
          childName,
          average: formatDuration(advice.averageMs),
          norm: formatDuration(advice.normMs),
        });
      case 'shortenLateNap':
        return t('sleep.advice.shortenLateNap.message', {
          childName,
          count: advice.lateNapDayCount,
          time: formatRoundedTime(advice.wakeByAt),
        });
      case 'steady':
        return t(
          advice.spreadMs > 0 ? 'sleep.advice.steady.message' : 'sleep.advice.steady.totalOnly',
          {
            childName,
            average: formatDuration(advice.averageMs),
            spread: formatDuration(advice.spreadMs),
          },
        );
    }
  }

  return (
    <Card>
      <Row gap="3" alignItems="flex-start">
        <IconBadge {...BADGES[advice.kind]} />
        <Column flex={1} gap="0.5">
          <Text variant="strong">{t(`sleep.advice.${advice.kind}.title`)}</Text>
          <Text color="muted">{getMessage()}</Text>
        </Column>
      </Row>
    </Card>
  );
}
