import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Tappable, Text, TOUCH_TARGET } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';
import { useAction } from '@/hooks/common/useAction';

export function DiscardButton({ timerKey }: { timerKey: string }) {
  const { t } = useTranslation();
  const { feedingTimers } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const discardTimer = useAction(() => feedingTimers.discardTimer(timerKey));

  return (
    <>
      <Tappable
        onPress={() => setIsConfirming(true)}
        minHeight={TOUCH_TARGET}
        alignItems="center"
        justifyContent="center"
      >
        <Text variant="strong" color="muted">
          {t('common.discard')}
        </Text>
      </Tappable>
      {isConfirming && (
        <ConfirmSheet
          title={t('timer.discardTitle')}
          message={t('timer.discardMessage')}
          confirmLabel={t('timer.discardConfirm')}
          cancelLabel={t('timer.keepTiming')}
          isBusy={discardTimer.isBusy}
          errorMessage={discardTimer.failureText}
          onConfirm={discardTimer.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
