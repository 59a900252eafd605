import { randomUUID } from 'node:crypto';

import { handleRegisterSerial } from '../../functions/src/points/registerSerial';
import { recommendProduct } from '../../src/domain/diapers/sizing';
import { productSchema } from '../../src/domain/points/schemas';
import { connectOperator } from '../support/operator';

const operator = connectOperator();
const { runCommand, readDocument, createProduct } = operator;

const HEADER = 'id,name,category,size,pieceCount,minWeightKg,maxWeightKg';

function importRow(row: string, ...options: string[]) {
  return runCommand('products', 'import', operator.writeInputFile(`${HEADER}\n${row}`), ...options);
}

const readProduct = async (id: string) => productSchema.parse(await readDocument(`products/${id}`));

describe('products import', () => {
  it('creates a product', async () => {
    await importRow('tape-s,Tape,Diaper,Ｓ,70,4,8.5');
    expect(await readProduct('tape-s')).toMatchObject({
      category: 'diaper',
      size: 'S',
      maxWeightKg: 8.5,
    });
  });

  it('updates a product', async () => {
    const { id } = await createProduct();
    await importRow(`${id},Renamed,diaper,M,58,6,11`);
    expect((await readProduct(id)).name).toBe('Renamed');
  });

  it('rejects a diaper without a weight range', async () => {
    const { errorOutput } = await importRow('tape-l,Tape,diaper,L,48,,');
    expect(errorOutput).toContain('row 2, column maxWeightKg');
  });

  it('reports only the cause for a weight that is not a number', async () => {
    const { errorOutput } = await importRow('tape-l,Tape,diaper,L,48,9,n/a');
    expect(errorOutput).toMatch(/errors:\n {2}row 2, column maxWeightKg: value="n\/a"[^\n]+\n$/);
  });

  it('leaves a withdrawn product withdrawn', async () => {
    const { id } = await createProduct({ isWithdrawn: true });
    await importRow(`${id},Tape,diaper,M,58,6,11`);
    expect((await readProduct(id)).isWithdrawn).toBe(true);
  });

  it('undoes a withdrawal with --reinstate', async () => {
    const { id } = await createProduct({ isWithdrawn: true });
    await importRow(`${id},Tape,diaper,M,58,6,11`, '--reinstate');
    expect((await readProduct(id)).isWithdrawn).toBe(false);
  });
});

describe('products list', () => {
  it('prints a product with its status', async () => {
    const { id } = await createProduct({ isWithdrawn: true });
    const { output } = await runCommand('products', 'list');
    expect(output).toContain(`${id}\twithdrawn\tdiaper\tM\t62\t6-11\tDakko Tape M`);
  });
});

describe('products withdraw', () => {
  it('stops the recommendation of the product', async () => {
    const { id } = await createProduct();
    await runCommand('products', 'withdraw', id);
    const input = { ageMonths: 6, weightKg: 8, lastProductId: id };
    expect(recommendProduct([await readProduct(id)], input)).toBeNull();
  });

  it('lets its serials earn points', async () => {
    const uid = await operator.createProfile();
    const { code, points, product } = await operator.createSerial();
    await runCommand('products', 'withdraw', product.id);
    await handleRegisterSerial(operator.firestore, Date.now(), uid, {
      code,
      requestId: randomUUID(),
    });
    expect(await operator.readPointBalance(uid)).toBe(points);
  });

  it('rejects an unknown ID', async () => {
    expect(await runCommand('products', 'withdraw', 'unknown')).toMatchObject({
      exitCode: 1,
      errorOutput: 'products: id=unknown does not exist\n',
    });
  });
});
