import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useOpenMemberRoute } from '@/components/navigation/MemberGate';
import { CARD_STYLE, Icon, type IconName, Row, Tappable, Text } from '@/components/ui';

/** In a narrower window, a Japanese label does not fit beside its icon. */
const MIN_INLINE_WIDTH = 375;

function Shortcut({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  const isInline = useWindowDimensions().width >= MIN_INLINE_WIDTH;
  return (
    <Tappable
      label={label}
      onPress={onPress}
      {...CARD_STYLE}
      flex={1}
      flexDirection={isInline ? 'row' : 'column'}
      alignItems="center"
      justifyContent="center"
      columnGap="1.5"
      minHeight={48}
      paddingVertical="2"
      borderRadius="control"
    >
      <Icon name={icon} color="primary" size={20} />
      <Text variant="strong" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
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
