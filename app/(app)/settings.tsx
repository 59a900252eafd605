import { useTranslation } from 'react-i18next';

import { GuestBanner } from '@/components/auth/GuestBanner';
import { AboutSection } from '@/components/settings/AboutSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { Card, Screen, ScrollBody, StackHeader } from '@/components/ui';
import { useUid } from '@/hooks/auth/useSession';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const uid = useUid();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScrollBody>
        {uid ? (
          <AccountSection uid={uid} />
        ) : (
          <Card>
            <GuestBanner />
          </Card>
        )}
        <DisplaySection />
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}
