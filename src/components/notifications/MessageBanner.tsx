import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_STYLE, Column, IconBadge, IconButton, Row, Tappable, Text } from '@/components/ui';
import { openMessageTarget, usePushMessages } from '@/hooks/notifications/usePushMessages';
import { SHADOWS } from '@/theme/colors';

import { NOTIFICATION_BADGES } from './appearance';

/** Shows a message that arrives while the app is open, above every screen. */
export function MessageBanner() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { message, dismiss } = usePushMessages();

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message.title);
  }, [message]);

  if (!message) return null;
  return (
    <Column position="absolute" top={insets.top + 6} left="3" right="3">
      <Animated.View entering={FadeInUp.duration(200)}>
        <Row {...CARD_STYLE} padding={0} paddingRight="1" boxShadow={SHADOWS.floating}>
          <Tappable
            flex={1}
            flexDirection="row"
            alignItems="center"
            gap="3"
            paddingVertical="3"
            paddingLeft="3"
            onPress={() => {
              dismiss();
              openMessageTarget(message);
            }}
          >
            <IconBadge {...NOTIFICATION_BADGES[message.category]} />
            <Column flex={1}>
              <Text variant="strong" numberOfLines={2}>
                {message.title}
              </Text>
              <Text variant="detail" color="muted" numberOfLines={2}>
                {message.body}
              </Text>
            </Column>
          </Tappable>
          <IconButton
            variant="plain"
            icon="close"
            label={t('notifications.dismiss')}
            onPress={dismiss}
          />
        </Row>
      </Animated.View>
    </Column>
  );
}
