import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChatNotices } from '@/components/chat/ChatNotices';
import { CARD_STYLE, Column, IconBadge, IconButton, Row, Tappable, Text } from '@/components/ui';
import { openMessageTarget, usePushMessages } from '@/hooks/notifications/usePushMessages';
import type { PushMessage } from '@/services/types';
import { SHADOWS } from '@/theme/colors';

import { NOTIFICATION_BADGES } from './appearance';

function Banner({ message, onDismiss }: { message: PushMessage; onDismiss(): void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.title);
  }, [message]);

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
              onDismiss();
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
            onPress={onDismiss}
          />
        </Row>
      </Animated.View>
    </Column>
  );
}

/** Shows a message that arrives while the app is open, above every screen. */
export function MessageBanner() {
  const { message, showMessage, dismiss } = usePushMessages();
  return (
    <>
      <ChatNotices onNotice={showMessage} />
      {message && <Banner message={message} onDismiss={dismiss} />}
    </>
  );
}
