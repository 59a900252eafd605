import { useDeferredValue, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';
import { SchemeOverride } from '@/context/ThemeProvider';
import { SHADOWS } from '@/theme/colors';

import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

const TOAST_ICONS = {
  success: { name: 'check-circle', color: 'primary' },
  error: { name: 'alert-circle', color: 'danger' },
  info: { name: 'information-outline', color: 'muted' },
} as const;

/** Shows the current toast at the bottom of its parent. */
export function ToastHost({ bottomInset }: { bottomInset: number }) {
  const { toasts } = useRuntime();
  const insets = useSafeAreaInsets();
  const toast = useStore(toasts.store, (state) => state.toast);
  // The change that a toast confirms is painted first. A dismissal applies at once.
  const deferredToast = useDeferredValue(toast);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast || !deferredToast) return null;
  const { kind, message, action } = deferredToast;
  return (
    <Column
      position="absolute"
      left="4"
      right="4"
      bottom={bottomInset + 8}
      pointerEvents="box-none"
    >
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Animated.View entering={FadeInDown.duration(160)}>
          <SchemeOverride scheme="dark">
            <Row
              gap="2"
              minHeight={48}
              paddingLeft="4"
              paddingRight={action ? 0 : '4'}
              borderRadius="control"
              backgroundColor="border"
              boxShadow={SHADOWS.floating}
            >
              <Icon {...TOAST_ICONS[kind]} size={20} />
              <Text flex={1} paddingVertical="2.5">
                {message}
              </Text>
              {action && (
                <Button
                  variant="plain"
                  paddingHorizontal="3"
                  label={action.label}
                  onPress={() => {
                    toasts.dismiss();
                    action.onPress();
                  }}
                />
              )}
            </Row>
          </SchemeOverride>
        </Animated.View>
      </KeyboardStickyView>
    </Column>
  );
}
