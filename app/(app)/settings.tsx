import { useTranslation } from 'react-i18next';

import { GuestBanner } from '@/components/auth/GuestBanner';
import { NotificationSection } from '@/components/notifications/NotificationSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { MapSection } from '@/components/settings/MapSection';
import { NotificationOfflineNote } from '@/components/settings/NotificationOfflineNote';
import { ProfileSection } from '@/components/settings/ProfileSection';
import { AccountFallback } from '@/components/sync/AccountFallback';
import { Card, Screen, ScrollBody, StackHeader } from '@/components/ui';
import { useProfile, useUid } from '@/hooks/auth/useSession';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const uid = useUid();
  const profile = useProfile();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScrollBody>
        {uid ? (
          <ProfileSection profile={profile} />
        ) : (
          <Card>
            <GuestBanner />
          </Card>
        )}
        {uid && <AccountFallback />}
        <NotificationSection />
        {profile && <NotificationOfflineNote />}
        {profile && <MapSection profile={profile} />}
        <DisplaySection />
        <AboutSection />
        {uid && <AccountSection uid={uid} />}
      </ScrollBody>
    </Screen>
  );
}
