import { randomUUID } from 'node:crypto';

import { handleCompleteSignUp } from '../../functions/src/accounts/completeSignUp';
import { completeSignUpRequestSchema } from '../../src/domain/accounts/schemas';
import { connectHandlers, describeRefusal, NOW } from '../support/backendHandlers';

const backend = connectHandlers();

function completeSignUp(uid: string, fields: object = {}) {
  const request = completeSignUpRequestSchema.parse({
    nickname: 'Mio',
    prefecture: '01',
    hasAcceptedTerms: true,
    ...fields,
  });
  return handleCompleteSignUp(backend.firestore, NOW, uid, request, 'mio@example.com');
}

it.each([
  { birthDate: '2026-08-31', dueDate: null },
  { birthDate: null, dueDate: '2027-04-20' },
])('creates an active first child with %j', async (child) => {
  const uid = randomUUID();

  await completeSignUp(uid, { child });

  expect(await backend.readChildren(uid)).toMatchObject([{ ...child, isActive: true }]);
});

it('leaves an existing profile unchanged', async () => {
  const uid = await backend.createProfile({ nickname: 'Hana', pointBalance: 50 });

  await completeSignUp(uid);

  expect(await backend.readProfile(uid)).toMatchObject({ nickname: 'Hana', pointBalance: 50 });
});

it('creates one child from two concurrent calls', async () => {
  const uid = randomUUID();
  const fields = { child: { birthDate: '2026-08-31' } };

  await Promise.all([completeSignUp(uid, fields), completeSignUp(uid, fields)]);

  expect(await backend.readChildren(uid)).toHaveLength(1);
});

it('refuses a future birth date and creates no profile', async () => {
  const uid = randomUUID();

  const signUp = completeSignUp(uid, { child: { birthDate: '2027-01-11' } });

  await expect(signUp).rejects.toMatchObject(describeRefusal('invalidRequest'));
  expect(await backend.readDocument(`users/${uid}`)).toBeUndefined();
});
