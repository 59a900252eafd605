import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AuthIntro } from '@/components/auth/AuthIntro';
import {
  Button,
  FormBody,
  IconBadge,
  IconButton,
  ListCard,
  ListRow,
  TextField,
} from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import {
  formatInviteCode,
  INVITE_CODE_LENGTH,
  parseInviteCode,
} from '@/domain/caregivers/inviteCode';
import { useAcceptInvite } from '@/hooks/caregivers/useCaregiverActions';
import { useAction } from '@/hooks/common/useAction';

const styles = StyleSheet.create({ input: { minHeight: 62, paddingRight: 0, fontSize: 19 } });

interface JoinCodeFormProps {
  text: string;
  onChangeText(text: string): void;
}

export function JoinCodeForm({ text, onChangeText }: JoinCodeFormProps) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const acceptance = useAcceptInvite();
  const [inputError, setInputError] = useState<string | null>(null);
  const code = parseInviteCode(text);

  /** Reduces a pasted link or message to its code. A partial code stays as it was typed. */
  function editText(nextText: string): void {
    const nextCode = parseInviteCode(nextText);
    onChangeText(nextCode ? formatInviteCode(nextCode) : nextText);
    setInputError(null);
    acceptance.clearFailure();
  }

  const paste = useAction(async () => {
    const pastedText = await clipboard.readText();
    if (parseInviteCode(pastedText)) editText(pastedText);
    else setInputError(t('caregivers.join.clipboardEmpty'));
  });

  function submit(): void {
    if (!code) return setInputError(t('caregivers.join.malformed', { length: INVITE_CODE_LENGTH }));
    setInputError(null);
    Keyboard.dismiss();
    void acceptance.run(code);
  }

  return (
    <FormBody>
      <AuthIntro
        pose={acceptance.failureText ? 'puzzled' : 'cheering'}
        portraitSize={104}
        title={t('caregivers.join.heading')}
        message={t('caregivers.join.message')}
      />
      <TextField
        label={t('caregivers.invite.codeLabel')}
        hint={code ? t('caregivers.join.ready') : undefined}
        errorMessage={inputError ?? acceptance.failureText ?? paste.failureText}
        placeholder="XXXX-XXXX-XXXX"
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.1}
        style={styles.input}
        value={text}
        onChangeText={editText}
        onSubmitEditing={submit}
        trailing={
          <IconButton
            variant="plain"
            icon="content-paste"
            marginRight="1.5"
            label={t('caregivers.join.paste')}
            onPress={() => paste.run()}
          />
        }
      />
      <Button label={t('caregivers.join.submit')} isBusy={acceptance.isBusy} onPress={submit} />
      <ListCard>
        <ListRow
          leading={<IconBadge name="notebook-outline" tone="sleep" />}
          title={t('caregivers.join.sharedTitle')}
          detail={t('caregivers.join.sharedDetail')}
        />
        <ListRow
          leading={<IconBadge name="lock-outline" tone="points" />}
          title={t('caregivers.scope.private.title')}
          detail={t('caregivers.scope.private.detail')}
        />
      </ListCard>
    </FormBody>
  );
}
