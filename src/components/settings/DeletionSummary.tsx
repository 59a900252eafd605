import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconBadge, ListCard, ListRow, SectionHeading, Text } from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { usePointBalance } from '@/hooks/auth/useSession';
import { useFamily } from '@/hooks/caregivers/useFamily';
import { useRevokedEntryCount } from '@/hooks/caregivers/useRevokedShares';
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
  const { children, isLoaded } = useChildren();
  const { isOwner } = useFamily();
  const pendingCount = useSyncStatus().pendingCount + useRevokedEntryCount();
  const pointBalance = usePointBalance();
  const ownChildren = children.filter(isOwner);
  const ownSharedChildren = ownChildren.filter((child) => child.caregiverIds.length > 0);
  const joinedChildren = children.filter((child) => !isOwner(child));
  const counts = useAccountCounts(
    uid,
    ownChildren.map(({ id }) => id),
  ).data;
  // In a shared log the server's count includes superseded versions, so it would be too high.
  const entryCount = isLoaded && ownSharedChildren.length === 0 ? counts?.entryCount : null;
  const losesEntries = ownChildren.length > 0 || joinedChildren.length === 0 || pendingCount > 0;

  function joinNames(namedChildren: Child[]): string {
    return namedChildren.map(getChildName).join(t('children.nameSeparator'));
  }

  function getCountTitle(name: 'points' | 'entries' | 'orders', count?: number | null): string {
    if (typeof count !== 'number') return t(`settings.deletion.${name}`);
    return t(`settings.deletion.${name}Count`, { count, number: formatNumber(count) });
  }

  return (
    <>
      <Text color="muted">{t('settings.deletion.intro')}</Text>
      {ownChildren.some(({ birthDate }) => birthDate !== null) && (
        <ListCard>
          <ListRow
            leading={<IconBadge name="export-variant" tone="primary" />}
            title={t('settings.deletion.export')}
            detail={t('settings.deletion.exportDetail')}
            onPress={() => router.navigate('/export')}
          />
        </ListCard>
      )}
      <SectionHeading>{t('settings.deletion.lost')}</SectionHeading>
      <ListCard>
        <ListRow
          leading={<IconBadge name="star-outline" tone="points" />}
          title={getCountTitle('points', pointBalance)}
          detail={t('settings.deletion.pointsDetail')}
        />
        {ownChildren.length > 0 && (
          <ListRow
            leading={<IconBadge name="baby-face-outline" tone="breast" />}
            title={t('settings.deletion.childrenCount', { count: ownChildren.length })}
            detail={joinNames(ownChildren)}
          />
        )}
        {losesEntries && (
          <ListRow
            leading={<IconBadge name="notebook-outline" tone="sleep" />}
            title={getCountTitle('entries', entryCount)}
            detail={
              pendingCount > 0
                ? t('settings.deletion.unsynced', { count: pendingCount })
                : t('settings.deletion.entriesDetail')
            }
          />
        )}
        {ownSharedChildren.length > 0 && (
          <ListRow
            leading={<IconBadge name="account-multiple-outline" tone="milk" />}
            title={t('settings.deletion.caregivers')}
            detail={t('settings.deletion.caregiversDetail', {
              names: joinNames(ownSharedChildren),
            })}
          />
        )}
        <ListRow
          leading={<IconBadge name="account-outline" tone="primary" />}
          title={t('settings.deletion.profile')}
          detail={t('settings.deletion.profileDetail')}
        />
      </ListCard>
      <SectionHeading>{t('settings.deletion.kept')}</SectionHeading>
      <ListCard>
        {joinedChildren.length > 0 && (
          <ListRow
            leading={<IconBadge name="notebook-outline" tone="sleep" />}
            title={t('settings.deletion.sharedEntries', { names: joinNames(joinedChildren) })}
            detail={t('settings.deletion.sharedEntriesDetail')}
          />
        )}
        {counts?.orderCount !== 0 && (
          <ListRow
            leading={<IconBadge name="package-variant-closed" tone="milk" />}
            title={getCountTitle('orders', counts?.orderCount)}
            detail={t('settings.deletion.ordersDetail')}
          />
        )}
        <ListRow
          leading={<IconBadge name="chat-outline" tone="primary" />}
          title={t('settings.deletion.messages')}
          detail={t('settings.deletion.messagesDetail')}
        />
        <ListRow
          leading={<IconBadge name="file-document-outline" tone="bath" />}
          title={t('settings.deletion.record')}
          detail={t('settings.deletion.recordDetail')}
        />
      </ListCard>
    </>
  );
}
