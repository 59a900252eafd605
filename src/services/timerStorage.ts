import { z } from 'zod';

import {
  feedingTimerSchema,
  feedSchema,
  type TimerState,
  timerStateSchema,
} from '@/domain/timer/schemas';

import { getStorageKey, parseStoredText, writeStoredValue } from './storage';
import type { KeyValueStorage } from './types';

const storedStateSchema = timerStateSchema.extend({
  /** True from the loss of a corrupt timer or feed until the user dismisses the notice. */
  isDamaged: z.boolean().default(false),
});
export type StoredTimerState = z.infer<typeof storedStateSchema>;

const containerSchema = z.object({
  timers: z.record(z.string(), z.unknown()).catch({}),
  guestFeeds: z.array(z.unknown()).catch([]),
});

export function getTimerStateKey(ownerId: string): string {
  return getStorageKey(ownerId, 'feedingTimers');
}

/** The timers and feeds of a corrupt `text` that are still valid. */
function recoverState(text: string): TimerState {
  const { timers = {}, guestFeeds = [] } = parseStoredText(text, containerSchema) ?? {};
  const timerEntries = Object.entries(timers).flatMap(([timerKey, value]) => {
    const timer = feedingTimerSchema.safeParse(value).data;
    return timer ? [[timerKey, timer] as const] : [];
  });
  return {
    timers: Object.fromEntries(timerEntries),
    guestFeeds: guestFeeds.flatMap((value) => feedSchema.safeParse(value).data ?? []),
  };
}

/** Null when `ownerId` has nothing stored. */
export async function readTimerState(
  storage: KeyValueStorage,
  ownerId: string,
): Promise<StoredTimerState | null> {
  const text = await storage.getItem(getTimerStateKey(ownerId));
  if (text === null) return null;
  return parseStoredText(text, storedStateSchema) ?? { ...recoverState(text), isDamaged: true };
}

/** An empty state removes the key, which would otherwise outlast a sign-out. */
export function writeTimerState(
  storage: KeyValueStorage,
  ownerId: string,
  state: StoredTimerState,
): Promise<void> {
  const key = getTimerStateKey(ownerId);
  const itemCount = Object.keys(state.timers).length + state.guestFeeds.length;
  const isEmpty = itemCount === 0 && !state.isDamaged;
  return isEmpty ? storage.removeItem(key) : writeStoredValue(storage, key, state);
}
