import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { parseOptionalDocument } from '../../functions/src/shared/documents';
import { idSchema } from '../../src/domain/ids';
import { productSchema } from '../../src/domain/points/schemas';
import { formatSerial } from '../../src/domain/points/serial';
import { type OperatorContext, OperatorError } from '../context';
import { integerCell } from '../tables/cells';
import { parseArgument } from '../tables/importCommand';
import { MAX_ROW_COUNT } from '../tables/readTable';
import { writeTable } from '../tables/writeTable';
import { createSerials } from './createSerials';
import { assertCreatable, createFileAtomically } from './outputFiles';
import { renderStickerSheet } from './stickerSheet';

/** A batch is no longer than a file that `serials void` can read. */
export const MAX_SERIAL_COUNT = MAX_ROW_COUNT;
export const MAX_STICKER_COUNT = 10_000;
export const MAX_POINTS = 10_000;
const BATCH_SIZE = 500;

export interface IssueOptions {
  product: string;
  points: string;
  count: string;
  output: string;
  sheet?: string;
}

/** Excel rounds a number to 15 digits, and hyphens keep the code text. */
export function hyphenateSerial(code: string): string {
  return formatSerial(code).replace(/ /g, '-');
}

function parseBoundedInteger(name: string, text: string, max: number): number {
  const error = `value=${text} is not from 1 to ${max}`;
  return parseArgument(name, text, integerCell.pipe(z.number().min(1, error).max(max, error)));
}

/**
 * Commits every serial before it writes a file. An interrupted run therefore leaves only unused
 * serials whose codes nobody knows, and never a code that cannot be registered.
 */
export async function issueSerials(context: OperatorContext, options: IssueOptions): Promise<void> {
  const { output, sheet } = options;
  const productId = parseArgument('--product', options.product, idSchema);
  const points = parseBoundedInteger('--points', options.points, MAX_POINTS);
  const count = sheet
    ? parseBoundedInteger('--count with --sheet', options.count, MAX_STICKER_COUNT)
    : parseBoundedInteger('--count', options.count, MAX_SERIAL_COUNT);
  if (sheet && path.resolve(sheet) === path.resolve(output)) {
    throw new OperatorError('--sheet and --output name the same file');
  }
  await Promise.all((sheet ? [output, sheet] : [output]).map(assertCreatable));

  const firestore = context.getFirestore();
  const productSnapshot = await firestore.doc(`products/${productId}`).get();
  const product = parseOptionalDocument(productSchema, productSnapshot);
  if (!product) throw new OperatorError(`productId=${productId} is not found`);

  const value = { productId, points, issuedAt: context.getNow() };
  const codes: string[] = [];
  while (codes.length < count) {
    const batchCount = Math.min(BATCH_SIZE, count - codes.length);
    codes.push(...(await createSerials(firestore, batchCount, value)));
    context.reportProgress('Issued', codes.length, count);
  }

  const rows = codes.map((code) => [hyphenateSerial(code), productId, points]);
  await createFileAtomically(output, (partialPath) =>
    writeTable(partialPath, ['code', 'productId', 'points'], rows),
  );
  context.print(`Issued ${count} serials: ${output}`);
  if (!sheet) return;
  await createFileAtomically(sheet, (partialPath) =>
    writeFile(partialPath, renderStickerSheet(codes, product, points), { flag: 'wx', mode: 0o600 }),
  );
  context.print(`Sticker sheet: ${sheet}`);
}
