import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Tappable } from '@/components/ui';
import type { FeedingTimer } from '@/domain/timer/schemas';
import { useTimerSeconds } from '@/hooks/timer/useFeedingTimers';

import { RunningBar } from './RunningBar';
import { StopwatchText } from './StopwatchText';

interface FeedBarProps {
  timer: FeedingTimer;
  /** Omitted for the guest timer. */
  childId?: string;
  childName: string | null;
}

export function FeedBar({ timer, childId, childName }: FeedBarProps) {
  const { t } = useTranslation();
  const seconds = useTimerSeconds(timer);
  const status = timer.isRunning
    ? t('timer.bars.feeding', { side: t(`timer.sides.${timer.side}`) })
    : t('timer.bars.paused');

  return (
    <Tappable onPress={() => router.navigate({ pathname: '/timer', params: { childId } })}>
      <RunningBar
        tone="breast"
        icon={timer.isRunning ? 'mother-nurse' : 'pause'}
        childName={childName}
        status={status}
      >
        <Row gap="1">
          <StopwatchText seconds={seconds} fontSize={18} color="breast" />
          <Icon name="chevron-right" color="breast" size={20} />
        </Row>
      </RunningBar>
    </Tappable>
  );
}
