import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconBadge, ListCard, ListRow } from '@/components/ui';
import type { Profile } from '@/domain/accounts/schemas';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { usePrefectureName } from '@/hooks/common/usePrefectureName';

function ProfileRow({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getPrefectureName = usePrefectureName();
  const { email, legacyMemberId } = profile;
  const loginText = legacyMemberId ? t('settings.memberId', { memberId: legacyMemberId }) : email;
  const secondLine = isOnline
    ? getPrefectureName(profile.prefecture)
    : t('settings.connectToChange');

  return (
    <ListRow
      leading={<IconBadge name="account-outline" tone="primary" />}
      title={profile.nickname}
      detail={[loginText, secondLine].filter(Boolean).join('\n')}
      onPress={isOnline ? () => router.navigate('/account/profile') : undefined}
    />
  );
}

export function ProfileSection({ profile }: { profile: Profile | null }) {
  const { t } = useTranslation();
  const { children, isLoaded } = useChildren();
  const { getChildName } = useChildText();
  const names = children.map(getChildName).join(t('children.nameSeparator'));

  return (
    <ListCard>
      {profile && <ProfileRow profile={profile} />}
      <ListRow
        leading={<IconBadge name="baby-face-outline" tone="points" />}
        title={t('children.title')}
        detail={isLoaded && children.length === 0 ? t('children.addFirst') : names}
        onPress={() => router.navigate('/children')}
      />
    </ListCard>
  );
}
