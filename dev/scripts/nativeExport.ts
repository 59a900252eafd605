import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { ROOT_DIRECTORY } from './processes';

/** The output of `npm run export:native`. */
export const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformFilesSchema, android: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()).nonempty() });

export function readExportedFile(file: string): Promise<Buffer> {
  return readFile(path.join(EXPORT_DIRECTORY, file));
}

async function readExportedJson(file: string): Promise<unknown> {
  return JSON.parse((await readExportedFile(file)).toString());
}

export async function readFilesByPlatform() {
  return metadataSchema.parse(await readExportedJson('metadata.json')).fileMetadata;
}

/** The paths of the modules in `bundleFile`, from the repository's root. */
export async function listBundleSources(bundleFile: string): Promise<string[]> {
  return sourceMapSchema.parse(await readExportedJson(`${bundleFile}.map`)).sources;
}
