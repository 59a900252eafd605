import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import serveHandler from 'serve-handler';

import { BUILD_DIRECTORY, DEV_DIRECTORY, runCommand } from './processes';

/**
 * Exports the dev entry for the test emulators into dev/.build/`name`, and serves it on a free
 * loopback port until the script ends. Returns its URL.
 */
export async function serveWebBuild(name: string): Promise<string> {
  const outputDirectory = path.join(BUILD_DIRECTORY, name);
  console.log('Exporting the web build...');
  await runCommand('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_EMULATOR_SET: 'test' },
  });

  const server = createServer((request, response) =>
    serveHandler(request, response, {
      public: outputDirectory,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
