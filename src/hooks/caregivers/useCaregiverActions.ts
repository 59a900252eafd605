import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeProvider';
import { useAction } from '@/hooks/common/useAction';
import { playHaptic, useToast } from '@/hooks/common/useToast';
import { acceptInvite, leaveChild, removeCaregiver } from '@/services/caregivers';

export function useAcceptInvite() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useToast();
  return useAction(
    async (code: string) => {
      await acceptInvite(runtime, code);
      showSuccess(t('caregivers.join.done'));
      router.dismissTo('/');
    },
    { offlineText: t('caregivers.join.offline'), onFailure: () => playHaptic('error') },
  );
}

export function useRevokeCaregiver(childId: string, onRevoked: () => void) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useToast();
  return useAction(
    async ({ caregiverId, nickname }: { caregiverId: string; nickname: string }) => {
      await removeCaregiver(runtime, { childId, caregiverId });
      showSuccess(t('caregivers.revoke.done', { nickname }));
      onRevoked();
    },
    { offlineText: t('caregivers.revoke.offline') },
  );
}

/** Sends the child's outbox, and leaves only once it is empty. */
export function useLeaveChild(uid: string, childId: string) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useToast();
  const [step, setStep] = useState<'flushing' | 'leaving' | 'done'>('flushing');
  const action = useAction(
    async () => {
      setStep('flushing');
      await runtime.care.flushChild(childId);
      setStep('leaving');
      await leaveChild(runtime, uid, childId);
      setStep('done');
      showSuccess(t('caregivers.leave.done'));
      router.dismissTo('/');
    },
    { offlineText: t('caregivers.leave.offline') },
  );
  const hasFlushFailed =
    step === 'flushing' && action.failureReason !== null && action.failureReason !== 'offline';

  return {
    ...action,
    hasLeft: step === 'done',
    failureText: hasFlushFailed ? t('caregivers.leave.unsynced') : action.failureText,
  };
}

export type LeaveAction = ReturnType<typeof useLeaveChild>;
