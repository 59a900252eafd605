import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContactRow, SUPPORT_URL } from '@/components/settings/ContactRow';
import { Button, Notice } from '@/components/ui';
import type { AgeBand } from '@/domain/children/age';
import { useProfile } from '@/hooks/auth/useSession';
import { useOwnRoomIds } from '@/hooks/chat/useOwnRoomIds';
import { useChildren } from '@/hooks/children/useChildren';

import { Composer } from './Composer';

/** The composer, or the reason why the member cannot write in this room. */
export function RoomFooter({ roomId }: { roomId: AgeBand }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { isLoaded } = useChildren();
  const ownRoomIds = useOwnRoomIds();

  if (!profile || !isLoaded) return null;
  if (profile.isBanned) {
    return (
      <Notice
        tone="danger"
        icon="cancel"
        title={t('chat.bannedTitle')}
        message={t('chat.bannedMessage')}
      >
        {SUPPORT_URL && <ContactRow url={SUPPORT_URL} />}
      </Notice>
    );
  }
  if (ownRoomIds.includes(roomId)) return <Composer profile={profile} roomId={roomId} />;

  const hasChild = ownRoomIds.length > 0;
  return (
    <Notice
      tone="primary"
      icon="eye-outline"
      title={t('chat.readOnlyTitle')}
      message={t(hasChild ? 'chat.readOnlyMessage' : 'chat.noChildMessage')}
    >
      {!hasChild && (
        <Button label={t('chat.addChild')} onPress={() => router.navigate('/children/new')} />
      )}
    </Notice>
  );
}
