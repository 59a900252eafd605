import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

/** Bound to `nickname` of the enclosing `FormProvider`. */
export function NicknameField() {
  const { t } = useTranslation();
  return (
    <FormTextField<{ nickname: string }>
      name="nickname"
      label={t('auth.nickname')}
      hint={t('auth.nicknameHint')}
      autoComplete="nickname"
      autoCorrect={false}
    />
  );
}
