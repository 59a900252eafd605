import type { Command } from 'commander';
import { z } from 'zod';

import { OperatorError } from '../context';
import { addImportOptions, parseArgument } from '../tables/importCommand';
import { type ImportOptions, readTable } from '../tables/readTable';

export interface SelectionOptions extends ImportOptions {
  file?: string;
}

export interface IdColumn {
  name: string;
  schema: z.ZodType<string>;
}

/** Adds the options of `SelectionOptions`. */
export function addSelectionOptions(command: Command, column: IdColumn): Command {
  return addImportOptions(
    command.option('--file <csv>', `read the ${column.name} column instead of arguments`),
  );
}

/** The distinct document IDs that a command names, as arguments or in a CSV file. */
export async function readSelectedIds(
  texts: string[],
  { file, encoding }: SelectionOptions,
  { name, schema }: IdColumn,
): Promise<string[]> {
  if (file && texts.length === 0) {
    const rows = await readTable(file, encoding, {
      schema: z.object({ [name]: schema }),
      keyColumn: name,
      allowsOtherColumns: true,
    });
    return rows.flatMap((row) => Object.values(row));
  }
  if (file || texts.length === 0) {
    throw new OperatorError(`give either ${name} arguments or --file`);
  }
  return [...new Set(texts.map((text) => parseArgument(`${name}=${text}`, text, schema)))];
}
