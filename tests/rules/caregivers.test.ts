import { randomUUID } from 'node:crypto';

import {
  collection,
  type DocumentData,
  documentId,
  getDocs,
  or,
  query,
  where,
} from 'firebase/firestore';

import { createChild, createEntry } from '../support/rulesDocuments';
import { connectRules, expectAllowed, expectDenied } from '../support/rulesProject';

// A role's name is its uid.
const MEMBERS = ['owner', 'caregiver'];
const NON_MEMBERS = ['revoked', 'stranger', null];
const SHARING_FIELDS = {
  caregiverIds: ['caregiver'],
  memberNicknames: { owner: 'Mama', caregiver: 'Papa' },
};

const { connectAs, writeAsServer } = connectRules();

const createSharedChild = (fields: DocumentData = {}) =>
  createChild({ ...SHARING_FIELDS, ...fields });

async function storeDocument(collectionName: string, fields: DocumentData): Promise<string> {
  const id = randomUUID();
  await writeAsServer(`${collectionName}/${id}`, fields);
  return id;
}

const storeEntry = (userId: string, fields: DocumentData = {}) =>
  storeDocument('logEntries', createEntry({ userId, childId: 'shared', ...fields }));

function writeEntry(uid: string | null, fields: DocumentData = {}, id: string = randomUUID()) {
  return connectAs(uid)
    .doc(`logEntries/${id}`)
    .set(createEntry({ userId: uid, childId: 'shared', ...fields }));
}

const getEntry = (uid: string | null, id: string) => connectAs(uid).doc(`logEntries/${id}`).get();

const listEntries = (uid: string | null, childId = 'shared') =>
  connectAs(uid).collection('logEntries').where('childId', '==', childId).limit(50).get();

const listEntriesById = (uid: string | null, ids: string[]) =>
  getDocs(
    query(
      collection(connectAs(uid), 'logEntries'),
      where('childId', '==', 'shared'),
      where(documentId(), 'in', ids),
    ),
  );

const listSharedChildren = (uid: string, caregiverId: string) =>
  connectAs(uid).collection('children').where('caregiverIds', 'array-contains', caregiverId).get();

beforeAll(async () => {
  for (const uid of [...MEMBERS, 'revoked', 'stranger']) {
    await writeAsServer(`users/${uid}`, { nickname: uid });
  }
  await writeAsServer('children/shared', createSharedChild());
  await writeAsServer('children/sibling', createChild());
});

describe('reading a shared child', () => {
  it.each(MEMBERS)('is allowed to %s', (uid) =>
    expectAllowed(connectAs(uid).doc('children/shared').get()),
  );

  it.each(NON_MEMBERS)('is denied to %s', (uid) =>
    expectDenied(connectAs(uid).doc('children/shared').get()),
  );

  it.each(MEMBERS)('lets %s list their own and shared children in one query', async (uid) => {
    const { docs } = await getDocs(
      query(
        collection(connectAs(uid), 'children'),
        or(where('userId', '==', uid), where('caregiverIds', 'array-contains', uid)),
      ),
    );
    expect(docs.map(({ id }) => id)).toContain('shared');
  });

  it('denies listing the children shared with another member', () =>
    expectDenied(listSharedChildren('stranger', 'caregiver')));

  it('gives no access to a sibling', () =>
    expectDenied(connectAs('caregiver').doc('children/sibling').get()));
});

describe('writing a shared child', () => {
  const writeChild = (uid: string, id: string, fields: DocumentData = {}) =>
    connectAs(uid).doc(`children/${id}`).set(createSharedChild(fields));

  it('lets the owner edit it', () => expectAllowed(writeChild('owner', 'shared', { name: 'Aoi' })));

  it.each([{ name: 'Aoi' }, { deleted: true }, { userId: 'caregiver' }, { caregiverIds: [] }])(
    'denies a caregiver %j',
    (fields) => expectDenied(writeChild('caregiver', 'shared', fields)),
  );

  it.each(['revoked', 'stranger'])('denies %s adding themselves', (uid) =>
    expectDenied(writeChild(uid, 'shared', { caregiverIds: ['caregiver', uid] })),
  );

  it.each([
    { caregiverIds: ['caregiver', 'stranger'] },
    { caregiverIds: [] },
    { memberNicknames: { owner: 'Mama', caregiver: 'Nobody' } },
  ])('denies the owner %j', (fields) => expectDenied(writeChild('owner', 'shared', fields)));

  it.each([{ caregiverIds: [] }, { memberNicknames: {} }])(
    'denies a new child with only %j empty',
    (fields) => expectDenied(writeChild('owner', randomUUID(), fields)),
  );

  it('lets the owner edit a child that the server wrote without the sharing fields', async () => {
    const id = await storeDocument('children', {
      userId: 'owner',
      deleted: false,
      updatedAt: new Date(0),
    });
    await expectAllowed(connectAs('owner').doc(`children/${id}`).set(createChild()));
  });
});

describe('reading entries', () => {
  it.each(MEMBERS)("lets %s list every author's entries", async (uid) => {
    const childId = await storeDocument('children', createSharedChild());
    await storeEntry('owner', { childId });
    await storeEntry('caregiver', { childId });
    expect((await listEntries(uid, childId)).size).toBe(2);
  });

  it('lets a caregiver list entries by ID', async () => {
    const { size } = await listEntriesById('caregiver', [await storeEntry('owner')]);
    expect(size).toBe(1);
  });

  it.each(NON_MEMBERS)('denies %s a list by ID', async (uid) =>
    expectDenied(listEntriesById(uid, [await storeEntry('owner')])),
  );

  it('denies a list without any filter', () =>
    expectDenied(connectAs('stranger').collection('logEntries').get()));

  it.each(NON_MEMBERS)('denies %s a list', (uid) => expectDenied(listEntries(uid)));

  it.each(NON_MEMBERS)('denies %s a get', async (uid) =>
    expectDenied(getEntry(uid, await storeEntry('owner'))),
  );

  it('denies a revoked caregiver an entry that they wrote', async () =>
    expectDenied(getEntry('revoked', await storeEntry('revoked'))));

  it('denies a list without the childId filter', () =>
    expectDenied(connectAs('owner').collection('logEntries').where('userId', '==', 'owner').get()));

  it("denies a caregiver a sibling's entries", () =>
    expectDenied(listEntries('caregiver', 'sibling')));

  it.each([{ caregiverIds: [] }, { deleted: true }])('ends with the change %j', async (fields) => {
    const childId = await storeDocument('children', createSharedChild());
    await expectAllowed(listEntries('caregiver', childId));

    await writeAsServer(`children/${childId}`, fields);

    await expectDenied(listEntries('caregiver', childId));
  });
});

describe('writing entries', () => {
  it.each(MEMBERS)('lets %s create their own', (uid) => expectAllowed(writeEntry(uid)));

  it.each(MEMBERS)('lets %s delete their own', async (uid) =>
    expectAllowed(writeEntry(uid, { deleted: true }, await storeEntry(uid))),
  );

  it.each(NON_MEMBERS)('denies %s a create', (uid) => expectDenied(writeEntry(uid)));

  it('denies a revoked caregiver an update of an entry that they wrote', async () =>
    expectDenied(writeEntry('revoked', {}, await storeEntry('revoked'))));

  it('denies a caregiver an entry for a sibling', () =>
    expectDenied(writeEntry('caregiver', { childId: 'sibling' })));

  describe.each([
    ['owner', 'caregiver'],
    ['caregiver', 'owner'],
  ])('by %s', (uid, otherUid) => {
    it(`denies a create in the name of ${otherUid}`, () =>
      expectDenied(writeEntry(uid, { userId: otherUid })));

    it(`denies an update of an entry of ${otherUid}`, async () =>
      expectDenied(writeEntry(uid, { userId: otherUid }, await storeEntry(otherUid))));

    it(`denies taking over an entry of ${otherUid}`, async () =>
      expectDenied(writeEntry(uid, {}, await storeEntry(otherUid))));

    it(`allows superseding an entry of ${otherUid}`, async () =>
      expectAllowed(writeEntry(uid, { supersedesEntryId: await storeEntry(otherUid) })));
  });

  it('lets the author edit an entry that the server wrote with other fields', async () => {
    const id = await storeDocument('logEntries', {
      userId: 'owner',
      childId: 'shared',
      updatedAt: new Date(0),
      isImportUndone: true,
    });
    await expectAllowed(writeEntry('owner', {}, id));
  });
});

describe('supersedesEntryId', () => {
  it.each(['missing', '', 1])('cannot be %j', (supersedesEntryId) =>
    expectDenied(writeEntry('caregiver', { supersedesEntryId })),
  );

  it('cannot name an entry whose ID is outside the ID pattern', async () => {
    await writeAsServer('logEntries/a.b', createEntry({ childId: 'shared' }));
    await expectDenied(writeEntry('caregiver', { supersedesEntryId: 'a.b' }));
  });

  it('cannot name the entry itself', () =>
    expectDenied(writeEntry('caregiver', { supersedesEntryId: 'self' }, 'self')));

  it("cannot name another child's entry", async () => {
    const supersedesEntryId = await storeEntry('owner', { childId: 'sibling' });
    await expectDenied(writeEntry('caregiver', { supersedesEntryId }));
  });

  it('cannot name a later version', async () => {
    const versionId = await storeEntry('caregiver', {
      supersedesEntryId: await storeEntry('owner'),
    });
    await expectDenied(writeEntry('owner', { supersedesEntryId: versionId }));
  });

  it('cannot be added to an existing entry', async () => {
    const supersedesEntryId = await storeEntry('owner');
    await expectDenied(
      writeEntry('caregiver', { supersedesEntryId }, await storeEntry('caregiver')),
    );
  });

  it('cannot be removed', async () => {
    const versionId = await storeEntry('caregiver', {
      supersedesEntryId: await storeEntry('owner'),
    });
    await expectDenied(writeEntry('caregiver', {}, versionId));
  });

  it("can name the writer's own entry", async () =>
    expectAllowed(writeEntry('owner', { supersedesEntryId: await storeEntry('owner') })));

  it('is kept by an edit', async () => {
    const supersedesEntryId = await storeEntry('owner');
    const versionId = await storeEntry('caregiver', { supersedesEntryId });
    await expectAllowed(writeEntry('caregiver', { supersedesEntryId, note: 'Edited' }, versionId));
  });
});

describe('isAuthorRemoved', () => {
  it('cannot be set on a new entry', () =>
    expectDenied(writeEntry('caregiver', { isAuthorRemoved: true })));

  it('cannot be set on an existing entry', async () =>
    expectDenied(writeEntry('owner', { isAuthorRemoved: true }, await storeEntry('owner'))));

  it.each([true, false])(
    'can be %s after an edit of a transferred entry',
    async (isAuthorRemoved) => {
      const id = await storeEntry('owner', { isAuthorRemoved: true });
      await expectAllowed(writeEntry('owner', { isAuthorRemoved }, id));
    },
  );
});

describe.each([
  ['owner', 'caregiver'],
  ['caregiver', 'owner'],
])('the private data of %s', (uid, readerId) => {
  it.each(['users', 'orders', 'pointTxns', 'pointLots', 'diaperStocks'])(
    `denies ${readerId} the document in %s`,
    async (collectionName) => {
      await writeAsServer(`${collectionName}/${uid}`, { userId: uid });
      await expectDenied(connectAs(readerId).doc(`${collectionName}/${uid}`).get());
    },
  );

  it.each(['orders', 'pointTxns', 'pointLots'])(`denies ${readerId} a list of %s`, (name) =>
    expectDenied(connectAs(readerId).collection(name).where('userId', '==', uid).get()),
  );
});
