import { stat } from 'node:fs/promises';
import path from 'node:path';

import { FIREBASE_OPTIONS } from '../emulatorConfig';
import { TEST_PASSWORD } from '../seed/samples';
import {
  EXPORT_DIRECTORY,
  listBundleSources,
  readExportedFile,
  readFilesByPlatform,
} from './nativeExport';
import { runScript } from './processes';

/** Source maps give paths from the repository's root. The rest are Metro's virtual modules. */
const PRODUCTION_SOURCE_PATTERN =
  /^(\/(index\.ts$|app[/?]|src\/|assets\/|node_modules\/)|\0|__prelude__$)/;
const DEV_STRINGS = [TEST_PASSWORD, ...Object.values(FIREBASE_OPTIONS)];

async function formatTotalSize(files: string[]): Promise<string> {
  const stats = await Promise.all(files.map((file) => stat(path.join(EXPORT_DIRECTORY, file))));
  return `${(stats.reduce((sum, { size }) => sum + size, 0) / 1e6).toFixed(2)} MB`;
}

async function listViolations(bundleFile: string): Promise<string[]> {
  const sources = await listBundleSources(bundleFile);
  const bundle = await readExportedFile(bundleFile);
  return [
    ...sources.filter((source) => !PRODUCTION_SOURCE_PATTERN.test(source)),
    ...DEV_STRINGS.filter((text) => bundle.includes(text)),
  ];
}

// Fails if a bundle of `npm run export:native` holds a module or a login that is not for production.
runScript(async () => {
  let violationCount = 0;
  for (const [platform, { bundle, assets }] of Object.entries(await readFilesByPlatform())) {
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
