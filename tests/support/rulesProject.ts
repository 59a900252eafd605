import { randomUUID } from 'node:crypto';

import { assertFails, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { type DocumentData, setLogLevel } from 'firebase/firestore';

import { loadRules } from './backendRules';

export function expectAllowed(request: Promise<unknown>) {
  return expect(request).resolves.not.toBeInstanceOf(Error);
}

export async function expectDenied(request: Promise<unknown>) {
  expect(await assertFails(request)).toMatchObject({ code: 'permission-denied' });
}

/** Loads the rules into a project of the test file's own. */
export function connectRules() {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('error');
    environment = await loadRules(`demo-rules-${randomUUID().slice(0, 8)}`);
  });
  afterAll(() => environment.cleanup());

  /** A null `uid` is a guest. */
  function connectAs(uid: string | null) {
    const context = uid
      ? environment.authenticatedContext(uid)
      : environment.unauthenticatedContext();
    return context.firestore();
  }

  function writeAsServer(path: string, fields: DocumentData) {
    return environment.withSecurityRulesDisabled((context) =>
      context.firestore().doc(path).set(fields, { merge: true }),
    );
  }

  async function createMember(profile: DocumentData = {}) {
    const uid = randomUUID();
    await writeAsServer(`users/${uid}`, { nickname: 'Yuki', ...profile });
    return uid;
  }

  return { connectAs, writeAsServer, createMember };
}
