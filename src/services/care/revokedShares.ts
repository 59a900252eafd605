import { z } from 'zod';

import type { Child } from '@/domain/children/schemas';
import type { LogEntry } from '@/domain/log/schemas';
import type { Change } from '@/domain/sync/changes';
import { compareByStart } from '@/domain/sync/days';

import { getStorageKey, readStoredValue, writeStoredValue } from '../storage';
import type { CareContext } from './careContext';
import type { Outbox } from './outbox';

const recordsSchema = z.object({ childId: z.string(), childName: z.string() }).array();

/** A child that the member can no longer access. */
export interface RevokedShare {
  childId: string;
  /** Empty for an unnamed child, and when access ended while the member was signed out. */
  childName: string;
  /** The member's unsynced entries, by `startAt`. */
  entries: LogEntry[];
}

/** The unsynced entries of a revoked share stay in the outbox, unsent, until it is dismissed. */
export function createRevokedShares({ uid, storage }: CareContext, outbox: Outbox) {
  const key = getStorageKey(uid, 'revokedShares');
  let shares: RevokedShare[] = [];
  let isSaved = true;

  function setRecords(records: z.infer<typeof recordsSchema>): void {
    shares = records.map(({ childId, childName }) => ({
      childId,
      childName,
      entries: outbox
        .listEntryChanges(childId)
        .map(({ document }) => document)
        .filter((entry) => !entry.deleted)
        .sort(compareByStart),
    }));
  }

  /** Call after the outbox is restored. */
  async function restore(): Promise<void> {
    setRecords((await readStoredValue(storage, key, recordsSchema)) ?? []);
  }

  /** Adds each previous or queued child that `nextChildren` lacks, and drops each that it has. */
  function update(previousChildren: Child[], nextChildren: Child[]): void {
    const entryChanges = outbox.listChanges().filter((change) => change.kind === 'entry');
    const namesByChildId = new Map([
      ...entryChanges.map(({ document }) => [document.childId, ''] as const),
      ...shares.map(({ childId, childName }) => [childId, childName] as const),
      ...previousChildren.map(({ id, name }) => [id, name] as const),
    ]);
    for (const { id } of nextChildren) namesByChildId.delete(id);
    if (shares.length === 0 && namesByChildId.size === 0) return;
    setRecords([...namesByChildId].map(([childId, childName]) => ({ childId, childName })));
    isSaved = false;
  }

  /** Call after a change of the outbox. */
  function refreshEntries(): void {
    if (shares.length > 0) setRecords(shares);
  }

  async function save(): Promise<void> {
    if (isSaved) return;
    await writeStoredValue(storage, key, recordsSchema.parse(shares));
    isSaved = true;
  }

  const hasChild = (childId: string) => shares.some((share) => share.childId === childId);

  async function dismiss(childId: string): Promise<void> {
    if (!hasChild(childId)) return;
    for (const change of outbox.listEntryChanges(childId)) await outbox.remove(change);
    shares = shares.filter((share) => share.childId !== childId);
    isSaved = false;
    await save();
  }

  return {
    restore,
    update,
    save,
    dismiss,
    list: () => shares,
    refreshEntries,
    hasChange: (change: Change) => change.kind === 'entry' && hasChild(change.document.childId),
  };
}
