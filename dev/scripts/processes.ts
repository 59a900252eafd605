import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const BUILD_DIRECTORY = path.join(DEV_DIRECTORY, '.build');

/** Keeps the tools and SDKs from contacting other hosts. */
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

const POLL_INTERVAL_MS = 300;

const cleanupTasks: (() => Promise<unknown>)[] = [];
let isExiting = false;

/** Runs `task` when the script ends for any reason. Tasks run in reverse order of addition. */
export function addCleanupTask(task: () => Promise<unknown>) {
  cleanupTasks.push(task);
}

async function exitAfterCleanup(exitCode: number) {
  // One Ctrl-C arrives several times: from the terminal, npm and tsx.
  if (isExiting) return;
  isExiting = true;
  for (let task = cleanupTasks.pop(); task; task = cleanupTasks.pop()) {
    await task().catch(console.error);
  }
  process.exit(exitCode);
}

/** Runs a script's `main`, then the cleanup tasks, and exits with the code that `main` returns. */
export function runScript(main: () => Promise<number>) {
  Object.assign(process.env, OFFLINE_ENVIRONMENT);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exitAfterCleanup(128 + constants.signals[signal]));
  }
  const handleError = (error: unknown) => {
    if (!isExiting) console.error(error);
    return exitAfterCleanup(1);
  };
  process.on('uncaughtException', handleError);
  main().then(exitAfterCleanup, handleError);
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function waitForExit(child: ChildProcess): Promise<number> {
  if (isRunning(child)) await once(child, 'exit');
  return child.exitCode ?? 1;
}

/** Starts a process that ends with the script. npm puts the project's executables on PATH. */
export async function startProcess(command: string, args: string[], options: SpawnOptions = {}) {
  if (isExiting) throw new Error(`command=${command} was not started: the script is exiting`);
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit', ...options });
  await once(child, 'spawn').catch((cause: unknown) => {
    throw new Error(`Cannot start command=${command}: is it installed and on PATH?`, { cause });
  });
  addCleanupTask(async () => {
    child.kill('SIGTERM');
    await waitForExit(child);
  });
  return child;
}

export async function runCommand(command: string, args: string[], options?: SpawnOptions) {
  const exitCode = await waitForExit(await startProcess(command, args, options));
  if (exitCode !== 0) {
    throw new Error(`"${command} ${args.join(' ')}" failed with exitCode=${exitCode}`);
  }
}

/** Polls `isReady`. Resolves with false if `server` exits or `timeoutMs` passes first. */
export async function waitUntilReady(
  server: ChildProcess,
  isReady: () => Promise<boolean>,
  timeoutMs: number,
): Promise<boolean> {
  const deadline = Date.now() + timeoutMs;
  while (isRunning(server) && Date.now() < deadline) {
    if (await isReady()) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

export function isResponding(url: string): Promise<boolean> {
  return fetch(url, { signal: AbortSignal.timeout(20_000) }).then(
    (response) => response.ok,
    () => false,
  );
}
