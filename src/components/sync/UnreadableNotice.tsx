import { useTranslation } from 'react-i18next';

import { Button, ErrorText, Notice } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';
import { useAction } from '@/hooks/common/useAction';

/** Reports the corrupt outbox records, which only the member may discard. */
export function UnreadableNotice({ recordCount }: { recordCount: number }) {
  const { t } = useTranslation();
  const discard = useAction(useRuntime().care.discardUnreadable);
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={t('sync.unreadableTitle', { count: recordCount })}
      message={t('sync.unreadableMessage')}
    >
      <Button
        variant="secondary"
        label={t('sync.discardUnreadable')}
        onPress={() => discard.run()}
      />
      <ErrorText message={discard.failureText} />
    </Notice>
  );
}
