import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  EmptyState,
  IconBadge,
  ListCardSegment,
  ListSkeleton,
  Overline,
  QueryFallback,
  ScrollBody,
  Tappable,
  Text,
  usePagePadding,
  useRefreshControl,
} from '@/components/ui';
import type { InboxItem } from '@/domain/notifications/inbox';
import { useFormat } from '@/hooks/common/useFormat';
import { useInbox } from '@/hooks/notifications/useInbox';
import { useNotificationText } from '@/hooks/notifications/useNotificationText';

import { NOTIFICATION_BADGES } from './appearance';

interface InboxRowProps {
  item: InboxItem;
  isUnread: boolean;
  onPress(): void;
}

function InboxRow({ item, isUnread, onPress }: InboxRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { label, title, body } = useNotificationText().getItemText(item);
  const date = formatDate(item.createdAt, 'monthDay');
  return (
    <Tappable
      label={[isUnread && t('notifications.unread'), title, body, date].filter(Boolean).join(', ')}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="3"
      paddingVertical="3"
    >
      <IconBadge {...NOTIFICATION_BADGES[item.kind]} />
      <Column flex={1} gap="0.5">
        <Overline>{`${label} · ${date}`}</Overline>
        <Text variant={isUnread ? 'strong' : 'body'}>{title}</Text>
        {body ? (
          <Text variant="detail" color="muted" numberOfLines={2}>
            {body}
          </Text>
        ) : null}
      </Column>
      <Column
        width={10}
        height={10}
        borderRadius="pill"
        backgroundColor={isUnread ? 'danger' : 'transparent'}
      />
    </Tappable>
  );
}

export function InboxList({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const { items, unreadItems, markRead, query } = useInbox(uid);
  const padding = usePagePadding();
  const refreshControl = useRefreshControl(query.refetch);

  if (items.length === 0) {
    return (
      <ScrollBody>
        {query.isLoaded ? (
          <EmptyState
            pose="sleeping"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        ) : (
          <QueryFallback query={query} skeleton={<ListSkeleton rowCount={3} />} />
        )}
      </ScrollBody>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      renderItem={({ item, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <InboxRow
            item={item}
            isUnread={unreadItems.includes(item)}
            onPress={() => {
              markRead([item]);
              router.navigate(item.path);
            }}
          />
        </ListCardSegment>
      )}
      ListFooterComponent={
        unreadItems.length > 0 ? (
          <Button
            variant="plain"
            icon="check-all"
            label={t('notifications.markAllRead')}
            marginTop="2"
            onPress={() => markRead(unreadItems)}
          />
        ) : null
      }
    />
  );
}
