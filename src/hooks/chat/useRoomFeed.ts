import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';
import type { AgeBand } from '@/domain/children/age';
import { createRoomFeed } from '@/services/chat/roomFeed';

export function useRoomFeed(uid: string, roomId: AgeBand) {
  const runtime = useRuntime();
  const feed = useMemo(() => createRoomFeed(runtime, uid, roomId), [runtime, uid, roomId]);

  useEffect(() => {
    feed.start();
    return feed.stop;
  }, [feed]);

  const { start: restart, loadEarlier, markDeleted } = feed;
  return { ...useStore(feed.store), restart, loadEarlier, markDeleted };
}

export type RoomFeed = ReturnType<typeof useRoomFeed>;
