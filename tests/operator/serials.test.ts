import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createSerials } from '../../operator/shipping/createSerials';
import { formatSerial, parseSerial } from '../../src/domain/points/serial';
import { generateSerialCode } from '../support/backend';
import { readExportedTable } from '../support/exportedTable';
import { connectOperator } from '../support/operator';

const { runCommand, createPath, writeInputFile, createProduct, createSerial, ...backend } =
  connectOperator();

async function issueSerials(options: Record<string, string> = {}) {
  const { product = (await createProduct()).id, output = createPath() } = options;
  const flags = Object.entries({ points: '10', count: '2', ...options, product, output });
  const result = await runCommand(
    'serials',
    'issue',
    ...flags.map(([name, value]) => `--${name}=${value}`),
  );
  const storedSerials = await backend.readMatchingDocuments('serials', 'productId', product);
  return { ...result, filePath: output, storedCodes: storedSerials.map(({ id }) => id) };
}

const readState = async (code: string) => (await backend.readDocument(`serials/${code}`))?.state;

describe('serials issue', () => {
  it('delivers exactly the stored codes, across commits', async () => {
    const { filePath, storedCodes } = await issueSerials({ count: '501' });
    const deliveredCodes = readExportedTable(filePath).map(({ code = '' }) => parseSerial(code));
    expect(deliveredCodes).toHaveLength(501);
    expect(deliveredCodes.sort()).toEqual(storedCodes.sort());
  });

  it('groups codes with hyphens, which a spreadsheet keeps as text', async () => {
    const { filePath } = await issueSerials();
    expect(readExportedTable(filePath)[0]?.code).toMatch(/^(\d{4}-){4}\d$/);
  });

  it('draws another code when one exists already', async () => {
    const existing = await createSerial({ state: 'used' });
    const newCode = generateSerialCode();
    const draws = [existing.code];
    const value = { productId: existing.product.id, points: 5, issuedAt: 0 };
    const codes = await createSerials(backend.firestore, 1, value, () => draws.pop() ?? newCode);
    expect(codes).toEqual([newCode]);
    expect(await readState(existing.code)).toBe('used');
  });

  it.each<[Record<string, string>, string]>([
    [{ count: '200001' }, 'is not from 1 to 200000'],
    [{ count: '0' }, 'is not from 1 to 200000'],
    [{ points: '1.5' }, 'is not a whole number'],
    [{ product: 'unknown' }, 'productId=unknown is not found'],
    [{ count: '10001', sheet: createPath('html') }, 'is not from 1 to 10000'],
    [{ sheet: path.join(createPath(), 'sheet.html') }, 'cannot be created'],
  ])('refuses invalid options %# before it writes anything', async (options, expectedError) => {
    const result = await issueSerials(options);
    expect(result).toMatchObject({ exitCode: 1, storedCodes: [] });
    expect(result.errorOutput).toContain(expectedError);
    expect(existsSync(result.filePath)).toBe(false);
  });

  it('keeps the file of an earlier batch', async () => {
    const output = writeInputFile('earlier batch');
    expect(await issueSerials({ output })).toMatchObject({ exitCode: 1, storedCodes: [] });
    expect(readFileSync(output, 'utf8')).toBe('earlier batch');
  });

  it('prints each code on the sheet, 24 to a page', async () => {
    const sheet = createPath('html');
    const { storedCodes } = await issueSerials({ count: '25', sheet });
    const html = readFileSync(sheet, 'utf8');
    expect(storedCodes.filter((code) => html.includes(formatSerial(code)))).toHaveLength(25);
    expect(html.match(/<section/g)).toHaveLength(2);
  });

  it("escapes the product's name on the sheet", async () => {
    const sheet = createPath('html');
    const product = await createProduct({ name: 'Tape <M> & Pants' });
    await issueSerials({ product: product.id, sheet });
    expect(readFileSync(sheet, 'utf8')).toContain('Tape &lt;M&gt; &amp; Pants');
  });
});

describe('serials lookup', () => {
  it('shows who used a serial and when', async () => {
    const { code } = await createSerial({ state: 'used' });
    await backend.updateDocument(`serials/${code}`, { usedBy: 'hana', usedAt: new Date(0) });
    const { output } = await runCommand('serials', 'lookup', formatSerial(code));
    expect(output).toContain('state\tused\nusedBy\thana\nusedAt\t1970-01-01T00:00:00.000Z');
  });

  it.each([
    [generateSerialCode(), 'is not issued'],
    ['1234', 'is not 17 digits'],
  ])('explains a code that it cannot show (%#)', async (code, expectedError) => {
    expect((await runCommand('serials', 'lookup', code)).errorOutput).toContain(expectedError);
  });
});

describe('serials void', () => {
  it('voids the batch in an issued file', async () => {
    const { filePath, storedCodes } = await issueSerials();
    await runCommand('serials', 'void', '--file', filePath);
    expect(await Promise.all(storedCodes.map(readState))).toEqual(['void', 'void']);
  });

  it('names a used serial and voids nothing', async () => {
    const [unused, used] = await Promise.all([createSerial(), createSerial({ state: 'used' })]);
    const { errorOutput } = await runCommand('serials', 'void', unused.code, used.code);
    expect(errorOutput).toContain(`${used.code}: state=used cannot become void`);
    expect(await readState(unused.code)).toBe('unused');
  });

  it('voids only the unused serials with --skip-used', async () => {
    const [unused, used] = await Promise.all([createSerial(), createSerial({ state: 'used' })]);
    await runCommand('serials', 'void', '--skip-used', unused.code, used.code);
    expect(await Promise.all([unused.code, used.code].map(readState))).toEqual(['void', 'used']);
  });

  it('names the row of a code that a spreadsheet rounded', async () => {
    const filePath = writeInputFile('code\n4.90731E+16\n');
    const { errorOutput } = await runCommand('serials', 'void', '--file', filePath);
    expect(errorOutput).toContain('row 2, column code: is not 17 digits');
  });
});
