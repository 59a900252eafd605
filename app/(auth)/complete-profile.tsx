import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthIntro } from '@/components/auth/AuthIntro';
import { CompleteProfileForm } from '@/components/auth/CompleteProfileForm';
import { Column, FormBody, Screen } from '@/components/ui';
import { useIsProfileMissing, useUid } from '@/hooks/auth/useSession';

export default function CompleteProfileScreen() {
  const { t } = useTranslation();
  const uid = useUid();
  const isProfileMissing = useIsProfileMissing();

  useFocusEffect(
    useCallback(() => {
      if (!isProfileMissing) router.dismissTo('/');
    }, [isProfileMissing]),
  );

  return (
    <Screen header={<Column height={16} />}>
      <FormBody>
        <AuthIntro
          portraitSize={104}
          title={t('auth.completeTitle')}
          message={t('auth.completeMessage')}
        />
        {uid && <CompleteProfileForm uid={uid} />}
      </FormBody>
    </Screen>
  );
}
