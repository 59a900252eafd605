import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '@/context/RuntimeProvider';
import { getLocalDate, getLocalDayStart } from '@/domain/time/calendar';
import { useFormat } from '@/hooks/common/useFormat';

import { type FieldProps, PickerField } from './Field';

interface DateFieldProps extends FieldProps {
  /** Calendar dates as `YYYY-MM-DD`. */
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
  onChange(date: string): void;
}

function toLocalDayStart(date: string | null | undefined): Date | undefined {
  return date ? new Date(getLocalDayStart(date)) : undefined;
}

export function DateField({ value, minimumDate, maximumDate, onChange, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker, clock } = useServices();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...field}
        icon="calendar-blank-outline"
        valueText={value && formatDate(value, 'full')}
        placeholder={t('common.chooseDate')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <DatePicker
          mode="date"
          title={field.label}
          value={new Date(getLocalDayStart(value ?? getLocalDate(clock.getNow())))}
          minimumDate={toLocalDayStart(minimumDate)}
          maximumDate={toLocalDayStart(maximumDate)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(getLocalDate(date));
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
