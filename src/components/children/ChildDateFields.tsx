import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, SegmentedControl } from '@/components/ui';
import { getChildDateLimits } from '@/domain/children/age';
import type { ChildInput } from '@/hooks/children/childForm';
import { useToday } from '@/hooks/common/useClock';
import { useValidationText } from '@/hooks/common/useValidationText';

type FormValues = { child: ChildInput };
type Stage = ChildInput['stage'];

/** The choice of a stage and its date, bound to `child` of the enclosing `FormProvider`. */
export function ChildDateFields({ stages }: { stages: readonly Stage[] }) {
  const { t } = useTranslation();
  const limits = getChildDateLimits(useToday());
  const stage = useController<FormValues, 'child.stage'>({ name: 'child.stage' }).field;
  const date = useController<FormValues, 'child.date'>({ name: 'child.date' });
  const dateErrorMessage = useValidationText(date.fieldState.error);
  const isBorn = stage.value === 'born';

  function changeStage(newStage: Stage): void {
    if (newStage === stage.value) return;
    // A due date must never become the birth date. Returning to the saved stage restores its date.
    const saved = date.formState.defaultValues?.child;
    stage.onChange(newStage);
    date.field.onChange(newStage === saved?.stage ? saved.date : null);
  }

  return (
    <>
      <SegmentedControl
        options={stages.map((value) => ({ value, label: t(`children.stages.${value}`) }))}
        value={stage.value}
        onChange={changeStage}
      />
      {stage.value !== 'later' && (
        <DateField
          label={t(isBorn ? 'children.birthDate' : 'children.dueDate')}
          value={date.field.value}
          minimumDate={isBorn ? limits.minBirthDate : limits.minDueDate}
          maximumDate={isBorn ? limits.maxBirthDate : limits.maxDueDate}
          errorMessage={dateErrorMessage}
          onChange={date.field.onChange}
        />
      )}
    </>
  );
}
