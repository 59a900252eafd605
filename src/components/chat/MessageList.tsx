import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, TOUCH_TARGET } from '@/components/ui';
import { useColors } from '@/context/ThemeProvider';
import type { ChatMessage } from '@/domain/chat/schemas';
import type { TimelineRow } from '@/domain/chat/timeline';
import type { RoomFeed } from '@/hooks/chat/useRoomFeed';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useRetry } from '@/hooks/common/useRetry';

import { MessageRow } from './MessageRow';

/** The distance from the end, in points, within which the list counts as scrolled to the end. */
const END_TOLERANCE = 48;
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

/** Moves the messages with the keyboard, as `Screen` moves the composer. */
function ChatScrollView(props: ScrollViewProps) {
  return <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />;
}

export function EarlierMessages({ feed }: { feed: RoomFeed }) {
  const { t } = useTranslation();
  const { primary } = useColors();
  const isOnline = useIsOnline();
  const retry = useRetry({ refetch: feed.loadEarlier });
  const isError = feed.earlierStatus === 'error';
  if (feed.earlierStatus === 'none' || !isOnline) return null;
  return (
    <Column minHeight={TOUCH_TARGET} justifyContent="center">
      {feed.earlierStatus === 'loading' ? (
        <ActivityIndicator color={primary} />
      ) : (
        <Button
          variant="plain"
          label={t(isError ? 'common.loadMoreRetry' : 'chat.earlier')}
          onPress={isError ? retry : feed.loadEarlier}
        />
      )}
    </Column>
  );
}

interface MessageListProps {
  uid: string;
  rows: TimelineRow[];
  feed: RoomFeed;
  onOpenOptions(message: ChatMessage): void;
}

export function MessageList({ uid, rows, feed, onOpenOptions }: MessageListProps) {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const isAtEndRef = useRef(true);
  const newestMessage = rows.at(-1)?.message;
  const ownNewestId = newestMessage?.userId === uid ? newestMessage.id : null;

  // A message sent while reading earlier ones would otherwise appear off screen.
  useEffect(() => {
    if (ownNewestId) listRef.current?.scrollToEnd();
  }, [ownNewestId]);

  function trackScrollPosition({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isAtEndRef.current = distanceToEnd < END_TOLERANCE;
  }

  /** A banner, a notice or a growing composer shrinks the list, which would hide the newest message. */
  function restoreEndPosition(): void {
    if (isAtEndRef.current) listRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={({ message }) => message.id}
      getItemType={({ message }) => (message.userId === uid ? 'own' : 'other')}
      renderItem={({ item }) => (
        <MessageRow {...item} isOwn={item.message.userId === uid} onOpenOptions={onOpenOptions} />
      )}
      renderScrollComponent={ChatScrollView}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onScroll={trackScrollPosition}
      onLayout={restoreEndPosition}
      onStartReached={feed.loadEarlier}
      ListHeaderComponent={<EarlierMessages feed={feed} />}
    />
  );
}
