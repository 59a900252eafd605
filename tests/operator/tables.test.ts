import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { dateCell, integerCell } from '../../operator/tables/cells';
import { MAX_ROW_COUNT, readTable } from '../../operator/tables/readTable';
import { writeTable } from '../../operator/tables/writeTable';
import type { Cell } from '../../src/domain/transfer/csv';
import { connectOperator } from '../support/operator';

const { writeInputFile, createPath } = connectOperator();

const schema = z.object({ id: z.string(), cost: integerCell, activeFrom: dateCell });
const HEADER = 'id,cost,activeFrom';
const ROW = 'bib,1200,2027-01-05';

function readValues(contents: string | Uint8Array, encoding = 'utf-8') {
  return readTable(writeInputFile(contents), encoding, { schema, keyColumn: 'id' });
}

describe('readTable', () => {
  it.each([
    ['a byte order mark', `\uFEFF${HEADER}\n${ROW}`],
    ['CRLF', `${HEADER}\r\n${ROW}\r\n`],
    ['mixed line endings', `Prizes\r\n\r\n${HEADER}\n${ROW}\r\n`],
    ['semicolons', 'id;cost;activeFrom\nbib;1,200;2027-01-05'],
    ['another header case', `ID,Cost,Active From\n${ROW}`],
    ['empty rows', `\n${HEADER}\n,,\n\n${ROW}\n,,\n`],
    ['a title row', `Prizes for January,,\n${HEADER}\n${ROW}`],
    ['a 2027/1/5 date', `${HEADER}\nbib,1200,2027/1/5`],
    ['full-width digits', `${HEADER}\nbib,１２００,２０２７／１／５`],
  ])('reads a file with %s', async (_, contents) => {
    expect(await readValues(contents)).toEqual([
      { id: 'bib', cost: 1200, activeFrom: '2027-01-05' },
    ]);
  });

  const shiftJisBytes = Buffer.concat([
    Buffer.from(`${HEADER}\n`),
    Buffer.from('8358835e8343', 'hex'),
    Buffer.from(',1,2027/1/5'),
  ]);

  it('reads Shift_JIS', async () => {
    expect(await readValues(shiftJisBytes, 'shift_jis')).toMatchObject([{ id: 'スタイ' }]);
  });

  it('names --encoding for input that is not UTF-8', async () => {
    await expect(readValues(shiftJisBytes)).rejects.toThrow('--encoding shift_jis');
  });

  it('reads UTF-16 with the encoding that its error names', async () => {
    const bytes = Buffer.from(`\uFEFF${HEADER}\r\n${ROW}`.replaceAll(',', '\t'), 'utf16le');

    await expect(readValues(bytes)).rejects.toThrow('--encoding utf-16le');
    expect(await readValues(bytes, 'utf-16le')).toMatchObject([{ id: 'bib' }]);
  });

  it('reports a malformed quote in each of many rows', async () => {
    await expect(readValues(HEADER + '\n"a"b",1,2027/1/5'.repeat(150_000))).rejects.toThrow(
      'row 2: Trailing quote on quoted field is malformed',
    );
  });

  it('names the spreadsheet row and the column of each error', async () => {
    await expect(readValues(`Title\n${HEADER}\n\nbib,x,2027/1/5\nduck,1,`)).rejects.toThrow(
      /row 4, column cost: value="x".*\n.*row 5, column activeFrom: is required/,
    );
  });

  it.each([
    ['an ambiguous date', `${HEADER}\nbib,1,1/5/2027`, 'row 2, column activeFrom'],
    ['a nonexistent date', `${HEADER}\nbib,1,2027/2/30`, 'row 2, column activeFrom'],
    ['an ambiguous number', `${HEADER}\nbib,1.200,2027/1/5`, 'row 2, column cost'],
    ['a repeated key', `${HEADER}\n${ROW}\n${ROW}`, 'row 3, column id: repeats row 2'],
    ['a missing column', 'id,cost\nbib,1', 'column activeFrom is missing'],
    ['an unknown column', `${HEADER},price\n${ROW},1`, 'column "price" is not one of'],
    ['a cell without a heading', `${HEADER}\n${ROW},1`, 'row 2: a cell has no heading'],
  ])('rejects %s', async (_, contents, message) => {
    await expect(readValues(contents)).rejects.toThrow(message);
  });

  it('rejects a file over the row limit', async () => {
    await expect(readValues(HEADER + '\nx'.repeat(MAX_ROW_COUNT + 1))).rejects.toThrow(
      `rowCount=${MAX_ROW_COUNT + 1}`,
    );
  });
});

describe('writeTable', () => {
  async function exportCell(cell: Cell): Promise<string> {
    const filePath = createPath();
    await writeTable(filePath, ['value'], [[cell]]);
    return readFileSync(filePath, 'utf-8');
  }

  it('writes Japanese text after a byte order mark', async () => {
    expect(await exportCell('札幌市')).toBe('\uFEFFvalue\r\n札幌市\r\n');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1', '=1\n+1'])(
    'escapes the formula %j',
    async (cell) => {
      expect(await exportCell(cell)).toContain(`"'${cell}"`);
    },
  );

  it.each(['0600808', '12345678901234567'])('keeps the digits of %s as text', async (cell) => {
    expect(await exportCell(cell)).toContain(`"'${cell}"`);
  });

  it('does not replace an existing file', async () => {
    await expect(writeTable(writeInputFile('x'), ['value'], [])).rejects.toThrow(
      'cannot be created',
    );
  });
});
