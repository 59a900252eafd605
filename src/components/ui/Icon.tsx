import { memo } from 'react';

import { useColors } from '@/context/ThemeProvider';
import type { ColorName, Tone } from '@/theme/colors';
import { type IconName, IconSet } from '@/theme/icons';

import { Column } from './layout';

export type { IconName };

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return <IconSet name={name} size={size} color={useColors()[color]} aria-hidden />;
});

export const IconBadge = memo(function IconBadge({
  name,
  tone,
  size = 40,
}: {
  name: IconName;
  tone: Tone;
  size?: number;
}) {
  return (
    <Column
      width={size}
      height={size}
      borderRadius={size * 0.34}
      backgroundColor={`${tone}-tint`}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={name} color={tone} size={Math.round(size * 0.55)} />
    </Column>
  );
});
