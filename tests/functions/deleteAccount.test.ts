import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { PROJECT_ID, TEST_PORTS } from '../../dev/emulatorConfig';
import {
  handleDeleteAccount,
  handleResumeDeletions,
} from '../../functions/src/accounts/deleteAccount';
import { DELETION_STEPS } from '../../functions/src/accounts/deletionSteps';
import { handleRemoveCaregiver } from '../../functions/src/caregivers/removeCaregiver';
import { RECENT_SIGN_IN_MS } from '../../src/domain/accounts/recentSignIn';
import { createAuthUser, createMember, createSerial, EMULATOR_HOST } from '../support/backend';
import { callFunction } from '../support/backendCallables';
import { connectCaregivers } from '../support/backendInvites';
import { connectHandlers, describeRefusal, NOW } from '../support/backendHandlers';

process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${TEST_PORTS.auth}`;

const auth = getAuth(initializeApp({ projectId: PROJECT_ID }, randomUUID()));
const backend = connectHandlers();
const { firestore } = backend;
const { createChild, createInvite, acceptInvite, joinChild, readEntries } =
  connectCaregivers(backend);

async function createEntries(uid: string, childId: string, entryCount: number): Promise<void> {
  for (let offset = 0; offset < entryCount; offset += 500) {
    const batch = firestore.batch();
    for (let index = offset; index < Math.min(offset + 500, entryCount); index += 1) {
      batch.create(firestore.collection('logEntries').doc(), {
        userId: uid,
        childId,
        type: 'milk',
      });
    }
    await batch.commit();
  }
}

/** A member with documents in every collection, among them one order. */
async function createActiveMember(entryCount = 3): Promise<string> {
  const { uid } = await createAuthUser();
  await backend.createProfile({ uid });
  const childId = await createChild(uid);
  await backend.earnPoints(uid, 100);
  await backend.placeOrder(uid, await backend.createPrize());
  await backend.writeDocument(`diaperStocks/${uid}`, { userId: uid, remainingCount: 20 });
  await createEntries(uid, childId, entryCount);
  return uid;
}

/** Searches the whole database, so that a collection without a deletion step is found too. */
async function findCollectionsMentioning(uid: string): Promise<string[]> {
  const collectionIds: string[] = [];
  for (const collection of await firestore.listCollections()) {
    const { docs } = await collection.get();
    if (docs.some((snapshot) => JSON.stringify([snapshot.id, snapshot.data()]).includes(uid))) {
      collectionIds.push(collection.id);
    }
  }
  return collectionIds.sort();
}

async function expectDeleted(uid: string): Promise<void> {
  expect(await findCollectionsMentioning(uid)).toEqual(['accountDeletions', 'orders']);
  await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

function deleteAccount(uid: string, { signedInAt = NOW, steps = DELETION_STEPS } = {}) {
  return handleDeleteAccount(firestore, auth, NOW, { uid, signedInAt }, steps);
}

async function interruptDeletion(uid: string): Promise<void> {
  const failStep = () => Promise.reject(new Error('interrupted'));
  const steps = [...DELETION_STEPS.slice(0, 1), failStep];
  await expect(deleteAccount(uid, { steps })).rejects.toThrow('interrupted');
}

it('leaves only the orders and the marker of a member with 10,000 entries', async () => {
  const uid = await createActiveMember(10_000);

  await deleteAccount(uid);

  await expectDeleted(uid);
}, 180_000);

it('keeps the orders unchanged', async () => {
  const uid = await createActiveMember();
  const orders = await backend.readOrders(uid);

  await deleteAccount(uid);

  expect(await backend.readOrders(uid)).toEqual(orders);
});

it("keeps another member's data", async () => {
  const otherUid = await createActiveMember();
  const collectionIds = await findCollectionsMentioning(otherUid);

  await deleteAccount(await createActiveMember());

  expect(await findCollectionsMentioning(otherUid)).toEqual(collectionIds);
});

it('leaves a registered serial used', async () => {
  const uid = await createActiveMember();
  const { code } = await backend.createSerial();
  await backend.registerSerial(uid, code);

  await deleteAccount(uid);

  await expect(backend.registerSerial(await backend.createProfile(), code)).rejects.toMatchObject(
    describeRefusal('serialUsed'),
  );
});

it('refuses a sign-in that is not recent, and keeps the profile', async () => {
  const uid = await createActiveMember();

  await expect(
    deleteAccount(uid, { signedInAt: NOW - RECENT_SIGN_IN_MS - 1 }),
  ).rejects.toMatchObject(describeRefusal('recentSignInRequired'));
  expect(await backend.readPointBalance(uid)).toBe(20);
});

describe('with a shared child', () => {
  async function createFamily() {
    const [ownerId, caregiverId] = await Promise.all([createActiveMember(), createActiveMember()]);
    const childId = await createChild(ownerId);
    await joinChild(childId, caregiverId);
    await createInvite(ownerId, childId);
    await createEntries(caregiverId, childId, 2);
    await backend.writeDocument(`logImports/${randomUUID()}`, { userId: caregiverId, childId });
    return { ownerId, caregiverId, childId };
  }

  it("passes a caregiver's entries to the owner", async () => {
    const { ownerId, caregiverId, childId } = await createFamily();

    await deleteAccount(caregiverId);

    const transferredEntry = { userId: ownerId, isAuthorRemoved: true };
    expect(await readEntries(childId)).toMatchObject([transferredEntry, transferredEntry]);
  });

  it('leaves no trace of a caregiver', async () => {
    const { caregiverId } = await createFamily();

    await deleteAccount(caregiverId);

    await expectDeleted(caregiverId);
  });

  it('finishes the pending transfer of a revoked caregiver', async () => {
    const { ownerId, caregiverId, childId } = await createFamily();
    await handleRemoveCaregiver(firestore, NOW, ownerId, { childId, caregiverId });

    await deleteAccount(caregiverId);

    expect(await readEntries(childId)).toMatchObject([{ userId: ownerId }, { userId: ownerId }]);
  });

  it("removes an owner's child with its invite and every member's data", async () => {
    const { ownerId, childId } = await createFamily();

    await deleteAccount(ownerId);

    expect(await findCollectionsMentioning(childId)).toEqual(['inviteAttempts']);
  });

  it("keeps the caregiver's own child when the owner is deleted", async () => {
    const { ownerId, caregiverId } = await createFamily();

    await deleteAccount(ownerId);

    expect(await backend.readChildren(caregiverId)).toMatchObject([{ deleted: false }]);
  });

  it('refuses an invite once the deletion of its owner has begun', async () => {
    const { ownerId, childId } = await createFamily();
    const { code } = await createInvite(ownerId, childId);

    await interruptDeletion(ownerId);

    await expect(acceptInvite(await backend.createProfile(), code)).rejects.toMatchObject(
      describeRefusal('inviteInvalid'),
    );
  });
});

describe('after an interruption', () => {
  it('has removed the profile and disabled the Auth user', async () => {
    const uid = await createActiveMember();

    await interruptDeletion(uid);

    expect(await backend.readDocument(`users/${uid}`)).toBeUndefined();
    expect(await auth.getUser(uid)).toMatchObject({ disabled: true });
  });

  it('has finished the steps that did not fail', async () => {
    const uid = await createActiveMember();
    const steps = [() => Promise.reject(new Error('interrupted')), ...DELETION_STEPS];

    await expect(deleteAccount(uid, { steps })).rejects.toThrow('interrupted');

    expect(await findCollectionsMentioning(uid)).toEqual(['accountDeletions', 'orders']);
  });

  it('resumes on the next call, without a recent sign-in', async () => {
    const uid = await createActiveMember();
    await interruptDeletion(uid);

    await deleteAccount(uid, { signedInAt: 0 });

    await expectDeleted(uid);
  });

  it('resumes in the sweep', async () => {
    const uid = await createActiveMember();
    await interruptDeletion(uid);

    await handleResumeDeletions(firestore, auth);

    await expectDeleted(uid);
  });
});

describe('the ID token of a deleted account', () => {
  let member: Awaited<ReturnType<typeof createMember>>;

  function writeDiaperStock() {
    const fields = {
      userId: { stringValue: member.uid },
      remainingCount: { integerValue: 20 },
      countedAt: { timestampValue: '2020-01-01T00:00:00Z' },
    };
    return fetch(
      `http://${EMULATOR_HOST}:${TEST_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/diaperStocks/${member.uid}`,
      {
        method: 'PATCH',
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${member.idToken}` },
        body: JSON.stringify({ fields }),
      },
    );
  }

  beforeAll(async () => {
    member = await createMember();
    expect((await writeDiaperStock()).status).toBe(200);
    expect((await callFunction(member, 'deleteAccount', {})).outcome).toBe('success');
  });

  it('cannot write a document that it could write before', async () => {
    expect((await writeDiaperStock()).status).toBe(403);
  });

  it('cannot recreate the profile', async () => {
    const request = { nickname: 'Hana', prefecture: '13', hasAcceptedTerms: true };

    expect((await callFunction(member, 'completeSignUp', request)).outcome).toBe('accountDeleted');
  });

  it('cannot register a serial', async () => {
    const request = { code: (await createSerial()).code, requestId: randomUUID() };

    expect((await callFunction(member, 'registerSerial', request)).outcome).toBe('profileMissing');
  });

  it('can repeat the deletion', async () => {
    expect((await callFunction(member, 'deleteAccount', {})).outcome).toBe('success');
  });
});
