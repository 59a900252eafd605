import { randomUUID } from 'node:crypto';

import { subMonths } from 'date-fns';

import { getLegacyRecordPath } from '../../functions/src/legacy/records';
import { getLotExpiryDate } from '../../src/domain/points/expiry';
import { connectOperator } from '../support/operator';

const operator = connectOperator();
const { runCommand, createProfile, readProfile, readPointBalance, readPointLots, readPointTxns } =
  operator;

const adjustPoints = (uid: string, points: string, reason = 'Ticket 4821') =>
  runCommand('members', 'adjust', uid, '--points', points, '--reason', reason);

const createLegacyRecord = (memberId: string, uid: string | null) =>
  operator.writeDocument(getLegacyRecordPath('program', memberId), {
    source: 'program',
    memberId,
    passwordHash: 'hash',
    pointBalance: 340,
    uid,
    isCredited: uid !== null,
  });

const getMonthsAgo = (monthCount: number) => subMonths(Date.now(), monthCount).getTime();

describe('members lookup', () => {
  it('finds a member by uid', async () => {
    const uid = await createProfile({ pointBalance: 70 });

    expect((await runCommand('members', 'lookup', uid)).output).toContain('pointBalance\t70\n');
  });

  it('finds a member by an e-mail address typed in another case', async () => {
    const uid = await createProfile({ email: 'hana@example.com' });

    expect((await runCommand('members', 'lookup', 'Hana@Example.com')).output).toContain(uid);
  });

  it('finds a member by a legacy member ID in another case and width', async () => {
    const uid = await createProfile();
    await createLegacyRecord('Ab0012', uid);

    expect((await runCommand('members', 'lookup', 'ａＢ００１２')).output).toContain(uid);
  });

  it('shows the imported balance of a legacy member who has not signed in', async () => {
    await createLegacyRecord('P0099', null);

    expect((await runCommand('members', 'lookup', 'P0099')).output).toBe(
      'source=program memberId=P0099 has not completed sign-up; its imported pointBalance=340\n',
    );
  });

  it('shows every member who has the e-mail address', async () => {
    const email = `${randomUUID()}@example.com`;
    await Promise.all([createProfile({ email }), createProfile({ email })]);

    expect((await runCommand('members', 'lookup', email)).output.match(/^uid\t/gm)).toHaveLength(2);
  });

  it('shows the reason of an adjustment', async () => {
    const uid = await createProfile();
    await adjustPoints(uid, '30');

    expect((await runCommand('members', 'lookup', uid)).output).toContain(
      'adjust\t30\tTicket 4821',
    );
  });

  it.each(['nobody', 'a/b'])('rejects the unknown identifier %s', async (identifier) => {
    expect(await runCommand('members', 'lookup', identifier)).toMatchObject({
      exitCode: 1,
      errorOutput: `no member has identifier=${identifier}\n`,
    });
  });
});

describe('members ban and unban', () => {
  it('sets isBanned', async () => {
    const uid = await createProfile();

    await runCommand('members', 'ban', uid);

    expect(await readProfile(uid)).toMatchObject({ isBanned: true });
  });

  it('clears isBanned', async () => {
    const uid = await createProfile();
    await operator.updateDocument(`users/${uid}`, { isBanned: true });

    await runCommand('members', 'unban', uid);

    expect(await readProfile(uid)).toMatchObject({ isBanned: false });
  });

  it('rejects an unknown uid', async () => {
    expect(await runCommand('members', 'ban', 'nobody')).toMatchObject({
      exitCode: 1,
      errorOutput: 'uid=nobody has no profile\n',
    });
  });
});

describe('members adjust', () => {
  it('credits a lot with the usual expiry date', async () => {
    const uid = await createProfile();

    await adjustPoints(uid, '1,200');

    expect(await readPointLots(uid)).toMatchObject([
      { remainingPoints: 1200, expiresOn: getLotExpiryDate(Date.now()) },
    ]);
  });

  it('debits the oldest lot first', async () => {
    const uid = await createProfile({ pointBalance: 50, earnedAt: getMonthsAgo(6) });
    await adjustPoints(uid, '100');

    await adjustPoints(uid, '-60');

    const lots = (await readPointLots(uid)).sort(
      (first, second) => first.earnedAt - second.earnedAt,
    );
    expect(lots.map(({ remainingPoints }) => remainingPoints)).toEqual([0, 90]);
  });

  it('expires due lots before a debit', async () => {
    const uid = await createProfile({ pointBalance: 50, earnedAt: getMonthsAgo(6) });
    const [oldLot] = await readPointLots(uid);
    await adjustPoints(uid, '100');
    await operator.updateDocument(`pointLots/${oldLot?.id}`, { expiresOn: '2020-01-01' });

    await adjustPoints(uid, '-60');

    expect((await readPointTxns(uid)).slice(-2)).toMatchObject([
      { kind: 'expire', delta: -50 },
      { kind: 'adjust', delta: -60 },
    ]);
  });

  it('rejects a debit over the balance', async () => {
    const uid = await createProfile({ pointBalance: 50 });

    expect(await adjustPoints(uid, '-51')).toMatchObject({ exitCode: 1 });
    expect(await readPointBalance(uid)).toBe(50);
  });

  it('applies only one of two concurrent debits of the whole balance', async () => {
    const uid = await createProfile({ pointBalance: 50 });

    const results = await Promise.all([adjustPoints(uid, '-50'), adjustPoints(uid, '-50')]);

    expect(results.map(({ exitCode }) => exitCode).sort()).toEqual([0, 1]);
  });

  it.each(['0', '1.5', 'ten', '100001'])('rejects --points %s', async (points) => {
    expect((await adjustPoints(await createProfile(), points)).errorOutput).toMatch(/^--points/);
  });

  it('rejects a blank reason', async () => {
    expect((await adjustPoints(await createProfile(), '5', ' ')).errorOutput).toMatch(/^--reason/);
  });

  it("keeps the reason out of the member's documents", async () => {
    const uid = await createProfile();

    await adjustPoints(uid, '30', 'Suspected fraud');

    const documents = await Promise.all([
      operator.readDocument(`users/${uid}`),
      operator.readMatchingDocuments('pointTxns', 'userId', uid),
      operator.readMatchingDocuments('pointLots', 'userId', uid),
    ]);
    expect(documents).toMatchObject([{ pointBalance: 30 }, [{ delta: 30 }], [{ isOpen: true }]]);
    expect(JSON.stringify(documents)).not.toContain('fraud');
  });
});
