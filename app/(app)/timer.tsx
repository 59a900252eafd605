import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChildSwitcher } from '@/components/children/ChildSwitcher';
import { ChildLastFeedPill, GuestLastFeedPill } from '@/components/timer/LastFeedPill';
import { TimerControls } from '@/components/timer/TimerControls';
import { TimerDisplay } from '@/components/timer/TimerDisplay';
import { Column, Screen, ScrollBody, StackHeader } from '@/components/ui';
import { SchemeOverride } from '@/context/ThemeProvider';
import { useChildren } from '@/hooks/children/useChildren';
import { useTimerSelection } from '@/hooks/timer/useTimerSelection';

/** Always dark, because it is used at night beside a sleeping baby. */
export default function TimerScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ childId?: string }>();
  const selection = useTimerSelection(parameters.childId);
  const { activeChild } = useChildren();
  const { timer, childId } = selection;

  return (
    <SchemeOverride scheme="dark">
      <Screen
        header={<StackHeader title={t('timer.title')} />}
        footer={<TimerControls {...selection} />}
      >
        <ScrollBody>
          <Column flexGrow={1} alignItems="center" gap="1">
            {activeChild && <ChildSwitcher variant="chip" />}
            {childId ? <ChildLastFeedPill childId={childId} /> : <GuestLastFeedPill />}
            <Column flexGrow={1} justifyContent="center">
              <TimerDisplay timer={timer} />
            </Column>
          </Column>
        </ScrollBody>
      </Screen>
    </SchemeOverride>
  );
}
