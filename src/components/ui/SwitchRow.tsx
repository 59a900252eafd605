import { Switch } from 'react-native';

import { useColors } from '@/context/ThemeProvider';
import type { Tone } from '@/theme/colors';

import { IconBadge, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon: IconName;
  tone: Tone;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  title,
  detail,
  icon,
  tone,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      leading={<IconBadge name={icon} tone={tone} />}
      title={title}
      detail={detail}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={8}
          thumbColor={colors['on-deep']}
          trackColor={{ false: colors.muted, true: colors['deep-green-end'] }}
        />
      }
    />
  );
}
