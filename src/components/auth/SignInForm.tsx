import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, ErrorText, FormTextField } from '@/components/ui';
import { type Credentials, credentialsSchema } from '@/domain/accounts/schemas';
import { useSignIn } from '@/hooks/auth/useAccountActions';

import { EMAIL_INPUT_PROPS } from './emailInput';
import { PasswordField } from './PasswordField';

export function SignInForm() {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useForm<Credentials>({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { loginId: '', password: '' },
  });
  const submit = form.handleSubmit(signIn.run);
  const hasInvalidCredentials = signIn.failureReason === 'invalidCredentials';

  return (
    <FormProvider {...form}>
      <FormTextField<Credentials>
        name="loginId"
        nextName="password"
        label={t('auth.loginId')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="username"
      />
      <PasswordField
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
        errorMessage={hasInvalidCredentials ? signIn.failureText : null}
      />
      {!hasInvalidCredentials && <ErrorText message={signIn.failureText} />}
      <Column gap="2">
        <Button label={t('auth.signIn')} isBusy={signIn.isBusy} onPress={submit} />
        <Button
          variant="plain"
          label={t('auth.forgotPassword')}
          onPress={() => router.navigate('/forgot-password')}
        />
      </Column>
    </FormProvider>
  );
}
