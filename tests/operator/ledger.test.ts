import { adjustPoints } from '../../functions/src/points/adjustPoints';
import { LEDGER_PAGE_SIZE, MEMBER_PAGE_SIZE } from '../../operator/members/ledgerAudit';
import { connectOperator } from '../support/operator';

const operator = connectOperator();
const { firestore, createProfile, updateDocument } = operator;

const verifyLedger = () => operator.runCommand('ledger', 'verify');

async function createMemberWithLot() {
  const uid = await createProfile({ pointBalance: 100 });
  const [lot] = await operator.readPointLots(uid);
  return { uid, lotPath: `pointLots/${lot?.id}` };
}

// The command audits the whole project, which belongs to this file.
afterEach(async () => {
  for (const collection of await firestore.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
});

it('accepts a project without members', async () => {
  expect(await verifyLedger()).toMatchObject({
    exitCode: 0,
    output: 'The ledger is consistent: memberCount=0 mismatchCount=0\n',
  });
});

it('verifies the members of every page', async () => {
  const memberCount = MEMBER_PAGE_SIZE + 1;
  await Promise.all(Array.from({ length: memberCount }, () => createProfile({ pointBalance: 5 })));

  expect((await verifyLedger()).output).toContain(`memberCount=${memberCount} mismatchCount=0`);
});

it('sums the transactions of every page', async () => {
  const uid = await createProfile();
  await operator.writeDocuments(
    Array.from({ length: LEDGER_PAGE_SIZE + 1 }, (_, index) => ({
      path: `pointTxns/${index}`,
      fields: { userId: uid, kind: 'earn', delta: 1, createdAt: new Date() },
    })),
  );

  expect((await verifyLedger()).output).toContain(`transactionSum=${LEDGER_PAGE_SIZE + 1} `);
});

it.each([999, -1])('reports a balance tampered to %d', async (pointBalance) => {
  const { uid } = await createMemberWithLot();
  await updateDocument(`users/${uid}`, { pointBalance });

  expect(await verifyLedger()).toMatchObject({
    exitCode: 1,
    output: `${uid}\tpointBalance=${pointBalance} transactionSum=100 lotSum=100\n`,
  });
});

it('reports a tampered lot', async () => {
  const { uid, lotPath } = await createMemberWithLot();
  await updateDocument(lotPath, { remainingPoints: 40 });

  expect(await verifyLedger()).toMatchObject({
    exitCode: 1,
    output: `${uid}\tpointBalance=100 transactionSum=100 lotSum=40\n`,
  });
});

it('reports a closed lot that holds points', async () => {
  const { lotPath } = await createMemberWithLot();
  await updateDocument(lotPath, { isOpen: false });

  expect((await verifyLedger()).output).toContain(`${lotPath} isOpen: disagrees`);
});

it('accepts a lot that is due but not yet expired by the daily job', async () => {
  await createProfile({ pointBalance: 100, earnedAt: Date.UTC(2020, 0, 1) });

  expect(await verifyLedger()).toMatchObject({ exitCode: 0 });
});

it('reports no mismatch while the balance changes', async () => {
  const { uid } = await createMemberWithLot();
  let isAdjusting = true;
  async function adjustRepeatedly() {
    for (let count = 0; count < 15; count += 1) {
      await adjustPoints(firestore, Date.now(), uid, { delta: -1, reason: 'Concurrent write' });
    }
  }
  const adjustments = adjustRepeatedly().finally(() => (isAdjusting = false));

  const exitCodes = new Set<number>();
  while (isAdjusting) exitCodes.add((await verifyLedger()).exitCode);
  await adjustments;

  expect([...exitCodes]).toEqual([0]);
});
