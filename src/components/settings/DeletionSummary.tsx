import { useTranslation } from 'react-i18next';

import { IconBadge, ListCard, ListRow, SectionHeading, Text } from '@/components/ui';
import { usePointBalance } from '@/hooks/auth/useSession';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';
import { useFormat } from '@/hooks/common/useFormat';
import { useSyncStatus } from '@/hooks/log/useSyncStatus';
import { useAccountCounts } from '@/hooks/settings/useAccountDeletion';

/** What a deletion removes and keeps. A figure that is not known yet is left out of its row. */
export function DeletionSummary({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { getChildName } = useChildText();
  const { children } = useChildren();
  const { pendingCount } = useSyncStatus();
  const pointBalance = usePointBalance();
  const counts = useAccountCounts(uid).data;

  function getCountTitle(name: 'points' | 'entries' | 'orders', count?: number | null): string {
    if (typeof count !== 'number') return t(`settings.deletion.${name}`);
    return t(`settings.deletion.${name}Count`, { count, number: formatNumber(count) });
  }

  return (
    <>
      <Text color="muted">{t('settings.deletion.intro')}</Text>
      <SectionHeading>{t('settings.deletion.lost')}</SectionHeading>
      <ListCard>
        <ListRow
          leading={<IconBadge name="star-outline" tone="points" />}
          title={getCountTitle('points', pointBalance)}
          detail={t('settings.deletion.pointsDetail')}
        />
        {children.length > 0 && (
          <ListRow
            leading={<IconBadge name="baby-face-outline" tone="breast" />}
            title={t('settings.deletion.childrenCount', { count: children.length })}
            detail={children.map(getChildName).join(t('children.nameSeparator'))}
          />
        )}
        <ListRow
          leading={<IconBadge name="notebook-outline" tone="sleep" />}
          title={getCountTitle('entries', counts?.entryCount)}
          detail={
            pendingCount > 0
              ? t('settings.deletion.unsynced', { count: pendingCount })
              : t('settings.deletion.entriesDetail')
          }
        />
        <ListRow
          leading={<IconBadge name="account-outline" tone="primary" />}
          title={t('settings.deletion.profile')}
          detail={t('settings.deletion.profileDetail')}
        />
      </ListCard>
      <SectionHeading>{t('settings.deletion.kept')}</SectionHeading>
      <ListCard>
        {counts?.orderCount !== 0 && (
          <ListRow
            leading={<IconBadge name="package-variant-closed" tone="milk" />}
            title={getCountTitle('orders', counts?.orderCount)}
            detail={t('settings.deletion.ordersDetail')}
          />
        )}
        <ListRow
          leading={<IconBadge name="file-document-outline" tone="bath" />}
          title={t('settings.deletion.record')}
          detail={t('settings.deletion.recordDetail')}
        />
      </ListCard>
    </>
  );
}
