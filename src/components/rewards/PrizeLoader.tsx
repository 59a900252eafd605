import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/navigation/NotFoundState';
import {
  QueryFallback,
  Screen,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
  StackHeader,
} from '@/components/ui';
import type { Prize } from '@/domain/rewards/schemas';
import { usePrize } from '@/hooks/rewards/usePrizes';

interface PrizeLoaderProps {
  prizeId: string;
  children(prize: Prize): ReactNode;
}

/** Renders a prize's screen, or a screen that says why the prize cannot be shown. */
export function PrizeLoader({ prizeId, children }: PrizeLoaderProps) {
  const { t } = useTranslation();
  const { prize, query } = usePrize(prizeId);
  if (prize) return children(prize);

  const skeleton = (
    <Skeleton>
      <SkeletonBlock aspectRatio={1.25} borderRadius="sheet" />
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock height={60} />
    </Skeleton>
  );
  return (
    <Screen header={<StackHeader />}>
      <ScrollBody>
        {prize === null && !query.isFetching ? (
          <NotFoundState title={t('failure.prizeUnavailable')} />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
      </ScrollBody>
    </Screen>
  );
}
