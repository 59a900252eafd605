import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { randomUUID } from 'node:crypto';

import { DEVICE_OWNER, getStorageKey } from '@/services/storage';

import { FIREBASE_OPTIONS, TEST_PORTS } from '../emulatorConfig';

export interface Login {
  email: string;
  password: string;
}

export function signInFromNode(app: FirebaseApp, { email, password }: Login) {
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, `http://127.0.0.1:${TEST_PORTS.auth}`, { disableWarnings: true });
  return signInWithEmailAndPassword(auth, email, password);
}

/** Signs in from Node and returns the localStorage items that a sign-in in the page leaves. */
export async function createAuthStorageItems(login: Login) {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  try {
    const { user } = await signInFromNode(app, login);
    return [
      {
        name: `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`,
        value: JSON.stringify(user),
      },
      {
        name: getStorageKey(DEVICE_OWNER, 'session'),
        value: JSON.stringify({ uid: user.uid, profile: null }),
      },
    ];
  } finally {
    await deleteApp(app);
  }
}
