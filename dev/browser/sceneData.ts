import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomInt, randomUUID } from 'node:crypto';

import type { CompleteSignUpRequest } from '@/domain/accounts/schemas';
import { getCheckDigit } from '@/domain/points/serial';

import { handleCompleteSignUp } from '../../functions/src/accounts/completeSignUp';
import { TEST_PASSWORD } from '../seed/samples';
import { issueSerial } from '../seed/serials';

// Data for a scene that changes what it uses, so that the sample members stay as seeded.

export async function createSceneLogin() {
  const login = { email: `${randomUUID().slice(0, 8)}@example.com`, password: TEST_PASSWORD };
  const { uid } = await getAuth().createUser(login);
  return { ...login, uid };
}

export async function createSceneMember(signUp: Partial<CompleteSignUpRequest> = {}) {
  const login = await createSceneLogin();
  const request = { nickname: 'mikan', prefecture: '13', hasAcceptedTerms: true, ...signUp };
  await handleCompleteSignUp(getFirestore(), Date.now(), login.uid, request, login.email);
  return login;
}

export async function createSceneSerial(): Promise<string> {
  const first16Digits = Array.from({ length: 16 }, () => randomInt(10)).join('');
  const code = `${first16Digits}${getCheckDigit(first16Digits)}`;
  await issueSerial(getFirestore(), { code, productId: 'tape-m', points: 10 });
  return code;
}
