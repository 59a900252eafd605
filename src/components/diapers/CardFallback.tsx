import { useTranslation } from 'react-i18next';

import { Button, IconBadge, ListCard, ListRow, Skeleton, SkeletonBlock } from '@/components/ui';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useRetry } from '@/hooks/common/useRetry';

interface CardFallbackProps {
  title: string;
  /** Of the card that the skeleton stands for, in points. */
  height: number;
  query: { isError: boolean; refetch(): unknown };
  /** It replaces a part of a card, so it has no frame of its own. */
  isInsideCard?: boolean;
}

/** `QueryFallback` for one card, so that the other cards stay usable. */
export function CardFallback({ title, height, query, isInsideCard = false }: CardFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retry = useRetry(query);
  const isNarrow = useIsNarrowWindow();

  if (isOnline && !query.isError) {
    return (
      <Skeleton>
        <SkeletonBlock height={height} borderRadius="card" />
      </Skeleton>
    );
  }
  const row = isOnline ? (
    <ListRow
      title={title}
      detail={t('common.loadErrorTitle')}
      leading={!isNarrow && <IconBadge name="alert-circle-outline" tone="points" />}
      trailing={
        <Button variant="plain" paddingHorizontal="1" label={t('common.retry')} onPress={retry} />
      }
    />
  ) : (
    <ListRow
      title={title}
      detail={t('common.offlineMessage')}
      leading={<IconBadge name="cloud-off-outline" tone="primary" />}
    />
  );
  return isInsideCard ? row : <ListCard>{row}</ListCard>;
}
