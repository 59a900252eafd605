import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useSyncStatus } from '@/hooks/log/useSyncStatus';
import { useUnreadableCount } from '@/hooks/sync/useSyncAlert';

import { UnreadableNotice } from './UnreadableNotice';

export function SyncSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { care } = useRuntime();
  const isOnline = useIsOnline();
  const { pendingCount, refusedCount, droppedNotice, dismissDroppedNotice } = useSyncStatus();
  const unreadableCount = useUnreadableCount();
  const waitingCount = pendingCount - refusedCount;

  return (
    <Sheet title={t('sync.title')} onClose={onClose}>
      {unreadableCount > 0 && <UnreadableNotice recordCount={unreadableCount} />}
      {droppedNotice && (
        <Notice
          tone="points"
          icon="information-outline"
          title={t('sync.droppedTitle', { count: droppedNotice.entryCount })}
          message={t('sync.droppedMessage', {
            name: droppedNotice.childName || t('children.unnamed'),
          })}
        >
          <Button
            variant="secondary"
            label={t('sync.dismiss')}
            onPress={() => {
              if (pendingCount === 0) onClose();
              dismissDroppedNotice();
            }}
          />
        </Notice>
      )}
      {refusedCount > 0 && (
        <Notice
          tone="danger"
          icon="cloud-alert-outline"
          title={t('sync.refusedTitle', { count: refusedCount })}
          message={t('sync.refusedMessage')}
        />
      )}
      {waitingCount > 0 && (
        <Notice
          tone="milk"
          icon="cloud-upload-outline"
          title={t('sync.pendingTitle', { count: waitingCount })}
          message={t(isOnline ? 'sync.pendingOnline' : 'sync.pendingOffline')}
        />
      )}
      {pendingCount === 0 && !droppedNotice && unreadableCount === 0 && (
        <Notice
          tone="primary"
          icon="cloud-check-outline"
          title={t('sync.syncedTitle')}
          message={t('sync.syncedMessage')}
        />
      )}
      {pendingCount > 0 && (
        <Button
          label={t(isOnline ? 'common.retry' : 'sync.retryOffline')}
          isDisabled={!isOnline}
          onPress={care.retrySync}
        />
      )}
    </Sheet>
  );
}
