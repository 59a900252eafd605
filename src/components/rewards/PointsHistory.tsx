import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Column,
  EmptyState,
  IconBadge,
  ListCardSegment,
  ListRow,
  PagedList,
  Text,
} from '@/components/ui';
import type { PointTxn } from '@/domain/points/schemas';
import { useFormat } from '@/hooks/common/useFormat';
import { usePackText } from '@/hooks/rewards/usePackText';
import { usePointTxns } from '@/hooks/rewards/usePoints';

import { BalanceCard } from './BalanceCard';

const KIND_BADGES = {
  earn: { name: 'qrcode-scan', tone: 'primary' },
  spend: { name: 'gift-outline', tone: 'breast' },
  refund: { name: 'arrow-u-left-top', tone: 'milk' },
  expire: { name: 'clock-outline', tone: 'points' },
  import: { name: 'tray-arrow-down', tone: 'sleep' },
  adjust: { name: 'tune-variant', tone: 'bath' },
} as const;

function PointTxnRow({ txn }: { txn: PointTxn }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, selectText } = useFormat();
  const getPackText = usePackText();
  const kindText = t(`points.kinds.${txn.kind}`);
  const dateText = formatDate(txn.createdAt, 'full');
  const subject = txn.product
    ? getPackText(txn.product)
    : txn.prizeTitle && selectText(txn.prizeTitle, txn.prizeTitleJa);

  return (
    <ListRow
      leading={<IconBadge {...KIND_BADGES[txn.kind]} />}
      title={subject ?? kindText}
      detail={subject ? `${dateText} · ${kindText}` : dateText}
      trailing={
        <Text variant="heading" color={txn.delta > 0 ? 'primary' : 'text'}>
          {`${txn.delta > 0 ? '+' : '−'}${formatNumber(Math.abs(txn.delta))}`}
        </Text>
      }
      onPress={txn.orderId ? () => router.navigate(`/orders/${txn.orderId}`) : undefined}
    />
  );
}

export function PointsHistory({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const query = usePointTxns(uid);
  return (
    <PagedList
      query={query}
      header={
        <Column paddingBottom="3">
          <BalanceCard uid={uid} />
        </Column>
      }
      empty={
        <EmptyState
          title={t('points.emptyTitle')}
          action={{ label: t('scan.scanSticker'), onPress: () => router.navigate('/scan') }}
        />
      }
      renderItem={({ item, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={item === query.data?.at(-1)}>
          <PointTxnRow txn={item} />
        </ListCardSegment>
      )}
    />
  );
}
