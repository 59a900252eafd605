import { useLocalSearchParams } from 'expo-router';

import { RoomFooter } from '@/components/chat/RoomFooter';
import { RoomHeader } from '@/components/chat/RoomHeader';
import { RoomMessages } from '@/components/chat/RoomMessages';
import { MemberGate } from '@/components/navigation/MemberGate';
import { NotFoundState } from '@/components/navigation/NotFoundState';
import { Screen, StackHeader } from '@/components/ui';
import { ageBandSchema } from '@/domain/children/ageBands';

export default function ChatRoomScreen() {
  const roomId = ageBandSchema.safeParse(useLocalSearchParams().band).data;
  if (!roomId) {
    return (
      <Screen header={<StackHeader />}>
        <NotFoundState />
      </Screen>
    );
  }
  return (
    <MemberGate>
      {(uid) => (
        <Screen
          key={roomId}
          header={<RoomHeader roomId={roomId} />}
          footer={<RoomFooter roomId={roomId} />}
        >
          <RoomMessages uid={uid} roomId={roomId} />
        </Screen>
      )}
    </MemberGate>
  );
}
