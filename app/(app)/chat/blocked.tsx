import { useTranslation } from 'react-i18next';

import { BlockList } from '@/components/chat/BlockList';
import { MemberGate } from '@/components/navigation/MemberGate';
import { Screen, ScrollBody, StackHeader } from '@/components/ui';

export default function BlockedMembersScreen() {
  const { t } = useTranslation();
  return (
    <MemberGate>
      {(uid) => (
        <Screen header={<StackHeader title={t('chat.blockedMembers')} />}>
          <ScrollBody>
            <BlockList uid={uid} />
          </ScrollBody>
        </Screen>
      )}
    </MemberGate>
  );
}
