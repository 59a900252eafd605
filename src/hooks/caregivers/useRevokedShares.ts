import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';

export function useRevokedShares() {
  return useStore(useRuntime().care.store, (state) => state.revokedShares);
}

/** The unsynced entries of revoked shares, which exist only on this device. */
export function useRevokedEntryCount(): number {
  return useRevokedShares().flatMap(({ entries }) => entries).length;
}

/** Explains on any screen why a child has disappeared, and possibly another has become active. */
export function useRevocationToast(): void {
  const { t } = useTranslation();
  const { care, toasts } = useRuntime();

  useEffect(
    () =>
      care.onChildRemoved((childId) => {
        if (care.store.getState().revokedShares.some((share) => share.childId === childId)) {
          toasts.show({ kind: 'info', message: t('caregivers.revoked.toast') });
        }
      }),
    [care, toasts, t],
  );
}
