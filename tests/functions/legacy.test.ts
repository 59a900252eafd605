import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { z } from 'zod';

import { PROJECT_ID, TEST_PORTS } from '../../dev/emulatorConfig';
import { handleCompleteSignUp } from '../../functions/src/accounts/completeSignUp';
import { handleDeleteAccount } from '../../functions/src/accounts/deleteAccount';
import { ATTEMPT_WINDOW_MS, MAX_ATTEMPT_COUNT } from '../../functions/src/legacy/attempts';
import { handleSignInLegacyMember } from '../../functions/src/legacy/signInLegacyMember';
import { LEGACY_SOURCES, type SignInLegacyMemberRequest } from '../../src/domain/legacy/schemas';
import { createMember, EMULATOR_HOST } from '../support/backend';
import { callFunction } from '../support/backendCallables';
import { connectHandlers, describeRefusal, NOW } from '../support/backendHandlers';
import { createLegacyMember, type LegacyMemberOptions } from '../support/backendLegacy';

process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${TEST_PORTS.auth}`;

const auth = getAuth(initializeApp({ projectId: PROJECT_ID }, randomUUID()));
const backend = connectHandlers();
const { firestore } = backend;

const SIGN_UP = { nickname: 'Mio', prefecture: '13', hasAcceptedTerms: true };
const INVALID_CREDENTIALS = describeRefusal('invalidCredentials');
const TOO_MANY_ATTEMPTS = describeRefusal('tooManyAttempts');

const importMember = (options?: LegacyMemberOptions) => createLegacyMember(options, backend);

/** Returns the uid in the custom token. */
async function signIn(request: SignInLegacyMemberRequest, now = NOW): Promise<string> {
  const { customToken } = await handleSignInLegacyMember(firestore, auth, now, request);
  const payload = Buffer.from(customToken.split('.')[1] ?? '', 'base64url').toString();
  return z.object({ uid: z.string() }).parse(JSON.parse(payload)).uid;
}

async function signInAndComplete(request: SignInLegacyMemberRequest): Promise<string> {
  const uid = await signIn(request);
  await handleCompleteSignUp(firestore, NOW, uid, SIGN_UP, '');
  return uid;
}

async function failSignIns(memberId: string, attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(signIn({ memberId, password: 'wrong' })).rejects.toMatchObject(
      INVALID_CREDENTIALS,
    );
  }
}

describe('the balance', () => {
  it.each(LEGACY_SOURCES)('of a %s member is credited once in two sign-ins', async (source) => {
    const member = await importMember({ source });

    await signInAndComplete(member);
    const uid = await signInAndComplete(member);

    expect(await backend.readPointBalance(uid)).toBe(320);
    expect(await backend.readPointTxns(uid)).toMatchObject([{ kind: 'import', delta: 320 }]);
    expect(await backend.readPointLots(uid)).toMatchObject([{ expiresOn: '2029-01-10' }]);
  });

  it.concurrent(
    'is credited once in 10 concurrent sign-ins',
    async () => {
      const member = await importMember();

      const outcomes = await Promise.allSettled(
        Array.from({ length: 10 }, () => signInAndComplete(member)),
      );

      const uid = await signIn(member, NOW + ATTEMPT_WINDOW_MS);
      const uids = outcomes.flatMap((outcome) => ('value' in outcome ? [outcome.value] : []));
      expect(new Set(uids)).toEqual(new Set([uid]));
      expect(await backend.readPointTxns(uid)).toMatchObject([{ delta: 320 }]);
    },
    90_000,
  );

  it('is 0 after deleting the account and signing in again', async () => {
    const member = await importMember();
    const deletedUid = await signInAndComplete(member);
    await handleDeleteAccount(firestore, auth, NOW, { uid: deletedUid, signedInAt: NOW });

    const uid = await signInAndComplete(member);

    expect(await backend.readPointBalance(uid)).toBe(0);
  });

  it('is 0 after signing in during an unfinished deletion', async () => {
    const member = await importMember();
    const deletedUid = await signInAndComplete(member);
    await backend.writeDocument(`accountDeletions/${deletedUid}`, { isComplete: false });

    const uid = await signInAndComplete(member);

    expect(await backend.readPointBalance(uid)).toBe(0);
  });

  it('of 0 points writes no transaction', async () => {
    const uid = await signInAndComplete(await importMember({ pointBalance: 0 }));

    expect(await backend.readPointTxns(uid)).toEqual([]);
  });
});

describe('credentials', () => {
  it('refuses a wrong password', async () => {
    const { memberId } = await importMember();

    await expect(signIn({ memberId, password: 'wrong' })).rejects.toMatchObject(
      INVALID_CREDENTIALS,
    );
  });

  it.each(['unknown', '../users/a', '__id__'])('refuses the unknown ID %s', async (memberId) => {
    await expect(signIn({ memberId, password: 'x' })).rejects.toMatchObject(INVALID_CREDENTIALS);
  });

  it('ignores the case and width of an ID', async () => {
    const member = await importMember({ memberId: 'DK0042' });

    expect(await signIn({ ...member, memberId: 'ｄｋ００４２' })).toBe(await signIn(member));
  });

  it('selects the source by password when both have the ID', async () => {
    const { memberId } = await importMember();
    const partner = await importMember({
      source: 'partner',
      memberId,
      password: 'other',
      pointBalance: 7,
    });

    expect(await backend.readPointBalance(await signInAndComplete(partner))).toBe(7);
  });

  it('keeps the account when the same credentials are imported for the other source', async () => {
    const partner = await importMember({ source: 'partner' });
    const uid = await signIn(partner);
    await importMember({ memberId: partner.memberId });

    expect(await signIn(partner)).toBe(uid);
  });

  it("refuses the other source's password in a re-authentication", async () => {
    const member = await importMember();
    const expectedUid = await signIn(member);
    const partner = await importMember({
      source: 'partner',
      memberId: member.memberId,
      password: 'other',
    });

    await expect(signIn({ ...partner, expectedUid })).rejects.toMatchObject(INVALID_CREDENTIALS);
  });

  it('does not merge with the account that has the ID as its e-mail', async () => {
    const { uid, email } = await createMember();

    expect(await signIn(await importMember({ source: 'partner', memberId: email }))).not.toBe(uid);
  });

  it('returns a custom token to a guest through the callable', async () => {
    const { memberId, password } = await createLegacyMember();

    const { result } = await callFunction(null, 'signInLegacyMember', { memberId, password });

    expect(result).toEqual({ customToken: expect.any(String) });
  });
});

describe('throttling', () => {
  it('refuses the correct password after 5 failures', async () => {
    const member = await importMember();
    await failSignIns(member.memberId, MAX_ATTEMPT_COUNT);

    await expect(signIn(member, NOW + ATTEMPT_WINDOW_MS - 1)).rejects.toMatchObject(
      TOO_MANY_ATTEMPTS,
    );
  });

  it('ends after 15 minutes', async () => {
    const member = await importMember();
    await failSignIns(member.memberId, MAX_ATTEMPT_COUNT);

    expect(await signIn(member, NOW + ATTEMPT_WINDOW_MS)).toEqual(expect.any(String));
  });

  it('applies to an unknown ID in any case', async () => {
    await failSignIns('nobody', MAX_ATTEMPT_COUNT);

    await expect(signIn({ memberId: 'NOBODY', password: 'x' })).rejects.toMatchObject(
      TOO_MANY_ATTEMPTS,
    );
  });

  it('neither counts a success nor resets the failures with it', async () => {
    const member = await importMember();
    await failSignIns(member.memberId, MAX_ATTEMPT_COUNT - 1);
    await signIn(member);
    await failSignIns(member.memberId, 1);

    await expect(signIn(member)).rejects.toMatchObject(TOO_MANY_ATTEMPTS);
  });

  it.concurrent(
    'verifies 5 passwords of 10 concurrent attempts',
    async () => {
      const verifier = { verifyCredentials: jest.fn(async () => []) };
      const request = { memberId: randomUUID(), password: 'wrong' };

      await Promise.allSettled(
        Array.from({ length: 10 }, () =>
          handleSignInLegacyMember(firestore, auth, NOW, request, verifier),
        ),
      );

      expect(verifier.verifyCredentials).toHaveBeenCalledTimes(MAX_ATTEMPT_COUNT);
    },
    90_000,
  );
});
