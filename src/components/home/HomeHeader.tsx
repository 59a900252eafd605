import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton, TabHeader, Text } from '@/components/ui';
import { useProfile, useUid } from '@/hooks/auth/useSession';
import { useActiveChild } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';

function Title({ title, detail }: { title: string; detail: string }) {
  return (
    <>
      <Text variant="title" role="heading" numberOfLines={1}>
        {title}
      </Text>
      <Text color="muted">{detail}</Text>
    </>
  );
}

function MemberTitle({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const child = useActiveChild(uid);
  const { getChildName, getAgeText } = useChildText();
  if (child) return <Title title={getChildName(child)} detail={getAgeText(child)} />;
  return <Title title={profile?.nickname ?? t('common.appName')} detail={t('home.tagline')} />;
}

export function HomeHeader() {
  const { t } = useTranslation();
  const uid = useUid();
  return (
    <TabHeader
      title={
        uid ? (
          <MemberTitle uid={uid} />
        ) : (
          <Title title={t('common.appName')} detail={t('home.tagline')} />
        )
      }
    >
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </TabHeader>
  );
}
