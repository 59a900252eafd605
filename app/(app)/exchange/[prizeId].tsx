import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/navigation/MemberGate';
import { ExchangeForm } from '@/components/rewards/ExchangeForm';
import { PrizeLoader } from '@/components/rewards/PrizeLoader';
import { Screen, StackHeader } from '@/components/ui';

export default function ExchangeScreen() {
  const { t } = useTranslation();
  const { prizeId } = useLocalSearchParams<{ prizeId: string }>();
  return (
    <MemberGate>
      {(uid) => (
        <PrizeLoader prizeId={prizeId}>
          {(prize) => (
            <Screen header={<StackHeader title={t('rewards.exchangeTitle')} />}>
              <ExchangeForm uid={uid} prize={prize} />
            </Screen>
          )}
        </PrizeLoader>
      )}
    </MemberGate>
  );
}
