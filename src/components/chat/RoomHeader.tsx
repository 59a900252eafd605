import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, StackHeader, Text } from '@/components/ui';
import type { AgeBand } from '@/domain/children/age';
import { useOwnRoomIds } from '@/hooks/chat/useOwnRoomIds';

export function RoomHeader({ roomId }: { roomId: AgeBand }) {
  const { t } = useTranslation();
  const isOwnRoom = useOwnRoomIds().includes(roomId);
  return (
    <StackHeader
      center={
        <Column paddingLeft="1">
          <Text variant="subtitle" role="heading">
            {t(`common.bands.${roomId}`)}
          </Text>
          <Text variant="detail" color="muted" numberOfLines={1}>
            {t(isOwnRoom ? 'chat.ownRoomDetail' : `chat.topics.${roomId}`)}
          </Text>
        </Column>
      }
      trailing={
        <IconButton
          icon="map-marker-radius-outline"
          label={t('chat.openMap')}
          onPress={() => router.navigate('/map')}
        />
      }
    />
  );
}
