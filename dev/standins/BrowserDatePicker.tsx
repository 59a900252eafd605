import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui';
import { useColors, useScheme } from '@/context/ThemeProvider';
import type { DatePickerProps } from '@/services/types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the system's picker with an HTML date or time input. */
export function BrowserDatePicker(props: DatePickerProps) {
  const { mode, title, value, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useScheme();
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]));

  // As on a phone, the limits apply to dates only, and the part that is not picked is kept.
  const formatLimit = (limit?: Date) =>
    mode === 'date' && limit ? format(limit, INPUT_FORMATS.date) : undefined;
  const min = formatLimit(props.minimumDate);
  const max = formatLimit(props.maximumDate);
  const selection = parse(text, INPUT_FORMATS[mode], value);
  if (mode === 'date') selection.setHours(value.getHours(), value.getMinutes());
  const isInRange = text >= (min ?? text) && text <= (max ?? text);

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        data-testid="date-picker-input"
        value={text}
        min={min}
        max={max}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: 16,
          border: `1px solid ${colors.border}`,
          borderRadius: 16,
          font: '17px system-ui, sans-serif',
          color: colors.text,
          backgroundColor: colors.background,
          colorScheme,
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!isValid(selection) || !isInRange}
        onPress={() => onConfirm(selection)}
      />
    </Sheet>
  );
}
