import { randomUUID } from 'node:crypto';

import { assertSucceeds, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { loadRules } from '../support/backendRules';
import { expectDenied } from '../support/rulesProject';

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
  'undeclaredCollection',
];
const ALL_COLLECTIONS = [
  'users',
  'logEntries',
  ...OWNED_COLLECTIONS,
  ...PUBLIC_COLLECTIONS,
  ...SERVER_COLLECTIONS,
];

let environment: RulesTestEnvironment;
let clients: Record<Role | 'newUser', ReturnType<typeof connectClient>>;

/** A role's name is its uid. Every collection holds one document with the ID `owner`. */
function connectClient(uid: string | null) {
  return (
    uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext()
  ).firestore();
}

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('error');
  environment = await loadRules(`demo-rules-${randomUUID().slice(0, 8)}`);
  clients = {
    owner: connectClient('owner'),
    otherMember: connectClient('otherMember'),
    newUser: connectClient('newUser'),
    guest: connectClient(null),
  };
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all([
      firestore.doc('users/otherMember').set({ pointBalance: 0 }),
      ...ALL_COLLECTIONS.map((name) => firestore.doc(`${name}/owner`).set({ userId: 'owner' })),
    ]);
  });
});

afterAll(() => environment.cleanup());

const getDocument = (role: Role, name: string) => clients[role].doc(`${name}/owner`).get();

const listOwnerDocuments = (role: Role, name: string) =>
  clients[role].collection(name).where('userId', '==', 'owner').limit(20).get();

describe('users', () => {
  it('lets the owner get the profile', async () => {
    expect((await getDocument('owner', 'users')).exists).toBe(true);
  });

  it('lets a user get their own missing profile', async () => {
    expect((await assertSucceeds(clients.newUser.doc('users/newUser').get())).exists).toBe(false);
  });

  it.each(['otherMember', 'guest'] as const)('denies a get by %s', (role) =>
    expectDenied(getDocument(role, 'users')),
  );

  it.each(ROLES)('denies a list by %s', (role) => expectDenied(listOwnerDocuments(role, 'users')));

  it('denies a user creating their own profile', () =>
    expectDenied(clients.newUser.doc('users/newUser').set({ pointBalance: 0 })));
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
    expectDenied(clients.owner.collection(name).limit(20).get()));
});

describe('a missing order', () => {
  it('can be read by a member', async () => {
    expect((await clients.owner.doc('orders/missing').get()).exists).toBe(false);
  });

  it('is denied to a guest', () => expectDenied(clients.guest.doc('orders/missing').get()));
});

describe.each(PUBLIC_COLLECTIONS)('%s', (name) => {
  it.each(ROLES)('lets %s get', async (role) => {
    expect((await getDocument(role, name)).exists).toBe(true);
  });

  it.each(ROLES)('lets %s list', async (role) => {
    expect((await clients[role].collection(name).limit(20).get()).size).toBe(1);
  });
});

describe.each(SERVER_COLLECTIONS)('%s', (name) => {
  it.each(ROLES)('denies a get by %s', (role) => expectDenied(getDocument(role, name)));

  it.each(ROLES)('denies a list by %s', (role) => expectDenied(listOwnerDocuments(role, name)));
});

describe.each(ALL_COLLECTIONS)('writes to %s', (name) => {
  it.each(ROLES)('denies a create by %s', (role) =>
    expectDenied(clients[role].doc(`${name}/new`).set({ userId: role })),
  );

  it.each(ROLES)('denies an update by %s', (role) =>
    expectDenied(clients[role].doc(`${name}/owner`).update({ pointBalance: 1000 })),
  );

  it.each(ROLES)('denies a delete by %s', (role) =>
    expectDenied(clients[role].doc(`${name}/owner`).delete()),
  );
});
