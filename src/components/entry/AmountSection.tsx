import { useTranslation } from 'react-i18next';

import { Column, FormTextField } from '@/components/ui';
import { MILK_PRESETS_ML } from '@/domain/log/amounts';
import type { EntryFormValues } from '@/domain/log/entryForm';

import { PresetChips } from './PresetChips';

export function AmountSection({ type, isNew }: { type: 'milk' | 'pumping'; isNew: boolean }) {
  const { t } = useTranslation();
  const presets = MILK_PRESETS_ML.map((amountMl) => ({
    value: String(amountMl),
    label: t('log.milliliters', { amountMl }),
  }));
  return (
    <Column gap="1">
      <FormTextField<EntryFormValues>
        name="amountText"
        label={t('log.editor.amount')}
        hint={type === 'pumping' ? t('log.editor.pumpingHint') : undefined}
        inputMode="numeric"
        autoFocus={isNew}
      />
      <PresetChips name="amountText" presets={presets} />
    </Column>
  );
}
