import { getRoomPath } from './rooms';
import type { ChatMessage } from './schemas';

interface NoticeContext {
  uid: string;
  blockedUserIds: string[];
  /** The route on screen. */
  pathname: string;
}

export function needsNotice(
  { userId, roomId, deleted }: ChatMessage,
  { uid, blockedUserIds, pathname }: NoticeContext,
): boolean {
  if (deleted || userId === null || userId === uid || blockedUserIds.includes(userId)) return false;
  // The router can report the room 24+ with its plus sign encoded.
  return pathname.replace('%2B', '+') !== getRoomPath(roomId);
}
