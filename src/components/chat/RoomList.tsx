import { useTranslation } from 'react-i18next';

import { useOpenMemberRoute } from '@/components/navigation/MemberGate';
import { IconBadge, type IconName, ListCard, ListRow, SectionHeading, Text } from '@/components/ui';
import { getRoomPath } from '@/domain/chat/rooms';
import type { AgeBand } from '@/domain/children/age';
import { AGE_BANDS } from '@/domain/children/ageBands';
import { useUid } from '@/hooks/auth/useSession';
import { useOwnRoomIds } from '@/hooks/chat/useOwnRoomIds';
import type { Tone } from '@/theme/colors';

const ROOM_BADGES: Record<AgeBand, { name: IconName; tone: Tone }> = {
  prenatal: { name: 'human-pregnant', tone: 'breast' },
  '0-2': { name: 'baby-bottle-outline', tone: 'milk' },
  '3-5': { name: 'baby-face-outline', tone: 'primary' },
  '6-8': { name: 'bowl-mix-outline', tone: 'points' },
  '9-11': { name: 'teddy-bear', tone: 'sleep' },
  '12-17': { name: 'shoe-print', tone: 'bath' },
  '18-23': { name: 'toy-brick-outline', tone: 'breast' },
  '24+': { name: 'slide', tone: 'milk' },
};

function RoomCard({ roomIds }: { roomIds: AgeBand[] }) {
  const { t } = useTranslation();
  const openMemberRoute = useOpenMemberRoute();
  return (
    <ListCard>
      {roomIds.map((roomId) => (
        <ListRow
          key={roomId}
          title={t(`common.bands.${roomId}`)}
          detail={t(`chat.topics.${roomId}`)}
          leading={<IconBadge {...ROOM_BADGES[roomId]} />}
          onPress={() => openMemberRoute(getRoomPath(roomId))}
        />
      ))}
    </ListCard>
  );
}

export function RoomList() {
  const { t } = useTranslation();
  const isGuest = useUid() === null;
  const ownRoomIds = useOwnRoomIds();
  const otherRoomIds = AGE_BANDS.filter((band) => !ownRoomIds.includes(band));

  if (ownRoomIds.length === 0) {
    return (
      <>
        <SectionHeading>{t('chat.rooms')}</SectionHeading>
        <Text variant="detail" color="muted">
          {t(isGuest ? 'chat.guestMessage' : 'chat.noChildMessage')}
        </Text>
        <RoomCard roomIds={AGE_BANDS} />
      </>
    );
  }
  return (
    <>
      <SectionHeading>{t('chat.ownRooms', { count: ownRoomIds.length })}</SectionHeading>
      <RoomCard roomIds={ownRoomIds} />
      <SectionHeading>{t('chat.otherRooms')}</SectionHeading>
      <RoomCard roomIds={otherRoomIds} />
    </>
  );
}
