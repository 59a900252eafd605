import { type ReactNode, type Ref, useState } from 'react';
import { type FieldPath, type FieldValues, useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useLanguage } from '@/context/LanguageProvider';
import { useColors, useScheme } from '@/context/ThemeProvider';
import { useValidationText } from '@/hooks/common/useValidationText';

import { Field, FIELD_FRAME_STYLE, type FieldProps } from './Field';
import { Row } from './layout';

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 16,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  latin: { fontFamily: 'DMSans_400Regular' },
  multiline: { minHeight: 88, paddingVertical: 14, textAlignVertical: 'top' },
});

export type TextFieldProps = FieldProps &
  TextInputProps & { ref?: Ref<TextInput>; trailing?: ReactNode };

export function TextField({ label, hint, errorMessage, trailing, ...input }: TextFieldProps) {
  const colors = useColors();
  const scheme = useScheme();
  const language = useLanguage();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? 'primary' : 'border';

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Row {...FIELD_FRAME_STYLE} borderColor={errorMessage ? 'danger' : restingBorderColor}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          {...input}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            language === 'en' && styles.latin,
            input.multiline && styles.multiline,
            { color: colors.text },
            input.style,
          ]}
        />
        {trailing}
      </Row>
    </Field>
  );
}

export type FormTextFieldProps<Values extends FieldValues> = TextFieldProps & {
  name: FieldPath<Values>;
  /** The field that the keyboard's return key moves to. */
  nextName?: FieldPath<Values>;
};

/** A `TextField` bound to `name` of the enclosing `FormProvider`. */
export function FormTextField<Values extends FieldValues>({
  name,
  nextName,
  ...props
}: FormTextFieldProps<Values>) {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<Values>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Values>({ name });
  const validationText = useValidationText(fieldState.error);
  const nextFieldProps: TextInputProps = nextName
    ? {
        enterKeyHint: 'next',
        // iOS adds this button to a number pad, in English by default.
        inputAccessoryViewButtonLabel: t('common.next'),
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      }
    : {};

  return (
    <TextField
      {...nextFieldProps}
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={validationText ?? props.errorMessage}
    />
  );
}
