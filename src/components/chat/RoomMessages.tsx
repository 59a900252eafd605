import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  EmptyState,
  QueryFallback,
  Row,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
} from '@/components/ui';
import type { ChatMessage } from '@/domain/chat/schemas';
import { buildTimeline } from '@/domain/chat/timeline';
import type { AgeBand } from '@/domain/children/age';
import { useBlocks } from '@/hooks/chat/useBlocks';
import { useRoomFeed } from '@/hooks/chat/useRoomFeed';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useRetry } from '@/hooks/common/useRetry';

import { EarlierMessages, MessageList } from './MessageList';
import { DeleteMessageSheet, MessageOptionsSheet } from './MessageSheets';

const SKELETON_BUBBLE_WIDTHS = ['70%', '50%', '76%', '60%'] as const;

function MessagesSkeleton() {
  return (
    <Column flex={1} justifyContent="flex-end">
      <Skeleton>
        {SKELETON_BUBBLE_WIDTHS.map((width) => (
          <Row key={width} gap="2" alignItems="flex-start">
            <SkeletonBlock width={36} height={36} borderRadius="pill" />
            <SkeletonBlock width={width} height={64} borderRadius="control" />
          </Row>
        ))}
      </Skeleton>
    </Column>
  );
}

export function RoomMessages({ uid, roomId }: { uid: string; roomId: AgeBand }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const feed = useRoomFeed(uid, roomId);
  const blocks = useBlocks(uid);
  const reconnect = useRetry({ refetch: feed.restart });
  const [selectedMessage, setSelectedMessage] = useState<ChatMessage | null>(null);
  const closeSheet = () => setSelectedMessage(null);

  // Waits for the blocks too, so that a blocked member's message never shows.
  const rows = useMemo(() => {
    const blockedUserIds = blocks.data?.map(({ blockedUserId }) => blockedUserId);
    return feed.messages && blockedUserIds && buildTimeline(feed.messages, blockedUserIds);
  }, [feed.messages, blocks.data]);

  if (!rows) {
    const query = {
      isError: feed.isError || blocks.isError,
      refetch() {
        feed.restart();
        void blocks.refetch();
      },
    };
    return (
      <ScrollBody>
        <QueryFallback query={query} skeleton={<MessagesSkeleton />} />
      </ScrollBody>
    );
  }

  return (
    <>
      {rows.length > 0 ? (
        <MessageList uid={uid} rows={rows} feed={feed} onOpenOptions={setSelectedMessage} />
      ) : (
        <ScrollBody>
          <EarlierMessages feed={feed} />
          <EmptyState title={t('chat.emptyTitle')} message={t('chat.emptyMessage')} />
        </ScrollBody>
      )}
      {feed.isError && isOnline && (
        <Button variant="plain" icon="refresh" label={t('chat.reconnect')} onPress={reconnect} />
      )}
      {selectedMessage?.userId === uid && (
        <DeleteMessageSheet
          message={selectedMessage}
          onDeleted={feed.markDeleted}
          onClose={closeSheet}
        />
      )}
      {selectedMessage && selectedMessage.userId !== uid && (
        <MessageOptionsSheet uid={uid} message={selectedMessage} onClose={closeSheet} />
      )}
    </>
  );
}
