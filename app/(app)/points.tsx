import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/navigation/MemberGate';
import { PointsHistory } from '@/components/rewards/PointsHistory';
import { Screen, StackHeader } from '@/components/ui';

export default function PointsHistoryScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('points.historyTitle')} />}>
      <MemberGate>{(uid) => <PointsHistory uid={uid} />}</MemberGate>
    </Screen>
  );
}
