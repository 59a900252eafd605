import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState } from '@/components/ui';

/** Replaces the navigator after an error in rendering, so it cannot use `Screen`. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Column flex={1} padding="4" backgroundColor="background">
      <EmptyState
        pose="puzzled"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </Column>
  );
}
