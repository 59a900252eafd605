import type { IconName } from '@/components/ui';
import type { ContentKind } from '@/domain/content/schemas';
import type { Tone } from '@/theme/colors';

export const KIND_APPEARANCES: Record<ContentKind, { icon: IconName; tone: Tone }> = {
  news: { icon: 'newspaper-variant-outline', tone: 'breast' },
  campaign: { icon: 'bullhorn-outline', tone: 'points' },
  tip: { icon: 'lightbulb-on-outline', tone: 'primary' },
  video: { icon: 'music-note', tone: 'sleep' },
  mascot: { icon: 'message-outline', tone: 'bath' },
};
