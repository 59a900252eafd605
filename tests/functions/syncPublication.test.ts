import { randomUUID } from 'node:crypto';

import { handleSyncPublication } from '../../functions/src/content/syncPublication';
import { connectHandlers, NOW } from '../support/backendHandlers';

const { firestore } = connectHandlers();

const PAST = new Date(NOW - 1000);
const PRESENT = new Date(NOW);
const FUTURE = new Date(NOW + 1);

async function createItem(fields: {
  isPublished: boolean;
  publishedAt: Date;
  expiresAt?: unknown;
}) {
  const reference = firestore.doc(`content/${randomUUID()}`);
  await reference.create(fields);
  return reference;
}

afterEach(() => firestore.recursiveDelete(firestore.collection('content')));

it.each([
  ['publishes an item at publishedAt', false, PRESENT, null, true],
  ['leaves a scheduled item unpublished', false, FUTURE, null, false],
  ['leaves an item published until expiresAt', true, PAST, FUTURE, true],
  ['withdraws an item at expiresAt', true, PAST, PRESENT, false],
  ['leaves an expired item unpublished', false, PAST, PRESENT, false],
  ['withdraws an item that was postponed', true, FUTURE, null, false],
  ['publishes an expired item that was extended', false, PAST, FUTURE, true],
])('%s', async (_name, isPublished, publishedAt, expiresAt, expected) => {
  const item = await createItem({ isPublished, publishedAt, expiresAt });

  await handleSyncPublication(firestore, NOW);

  expect((await item.get()).get('isPublished')).toBe(expected);
});

it('publishes more items than one page holds', async () => {
  const batch = firestore.batch();
  for (let index = 0; index < 250; index += 1) {
    batch.create(firestore.collection('content').doc(), { isPublished: false, publishedAt: PAST });
  }
  await batch.commit();

  await handleSyncPublication(firestore, NOW);

  expect((await firestore.collection('content').where('isPublished', '==', true).get()).size).toBe(
    250,
  );
});

it('publishes the other items before it reports a malformed one', async () => {
  await createItem({ isPublished: false, publishedAt: PAST, expiresAt: 'soon' });
  const item = await createItem({ isPublished: false, publishedAt: PRESENT });

  await expect(handleSyncPublication(firestore, NOW)).rejects.toThrow('errorCount=1');

  expect((await item.get()).get('isPublished')).toBe(true);
});
