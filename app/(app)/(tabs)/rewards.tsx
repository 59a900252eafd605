import { useTranslation } from 'react-i18next';

import { useOpenMemberRoute } from '@/components/navigation/MemberGate';
import { PrizeGrid } from '@/components/rewards/PrizeGrid';
import { Chip, Screen, TabHeader } from '@/components/ui';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';

export default function RewardsScreen() {
  const { t } = useTranslation();
  const openMemberRoute = useOpenMemberRoute();
  const isNarrow = useIsNarrowWindow();
  const header = (
    <TabHeader title={t('common.tabs.rewards')}>
      <Chip
        icon={isNarrow ? undefined : 'history'}
        label={t('rewards.history')}
        onPress={() => openMemberRoute('/points')}
      />
      <Chip
        icon={isNarrow ? undefined : 'package-variant-closed'}
        label={t('orders.title')}
        onPress={() => openMemberRoute('/orders')}
      />
    </TabHeader>
  );
  return (
    <Screen isTab header={header}>
      <PrizeGrid />
    </Screen>
  );
}
