import { readFile, stat } from 'node:fs/promises';
import Papa from 'papaparse';
import type { z } from 'zod';

import { OperatorError } from '../context';

export const MAX_ROW_COUNT = 200_000;
const MAX_FILE_BYTES = 64 * 1024 * 1024;
const MAX_TITLE_ROW_COUNT = 20;
const MAX_PRINTED_ERROR_COUNT = 50;
const DELIMITERS = [',', ';', '\t'];

export interface ImportOptions {
  encoding: string;
  dryRun?: boolean;
}

/** Every line ending becomes `\n`, because a file can mix them. */
export async function readTextFile(filePath: string, encoding: string): Promise<string> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new OperatorError(`${filePath}: no such file`);
  if (stats.size > MAX_FILE_BYTES) {
    throw new OperatorError(
      `${filePath}: size=${stats.size} is over the limit of ${MAX_FILE_BYTES} bytes`,
    );
  }
  const bytes = await readFile(filePath);
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new OperatorError(
      `${filePath}: cannot be read with encoding=${encoding}. For a CSV saved by Japanese Excel, add --encoding shift_jis, and for its Unicode text, --encoding utf-16le`,
    );
  }
}

export function createImportError(source: string, errors: string[]): OperatorError {
  const hiddenCount = errors.length - MAX_PRINTED_ERROR_COUNT;
  const lines = [
    `${source}: nothing was written, because of these errors:`,
    ...errors.slice(0, MAX_PRINTED_ERROR_COUNT),
    ...(hiddenCount > 0 ? [`and ${hiddenCount} more`] : []),
  ];
  return new OperatorError(lines.join('\n  '));
}

/** Stops an import, before anything is written, when `errors` is not empty. */
export function assertNoErrors(source: string, errors: string[]): void {
  if (errors.length > 0) throw createImportError(source, errors);
}

export function parseFields<Schema extends z.ZodType>(schema: Schema, fields: unknown) {
  return schema.safeParse(fields, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
}

/** `Active From`, `active_from` and `activeFrom` name the same column. */
function normalizeHeading(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]/g, '');
}

/** The header is the first row, under any of the delimiters, that names the key column. */
function findHeader(text: string, keyColumn: string) {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text, { delimiter, preview: MAX_TITLE_ROW_COUNT }).data;
    const headingRows = rows.map((cells) => cells.map(normalizeHeading));
    const rowIndex = headingRows.findIndex((cells) => cells.includes(normalizeHeading(keyColumn)));
    const headings = rows[rowIndex];
    if (headings) return { delimiter, rowIndex, headings };
  }
  return null;
}

export interface TableFormat<Schema extends z.ZodObject> {
  /** One field a column. A blank cell is parsed as undefined. */
  schema: Schema;
  /** The column that identifies a row. Its values must be distinct. */
  keyColumn: keyof z.output<Schema> & string;
  /** What must be distinct instead, where the key column alone may repeat. */
  getKey?(value: z.output<Schema>): string;
  /** Accepts further columns, as a file that the CLI exported has. Otherwise one is taken as a typo. */
  allowsOtherColumns?: boolean;
}

function mapColumns(headings: string[], { schema, allowsOtherColumns }: TableFormat<z.ZodObject>) {
  const names = Object.keys(schema.shape);
  const columnNames = headings.map((heading) =>
    names.find((name) => normalizeHeading(name) === normalizeHeading(heading)),
  );
  const errors = headings.flatMap((heading, index) => {
    const name = columnNames[index];
    if (name) return columnNames.indexOf(name) < index ? [`column ${name} appears twice`] : [];
    if (allowsOtherColumns || heading.trim() === '') return [];
    return [`column "${heading}" is not one of: ${names.join(', ')}`];
  });
  for (const name of names) {
    const isMissing =
      !columnNames.includes(name) && !schema.shape[name].safeParse(undefined).success;
    if (isMissing) errors.push(`column ${name} is missing`);
  }
  return { columnNames, errors };
}

/** Reads and validates a whole CSV file. Rejects with the row and column of each error. */
export async function readTable<Schema extends z.ZodObject>(
  filePath: string,
  encoding: string,
  format: TableFormat<Schema>,
): Promise<z.output<Schema>[]> {
  const { schema, keyColumn } = format;
  const text = await readTextFile(filePath, encoding);
  const header = findHeader(text, keyColumn);
  if (!header) throw new OperatorError(`${filePath}: no header row has the column ${keyColumn}`);
  const { columnNames, errors } = mapColumns(header.headings, { ...format, keyColumn });
  assertNoErrors(filePath, errors);

  const parsed = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  const filledRows = parsed.data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ rowNumber, cells }) => rowNumber > header.rowIndex + 1 && cells.some(Boolean));
  if (filledRows.length === 0 || filledRows.length > MAX_ROW_COUNT) {
    throw new OperatorError(
      `${filePath}: rowCount=${filledRows.length} is not from 1 to ${MAX_ROW_COUNT}`,
    );
  }
  for (const { row = 0, message } of parsed.errors) errors.push(`row ${row + 1}: ${message}`);

  const rows: z.output<Schema>[] = [];
  const rowNumbersByKey = new Map<unknown, number>();
  for (const { rowNumber, cells } of filledRows) {
    if (cells.some((cell, index) => cell && !header.headings[index]?.trim())) {
      errors.push(
        `row ${rowNumber}: a cell has no heading. Quote a value that holds "${header.delimiter}"`,
      );
    }
    const fields = columnNames.flatMap((name, index) =>
      name && cells[index] ? [[name, cells[index]]] : [],
    );
    const result = parseFields(schema, Object.fromEntries(fields));
    if (!result.success) {
      for (const { path, message } of result.error.issues) {
        errors.push(`row ${rowNumber}, column ${String(path[0] ?? keyColumn)}: ${message}`);
      }
      continue;
    }
    const key = format.getKey?.(result.data) ?? result.data[keyColumn];
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber)
      errors.push(`row ${rowNumber}, column ${keyColumn}: repeats row ${firstRowNumber}`);
    else rowNumbersByKey.set(key, rowNumber);
    rows.push(result.data);
  }
  assertNoErrors(filePath, errors);
  return rows;
}
