import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { View } from 'react-native';

import { GuestFeedsOffer } from '@/components/timer/GuestFeedsOffer';
import {
  Card,
  Column,
  EmptyState,
  ListSkeleton,
  QueryFallback,
  usePagePadding,
} from '@/components/ui';
import { getDayEntries, getDayRange } from '@/domain/log/day';
import { addCalendarDays } from '@/domain/time/calendar';
import { MINUTE_MS } from '@/domain/time/durations';
import { useNow } from '@/hooks/common/useClock';
import { useEntryAuthor } from '@/hooks/log/useEntryAuthor';
import { useLogEntries } from '@/hooks/log/useLogEntries';

import { DayNavigator } from './DayNavigator';
import { DayShareRow } from './DayShareRow';
import { DaySummary } from './DaySummary';
import { EntryRow } from './EntryRow';

const SWIPE_DISTANCE = 60;

interface DayTimelineProps {
  childId: string;
  date: string;
  today: string;
  onDateChange(date: string): void;
}

export function DayTimeline({ childId, date, today, onDateChange }: DayTimelineProps) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const padding = usePagePadding();
  const { entries, status, retry } = useLogEntries(childId, addCalendarDays(date, -1), date);
  const { getAuthorName } = useEntryAuthor(childId);
  const day = getDayRange(date);
  const dayEntries = getDayEntries(entries, day, now);
  const isKnown = status === 'ready' || dayEntries.length > 0;

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .withTestId('day-swipe')
    .activeOffsetX([-20, 20])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) < SWIPE_DISTANCE) return;
      onDateChange(addCalendarDays(date, translationX > 0 ? -1 : 1));
    });

  const header = (
    <Column gap="3" paddingBottom="3">
      <GuestFeedsOffer />
      <Card paddingTop="1" paddingBottom="3">
        <DayNavigator date={date} today={today} onChange={onDateChange} />
        {isKnown && <DaySummary day={day} dayEntries={dayEntries} now={now} />}
      </Card>
      {dayEntries.length > 0 && (
        <DayShareRow childId={childId} date={date} entryCount={dayEntries.length} />
      )}
    </Column>
  );

  const placeholder = isKnown ? (
    <EmptyState
      title={t(date === today ? 'log.emptyToday' : 'log.emptyDay')}
      message={t('log.emptyHint')}
    />
  ) : (
    <QueryFallback
      query={{ isError: status === 'error', refetch: retry }}
      skeleton={<ListSkeleton />}
    />
  );

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={{ flex: 1 }}>
        <FlashList
          data={dayEntries}
          keyExtractor={(entry) => entry.id}
          contentContainerStyle={padding}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header}
          ListEmptyComponent={placeholder}
          renderItem={({ item, index }) => (
            <EntryRow
              entry={item}
              isFromDayBefore={item.startAt < day.startAt}
              authorName={getAuthorName(item)}
              isFirst={index === 0}
              isLast={index === dayEntries.length - 1}
            />
          )}
        />
      </View>
    </GestureDetector>
  );
}
