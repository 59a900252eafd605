import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthIntro } from '@/components/auth/AuthIntro';
import { JoinForm } from '@/components/auth/JoinForm';
import { goBack } from '@/components/navigation/goBack';
import { FormBody, Screen, StackHeader } from '@/components/ui';
import { useUid } from '@/hooks/auth/useSession';

export default function JoinScreen() {
  const { t } = useTranslation();
  // Only a deep link opens this screen for a member, whose session a second account would replace.
  const [wasOpenedByMember] = useState(useUid() !== null);

  useFocusEffect(
    useCallback(() => {
      if (wasOpenedByMember) goBack();
    }, [wasOpenedByMember]),
  );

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
