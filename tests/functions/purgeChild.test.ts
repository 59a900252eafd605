import { randomUUID } from 'node:crypto';

import { handlePurgeChild } from '../../functions/src/children/purgeChild';
import { connectHandlers } from '../support/backendHandlers';

const { firestore, writeDocuments, readDocument, readMatchingDocuments } = connectHandlers();

async function createChildWithEntries(entryCount: number): Promise<string> {
  const childId = randomUUID();
  const child = {
    name: 'Haru',
    birthDate: '2026-08-31',
    dueDate: '2026-09-02',
    sex: 'f',
    caregiverIds: ['papa'],
    memberNicknames: { papa: 'Papa' },
  };
  const entries = Array.from({ length: entryCount }, () => ({
    path: `logEntries/${randomUUID()}`,
    fields: { childId },
  }));
  await writeDocuments([{ path: `children/${childId}`, fields: child }, ...entries]);
  return childId;
}

const countEntries = async (childId: string) =>
  (await readMatchingDocuments('logEntries', 'childId', childId)).length;

it('removes more entries than one page holds', async () => {
  const childId = await createChildWithEntries(410);

  await handlePurgeChild(firestore, childId);

  expect(await countEntries(childId)).toBe(0);
});

it("keeps another child's entries", async () => {
  const siblingId = await createChildWithEntries(2);

  await handlePurgeChild(firestore, await createChildWithEntries(2));

  expect(await countEntries(siblingId)).toBe(2);
});

it('blanks the personal fields of the tombstone', async () => {
  const childId = await createChildWithEntries(0);

  await handlePurgeChild(firestore, childId);

  expect(await readDocument(`children/${childId}`)).toMatchObject({
    name: '',
    birthDate: null,
    dueDate: null,
    sex: 'unset',
  });
});

it('removes the members from the tombstone', async () => {
  const childId = await createChildWithEntries(0);

  await handlePurgeChild(firestore, childId);

  const tombstone = await readDocument(`children/${childId}`);
  expect([tombstone?.caregiverIds, tombstone?.memberNicknames]).toEqual([[], {}]);
});

it.each(['caregiverInvites', 'logImports'])("removes the child's %s", async (collectionName) => {
  const childId = await createChildWithEntries(0);
  const path = `${collectionName}/${childId}`;
  await writeDocuments([{ path, fields: { childId } }]);

  await handlePurgeChild(firestore, childId);

  expect(await readDocument(path)).toBeUndefined();
});
