import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChildDateFields } from '@/components/children/ChildDateFields';
import { Card, Column, FormTextField, Text } from '@/components/ui';
import type { ProfileFormValues } from '@/hooks/auth/signUpForm';

const STAGES = ['born', 'expecting', 'later'] as const;

export function FirstChildFields() {
  const { t } = useTranslation();
  const stage = useWatch<ProfileFormValues, 'child.stage'>({ name: 'child.stage' });

  return (
    <Card gap="3">
      <Column>
        <Text variant="heading">{t('auth.firstChildTitle')}</Text>
        <Text variant="detail" color="muted">
          {t('auth.firstChildHint')}
        </Text>
      </Column>
      <ChildDateFields stages={STAGES} />
      {stage !== 'later' && (
        <FormTextField<ProfileFormValues>
          name="child.name"
          label={t('children.name')}
          autoComplete="off"
        />
      )}
      <Text variant="detail" color="muted">
        {t('auth.firstChildSharedHint')}
      </Text>
    </Card>
  );
}
