import type { Command } from 'commander';
import type { DocumentData, DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { parseDocument, readDocuments } from '../../functions/src/shared/documents';
import type { Cell } from '../../src/domain/transfer/csv';
import { type OperatorContext, OperatorError } from '../context';
import { addImportOptions, parseArgument, writeInBatches } from '../tables/importCommand';
import type { ImportOptions } from '../tables/readTable';
import { formatRow } from '../tables/writeTable';
import { idCell } from './cells';

const PAGE_SIZE = 200;

export interface CatalogCollection {
  name: 'products' | 'prizes' | 'content';
  /** Fields that an import sets only on a new item. */
  initialFields: string[];
  /** The fields that take an item out of the app. An import leaves them on a withdrawn item. */
  getWithdrawalFields(now: number): DocumentData;
}

export interface CatalogImportOptions extends ImportOptions {
  reinstate?: boolean;
}

export function addCatalogImportOptions(command: Command): Command {
  return addImportOptions(command).option(
    '--reinstate',
    'undo the withdrawal of the imported items',
  );
}

export function isWithdrawn(snapshot: DocumentSnapshot): boolean {
  return snapshot.get('isWithdrawn') === true;
}

function omitFields(fields: DocumentData, names: string[]): DocumentData {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => !names.includes(name)));
}

/** Creates the new items and updates the others. */
export async function importItems(
  context: OperatorContext,
  collection: CatalogCollection,
  items: ({ id: string } & DocumentData)[],
  { dryRun, reinstate }: CatalogImportOptions,
): Promise<void> {
  const withdrawalFields = Object.keys(collection.getWithdrawalFields(context.getNow()));
  const counts = { created: 0, updated: 0, withdrawn: 0 };

  await writeInBatches(context, collection.name, items, async (batch, batchItems, firestore) => {
    const refs = batchItems.map(({ id }) => firestore.doc(`${collection.name}/${id}`));
    for (const [index, snapshot] of (await firestore.getAll(...refs)).entries()) {
      const staysWithdrawn = isWithdrawn(snapshot) && !reinstate;
      counts[snapshot.exists ? 'updated' : 'created'] += 1;
      if (staysWithdrawn) counts.withdrawn += 1;
      if (dryRun) continue;

      const fields = omitFields(
        { ...batchItems[index], ...(reinstate && { isWithdrawn: false }) },
        [
          'id',
          ...(snapshot.exists ? collection.initialFields : []),
          ...(staysWithdrawn ? withdrawalFields : []),
        ],
      );
      if (snapshot.exists) batch.update(snapshot.ref, fields);
      else batch.create(snapshot.ref, fields);
    }
  });

  const summary = `${collection.name}: ${counts.created} created, ${counts.updated} updated`;
  context.print(dryRun ? `${summary} (dry run: nothing was written)` : summary);
  if (counts.updated > 0 && collection.initialFields.length > 0) {
    context.print(`Existing items keep their ${collection.initialFields.join(', ')}.`);
  }
  if (counts.withdrawn > 0) {
    context.print(`Still withdrawn: ${counts.withdrawn}. Add --reinstate to undo that.`);
  }
}

export async function fetchItem(
  context: OperatorContext,
  { name }: CatalogCollection,
  idText: string,
): Promise<DocumentSnapshot> {
  const id = parseArgument('id', idText, idCell);
  const snapshot = await context.getFirestore().doc(`${name}/${id}`).get();
  if (!snapshot.exists) throw new OperatorError(`${name}: id=${id} does not exist`);
  return snapshot;
}

export async function withdrawItem(
  context: OperatorContext,
  collection: CatalogCollection,
  idText: string,
): Promise<void> {
  const { id, ref } = await fetchItem(context, collection, idText);
  await ref.update({ ...collection.getWithdrawalFields(context.getNow()), isWithdrawn: true });
  context.print(`${collection.name}: id=${id} is withdrawn`);
}

/** Prints every item in ID order, with a column for each entry of `columns`. */
export async function printItems<Item>(
  context: OperatorContext,
  { name }: CatalogCollection,
  schema: z.ZodType<Item>,
  getStatus: (item: Item) => string,
  columns: Record<string, (item: Item) => Cell>,
): Promise<void> {
  const firstPageQuery = context.getFirestore().collection(name).limit(PAGE_SIZE);
  context.print(formatRow(['id', 'status', ...Object.keys(columns)]));
  for await (const snapshot of readDocuments(firstPageQuery, PAGE_SIZE)) {
    const item = parseDocument(schema, snapshot);
    const status = isWithdrawn(snapshot) ? 'withdrawn' : getStatus(item);
    const cells = Object.values(columns).map((getCell) => getCell(item));
    context.print(formatRow([snapshot.id, status, ...cells]));
  }
}
