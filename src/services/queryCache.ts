import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';

import { MINUTE_MS } from '@/domain/time/durations';

import { AppError } from './failures';
import type { Runtime } from './runtime';
import { DEVICE_OWNER, getStorageKey, ignoreCacheFailure } from './storage';

/** The first key of a member's queries that a change of the balance makes stale. */
export const LEDGER_QUERY_KEY = 'ledger';

/** An `AppError` is a timeout, for which the screen has waited long enough, or a local failure. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount === 0 && !(error instanceof AppError);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The first attempt also runs offline, because it is what restores the stored copy.
      queries: { networkMode: 'offlineFirst', staleTime: MINUTE_MS, retry: shouldRetry },
      // An action is never queued for later.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Invalidation alone would accept the result of a first fetch that began before the change. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Stores each query under a key of its own, and discards a stored copy that fails `schema`. */
export function createQueryPersister(
  { services: { storage }, session }: Pick<Runtime, 'services' | 'session'>,
  ownerId: string,
  schema: z.ZodType,
) {
  async function storeQuery(key: string, text: string): Promise<void> {
    // A response can arrive after the session has ended and its data was removed.
    if (ownerId !== DEVICE_OWNER && ownerId !== session.store.getState().uid) return;
    await storage.setItem(key, text).catch(ignoreCacheFailure);
  }

  return experimental_createQueryPersister({
    storage: {
      getItem: (key) => storage.getItem(key),
      setItem: storeQuery,
      removeItem: (key) => storage.removeItem(key),
    },
    prefix: getStorageKey(ownerId, 'query'),
    maxAge: Infinity,
    // A member's data can have changed on another device. The catalogs follow their `staleTime`.
    refetchOnRestore: ownerId === DEVICE_OWNER ? true : 'always',
    deserialize(text: string) {
      const persisted: PersistedQuery = JSON.parse(text);
      const data = schema.parse(persisted.state.data);
      return { ...persisted, state: { ...persisted.state, data } };
    },
  });
}
