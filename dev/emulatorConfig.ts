/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project. */
export const PROJECT_ID = 'demo-dakko';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

/** Must match firebase.json and firebase.lan.json. */
export const DEV_PORTS: EmulatorPorts = { auth: 9099, firestore: 8080, functions: 5001 };

/** Must match firebase.test.json. */
export const TEST_PORTS: EmulatorPorts = { auth: 19099, firestore: 18080, functions: 15001 };

/** The emulators accept any API key. */
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };
