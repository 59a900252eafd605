import { randomUUID } from 'node:crypto';

import { type DocumentData, serverTimestamp } from 'firebase/firestore';

import { reportReasonSchema } from '@/domain/chat/schemas';

import { connectRules, expectDenied } from '../support/rulesProject';

const { connectAs, writeAsServer, createMember } = connectRules();

let ownerUid: string;
let authorUid: string;
let messageId: string;

const getUid = (role: string) => ({ owner: ownerUid, 'other member': authorUid })[role] ?? null;

beforeEach(async () => {
  [ownerUid, authorUid] = await Promise.all([createMember(), createMember()]);
  messageId = randomUUID();
  await writeAsServer(`chatRooms/3-5/messages/${messageId}`, { userId: authorUid, hidden: false });
});

describe('reports', () => {
  const getReference = (uid: string | null, reportId = `${messageId}_${ownerUid}`) =>
    connectAs(uid).doc(`reports/${reportId}`);

  function writeReport(uid: string | null, fields: DocumentData = {}, reportId?: string) {
    return getReference(uid, reportId).set({
      messageId,
      roomId: '3-5',
      reporterId: ownerUid,
      reason: 'spam',
      createdAt: serverTimestamp(),
      ...fields,
    });
  }

  it.each(reportReasonSchema.options)('lets the owner store reason=%s', async (reason) => {
    await writeReport(ownerUid, { reason });

    expect((await getReference(ownerUid).get()).get('reason')).toBe(reason);
  });

  it('lets the owner read the missing document', async () => {
    expect((await getReference(ownerUid).get()).exists).toBe(false);
  });

  it('accepts a report of an anonymized message', async () => {
    await writeAsServer(`chatRooms/3-5/messages/${messageId}`, { userId: null });

    await expect(writeReport(ownerUid)).resolves.toBeUndefined();
  });

  it('denies a repeated report', async () => {
    await writeReport(ownerUid);

    await expectDenied(writeReport(ownerUid));
  });

  it('denies another document ID', () =>
    expectDenied(writeReport(ownerUid, {}, `${messageId}_2_${ownerUid}`)));

  it('denies a report of one’s own message', () => {
    ownerUid = authorUid;

    return expectDenied(writeReport(ownerUid));
  });

  it('denies a report of a missing message', () => {
    messageId = randomUUID();

    return expectDenied(writeReport(ownerUid));
  });

  it('denies a report in an unknown room', async () => {
    await writeAsServer(`chatRooms/private/messages/${messageId}`, { userId: authorUid });

    await expectDenied(writeReport(ownerUid, { roomId: 'private' }));
  });

  it('denies a banned member', async () => {
    await writeAsServer(`users/${ownerUid}`, { isBanned: true });

    await expectDenied(writeReport(ownerUid));
  });

  it('denies a user without a profile', () => {
    ownerUid = randomUUID();

    return expectDenied(writeReport(ownerUid));
  });

  it.each([{ reason: 'dislike' }, { roomId: '0-2' }, { createdAt: new Date(0) }, { weight: 3 }])(
    'denies the fields %j',
    (fields) => expectDenied(writeReport(ownerUid, fields)),
  );

  it.each(['other member', 'guest'])('denies the %s a write', async (role) => {
    await expectDenied(writeReport(getUid(role)));
  });

  it.each(['other member', 'guest'])('denies the %s a read', async (role) => {
    await writeReport(ownerUid);

    await expectDenied(getReference(getUid(role)).get());
  });

  it('denies listing the reports of one’s own message', () =>
    expectDenied(
      connectAs(authorUid).collection('reports').where('messageId', '==', messageId).get(),
    ));

  it.each(['owner', 'other member', 'guest'])('denies the %s a deletion', async (role) => {
    await writeReport(ownerUid);

    await expectDenied(getReference(getUid(role)).delete());
  });
});

describe('blocks', () => {
  const getReference = (uid: string | null) =>
    connectAs(uid).doc(`blocks/${ownerUid}_${authorUid}`);

  const listBlocks = (uid: string | null) =>
    connectAs(uid).collection('blocks').where('userId', '==', ownerUid).get();

  function writeBlock(uid: string | null, fields: DocumentData = {}) {
    return getReference(uid).set({
      userId: ownerUid,
      blockedUserId: authorUid,
      blockedNickname: 'Yuki',
      createdAt: serverTimestamp(),
      ...fields,
    });
  }

  it('lets the owner create and list a block', async () => {
    await writeBlock(ownerUid);

    expect((await listBlocks(ownerUid)).size).toBe(1);
  });

  it('lets the owner repeat a block', async () => {
    await writeBlock(ownerUid);

    await expect(writeBlock(ownerUid)).resolves.toBeUndefined();
  });

  it('lets the owner delete a block', async () => {
    await writeBlock(ownerUid);

    await getReference(ownerUid).delete();

    expect((await getReference(ownerUid).get()).exists).toBe(false);
  });

  it.each([
    { blockedUserId: 'other' },
    { blockedNickname: 'a'.repeat(21) },
    { blockedNickname: [] },
    { createdAt: new Date(0) },
    { note: 'Rude' },
  ])('denies the fields %j', (fields) => expectDenied(writeBlock(ownerUid, fields)));

  it.each([0, 129])('denies a blockedUserId of %i characters', (characterCount) => {
    authorUid = 'a'.repeat(characterCount);

    return expectDenied(writeBlock(ownerUid));
  });

  it('denies blocking oneself', () => {
    authorUid = ownerUid;

    return expectDenied(writeBlock(ownerUid));
  });

  it('denies a user without a profile', () => {
    ownerUid = randomUUID();

    return expectDenied(writeBlock(ownerUid));
  });

  describe.each(['other member', 'guest'])('the %s', (role) => {
    beforeEach(() => writeBlock(ownerUid));

    it('cannot get', () => expectDenied(getReference(getUid(role)).get()));
    it('cannot list', () => expectDenied(listBlocks(getUid(role))));
    it('cannot write', () => expectDenied(writeBlock(getUid(role))));
    it('cannot delete', () => expectDenied(getReference(getUid(role)).delete()));
  });

  it('denies listing who blocked oneself', () =>
    expectDenied(
      connectAs(authorUid).collection('blocks').where('blockedUserId', '==', authorUid).get(),
    ));
});

describe.each(['owner', 'other member', 'guest'])('the %s', (role) => {
  const getReviewReference = () => connectAs(getUid(role)).doc(`chatReviews/3-5_${messageId}`);

  it('cannot read a review', () => expectDenied(getReviewReference().get()));
  it('cannot write a review', () => expectDenied(getReviewReference().set({ state: 'restored' })));
});
