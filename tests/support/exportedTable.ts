import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

/** The rows of a CSV file that the CLI wrote, keyed by heading. */
export function readExportedTable(filePath: string): Record<string, string>[] {
  const text = readFileSync(filePath, 'utf8');
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}
