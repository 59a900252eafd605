import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/navigation/MemberGate';
import { DeleteAccountButton } from '@/components/settings/DeleteAccountButton';
import { DeletionSummary } from '@/components/settings/DeletionSummary';
import { EmptyState, Screen, ScrollBody, StackHeader } from '@/components/ui';
import { useIsAccountDeleted } from '@/hooks/settings/useAccountDeletion';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();

  if (useIsAccountDeleted()) {
    return (
      <Screen header={null}>
        <ScrollBody>
          <EmptyState
            pose="sleeping"
            title={t('settings.deletion.doneTitle')}
            message={t('settings.deletion.doneMessage')}
            action={{ label: t('settings.deletion.goHome'), onPress: () => router.dismissTo('/') }}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <MemberGate>
      {(uid) => (
        <Screen
          header={<StackHeader title={t('settings.deletion.title')} />}
          footer={<DeleteAccountButton uid={uid} />}
        >
          <ScrollBody>
            <DeletionSummary uid={uid} />
          </ScrollBody>
        </Screen>
      )}
    </MemberGate>
  );
}
