import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconBadge, ListCard, ListRow, Notice } from '@/components/ui';
import { useSignOut } from '@/hooks/auth/useAccountActions';
import { useProfile } from '@/hooks/auth/useSession';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';
import { useSyncStatus } from '@/hooks/log/useSyncStatus';

function SignOutSheet({ uid, onClose }: { uid: string; onClose(): void }) {
  const { t } = useTranslation();
  const signOut = useSignOut(() => router.dismissTo('/'));
  const { pendingCount } = useSyncStatus();

  return (
    <ConfirmSheet
      title={t('settings.signOutTitle')}
      message={t(pendingCount > 0 ? 'settings.signOutSyncedOnly' : 'settings.signOutMessage')}
      confirmLabel={t('settings.signOutConfirm')}
      isBusy={signOut.isBusy}
      errorMessage={signOut.failureText}
      onConfirm={() => signOut.run(uid)}
      onClose={onClose}
    >
      {pendingCount > 0 && (
        <Notice
          tone="points"
          icon="cloud-alert-outline"
          title={t('settings.signOutUnsyncedTitle', { count: pendingCount })}
          message={t('settings.signOutUnsynced')}
        />
      )}
    </ConfirmSheet>
  );
}

export function AccountSection({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { children } = useChildren();
  const { getChildName } = useChildText();
  const [isConfirming, setIsConfirming] = useState(false);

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
          leading={<IconBadge name="baby-face-outline" tone="points" />}
          title={t('children.title')}
          detail={children.map(getChildName).join(t('children.nameSeparator'))}
          onPress={() => router.navigate('/children')}
        />
        <ListRow
          leading={<IconBadge name="logout" tone="danger" />}
          title={t('settings.signOut')}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && <SignOutSheet uid={uid} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
