import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInputProps } from 'react-native';

import { Button, FormBody, Text, TextField } from '@/components/ui';
import { editSerialDigits, formatSerial, SERIAL_LENGTH } from '@/domain/points/serial';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { useIsOnline } from '@/hooks/common/useNetwork';
import type { SerialScanner } from '@/hooks/scan/useSerialScanner';

import { type CameraProblem, CameraProblemNotice } from './CameraProblemNotice';
import { ScanFailure, ScanOfflineNotice } from './ScanFailure';
import { StickerHint } from './StickerHint';

const styles = StyleSheet.create({
  input: { minHeight: 62, paddingHorizontal: 8, fontSize: 21, textAlign: 'center' },
  narrowInput: { fontSize: 17 },
});

interface SerialFormProps {
  scanner: SerialScanner;
  cameraProblem: CameraProblem | null;
}

export function SerialForm({ scanner, cameraProblem }: SerialFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowWindow();
  const [digits, setDigits] = useState('');
  // Regrouping the text would move the caret to the end, so an edit sets it once.
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const text = formatSerial(digits);
  const isComplete = digits.length === SERIAL_LENGTH;

  function editText(nextText: string): void {
    const edit = editSerialDigits(text, nextText);
    const isCaretAtEnd = edit.caretIndex >= formatSerial(edit.digits).length;
    setDigits(edit.digits);
    setSelection(isCaretAtEnd ? undefined : { start: edit.caretIndex, end: edit.caretIndex });
    scanner.retry();
  }

  function submit(): void {
    if (!isComplete) return;
    Keyboard.dismiss();
    scanner.submitText(digits);
  }

  return (
    <FormBody>
      {cameraProblem && <CameraProblemNotice problem={cameraProblem} />}
      <Text variant="subtitle" role="heading" marginTop="2">
        {t('scan.typeTitle')}
      </Text>
      <TextField
        label={t('scan.serialLabel')}
        hint={t('scan.digitCount', { digitCount: digits.length, total: SERIAL_LENGTH })}
        placeholder="0000 0000 0000 0000 0"
        inputMode="numeric"
        autoComplete="off"
        autoFocus={!cameraProblem}
        maxFontSizeMultiplier={1.1}
        style={[styles.input, isNarrow && styles.narrowInput]}
        value={text}
        selection={selection}
        onSelectionChange={() => setSelection(undefined)}
        onChangeText={editText}
        onSubmitEditing={submit}
      />
      {isOnline ? <ScanFailure scanner={scanner} /> : <ScanOfflineNotice />}
      <Button
        label={t('scan.register')}
        isDisabled={!isComplete || !isOnline}
        isBusy={scanner.isBusy}
        onPress={submit}
      />
      <StickerHint />
    </FormBody>
  );
}
