import type { Tone } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Row, TOUCH_TARGET } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibleName?: string;
  icon?: IconName;
  /** Makes the chip one choice of a group. */
  isChecked?: boolean;
  /** Several chips of the group can be checked. */
  isMultiple?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  accessibleName = label,
  icon,
  isChecked,
  isMultiple,
  onPress,
}: ChipProps) {
  const color = isChecked ? 'on-primary' : 'text';
  const choiceRole = isMultiple ? 'checkbox' : 'radio';
  return (
    <Tappable
      role={isChecked === undefined ? 'button' : choiceRole}
      label={accessibleName}
      isChecked={isChecked}
      onPress={onPress}
      minHeight={TOUCH_TARGET}
      minWidth={TOUCH_TARGET}
      justifyContent="center"
    >
      <Row
        gap="1.5"
        minHeight={36}
        paddingHorizontal="3.5"
        justifyContent="center"
        borderRadius="pill"
        borderWidth={1}
        borderColor={isChecked ? 'primary' : 'border'}
        backgroundColor={isChecked ? 'primary' : 'surface'}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="detailMedium" color={color}>
          {label}
        </Text>
      </Row>
    </Tappable>
  );
}

/** A status label that is not a control. */
export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  return (
    <Row
      gap="1"
      paddingHorizontal="2.5"
      paddingVertical="1"
      borderRadius="pill"
      backgroundColor={`${tone}-tint`}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone} flexShrink={1}>
        {label}
      </Text>
    </Row>
  );
}
