import type { Command } from 'commander';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseOptionalDocument } from '../../functions/src/shared/documents';
import { serialSchema } from '../../src/domain/points/schemas';
import { parseSerial } from '../../src/domain/points/serial';
import { instantSchema } from '../../src/domain/time/schemas';
import { addCommand, type OperatorContext, OperatorError } from '../context';
import { changeStates } from '../shipping/changeStates';
import {
  hyphenateSerial,
  type IssueOptions,
  issueSerials,
  MAX_POINTS,
  MAX_SERIAL_COUNT,
  MAX_STICKER_COUNT,
} from '../shipping/issueSerials';
import { addSelectionOptions, readSelectedIds, type SelectionOptions } from '../shipping/selection';
import { parseArgument } from '../tables/importCommand';
import { formatRow } from '../tables/writeTable';

const CODE_COLUMN = {
  name: 'code',
  schema: z
    .string()
    .transform(parseSerial)
    .pipe(z.string('is not 17 digits with a valid check digit')),
};

const timeSchema = instantSchema.transform((instant) => new Date(instant).toISOString()).nullish();
const serialRecordSchema = serialSchema.extend({
  issuedAt: timeSchema,
  usedAt: timeSchema,
  voidedAt: timeSchema,
});

async function lookUpSerial(context: OperatorContext, text: string): Promise<void> {
  const code = parseArgument(`code=${text}`, text, CODE_COLUMN.schema);
  const snapshot = await context.getFirestore().doc(`serials/${code}`).get();
  const serial = parseOptionalDocument(serialRecordSchema.omit({ requestId: true }), snapshot);
  if (!serial) throw new OperatorError(`code=${code} is not issued`);
  for (const [name, value] of Object.entries({ code: hyphenateSerial(code), ...serial })) {
    if (value) context.print(formatRow([name, value]));
  }
}

type VoidOptions = SelectionOptions & { skipUsed?: boolean };

async function voidSerials(context: OperatorContext, texts: string[], options: VoidOptions) {
  const codes = await readSelectedIds(texts, options, CODE_COLUMN);
  await changeStates(
    context,
    codes,
    {
      collectionName: 'serials',
      fromState: 'unused',
      toState: 'void',
      skippedState: options.skipUsed ? 'used' : undefined,
      fields: { voidedAt: Timestamp.fromMillis(context.getNow()) },
    },
    options,
  );
}

export function addSerialCommands(program: Command, context: OperatorContext): void {
  const lookupExample = 'serials lookup 4907-3126-5884-0123-9';
  const serials = addCommand(program, 'serials', 'Issue, look up and void serials', lookupExample);

  addCommand(
    serials,
    'issue',
    'Issue a batch of random serials',
    'serials issue --product tape-m --points 10 --count 240 --output batch.csv --sheet batch.html',
  )
    .requiredOption('--product <id>', 'the product that carries the stickers')
    .requiredOption('--points <number>', `the points of each serial, up to ${MAX_POINTS}`)
    .requiredOption('--count <number>', `the number of serials, up to ${MAX_SERIAL_COUNT}`)
    .requiredOption('--output <csv>', 'the CSV file to create')
    .option('--sheet <html>', `also create an A4 sheet of up to ${MAX_STICKER_COUNT} stickers`)
    .action((options: IssueOptions) => issueSerials(context, options));

  addCommand(serials, 'lookup <code>', "Show a serial's state and use", lookupExample).action(
    (text: string) => lookUpSerial(context, text),
  );

  addSelectionOptions(
    addCommand(serials, 'void [codes...]', 'Void unused serials', 'serials void --file batch.csv'),
    CODE_COLUMN,
  )
    .option('--skip-used', 'leave used serials unchanged instead of refusing them')
    .action((texts: string[], options: VoidOptions) => voidSerials(context, texts, options));
}
