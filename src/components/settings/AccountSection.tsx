import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconBadge, ListCard, ListRow } from '@/components/ui';
import { useSignOut } from '@/hooks/auth/useAccountActions';
import { useProfile } from '@/hooks/auth/useSession';

export function AccountSection({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut(() => router.dismissTo('/'));

  return (
    <>
      <ListCard>
        {profile && (
          <ListRow
            leading={<IconBadge name="account-outline" tone="primary" />}
            title={profile.nickname}
            detail={profile.email}
          />
        )}
        <ListRow
          leading={<IconBadge name="logout" tone="danger" />}
          title={t('settings.signOut')}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOutConfirm')}
          isBusy={signOut.isBusy}
          errorMessage={signOut.failureText}
          onConfirm={() => signOut.run(uid)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
