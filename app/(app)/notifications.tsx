import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/navigation/MemberGate';
import { InboxList } from '@/components/notifications/InboxList';
import { Screen, StackHeader } from '@/components/ui';

export default function NotificationsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('notifications.title')} />}>
      <MemberGate>{(uid) => <InboxList uid={uid} />}</MemberGate>
    </Screen>
  );
}
