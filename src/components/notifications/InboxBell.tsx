import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton } from '@/components/ui';
import { useInbox } from '@/hooks/notifications/useInbox';
import { useIsStartupComplete } from '@/hooks/notifications/useIsStartupComplete';

/** A component of its own, so that the inbox's queries can start after Home is shown. */
function UnreadCounter({ uid, onChange }: { uid: string; onChange(unreadCount: number): void }) {
  const unreadCount = useInbox(uid).unreadItems.length;
  useEffect(() => onChange(unreadCount), [unreadCount, onChange]);
  return null;
}

export function InboxBell({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const isStartupComplete = useIsStartupComplete();
  const [unreadCount, setUnreadCount] = useState(0);
  return (
    <Column position="relative">
      {isStartupComplete && <UnreadCounter uid={uid} onChange={setUnreadCount} />}
      <IconButton
        icon="bell-outline"
        label={
          unreadCount > 0
            ? t('notifications.bellUnread', { unreadCount })
            : t('notifications.title')
        }
        onPress={() => router.navigate('/notifications')}
      />
      {unreadCount > 0 && (
        <Column
          position="absolute"
          top={9}
          right={9}
          width={12}
          height={12}
          borderRadius="pill"
          borderWidth={2}
          borderColor="surface"
          backgroundColor="danger"
          pointerEvents="none"
        />
      )}
    </Column>
  );
}
