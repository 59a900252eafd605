import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Column, DateField } from '@/components/ui';
import { getAge } from '@/domain/children/age';
import type { EntryFormValues } from '@/domain/log/entryForm';
import { addCalendarMonths } from '@/domain/time/calendar';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';

import { ChipScroller } from './ChipScroller';

const MAX_SHORTCUT_AGE_MONTHS = 36;

interface AgeDateFieldProps {
  label: string;
  value: string;
  maximumDate: string;
  onChange(date: string): void;
}

/** A date with the child's age on it, and a shortcut to each month of age. */
export function AgeDateField(props: AgeDateFieldProps) {
  const { t } = useTranslation();
  const { getAgeText } = useChildText();
  const childId = useWatch<EntryFormValues, 'childId'>({ name: 'childId' });
  const child = useChildren().children.find(({ id }) => id === childId);
  if (!child?.birthDate) return <DateField {...props} />;

  const { birthDate } = child;
  const age = props.value < birthDate ? undefined : getAgeText(child, props.value);
  const maxMonths = Math.min(getAge(birthDate, props.maximumDate).months, MAX_SHORTCUT_AGE_MONTHS);
  const shortcuts = Array.from({ length: maxMonths + 1 }, (_, months) => ({
    date: addCalendarMonths(birthDate, months),
    label: months === 0 ? t('log.editor.atBirth') : t('log.editor.atMonths', { count: months }),
  }));

  return (
    <Column gap="1">
      <DateField {...props} hint={age && t('log.editor.ageOnDate', { age })} />
      <ChipScroller>
        {shortcuts.map(({ date, label }) => (
          <Chip
            key={date}
            label={label}
            isChecked={date === props.value}
            onPress={() => props.onChange(date)}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}
