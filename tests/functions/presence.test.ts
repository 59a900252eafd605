import { writeDocuments } from '../../dev/seed/batches';
import {
  createCountDocuments,
  createPresenceDocuments,
  generatePresences,
} from '../../dev/seed/map';
import { DELETION_STEPS } from '../../functions/src/accounts/deletionSteps';
import { REVIEW_PAGE_SIZE } from '../../functions/src/map/reconcilePresence';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/durations';
import { describeRefusal, NOW, parseJapanTime } from '../support/backendHandlers';
import {
  BIRTH_DATE,
  connectMapHandlers,
  OSAKA_CELL_ID,
  TOKYO_CELL_ID,
} from '../support/backendMap';

const backend = connectMapHandlers();
const { firestore, createFamily, createPresentFamily, readCounts, readPresence } = backend;
const { reconcilePresence, reviewPresence, updatePresence, writeChild } = backend;

/** Returns the uid of the last one. */
async function createFourFamilies(): Promise<string> {
  for (let index = 0; index < 3; index += 1) await createPresentFamily();
  return createPresentFamily();
}

describe('updatePresence', () => {
  it("stores the cell with the active child's band", async () => {
    const uid = await createFamily({ birthDate: '2024-01-01', isActive: false });
    await writeChild(uid, 'second', { birthDate: BIRTH_DATE });

    expect(await updatePresence(uid)).toEqual({ isUpdated: true });

    expect(await readPresence(uid)).toMatchObject({ cellId: TOKYO_CELL_ID, ageBand: '3-5' });
  });

  it('refuses a member who has not opted in', async () => {
    const uid = await backend.createProfile({ child: { birthDate: BIRTH_DATE } });

    await expect(updatePresence(uid)).rejects.toMatchObject(describeRefusal('mapOptInRequired'));
  });

  it('refuses a member whose only child is deleted', async () => {
    const uid = await createFamily({ birthDate: BIRTH_DATE, deleted: true });

    await expect(updatePresence(uid)).rejects.toMatchObject(describeRefusal('childRequired'));
  });

  it.each([
    [HOUR_MS - 1, false, TOKYO_CELL_ID],
    [HOUR_MS, true, OSAKA_CELL_ID],
  ])('after %i ms returns isUpdated=%s', async (elapsedMs, isUpdated, cellId) => {
    const uid = await createPresentFamily();

    expect(await updatePresence(uid, OSAKA_CELL_ID, NOW + elapsedMs)).toEqual({ isUpdated });

    expect(await readPresence(uid)).toMatchObject({ cellId });
  });

  it('counts a family once after a refresh in the same cell', async () => {
    const uid = await createFourFamilies();

    await updatePresence(uid, TOKYO_CELL_ID, NOW + HOUR_MS);

    expect(await readCounts()).toEqual({ [TOKYO_CELL_ID]: 4 });
  });

  it('counts each of 4 concurrent families', async () => {
    const uids = await Promise.all(Array.from({ length: 4 }, () => createFamily()));

    await Promise.all(uids.map((uid) => updatePresence(uid)));

    expect(await readCounts()).toEqual({ [TOKYO_CELL_ID]: 4 });
  });
});

describe('reconcilePresence', () => {
  it('subtracts an opt-out once when the event is delivered twice', async () => {
    const uid = await createFourFamilies();
    await backend.updateDocument(`users/${uid}`, { mapVisible: false });

    await reconcilePresence(uid);
    await reconcilePresence(uid);

    expect(await readCounts()).toEqual({ [TOKYO_CELL_ID]: 3 });
  });

  it('keeps the presence of a member who has opted in again', async () => {
    const uid = await createPresentFamily();

    await reconcilePresence(uid);

    expect(await readPresence(uid)).not.toBeNull();
  });

  it('follows a birth', async () => {
    const uid = await createPresentFamily({ dueDate: '2027-01-20' });
    await writeChild(uid, 'first', { birthDate: '2027-01-10' });

    await reconcilePresence(uid);

    expect(await readPresence(uid)).toMatchObject({ ageBand: '0-2' });
  });

  it('follows the sibling of a deleted child', async () => {
    const uid = await createPresentFamily();
    await writeChild(uid, 'first', { deleted: true });
    await writeChild(uid, 'second', { birthDate: '2024-01-01', isActive: false });

    await reconcilePresence(uid);

    expect(await readPresence(uid)).toMatchObject({ ageBand: '24+' });
  });

  it('removes the presence with the last child', async () => {
    const uid = await createPresentFamily();
    await writeChild(uid, 'first', { deleted: true });

    await reconcilePresence(uid);

    expect(await readPresence(uid)).toBeNull();
  });
});

describe('reviewPresence', () => {
  it.each([
    ['2027-01-19T23:59', '3-5'],
    ['2027-01-20T00:00', '6-8'],
  ])('at %s has a child born on 2026-07-20 in the band %s', async (dateTime, ageBand) => {
    const uid = await createPresentFamily({ birthDate: '2026-07-20' });

    await reviewPresence(parseJapanTime(dateTime));

    expect(await readPresence(uid)).toMatchObject({ ageBand, updatedAt: NOW });
  });

  it('keeps a presence that is under 30 days old', async () => {
    const uid = await createPresentFamily();

    await reviewPresence(NOW + 30 * DAY_MS - 1);

    expect(await readPresence(uid)).not.toBeNull();
  });

  it('removes a presence that is 30 days old', async () => {
    const uid = await createPresentFamily();

    await reviewPresence(NOW + 30 * DAY_MS);

    expect(await readPresence(uid)).toBeNull();
  });

  it('continues past the first page', async () => {
    const presences = generatePresences(REVIEW_PAGE_SIZE + 5, NOW);
    await writeDocuments(firestore, [
      ...createPresenceDocuments(presences),
      ...createCountDocuments(presences),
    ]);

    await reviewPresence(NOW + 30 * DAY_MS);

    expect((await firestore.collection('mapTallies').get()).size).toBe(0);
  }, 180_000);
});

describe('account deletion', () => {
  async function runDeletionSteps(uid: string) {
    for (const runStep of DELETION_STEPS) await runStep(firestore, uid);
  }

  it('removes the presence', async () => {
    const uid = await createPresentFamily();

    await runDeletionSteps(uid);

    expect(await readPresence(uid)).toBeNull();
  });

  it('subtracts the family once when it is resumed', async () => {
    const uid = await createFourFamilies();

    await runDeletionSteps(uid);
    await runDeletionSteps(uid);

    expect(await readCounts()).toEqual({ [TOKYO_CELL_ID]: 3 });
  });
});
