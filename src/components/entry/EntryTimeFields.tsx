import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Column, DateField, type FieldProps, PickerField, Row } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import type { EntryFormValues } from '@/domain/log/entryForm';
import {
  isBackfillType,
  moveToDate,
  resolveEndTime,
  resolveStartTime,
} from '@/domain/log/entryTimes';
import type { EntryType } from '@/domain/log/schemas';
import { getLocalDate } from '@/domain/time/calendar';
import { HOUR_MS } from '@/domain/time/durations';
import { useToday } from '@/hooks/common/useClock';
import { useDurationText } from '@/hooks/common/useDurationText';
import { useFormat } from '@/hooks/common/useFormat';
import { useValidationText } from '@/hooks/common/useValidationText';

import { AgeDateField } from './AgeDateField';
import { RecentTimeChips } from './RecentTimeChips';

/** For an older entry, a time shortly before now is not a likely correction. */
const MAX_RECENT_AGE_MS = 2 * HOUR_MS;

interface TimeFieldProps extends FieldProps {
  value: number | null;
  placeholder: string;
  onPick(time: Date): void;
}

function TimeField({ value, onPick, ...field }: TimeFieldProps) {
  const { DatePicker, clock } = useServices();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column flex={1}>
      <PickerField
        {...field}
        icon="clock-outline"
        valueText={value === null ? null : formatDate(value, 'time')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <DatePicker
          mode="time"
          title={field.label}
          value={new Date(value ?? clock.getNow())}
          onConfirm={(time) => {
            setIsOpen(false);
            onPick(time);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

export function EntryTimeFields({ type }: { type: EntryType }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDuration } = useDurationText();
  const start = useController<EntryFormValues, 'startAt'>({ name: 'startAt' });
  const end = useController<EntryFormValues, 'endAt'>({ name: 'endAt' });
  const endErrorMessage = useValidationText(end.fieldState.error);
  const startAt = start.field.value;
  const endAt = end.field.value;
  const hasEndField = type === 'sleep' || type === 'bath' || type === 'pumping';
  const isRecent = clock.getNow() - startAt < MAX_RECENT_AGE_MS;

  function setStart(nextStartAt: number): void {
    start.field.onChange(nextStartAt);
    if (endAt !== null) end.field.onChange(resolveEndTime(nextStartAt, new Date(endAt)));
  }

  const dateField = {
    label: t('log.editor.date'),
    value: getLocalDate(startAt),
    maximumDate: useToday(),
    onChange: (date: string) => setStart(moveToDate(startAt, date)),
  };

  return (
    <>
      {isBackfillType(type) ? <AgeDateField {...dateField} /> : <DateField {...dateField} />}
      <Row gap="3" alignItems="flex-start">
        <TimeField
          label={t(hasEndField ? 'log.editor.start' : 'log.editor.time')}
          value={startAt}
          placeholder=""
          errorMessage={useValidationText(start.fieldState.error)}
          onPick={(time) => setStart(resolveStartTime(startAt, time, clock.getNow()))}
        />
        {hasEndField && (
          <TimeField
            label={t('log.editor.end')}
            value={endAt}
            placeholder={t('log.editor.notSet')}
            hint={endAt === null ? undefined : formatDuration(endAt - startAt)}
            errorMessage={endErrorMessage}
            onPick={(time) => end.field.onChange(resolveEndTime(startAt, time))}
          />
        )}
      </Row>
      {isRecent && endAt === null && !isBackfillType(type) && <RecentTimeChips onPick={setStart} />}
      {hasEndField && endAt !== null && (
        <Button
          variant="plain"
          label={t(type === 'sleep' ? 'log.editor.stillAsleep' : 'log.editor.removeEnd')}
          alignSelf="flex-end"
          marginVertical={-12}
          paddingHorizontal={0}
          onPress={() => end.field.onChange(null)}
        />
      )}
    </>
  );
}
