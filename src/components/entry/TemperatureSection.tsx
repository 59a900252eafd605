import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FormTextField, IconButton, Row } from '@/components/ui';
import { formatTemperatureC, parseTemperatureC } from '@/domain/log/amounts';
import type { EntryFormValues } from '@/domain/log/entryForm';

import { PresetChips } from './PresetChips';

const PRESETS_C = [36.5, 37, 37.5, 38, 38.5, 39, 39.5];
const STEP_C = 0.1;
/** What the step buttons start from while the field holds no temperature. */
const INITIAL_C = 37;

export function TemperatureSection({ isNew }: { isNew: boolean }) {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<EntryFormValues>();
  const presets = PRESETS_C.map(formatTemperatureC).map((value) => ({ value, label: value }));

  function stepTemperature(stepC: number): void {
    const temperatureC = parseTemperatureC(getValues('temperatureText')) ?? INITIAL_C;
    const text = (temperatureC + stepC).toFixed(1);
    if (parseTemperatureC(text) === null) return;
    setValue('temperatureText', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Column gap="1">
      <FormTextField<EntryFormValues>
        name="temperatureText"
        label={t('log.editor.temperature')}
        hint={t('log.editor.temperatureHint')}
        inputMode="decimal"
        autoFocus={isNew}
        trailing={
          <Row paddingRight="1">
            <IconButton
              variant="plain"
              icon="minus"
              label={t('log.editor.stepDown')}
              onPress={() => stepTemperature(-STEP_C)}
            />
            <IconButton
              variant="plain"
              icon="plus"
              label={t('log.editor.stepUp')}
              onPress={() => stepTemperature(STEP_C)}
            />
          </Row>
        }
      />
      <PresetChips name="temperatureText" presets={presets} />
    </Column>
  );
}
