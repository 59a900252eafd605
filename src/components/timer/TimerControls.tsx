import { useTranslation } from 'react-i18next';

import { Column, Row, Text, TOUCH_TARGET } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';
import { sideSchema } from '@/domain/log/schemas';
import { useToast } from '@/hooks/common/useToast';
import type { TimerSelection } from '@/hooks/timer/useTimerSelection';

import { DiscardButton } from './DiscardButton';
import { FinishButton } from './FinishButton';
import { SideButton } from './SideButton';

export function TimerControls(selection: TimerSelection) {
  const { timerKey, timer, childId } = selection;
  const { t } = useTranslation();
  const { feedingTimers } = useRuntime();
  const { showFailure } = useToast();

  return (
    <>
      <Row justifyContent="space-evenly" marginHorizontal={-12} marginBottom="2">
        {sideSchema.options.map((side) => (
          <SideButton
            key={side}
            side={side}
            timer={timer}
            onPress={() => feedingTimers.toggleSide(timerKey, side).catch(showFailure)}
          />
        ))}
      </Row>
      {/* The key drops a failure or an open sheet that belongs to another timer. */}
      <FinishButton key={timer?.entryId} {...selection} />
      {/* The height is reserved, so that the side buttons do not move when the timer starts. */}
      <Column minHeight={TOUCH_TARGET} justifyContent="center">
        {timer && <DiscardButton timerKey={timerKey} />}
        {!timer && !childId && (
          <Text variant="label" color="muted" textAlign="center">
            {t('timer.keptOnPhone')}
          </Text>
        )}
      </Column>
    </>
  );
}
