import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, type Firestore, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { ALL_TIME } from '@/domain/sync/days';
import { createFirestoreRemote } from '@/services/care/firestoreRemote';
import { fetchBlocks } from '@/services/chat/moderation';
import { fetchContentPage } from '@/services/content';
import { fetchDiaperProducts, fetchRecentPacks, fetchStockBasis } from '@/services/diapers';
import { fetchMapCounts } from '@/services/map';
import { PAGE_SIZE } from '@/services/paging';
import { fetchEarliestLots, fetchPointTxnPage } from '@/services/points';
import { fetchPrizePage } from '@/services/prizes';
import { fetchOrderPage } from '@/services/rewards';

import { TEST_PORTS } from '../../dev/emulatorConfig';
import { connectBackend, EMULATOR_HOST } from '../support/backend';
import { loadRules } from '../support/backendRules';
import { createCareDevice } from '../support/careDevice';
import { FIXTURE_UID as uid, findFixtureDocument } from '../support/fixtures';
import { enableListenerRetry } from '../support/listenerRetry';
import { waitUntil } from '../support/waitUntil';

const projectId = `demo-malformed-${randomUUID().slice(0, 8)}`;
const { writeDocument, writeDocuments, updateDocument } = connectBackend(projectId);

enableListenerRetry();

beforeAll(async () => {
  await loadRules(projectId);
  await writeDocuments([findFixtureDocument('users')]);
});

// Each test has its own connection, so that a broken stream cannot fail a later test.
let firestore: Firestore;
beforeEach(() => {
  firestore = getFirestore(initializeApp({ projectId, apiKey: 'demo-key' }, randomUUID()));
  connectFirestoreEmulator(firestore, EMULATOR_HOST, TEST_PORTS.firestore, {
    mockUserToken: { user_id: uid },
  });
});
afterEach(() => deleteApp(firestore.app));

/** Writes the collection's fixture document, and a copy in which `field` has the wrong type. */
async function writeWithMalformedCopy(collectionName: string, field: string): Promise<string> {
  const { id, path, fields } = findFixtureDocument(collectionName);
  const copy = { path: `${path}-copy`, fields: { ...fields, [field]: ['malformed'] } };
  await writeDocuments([{ path, fields }, copy]);
  return id;
}

describe('a list', () => {
  const contentFilter = { kinds: ['campaign'], locale: 'en', isMatch: () => true } as const;

  it.each<[string, string, () => Promise<{ id: string }[]>]>([
    ['prizes', 'cost', async () => (await fetchPrizePage(firestore, '2027-01-10', null)).items],
    ['products', 'pieceCount', () => fetchDiaperProducts(firestore)],
    [
      'content',
      'title',
      async () => (await fetchContentPage(firestore, contentFilter, null)).items,
    ],
    ['orders', 'state', async () => (await fetchOrderPage(firestore, uid, null)).items],
    ['pointTxns', 'createdAt', () => fetchRecentPacks(firestore, uid)],
    ['pointLots', 'remainingPoints', () => fetchEarliestLots(firestore, uid)],
    ['blocks', 'blockedUserId', () => fetchBlocks(firestore, uid)],
  ])('of %s leaves out a document with a malformed %s', async (name, field, fetchItems) => {
    const id = await writeWithMalformedCopy(name, field);

    expect(await fetchItems()).toMatchObject([{ id }]);
  });

  it('keeps a full page whose last document has no valid cursor', async () => {
    const { fields } = findFixtureDocument('pointTxns');
    await writeDocuments(
      Array.from({ length: PAGE_SIZE }, (_, index) => ({
        path: `pointTxns/${index}`,
        fields: { ...fields, createdAt: index < 10 ? new Date() : null },
      })),
    );

    const { items, nextCursor } = await fetchPointTxnPage(firestore, uid, null);

    expect(items.length).toBeGreaterThanOrEqual(10);
    expect(nextCursor).toBeNull();
  });
});

it('keeps the other counts of the map', async () => {
  await writeDocument('mapCounts/0-2', { counts: { 5339: 4, 5340: 'malformed' } });

  expect(await fetchMapCounts(firestore, '0-2')).toEqual({ counts: { 5339: 4 } });
});

it('counts diapers from the packs when the anchor is malformed', async () => {
  await writeDocument(`diaperStocks/${uid}`, { userId: uid, remainingCount: 'malformed' });
  const { path, fields } = findFixtureDocument('pointTxns');
  await writeDocument(path, fields);

  const basis = await fetchStockBasis(firestore, uid, 0, async () => []);

  expect(basis?.packs).not.toEqual([]);
  expect(basis?.anchor.remainingCount).toBe(0);
});

describe('the log', () => {
  /** A device on which the member is the caregiver of a new child. */
  async function connectCaregiver() {
    const childId = randomUUID();
    const child = findFixtureDocument('children').fields;
    await writeDocument(`children/${childId}`, { ...child, userId: 'owner', caregiverIds: [uid] });
    const { app } = firestore;
    const firebase = { firestore, auth: getAuth(app), functions: getFunctions(app) };
    const device = createCareDevice({
      uid,
      createRemote: ({ clock }) => ({
        ...createFirestoreRemote({ firebase, clock }, uid),
        fetchServerTime: async () => Date.now(),
      }),
    });
    await device.restart();
    await device.getEngine().pullChildren();
    return { childId, device };
  }

  function writeEntry(childId: string, startAt: number, fields = {}) {
    return writeDocument(`logEntries/${randomUUID()}`, {
      ...findFixtureDocument('logEntries').fields,
      childId,
      startAt: new Date(startAt),
      syncedAt: new Date(),
      ...fields,
    });
  }

  it('receives the entry that follows a malformed one', async () => {
    const { childId, device } = await connectCaregiver();
    await writeEntry(childId, Date.now());
    device.setOnline(true);
    // The commits below must not race with the start of the listener.
    await waitUntil(() => expect(device.listEntries(childId)).toHaveLength(1));

    await writeEntry(childId, Date.now(), { type: 'malformed' });
    await writeEntry(childId, Date.now());

    await waitUntil(() => expect(device.listEntries(childId)).toHaveLength(2));
    device.getEngine().close();
  });

  it('is exported although its first entry is malformed', async () => {
    const { childId, device } = await connectCaregiver();
    await writeEntry(childId, 1000, { type: 'malformed' });
    await writeEntry(childId, 2000);
    const { reader } = device.getEngine();

    expect(await reader.findFirstEntryAt(childId)).toBe(2000);
    expect(await reader.readEntries(childId, ALL_TIME)).toHaveLength(1);
  });

  it('keeps a shared child that has become malformed', async () => {
    const { childId, device } = await connectCaregiver();
    await updateDocument(`children/${childId}`, { birthDate: '2026-02-31' });

    await device.getEngine().pullChildren();

    expect(device.getChildren().map(({ id }) => id)).toContain(childId);
    expect(device.getEngine().replica.getRevokedShares()).toEqual([]);
  });
});
