import { useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';
import type { Profile } from '@/domain/accounts/schemas';
import { isLegacyUser } from '@/services/legacySignIn';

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

/** Whether the component was mounted for a legacy member who had no profile yet. */
export function useIsLegacySignUp(): boolean {
  const { auth } = useRuntime().services.firebase;
  const isProfileMissing = useIsProfileMissing();
  const [isLegacySignUp] = useState(isProfileMissing && isLegacyUser(auth.currentUser));
  return isLegacySignUp;
}
