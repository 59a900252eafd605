import { writeFile } from 'node:fs/promises';

import { type Cell, formatCsv } from '../../src/domain/transfer/csv';
import { OperatorError } from '../context';

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Never replaces a file, because an export such as a batch of serials cannot be made again. */
async function writeNewFile(filePath: string, contents: string): Promise<void> {
  await writeFile(filePath, contents, { flag: 'wx', mode: 0o600 }).catch((error: Error) => {
    throw new OperatorError(`${filePath}: cannot be created (${error.message})`);
  });
}

/**
 * Writes a CSV file for Excel. Unsafe text gets a leading apostrophe, so give a serial, postal code
 * or phone number with hyphens, which keep it text without one.
 */
export function writeTable(filePath: string, columns: string[], rows: Cell[][]): Promise<void> {
  return writeNewFile(filePath, `${BYTE_ORDER_MARK}${formatCsv([columns, ...rows])}`);
}

/** One tab-separated line for a terminal, without the control characters of a member's text. */
export function formatRow(cells: Cell[]): string {
  return cells.map((cell) => String(cell ?? '').replace(/\p{Cc}+/gu, ' ')).join('\t');
}
