import { randomUUID } from 'node:crypto';

import { handleRemoveCaregiver } from '../../functions/src/caregivers/removeCaregiver';
import { handleTransferEntries } from '../../functions/src/caregivers/transferEntries';
import { WRITE_PAGE_SIZE } from '../../functions/src/shared/documents';
import { instantSchema } from '../../src/domain/time/schemas';
import { connectHandlers, describeRefusal, NOW } from '../support/backendHandlers';
import { connectCaregivers } from '../support/backendInvites';

const backend = connectHandlers();
const { firestore, createProfile } = backend;
const { createChild, readChild, createInvite, acceptInvite, joinChild, readEntries } =
  connectCaregivers(backend);

async function createFamily() {
  const ownerId = await createProfile({ nickname: 'Mama' });
  const caregiverId = await createProfile({ nickname: 'Papa' });
  const childId = await createChild(ownerId);
  await joinChild(childId, caregiverId);
  return { ownerId, caregiverId, childId };
}

function createEntries(userId: string, childId: string, entryCount = 1) {
  const fields = { userId, childId, updatedAt: new Date(1), syncedAt: new Date(1) };
  return backend.writeDocuments(
    Array.from({ length: entryCount }, () => ({ path: `logEntries/${randomUUID()}`, fields })),
  );
}

const removeCaregiver = (uid: string, childId: string, caregiverId: string) =>
  handleRemoveCaregiver(firestore, NOW, uid, { childId, caregiverId });

describe('removeCaregiver', () => {
  it.each(['ownerId', 'caregiverId'] as const)('removes the role when %s calls', async (caller) => {
    const family = await createFamily();

    await removeCaregiver(family[caller], family.childId, family.caregiverId);

    const { caregiverIds, memberNicknames } = await readChild(family.childId);
    expect([caregiverIds, memberNicknames]).toEqual([[], { [family.ownerId]: 'Mama' }]);
  });

  it.each(['ownerId', 'caregiverId'] as const)('succeeds when %s repeats it', async (caller) => {
    const family = await createFamily();
    await removeCaregiver(family[caller], family.childId, family.caregiverId);

    expect(await removeCaregiver(family[caller], family.childId, family.caregiverId)).toEqual({});
  });

  it('cancels the open invite, so that the caregiver cannot join again with it', async () => {
    const { ownerId, caregiverId, childId } = await createFamily();
    const { code } = await createInvite(ownerId, childId);

    await removeCaregiver(ownerId, childId, caregiverId);

    await expect(acceptInvite(caregiverId, code)).rejects.toMatchObject(
      describeRefusal('inviteInvalid'),
    );
  });

  it('keeps the open invite when a stranger asks to leave', async () => {
    const { ownerId, childId } = await createFamily();
    const strangerId = await createProfile();
    const { code } = await createInvite(ownerId, childId);

    await removeCaregiver(strangerId, childId, strangerId);

    expect(await acceptInvite(await createProfile(), code)).toEqual({ childId });
  });

  it('refuses a caregiver who removes another', async () => {
    const { caregiverId, childId } = await createFamily();
    const otherCaregiverId = await createProfile();
    await joinChild(childId, otherCaregiverId);

    await expect(removeCaregiver(otherCaregiverId, childId, caregiverId)).rejects.toMatchObject(
      describeRefusal('childNotFound'),
    );
  });

  it('does not remove the owner', async () => {
    const { ownerId, childId } = await createFamily();
    const child = await readChild(childId);

    await removeCaregiver(ownerId, childId, ownerId);

    expect(await readChild(childId)).toEqual(child);
  });
});

describe('the transfer of entries', () => {
  async function createFormerCaregiver(entryCount = 1) {
    const family = await createFamily();
    await createEntries(family.caregiverId, family.childId, entryCount);
    await removeCaregiver(family.ownerId, family.childId, family.caregiverId);
    return family;
  }

  it('passes more entries than one page holds to the owner', async () => {
    const entryCount = WRITE_PAGE_SIZE + 10;
    const { ownerId, caregiverId, childId } = await createFormerCaregiver(entryCount);

    await handleTransferEntries(firestore, childId, caregiverId);

    expect(await readEntries(childId)).toMatchObject(
      Array.from({ length: entryCount }, () => ({ userId: ownerId, isAuthorRemoved: true })),
    );
  });

  it('renews syncedAt and keeps updatedAt', async () => {
    const { caregiverId, childId } = await createFormerCaregiver();

    await handleTransferEntries(firestore, childId, caregiverId);

    const entry = await backend.readDocument(`logEntries/${(await readEntries(childId))[0]?.id}`);
    expect(instantSchema.parse(entry?.updatedAt)).toBe(1);
    expect(instantSchema.parse(entry?.syncedAt)).toBeGreaterThan(1);
  });

  it("removes only the former caregiver's import records", async () => {
    const { ownerId, caregiverId, childId } = await createFormerCaregiver();
    for (const userId of [ownerId, caregiverId]) {
      await backend.writeDocument(`logImports/${randomUUID()}`, { userId, childId });
    }

    await handleTransferEntries(firestore, childId, caregiverId);

    expect(await backend.readMatchingDocuments('logImports', 'childId', childId)).toMatchObject([
      { userId: ownerId },
    ]);
  });

  it('keeps their entries for another child', async () => {
    const { caregiverId, childId } = await createFormerCaregiver();
    const otherChildId = await createChild(caregiverId);
    await createEntries(caregiverId, otherChildId);

    await handleTransferEntries(firestore, childId, caregiverId);

    expect(await readEntries(otherChildId)).toMatchObject([{ userId: caregiverId }]);
  });

  it('takes nothing from a caregiver who has joined again', async () => {
    const { caregiverId, childId } = await createFormerCaregiver();
    await joinChild(childId, caregiverId);

    await handleTransferEntries(firestore, childId, caregiverId);

    expect(await readEntries(childId)).toMatchObject([{ userId: caregiverId }]);
  });
});
