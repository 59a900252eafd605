import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, ErrorText, Notice } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';
import { useAction } from '@/hooks/common/useAction';

/** Reports that a stored timer or feed was corrupt, until it is dismissed. */
export function DamagedTimerNotice() {
  const { t } = useTranslation();
  const { feedingTimers } = useRuntime();
  const isDamaged = useStore(feedingTimers.store, (state) => state.isDamaged);
  const dismissal = useAction(feedingTimers.dismissDamageNotice);

  if (!isDamaged) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={t('timer.damagedTitle')}
      message={t('timer.damagedMessage')}
    >
      <Button variant="secondary" label={t('sync.dismiss')} onPress={() => dismissal.run()} />
      <ErrorText message={dismissal.failureText} />
    </Notice>
  );
}
