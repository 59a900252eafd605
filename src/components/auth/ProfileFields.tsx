import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Checkbox, Chip, Column, ErrorText, Row } from '@/components/ui';
import type { ProfileFormValues } from '@/hooks/auth/signUpForm';
import { useValidationText } from '@/hooks/common/useValidationText';

import { FirstChildFields } from './FirstChildFields';
import { NicknameField } from './NicknameField';
import { PrefectureField } from './PrefectureField';

function ConsentField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileFormValues, 'hasAcceptedTerms'>({
    name: 'hasAcceptedTerms',
  });
  return (
    <Column>
      <Row flexWrap="wrap" columnGap="2">
        {(['terms', 'privacy'] as const).map((document) => (
          <Chip
            key={document}
            icon="file-document-outline"
            label={t(`legal.${document}.title`)}
            onPress={() => router.navigate(`/legal/${document}`)}
          />
        ))}
      </Row>
      <Checkbox label={t('auth.acceptTerms')} isChecked={field.value} onChange={field.onChange} />
      <ErrorText message={useValidationText(fieldState.error)} />
    </Column>
  );
}

/** The fields that Join and the completion screen share. */
export function ProfileFields({ asksForChild = true }: { asksForChild?: boolean }) {
  return (
    <>
      <NicknameField />
      <PrefectureField />
      {asksForChild && <FirstChildFields />}
      <ConsentField />
    </>
  );
}
