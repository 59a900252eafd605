import { connectRules, expectDenied } from '../support/rulesProject';

const ROLES = ['owner', 'otherMember', 'guest'] as const;
type Role = (typeof ROLES)[number];

const OWNED_COLLECTIONS = ['children', 'pointTxns', 'pointLots', 'orders'];
const PUBLIC_COLLECTIONS = ['prizes', 'products'];
const SERVER_COLLECTIONS = [
  'serials',
  'registrationCounters',
  'accountDeletions',
  'legacyMembers',
  'legacyAttempts',
  'caregiverInvites',
  'inviteAttempts',
  'logImports',
  'pointAdjustments',
  'undeclaredCollection',
];
const ALL_COLLECTIONS = [
  'users',
  'logEntries',
  ...OWNED_COLLECTIONS,
  ...PUBLIC_COLLECTIONS,
  ...SERVER_COLLECTIONS,
];

const { connectAs, writeAsServer } = connectRules();

/** A role's name is its uid. Every collection holds one document with the ID `owner`. */
const connectRole = (role: Role) => connectAs(role === 'guest' ? null : role);

beforeAll(() =>
  Promise.all([
    writeAsServer('users/otherMember', { pointBalance: 0 }),
    ...ALL_COLLECTIONS.map((name) => writeAsServer(`${name}/owner`, { userId: 'owner' })),
  ]),
);

const getDocument = (role: Role, name: string) => connectRole(role).doc(`${name}/owner`).get();

const listOwnerDocuments = (role: Role, name: string) =>
  connectRole(role).collection(name).where('userId', '==', 'owner').limit(20).get();

describe('users', () => {
  it('lets the owner get the profile', async () => {
    expect((await getDocument('owner', 'users')).exists).toBe(true);
  });

  it('lets a user get their own missing profile', async () => {
    expect((await connectAs('newUser').doc('users/newUser').get()).exists).toBe(false);
  });

  it.each(['otherMember', 'guest'] as const)('denies a get by %s', (role) =>
    expectDenied(getDocument(role, 'users')),
  );

  it.each(ROLES)('denies a list by %s', (role) => expectDenied(listOwnerDocuments(role, 'users')));

  it('denies a user creating their own profile', () =>
    expectDenied(connectAs('newUser').doc('users/newUser').set({ pointBalance: 0 })));
});

describe.each(OWNED_COLLECTIONS)('%s', (name) => {
  it('lets the owner get', async () => {
    expect((await getDocument('owner', name)).exists).toBe(true);
  });

  it('lets the owner list by userId', async () => {
    expect((await listOwnerDocuments('owner', name)).size).toBe(1);
  });

  it.each(['otherMember', 'guest'] as const)('denies a get by %s', (role) =>
    expectDenied(getDocument(role, name)),
  );

  it.each(['otherMember', 'guest'] as const)('denies a list by %s', (role) =>
    expectDenied(listOwnerDocuments(role, name)),
  );

  it('denies a list without the userId filter', () =>
    expectDenied(connectAs('owner').collection(name).limit(20).get()));
});

describe('a missing order', () => {
  it('can be read by a member', async () => {
    expect((await connectAs('owner').doc('orders/missing').get()).exists).toBe(false);
  });

  it('is denied to a guest', () => expectDenied(connectAs(null).doc('orders/missing').get()));
});

describe.each(PUBLIC_COLLECTIONS)('%s', (name) => {
  it.each(ROLES)('lets %s get', async (role) => {
    expect((await getDocument(role, name)).exists).toBe(true);
  });

  it.each(ROLES)('lets %s list', async (role) => {
    expect((await connectRole(role).collection(name).limit(20).get()).size).toBe(1);
  });
});

describe.each(SERVER_COLLECTIONS)('%s', (name) => {
  it.each(ROLES)('denies a get by %s', (role) => expectDenied(getDocument(role, name)));

  it.each(ROLES)('denies a list by %s', (role) => expectDenied(listOwnerDocuments(role, name)));
});

describe.each(ALL_COLLECTIONS)('writes to %s', (name) => {
  it.each(ROLES)('denies a create by %s', (role) =>
    expectDenied(connectRole(role).doc(`${name}/new`).set({ userId: role })),
  );

  it.each(ROLES)('denies an update by %s', (role) =>
    expectDenied(connectRole(role).doc(`${name}/owner`).update({ pointBalance: 1000 })),
  );

  it.each(ROLES)('denies a delete by %s', (role) =>
    expectDenied(connectRole(role).doc(`${name}/owner`).delete()),
  );
});
