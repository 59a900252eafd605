import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  IconBadge,
  ListCard,
  ListRow,
  Notice,
  SectionHeading,
} from '@/components/ui';
import { useSignOut } from '@/hooks/auth/useAccountActions';
import { useRevokedEntryCount } from '@/hooks/caregivers/useRevokedShares';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useSyncStatus } from '@/hooks/log/useSyncStatus';
import { useFeedingTimers, useGuestFeeds } from '@/hooks/timer/useFeedingTimers';

function SignOutSheet({ uid, onClose }: { uid: string; onClose(): void }) {
  const { t } = useTranslation();
  const signOut = useSignOut(() => router.dismissTo('/'));
  const { pendingCount } = useSyncStatus();
  const revokedEntryCount = useRevokedEntryCount();
  const unsavedFeedCount = Object.keys(useFeedingTimers()).length + useGuestFeeds().length;

  return (
    <ConfirmSheet
      title={t('settings.signOutTitle')}
      message={t(
        pendingCount + unsavedFeedCount + revokedEntryCount > 0
          ? 'settings.signOutSyncedOnly'
          : 'settings.signOutMessage',
      )}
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
      {unsavedFeedCount > 0 && (
        <Notice
          tone="points"
          icon="timer-outline"
          title={t('settings.signOutFeedTitle')}
          message={t('settings.signOutFeed')}
        />
      )}
      {revokedEntryCount > 0 && (
        <Notice
          tone="points"
          icon="cloud-alert-outline"
          title={t('caregivers.revoked.signOutTitle', { count: revokedEntryCount })}
          message={t('caregivers.revoked.signOutMessage')}
        />
      )}
    </ConfirmSheet>
  );
}

export function AccountSection({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SectionHeading>{t('settings.account')}</SectionHeading>
      <ListCard>
        <ListRow
          leading={<IconBadge name="logout" tone="primary" />}
          title={t('settings.signOut')}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          leading={<IconBadge name="account-remove-outline" tone="danger" />}
          title={t('settings.deletion.title')}
          detail={isOnline ? undefined : t('settings.deletion.offline')}
          onPress={isOnline ? () => router.navigate('/account/delete') : undefined}
        />
      </ListCard>
      {isConfirming && <SignOutSheet uid={uid} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
