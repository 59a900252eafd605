import { connectRules, expectDenied } from '../support/rulesProject';

const { connectAs, writeAsServer, createMember } = connectRules();

it('denies a member the reason of their own adjustment', async () => {
  const uid = await createMember();
  await writeAsServer('pointTxns/txn', { userId: uid, kind: 'adjust', delta: 30 });
  await writeAsServer('pointAdjustments/txn', { reason: 'Ticket 4821' });

  await expectDenied(connectAs(uid).doc('pointAdjustments/txn').get());
});

it('denies a member writing the reason of an adjustment', async () => {
  const uid = await createMember();

  await expectDenied(connectAs(uid).doc('pointAdjustments/new').set({ reason: 'Gift' }));
});
