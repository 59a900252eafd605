import { getStorageKey } from '../storage';
import type { Clock, KeyValueStorage } from '../types';
import type { CareRemote } from './remote';

/** What every part of one member's engine works with. */
export interface CareContext {
  uid: string;
  storage: KeyValueStorage;
  clock: Clock;
  remote: CareRemote;
  createId(): string;
  /** Call after each change of what the screens can read. */
  notify(): void;
}

/** The keys under this prefix outlive a sign-out. */
export function getOutboxKeyPrefix(uid: string): string {
  return getStorageKey(uid, 'outbox/');
}

export function getLogKeyPrefix(uid: string, childId: string): string {
  return getStorageKey(uid, `log/${childId}/`);
}
