import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { View } from 'react-native';

import { EmptyState, ListSkeleton, QueryFallback, usePagePadding } from '@/components/ui';
import { addCalendarDays } from '@/domain/time/calendar';
import { useDayEntries } from '@/hooks/log/useDayEntries';
import { useEntryAuthor } from '@/hooks/log/useEntryAuthor';

import { DayHeader } from './DayHeader';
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
  const padding = usePagePadding();
  const timeline = useDayEntries(childId, date);
  const { day, dayEntries, isKnown, status, retry } = timeline;
  // A saved row is painted first, and the totals follow. Another day replaces both at once.
  const deferredTimeline = useDeferredValue(timeline);
  const isSameDay = deferredTimeline.day.startAt === day.startAt;
  const { getAuthorName } = useEntryAuthor(childId);

  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId('day-swipe')
        .activeOffsetX([-20, 20])
        .failOffsetY([-16, 16])
        .onEnd(({ translationX }) => {
          if (Math.abs(translationX) < SWIPE_DISTANCE) return;
          onDateChange(addCalendarDays(date, translationX > 0 ? -1 : 1));
        }),
    [date, onDateChange],
  );

  const header = (
    <DayHeader
      childId={childId}
      date={date}
      today={today}
      timeline={isSameDay ? deferredTimeline : timeline}
      onDateChange={onDateChange}
    />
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
