import { randomUUID } from 'node:crypto';

import { type DocumentData, serverTimestamp } from 'firebase/firestore';

import { MESSAGE_INTERVAL_MS, MESSAGE_MAX_LENGTH } from '@/domain/chat/schemas';
import { AGE_BANDS } from '@/domain/children/ageBands';

import { connectRules, expectDenied } from '../support/rulesProject';

const ROOM_ID = '3-5';
const MESSAGES_PATH = `chatRooms/${ROOM_ID}/messages`;

const { connectAs, writeAsServer, createMember } = connectRules();

let authorUid: string;
let otherUid: string;

const getUid = (role: string) =>
  ({ author: authorUid, 'other member': otherUid, 'user without a profile': randomUUID() })[role] ??
  null;

function createMessageFields(fields: DocumentData = {}) {
  return {
    roomId: ROOM_ID,
    userId: authorUid,
    nickname: 'Yuki',
    text: 'Hello',
    createdAt: serverTimestamp(),
    hidden: false,
    ...fields,
  };
}

function createRateLimitFields(messageId: string, fields: DocumentData = {}) {
  return { roomId: ROOM_ID, messageId, sentAt: serverTimestamp(), ...fields };
}

interface SendOptions {
  uid?: string | null;
  roomId?: string;
  messageId?: string;
  message?: DocumentData;
  rateLimit?: DocumentData;
  /** More messages in the same batch. */
  extraPaths?: string[];
}

function sendMessage(options: SendOptions = {}) {
  const { uid = authorUid, roomId = ROOM_ID, messageId = randomUUID(), extraPaths = [] } = options;
  const firestore = connectAs(uid);
  const batch = firestore.batch();
  for (const path of [`chatRooms/${roomId}/messages/${messageId}`, ...extraPaths]) {
    const message = createMessageFields({ roomId: path.split('/')[1], ...options.message });
    batch.set(firestore.doc(path), message);
  }
  const rateLimit = createRateLimitFields(messageId, { roomId, ...options.rateLimit });
  return batch.set(firestore.doc(`chatRateLimits/${uid ?? authorUid}`), rateLimit).commit();
}

async function storeMessage(fields: DocumentData = {}) {
  const path = `${MESSAGES_PATH}/${randomUUID()}`;
  await writeAsServer(path, createMessageFields(fields));
  return path;
}

function storeRateLimit(elapsedMs: number) {
  const fields = createRateLimitFields('earlier', { sentAt: new Date(Date.now() - elapsedMs) });
  return writeAsServer(`chatRateLimits/${authorUid}`, fields);
}

const queryVisibleMessages = (uid: string | null) =>
  connectAs(uid)
    .collection(MESSAGES_PATH)
    .where('hidden', '==', false)
    .orderBy('createdAt', 'desc');

beforeEach(async () => {
  [authorUid, otherUid] = await Promise.all([createMember(), createMember()]);
});

describe('reading', () => {
  it.each(['author', 'other member'])('lets the %s list visible messages', async (role) => {
    const path = await storeMessage();

    const { docs } = await queryVisibleMessages(getUid(role)).limit(50).get();

    expect(docs[0]?.ref.path).toBe(path);
  });

  it('lets a banned member read', async () => {
    const path = await storeMessage();
    const bannedUid = await createMember({ isBanned: true });

    expect((await connectAs(bannedUid).doc(path).get()).get('text')).toBe('Hello');
  });

  describe.each(['guest', 'user without a profile'])('a %s', (role) => {
    it('cannot list', () => expectDenied(queryVisibleMessages(getUid(role)).limit(50).get()));
    it('cannot get', async () => {
      const path = await storeMessage();

      await expectDenied(connectAs(getUid(role)).doc(path).get());
    });
  });

  it.each(['author', 'other member'])('denies the %s a hidden message', async (role) => {
    const path = await storeMessage({ hidden: true });

    await expectDenied(connectAs(getUid(role)).doc(path).get());
  });

  it('lets a member get a missing message', async () => {
    expect((await connectAs(otherUid).doc(`${MESSAGES_PATH}/missing`).get()).exists).toBe(false);
  });

  describe('an unknown room', () => {
    const getMessages = () => connectAs(otherUid).collection('chatRooms/private/messages');

    it('denies a get', () => expectDenied(getMessages().doc('missing').get()));
    it('denies a list', () =>
      expectDenied(getMessages().where('hidden', '==', false).limit(50).get()));
  });

  it('denies a query that includes hidden messages', () =>
    expectDenied(connectAs(otherUid).collection(MESSAGES_PATH).limit(50).get()));
  it('denies a limit of 51', () => expectDenied(queryVisibleMessages(otherUid).limit(51).get()));
  it('denies a query without a limit', () => expectDenied(queryVisibleMessages(otherUid).get()));
});

describe('sending', () => {
  it.each(AGE_BANDS)('accepts roomId=%s', (roomId) =>
    expect(sendMessage({ roomId })).resolves.toBeUndefined(),
  );

  it.each([
    ['one character', { text: 'a' }],
    ['500 Japanese characters', { text: 'あ'.repeat(MESSAGE_MAX_LENGTH) }],
    ['emoji of 500 UTF-16 units', { text: '👶'.repeat(MESSAGE_MAX_LENGTH / 2) }],
    ['several lines', { text: '\nHello\n\nagain' }],
    ['deleted=false', { deleted: false }],
  ])('accepts %s', (_name, message) => expect(sendMessage({ message })).resolves.toBeUndefined());

  it.each([
    ['a forged nickname', { nickname: 'Dakko staff' }],
    ['a forged time', { createdAt: new Date() }],
    ['empty text', { text: '' }],
    ['ASCII whitespace', { text: ' \t\r\n' }],
    ['U+3000', { text: '\u3000\u3000' }],
    ['no-break and zero-width spaces', { text: '\u00a0\u200b\ufeff' }],
    ['501 characters', { text: 'a'.repeat(MESSAGE_MAX_LENGTH + 1) }],
    ['text that is not a string', { text: ['Hello'] }],
    ['the roomId of another room', { roomId: '0-2' }],
    ['hidden=true', { hidden: true }],
    ['deleted=true', { deleted: true }],
    ['an unknown field', { isStaff: true }],
  ])('denies %s', (_name, message) => expectDenied(sendMessage({ message })));

  it('denies an unknown room', () => expectDenied(sendMessage({ roomId: 'private' })));
  it('denies a guest', () => expectDenied(sendMessage({ uid: null })));
  it('denies the userId of another member', () => expectDenied(sendMessage({ uid: otherUid })));

  it('denies a user without a profile', () => {
    const uid = randomUUID();

    return expectDenied(sendMessage({ uid, message: { userId: uid } }));
  });

  it('denies a banned member', async () => {
    await writeAsServer(`users/${authorUid}`, { isBanned: true });

    await expectDenied(sendMessage());
  });

  it('denies lifting one’s own ban', async () => {
    await writeAsServer(`users/${authorUid}`, { isBanned: true });

    await expectDenied(connectAs(authorUid).doc(`users/${authorUid}`).update({ isBanned: false }));
  });
});

describe('the rate limit', () => {
  const getRateLimitReference = (uid: string | null) =>
    connectAs(uid).doc(`chatRateLimits/${authorUid}`);

  it('accepts a second message after 3 seconds', async () => {
    await storeRateLimit(MESSAGE_INTERVAL_MS);

    await expect(sendMessage()).resolves.toBeUndefined();
  });

  it.each([ROOM_ID, '0-2'])(
    'denies a second message within 3 seconds in roomId=%s',
    async (roomId) => {
      await sendMessage();

      await expectDenied(sendMessage({ roomId }));
    },
  );

  it('accepts one of 3 concurrent messages', async () => {
    const results = await Promise.allSettled([sendMessage(), sendMessage(), sendMessage()]);

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it.each([2, 50])('denies %i messages in one batch', (messageCount) => {
    const extraPaths = Array.from(
      { length: messageCount - 1 },
      () => `${MESSAGES_PATH}/${randomUUID()}`,
    );

    return expectDenied(sendMessage({ extraPaths }));
  });

  it.each([
    ['is too long for the ID of a report', 'a'.repeat(1490)],
    ['the operator cannot type', 'a\u0007b'],
  ])('denies a messageId that %s', (_, messageId) => expectDenied(sendMessage({ messageId })));

  it('denies one messageId in two rooms', () => {
    const messageId = randomUUID();

    return expectDenied(
      sendMessage({ messageId, extraPaths: [`chatRooms/0-2/messages/${messageId}`] }),
    );
  });

  it('denies a message without the rate limit', () =>
    expectDenied(connectAs(authorUid).collection(MESSAGES_PATH).add(createMessageFields())));

  it.each([{ messageId: 'other' }, { roomId: '0-2' }, { sentAt: new Date(0) }, { count: 0 }])(
    'denies the fields %j',
    (rateLimit) => expectDenied(sendMessage({ rateLimit })),
  );

  it('denies a reset', async () => {
    await storeRateLimit(MESSAGE_INTERVAL_MS);

    await expectDenied(getRateLimitReference(authorUid).update({ sentAt: new Date(0) }));
  });

  it('denies a reset that names an earlier message', async () => {
    const messageId = randomUUID();
    await writeAsServer(`${MESSAGES_PATH}/${messageId}`, createMessageFields());
    const fields = createRateLimitFields(messageId, { sentAt: new Date(0) });

    await expectDenied(getRateLimitReference(authorUid).set(fields));
  });

  it('denies a deletion', async () => {
    await sendMessage();

    await expectDenied(getRateLimitReference(authorUid).delete());
  });

  it('lets the author read it', async () => {
    await storeRateLimit(0);

    expect((await getRateLimitReference(authorUid).get()).get('messageId')).toBe('earlier');
  });

  describe.each(['other member', 'guest'])('the %s', (role) => {
    it('cannot read it', () => expectDenied(getRateLimitReference(getUid(role)).get()));
    it('cannot write it', () =>
      expectDenied(getRateLimitReference(getUid(role)).set(createRateLimitFields('other'))));
  });
});

describe('changing a message', () => {
  const SOFT_DELETION = { deleted: true, text: '' };

  it('lets the author soft-delete it', async () => {
    const reference = connectAs(authorUid).doc(await storeMessage());

    await reference.update(SOFT_DELETION);

    expect((await reference.get()).data()).toMatchObject(SOFT_DELETION);
  });

  it.each(['other member', 'guest'])('denies the %s a soft deletion', async (role) => {
    const path = await storeMessage();

    await expectDenied(connectAs(getUid(role)).doc(path).update(SOFT_DELETION));
  });

  it.each([
    ['an edit', {}, { text: 'Edited' }],
    ['a soft deletion that keeps the text', {}, { deleted: true }],
    ['a soft deletion that changes the nickname', {}, { ...SOFT_DELETION, nickname: 'Other' }],
    ['emptying the text without deleting', { deleted: false }, { text: '' }],
    ['hiding', {}, { hidden: true }],
    ['undoing a soft deletion', SOFT_DELETION, { deleted: false }],
    ['restoring a hidden message', { hidden: true }, { hidden: false }],
    ['a soft deletion of a hidden message', { hidden: true }, SOFT_DELETION],
  ])('denies the author %s', async (_name, storedFields, changes) => {
    const path = await storeMessage(storedFields);

    await expectDenied(connectAs(authorUid).doc(path).update(changes));
  });

  it('denies an author without a profile a soft deletion', async () => {
    const uid = randomUUID();
    const path = await storeMessage({ userId: uid });

    await expectDenied(connectAs(uid).doc(path).update(SOFT_DELETION));
  });

  it('denies the author a hard deletion', async () => {
    const path = await storeMessage();

    await expectDenied(connectAs(authorUid).doc(path).delete());
  });
});
