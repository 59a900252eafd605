import { useTranslation } from 'react-i18next';

import { Column, Tappable, Text, TOUCH_TARGET } from '@/components/ui';
import type { LogEntry } from '@/domain/log/schemas';
import { isSleepOverdue } from '@/domain/log/sleep';
import { MINUTE_MS } from '@/domain/time/durations';
import { useAction } from '@/hooks/common/useAction';
import { useNow } from '@/hooks/common/useClock';
import { useDurationText } from '@/hooks/common/useDurationText';
import { useLogActions } from '@/hooks/log/useLogActions';

import { RunningBar } from './RunningBar';

export function SleepBar({ sleep, childName }: { sleep: LogEntry; childName: string | null }) {
  const { t } = useTranslation();
  const { formatDuration } = useDurationText();
  const { toggleSleep } = useLogActions();
  const now = useNow(MINUTE_MS);
  const endSleep = useAction(() => toggleSleep(sleep.childId, sleep));
  const isOverdue = isSleepOverdue(sleep, now);
  const duration = formatDuration(now - sleep.startAt);
  const actionText = t(isOverdue ? 'timer.bars.setEnd' : 'timer.bars.wake');

  return (
    <RunningBar
      tone="sleep"
      icon="weather-night"
      childName={childName}
      status={isOverdue ? t('timer.bars.overdue') : t('timer.bars.asleep', { duration })}
    >
      <Tappable
        label={childName ? `${actionText}, ${childName}` : actionText}
        isBusy={endSleep.isBusy}
        onPress={endSleep.run}
        minHeight={TOUCH_TARGET}
        justifyContent="center"
      >
        <Column
          paddingHorizontal="3.5"
          paddingVertical="1.5"
          borderRadius="pill"
          backgroundColor="sleep"
        >
          <Text variant="detailStrong" color="on-primary" maxFontSizeMultiplier={1.3}>
            {actionText}
          </Text>
        </Column>
      </Tappable>
    </RunningBar>
  );
}
