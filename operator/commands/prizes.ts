import type { Command } from 'commander';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseDocument } from '../../functions/src/shared/documents';
import { isPrizeActive } from '../../src/domain/rewards/prizes';
import { type Prize, prizeSchema } from '../../src/domain/rewards/schemas';
import { addCalendarDays, getJapanDate } from '../../src/domain/time/calendar';
import {
  addCatalogImportOptions,
  type CatalogCollection,
  type CatalogImportOptions,
  fetchItem,
  importItems,
  printItems,
  withdrawItem,
} from '../catalog/collection';
import { prizeRowSchema } from '../catalog/rows';
import { addCommand, type OperatorContext } from '../context';
import { integerCell } from '../tables/cells';
import { parseArgument } from '../tables/importCommand';
import { readTable } from '../tables/readTable';

const MAX_RESTOCK_COUNT = 1_000_000;

const restockCountSchema = integerCell.pipe(z.int().min(1).max(MAX_RESTOCK_COUNT));

const PRIZES: CatalogCollection = {
  name: 'prizes',
  // A rerun would otherwise put back the stock that orders have taken.
  initialFields: ['stock'],
  getWithdrawalFields: (now) => ({ activeTo: addCalendarDays(getJapanDate(now), -1) }),
};

async function importPrizes(
  context: OperatorContext,
  filePath: string,
  options: CatalogImportOptions,
) {
  const prizes = await readTable(filePath, options.encoding, {
    schema: prizeRowSchema,
    keyColumn: 'id',
  });
  await importItems(context, PRIZES, prizes, options);
}

function printPrizes(context: OperatorContext) {
  const today = getJapanDate(context.getNow());
  function getStatus(prize: Prize): string {
    if (isPrizeActive(prize, today)) return 'active';
    return prize.activeTo < today ? 'ended' : 'scheduled';
  }
  return printItems(context, PRIZES, prizeSchema, getStatus, {
    cost: ({ cost }) => cost,
    stock: ({ stock }) => stock,
    activeFrom: ({ activeFrom }) => activeFrom,
    activeTo: ({ activeTo }) => activeTo,
    title: ({ title }) => title,
  });
}

async function restockPrize(context: OperatorContext, idText: string, countText: string) {
  const addedCount = parseArgument('count', countText, restockCountSchema);
  const { ref } = await fetchItem(context, PRIZES, idText);
  await ref.update({ stock: FieldValue.increment(addedCount) });
  const { id, stock } = parseDocument(prizeSchema, await ref.get());
  context.print(`prizes: id=${id} has stock=${stock}`);
}

export function addPrizeCommands(program: Command, context: OperatorContext): void {
  const group = addCommand(program, 'prizes', 'what members order with points', 'prizes list');
  addCatalogImportOptions(
    addCommand(
      group,
      'import <file>',
      'create or update prizes from a CSV file; stock is set only on new prizes',
      'prizes import prizes.csv --dry-run',
    ),
  ).action((filePath: string, options: CatalogImportOptions) =>
    importPrizes(context, filePath, options),
  );
  addCommand(group, 'list', 'list every prize', 'prizes list').action(() => printPrizes(context));
  addCommand(
    group,
    'withdraw <id>',
    'stop offering a prize; its orders remain',
    'prizes withdraw bib',
  ).action((id: string) => withdrawItem(context, PRIZES, id));
  addCommand(
    group,
    'restock <id> <count>',
    'add to the stock of a prize',
    'prizes restock bib 50',
  ).action((id: string, count: string) => restockPrize(context, id, count));
}
