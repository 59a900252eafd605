import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { createNetworkMonitor } from '../network';
import {
  DEVICE_OWNER,
  getStorageKey,
  ignoreCacheFailure,
  readStoredValue,
  writeStoredValue,
} from '../storage';
import type { PermissionState, Services } from '../types';

const WAS_EXPLAINED_KEY = getStorageKey(DEVICE_OWNER, 'wasPushExplained');

interface PushPermissionState {
  /** Null until the system has answered. */
  permission: PermissionState | null;
  isExplanationOpen: boolean;
}

/** The system's notification permission, and the explanation that precedes its prompt. */
export function createPushPermission(
  { push, storage }: Services,
  network: ReturnType<typeof createNetworkMonitor>,
) {
  const store = createStore<PushPermissionState>(() => ({
    permission: null,
    isExplanationOpen: false,
  }));

  async function applyPermission(answer: Promise<PermissionState>): Promise<void> {
    store.setState({ permission: await answer.catch(() => 'denied' as const) });
  }

  /** Does nothing once the system prompt has been answered. */
  function openExplanation(): void {
    if (store.getState().permission !== 'undetermined') return;
    store.setState({ isExplanationOpen: true });
    writeStoredValue(storage, WAS_EXPLAINED_KEY, true).catch(ignoreCacheFailure);
  }

  async function openExplanationOnce(): Promise<void> {
    const stored = readStoredValue(storage, WAS_EXPLAINED_KEY, z.boolean());
    const wasExplained = await stored.catch(() => false);
    if (!wasExplained) openExplanation();
  }

  function closeExplanation(): void {
    store.setState({ isExplanationOpen: false });
  }

  function requestPermission(): Promise<void> {
    closeExplanation();
    return applyPermission(push.requestPermission());
  }

  /** Reads the permission without asking, now and on each return from the system settings. */
  function start(): () => void {
    void applyPermission(push.getPermission());
    return network.store.subscribe(({ isForeground }, previous) => {
      if (isForeground && !previous.isForeground) void applyPermission(push.getPermission());
    });
  }

  return {
    store,
    start,
    openExplanation,
    openExplanationOnce,
    closeExplanation,
    requestPermission,
  };
}
