import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useRuntime } from '@/context/RuntimeProvider';
import { isMessageAllowed, parseAppPath } from '@/domain/notifications/delivery';
import { SECOND_MS } from '@/domain/time/durations';
import { useUid } from '@/hooks/auth/useSession';
import { LEDGER_QUERY_KEY, refreshQueries } from '@/services/queryCache';
import type { PushMessage } from '@/services/types';

const BANNER_DURATION_MS = 8 * SECOND_MS;

export function openMessageTarget(message: PushMessage): void {
  const path = parseAppPath(message.path);
  if (path) router.navigate(path);
}

/** Opens the target of a tapped notification, and returns the message to show as a banner. */
export function usePushMessages() {
  const { services, session, queryClient } = useRuntime();
  const { push, clock } = services;
  const uid = useUid();
  const [banner, setBanner] = useState<{ uid: string; message: PushMessage } | null>(null);

  useEffect(
    () =>
      push.onMessage((message) => {
        const { profile } = session.store.getState();
        if (profile && message.category === 'order') {
          void refreshQueries(queryClient, [profile.id, LEDGER_QUERY_KEY]);
        }
        if (message.wasTapped) return openMessageTarget(message);
        if (profile && isMessageAllowed(message, profile.notifications, clock.getNow())) {
          setBanner({ uid: profile.id, message });
        }
      }),
    [push, clock, session, queryClient],
  );

  useEffect(() => {
    if (banner) return clock.scheduleTimeout(() => setBanner(null), BANNER_DURATION_MS);
  }, [banner, clock]);

  function showMessage(message: PushMessage): void {
    if (uid) setBanner({ uid, message });
  }

  return {
    message: banner?.uid === uid ? banner.message : null,
    showMessage,
    dismiss: () => setBanner(null),
  };
}
