import type { IconName } from '@/components/ui';
import type { EntryType } from '@/domain/log/schemas';
import type { Tone } from '@/theme/colors';

export const ENTRY_BADGES: Record<EntryType, { name: IconName; tone: Tone }> = {
  sleep: { name: 'weather-night', tone: 'sleep' },
  milk: { name: 'baby-bottle-outline', tone: 'milk' },
  breast: { name: 'mother-nurse', tone: 'breast' },
  diaper: { name: 'diaper-outline', tone: 'points' },
  bath: { name: 'bathtub-outline', tone: 'bath' },
  note: { name: 'note-edit-outline', tone: 'primary' },
  weight: { name: 'scale-bathroom', tone: 'primary' },
};

export const WAKE_ICON: IconName = 'white-balance-sunny';
