import { onAuthStateChanged } from 'firebase/auth';
import { doc, type DocumentSnapshot, onSnapshot } from 'firebase/firestore';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { type Profile, profileSchema } from '@/domain/accounts/schemas';

import {
  DEVICE_OWNER,
  getStorageKey,
  ignoreCacheFailure,
  readStoredValue,
  writeStoredValue,
} from './storage';
import type { Services } from './types';

const STORAGE_KEY = getStorageKey(DEVICE_OWNER, 'session');

const storedSessionSchema = z.object({
  uid: z.string().nullable(),
  profile: profileSchema.nullable(),
});

export interface SessionState {
  /** Null for a guest. */
  uid: string | null;
  /** Null until the first load on this device. */
  profile: Profile | null;
  /** True once the server has confirmed that `users/{uid}` does not exist. */
  isProfileMissing: boolean;
}

/**
 * Who is signed in, with the live profile. The last known state is restored from storage first,
 * because Firebase Auth needs up to 30 seconds to restore its user on a stalled network.
 */
export function createSession({ firebase, storage }: Services) {
  const store = createStore<SessionState>(() => ({
    uid: null,
    profile: null,
    isProfileMissing: false,
  }));

  async function restore(): Promise<void> {
    const stored = await readStoredValue(storage, STORAGE_KEY, storedSessionSchema);
    if (stored) store.setState(stored);
  }

  function update(changes: Partial<SessionState>): void {
    store.setState(changes);
    const { uid, profile } = store.getState();
    writeStoredValue(storage, STORAGE_KEY, { uid, profile }).catch(ignoreCacheFailure);
  }

  function applyProfileSnapshot(snapshot: DocumentSnapshot): void {
    if (snapshot.metadata.fromCache || snapshot.id !== store.getState().uid) return;
    if (!snapshot.exists()) return update({ profile: null, isProfileMissing: true });
    const profile = profileSchema.safeParse({ ...snapshot.data(), id: snapshot.id }).data;
    if (profile) update({ profile, isProfileMissing: false });
  }

  function start(): () => void {
    let unsubscribeProfile: (() => void) | undefined;
    const unsubscribeAuth = onAuthStateChanged(firebase.auth, (user) => {
      unsubscribeProfile?.();
      const uid = user?.uid ?? null;
      if (uid !== store.getState().uid) update({ uid, profile: null, isProfileMissing: false });
      if (uid === null) return;
      unsubscribeProfile = onSnapshot(
        doc(firebase.firestore, 'users', uid),
        { includeMetadataChanges: true },
        applyProfileSnapshot,
        ignoreCacheFailure,
      );
    });
    return () => {
      unsubscribeAuth();
      unsubscribeProfile?.();
    };
  }

  /** Call after `completeSignUp`, whose profile reaches the listener a moment later. */
  function markProfileCreated(): void {
    store.setState({ isProfileMissing: false });
  }

  return { store, restore, start, markProfileCreated };
}
