import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';
import type { Profile } from '@/domain/accounts/schemas';

/** Null for a guest. */
export function useUid(): string | null {
  return useStore(useRuntime().session.store, (state) => state.uid);
}

/** Null for a guest, and for a member until the profile has loaded once on this device. */
export function useProfile(): Profile | null {
  return useStore(useRuntime().session.store, (state) => state.profile);
}

export function usePointBalance(): number | null {
  return useStore(useRuntime().session.store, (state) => state.profile?.pointBalance ?? null);
}

export function useIsProfileMissing(): boolean {
  return useStore(useRuntime().session.store, (state) => state.isProfileMissing);
}
