import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ErrorText, FormTextField } from '@/components/ui';
import { emailSchema } from '@/domain/accounts/schemas';
import { usePasswordReset } from '@/hooks/auth/useAccountActions';

import { EMAIL_INPUT_PROPS } from './emailInput';

const formSchema = z.object({ email: emailSchema });

export function PasswordResetForm({ onSent }: { onSent(email: string): void }) {
  const { t } = useTranslation();
  const passwordReset = usePasswordReset(onSent);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '' } });
  const submit = form.handleSubmit(({ email }) => passwordReset.run(email));

  return (
    <FormProvider {...form}>
      <FormTextField
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      <ErrorText message={passwordReset.failureText} />
      <Button label={t('auth.resetSubmit')} isBusy={passwordReset.isBusy} onPress={submit} />
    </FormProvider>
  );
}
