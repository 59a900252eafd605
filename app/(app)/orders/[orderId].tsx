import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/navigation/MemberGate';
import { OrderStatus } from '@/components/rewards/OrderStatus';
import { Screen, ScrollBody, StackHeader } from '@/components/ui';

export default function OrderStatusScreen() {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return (
    <Screen header={<StackHeader title={t('orders.statusTitle')} />}>
      <ScrollBody>
        <MemberGate>{(uid) => <OrderStatus uid={uid} orderId={orderId} />}</MemberGate>
      </ScrollBody>
    </Screen>
  );
}
