import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { ErrorText } from './Notice';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string | null;
}

export const FIELD_FRAME_STYLE = {
  minHeight: 52,
  borderRadius: 'control',
  borderWidth: 1,
  backgroundColor: 'surface',
} as const;

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="1.5">
      <Text variant="detailMedium">{label}</Text>
      {children}
      <ErrorText message={errorMessage} />
      {hint && !errorMessage ? (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  onPress(): void;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({ valueText, placeholder, icon, onPress, ...field }: PickerFieldProps) {
  return (
    <Field {...field}>
      <Tappable
        label={`${field.label}: ${valueText ?? placeholder}`}
        onPress={onPress}
        {...FIELD_FRAME_STYLE}
        borderColor={field.errorMessage ? 'danger' : 'border'}
        flexDirection="row"
        alignItems="center"
        gap="2"
        paddingHorizontal="4"
      >
        <Text flex={1} fontSize={16} color={valueText === null ? 'muted' : 'text'}>
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} color="muted" />
      </Tappable>
    </Field>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Tappable
      role="checkbox"
      label={label}
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      flexDirection="row"
      alignItems="center"
      gap="2.5"
      minHeight={44}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'primary' : 'muted'}
        size={26}
      />
      <Text flex={1}>{label}</Text>
    </Tappable>
  );
}
