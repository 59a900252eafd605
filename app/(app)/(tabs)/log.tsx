import { useState } from 'react';

import { BornChildGate } from '@/components/children/BornChildGate';
import { DayTimeline } from '@/components/log/DayTimeline';
import { LogHeader } from '@/components/log/LogHeader';
import { QuickButtons } from '@/components/log/QuickButtons';
import { Screen } from '@/components/ui';
import { useChildren } from '@/hooks/children/useChildren';
import { useToday } from '@/hooks/common/useClock';

export default function LogScreen() {
  const today = useToday();
  const { activeChild } = useChildren();
  // Null follows today, also across midnight.
  const [pastDate, setPastDate] = useState<string | null>(null);

  return (
    <Screen
      isTab
      header={<LogHeader />}
      toolbar={
        activeChild?.birthDate ? (
          <QuickButtons childId={activeChild.id} pastDate={pastDate} />
        ) : null
      }
    >
      <BornChildGate feature="log">
        {(child) => (
          <DayTimeline
            childId={child.id}
            date={pastDate ?? today}
            today={today}
            onDateChange={(date) => setPastDate(date < today ? date : null)}
          />
        )}
      </BornChildGate>
    </Screen>
  );
}
