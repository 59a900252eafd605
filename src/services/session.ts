import { onAuthStateChanged, signOut } from 'firebase/auth';
import { doc, type DocumentSnapshot, onSnapshot, runTransaction } from 'firebase/firestore';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { type Profile, profileSchema } from '@/domain/accounts/schemas';

import { getOutboxKeyPrefix } from './care/careContext';
import { tryParseDocument } from './documents';
import {
  DEVICE_OWNER,
  getStorageKey,
  ignoreCacheFailure,
  listStorageKeys,
  readStoredValue,
  writeStoredValue,
} from './storage';
import { keepRunning } from './tasks';
import { applyNetworkTimeout } from './timeout';
import { getTimerStateKey } from './timerStorage';
import type { Services } from './types';

const STORAGE_KEY = getStorageKey(DEVICE_OWNER, 'session');

const storedSessionSchema = z.object({
  uid: z.string(),
  profile: profileSchema.nullable().catch(null),
});

export interface SessionState {
  /** Null for a guest. */
  uid: string | null;
  /** Null until the first load on this device. */
  profile: Profile | null;
  /** True once the server has confirmed that `users/{uid}` does not exist. */
  isProfileMissing: boolean;
  /** True from the deletion of the member's account until the next sign-in or restart. */
  isAccountDeleted: boolean;
}

/**
 * Who is signed in, with the live profile. The last known state is restored from storage first,
 * because Firebase Auth needs up to 30 seconds to restore its user on a stalled network.
 */
export function createSession({ firebase, storage, clock }: Services) {
  const store = createStore<SessionState>(() => ({
    uid: null,
    profile: null,
    isProfileMissing: false,
    isAccountDeleted: false,
  }));

  /** From a sign-up until the listener has seen the new profile. Its "missing" is stale then. */
  let isListenerBehind = false;

  async function restore(): Promise<void> {
    const stored = await readStoredValue(storage, STORAGE_KEY, storedSessionSchema);
    if (stored) store.setState(stored);
  }

  function update(changes: Partial<SessionState>): void {
    store.setState(changes);
    const { uid, profile } = store.getState();
    // A removal succeeds on a full storage too, so a restart cannot bring a session back.
    const write =
      uid === null
        ? storage.removeItem(STORAGE_KEY)
        : writeStoredValue(storage, STORAGE_KEY, { uid, profile });
    write.catch(ignoreCacheFailure);
  }

  async function removeStoredData(uid: string, { keepsUnsynced }: { keepsUnsynced: boolean }) {
    const keys = await listStorageKeys(storage, getStorageKey(uid, ''));
    const isUnsynced = (key: string) =>
      key.startsWith(getOutboxKeyPrefix(uid)) || key === getTimerStateKey(uid);
    await storage.multiRemove(keepsUnsynced ? keys.filter((key) => !isUnsynced(key)) : keys);
  }

  /** Signs out and removes all of the member's data, unsent changes included. Idempotent. */
  async function endAfterDeletion(uid: string): Promise<void> {
    if (uid === store.getState().uid) {
      update({ uid: null, profile: null, isProfileMissing: false, isAccountDeleted: true });
      await signOut(firebase.auth);
    }
    await removeStoredData(uid, { keepsUnsynced: false });
  }

  /** Only an account deletion removes a profile. One that this device never saw can be new. */
  async function handleMissingProfile(uid: string): Promise<void> {
    if (store.getState().profile) return endAfterDeletion(uid);
    update({ isProfileMissing: true });
    // Firebase Auth signs out when a reload finds the user disabled or deleted.
    await firebase.auth.currentUser?.reload();
  }

  function applyUid(uid: string | null): void {
    const previousUid = store.getState().uid;
    if (uid === previousUid) return;
    isListenerBehind = false;
    update({ uid, profile: null, isProfileMissing: false, isAccountDeleted: false });
    // Auth ends a session after a deletion and a password reset alike, so unsynced data stays.
    if (previousUid)
      removeStoredData(previousUid, { keepsUnsynced: true }).catch(ignoreCacheFailure);
  }

  function applyProfile(snapshot: DocumentSnapshot): void {
    const profile = tryParseDocument(snapshot, profileSchema);
    if (profile) update({ profile, isProfileMissing: false });
  }

  function applyProfileSnapshot(snapshot: DocumentSnapshot): void {
    if (snapshot.metadata.fromCache || snapshot.id !== store.getState().uid) return;
    if (snapshot.exists()) {
      isListenerBehind = false;
      applyProfile(snapshot);
    } else if (!isListenerBehind) {
      handleMissingProfile(snapshot.id).catch(ignoreCacheFailure);
    }
  }

  /** Returns the function that stops the listener, which restarts after an error. */
  function watchProfile(uid: string): () => void {
    return keepRunning(clock, (onError) => ({
      stop: onSnapshot(
        doc(firebase.firestore, 'users', uid),
        { includeMetadataChanges: true },
        applyProfileSnapshot,
        onError,
      ),
    })).stop;
  }

  function start(): () => void {
    let unsubscribeProfile: (() => void) | undefined;
    const unsubscribeAuth = onAuthStateChanged(firebase.auth, (user) => {
      unsubscribeProfile?.();
      const uid = user?.uid ?? null;
      applyUid(uid);
      if (uid !== null) unsubscribeProfile = watchProfile(uid);
    });
    return () => {
      unsubscribeAuth();
      unsubscribeProfile?.();
    };
  }

  /** Call after `completeSignUp`, so that Home has the profile before the listener reports it. */
  async function loadCreatedProfile(): Promise<void> {
    const { uid, profile } = store.getState();
    if (uid === null || profile) return;
    isListenerBehind = true;
    // A plain read would share the listener's stale result.
    const reference = doc(firebase.firestore, 'users', uid);
    const read = runTransaction(firebase.firestore, (transaction) => transaction.get(reference), {
      maxAttempts: 1,
    });
    // After a failed read, the listener delivers the profile later.
    const snapshot = await applyNetworkTimeout(clock, read).catch(() => null);
    if (snapshot && isListenerBehind) applyProfile(snapshot);
    store.setState({ isProfileMissing: false });
  }

  return { store, restore, start, loadCreatedProfile, removeStoredData, endAfterDeletion };
}
