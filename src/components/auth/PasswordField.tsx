import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps, IconButton } from '@/components/ui';

type PasswordValues = { password: string; nickname: string };

export function PasswordField(props: Omit<FormTextFieldProps<PasswordValues>, 'name' | 'label'>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField<PasswordValues>
      name="password"
      label={t('auth.password')}
      secureTextEntry={!isVisible}
      // A visible password would otherwise get the Japanese keyboard on iOS.
      keyboardType="ascii-capable"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          marginRight="1"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
