import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { TEST_PORTS } from '../../dev/emulatorConfig';
import { connectFirestore } from '../../operator/connection';
import { runOperator } from '../../operator/program';
import { connectBackend, EMULATOR_HOST } from './backend';
import { loadRules } from './backendRules';

/** The CLI, the factories and a temporary directory, on an emulator project of their own. */
export function connectOperator() {
  const project = `demo-operator-${randomUUID().slice(0, 8)}`;
  const emulator = `${EMULATOR_HOST}:${TEST_PORTS.firestore}`;
  const firestore = connectFirestore({ project, emulator });
  const directory = mkdtempSync(path.join(tmpdir(), 'dakko-operator-'));
  beforeAll(() => loadRules(project));
  afterAll(async () => {
    rmSync(directory, { recursive: true });
    await firestore.terminate();
  });

  async function runCommand(...commandLine: string[]) {
    const result = { exitCode: 0, output: '', errorOutput: '' };
    result.exitCode = await runOperator(
      ['--project', project, '--emulator', emulator, ...commandLine],
      {
        writeOutput: (text) => (result.output += text),
        writeError: (text) => (result.errorOutput += text),
        getNow: Date.now,
      },
    );
    return result;
  }

  const createPath = (extension = 'csv') => path.join(directory, `${randomUUID()}.${extension}`);

  function writeInputFile(contents: string | Uint8Array, extension = 'csv'): string {
    const filePath = createPath(extension);
    writeFileSync(filePath, contents);
    return filePath;
  }

  return { ...connectBackend(project), firestore, runCommand, createPath, writeInputFile };
}
