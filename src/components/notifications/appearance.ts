import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme/colors';

export const NOTIFICATION_BADGES = {
  campaign: { name: 'bullhorn-outline', tone: 'breast' },
  chat: { name: 'chat-outline', tone: 'bath' },
  order: { name: 'package-variant-closed', tone: 'milk' },
  reminder: { name: 'alarm', tone: 'sleep' },
  expiry: { name: 'timer-sand', tone: 'points' },
} as const satisfies Record<string, { name: IconName; tone: Tone }>;
