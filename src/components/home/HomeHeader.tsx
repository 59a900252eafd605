import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChildSwitcher } from '@/components/children/ChildSwitcher';
import { InboxBell } from '@/components/notifications/InboxBell';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { Icon, IconButton, Row, TabHeader, Tappable, Text } from '@/components/ui';
import { useProfile, useUid } from '@/hooks/auth/useSession';
import { useChildren } from '@/hooks/children/useChildren';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';

function HomeTitle() {
  const { t } = useTranslation();
  const uid = useUid();
  const profile = useProfile();
  const { activeChild, isLoaded } = useChildren();
  const variant = useIsNarrowWindow() ? 'subtitle' : 'title';
  if (activeChild) return <ChildSwitcher variant="title" />;

  const heading = (
    <Text variant={variant} role="heading" numberOfLines={1} maxFontSizeMultiplier={1.1}>
      {profile?.nickname ?? t('common.appName')}
    </Text>
  );
  if (uid === null || !isLoaded) {
    return (
      <>
        {heading}
        <Text color="muted">{t('home.tagline')}</Text>
      </>
    );
  }
  return (
    <Tappable
      label={t('children.addFirst')}
      onPress={() => router.navigate('/children/new')}
      alignSelf="flex-start"
      maxWidth="100%"
    >
      {heading}
      <Row gap="1">
        <Icon name="plus-circle" color="primary" size={18} />
        <Text variant="strong" color="primary">
          {t('children.addFirst')}
        </Text>
      </Row>
    </Tappable>
  );
}

export function HomeHeader() {
  const { t } = useTranslation();
  const uid = useUid();
  return (
    <TabHeader title={<HomeTitle />}>
      <SyncIndicator />
      {uid !== null && <InboxBell key={uid} uid={uid} />}
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </TabHeader>
  );
}
