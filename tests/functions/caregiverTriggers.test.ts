import { createMember, readChildren, readDocument, updateDocument } from '../support/backend';
import { callFunction } from '../support/backendCallables';
import { createChild, createEntries, readEntries } from '../support/backendLog';
import { waitUntil } from '../support/waitUntil';

/** In the sea west of Ogasawara, where the seed and the other tests have no family. */
const CELL_ID = '3740001';

jest.setTimeout(120_000);

async function createFamily() {
  const [owner, caregiver] = await Promise.all([createMember(), createMember()]);
  const { id: childId } = await createChild(owner.uid, { dueDate: '2099-01-01' });
  const { result } = await callFunction(owner, 'createCaregiverInvite', { childId });
  await callFunction(caregiver, 'acceptCaregiverInvite', { code: result?.code });
  return { owner, caregiver, childId };
}

it('refuses a malformed code', async () => {
  const response = await callFunction(await createMember(), 'acceptCaregiverInvite', {
    code: 'a/b',
  });

  expect(response.outcome).toBe('invalidRequest');
});

it("passes a revoked caregiver's entries to the owner", async () => {
  const { owner, caregiver, childId } = await createFamily();
  await createEntries(caregiver.uid, childId, [{ type: 'bath', startAt: Date.now() }]);

  await callFunction(owner, 'removeCaregiver', { childId, caregiverId: caregiver.uid });

  await waitUntil(async () =>
    expect(await readEntries(childId)).toMatchObject([
      { userId: owner.uid, isAuthorRemoved: true },
    ]),
  );
});

it.each(['owner', 'caregiver'] as const)('copies a new nickname of the %s', async (role) => {
  const family = await createFamily();
  const { uid } = family[role];

  await updateDocument(`users/${uid}`, { nickname: 'Renamed' });

  await waitUntil(async () =>
    expect(await readChildren(family.owner.uid)).toMatchObject([
      { memberNicknames: { [uid]: 'Renamed' } },
    ]),
  );
});

describe('the map presence of a caregiver without a child of their own', () => {
  async function createPresentCaregiver() {
    const family = await createFamily();
    await updateDocument(`users/${family.caregiver.uid}`, { mapVisible: true });
    await callFunction(family.caregiver, 'updatePresence', { cellId: CELL_ID });
    const readPresence = () => readDocument(`mapPresence/${family.caregiver.uid}`);
    expect(await readPresence()).toMatchObject({ ageBand: 'prenatal' });
    return { ...family, readPresence };
  }

  it("follows the shared child's band", async () => {
    const { childId, readPresence } = await createPresentCaregiver();

    await updateDocument(`children/${childId}`, { birthDate: '2020-01-01' });

    await waitUntil(async () => expect(await readPresence()).toMatchObject({ ageBand: '24+' }));
  });

  it('is removed when they leave', async () => {
    const { caregiver, childId, readPresence } = await createPresentCaregiver();

    await callFunction(caregiver, 'removeCaregiver', { childId, caregiverId: caregiver.uid });

    await waitUntil(async () => expect(await readPresence()).toBeUndefined());
  });
});
