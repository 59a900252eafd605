import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { toString as renderQrCode } from 'qrcode';

import { DEV_PORTS, PROJECT_ID } from '../emulatorConfig';
import { seedEmulators } from '../seed';
import { LEGACY_TEST_LOGINS, TEST_LOGINS, TEST_PASSWORD } from '../seed/samples';
import { startEmulators, warmCallables } from './emulators';
import {
  DEV_DIRECTORY,
  isResponding,
  runScript,
  startProcess,
  waitForExit,
  waitUntilReady,
} from './processes';

const METRO_TIMEOUT_MS = 180_000;
const PRINTED_SERIAL_COUNT = 6;

async function listUnusedSerials(): Promise<string[]> {
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
  const { docs } = await getFirestore(app)
    .collection('serials')
    .where('state', '==', 'unused')
    .limit(PRINTED_SERIAL_COUNT)
    .get();
  return docs.map((serial) => `${serial.id}  ${serial.get('points')} points`);
}

async function printPhoneQrCode(port: string) {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) return;
  const url = `exp://${lanInterface.address}:${port}`;
  console.log(await renderQrCode(url, { type: 'utf8' }));
  printSection('Expo Go', [url]);
}

function printSection(title: string, lines: string[]) {
  console.log(['', title, ...lines.map((line) => `  ${line}`)].join('\n'));
}

runScript(async () => {
  const { values: options } = parseArgs({
    options: {
      localhost: { type: 'boolean', default: false },
      port: { type: 'string', default: '8081' },
    },
  });

  const { logPath } = await startEmulators({
    configFile: options.localhost ? 'firebase.json' : 'firebase.lan.json',
    ports: DEV_PORTS,
    dataDirectory: path.join(DEV_DIRECTORY, '.data'),
  });
  console.log('Seeding the data and warming the functions...');
  process.env.SEED_MAP_PRESENCE = '1';
  await Promise.all([seedEmulators(), warmCallables(DEV_PORTS)]);
  const unusedSerials = await listUnusedSerials();

  const hostOption = options.localhost ? '--localhost' : '--lan';
  // Without a terminal nobody can open React Native DevTools, so Expo need not download them.
  if (!process.stdout.isTTY) process.env.EXPO_UNSTABLE_HEADLESS = '1';
  const metro = await startProcess('expo', ['start', 'dev', hostOption, '--port', options.port]);
  const isMetroReady = () => isResponding(`http://127.0.0.1:${options.port}/status`);

  if (await waitUntilReady(metro, isMetroReady, METRO_TIMEOUT_MS)) {
    // Expo prints the QR code itself, but only to a terminal.
    if (!process.stdout.isTTY && !options.localhost) await printPhoneQrCode(options.port);
    printSection('Browser preview', [`http://localhost:${options.port}`]);
    printSection(
      `Test logins (password: ${TEST_PASSWORD})`,
      TEST_LOGINS.map(({ email, description }) => `${email.padEnd(28)}${description}`),
    );
    printSection(
      'Legacy logins (same password)',
      LEGACY_TEST_LOGINS.map(
        ({ source, memberId, pointBalance }) =>
          `${memberId.padEnd(28)}${source} member, ${pointBalance} points to carry over`,
      ),
    );
    printSection(
      'Unused serials',
      unusedSerials.length > 0 ? unusedSerials : ['None. Stop, then delete dev/.data to reseed.'],
    );
    printSection('Emulator and function log', [logPath]);
    console.log('\nCtrl-C saves the data to dev/.data and stops everything.\n');
  }
  return waitForExit(metro);
});
