import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import { getRefusalReason } from './failures';
import { getStorageKey, ignoreCacheFailure, readStoredValue, writeStoredValue } from './storage';
import { applyNetworkTimeout } from './timeout';
import type { Services } from './types';

export async function callFunction<Response>(
  { firebase, clock }: Pick<Services, 'firebase' | 'clock'>,
  name: string,
  request: object,
  responseSchema: z.ZodType<Response>,
): Promise<Response> {
  const result = await applyNetworkTimeout(clock, httpsCallable(firebase.functions, name)(request));
  return responseSchema.parse(result.data);
}

/**
 * Calls `send` with the same request ID for `operationKey` until the server gives a definite
 * answer, also across restarts. The server replays its first result for a known ID, so a retry
 * after a lost response neither repeats the operation nor reports it as a duplicate.
 */
export async function sendWithRequestId<Response>(
  { storage, createId }: Services,
  uid: string,
  operationKey: string,
  send: (requestId: string) => Promise<Response>,
): Promise<Response> {
  const storageKey = getStorageKey(uid, `request/${operationKey}`);
  const requestId = (await readStoredValue(storage, storageKey, z.string())) ?? createId();
  await writeStoredValue(storage, storageKey, requestId);
  const removeRequestId = () => storage.removeItem(storageKey).catch(ignoreCacheFailure);

  try {
    const response = await send(requestId);
    await removeRequestId();
    return response;
  } catch (error) {
    const refusalReason = getRefusalReason(error);
    if (refusalReason !== null && refusalReason !== 'contention') await removeRequestId();
    throw error;
  }
}
