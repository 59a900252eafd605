import type { NotificationSettings } from '../accounts/schemas';
import { getTimeOfDayMs } from '../sleep/timeOfDay';
import { HOUR_MS } from '../time/durations';

const QUIET_START_MS = 21 * HOUR_MS;
const QUIET_END_MS = 8 * HOUR_MS;
/** Plain segments only: no scheme, host, query or dot segment. */
const APP_PATH_PATTERN = /^(\/|(\/[\w+-]+)+)$/;

export const POINTS_PATH = '/points';

export const MESSAGE_CATEGORIES = ['campaign', 'chat', 'order', 'reminder'] as const;
export type MessageCategory = (typeof MESSAGE_CATEGORIES)[number];

/** From 21:00 until 08:00 in the device's time zone. */
export function isQuietTime(instant: number): boolean {
  const timeOfDayMs = getTimeOfDayMs(instant);
  return timeOfDayMs >= QUIET_START_MS || timeOfDayMs < QUIET_END_MS;
}

/** Null unless `path` is a route inside the app. */
export function parseAppPath(path: string | null): string | null {
  return path !== null && APP_PATH_PATTERN.test(path) ? path : null;
}

/** Order updates and expiring points have no toggle, because they concern the member's property. */
export function isMessageAllowed(
  { category, path }: { category: MessageCategory; path: string | null },
  settings: NotificationSettings,
  now: number,
): boolean {
  switch (category) {
    case 'campaign':
      return settings.campaigns && !isQuietTime(now);
    case 'chat':
      return settings.chat;
    case 'reminder':
      return settings.reminders || path === POINTS_PATH;
    case 'order':
      return true;
  }
}
