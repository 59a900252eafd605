import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Column, DateField, FormTextField, SegmentedControl, Text } from '@/components/ui';
import { getChildDateLimits } from '@/domain/children/age';
import type { ProfileFormValues } from '@/hooks/auth/signUpForm';
import { useToday } from '@/hooks/common/useClock';
import { useValidationText } from '@/hooks/common/useValidationText';

const STAGES = ['born', 'expecting', 'later'] as const;

export function FirstChildFields() {
  const { t } = useTranslation();
  const limits = getChildDateLimits(useToday());
  const stage = useController<ProfileFormValues, 'child.stage'>({ name: 'child.stage' }).field;
  const date = useController<ProfileFormValues, 'child.date'>({ name: 'child.date' });
  const dateErrorMessage = useValidationText(date.fieldState.error);
  const isBorn = stage.value === 'born';

  return (
    <Card gap="3">
      <Column>
        <Text variant="heading">{t('auth.firstChildTitle')}</Text>
        <Text variant="detail" color="muted">
          {t('auth.firstChildHint')}
        </Text>
      </Column>
      <SegmentedControl
        options={STAGES.map((value) => ({ value, label: t(`children.stages.${value}`) }))}
        value={stage.value}
        onChange={(value) => {
          if (value !== stage.value) date.field.onChange(null);
          stage.onChange(value);
        }}
      />
      {stage.value !== 'later' && (
        <>
          <DateField
            label={t(isBorn ? 'children.birthDate' : 'children.dueDate')}
            value={date.field.value}
            minimumDate={isBorn ? limits.minBirthDate : limits.minDueDate}
            maximumDate={isBorn ? limits.maxBirthDate : limits.maxDueDate}
            errorMessage={dateErrorMessage}
            onChange={date.field.onChange}
          />
          <FormTextField<ProfileFormValues>
            name="child.name"
            label={t('children.name')}
            autoComplete="off"
          />
        </>
      )}
    </Card>
  );
}
