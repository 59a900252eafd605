import fc from 'fast-check';
import Papa from 'papaparse';

import { entryFieldsSchema, type LogEntry, logEntrySchema } from '@/domain/log/schemas';
import { formatCsvParts, listExportMonths, MAX_SHARE_LENGTH } from '@/domain/transfer/logCsv';

const START_AT = new Date('2026-11-02T07:30').getTime();

function createEntry(fields: Partial<LogEntry> = {}): LogEntry {
  const defaults = { id: 'entry', userId: 'user', childId: 'child', updatedAt: 0, deleted: false };
  return logEntrySchema.parse({ ...defaults, type: 'note', startAt: START_AT, ...fields });
}

function exportRows(entries: LogEntry[]) {
  return formatCsvParts(entries).flatMap(
    ({ text }) =>
      Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data,
  );
}

it('has a column for every field that a parent records', () => {
  const [row = {}] = exportRows([createEntry()]);

  expect([...Object.keys(row), 'childId'].sort()).toEqual(
    Object.keys(entryFieldsSchema.shape).sort(),
  );
});

it('writes a local time with its offset', () => {
  const [row] = exportRows([createEntry()]);

  expect(row?.startAt).toMatch(/^2026-11-02T07:30:00(Z|[+-]\d\d:\d\d)$/);
});

it.each(['=SUM(A1:A9)', '+1+1', '-2+3', '@cmd', '＝1+1', '=1+1\n2行目'])(
  'keeps the formula %j as text',
  (text) => {
    expect(exportRows([createEntry({ note: text, title: text, dose: text })])).toMatchObject([
      { note: `'${text}`, title: `'${text}`, dose: `'${text}` },
    ]);
  },
);

it('keeps HTML as text in one cell', () => {
  const note = '<img src="x" onerror="alert(1)">,\r\n</table>';

  expect(exportRows([createEntry({ note })])).toMatchObject([{ note }]);
});

it('returns any note unchanged, apart from a leading apostrophe', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'a0あ😀,"\n\r =-') }), (note) => {
      expect([note, `'${note}`]).toContain(exportRows([createEntry({ note })])[0]?.note);
    }),
    { seed: 1 },
  );
});

describe('a log that exceeds one share', () => {
  const entries = Array.from({ length: 250 }, (_, index) =>
    createEntry({ startAt: START_AT + index * 1000, note: `${index} ${'あ'.repeat(900)}` }),
  );

  it('is split into parts within the limit', () => {
    const lengths = formatCsvParts(entries).map(({ text }) => text.length);

    expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_SHARE_LENGTH);
  });

  it('has every entry once, by start', () => {
    expect(exportRows([...entries].reverse()).map(({ note }) => note)).toEqual(
      entries.map(({ note }) => note),
    );
  });
});

it('lists the months up to the current one without gaps', () => {
  const months = listExportMonths(START_AT, new Date('2027-01-10T12:00').getTime());

  expect(months.map(({ id }) => id)).toEqual(['2027-01', '2026-12', '2026-11']);
  expect(months.slice(1).map(({ endAt }) => endAt)).toEqual(
    months.slice(0, -1).map(({ startAt }) => startAt),
  );
});
