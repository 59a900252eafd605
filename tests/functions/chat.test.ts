import { randomUUID } from 'node:crypto';

import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';

import { AGE_BANDS } from '@/domain/children/ageBands';

import { anonymizeChatData } from '../../functions/src/chat/anonymize';
import { handleReportCreated } from '../../functions/src/chat/reports';
import { WRITE_PAGE_SIZE } from '../../functions/src/shared/documents';
import { writeDocument } from '../support/backend';
import { createMessages, readMessage } from '../support/backendChat';
import { connectHandlers, NOW } from '../support/backendHandlers';
import { waitUntil } from '../support/waitUntil';

const { firestore } = connectHandlers();

async function createDocument(path: string, fields: DocumentData) {
  const reference = firestore.doc(path);
  await reference.create(fields);
  return reference;
}

function createMessage({ id = randomUUID(), roomId = '3-5', ...fields }: DocumentData = {}) {
  return createDocument(`chatRooms/${roomId}/messages/${id}`, {
    roomId,
    userId: randomUUID(),
    nickname: 'Yuki',
    text: 'Hello',
    createdAt: new Date(NOW),
    hidden: false,
    ...fields,
  });
}

function createReport(
  messageId: string,
  { reporterId = randomUUID(), roomId = '3-5' }: DocumentData = {},
) {
  const fields = { messageId, roomId, reporterId, reason: 'spam' };
  return createDocument(`reports/${messageId}_${reporterId}`, fields);
}

const readFields = async (reference: DocumentReference) => (await reference.get()).data();

describe('handleReportCreated', () => {
  const handleReport = (messageId: string) =>
    handleReportCreated(firestore, { roomId: '3-5', messageId });
  const readReview = (messageId: string) =>
    readFields(firestore.doc(`chatReviews/3-5_${messageId}`));

  /** Reports concurrently, and runs the handler after each report as the trigger does. */
  function reportMessage(messageId: string, reporterCount: number) {
    return Promise.all(
      Array.from({ length: reporterCount }, async () => {
        await createReport(messageId);
        await handleReport(messageId);
      }),
    );
  }

  // These tests mostly wait for locks, each on documents of its own.
  it.concurrent.each([
    [2, false],
    [3, true],
    [6, true],
  ])('after %i concurrent reports, hidden is %s', async (reporterCount, hidden) => {
    const message = await createMessage();

    await reportMessage(message.id, reporterCount);

    expect(await readFields(message)).toMatchObject({ hidden, text: 'Hello' });
  });

  it.concurrent('hides a message with a blocked word at its first report', async () => {
    const message = await createMessage({ text: 'クタバレ' });

    await reportMessage(message.id, 1);

    expect(await readFields(message)).toMatchObject({ hidden: true });
  });

  it.concurrent('does not count a retry as a report', async () => {
    const message = await createMessage();
    await reportMessage(message.id, 2);

    await handleReport(message.id);

    expect(await readFields(message)).toMatchObject({ hidden: false });
  });

  it.concurrent('opens a review that holds no uid', async () => {
    const message = await createMessage();

    await reportMessage(message.id, 3);

    expect(await readReview(message.id)).toEqual({
      roomId: '3-5',
      messageId: message.id,
      state: 'pending',
      reasons: ['spam', 'spam', 'spam'],
      hiddenAt: expect.anything(),
    });
  });

  it.concurrent('leaves the review unchanged on a retry', async () => {
    const message = await createMessage();
    await reportMessage(message.id, 3);
    const review = await readReview(message.id);

    await handleReport(message.id);

    expect(await readReview(message.id)).toEqual(review);
  });

  it.concurrent('leaves a restored message visible after 3 more reports', async () => {
    const message = await createMessage();
    await reportMessage(message.id, 3);
    await message.update({ hidden: false });

    await reportMessage(message.id, 3);

    expect(await readFields(message)).toMatchObject({ hidden: false });
  });

  it.concurrent('ignores a report of the same messageId in another room', async () => {
    const message = await createMessage();
    await createReport(message.id, { roomId: '0-2' });

    await reportMessage(message.id, 2);

    expect(await readFields(message)).toMatchObject({ hidden: false });
  });

  it.concurrent('opens no review of a soft-deleted message', async () => {
    const message = await createMessage({ deleted: true, text: '' });

    await reportMessage(message.id, 3);

    expect(await readReview(message.id)).toBeUndefined();
  });

  it.concurrent('opens no review of a missing message', async () => {
    const messageId = randomUUID();

    await reportMessage(messageId, 3);

    expect(await readReview(messageId)).toBeUndefined();
  });

  it('runs as a trigger on reports', async () => {
    const messageId = randomUUID();
    await createMessages('24+', [{ id: messageId }]);

    for (const reporterId of ['first', 'second', 'third']) {
      const report = {
        messageId,
        roomId: '24+',
        reporterId,
        reason: 'spam',
        createdAt: new Date(),
      };
      await writeDocument(`reports/${messageId}_${reporterId}`, report);
    }

    await waitUntil(async () => expect((await readMessage('24+', messageId)).hidden).toBe(true));
  });
});

describe('anonymizeChatData', () => {
  function createBlock(userId: string, blockedUserId: string) {
    return createDocument(`blocks/${userId}_${blockedUserId}`, { userId, blockedUserId });
  }

  const RECORD_FACTORIES = Object.entries({
    'block of another member': (uid: string) => createBlock(uid, randomUUID()),
    'block by another member': (uid: string) => createBlock(randomUUID(), uid),
    report: (uid: string) => createReport(randomUUID(), { reporterId: uid }),
    'rate limit': (uid: string) => createDocument(`chatRateLimits/${uid}`, { roomId: '3-5' }),
  });

  it.each(AGE_BANDS)('removes the uid and nickname from a message in roomId=%s', async (roomId) => {
    const uid = randomUUID();
    const message = await createMessage({ roomId, userId: uid });

    await anonymizeChatData(firestore, uid);

    expect(await readFields(message)).toMatchObject({
      userId: null,
      nickname: null,
      text: 'Hello',
    });
  });

  it('anonymizes a hidden message', async () => {
    const uid = randomUUID();
    const message = await createMessage({ userId: uid, hidden: true });

    await anonymizeChatData(firestore, uid);

    expect(await readFields(message)).toMatchObject({ userId: null, hidden: true });
  });

  it.each(RECORD_FACTORIES)('deletes the member’s %s', async (_name, createRecord) => {
    const uid = randomUUID();
    const record = await createRecord(uid);

    await anonymizeChatData(firestore, uid);

    expect(await readFields(record)).toBeUndefined();
  });

  it('leaves the data of other members unchanged', async () => {
    const otherUid = randomUUID();
    const references = await Promise.all([
      createMessage({ userId: otherUid }),
      ...RECORD_FACTORIES.map(([, createRecord]) => createRecord(otherUid)),
    ]);
    const expected = await Promise.all(references.map(readFields));

    await anonymizeChatData(firestore, randomUUID());

    expect(await Promise.all(references.map(readFields))).toEqual(expected);
  });

  it('anonymizes more messages than one page holds', async () => {
    const uid = randomUUID();
    const messages = firestore.collection('chatRooms/6-8/messages');
    const batch = firestore.batch();
    for (let index = 0; index <= WRITE_PAGE_SIZE; index += 1) {
      batch.create(messages.doc(), { userId: uid, nickname: 'Yuki' });
    }
    await batch.commit();

    await anonymizeChatData(firestore, uid);

    expect((await messages.where('userId', '==', uid).get()).size).toBe(0);
  });
});
