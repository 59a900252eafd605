import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, Field, FormTextField, type Option, Row, SegmentedControl } from '@/components/ui';
import type { EntryFormValues } from '@/domain/log/entryForm';
import { diaperKindSchema, type EntryType, sideSchema } from '@/domain/log/schemas';
import { useValidationText } from '@/hooks/common/useValidationText';

import { AmountSection } from './AmountSection';
import { MedicineSection } from './MedicineSection';
import { MilestoneSection } from './MilestoneSection';
import { SolidsSection } from './SolidsSection';
import { TemperatureSection } from './TemperatureSection';
import { VaccinationSection } from './VaccinationSection';

interface ChoiceFieldProps {
  name: 'diaperKind' | 'lastSide';
  label: string;
  options: Option<string>[];
}

function ChoiceField({ name, label, options }: ChoiceFieldProps) {
  const { field, fieldState } = useController<EntryFormValues, typeof name>({ name });
  return (
    <Field label={label} errorMessage={useValidationText(fieldState.error)}>
      <SegmentedControl options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

function BreastFields() {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="3" alignItems="flex-start">
        {(['leftText', 'rightText'] as const).map((name) => (
          <Column key={name} flex={1}>
            <FormTextField<EntryFormValues>
              name={name}
              label={t(`log.editor.${name}`)}
              placeholder="0"
              inputMode="numeric"
            />
          </Column>
        ))}
      </Row>
      <ChoiceField
        name="lastSide"
        label={t('log.editor.lastSide')}
        options={sideSchema.options.map((value) => ({ value, label: t(`log.sides.${value}`) }))}
      />
    </>
  );
}

interface EntryDetailFieldsProps {
  type: EntryType;
  /** Omitted for a new entry. */
  entryId?: string;
}

/** The fields that only `type` has. */
export function EntryDetailFields({ type, entryId }: EntryDetailFieldsProps) {
  const { t } = useTranslation();
  const isNew = entryId === undefined;
  switch (type) {
    case 'milk':
    case 'pumping':
      return <AmountSection type={type} isNew={isNew} />;
    case 'weight':
      return (
        <FormTextField<EntryFormValues>
          name="weightText"
          label={t('log.editor.weight')}
          hint={t('log.editor.weightHint')}
          inputMode="decimal"
          autoFocus={isNew}
        />
      );
    case 'height':
      return (
        <FormTextField<EntryFormValues>
          name="heightText"
          label={t('log.editor.height')}
          hint={t('log.editor.heightHint')}
          inputMode="decimal"
          autoFocus={isNew}
        />
      );
    case 'temperature':
      return <TemperatureSection isNew={isNew} />;
    case 'medicine':
      return <MedicineSection entryId={entryId} />;
    case 'vaccination':
      return <VaccinationSection />;
    case 'solids':
      return <SolidsSection />;
    case 'milestone':
      return <MilestoneSection entryId={entryId} />;
    case 'diaper':
      return (
        <ChoiceField
          name="diaperKind"
          label={t('log.editor.diaperKind')}
          options={diaperKindSchema.options.map((value) => ({
            value,
            label: t(`log.diaperKinds.${value}`),
          }))}
        />
      );
    case 'breast':
      return <BreastFields />;
    default:
      return null;
  }
}
