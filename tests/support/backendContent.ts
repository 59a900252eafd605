import { randomUUID } from 'node:crypto';

import { PROJECT_ID, TEST_PORTS } from '../../dev/emulatorConfig';
import { type Content, contentSchema } from '../../src/domain/content/schemas';
import { EMULATOR_HOST, writeDocument } from './backend';

const CONTENT_URL = `http://${EMULATOR_HOST}:${TEST_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/content`;

const contentIds: string[] = [];

/**
 * By default a published English news item for everyone, with a unique title. It is deleted after
 * the test, because all tests share one collection.
 */
export async function createContent(fields: Partial<Content> = {}): Promise<Content> {
  const content = contentSchema.parse({
    id: randomUUID(),
    kind: 'news',
    locale: 'en',
    title: `Title ${randomUUID().slice(0, 8)}`,
    body: `Body ${randomUUID().slice(0, 8)}`,
    publishedAt: Date.now(),
    isPublished: true,
    ...fields,
  });
  const { id, publishedAt, expiresAt, ...storedFields } = content;
  contentIds.push(id);
  await writeDocument(`content/${id}`, {
    ...storedFields,
    publishedAt: new Date(publishedAt),
    expiresAt: expiresAt === null ? null : new Date(expiresAt),
  });
  return content;
}

async function deleteContent(contentId: string): Promise<void> {
  const response = await fetch(`${CONTENT_URL}/${contentId}`, {
    method: 'DELETE',
    headers: { Authorization: 'Bearer owner' },
  });
  if (!response.ok) {
    throw new Error(`Deleting contentId=${contentId} gave status=${response.status}`);
  }
}

afterEach(() => Promise.all(contentIds.splice(0).map(deleteContent)));
