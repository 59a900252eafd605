import { useController } from 'react-hook-form';

import { Chip, type Option } from '@/components/ui';
import type { EntryFormValues } from '@/domain/log/entryForm';

import { ChipScroller } from './ChipScroller';

interface PresetChipsProps {
  name: 'amountText' | 'temperatureText';
  presets: Option<string>[];
}

/** Fills the text field `name` with one tap. */
export function PresetChips({ name, presets }: PresetChipsProps) {
  const { field } = useController<EntryFormValues, typeof name>({ name });
  return (
    <ChipScroller>
      {presets.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isChecked={value === field.value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </ChipScroller>
  );
}
