import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GuestBanner } from '@/components/auth/GuestBanner';
import { Starfish } from '@/components/illustrations/Starfish';
import { AccountFallback } from '@/components/sync/AccountFallback';
import {
  Column,
  CountUpText,
  Gradient,
  ProgressBar,
  Row,
  Skeleton,
  SkeletonBlock,
  Tappable,
  Text,
} from '@/components/ui';
import { usePointBalance, useUid } from '@/hooks/auth/useSession';
import { useNextPrize } from '@/hooks/rewards/useNextPrize';

import { MascotGreeting } from './MascotGreeting';

function BalanceSummary({ uid, pointBalance }: { uid: string; pointBalance: number }) {
  const { t } = useTranslation();
  const nextPrize = useNextPrize(uid, pointBalance);
  const balanceText = t('points.amount', { count: pointBalance });

  return (
    <Tappable
      label={nextPrize ? `${balanceText}, ${nextPrize.progressText}` : balanceText}
      onPress={() => router.navigate('/rewards')}
      flexDirection="row"
      alignItems="center"
      gap="3"
      minHeight={44}
    >
      <Starfish size={30} />
      <Column flex={1} gap="1.5">
        <Row flexWrap="wrap" justifyContent="space-between" columnGap="2">
          <Row gap="1" alignItems="baseline">
            <CountUpText variant="figure" value={pointBalance} />
            <Text variant="detail" color="muted">
              {t('points.unit', { count: pointBalance })}
            </Text>
          </Row>
          {nextPrize && (
            <Text variant="label" color="muted" numberOfLines={2} flexShrink={1}>
              {nextPrize.progressText}
            </Text>
          )}
        </Row>
        {nextPrize && <ProgressBar fraction={nextPrize.fraction} label={nextPrize.progressText} />}
      </Column>
    </Tappable>
  );
}

function MemberPanel({ uid }: { uid: string }) {
  const pointBalance = usePointBalance();
  if (pointBalance !== null) {
    return (
      <Column gap="3">
        <BalanceSummary uid={uid} pointBalance={pointBalance} />
        {/* The children can fail to load after the profile has. */}
        <AccountFallback />
      </Column>
    );
  }
  return (
    <AccountFallback
      skeleton={
        <Skeleton>
          <SkeletonBlock width="40%" height={24} />
          <SkeletonBlock height={8} />
        </Skeleton>
      }
    />
  );
}

export function HomeHero() {
  const uid = useUid();
  return (
    <Column padding="2" borderRadius="sheet" overflow="hidden">
      <Gradient from="primary-tint" to="bath-tint" />
      <MascotGreeting />
      <Column
        paddingHorizontal="3.5"
        paddingVertical="3"
        borderRadius="card"
        backgroundColor="surface"
      >
        {uid ? <MemberPanel uid={uid} /> : <GuestBanner />}
      </Column>
    </Column>
  );
}
