import { SECOND_MS } from '@/domain/time/durations';

import type { createNetworkMonitor } from '../network';
import { updateProfile } from '../profile';
import type { createSession } from '../session';
import { createTaskQueue } from '../tasks';
import type { Services } from '../types';
import type { createPushPermission } from './permission';

const CLEAR_TIMEOUT_MS = 2 * SECOND_MS;

/** Keeps this device's push token in the member's profile. */
export function createPushToken(
  services: Services,
  session: ReturnType<typeof createSession>,
  network: ReturnType<typeof createNetworkMonitor>,
  pushPermission: ReturnType<typeof createPushPermission>,
) {
  let deviceToken: string | null = null;
  /** One save for each sign-in and launch, or two phones would overwrite each other forever. */
  let savedUid: string | null = null;

  /** False once the system has revoked the token, until the next `getToken`. */
  let isTokenLive = true;
  /** Keeps a revocation from overtaking the next member's token. */
  const enqueueTask = createTaskQueue();

  /**
   * A session that ended offline, or by a revoked login, has left the token in its profile. iOS
   * revokes offline too. On Android that fails, and the next change of the network state retries.
   */
  async function revokeToken(): Promise<void> {
    if (!isTokenLive) return;
    await services.push.revokeToken();
    isTokenLive = false;
  }

  function getToken(): Promise<string | null> {
    isTokenLive = true;
    return services.push.getToken();
  }

  async function syncToken(): Promise<void> {
    const { uid, profile } = session.store.getState();
    if (uid !== savedUid) savedUid = null;
    const isGranted = pushPermission.store.getState().permission === 'granted';
    if (!isGranted) return;
    if (uid === null) return enqueueTask(revokeToken);
    if (!profile || savedUid || !network.store.getState().isOnline) return;

    savedUid = profile.id;
    deviceToken = await enqueueTask(getToken);
    if (deviceToken === null || deviceToken === profile.pushToken) return;
    await updateProfile(services, profile.id, { pushToken: deviceToken });
  }

  function start(): () => void {
    // Firestore retries a write that timed out, and the next launch repeats one that was refused.
    const handleChange = () => void syncToken().catch(() => undefined);
    const unsubscribeFunctions = [
      session.store.subscribe(handleChange),
      network.store.subscribe(handleChange),
      pushPermission.store.subscribe(handleChange),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  /** Never rejects, and waits at most `CLEAR_TIMEOUT_MS`: a sign-out must not need the network. */
  async function clearToken(): Promise<void> {
    const { profile } = session.store.getState();
    if (!profile?.pushToken || !network.store.getState().isOnline) return;
    const isOtherDevice = deviceToken !== null && deviceToken !== profile.pushToken;
    if (isOtherDevice) return;

    await new Promise<void>((resolve) => {
      const cancelTimeout = services.clock.scheduleTimeout(resolve, CLEAR_TIMEOUT_MS);
      updateProfile(services, profile.id, { pushToken: null })
        .finally(cancelTimeout)
        .then(resolve, () => resolve());
    });
  }

  return { start, clearToken };
}
