import { randomUUID } from 'node:crypto';

import { handlePlaceOrder } from '../../functions/src/rewards/placeOrder';
import { SHIPPING_ADDRESS } from '../support/backend';
import { connectOperator } from '../support/operator';

const operator = connectOperator();
const { runCommand, readDocument, readPrize, createPrize } = operator;

const HEADER = 'id,title,imageUrl,cost,stock,activeFrom,activeTo';

const createRow = (id: string) => `${id},Bib,https://example.com/bib.png,80,5,2020/1/5,2099/12/31`;

function importRows(rows: string[], ...options: string[]) {
  const filePath = operator.writeInputFile([HEADER, ...rows].join('\n'));
  return runCommand('prizes', 'import', filePath, ...options);
}

async function placeOrder(prizeId: string) {
  const uid = await operator.createProfile({ pointBalance: 80 });
  return handlePlaceOrder(operator.firestore, Date.now(), uid, {
    prizeId,
    shippingAddress: SHIPPING_ADDRESS,
    expectedCost: 80,
    requestId: randomUUID(),
  });
}

describe('prizes import', () => {
  it('creates a prize with its stock', async () => {
    await importRows([createRow('new')]);
    expect(await readPrize('new')).toMatchObject({ cost: 80, stock: 5, activeFrom: '2020-01-05' });
  });

  it('does not put back ordered stock on a rerun', async () => {
    await importRows([createRow('ordered')]);
    await placeOrder('ordered');
    await importRows([createRow('ordered')]);
    expect((await readPrize('ordered')).stock).toBe(4);
  });

  it('only counts with --dry-run', async () => {
    const { output } = await importRows([createRow('dry-run')], '--dry-run');
    expect(output).toContain('1 created, 0 updated (dry run');
    expect(await readDocument('prizes/dry-run')).toBeUndefined();
  });

  it('writes nothing when one row is invalid', async () => {
    const invalidRow = createRow('invalid').replace('https:', 'http:');
    const { exitCode, errorOutput } = await importRows([createRow('valid'), invalidRow]);
    expect(exitCode).toBe(1);
    expect(errorOutput).toContain('row 3, column imageUrl: is not an HTTPS URL');
    expect(await readDocument('prizes/valid')).toBeUndefined();
  });

  it('does not offer a withdrawn prize again', async () => {
    const { id } = await createPrize();
    await runCommand('prizes', 'withdraw', id);
    await importRows([createRow(id)]);
    await expect(placeOrder(id)).rejects.toThrow(id);
  });

  it('reads Shift_JIS with --encoding', async () => {
    const [before = '', after = ''] = `${HEADER}\n${createRow('encoded')}`.split('Bib');
    const title = Buffer.from('8358835e8343', 'hex');
    const filePath = operator.writeInputFile(
      Buffer.concat([Buffer.from(before), title, Buffer.from(after)]),
    );
    await runCommand('prizes', 'import', filePath, '--encoding', 'shift_jis');
    expect((await readPrize('encoded')).title).toBe('スタイ');
  });
});

describe('prizes list', () => {
  it('prints a prize with its status and stock', async () => {
    const { id } = await createPrize({ activeFrom: '2099-01-01' });
    expect((await runCommand('prizes', 'list')).output).toContain(`${id}\tscheduled\t80\t10\t`);
  });
});

describe('prizes withdraw', () => {
  it('stops new orders', async () => {
    const { id } = await createPrize();
    await runCommand('prizes', 'withdraw', id);
    await expect(placeOrder(id)).rejects.toThrow(id);
  });
});

describe('prizes restock', () => {
  it('counts each of two concurrent restocks', async () => {
    const { id } = await createPrize({ stock: 1 });
    await Promise.all(['10', '２０'].map((count) => runCommand('prizes', 'restock', id, count)));
    expect((await readPrize(id)).stock).toBe(31);
  });

  it.each(['0', '1.5', 'many'])('rejects count=%s', async (count) => {
    const { id } = await createPrize();
    expect((await runCommand('prizes', 'restock', id, count)).errorOutput).toMatch(/^count: /);
  });
});
