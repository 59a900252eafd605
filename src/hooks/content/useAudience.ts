import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRuntime } from '@/context/RuntimeProvider';
import { type Audience, audienceSchema, getChildAudience } from '@/domain/content/targeting';
import { useChildren } from '@/hooks/children/useChildren';
import { useToday } from '@/hooks/common/useClock';
import { useToast } from '@/hooks/common/useToast';
import { DEVICE_OWNER, getStorageKey, readStoredValue, writeStoredValue } from '@/services/storage';

const STORAGE_KEY = getStorageKey(DEVICE_OWNER, 'pickedAudience');
const QUERY_KEY = [DEVICE_OWNER, 'pickedAudience'];

/** The age that a guest or a member without a child picked on this device. Null for all ages. */
export function usePickedAudience() {
  const { services, queryClient } = useRuntime();
  const { showFailure } = useToast();
  const { data: pickedAudience = null } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readStoredValue(services.storage, STORAGE_KEY, audienceSchema.nullable()),
    networkMode: 'always',
    staleTime: Infinity,
  });

  function pickAudience(audience: Audience | null): void {
    queryClient.setQueryData(QUERY_KEY, audience);
    writeStoredValue(services.storage, STORAGE_KEY, audience).catch(showFailure);
  }

  return { pickedAudience, pickAudience };
}

/** The selected child's age, or else the picked one. Null when there is neither. */
export function useAudience(): Audience | null {
  const { activeChild } = useChildren();
  const { pickedAudience } = usePickedAudience();
  const today = useToday();
  return useMemo(
    () => (activeChild ? getChildAudience(activeChild, today) : pickedAudience),
    [activeChild, today, pickedAudience],
  );
}
