import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';

import { TEST_PORTS } from '../../dev/emulatorConfig';
import { EMULATOR_HOST } from './backend';

/** The emulator reloads a changed firestore.rules only for its main project, not for `projectId`. */
export function loadRules(projectId: string) {
  const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
  return initializeTestEnvironment({
    projectId,
    firestore: { host: EMULATOR_HOST, port: TEST_PORTS.firestore, rules },
  });
}
