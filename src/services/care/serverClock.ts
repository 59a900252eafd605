import { z } from 'zod';

import { getClockOffsetMs } from '@/domain/sync/conflicts';

import { getStorageKey, ignoreCacheFailure, readStoredValue, writeStoredValue } from '../storage';
import type { CareContext } from './careContext';

/** The server's time, estimated from the device's clock and the last measured offset. */
export function createServerClock({ uid, storage, clock, remote }: CareContext) {
  const offsetKey = getStorageKey(uid, 'clockOffset');
  let offsetMs = 0;

  async function restore(): Promise<void> {
    offsetMs = (await readStoredValue(storage, offsetKey, z.number())) ?? 0;
  }

  async function measureOffset(): Promise<void> {
    const sentAt = clock.getNow();
    const serverTime = await remote.fetchServerTime();
    offsetMs = getClockOffsetMs(sentAt, serverTime, clock.getNow());
    await writeStoredValue(storage, offsetKey, offsetMs).catch(ignoreCacheFailure);
  }

  return { restore, measureOffset, getNow: () => clock.getNow() + offsetMs };
}

export type ServerClock = ReturnType<typeof createServerClock>;
