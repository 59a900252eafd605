import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GuestBanner } from '@/components/auth/GuestBanner';
import { useOpenMemberRoute } from '@/components/navigation/MemberGate';
import { AccountFallback } from '@/components/sync/AccountFallback';
import {
  Card,
  Chip,
  Column,
  EmptyState,
  loadNextPage,
  NextPageStatus,
  QueryFallback,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
  usePagePadding,
  useRefreshControl,
} from '@/components/ui';
import { usePointBalance, useUid } from '@/hooks/auth/useSession';
import { usePrizes } from '@/hooks/rewards/usePrizes';

import { BalanceCard } from './BalanceCard';
import { PrizeCard } from './PrizeCard';

function GridSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map((rowIndex) => (
        <Row key={rowIndex} gap="3">
          <SkeletonBlock flex={1} height={180} borderRadius="card" />
          <SkeletonBlock flex={1} height={180} borderRadius="card" />
        </Row>
      ))}
    </Skeleton>
  );
}

function NoPrizes({ isFiltered }: { isFiltered: boolean }) {
  const { t } = useTranslation();
  const openMemberRoute = useOpenMemberRoute();
  return (
    <EmptyState
      title={t(isFiltered ? 'rewards.noneAffordable' : 'rewards.noPrizes')}
      action={{ label: t('scan.scanSticker'), onPress: () => openMemberRoute('/scan') }}
    />
  );
}

export function PrizeGrid() {
  const { t } = useTranslation();
  const uid = useUid();
  const pointBalance = usePointBalance();
  const [isAffordableChosen, setIsAffordableChosen] = useState(false);
  const isFiltered = isAffordableChosen && pointBalance !== null;
  const { prizes, hasMore, query } = usePrizes(isFiltered ? pointBalance : null);

  const header = (
    <Column gap="2" paddingBottom="2">
      {uid ? (
        <>
          <BalanceCard uid={uid} />
          <AccountFallback />
        </>
      ) : (
        <Card>
          <GuestBanner />
        </Card>
      )}
      <Row gap="2" minHeight={32}>
        {uid && (
          <>
            <Chip
              label={t('rewards.all')}
              isChecked={!isFiltered}
              onPress={() => setIsAffordableChosen(false)}
            />
            <Chip
              label={t('rewards.affordable')}
              isChecked={isFiltered}
              onPress={() => setIsAffordableChosen(true)}
            />
          </>
        )}
        <Text variant="detail" color="muted" flex={1} textAlign="right">
          {prizes &&
            t(hasMore ? 'rewards.minPrizeCount' : 'rewards.prizeCount', { count: prizes.length })}
        </Text>
      </Row>
    </Column>
  );

  return (
    <FlashList
      data={prizes}
      numColumns={2}
      keyExtractor={(prize) => prize.id}
      contentContainerStyle={usePagePadding()}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(query.refetch)}
      onEndReached={hasMore ? () => loadNextPage(query) : undefined}
      ListHeaderComponent={header}
      ListFooterComponent={prizes && <NextPageStatus query={query} />}
      ListEmptyComponent={
        prizes ? (
          <NoPrizes isFiltered={isFiltered} />
        ) : (
          <QueryFallback query={query} skeleton={<GridSkeleton />} />
        )
      }
      renderItem={({ item, index }) => (
        <Column
          flexGrow={1}
          paddingBottom="3"
          paddingLeft={index % 2 === 0 ? 0 : '1.5'}
          paddingRight={index % 2 === 0 ? '1.5' : 0}
        >
          <PrizeCard prize={item} pointBalance={pointBalance} />
        </Column>
      )}
    />
  );
}
