import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Mascot } from '@/components/illustrations/Mascot';
import { Column, Text } from '@/components/ui';
import type { FeedingTimer } from '@/domain/timer/schemas';
import { useFormat } from '@/hooks/common/useFormat';
import { useTimerSeconds } from '@/hooks/timer/useFeedingTimers';

import { StopwatchText } from './StopwatchText';

const MIN_HEIGHT_WITH_MASCOT = 780;

export function TimerDisplay({ timer }: { timer: FeedingTimer | undefined }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_WITH_MASCOT;
  const seconds = useTimerSeconds(timer);

  function getStatusText(): string {
    if (!timer) return t('timer.idle');
    if (!timer.isRunning) return t('timer.paused');
    return t('timer.started', { time: formatDate(timer.startAt, 'time') });
  }

  return (
    <Column alignItems="center">
      {isTall && <Mascot size={124} />}
      <StopwatchText seconds={seconds} fontSize={isTall ? 68 : 56} />
      <Text color="muted" textAlign="center" aria-live="polite">
        {getStatusText()}
      </Text>
    </Column>
  );
}
