import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollBody } from '@/components/ui';

export function ChildNotFound() {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        pose="puzzled"
        title={t('children.notFound')}
        action={{ label: t('children.manage'), onPress: () => router.dismissTo('/children') }}
      />
    </ScrollBody>
  );
}
