import { doc, type Firestore, getDocFromServer } from 'firebase/firestore';
import { z } from 'zod';

import type { AgeBand } from '@/domain/children/age';
import { getMapCellId } from '@/domain/map/mesh';
import { type MapCounts, mapCountsSchema } from '@/domain/map/schemas';
import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';

import { callFunction } from './callables';
import type { createNetworkMonitor } from './network';
import { updateProfile } from './profile';
import type { createSession } from './session';
import { getStorageKey, ignoreCacheFailure, readStoredValue, writeStoredValue } from './storage';
import { applyNetworkTimeout } from './timeout';
import type { Services } from './types';

export const LAUNCH_REFRESH_DELAY_MS = 10 * SECOND_MS;

export type LocationProblem = 'denied' | 'outsideJapan' | 'unavailable';
export type CellResult =
  { cellId: string; problem: null } | { cellId: null; problem: LocationProblem };

/** Leaves out malformed counts, so that one of them cannot take down the whole map. */
export async function fetchMapCounts(firestore: Firestore, band: AgeBand): Promise<MapCounts> {
  const snapshot = await getDocFromServer(doc(firestore, 'mapCounts', band));
  const { keyType, valueType } = mapCountsSchema.shape.counts;
  const countEntries = Object.entries(snapshot.get('counts') ?? {}).filter(
    ([code, count]) => keyType.safeParse(code).success && valueType.safeParse(count).success,
  );
  return mapCountsSchema.parse({ counts: Object.fromEntries(countEntries) });
}

/** The only reader of the device's position, of which it returns nothing finer than the cell. */
export async function locateCell(
  { location, clock }: Pick<Services, 'location' | 'clock'>,
  { canPrompt }: { canPrompt: boolean },
): Promise<CellResult> {
  try {
    let permission = await location.getPermission();
    if (permission === 'undetermined' && canPrompt) permission = await location.requestPermission();
    if (permission !== 'granted') return { cellId: null, problem: 'denied' };

    const { latitude, longitude } = await applyNetworkTimeout(clock, location.getPosition());
    const cellId = getMapCellId(latitude, longitude);
    return cellId === null ? { cellId, problem: 'outsideJapan' } : { cellId, problem: null };
  } catch {
    return { cellId: null, problem: 'unavailable' };
  }
}

/** Publishes the member's cell, and keeps it from lapsing. */
export function createMapPresence(
  services: Services,
  session: ReturnType<typeof createSession>,
  network: ReturnType<typeof createNetworkMonitor>,
) {
  const { storage, clock } = services;
  const getSentAtKey = (uid: string) => getStorageKey(uid, 'mapPresenceSentAt');

  async function sendPresence(uid: string, cellId: string): Promise<void> {
    await callFunction(services, 'updatePresence', { cellId }, z.unknown());
    await writeStoredValue(storage, getSentAtKey(uid), clock.getNow()).catch(ignoreCacheFailure);
  }

  async function sendPresenceIfDue(): Promise<void> {
    const { profile } = session.store.getState();
    if (!profile?.mapVisible || !network.store.getState().isOnline) return;
    const sentAt = await readStoredValue(storage, getSentAtKey(profile.id), z.number());
    if (sentAt !== null && Math.abs(clock.getNow() - sentAt) < HOUR_MS) return;

    const { cellId } = await locateCell(services, { canPrompt: false });
    if (cellId !== null && session.store.getState().uid === profile.id) {
      await sendPresence(profile.id, cellId);
    }
  }

  /** At most hourly, and never prompts. The next launch or visit to the map repeats a failure. */
  function refresh(): Promise<void> {
    return sendPresenceIfDue().catch(() => undefined);
  }

  async function optIn(uid: string, cellId: string): Promise<void> {
    try {
      await updateProfile(services, uid, { mapVisible: true });
      await sendPresence(uid, cellId);
    } catch (error) {
      // The member is told of a failure, so a write that is still queued must not opt them in.
      updateProfile(services, uid, { mapVisible: false }).catch(() => undefined);
      throw error;
    }
  }

  function start(): () => void {
    return clock.scheduleTimeout(() => void refresh(), LAUNCH_REFRESH_DELAY_MS);
  }

  return { start, refresh, optIn };
}
