import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Column, Sheet } from '@/components/ui';
import { useLanguage } from '@/context/LanguageProvider';
import { useScheme } from '@/context/ThemeProvider';
import type { DatePickerProps } from '@/services/types';

function AndroidDatePicker(props: DatePickerProps) {
  // The library reopens its dialog whenever a prop changes identity, which would reset a selection
  // in progress on each render of the parent.
  const [dialog] = useState(() => (
    <DateTimePicker
      mode={props.mode}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      is24Hour
      onValueChange={(_event, date) => props.onConfirm(date)}
      onDismiss={props.onCancel}
    />
  ));
  return dialog;
}

function IosDatePicker({ title, value, onConfirm, onCancel, ...pickerProps }: DatePickerProps) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <Column alignItems="center">
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          value={selection}
          locale={useLanguage() === 'ja' ? 'ja-JP' : 'en-GB'}
          themeVariant={useScheme()}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </Column>
      <Button label={t('common.done')} onPress={() => onConfirm(selection)} />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
