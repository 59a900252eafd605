import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/goBack';
import {
  Button,
  Card,
  Chip,
  Column,
  DiscardGuard,
  ErrorText,
  Field,
  FormBody,
  FormTextField,
  Row,
  Text,
} from '@/components/ui';
import { type Child, sexSchema } from '@/domain/children/schemas';
import { buildChildForm, childFormSchema, type ChildFormValues } from '@/hooks/children/childForm';
import { useChildText } from '@/hooks/children/useChildText';
import { useAction } from '@/hooks/common/useAction';

import { ChildDateFields } from './ChildDateFields';

const STAGES = ['born', 'expecting'] as const;

interface ChildFormProps {
  initialValues: ChildFormValues;
  /** The child whose date the form offers to copy for a twin. */
  sibling?: Child | null;
  onSave(values: ChildFormValues): Promise<void>;
  /** Shown above the fields. */
  intro?: ReactNode;
  /** Further actions below Save. */
  children?: ReactNode;
}

/** Returns to the previous screen once `onSave` resolves. */
export function ChildForm({ initialValues, sibling, onSave, intro, children }: ChildFormProps) {
  const { t } = useTranslation();
  const { getChildName } = useChildText();
  const form = useForm<ChildFormValues>({
    resolver: zodResolver(childFormSchema),
    defaultValues: initialValues,
  });
  const [isSaved, setIsSaved] = useState(false);
  const save = useAction(async (values: ChildFormValues) => {
    await onSave(values);
    setIsSaved(true);
  });

  // An effect runs after the render that lifts `DiscardGuard`, which would otherwise block this.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  function copyDate(source: Child): void {
    const { stage, date } = buildChildForm(source).child;
    form.setValue('child.stage', stage, { shouldDirty: true });
    form.setValue('child.date', date, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormProvider {...form}>
      <FormBody>
        {intro}
        <FormTextField<ChildFormValues>
          name="child.name"
          label={t('children.name')}
          autoComplete="off"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Card gap="3">
          <ChildDateFields stages={STAGES} />
          {sibling && (
            <Column alignItems="flex-start">
              <Text variant="detail" color="muted">
                {t('children.twinHint')}
              </Text>
              <Chip
                icon="account-multiple-outline"
                label={t('children.twinOf', { name: getChildName(sibling) })}
                onPress={() => copyDate(sibling)}
              />
            </Column>
          )}
        </Card>
        <Controller<ChildFormValues, 'sex'>
          name="sex"
          render={({ field }) => (
            <Field label={t('children.sex')}>
              <Row role="radiogroup" flexWrap="wrap" columnGap="2">
                {sexSchema.options.map((sex) => (
                  <Chip
                    key={sex}
                    label={t(`children.sexes.${sex}`)}
                    isChecked={sex === field.value}
                    onPress={() => field.onChange(sex)}
                  />
                ))}
              </Row>
            </Field>
          )}
        />
        <Column gap="2" marginTop="auto">
          <ErrorText message={save.failureText} />
          <Button
            label={t('common.save')}
            isBusy={save.isBusy || isSaved}
            onPress={form.handleSubmit(save.run)}
          />
          {children}
        </Column>
      </FormBody>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isSaved} />
    </FormProvider>
  );
}
