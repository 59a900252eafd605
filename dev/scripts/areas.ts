import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Returns the names in the comma-separated `value`, or all of `knownNames` without one. */
export function selectNames(option: string, value: string | undefined, knownNames: string[]) {
  const names = value?.split(',') ?? knownNames;
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`--${option}=${unknownName} is not one of: ${knownNames.join(', ')}`);
  }
  return names;
}

/** Each TypeScript file in `directory` is one area. */
export async function listAreas(directory: string): Promise<string[]> {
  const files = await readdir(directory);
  return files.filter((file) => file.endsWith('.ts')).map((file) => path.basename(file, '.ts'));
}

export function importArea<Module>(directory: string, area: string): Promise<Module> {
  return import(pathToFileURL(path.join(directory, `${area}.ts`)).href);
}
