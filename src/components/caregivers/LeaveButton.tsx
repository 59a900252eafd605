import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice } from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import type { LeaveAction } from '@/hooks/caregivers/useCaregiverActions';
import { useFamily } from '@/hooks/caregivers/useFamily';
import { useChildText } from '@/hooks/children/useChildText';
import { useFeedingTimers } from '@/hooks/timer/useFeedingTimers';

export function LeaveButton({ child, leave }: { child: Child; leave: LeaveAction }) {
  const { t } = useTranslation();
  const { getChildName } = useChildText();
  const { getOwnerNickname } = useFamily();
  const hasFeedingTimer = child.id in useFeedingTimers();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        icon="exit-to-app"
        marginTop="2"
        label={t('caregivers.leave.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('caregivers.leave.title')}
          message={t('caregivers.leave.message', {
            name: getChildName(child),
            nickname: getOwnerNickname(child),
          })}
          confirmLabel={t('caregivers.leave.confirm')}
          isBusy={leave.isBusy}
          errorMessage={leave.failureText}
          onConfirm={leave.run}
          onClose={() => {
            setIsConfirming(false);
            leave.clearFailure();
          }}
        >
          {hasFeedingTimer && (
            <Notice tone="points" icon="timer-outline" title={t('caregivers.leave.runningFeed')} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
