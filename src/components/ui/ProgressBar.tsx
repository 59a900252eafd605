import type { ColorName } from '@/theme/colors';

import { Column } from './layout';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  trackColor?: ColorName;
}

export function ProgressBar({ fraction, label, trackColor = 'points-tint' }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <Column
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={7}
      borderRadius="pill"
      backgroundColor={trackColor}
    >
      <Column width={`${percent}%`} height="100%" borderRadius="pill" backgroundColor="star" />
    </Column>
  );
}
