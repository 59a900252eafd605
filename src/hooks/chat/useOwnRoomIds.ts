import { listOwnRoomIds } from '@/domain/chat/rooms';
import type { AgeBand } from '@/domain/children/age';
import { useChildren } from '@/hooks/children/useChildren';
import { useToday } from '@/hooks/common/useClock';

export function useOwnRoomIds(): AgeBand[] {
  return listOwnRoomIds(useChildren().children, useToday());
}
