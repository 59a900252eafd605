import { memo } from 'react';

import { GuestFeedsOffer } from '@/components/timer/GuestFeedsOffer';
import { Card, Column } from '@/components/ui';
import type { DayEntries } from '@/hooks/log/useDayEntries';

import { DayNavigator } from './DayNavigator';
import { DayShareRow } from './DayShareRow';
import { DaySummary } from './DaySummary';

interface DayHeaderProps {
  childId: string;
  date: string;
  today: string;
  timeline: DayEntries;
  onDateChange(date: string): void;
}

/** What stands above a day's entries: the date, the totals and the share row. */
export const DayHeader = memo(function DayHeader(props: DayHeaderProps) {
  const { childId, date, today, timeline, onDateChange } = props;
  const { day, dayEntries, now, isKnown } = timeline;
  return (
    <Column gap="3" paddingBottom="3">
      <GuestFeedsOffer />
      <Card paddingTop="1" paddingBottom={isKnown ? '3' : '1'}>
        <DayNavigator date={date} today={today} onChange={onDateChange} />
        {isKnown && <DaySummary day={day} dayEntries={dayEntries} now={now} />}
      </Card>
      {dayEntries.length > 0 && (
        <DayShareRow childId={childId} date={date} entryCount={dayEntries.length} />
      )}
    </Column>
  );
});
