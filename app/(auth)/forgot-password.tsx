import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthIntro } from '@/components/auth/AuthIntro';
import { LegacyPasswordHelp } from '@/components/auth/LegacyPasswordHelp';
import { PasswordResetForm } from '@/components/auth/PasswordResetForm';
import { goBack } from '@/components/navigation/goBack';
import { EmptyState, FormBody, Screen, StackHeader } from '@/components/ui';

export default function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const [sentToEmail, setSentToEmail] = useState<string | null>(null);
  return (
    <Screen header={<StackHeader />}>
      <FormBody>
        {sentToEmail ? (
          <EmptyState
            pose="cheering"
            title={t('auth.resetSentTitle')}
            message={t('auth.resetSentMessage', { email: sentToEmail })}
            action={{ label: t('auth.backToSignIn'), onPress: goBack }}
          />
        ) : (
          <>
            <AuthIntro
              pose="puzzled"
              portraitSize={104}
              title={t('auth.forgotPassword')}
              message={t('auth.resetMessage')}
            />
            <PasswordResetForm onSent={setSentToEmail} />
            <LegacyPasswordHelp />
          </>
        )}
      </FormBody>
    </Screen>
  );
}
