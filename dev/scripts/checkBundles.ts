import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { FIREBASE_OPTIONS } from '../emulatorConfig';
import { TEST_PASSWORD } from '../seed/samples';
import { ROOT_DIRECTORY, runScript } from './processes';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
/** Source maps give paths from the repository's root. Metro prefixes virtual modules with NUL. */
const PRODUCTION_SOURCE_PATTERN = /^(\/(index\.ts$|app[/?]|src\/|assets\/|node_modules\/)|\0)/;
const DEV_STRINGS = [TEST_PASSWORD, ...Object.values(FIREBASE_OPTIONS)];

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformFilesSchema, android: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()).nonempty() });

function readExportedFile(file: string): Promise<Buffer> {
  return readFile(path.join(EXPORT_DIRECTORY, file));
}

async function readExportedJson(file: string): Promise<unknown> {
  return JSON.parse((await readExportedFile(file)).toString());
}

async function formatTotalSize(files: string[]): Promise<string> {
  const stats = await Promise.all(files.map((file) => stat(path.join(EXPORT_DIRECTORY, file))));
  return `${(stats.reduce((sum, { size }) => sum + size, 0) / 1e6).toFixed(2)} MB`;
}

async function listViolations(bundleFile: string): Promise<string[]> {
  const { sources } = sourceMapSchema.parse(await readExportedJson(`${bundleFile}.map`));
  const bundle = await readExportedFile(bundleFile);
  return [
    ...sources.filter((source) => !PRODUCTION_SOURCE_PATTERN.test(source)),
    ...DEV_STRINGS.filter((text) => bundle.includes(text)),
  ];
}

// Fails if a bundle of `npm run export:native` holds a module or a login that is not for production.
runScript(async () => {
  const { fileMetadata } = metadataSchema.parse(await readExportedJson('metadata.json'));
  let violationCount = 0;
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const assetFiles = [...new Set(assets.map((asset) => asset.path))];
    console.log(
      `${platform}: ${await formatTotalSize([bundle])} of code, ${await formatTotalSize(assetFiles)} of assets`,
    );
    for (const violation of await listViolations(bundle)) {
      console.error(`The bundle for platform=${platform} holds ${violation}`);
      violationCount += 1;
    }
  }
  return violationCount > 0 ? 1 : 0;
});
