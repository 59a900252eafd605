import { useTranslation } from 'react-i18next';

import { useOpenMemberRoute } from '@/components/navigation/MemberGate';
import { PrizeGrid } from '@/components/rewards/PrizeGrid';
import { Chip, Screen, TabHeader } from '@/components/ui';

export default function RewardsScreen() {
  const { t } = useTranslation();
  const openMemberRoute = useOpenMemberRoute();
  const header = (
    <TabHeader title={t('common.tabs.rewards')}>
      <Chip
        icon="history"
        label={t('rewards.history')}
        onPress={() => openMemberRoute('/points')}
      />
      <Chip
        icon="package-variant-closed"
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
