import { randomUUID } from 'node:crypto';

import { handleReportCreated } from '../../functions/src/chat/reports';
import { connectOperator } from '../support/operator';

const { firestore, runCommand, writeDocument, readDocument } = connectOperator();
const roomId = '0-2';

async function reportMessage(messageId: string) {
  const reporterId = randomUUID();
  const report = { roomId, messageId, reporterId, reason: 'spam' };
  await writeDocument(`reports/${messageId}_${reporterId}`, report);
  await handleReportCreated(firestore, { roomId, messageId });
}

async function createHiddenMessage(text = 'Buy now') {
  const messageId = randomUUID();
  const messagePath = `chatRooms/${roomId}/messages/${messageId}`;
  await writeDocument(messagePath, {
    roomId,
    userId: 'author-uid',
    nickname: 'Yuki',
    text,
    createdAt: new Date(),
    hidden: false,
  });
  for (let count = 0; count < 3; count += 1) await reportMessage(messageId);
  return { messageId, messagePath, reviewId: `${roomId}_${messageId}` };
}

async function findListedRow(reviewId: string, ...options: string[]) {
  const { output } = await runCommand('reports', 'list', ...options);
  const rows = output.split('\n').map((line) => line.split('\t'));
  return rows.find(([id]) => id === reviewId);
}

describe('reports list', () => {
  it('shows the author, reasons and text of a hidden message', async () => {
    const { reviewId } = await createHiddenMessage('今すぐ購入');

    const row = await findListedRow(reviewId);

    expect(row?.slice(2)).toEqual(['author-uid', 'Yuki', 'spam,spam,spam', '今すぐ購入']);
  });

  it('replaces the control characters of a message', async () => {
    const { reviewId } = await createHiddenMessage('first\nsecond\u001B[2J');

    expect((await findListedRow(reviewId))?.at(-1)).toBe('first second [2J');
  });

  it('omits a decided review', async () => {
    const { reviewId } = await createHiddenMessage();
    await runCommand('reports', 'remove', reviewId);

    expect(await findListedRow(reviewId)).toBeUndefined();
  });

  it('lists decided reviews with --state', async () => {
    const { reviewId } = await createHiddenMessage();
    await runCommand('reports', 'remove', reviewId);

    expect(await findListedRow(reviewId, '--state', 'upheld')).toContain('Buy now');
  });
});

describe('reports restore', () => {
  it('makes the message visible', async () => {
    const { reviewId, messagePath } = await createHiddenMessage();

    await runCommand('reports', 'restore', reviewId);

    expect(await readDocument(messagePath)).toMatchObject({ hidden: false });
  });

  it('keeps the message visible after a later report', async () => {
    const { reviewId, messageId, messagePath } = await createHiddenMessage();
    await runCommand('reports', 'restore', reviewId);

    await reportMessage(messageId);

    expect(await readDocument(messagePath)).toMatchObject({ hidden: false });
  });

  it('rejects an unknown review', async () => {
    expect(await runCommand('reports', 'restore', 'missing')).toMatchObject({
      exitCode: 1,
      errorOutput: 'no review has reviewId=missing\n',
    });
  });
});

describe('reports remove', () => {
  it('keeps the review, as upheld', async () => {
    const { reviewId } = await createHiddenMessage();

    await runCommand('reports', 'remove', reviewId);

    expect(await readDocument(`chatReviews/${reviewId}`)).toMatchObject({ state: 'upheld' });
  });

  it('hides a restored message again', async () => {
    const { reviewId, messagePath } = await createHiddenMessage();
    await runCommand('reports', 'restore', reviewId);

    await runCommand('reports', 'remove', reviewId);

    expect(await readDocument(messagePath)).toMatchObject({ hidden: true });
  });
});
