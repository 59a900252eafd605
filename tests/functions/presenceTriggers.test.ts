import { randomInt } from 'node:crypto';

import { mapCountsSchema } from '../../src/domain/map/schemas';
import { createMember, readChildren, readDocument, updateDocument } from '../support/backend';
import { callFunction } from '../support/backendCallables';
import { waitUntil } from '../support/waitUntil';

/** A cell in the sea west of Ogasawara, where the seed has no family. */
function generateCellId(): string {
  return `${randomInt(38, 48)}40${randomInt(8)}${randomInt(8)}${randomInt(1, 5)}`;
}

async function createPresentMember(cellId: string) {
  const member = await createMember({ child: { dueDate: '2099-01-01' } });
  await updateDocument(`users/${member.uid}`, { mapVisible: true });
  await callFunction(member, 'updatePresence', { cellId });
  return member;
}

async function readPublishedCount(cellId: string) {
  return mapCountsSchema.parse(await readDocument('mapCounts/prenatal')).counts[cellId];
}

it('refuses a cell outside Japan', async () => {
  const seoulCellId = '5626271';

  const response = await callFunction(await createMember(), 'updatePresence', {
    cellId: seoulCellId,
  });

  expect(response.outcome).toBe('invalidRequest');
});

it('withdraws a cell of 3 families when one opts out', async () => {
  const cellId = generateCellId();
  await createPresentMember(cellId);
  await createPresentMember(cellId);
  const { uid } = await createPresentMember(cellId);
  expect(await readPublishedCount(cellId)).toBe(3);

  await updateDocument(`users/${uid}`, { mapVisible: false });

  await waitUntil(async () => expect(await readPublishedCount(cellId)).toBeUndefined());
}, 120_000);

it('moves the presence when a birth date is entered', async () => {
  const { uid } = await createPresentMember(generateCellId());
  const [child] = await readChildren(uid);

  await updateDocument(`children/${child?.id}`, { birthDate: '2020-01-01' });

  await waitUntil(async () =>
    expect(await readDocument(`mapPresence/${uid}`)).toMatchObject({ ageBand: '24+' }),
  );
});
