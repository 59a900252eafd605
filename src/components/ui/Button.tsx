import { ActivityIndicator } from 'react-native';

import { useColors } from '@/context/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { TOUCH_TARGET } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const APPEARANCES = {
  primary: { backgroundColor: 'primary', borderColor: 'primary', color: 'on-primary' },
  secondary: { backgroundColor: 'surface', borderColor: 'border', color: 'text' },
  plain: { backgroundColor: 'transparent', borderColor: 'transparent', color: 'primary' },
  danger: { backgroundColor: 'danger-tint', borderColor: 'danger-tint', color: 'danger' },
  disabled: { backgroundColor: 'border', borderColor: 'border', color: 'muted' },
} as const;

type ButtonProps = Omit<TappableProps, 'children'> & {
  label: string;
  variant?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  icon?: IconName;
};

export function Button({ label, variant = 'primary', icon, ...props }: ButtonProps) {
  const { color, ...frame } = APPEARANCES[props.isDisabled ? 'disabled' : variant];
  const colors = useColors();
  return (
    <Tappable
      label={label}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="2"
      minWidth={TOUCH_TARGET}
      minHeight={variant === 'plain' ? TOUCH_TARGET : 52}
      paddingHorizontal="4"
      paddingVertical="2"
      borderRadius="control"
      borderWidth={1}
      {...frame}
      {...props}
    >
      {props.isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !props.isBusy && <Icon name={icon} color={color} size={20} />}
      <Text variant="strong" color={color} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </Tappable>
  );
}

type IconButtonProps = Omit<TappableProps, 'children'> & {
  icon: IconName;
  label: string;
  variant?: 'secondary' | 'primary' | 'plain';
};

export function IconButton({ icon, variant = 'secondary', ...props }: IconButtonProps) {
  const { color, ...frame } = APPEARANCES[variant];
  return (
    <Tappable
      width={TOUCH_TARGET}
      height={TOUCH_TARGET}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      borderWidth={1}
      {...(props.isDisabled && { opacity: 0.35 })}
      {...frame}
      {...props}
    >
      <Icon name={icon} color={variant === 'plain' ? 'muted' : color} />
    </Tappable>
  );
}
