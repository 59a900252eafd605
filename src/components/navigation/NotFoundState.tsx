import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NotFoundState({ title }: { title?: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      pose="puzzled"
      title={title ?? t('common.notFoundTitle')}
      message={t('common.notFoundMessage')}
      action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
    />
  );
}
