import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { buildFunctions, ensureTestEmulators } from './emulators';
import { ROOT_DIRECTORY, runScript, startProcess, waitForExit } from './processes';
import { serveWebBuild } from './webBuild';

/** Returns the directories of tests/ in which `jestArguments` select a file. */
async function listTestLayers(jestArguments: string[]): Promise<string[]> {
  const { stdout } = await promisify(execFile)('jest', [...jestArguments, '--listTests'], {
    cwd: ROOT_DIRECTORY,
  });
  const testsDirectory = path.join(ROOT_DIRECTORY, 'tests', path.sep);
  return stdout
    .split('\n')
    .filter((line) => line.startsWith(testsDirectory))
    .flatMap((file) => path.relative(testsDirectory, file).split(path.sep, 1));
}

async function prepareEmulators(): Promise<void> {
  const { isReused } = await ensureTestEmulators();
  if (isReused) await buildFunctions();
}

/** Set APP_URL to test against a running Metro server instead of an export. */
async function prepareWebBuild(): Promise<void> {
  process.env.APP_URL ??= await serveWebBuild('test');
}

runScript(async () => {
  const jestArguments = process.argv.slice(2);
  const layers = await listTestLayers(jestArguments);

  await Promise.all([
    layers.some((layer) => layer !== 'unit') && prepareEmulators(),
    layers.includes('browser') && prepareWebBuild(),
  ]);
  return waitForExit(await startProcess('jest', jestArguments));
});
