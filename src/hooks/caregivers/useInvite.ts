import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeProvider';
import type { Child } from '@/domain/children/schemas';
import { MINUTE_MS } from '@/domain/time/durations';
import { useAction } from '@/hooks/common/useAction';
import { useClockValue } from '@/hooks/common/useClock';
import { useToast } from '@/hooks/common/useToast';
import {
  cancelInvite,
  createInvite,
  type Invite,
  readStoredInvite,
  storeInvite,
} from '@/services/caregivers';

import { useFamily } from './useFamily';

function useStoredInvite({ id: childId, userId: ownerId }: Child) {
  const { services, queryClient } = useRuntime();
  const queryKey = [ownerId, 'caregiverInvite', childId];
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: () => readStoredInvite(services.storage, ownerId, childId),
    networkMode: 'always',
    staleTime: Infinity,
  });

  async function setInvite(invite: Invite | null): Promise<void> {
    await storeInvite(services.storage, ownerId, childId, invite);
    queryClient.setQueryData(queryKey, invite);
  }

  return { invite: data ?? null, isLoading: isPending, setInvite };
}

/** The invite that this device created for the owner's `child`, until it is used or cancelled. */
export function useInvite(child: Child) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useToast();
  const { getNickname } = useFamily();
  const { invite, isLoading, setInvite } = useStoredInvite(child);
  const isExpired = useClockValue(MINUTE_MS, (now) => invite !== null && now >= invite.expiresAt);
  const joinedId = invite && child.caregiverIds.find((id) => !invite.caregiverIds.includes(id));
  const hasLostCaregiver = invite?.caregiverIds.some((id) => !child.caregiverIds.includes(id));

  const onCaregiversChanged = useEffectEvent(() => {
    if (joinedId) {
      showSuccess(t('caregivers.invite.joined', { nickname: getNickname(child, joinedId) }));
    }
    // The server cancels the invite when a caregiver leaves or is removed.
    void setInvite(null);
  });
  useEffect(() => {
    if (joinedId || hasLostCaregiver) onCaregiversChanged();
  }, [joinedId, hasLostCaregiver]);

  const offlineText = t('caregivers.invite.offline');
  const creation = useAction(
    async () => {
      await setInvite(await createInvite(runtime, child));
      if (invite && !isExpired) showSuccess(t('caregivers.invite.replaced'));
    },
    { offlineText },
  );
  const cancellation = useAction(
    async () => {
      await cancelInvite(runtime, child.id);
      await setInvite(null);
      showSuccess(t('caregivers.invite.cancelled'));
    },
    { offlineText },
  );

  return {
    openInvite: isExpired || joinedId || hasLostCaregiver ? null : invite,
    isLoading,
    isExpired,
    creation,
    cancellation,
  };
}

export type InviteState = ReturnType<typeof useInvite>;
