import { useTranslation } from 'react-i18next';

import { AuthIntro } from '@/components/auth/AuthIntro';
import { JoinForm } from '@/components/auth/JoinForm';
import { FormBody, Screen, StackHeader } from '@/components/ui';

export default function JoinScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader />}>
      <FormBody>
        <AuthIntro
          pose="cheering"
          portraitSize={104}
          title={t('auth.joinTitle')}
          message={t('auth.joinMessage')}
        />
        <JoinForm />
      </FormBody>
    </Screen>
  );
}
