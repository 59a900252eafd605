import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DiscardGuard, ErrorText, FormTextField } from '@/components/ui';
import { EMPTY_PROFILE_FORM, joinFormSchema, type JoinFormValues } from '@/hooks/auth/signUpForm';
import { useJoin } from '@/hooks/auth/useAccountActions';
import { useInviteReturnPath } from '@/hooks/caregivers/useInviteReturnPath';
import { useToast } from '@/hooks/common/useToast';

import { EMAIL_INPUT_PROPS } from './emailInput';
import { PasswordField } from './PasswordField';
import { ProfileFields } from './ProfileFields';

export function JoinForm() {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const invitePath = useInviteReturnPath();
  const form = useForm<JoinFormValues>({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { ...EMPTY_PROFILE_FORM, email: '', password: '' },
  });
  const join = useJoin(() => {
    showSuccess(t('auth.joined'));
    router.dismissTo('/');
    if (invitePath) router.navigate(invitePath);
  });

  return (
    <FormProvider {...form}>
      <FormTextField<JoinFormValues>
        name="email"
        nextName="password"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
      />
      <PasswordField
        nextName="nickname"
        autoComplete="new-password"
        hint={t('auth.passwordHint')}
      />
      <ProfileFields asksForChild={!invitePath} />
      <ErrorText message={join.failureText} />
      <Button
        label={t('auth.joinSubmit')}
        isBusy={join.isBusy}
        onPress={form.handleSubmit(join.run)}
      />
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </FormProvider>
  );
}
