import { getLocalDate } from '../time/calendar';
import type { ChatMessage } from './schemas';

export interface MessagePage {
  /** Oldest first. */
  messages: ChatMessage[];
  /** True when the query reached its limit, so that earlier messages can exist. */
  isFull: boolean;
}

export interface TimelineRow {
  message: ChatMessage;
  isFirstOfDay: boolean;
}

/** Firestore's sort order: by time, then by document ID. */
function isBefore(first: ChatMessage, second: ChatMessage): boolean {
  if (first.createdAt === second.createdAt) return first.id < second.id;
  return first.createdAt < second.createdAt;
}

/**
 * Replaces the range that `page` covers, which ends before `cursor`, or at the present without one.
 * A message missing from that range was hidden. One before the range only exceeded the limit.
 */
export function mergePage(
  messages: ChatMessage[],
  page: MessagePage,
  cursor: ChatMessage | null,
): ChatMessage[] {
  const [oldest] = page.messages;
  return [
    ...(page.isFull && oldest ? messages.filter((message) => isBefore(message, oldest)) : []),
    ...page.messages,
    ...(cursor ? messages.filter((message) => !isBefore(message, cursor)) : []),
  ];
}

/** Without an overlap, unknown messages can lie between `messages` and the newest `page`. */
export function hasOverlap(messages: ChatMessage[], page: MessagePage): boolean {
  const pageIds = new Set(page.messages.map(({ id }) => id));
  return messages.some(({ id }) => pageIds.has(id));
}

export function buildTimeline(messages: ChatMessage[], blockedUserIds: string[]): TimelineRow[] {
  const visibleMessages = messages.filter(
    ({ userId }) => userId === null || !blockedUserIds.includes(userId),
  );
  const dates = visibleMessages.map(({ createdAt }) => getLocalDate(createdAt));
  return visibleMessages.map((message, index) => ({
    message,
    isFirstOfDay: dates[index] !== dates[index - 1],
  }));
}
