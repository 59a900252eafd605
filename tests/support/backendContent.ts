import { randomUUID } from 'node:crypto';

import { PROJECT_ID, TEST_PORTS } from '../../dev/emulatorConfig';
import { type Content, contentSchema } from '../../src/domain/content/schemas';
import { EMULATOR_HOST, writeDocuments } from './backend';

const DOCUMENTS_PATH = `projects/${PROJECT_ID}/databases/(default)/documents`;
const COMMIT_URL = `http://${EMULATOR_HOST}:${TEST_PORTS.firestore}/v1/${DOCUMENTS_PATH}:commit`;

const contentIds: string[] = [];

/** By default a published English news item for everyone, with a unique title. */
function buildContent(fields: Partial<Content>): Content {
  return contentSchema.parse({
    id: randomUUID(),
    kind: 'news',
    locale: 'en',
    title: `Title ${randomUUID().slice(0, 8)}`,
    body: `Body ${randomUUID().slice(0, 8)}`,
    publishedAt: Date.now(),
    isPublished: true,
    ...fields,
  });
}

/** The items are deleted after the test, because all tests share one collection. */
function writeContents(contents: Content[]): Promise<void> {
  contentIds.push(...contents.map(({ id }) => id));
  return writeDocuments(
    contents.map(({ id, publishedAt, expiresAt, ...fields }) => ({
      path: `content/${id}`,
      fields: {
        ...fields,
        publishedAt: new Date(publishedAt),
        expiresAt: expiresAt === null ? null : new Date(expiresAt),
      },
    })),
  );
}

export async function createContent(fields: Partial<Content> = {}): Promise<Content> {
  const content = buildContent(fields);
  await writeContents([content]);
  return content;
}

export function createContentBatch(itemCount: number, fields: Partial<Content>): Promise<void> {
  return writeContents(Array.from({ length: itemCount }, () => buildContent(fields)));
}

/** One commit, because the emulator runs every open query again after each. */
async function deleteContents(): Promise<void> {
  if (contentIds.length === 0) return;
  const writes = contentIds.splice(0).map((id) => ({ delete: `${DOCUMENTS_PATH}/content/${id}` }));
  const response = await fetch(COMMIT_URL, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ writes }),
  });
  if (!response.ok) {
    throw new Error(`Deleting itemCount=${writes.length} gave status=${response.status}`);
  }
}

afterEach(deleteContents);
