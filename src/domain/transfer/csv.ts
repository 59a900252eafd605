import Papa from 'papaparse';

export type Cell = string | number | null;

const CSV_LINE_END = '\r\n';

/** Text that a spreadsheet would run as a formula, or turn into a number that loses digits. */
const UNSAFE_TEXT_PATTERN = /^([=+\-@\t\r＝＋－＠]|0\d+$|\d{12,}$)/;

/** CSV records, each ending with `CSV_LINE_END`. Unsafe text gets a leading apostrophe. */
export function formatCsv(rows: Cell[][]): string {
  const csv = Papa.unparse(rows, { escapeFormulae: UNSAFE_TEXT_PATTERN, newline: CSV_LINE_END });
  return `${csv}${CSV_LINE_END}`;
}
