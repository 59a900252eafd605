import { randomUUID } from 'node:crypto';

import { createPiyoLogDays, formatPiyoLogExport } from '../../dev/seed/piyoLog';
import { handleImportEntries } from '../../functions/src/imports/importEntries';
import { handleListImports } from '../../functions/src/imports/listImports';
import { handlePreviewImport } from '../../functions/src/imports/previewImport';
import { handleUndoImport } from '../../functions/src/imports/undoImport';
import { parsePiyoLogExport } from '../../src/domain';
import { logEntrySchema } from '../../src/domain/log/schemas';
import { IMPORT_BATCH_SIZE, type ImportedEntry } from '../../src/domain/transfer/schemas';
import { createAuthUser } from '../support/backend';
import { callFunction } from '../support/backendCallables';
import { connectHandlers, describeRefusal, NOW } from '../support/backendHandlers';

const { firestore, createProfile } = connectHandlers();

const [OWNER, PARTNER] = ['owner', 'partner'];

beforeAll(() => Promise.all([OWNER, PARTNER, 'stranger'].map((uid) => createProfile({ uid }))));

function parseDays(firstDate: string, dayCount: number): ImportedEntry[] {
  return parsePiyoLogExport(formatPiyoLogExport(createPiyoLogDays(firstDate, dayCount))).entries;
}

const ONE_DAY = parseDays('2026-11-01', 1);

async function createSharedChild(fields = {}) {
  const childId = randomUUID();
  const child = { userId: OWNER, name: 'Mei', isActive: true, caregiverIds: [PARTNER], ...fields };
  await firestore.doc(`children/${childId}`).set(child);

  async function importEntries(
    entries: ImportedEntry[],
    { uid = OWNER, importId = randomUUID() as string } = {},
  ) {
    const response = await handleImportEntries(firestore, NOW, uid, { childId, importId, entries });
    return { importId, ...response };
  }

  async function readDocuments() {
    return (await firestore.collection('logEntries').where('childId', '==', childId).get()).docs;
  }

  async function readLiveEntries() {
    const documents = await readDocuments();
    return documents
      .map((document) => logEntrySchema.parse({ ...document.data(), id: document.id }))
      .filter(({ deleted }) => !deleted);
  }

  /** The partner's correction of the first entry, stamped ahead of the server's clock. */
  async function supersedeFirstEntry() {
    const [firstVersion] = await readDocuments();
    const updatedAt = new Date(NOW + 5000);
    const fields = {
      ...firstVersion?.data(),
      userId: PARTNER,
      supersedesEntryId: firstVersion?.id,
      updatedAt,
    };
    return firestore.collection('logEntries').add(fields);
  }

  return { childId, importEntries, readDocuments, readLiveEntries, supersedeFirstEntry };
}

const undoImport = (importId: string, uid = OWNER) =>
  handleUndoImport(firestore, NOW, uid, { importId });

describe('importEntries', () => {
  it("writes every field of an entry, as the caller's", async () => {
    const { importEntries, readDocuments } = await createSharedChild();

    await importEntries(ONE_DAY, { uid: PARTNER });

    const [document] = await readDocuments();
    expect(document?.get('userId')).toBe(PARTNER);
    expect(['id', ...Object.keys(document?.data() ?? {})].sort()).toEqual(
      [...Object.keys(logEntrySchema.shape), 'syncedAt'].sort(),
    );
  });

  it.each([OWNER, PARTNER])('adds nothing when the %s imports the same text again', async (uid) => {
    const { importEntries, readLiveEntries } = await createSharedChild();
    await importEntries(ONE_DAY);

    expect(await importEntries(ONE_DAY, { uid })).toMatchObject({ addedCount: 0 });
    expect(await readLiveEntries()).toHaveLength(10);
  });

  it('adds each entry once when both parents import at the same time', async () => {
    const { importEntries } = await createSharedChild();

    const results = await Promise.all(
      [OWNER, PARTNER].map((uid) => importEntries(ONE_DAY, { uid })),
    );

    expect(results.map(({ addedCount }) => addedCount).sort()).toEqual([0, 10]);
  });

  it('adds only the new days of an overlapping export', async () => {
    const { importEntries } = await createSharedChild();
    await importEntries(parseDays('2026-11-01', 2));

    expect(await importEntries(parseDays('2026-11-02', 2))).toMatchObject({ addedCount: 10 });
  });

  it('imports the same text for a twin', async () => {
    await (await createSharedChild()).importEntries(ONE_DAY);

    expect(await (await createSharedChild()).importEntries(ONE_DAY)).toMatchObject({
      addedCount: 10,
    });
  });

  it.each([{ note: 'edited' }, { deleted: true }])(
    'does not revert the change %j',
    async (change) => {
      const { importEntries, readDocuments } = await createSharedChild();
      await importEntries(ONE_DAY);
      const [document] = await readDocuments();
      await document?.ref.update(change);

      await importEntries(ONE_DAY);

      expect((await document?.ref.get())?.data()).toMatchObject(change);
    },
  );

  it('gives a retry the count of the first attempt', async () => {
    const { importEntries } = await createSharedChild();
    const { importId } = await importEntries(ONE_DAY);

    expect(await importEntries(ONE_DAY, { importId })).toMatchObject({ addedCount: 10 });
  });

  it('refuses an owner whose account deletion has removed the profile', async () => {
    const { importEntries } = await createSharedChild({ userId: 'deleted' });

    await expect(importEntries(ONE_DAY, { uid: 'deleted' })).rejects.toMatchObject(
      describeRefusal('profileMissing'),
    );
  });

  it("refuses another member's import ID", async () => {
    const { importEntries } = await createSharedChild();
    const { importId } = await importEntries(ONE_DAY);

    await expect(importEntries(ONE_DAY, { importId, uid: PARTNER })).rejects.toMatchObject(
      describeRefusal('requestConflict'),
    );
  });

  it.each([
    ['a stranger', {}, 'stranger'],
    ['a revoked caregiver', { caregiverIds: [] }, PARTNER],
    ['the owner of a deleted child', { deleted: true }, OWNER],
  ])('refuses %s', async (_, fields, uid) => {
    const { importEntries } = await createSharedChild(fields);

    await expect(importEntries(ONE_DAY, { uid })).rejects.toMatchObject(
      describeRefusal('childNotFound'),
    );
  });
});

describe('the importEntries callable', () => {
  const bath = { sourceKey: 'key', type: 'bath', startAt: NOW };
  const createRequest = (entries: object[]) => ({ childId: 'child', importId: 'import', entries });

  it('refuses a guest', async () => {
    expect(await callFunction(null, 'importEntries', createRequest([bath]))).toMatchObject({
      outcome: 'signInRequired',
    });
  });

  it.each([
    ['an amount out of range', [{ ...bath, amountMl: 1001 }]],
    ['an end before the start', [{ ...bath, endAt: NOW - 1 }]],
    ['a running sleep', [{ ...bath, type: 'sleep' }]],
    ['a long note', [{ ...bath, note: 'a'.repeat(1001) }]],
    ['an author', [{ ...bath, userId: 'other' }]],
    ['a repeated key', [bath, bath]],
    ['an oversized batch', parseDays('2026-11-01', 25)],
  ])('refuses %s', async (_, entries) => {
    expect(
      await callFunction(await createAuthUser(), 'importEntries', createRequest(entries)),
    ).toMatchObject({ outcome: 'invalidRequest' });
  });
});

describe('previewImport', () => {
  const sourceKeys = parseDays('2026-11-01', 2).map(({ sourceKey }) => sourceKey);

  it('counts the entries that are there already', async () => {
    const { childId, importEntries } = await createSharedChild();
    await importEntries(ONE_DAY);

    expect(await handlePreviewImport(firestore, PARTNER, { childId, sourceKeys })).toEqual({
      existingCount: 10,
    });
  });

  it('refuses a stranger', async () => {
    const { childId } = await createSharedChild();

    await expect(
      handlePreviewImport(firestore, 'stranger', { childId, sourceKeys }),
    ).rejects.toMatchObject(describeRefusal('childNotFound'));
  });
});

describe('undoImport', () => {
  it('removes only what that import added', async () => {
    const { importEntries, readLiveEntries } = await createSharedChild();
    await importEntries(ONE_DAY);
    const firstEntries = await readLiveEntries();
    const { importId } = await importEntries(parseDays('2026-11-01', 2));

    await undoImport(importId);

    expect(await readLiveEntries()).toEqual(firstEntries);
  });

  it("removes the partner's version of an imported entry", async () => {
    const { importEntries, readLiveEntries, supersedeFirstEntry } = await createSharedChild();
    const { importId } = await importEntries(ONE_DAY);
    await supersedeFirstEntry();

    await undoImport(importId);

    expect(await readLiveEntries()).toEqual([]);
  });

  it('lets the same text be imported again, with stamps that outrank every removed version', async () => {
    const { importEntries, readLiveEntries, supersedeFirstEntry } = await createSharedChild();
    const { importId } = await importEntries(ONE_DAY);
    const versionRef = await supersedeFirstEntry();
    await undoImport(importId);

    await importEntries(ONE_DAY);

    const removedAt = (await versionRef.get()).get('updatedAt').toMillis();
    expect((await readLiveEntries()).filter(({ updatedAt }) => updatedAt > removedAt)).toHaveLength(
      10,
    );
  });

  it('removes a large import batch by batch', async () => {
    const { importEntries, readLiveEntries } = await createSharedChild();
    const entries = parseDays('2026-11-01', 25);
    const { importId } = await importEntries(entries.slice(0, IMPORT_BATCH_SIZE));
    await importEntries(entries.slice(IMPORT_BATCH_SIZE), { importId });

    const responses = [await undoImport(importId), await undoImport(importId)];

    expect(responses).toEqual([{ remainingCount: 10 }, { remainingCount: 0 }]);
    expect(await readLiveEntries()).toEqual([]);
  });

  it("refuses another member's import", async () => {
    const { importId } = await (await createSharedChild()).importEntries(ONE_DAY);

    await expect(undoImport(importId, PARTNER)).rejects.toMatchObject(
      describeRefusal('importNotFound'),
    );
  });

  it('refuses a caregiver who has been revoked since the import', async () => {
    const { childId, importEntries } = await createSharedChild();
    const { importId } = await importEntries(ONE_DAY, { uid: PARTNER });
    await firestore.doc(`children/${childId}`).update({ caregiverIds: [] });

    await expect(undoImport(importId, PARTNER)).rejects.toMatchObject(
      describeRefusal('childNotFound'),
    );
  });
});

it("lists only the caller's imports that added something and are not undone", async () => {
  const { childId, importEntries } = await createSharedChild();
  const { importId } = await importEntries(ONE_DAY);
  await importEntries(ONE_DAY);
  await importEntries(parseDays('2026-11-05', 1), { uid: PARTNER });
  await undoImport((await importEntries(parseDays('2026-11-09', 1))).importId);

  expect(await handleListImports(firestore, OWNER, { childId })).toEqual({
    imports: [
      {
        id: importId,
        createdAt: NOW,
        entryCount: 10,
        firstEntryAt: ONE_DAY[0]?.startAt,
        lastEntryAt: ONE_DAY.at(-1)?.startAt,
      },
    ],
  });
});
