import { getLegacyRecordPath } from '../../functions/src/legacy/records';
import { createImportedHashVerifier } from '../../functions/src/legacy/verifier';
import { hashPassword } from '../support/backendLegacy';
import { connectOperator } from '../support/operator';

const operator = connectOperator();
const verifier = createImportedHashVerifier(operator.firestore);
const HASH = hashPassword('secret');

function importRows(rows: string[], ...options: string[]) {
  const contents = ['source,memberId,passwordHash,pointBalance', ...rows].join('\r\n');
  return operator.runCommand('legacy', 'import', operator.writeInputFile(contents), ...options);
}

const readRecord = (memberId: string) =>
  operator.readDocument(getLegacyRecordPath('program', memberId));

describe('legacy import', () => {
  it('imports the same ID for both sources', async () => {
    await importRows([`program,A1,${HASH},"1,200"`, `Partner,A1,${HASH},３０`]);

    expect(await verifier.verifyCredentials('a1', 'secret')).toMatchObject([
      { source: 'program', pointBalance: 1200 },
      { source: 'partner', pointBalance: 30 },
    ]);
  });

  it("accepts PHP's $2y$ hashes", async () => {
    await importRows([`program,B1,$2y$${HASH.slice(4)},0`]);

    expect(await verifier.verifyCredentials('B1', 'secret')).toHaveLength(1);
  });

  it('prints totals and writes nothing with --dry-run', async () => {
    const { output } = await importRows(
      [`program,C1,${HASH},10`, `program,C2,${HASH},5`],
      '--dry-run',
    );

    expect(output).toContain('program: members=2 points=15');
    expect(await readRecord('C1')).toBeUndefined();
  });

  it.each([
    ['source', `other,D2,${HASH},10`],
    ['memberId', `program,ｄ１,${HASH},10`],
    ['memberId', `program,1.23457E+15,${HASH},10`],
    ['passwordHash', `program,D2,${HASH.slice(0, -1)},10`],
    ['pointBalance', `program,D2,${HASH},-1`],
  ])('writes nothing when a row has an invalid %s', async (column, row) => {
    const { errorOutput } = await importRows([`program,D1,${HASH},10`, row]);

    expect(errorOutput).toContain(`row 3, column ${column}`);
    expect(await readRecord('D1')).toBeUndefined();
  });

  it('does not print a plaintext password', async () => {
    const { exitCode, errorOutput } = await importRows(['program,E1,hunter2,10']);

    expect(exitCode).toBe(1);
    expect(errorOutput).not.toContain('hunter2');
  });

  it('keeps the link and the credit on a rerun', async () => {
    const link = { uid: 'linked-uid', isCredited: true };
    await importRows([`program,F1,${HASH},10`]);
    await operator.updateDocument(getLegacyRecordPath('program', 'F1'), link);

    await importRows([`program,F1,${HASH},20`]);

    expect(await readRecord('F1')).toMatchObject({ ...link, pointBalance: 20 });
  });
});
