import { deleteApp, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { initializeFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/region';
import type { FirebaseHandles } from '@/services/types';

import { connectEmulators } from '../../../dev/connectEmulators';
import { FIREBASE_OPTIONS, TEST_PORTS } from '../../../dev/emulatorConfig';
import type { Device } from './device';
import { APP_HOST } from './network';

// Firestore warns about interrupted streams, and these tests go offline and kill the app on purpose.
setLogLevel('error');

export function connectFirebase(device: Device): FirebaseHandles {
  // Auth stores its user under the app's name, so the name must be the same after a restart.
  const app = initializeApp(FIREBASE_OPTIONS, device.id);
  const firebase = {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(device.storage) }),
    // Streamed responses stall under xhr2.
    firestore: initializeFirestore(app, { experimentalForceLongPolling: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  connectEmulators(firebase, APP_HOST, TEST_PORTS);
  return firebase;
}

/** Also terminates Firestore and cancels pending callables. */
export function disconnectFirebase({ auth }: FirebaseHandles): Promise<void> {
  return deleteApp(auth.app);
}
