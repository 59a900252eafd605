import { act, screen } from '@testing-library/react-native';

import type { DatePickerProps } from '@/services/types';

export function TestDatePicker(_props: DatePickerProps) {
  return null;
}

/** Confirms `value` in the open picker. Like a real picker, it offers nothing beyond its limits. */
export function chooseDate(value: Date): void {
  const { minimumDate, maximumDate, onConfirm } = screen.UNSAFE_getByType(TestDatePicker).props;
  if (value < minimumDate || value > maximumDate) {
    throw new Error(
      `value=${value} is outside minimumDate=${minimumDate} maximumDate=${maximumDate}`,
    );
  }
  act(() => onConfirm(value));
}
