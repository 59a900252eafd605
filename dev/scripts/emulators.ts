import { mkdir, mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

import { PROJECT_ID, TEST_PORTS, type EmulatorPorts } from '../emulatorConfig';
import {
  addCleanupTask,
  BUILD_DIRECTORY,
  isResponding,
  runCommand,
  startProcess,
  waitUntilReady,
} from './processes';

const START_TIMEOUT_MS = 240_000;

const backendsSchema = z.object({
  backends: z.array(
    z.object({
      functionTriggers: z.array(
        z.object({
          name: z.string(),
          region: z.string(),
          labels: z.record(z.string(), z.string()).optional(),
        }),
      ),
    }),
  ),
});

function getUrl(port: number, pathname = '/') {
  return `http://127.0.0.1:${port}${pathname}`;
}

async function listFunctions(ports: EmulatorPorts) {
  const response = await fetch(getUrl(ports.functions, '/backends'));
  const { backends } = backendsSchema.parse(await response.json());
  return backends.flatMap((backend) => backend.functionTriggers);
}

async function areEmulatorsRunning(ports: EmulatorPorts): Promise<boolean> {
  const urls = [getUrl(ports.auth), getUrl(ports.firestore), getUrl(ports.functions, '/backends')];
  return (await Promise.all(urls.map(isResponding))).every(Boolean);
}

/** Points firebase-admin, here and in child processes, at the emulators, and matches production. */
async function configureEmulators(ports: EmulatorPorts) {
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
  });
  const response = await fetch(getUrl(ports.auth, `/emulator/v1/projects/${PROJECT_ID}/config`), {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
  if (!response.ok) {
    throw new Error(`Enabling e-mail enumeration protection failed with status=${response.status}`);
  }
}

export function buildFunctions() {
  return runCommand('npm', ['run', '--silent', 'build:functions']);
}

interface EmulatorOptions {
  configFile: string;
  ports: EmulatorPorts;
  /** Imported at the start, if it exists, and overwritten at exit. */
  dataDirectory?: string;
}

/** Builds the functions and starts emulators that end with the script. Returns their log's path. */
export async function startEmulators({ configFile, ports, dataDirectory }: EmulatorOptions) {
  await buildFunctions();
  console.log(`Starting the Firebase emulators (${configFile})...`);

  // The CLI finds its hub through a file in TMPDIR named after the project. With a shared TMPDIR,
  // a test run would redirect the export of `npm run dev` to the test emulators.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'dakko-'));
  addCleanupTask(() => rm(temporaryDirectory, { recursive: true, force: true }));

  await mkdir(BUILD_DIRECTORY, { recursive: true });
  const logPath = path.join(BUILD_DIRECTORY, `${path.basename(configFile, '.json')}.log`);
  const logFile = await open(logPath, 'w');
  const emulators = await startProcess(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configFile}`,
      ...(dataDirectory ? [`--import=${dataDirectory}`, `--export-on-exit=${dataDirectory}`] : []),
    ],
    {
      // Its own process group keeps Ctrl-C from reaching it: a second signal skips the export.
      detached: true,
      stdio: ['ignore', logFile.fd, logFile.fd],
      env: { ...process.env, TMPDIR: temporaryDirectory, FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
    },
  ).finally(() => logFile.close());
  addCleanupTask(async () => console.log('Stopping the emulators...'));

  const readLog = () => readFile(logPath, 'utf8');
  const isReady = async () => (await readLog()).includes('All emulators ready');
  const hasStarted = await waitUntilReady(emulators, isReady, START_TIMEOUT_MS);
  // The CLI reports readiness even when the functions' bundle fails to load.
  if (!hasStarted || (await listFunctions(ports)).length === 0) {
    throw new Error(`The emulators did not start. ${logPath}:\n${await readLog()}`);
  }
  await configureEmulators(ports);
  return { logPath };
}

/** Reuses the emulators on the test ports, or starts a set that ends with the script. */
export async function ensureTestEmulators(): Promise<{ isReused: boolean }> {
  const isReused = await areEmulatorsRunning(TEST_PORTS);
  if (isReused) {
    await configureEmulators(TEST_PORTS);
  } else {
    await startEmulators({ configFile: 'firebase.test.json', ports: TEST_PORTS });
  }
  return { isReused };
}

/** Starts each callable's worker, which takes seconds, with a request that the callable refuses. */
export async function warmCallables(ports: EmulatorPorts) {
  const callables = (await listFunctions(ports)).filter(
    ({ labels }) => labels?.['deployment-callable'] === 'true',
  );
  await Promise.all(
    callables.map(({ name, region }) =>
      fetch(getUrl(ports.functions, `/${PROJECT_ID}/${region}/${name}`), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: null }),
      }),
    ),
  );
}
