import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';
import { z } from 'zod';

import { entryTypeSchema, logEntrySchema, type LogEntry } from '@/domain/log/schemas';

const COLUMNS = ['type', 'startAt', 'endAt'];

export interface CareLog {
  id: string;
  birthDate: string;
  /** Sorted by `startAt`. */
  entries: LogEntry[];
}

/** A fault in the input files. Its message is complete without a stack trace. */
export class InputError extends Error {}

const indexSchema = z
  .array(z.object({ id: z.string().min(1), birthDate: z.iso.date() }))
  .min(1, 'expected at least one log');

const localTimeSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ local: true, error: 'expected a time such as 2024-01-31T20:15:00' }))
  .transform((text) => new Date(text).getTime());

const rowSchema = z.object({
  type: z.string().toLowerCase().pipe(entryTypeSchema),
  startAt: localTimeSchema,
  endAt: z
    .string()
    .optional()
    .transform((text) => text || null)
    .pipe(localTimeSchema.nullable()),
});

function describeError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function readText(filePath: string): string {
  try {
    // TextDecoder drops a byte-order mark.
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
  } catch (error) {
    throw new InputError(`${filePath}: cannot be read as UTF-8 text: ${describeError(error)}`);
  }
}

function readIndex(filePath: string) {
  const text = readText(filePath);
  try {
    return indexSchema.parse(JSON.parse(text));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : describeError(error);
    throw new InputError(`${filePath}: ${cause}`);
  }
}

/** Parses CSV `text`. Rows are numbered as in a spreadsheet, so the first is row 1. */
export function parseEntries(text: string, filePath: string): LogEntry[] {
  const delimiter = /[,;\t]/.exec(text)?.[0] ?? ',';
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    transform: (value) => value.trim(),
  });
  const [syntaxError] = errors;
  if (syntaxError) {
    throw new InputError(`${filePath}, row ${(syntaxError.row ?? 0) + 1}: ${syntaxError.message}`);
  }

  const [header, ...rows] = data
    .map((cells, index) => ({ cells, location: `${filePath}, row ${index + 1}` }))
    .filter(({ cells }) => cells.some(Boolean));
  if (!header || rows.length === 0) throw new InputError(`${filePath}: has no entries`);
  const headings = header.cells.map((cell) => cell.toLowerCase());
  const getColumnIndex = (column: string) => headings.indexOf(column.toLowerCase());
  const missingColumns = COLUMNS.filter((column) => getColumnIndex(column) < 0);
  if (missingColumns.length > 0) {
    throw new InputError(`${header.location}: missing columns ${missingColumns.join(', ')}`);
  }

  const entries = rows.map(({ cells, location }) => {
    const row = Object.fromEntries(
      COLUMNS.map((column) => [column, cells[getColumnIndex(column)]]),
    );
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      const causes = result.error.issues.map(({ path: [column], message }) => {
        const name = String(column);
        return `${name}="${row[name] ?? ''}": ${message}`;
      });
      throw new InputError(`${location}: ${causes.join('; ')}`);
    }
    const metadata = { id: location, childId: '', userId: '', updatedAt: 0, deleted: false };
    const entry = logEntrySchema.safeParse({ ...result.data, ...metadata });
    if (!entry.success) throw new InputError(`${location}: ${z.prettifyError(entry.error)}`);
    return entry.data;
  });
  return entries.sort((first, second) => first.startAt - second.startAt);
}

/** Reads `index.json` in `directory`, and the file `ID.csv` of each log that it lists. */
export function readCareLogs(directory: string): CareLog[] {
  return readIndex(path.join(directory, 'index.json')).map(({ id, birthDate }) => {
    const filePath = path.join(directory, `${id}.csv`);
    return { id, birthDate, entries: parseEntries(readText(filePath), filePath) };
  });
}
