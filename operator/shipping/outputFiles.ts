import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { access, constants, rename } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError } from '../context';

/** Lets a long job fail at its start, rather than when it has something to write. */
export async function assertCreatable(filePath: string): Promise<void> {
  if (existsSync(filePath)) throw new OperatorError(`${filePath}: exists already`);
  await access(`${path.dirname(filePath)}${path.sep}`, constants.W_OK).catch((error: Error) => {
    throw new OperatorError(`${filePath}: cannot be created (${error.message})`);
  });
}

/** `filePath` appears only once it is complete, so that a truncated file never goes to print. */
export async function createFileAtomically(
  filePath: string,
  writeContents: (partialPath: string) => Promise<void>,
): Promise<void> {
  const partialPath = `${filePath}.${randomUUID().slice(0, 8)}.partial`;
  await writeContents(partialPath);
  if (existsSync(filePath)) {
    throw new OperatorError(`${filePath}: was created during the run. See ${partialPath} instead`);
  }
  await rename(partialPath, filePath);
}
