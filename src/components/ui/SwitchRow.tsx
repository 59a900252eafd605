import { Switch } from 'react-native';

import { useColors } from '@/context/ThemeProvider';
import type { Tone } from '@/theme/colors';

import { IconBadge, type IconName } from './Icon';
import { Column } from './layout';
import { ListRow } from './ListRow';
import { Tappable } from './Tappable';

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon: IconName;
  tone: Tone;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, because the system's switch is smaller than a touch target. */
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
    <Tappable
      role="switch"
      isChecked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        leading={<IconBadge name={icon} tone={tone} />}
        title={title}
        detail={detail}
        trailing={
          <Column aria-hidden pointerEvents="none">
            <Switch
              value={isOn}
              disabled={isDisabled}
              thumbColor={colors['on-deep']}
              trackColor={{ false: colors.muted, true: colors['deep-green-end'] }}
            />
          </Column>
        }
      />
    </Tappable>
  );
}
