import { signInWithEmailAndPassword } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';
import { SECOND_MS } from '@/domain/time/durations';
import { sendMessage, subscribeToMessages } from '@/services/chat/messages';
import { NETWORK_TIMEOUT_MS } from '@/services/timeout';

import { PROJECT_ID, TEST_PORTS } from '../../dev/emulatorConfig';
import {
  createDevice,
  fillField,
  findControl,
  press,
  pressElement,
  renderApp,
  restartApp,
  screen,
  scrollToRow,
  submitSignIn,
  waitFor,
  waitForPath,
  waitForText,
  within,
} from '../support/app';
import { clearFault, injectFault, retryThroughFaults } from '../support/app/faults';
import { connectFirebase, disconnectFirebase } from '../support/app/firebase';
import {
  createMember,
  EMULATOR_HOST,
  readDocument,
  readMatchingDocuments,
  updateDocument,
  writeDocument,
} from '../support/backend';
import { createMessages, readMessage } from '../support/backendChat';
import { createChild } from '../support/backendLog';

// Rooms are global, so a message in the main project would show a banner in other files' apps.
jest.mock('../../dev/emulatorConfig', () => {
  const config = jest.requireActual('../../dev/emulatorConfig');
  const projectId = `demo-chat-${jest.requireActual('node:crypto').randomUUID().slice(0, 8)}`;
  return {
    ...config,
    PROJECT_ID: projectId,
    FIREBASE_OPTIONS: { ...config.FIREBASE_OPTIONS, projectId },
  };
});

beforeAll(async () => {
  const url = `http://${EMULATOR_HOST}:${TEST_PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}:securityRules`;
  const rules = { files: [{ content: readFileSync('firestore.rules', 'utf8') }] };
  const response = await fetch(url, { method: 'PUT', body: JSON.stringify({ rules }) });
  if (!response.ok) throw new Error(`Loading the rules gave status=${response.status}`);
});

const ROOM_ID = '3-5';
const MESSAGES_PATH = `chatRooms/${ROOM_ID}/messages`;
const createText = () => `Hello ${randomUUID().slice(0, 8)}`;
const readMessagesWithText = (text) => readMatchingDocuments(MESSAGES_PATH, 'text', text);

/** A member with a 3-month-old child. */
async function createParent(nickname = 'Hana') {
  const member = await createMember({ nickname });
  await createChild(member.uid, { birthDate: addCalendarDays(getLocalDate(Date.now()), -100) });
  return member;
}

async function openApp({ path = `/chat/${ROOM_ID}`, device = createDevice() } = {}) {
  const member = await createParent();
  await renderApp({ member, path, device });
  return { ...device, member };
}

async function submitMessage(text) {
  await fillField('Message', text);
  await press('Send');
}

function findMessageRow(text) {
  return waitFor(() => {
    const rows = screen.getAllByTestId('chat-message');
    const row = rows.find((element) => within(element).queryByText(text));
    if (!row) throw new Error(`No message row has text=${text}`);
    return row;
  });
}

async function openOptions(text) {
  pressElement(within(await findMessageRow(text)).getByRole('button'));
}

function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

describe('rooms', () => {
  it('check 11: two members with 3-month-old children see each other’s messages', async () => {
    const [question, answer] = [createText(), createText()];
    const peer = await createParent('Ken');
    const peerDevice = createDevice();
    const firebase = connectFirebase(peerDevice);
    await signInWithEmailAndPassword(firebase.auth, peer.email, peer.password);
    const receivedTexts = [];
    const unsubscribe = subscribeToMessages(firebase.firestore, {
      roomId: ROOM_ID,
      maxCount: 50,
      onChange: ({ docs }) => receivedTexts.push(...docs.map((message) => message.get('text'))),
      onError: jest.fn(),
    });
    try {
      await openApp({ path: '/parents' });
      await waitForText('Your room');
      await press(/^3–5 months/);

      await submitMessage(question);
      await waitFor(() => expect(receivedTexts).toContain(question));
      await sendMessage(
        { firebase, clock: peerDevice.clock },
        { id: randomUUID(), roomId: ROOM_ID, userId: peer.uid, nickname: 'Ken', text: answer },
      );

      expect(within(await findMessageRow(answer)).getByText('Ken')).toBeTruthy();
    } finally {
      unsubscribe();
      await disconnectFirebase(firebase);
    }
  });

  it('sends a guest to Sign in and back to the room', async () => {
    const member = await createParent();
    await renderApp({ path: '/parents' });

    await press(/^24\+ months/);
    await submitSignIn(member);

    await waitForText('You can write in the room for your child’s age.');
    expect(screen.getByRole('heading', { name: '24+ months' })).toBeTruthy();
  });

  it('loads earlier messages after the newest page has moved', async () => {
    const drafts = Array.from({ length: 53 }, (_, index) => ({ text: `Number ${index}` }));
    await createMessages('6-8', drafts);
    await openApp({ path: '/chat/6-8' });
    await findMessageRow('Number 52');
    await createMessages('6-8', [{ text: 'Number 53' }]);
    await findMessageRow('Number 53');

    await waitFor(() => {
      scrollToRow(screen.getAllByTestId('chat-message')[0], 0);
      screen.getByText('Number 0');
    });

    for (const { text } of drafts.slice(0, 6)) expect(screen.getAllByText(text)).toHaveLength(1);
  });

  it('removes a hidden message that has left the newest page', async () => {
    const drafts = Array.from({ length: 49 }, (_, index) => ({ text: `Number ${index}` }));
    const [oldestMessage] = await createMessages('6-8', drafts);
    await openApp({ path: '/chat/6-8' });
    await findMessageRow('Number 48');
    await createMessages('6-8', [{ text: 'Number 49' }, { text: 'Number 50' }]);
    await findMessageRow('Number 50');
    await waitFor(() => {
      scrollToRow(screen.getAllByTestId('chat-message')[0], 0);
      screen.getByText('Number 0');
    });

    await updateDocument(`chatRooms/6-8/messages/${oldestMessage.id}`, { hidden: true });

    await waitForTextRemoval('Number 0');
  });

  it('removes a message that the server hides', async () => {
    const [{ id, text }] = await createMessages(ROOM_ID, [{}]);
    await openApp();
    await findMessageRow(text);

    await updateDocument(`${MESSAGES_PATH}/${id}`, { hidden: true });

    await waitForTextRemoval(text);
  });

  it('shows the stored tail offline, with the composer disabled', async () => {
    const [{ text }] = await createMessages(ROOM_ID, [{}]);
    const { connectivity } = await openApp();
    await findMessageRow(text);
    await screen.findByLabelText('Message');

    connectivity.setOnline(false);
    await restartApp({ path: `/chat/${ROOM_ID}` });

    await findMessageRow(text);
    await waitForText('Connect to send messages');
    expect(screen.getByLabelText('Message').props.editable).toBe(false);
  });

  it('clears the stored tail at sign-out', async () => {
    const [{ text }] = await createMessages(ROOM_ID, [{}]);
    const { storage } = await openApp();
    const listChatKeys = async () =>
      (await storage.getAllKeys()).filter((key) => key.includes('/chat/'));
    await findMessageRow(text);
    expect(await listChatKeys()).toHaveLength(1);

    await restartApp({ path: '/settings' });
    await press('Sign out');
    await press('Yes, sign out');

    await waitFor(async () => expect(await listChatKeys()).toEqual([]));
  });
});

describe('composer', () => {
  it('disables Send for 3 seconds after a message', async () => {
    const { clock } = await openApp();
    await submitMessage(createText());
    await waitForText('You can send again in 3s');
    await fillField('Message', createText());

    for (const seconds of [3, 2, 1]) {
      await waitForText(`You can send again in ${seconds}s`);
      expect(await findControl('Send')).toBeDisabled();
      clock.advance(SECOND_MS);
    }

    expect(await findControl('Send')).toBeEnabled();
  });

  it.each([
    ['of 501 characters', 'a'.repeat(501), 'That’s 1 character too long'],
    ['with a blocked word', 'ｼﾈ', 'Some of these words could hurt. Please rephrase.'],
  ])('refuses a text %s', async (_, text, expectedError) => {
    await openApp();

    await submitMessage(text);

    await waitForText(expectedError);
    expect(await readMessagesWithText(text)).toEqual([]);
  });

  it('keeps the text of a failed send, and does not post it again if it had arrived', async () => {
    const text = createText();
    const createId = jest.fn(() => randomUUID());
    const { member } = await openApp({ device: { ...createDevice(), createId } });
    const rateLimitPath = `chatRateLimits/${member.uid}`;
    await writeDocument(rateLimitPath, { sentAt: new Date(Date.now() + 600 * SECOND_MS) });
    await submitMessage(text);
    await waitForText(/^Couldn’t send/);
    const id = createId.mock.results.at(-1).value;
    await createMessages(ROOM_ID, [{ id, text, userId: member.uid }]);
    await writeDocument(rateLimitPath, { sentAt: new Date(0) });

    await press('Send');

    await waitFor(() => expect(screen.getByLabelText('Message').props.value).toBe(''));
    expect(await readMessagesWithText(text)).toHaveLength(1);
  });

  it('gives way to an explanation when the member is banned', async () => {
    const { member } = await openApp();

    await updateDocument(`users/${member.uid}`, { isBanned: true });

    await waitForText('Your posting is suspended');
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('moderation', () => {
  it('reports a message with a reason', async () => {
    const [{ id, text }] = await createMessages(ROOM_ID, [{}]);
    const { member } = await openApp();

    await openOptions(text);
    await press('Report');
    await press(/Spam or advertising/, 'radio');
    await press('Send report');

    await waitForText('Thank you. We’ll take a look.');
    expect(await readDocument(`reports/${id}_${member.uid}`)).toMatchObject({ reason: 'spam' });
  });

  it('hides a member’s messages from a block until the unblock', async () => {
    const [{ text }] = await createMessages(ROOM_ID, [{}]);
    await openApp({ path: '/parents' });
    await press(/^3–5 months/);

    await openOptions(text);
    await press('Hide all of their messages');
    await press('Block');
    await waitForText('Yuki is blocked');
    await waitForTextRemoval(text);

    await press('Back');
    await press(/^Blocked members/);
    await press('Unblock');
    await waitForText('You haven’t blocked anyone');
    await press('Back');
    await press(/^3–5 months/);
    await findMessageRow(text);
  });

  it('deletes the member’s own message', async () => {
    const { member } = await openApp();
    const [{ id, text }] = await createMessages(ROOM_ID, [{ userId: member.uid }]);

    await openOptions(text);
    await press('Delete');

    await findMessageRow('Message deleted');
    expect(await readMessage(ROOM_ID, id)).toMatchObject({ deleted: true, text: '' });
  });
});

describe('faults', () => {
  const OFFLINE_TEXT = 'No connection. Try again when you’re online.';

  it('leaves out a malformed message', async () => {
    const [valid, malformed] = await createMessages(ROOM_ID, [{}, {}]);
    await updateDocument(`${MESSAGES_PATH}/${malformed.id}`, { nickname: ['malformed'] });

    await openApp();

    await findMessageRow(valid.text);
    expect(screen.queryByText(malformed.text)).toBeNull();
  });

  it('times out on earlier messages, and loads them on Retry', async () => {
    const drafts = Array.from({ length: 51 }, (_, index) => ({ text: `Number ${index}` }));
    await createMessages('6-8', drafts);
    const device = await openApp({ path: '/parents' });
    const stalledRequest = injectFault(device, 'stall', 'startAt%22%3A%7B%22before%22%3Afalse');
    await press(/^6–8 months/);
    scrollToRow(await findMessageRow('Number 50'), 0);
    await stalledRequest;
    device.clock.advance(NETWORK_TIMEOUT_MS);
    clearFault();

    await press('Couldn’t load more. Retry');

    await waitFor(() => {
      scrollToRow(screen.getAllByTestId('chat-message')[0], 0);
      expect(screen.getByText('Number 0')).toBeVisible();
    });
  });

  it('marks the stored tail as outdated after a stall, and catches up on Retry', async () => {
    const [storedMessage] = await createMessages(ROOM_ID, [{}]);
    const device = await openApp({ path: '/parents' });
    await press(/^3–5 months/);
    await findMessageRow(storedMessage.text);
    await press('Back');
    const stalledRequest = injectFault(device, 'stall', '%22limit%22%3A50');
    await press(/^3–5 months/);
    await stalledRequest;
    device.clock.advance(NETWORK_TIMEOUT_MS);
    clearFault();
    const [{ text }] = await createMessages(ROOM_ID, [{}]);

    await press('Not up to date. Retry');

    expect(await findMessageRow(text)).toBeVisible();
  });

  it('posts a message once, however its attempts fail', async () => {
    const text = createText();
    const device = await openApp();
    await fillField('Message', text);

    await retryThroughFaults(device, {
      requestText: text,
      buttonName: 'Send',
      errorText: /^Couldn’t send/,
    });

    await waitFor(() => expect(screen.getByLabelText('Message').props.value).toBe(''));
    expect(await readMessagesWithText(text)).toHaveLength(1);
  });

  it.each([
    ['Send report', 'reporterId', 'Thank you. We’ll take a look.', [['Report'], [/Spam/, 'radio']]],
    ['Block', 'blockedUserId', 'Yuki is blocked', [['Hide all of their messages']]],
  ])('finishes %s, however its attempts fail', async (buttonName, requestText, doneText, steps) => {
    const [{ text }] = await createMessages(ROOM_ID, [{}]);
    const device = await openApp();
    await openOptions(text);
    for (const [name, role] of steps) await press(name, role);

    await retryThroughFaults(device, { requestText, buttonName, errorText: OFFLINE_TEXT });

    expect(await screen.findByText(doneText)).toBeVisible();
  });

  it('deletes a message, however its attempts fail', async () => {
    const device = await openApp();
    const [{ text }] = await createMessages(ROOM_ID, [{ userId: device.member.uid }]);
    await openOptions(text);

    await retryThroughFaults(device, {
      requestText: '"deleted"',
      buttonName: 'Delete',
      errorText: OFFLINE_TEXT,
    });

    await waitForTextRemoval('Delete this message?');
    expect(await findMessageRow('Message deleted')).toBeVisible();
  });

  it('unblocks a member, however its attempts fail', async () => {
    const member = await createParent();
    const block = { userId: member.uid, blockedUserId: 'yuki', blockedNickname: 'Yuki' };
    await writeDocument(`blocks/${member.uid}_yuki`, { ...block, createdAt: new Date() });
    const device = await renderApp({ member, path: '/chat/blocked' });

    await retryThroughFaults(device, {
      requestText: '"delete"',
      buttonName: 'Unblock',
      errorText: OFFLINE_TEXT,
    });

    expect(await screen.findByText('You haven’t blocked anyone')).toBeVisible();
  });
});

describe('notices', () => {
  const NOTICE_TITLE = 'Yuki in 3–5 months';

  /** Posts until a banner shows, because a message before the first snapshot is not new. */
  async function openAppWithNotice() {
    const app = await openApp({ path: '/' });
    await findControl(/Switch child/);
    app.clock.advance(4 * SECOND_MS);
    await waitFor(
      async () => {
        if (!screen.queryByText(NOTICE_TITLE)) await createMessages(ROOM_ID, [{}]);
        screen.getByText(NOTICE_TITLE);
      },
      { interval: 500 },
    );
    return app;
  }

  it('opens the room from the banner of a new message', async () => {
    await openAppWithNotice();

    await press(new RegExp(NOTICE_TITLE));

    await waitForPath(`/chat/${ROOM_ID}`);
  });

  it('shows no banner once the chat toggle is off', async () => {
    const { member } = await openAppWithNotice();
    const notifications = { campaigns: true, chat: false, reminders: false };
    await updateDocument(`users/${member.uid}`, { notifications, pointBalance: 1 });
    await findControl(/^1 point/);

    await createMessages(ROOM_ID, [{ nickname: 'Ken' }]);

    // A later change on the same stream shows that the message would have arrived.
    await updateDocument(`users/${member.uid}`, { pointBalance: 2 });
    await findControl(/^2 points/);
    expect(screen.queryByText('Ken in 3–5 months')).toBeNull();
  });

  it('shows no banner while the room is on screen', async () => {
    await openAppWithNotice();
    await press(new RegExp(NOTICE_TITLE));
    await screen.findByLabelText('Message');

    const [{ text }] = await createMessages(ROOM_ID, [{ nickname: 'Ken' }]);

    await findMessageRow(text);
    expect(screen.queryByText('Ken in 3–5 months')).toBeNull();
  });
});
