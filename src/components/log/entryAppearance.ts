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
  temperature: { name: 'thermometer', tone: 'breast' },
  medicine: { name: 'pill', tone: 'milk' },
  vaccination: { name: 'needle', tone: 'bath' },
  solids: { name: 'silverware-spoon', tone: 'points' },
  pumping: { name: 'water-plus-outline', tone: 'breast' },
  height: { name: 'human-male-height', tone: 'primary' },
  milestone: { name: 'flag-variant-outline', tone: 'sleep' },
};

export const WAKE_ICON: IconName = 'white-balance-sunny';

export const MORE_BADGE = { name: 'view-grid-plus-outline', tone: 'primary' } as const;
