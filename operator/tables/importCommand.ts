import type { Command } from 'commander';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { z } from 'zod';

import { splitIntoBatches } from '../../src/domain/transfer/batches';
import { type OperatorContext, OperatorError } from '../context';

const BATCH_SIZE = 500;

/** Adds the options of `ImportOptions`. */
export function addImportOptions(command: Command): Command {
  return command
    .option('--encoding <name>', 'the text encoding, such as shift_jis', 'utf-8')
    .option('--dry-run', 'validate and count, but write nothing');
}

/** Validates a command-line value, with the same schemas as the cells of a file. */
export function parseArgument<Value>(name: string, text: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(text);
  if (!result.success) throw new OperatorError(`${name}: ${z.prettifyError(result.error)}`);
  return result.data;
}

/** Commits `items` one batch at a time, so that memory use does not grow with their number. */
export async function writeInBatches<Item>(
  context: OperatorContext,
  label: string,
  items: readonly Item[],
  addWrites: (batch: WriteBatch, batchItems: Item[], firestore: Firestore) => void | Promise<void>,
): Promise<void> {
  const firestore = context.getFirestore();
  let doneCount = 0;
  for (const batchItems of splitIntoBatches(items, BATCH_SIZE)) {
    const batch = firestore.batch();
    await addWrites(batch, batchItems, firestore);
    await batch.commit();
    doneCount += batchItems.length;
    context.reportProgress(label, doneCount, items.length);
  }
}
