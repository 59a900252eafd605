import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProfileForm } from '@/components/settings/ProfileForm';
import { Screen, StackHeader } from '@/components/ui';
import { useProfile } from '@/hooks/auth/useSession';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();

  if (!profile) return <Redirect href="/settings" />;
  return (
    <Screen header={<StackHeader title={t('settings.editProfile')} />}>
      <ProfileForm profile={profile} />
    </Screen>
  );
}
