import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/navigation/MemberGate';
import { OrderList } from '@/components/rewards/OrderList';
import { Screen, StackHeader } from '@/components/ui';

export default function OrdersScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('orders.title')} />}>
      <MemberGate>{(uid) => <OrderList uid={uid} />}</MemberGate>
    </Screen>
  );
}
