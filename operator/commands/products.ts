import type { Command } from 'commander';

import { productSchema } from '../../src/domain/points/schemas';
import {
  addCatalogImportOptions,
  type CatalogCollection,
  type CatalogImportOptions,
  importItems,
  printItems,
  withdrawItem,
} from '../catalog/collection';
import { productRowSchema } from '../catalog/rows';
import { addCommand, type OperatorContext } from '../context';
import { readTable } from '../tables/readTable';

const PRODUCTS: CatalogCollection = {
  name: 'products',
  initialFields: [],
  getWithdrawalFields: () => ({}),
};

async function importProducts(
  context: OperatorContext,
  filePath: string,
  options: CatalogImportOptions,
) {
  const products = await readTable(filePath, options.encoding, {
    schema: productRowSchema,
    keyColumn: 'id',
  });
  await importItems(context, PRODUCTS, products, options);
}

function printProducts(context: OperatorContext) {
  return printItems(context, PRODUCTS, productSchema, () => 'active', {
    category: ({ category }) => category,
    size: ({ size }) => size,
    pieceCount: ({ pieceCount }) => pieceCount,
    weightKg: ({ minWeightKg, maxWeightKg }) => `${minWeightKg}-${maxWeightKg}`,
    name: ({ name }) => name,
  });
}

export function addProductCommands(program: Command, context: OperatorContext): void {
  const group = addCommand(program, 'products', 'the packs that carry serials', 'products list');
  addCatalogImportOptions(
    addCommand(
      group,
      'import <file>',
      'create or update products from a CSV file',
      'products import products.csv --dry-run',
    ),
  ).action((filePath: string, options: CatalogImportOptions) =>
    importProducts(context, filePath, options),
  );
  addCommand(group, 'list', 'list every product', 'products list').action(() =>
    printProducts(context),
  );
  addCommand(
    group,
    'withdraw <id>',
    'stop recommending a product; its serials still earn points',
    'products withdraw tape-m',
  ).action((id: string) => withdrawItem(context, PRODUCTS, id));
}
