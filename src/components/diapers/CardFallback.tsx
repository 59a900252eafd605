import { useTranslation } from 'react-i18next';

import { Button, Notice, Skeleton, SkeletonBlock } from '@/components/ui';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useRetry } from '@/hooks/common/useRetry';

interface CardFallbackProps {
  title: string;
  /** Of the card that the skeleton stands for, in points. */
  height: number;
  query: { isError: boolean; refetch(): unknown };
}

/** `QueryFallback` for one card, so that the other cards stay usable. */
export function CardFallback({ title, height, query }: CardFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retry = useRetry(query);

  if (!isOnline) {
    return (
      <Notice
        tone="primary"
        icon="cloud-off-outline"
        title={title}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.isError) {
    return (
      <Notice
        tone="points"
        icon="alert-circle-outline"
        title={title}
        message={t('common.loadErrorMessage')}
      >
        <Button
          variant="plain"
          alignSelf="flex-end"
          marginVertical={-10}
          label={t('common.retry')}
          onPress={retry}
        />
      </Notice>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={height} borderRadius="card" />
    </Skeleton>
  );
}
