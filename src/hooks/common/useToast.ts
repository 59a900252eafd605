import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeProvider';
import { getFailureReason } from '@/services/failures';
import type { Toast } from '@/services/toasts';

export function playHaptic(kind: 'success' | 'error'): void {
  const type =
    kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  // A device without a haptic engine rejects, which changes nothing for the user.
  notificationAsync(type).catch(() => undefined);
}

export function useToast() {
  const { t } = useTranslation();
  const { toasts } = useRuntime();

  return useMemo(
    () => ({
      showSuccess(message: string, action?: Toast['action']): void {
        playHaptic('success');
        toasts.show({ kind: 'success', message, action });
      },
      showFailure(error: unknown): void {
        playHaptic('error');
        toasts.show({ kind: 'error', message: t(`failure.${getFailureReason(error)}`) });
      },
    }),
    [t, toasts],
  );
}
