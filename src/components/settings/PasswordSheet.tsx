import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/auth/PasswordField';
import { ConfirmSheet } from '@/components/ui';
import { credentialsSchema } from '@/domain/accounts/schemas';
import type { useAccountDeletion } from '@/hooks/settings/useAccountDeletion';

const passwordFormSchema = credentialsSchema.pick({ password: true });

interface PasswordSheetProps {
  deletion: ReturnType<typeof useAccountDeletion>['deletion'];
  onClose(): void;
}

/** Confirms an account deletion when the sign-in is not recent. */
export function PasswordSheet({ deletion, onClose }: PasswordSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const isPasswordWrong = deletion.failureReason === 'invalidCredentials';
  // The sheet's message already asks for the password.
  const isFailureShown = isPasswordWrong || deletion.failureReason === 'recentSignInRequired';

  return (
    <ConfirmSheet
      title={t('settings.deletion.confirmTitle')}
      message={t('settings.deletion.passwordMessage')}
      confirmLabel={t('settings.deletion.confirm')}
      isBusy={deletion.isBusy}
      errorMessage={isFailureShown ? null : deletion.failureText}
      onConfirm={form.handleSubmit(({ password }) => deletion.run(password))}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <PasswordField
          autoComplete="current-password"
          errorMessage={isPasswordWrong ? t('settings.deletion.wrongPassword') : null}
        />
      </FormProvider>
    </ConfirmSheet>
  );
}
