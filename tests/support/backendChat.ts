import { randomUUID } from 'node:crypto';

import { PROJECT_ID, TEST_PORTS } from '../../dev/emulatorConfig';
import { type ChatMessage, chatMessageSchema } from '../../src/domain/chat/schemas';
import type { AgeBand } from '../../src/domain/children/age';
import { EMULATOR_HOST, readDocument, writeDocuments } from './backend';

const DOCUMENTS_NAME = `projects/${PROJECT_ID}/databases/(default)/documents`;
const COMMIT_URL = `http://${EMULATOR_HOST}:${TEST_PORTS.firestore}/v1/${DOCUMENTS_NAME}:commit`;

export type MessageDraft = Partial<Omit<ChatMessage, 'roomId'>>;

const createdPaths: string[] = [];

const getMessagePath = (roomId: AgeBand, messageId: string) =>
  `chatRooms/${roomId}/messages/${messageId}`;

/**
 * By default each draft has a unique author and text, and they are the room's newest messages in
 * the given order. They are deleted after the test, because all tests share the rooms.
 */
export async function createMessages(
  roomId: AgeBand,
  drafts: MessageDraft[],
): Promise<ChatMessage[]> {
  const firstCreatedAt = Date.now() - drafts.length;
  const messages = drafts.map((draft, index) =>
    chatMessageSchema.parse({
      id: randomUUID(),
      roomId,
      userId: randomUUID(),
      nickname: 'Yuki',
      text: `Message ${randomUUID().slice(0, 8)}`,
      createdAt: firstCreatedAt + index,
      hidden: false,
      ...draft,
    }),
  );
  const documents = messages.map(({ id, createdAt, ...fields }) => ({
    path: getMessagePath(roomId, id),
    fields: { ...fields, createdAt: new Date(createdAt) },
  }));
  createdPaths.push(...documents.map(({ path }) => path));
  await writeDocuments(documents);
  return messages;
}

export async function readMessage(roomId: AgeBand, messageId: string): Promise<ChatMessage> {
  return chatMessageSchema.parse(await readDocument(getMessagePath(roomId, messageId)));
}

async function deleteCreatedMessages(): Promise<void> {
  const writes = createdPaths.splice(0).map((path) => ({ delete: `${DOCUMENTS_NAME}/${path}` }));
  if (writes.length === 0) return;
  const response = await fetch(COMMIT_URL, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ writes }),
  });
  if (!response.ok) {
    throw new Error(`Deleting messageCount=${writes.length} gave status=${response.status}`);
  }
}

afterEach(deleteCreatedMessages);
