import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOpenMemberRoute } from '@/components/navigation/MemberGate';
import { CARD_STYLE, Icon, type IconName, Row, Tappable, Text } from '@/components/ui';

function Shortcut({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Tappable
      label={label}
      onPress={onPress}
      {...CARD_STYLE}
      flex={1}
      flexDirection="row"
      flexWrap="wrap"
      alignItems="center"
      alignContent="center"
      justifyContent="center"
      columnGap="1.5"
      minHeight={48}
      padding="1"
      borderRadius="control"
    >
      <Icon name={icon} color="primary" size={20} />
      <Text variant="strong">{label}</Text>
    </Tappable>
  );
}

export function Shortcuts() {
  const { t } = useTranslation();
  const openMemberRoute = useOpenMemberRoute();
  return (
    <Row gap="2" alignItems="stretch">
      <Shortcut
        icon="qrcode-scan"
        label={t('common.tabs.scan')}
        onPress={() => openMemberRoute('/scan')}
      />
      <Shortcut
        icon="notebook-outline"
        label={t('common.tabs.log')}
        onPress={() => openMemberRoute('/log')}
      />
      <Shortcut
        icon="timer-outline"
        label={t('home.timer')}
        onPress={() => router.navigate('/timer')}
      />
    </Row>
  );
}
