import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthIntro } from '@/components/auth/AuthIntro';
import { CarriedOverBalance } from '@/components/auth/CarriedOverBalance';
import { CompleteProfileForm } from '@/components/auth/CompleteProfileForm';
import { Column, FormBody, Screen } from '@/components/ui';
import {
  useIsLegacySignUp,
  useIsProfileMissing,
  useProfile,
  useUid,
} from '@/hooks/auth/useSession';
import { useInviteReturnPath } from '@/hooks/caregivers/useInviteReturnPath';

export default function CompleteProfileScreen() {
  const { t } = useTranslation();
  const uid = useUid();
  const isProfileMissing = useIsProfileMissing();
  const profile = useProfile();
  const isLegacySignUp = useIsLegacySignUp();
  // A legacy member stays until the profile arrives, and then to see a balance above 0.
  const showsBalance = isLegacySignUp && uid !== null && profile?.pointBalance !== 0;
  const isFinished = !isProfileMissing && !showsBalance;
  const invitePath = useInviteReturnPath();

  const leaveScreen = useCallback(() => {
    router.dismissTo('/');
    if (invitePath) router.navigate(invitePath);
  }, [invitePath]);

  useFocusEffect(
    useCallback(() => {
      if (isFinished) leaveScreen();
    }, [isFinished, leaveScreen]),
  );

  if (showsBalance && profile) {
    return (
      // The key discards the form's scroll offset.
      <Screen key="balance" header={<Column height={16} />}>
        <FormBody>
          <CarriedOverBalance profile={profile} onDone={leaveScreen} />
        </FormBody>
      </Screen>
    );
  }

  return (
    <Screen header={<Column height={16} />}>
      <FormBody>
        <AuthIntro
          portraitSize={104}
          title={t('auth.completeTitle')}
          message={t(isLegacySignUp ? 'auth.legacyCompleteMessage' : 'auth.completeMessage')}
        />
        {uid && <CompleteProfileForm uid={uid} />}
      </FormBody>
    </Screen>
  );
}
