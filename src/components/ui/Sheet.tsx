import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactNode, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SchemeOverride, useScheme } from '@/context/ThemeProvider';

import { Button, IconButton } from './Button';
import { Column, Row } from './layout';
import { ErrorText } from './Notice';
import { Text } from './Text';

/** iOS presents nothing while a modal fades out, so a sheet that replaces another would not open. */
const HAS_NATIVE_ANIMATION = Platform.OS !== 'ios';

interface SheetProps {
  title: string;
  /** Called for the close button, a tap outside, Android's back button, and a link to another screen. */
  onClose(): void;
  children: ReactNode;
}

/** A short choice or question above the current screen. It is open while mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  // A native modal would stay above the screen that a link opens.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={HAS_NATIVE_ANIMATION ? 'fade' : 'none'}
      onRequestClose={onClose}
    >
      <SchemeOverride scheme={useScheme()}>
        <Animated.View
          entering={HAS_NATIVE_ANIMATION ? undefined : FadeIn.duration(160)}
          style={StyleSheet.absoluteFill}
        >
          <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
            <Column
              flex={1}
              justifyContent="flex-end"
              paddingTop={insets.top + 48}
              backgroundColor="scrim"
            >
              <Pressable
                accessible={false}
                aria-hidden
                onPress={onClose}
                style={StyleSheet.absoluteFill}
              />
              <Column
                flexShrink={1}
                borderTopLeftRadius="sheet"
                borderTopRightRadius="sheet"
                backgroundColor="surface"
              >
                <Row gap="2" paddingLeft="4" paddingRight="2" paddingTop="3" paddingBottom="1">
                  <Text variant="subtitle" role="heading" flex={1} maxFontSizeMultiplier={1.1}>
                    {title}
                  </Text>
                  <IconButton
                    variant="plain"
                    icon="close"
                    label={t('common.close')}
                    onPress={onClose}
                  />
                </Row>
                <ScrollView keyboardShouldPersistTaps="handled">
                  <Column
                    gap="3"
                    paddingHorizontal="4"
                    paddingTop="1"
                    paddingBottom={insets.bottom + 16}
                  >
                    {children}
                  </Column>
                </ScrollView>
              </Column>
            </Column>
          </KeyboardAvoidingView>
        </Animated.View>
      </SchemeOverride>
    </Modal>
  );
}

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  errorMessage?: string | null;
  onConfirm(): void;
  onClose(): void;
  /** Further consequences, below the message. */
  children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Text color="muted">{props.message}</Text>
      {props.children}
      <ErrorText message={props.errorMessage} />
      <Button
        variant="danger"
        label={props.confirmLabel}
        isBusy={props.isBusy}
        onPress={props.onConfirm}
      />
      <Button
        variant="secondary"
        label={props.cancelLabel ?? t('common.cancel')}
        onPress={props.onClose}
      />
    </Sheet>
  );
}
