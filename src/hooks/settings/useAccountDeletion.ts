import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';
import { useAction } from '@/hooks/common/useAction';
import { useCachedQuery } from '@/hooks/common/useCachedQuery';
import {
  accountCountsSchema,
  deleteAccount,
  fetchAccountCounts,
  hasRecentSignIn,
  reauthenticate,
} from '@/services/accountDeletion';

export function useIsAccountDeleted(): boolean {
  return useStore(useRuntime().session.store, (state) => state.isAccountDeleted);
}

export function useAccountCounts(uid: string, ownChildIds: string[]) {
  return useCachedQuery({
    ownerId: uid,
    key: ['accountCounts', ...ownChildIds],
    schema: accountCountsSchema,
    fetchData: (firestore) => fetchAccountCounts(firestore, uid, ownChildIds),
    staleTime: 0,
  });
}

/** `openConfirmation` chooses what the member must confirm with, and `deletion` submits it. */
export function useAccountDeletion(uid: string) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [confirmation, setConfirmation] = useState<'tap' | 'password' | null>(null);
  const offlineText = t('settings.deletion.offline');

  const deletion = useAction(
    async (password: string | null) => {
      if (password !== null) await reauthenticate(runtime, password);
      await deleteAccount(runtime, uid);
    },
    {
      offlineText,
      onFailure(reason) {
        if (reason === 'recentSignInRequired') setConfirmation('password');
      },
    },
  );

  const openConfirmation = useAction(
    async () => {
      deletion.clearFailure();
      setConfirmation((await hasRecentSignIn(runtime.services)) ? 'tap' : 'password');
    },
    { offlineText },
  );

  return {
    confirmation,
    openConfirmation,
    closeConfirmation: () => setConfirmation(null),
    deletion,
  };
}
