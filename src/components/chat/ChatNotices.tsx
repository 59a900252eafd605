import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/RuntimeProvider';
import { needsNotice } from '@/domain/chat/notices';
import { getRoomPath } from '@/domain/chat/rooms';
import type { ChatMessage } from '@/domain/chat/schemas';
import type { AgeBand } from '@/domain/children/age';
import { SECOND_MS } from '@/domain/time/durations';
import { useProfile } from '@/hooks/auth/useSession';
import { useBlocks } from '@/hooks/chat/useBlocks';
import { useOwnRoomIds } from '@/hooks/chat/useOwnRoomIds';
import { useIsForeground } from '@/hooks/common/useNetwork';
import { subscribeToNewMessages } from '@/services/chat/newMessages';
import type { PushMessage } from '@/services/types';

/** Keeps the listener from competing with the first screen's requests. */
const START_DELAY_MS = 4 * SECOND_MS;

interface ChatNoticesProps {
  onNotice(notice: PushMessage): void;
}

type MemberNoticesProps = ChatNoticesProps & { uid: string };

function RoomNotices({ uid, roomId, onNotice }: MemberNoticesProps & { roomId: AgeBand }) {
  const { t } = useTranslation();
  const { firestore } = useServices().firebase;
  const pathname = usePathname();
  const blockedUserIds = useBlocks(uid).data?.map(({ blockedUserId }) => blockedUserId);

  const handleMessage = useEffectEvent((message: ChatMessage) => {
    if (!blockedUserIds || !needsNotice(message, { uid, blockedUserIds, pathname })) return;
    const title = t('chat.noticeTitle', {
      nickname: message.nickname,
      room: t(`common.bands.${roomId}`),
    });
    onNotice({
      category: 'chat',
      title,
      body: message.text,
      path: getRoomPath(roomId),
      wasTapped: false,
    });
  });

  useEffect(
    () => subscribeToNewMessages(firestore, roomId, (message) => handleMessage(message)),
    [firestore, roomId],
  );
  return null;
}

function MemberNotices(props: MemberNoticesProps) {
  const { clock } = useServices();
  const roomIds = useOwnRoomIds();
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => clock.scheduleTimeout(() => setIsStarted(true), START_DELAY_MS), [clock]);

  if (!isStarted) return null;
  return roomIds.map((roomId) => <RoomNotices key={roomId} roomId={roomId} {...props} />);
}

/** Draws nothing. Reports new messages in the member's own rooms while the app is in front. */
export function ChatNotices({ onNotice }: ChatNoticesProps) {
  const profile = useProfile();
  const isForeground = useIsForeground();
  if (!profile?.notifications.chat || !isForeground) return null;
  return <MemberNotices key={profile.id} uid={profile.id} onNotice={onNotice} />;
}
