import { FAILURE_WINDOW_MS, MAX_FAILURE_COUNT } from '../../functions/src/caregivers/acceptInvite';
import { handleCancelCaregiverInvite } from '../../functions/src/caregivers/invites';
import { handleRemoveCaregiver } from '../../functions/src/caregivers/removeCaregiver';
import { Refusal } from '../../functions/src/shared/refusal';
import { MAX_CAREGIVER_COUNT } from '../../src/domain/caregivers/schemas';
import type { RefusalReason } from '../../src/domain/refusals';
import { HOUR_MS } from '../../src/domain/time/durations';
import { connectHandlers, describeRefusal, NOW } from '../support/backendHandlers';
import { connectCaregivers } from '../support/backendInvites';

const UNKNOWN_CODE = '000000000000';
const RACE_TIMEOUT_MS = 120_000;

const backend = connectHandlers();
const { firestore, createProfile } = backend;
const { createChild, readChild, createInvite, acceptInvite, joinChild } =
  connectCaregivers(backend);

async function createOpenInvite() {
  const ownerId = await createProfile({ nickname: 'Mama' });
  const inviteeId = await createProfile({ nickname: 'Papa' });
  const childId = await createChild(ownerId);
  return { ownerId, inviteeId, childId, ...(await createInvite(ownerId, childId)) };
}

const expectRefusal = (call: Promise<unknown>, reason: RefusalReason) =>
  expect(call).rejects.toMatchObject(describeRefusal(reason));

/** `success`, or the error code of the refusal. */
function getOutcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'success',
    (error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      return error.code;
    },
  );
}

async function exhaustAttempts(uid: string): Promise<void> {
  for (let index = 0; index < MAX_FAILURE_COUNT; index += 1) {
    await expectRefusal(acceptInvite(uid, UNKNOWN_CODE), 'inviteInvalid');
  }
}

describe('createCaregiverInvite', () => {
  it('returns an expiry 24 hours ahead', async () => {
    expect((await createOpenInvite()).expiresAt).toBe(NOW + 24 * HOUR_MS);
  });

  it('does not store the code', async () => {
    const { childId, code } = await createOpenInvite();

    const invite = await backend.readDocument(`caregiverInvites/${childId}`);

    expect(JSON.stringify(invite)).not.toContain(code);
  });

  it('invalidates the previous code', async () => {
    const { ownerId, inviteeId, childId, code } = await createOpenInvite();

    await createInvite(ownerId, childId);

    await expectRefusal(acceptInvite(inviteeId, code), 'inviteInvalid');
  });

  it('refuses a caregiver', async () => {
    const { inviteeId, childId } = await createOpenInvite();
    await joinChild(childId, inviteeId);

    await expectRefusal(createInvite(inviteeId, childId), 'childNotFound');
  });

  it('refuses a deleted child', async () => {
    const { ownerId, childId } = await createOpenInvite();
    await backend.updateDocument(`children/${childId}`, { deleted: true });

    await expectRefusal(createInvite(ownerId, childId), 'childNotFound');
  });

  it('refuses a child at the caregiver limit', async () => {
    const { ownerId, childId } = await createOpenInvite();
    for (let index = 0; index < MAX_CAREGIVER_COUNT; index += 1) {
      await joinChild(childId, await createProfile());
    }

    await expectRefusal(createInvite(ownerId, childId), 'caregiverLimitReached');
  });
});

describe('cancelCaregiverInvite', () => {
  it('invalidates the code', async () => {
    const { ownerId, inviteeId, childId, code } = await createOpenInvite();

    await handleCancelCaregiverInvite(firestore, NOW, ownerId, { childId });

    await expectRefusal(acceptInvite(inviteeId, code), 'inviteInvalid');
  });

  it('refuses another member', async () => {
    const { inviteeId, childId } = await createOpenInvite();

    const call = handleCancelCaregiverInvite(firestore, NOW, inviteeId, { childId });

    await expectRefusal(call, 'childNotFound');
  });
});

describe('acceptCaregiverInvite', () => {
  it('adds the caregiver and both nicknames in a newer version of the child', async () => {
    const { ownerId, inviteeId, childId, code } = await createOpenInvite();

    await acceptInvite(inviteeId, code);

    expect(await readChild(childId)).toMatchObject({
      caregiverIds: [inviteeId],
      memberNicknames: { [ownerId]: 'Mama', [inviteeId]: 'Papa' },
      updatedAt: NOW + 1,
    });
  });

  it('accepts a code in its last millisecond', async () => {
    const { inviteeId, childId, code, expiresAt } = await createOpenInvite();

    expect(await acceptInvite(inviteeId, code, expiresAt - 1)).toEqual({ childId });
  });

  it('refuses an expired code', async () => {
    const { inviteeId, code, expiresAt } = await createOpenInvite();

    await expectRefusal(acceptInvite(inviteeId, code, expiresAt), 'inviteInvalid');
  });

  it('refuses a used code', async () => {
    const { inviteeId, code } = await createOpenInvite();
    await acceptInvite(inviteeId, code);

    await expectRefusal(acceptInvite(await createProfile(), code), 'inviteInvalid');
  });

  it('succeeds again for the member who used the code, also after a new invite', async () => {
    const { ownerId, inviteeId, childId, code } = await createOpenInvite();
    await acceptInvite(inviteeId, code);
    await createInvite(ownerId, childId);

    expect(await acceptInvite(inviteeId, code)).toEqual({ childId });
  });

  it('refuses a revoked caregiver the code that they used', async () => {
    const { ownerId, inviteeId, childId, code } = await createOpenInvite();
    await acceptInvite(inviteeId, code);
    await handleRemoveCaregiver(firestore, NOW, ownerId, { childId, caregiverId: inviteeId });

    await expectRefusal(acceptInvite(inviteeId, code), 'inviteInvalid');
  });

  it('refuses the owner, and keeps the code valid', async () => {
    const { ownerId, inviteeId, childId, code } = await createOpenInvite();

    await expectRefusal(acceptInvite(ownerId, code), 'alreadyMember');

    expect(await acceptInvite(inviteeId, code)).toEqual({ childId });
  });

  it('refuses the code of a deleted child', async () => {
    const { inviteeId, childId, code } = await createOpenInvite();
    await backend.updateDocument(`children/${childId}`, { deleted: true });

    await expectRefusal(acceptInvite(inviteeId, code), 'inviteInvalid');
  });

  it('refuses a user without a profile', async () => {
    await expectRefusal(acceptInvite('nobody', (await createOpenInvite()).code), 'profileMissing');
  });

  it('refuses a valid code after too many failures', async () => {
    const { inviteeId, code } = await createOpenInvite();
    await exhaustAttempts(inviteeId);

    await expectRefusal(acceptInvite(inviteeId, code), 'tooManyAttempts');
  });

  it('accepts a valid code once the failures have left the window', async () => {
    const { inviteeId, childId, code } = await createOpenInvite();
    await exhaustAttempts(inviteeId);

    expect(await acceptInvite(inviteeId, code, NOW + FAILURE_WINDOW_MS)).toEqual({ childId });
  });
});

describe('concurrent calls', () => {
  it(
    'admit one of three members with the same code',
    async () => {
      const { childId, code } = await createOpenInvite();
      const uids = await Promise.all([createProfile(), createProfile(), createProfile()]);

      const outcomes = await Promise.all(uids.map((uid) => getOutcome(acceptInvite(uid, code))));

      const admittedIds = uids.filter((_uid, index) => outcomes[index] === 'success');
      expect(admittedIds).toHaveLength(1);
      expect((await readChild(childId)).caregiverIds).toEqual(admittedIds);
    },
    RACE_TIMEOUT_MS,
  );

  it(
    'both succeed for one member with the same code',
    async () => {
      const { inviteeId, childId, code } = await createOpenInvite();

      await Promise.all([acceptInvite(inviteeId, code), acceptInvite(inviteeId, code)]);

      expect((await readChild(childId)).caregiverIds).toEqual([inviteeId]);
    },
    RACE_TIMEOUT_MS,
  );

  it(
    'check no more codes than the failure limit',
    async () => {
      const uid = await createProfile();
      const guessCode = () => getOutcome(acceptInvite(uid, UNKNOWN_CODE));

      const outcomes = await Promise.all(Array.from({ length: MAX_FAILURE_COUNT + 3 }, guessCode));

      const checkedCount = outcomes.filter((outcome) => outcome === 'not-found').length;
      expect(checkedCount).toBeGreaterThan(0);
      expect(checkedCount).toBeLessThanOrEqual(MAX_FAILURE_COUNT);
    },
    RACE_TIMEOUT_MS,
  );

  it(
    'leave one valid code of two new invites',
    async () => {
      const { ownerId, childId } = await createOpenInvite();

      const invites = await Promise.all([
        createInvite(ownerId, childId),
        createInvite(ownerId, childId),
      ]);

      const outcomes: string[] = [];
      for (const { code } of invites) {
        outcomes.push(await getOutcome(acceptInvite(await createProfile(), code)));
      }
      expect(outcomes.sort()).toEqual(['not-found', 'success']);
    },
    RACE_TIMEOUT_MS,
  );

  it(
    'keep a removal, and an acceptance that precedes it',
    async () => {
      const { ownerId, inviteeId, childId } = await createOpenInvite();
      const caregiverId = await createProfile();
      await joinChild(childId, caregiverId);
      const { code } = await createInvite(ownerId, childId);

      const [joinedIds] = await Promise.all([
        acceptInvite(inviteeId, code).then(
          () => [inviteeId],
          (error: unknown) => {
            expect(error).toMatchObject(describeRefusal('inviteInvalid'));
            return [];
          },
        ),
        handleRemoveCaregiver(firestore, NOW, ownerId, { childId, caregiverId }),
      ]);

      expect((await readChild(childId)).caregiverIds).toEqual(joinedIds);
    },
    RACE_TIMEOUT_MS,
  );
});
