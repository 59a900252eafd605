import { randomUUID } from 'node:crypto';

import { assertFails, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  type DocumentData,
  getFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';

import { TEST_PORTS } from '../../dev/emulatorConfig';
import { EMULATOR_HOST } from './backend';
import { loadRules } from './backendRules';
import { enableListenerRetry } from './listenerRetry';

export function expectAllowed(request: Promise<unknown>) {
  return expect(request).resolves.not.toBeInstanceOf(Error);
}

export async function expectDenied(request: Promise<unknown>) {
  expect(await assertFails(request)).toMatchObject({ code: 'permission-denied' });
}

/** Loads the rules into a project of the test file's own. */
export function connectRules() {
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const clientsByUid = new Map<string | null, ReturnType<typeof createClient>>();
  let environment: RulesTestEnvironment;

  // `withSecurityRulesDisabled` would open a connection for each write.
  const server = getFirestore(initializeApp({ projectId }, projectId));
  connectFirestoreEmulator(server, EMULATOR_HOST, TEST_PORTS.firestore, { mockUserToken: 'owner' });

  // The SDK reads through a listen stream.
  enableListenerRetry();
  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('error');
    environment = await loadRules(projectId);
  });
  afterAll(() => Promise.all([environment.cleanup(), deleteApp(server.app)]));

  function createClient(uid: string | null) {
    const context = uid
      ? environment.authenticatedContext(uid)
      : environment.unauthenticatedContext();
    return context.firestore();
  }

  /** A null `uid` is a guest. */
  function connectAs(uid: string | null) {
    const client = clientsByUid.get(uid) ?? createClient(uid);
    clientsByUid.set(uid, client);
    return client;
  }

  function writeAsServer(path: string, fields: DocumentData) {
    return setDoc(doc(server, path), fields, { merge: true });
  }

  async function createMember(profile: DocumentData = {}) {
    const uid = randomUUID();
    await writeAsServer(`users/${uid}`, { nickname: 'Yuki', ...profile });
    return uid;
  }

  return { connectAs, writeAsServer, createMember };
}
