import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput } from 'react-native';

import { Column, DiscardGuard, ErrorText, Icon, Row, Tappable, Text } from '@/components/ui';
import { useLanguage } from '@/context/LanguageProvider';
import { useColors, useScheme } from '@/context/ThemeProvider';
import type { Profile } from '@/domain/accounts/schemas';
import { MESSAGE_MAX_LENGTH } from '@/domain/chat/schemas';
import type { AgeBand } from '@/domain/children/age';
import { useComposer } from '@/hooks/chat/useComposer';
import { useIsOnline } from '@/hooks/common/useNetwork';

const CONTROL_SIZE = 48;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_SIZE,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: CONTROL_SIZE / 2,
    fontSize: 16,
    lineHeight: 22,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  latin: { fontFamily: 'DMSans_400Regular' },
});

interface SendButtonProps {
  isEnabled: boolean;
  isBusy: boolean;
  onPress(): void;
}

function SendButton({ isEnabled, isBusy, onPress }: SendButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const color = isEnabled ? 'on-primary' : 'muted';
  return (
    <Tappable
      label={t('chat.send')}
      isDisabled={!isEnabled}
      isBusy={isBusy}
      onPress={onPress}
      width={CONTROL_SIZE}
      height={CONTROL_SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor={isEnabled ? 'primary' : 'border'}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name="arrow-up" color={color} />
      )}
    </Tappable>
  );
}

export function Composer({ profile, roomId }: { profile: Profile; roomId: AgeBand }) {
  const { t } = useTranslation();
  const colors = useColors();
  const scheme = useScheme();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const composer = useComposer(profile, roomId);
  const { draft, characterCount, remainingSeconds, errorText } = composer;
  const cooldownText = remainingSeconds > 0 && t('chat.cooldown', { seconds: remainingSeconds });
  const statusText = isOnline ? cooldownText : t('chat.offline');

  return (
    <Column gap="1.5">
      <ErrorText message={errorText} />
      {(statusText || characterCount > 0) && (
        <Row gap="2" paddingHorizontal="2">
          <Text variant="label" color="muted" flex={1}>
            {statusText}
          </Text>
          {characterCount > 0 && (
            <Text variant="label" color={characterCount > MESSAGE_MAX_LENGTH ? 'danger' : 'muted'}>
              {`${characterCount}/${MESSAGE_MAX_LENGTH}`}
            </Text>
          )}
        </Row>
      )}
      <Row gap="2" alignItems="flex-end">
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          editable={isOnline}
          value={draft}
          onChangeText={composer.changeDraft}
          style={[
            styles.input,
            language === 'en' && styles.latin,
            {
              color: colors.text,
              backgroundColor: isOnline ? colors.surface : colors.background,
              borderColor: errorText ? colors.danger : colors.border,
            },
          ]}
        />
        <SendButton
          isEnabled={isOnline && composer.canSend}
          isBusy={composer.isSending}
          onPress={composer.submit}
        />
      </Row>
      <DiscardGuard hasUnsavedInput={characterCount > 0} />
    </Column>
  );
}
