import type { ReactNode } from 'react';
import { styled, View, type ViewStyle } from '@tamagui/core';

const TappableFrame = styled(View, { opacity: '1 press:0.7', scale: '1 press:0.98' });

export type TappableProps = ViewStyle & {
  onPress(): void;
  /** Replaces the children's text for screen readers. */
  label?: string;
  role?: 'button' | 'link' | 'tab' | 'radio' | 'checkbox' | 'switch';
  isDisabled?: boolean;
  /** For the role `tab`. */
  isSelected?: boolean;
  /** For the roles `checkbox`, `radio` and `switch`. */
  isChecked?: boolean;
  isBusy?: boolean;
  testID?: string;
  children: ReactNode;
};

/** The base of every control: tamagui style props, a role, and pressed feedback. */
export function Tappable({
  onPress,
  label,
  role = 'button',
  isDisabled,
  isSelected,
  isChecked,
  isBusy,
  ...props
}: TappableProps) {
  return (
    <TappableFrame
      role={role}
      tabIndex={0}
      aria-label={label}
      aria-selected={isSelected}
      aria-checked={isChecked}
      aria-busy={isBusy}
      aria-disabled={isDisabled}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      {...props}
    />
  );
}
