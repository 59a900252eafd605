import { type Change, changeSchema, getSubjectId } from '@/domain/sync/changes';

import { listStorageKeys, parseStoredText, writeStoredValue } from '../storage';
import { type CareContext, getOutboxKeyPrefix } from './careContext';
import { createTaskQueue } from '../tasks';

const recordSchema = changeSchema.array();

/**
 * The changes that the server has not confirmed. Each action appends one record under a key of its
 * own, so it is atomic and its cost does not depend on what is already stored.
 */
export function createOutbox({ uid, storage, notify }: CareContext) {
  const keyPrefix = getOutboxKeyPrefix(uid);
  const recordsBySequence = new Map<number, Change[]>();
  const latestChangesById = new Map<string, Change>();
  /** Records that fail `recordSchema`. They stay in storage until `discardUnreadable`. */
  let unreadableKeys: string[] = [];
  const enqueueRemoval = createTaskQueue();
  let lastSequence = 0;

  function addRecord(sequence: number, changes: Change[]): void {
    recordsBySequence.set(sequence, changes);
    for (const change of changes) latestChangesById.set(getSubjectId(change), change);
  }

  async function restore(): Promise<void> {
    const rows = await storage.multiGet(await listStorageKeys(storage, keyPrefix));
    const records = rows
      .map(([key, text]) => ({ key, sequence: Number(key.slice(keyPrefix.length)), text }))
      .filter(({ sequence }) => Number.isInteger(sequence))
      .sort((first, second) => first.sequence - second.sequence);
    unreadableKeys = [];
    for (const { key, sequence, text } of records) {
      const changes = parseStoredText(text, recordSchema);
      if (changes) addRecord(sequence, changes);
      else unreadableKeys.push(key);
      lastSequence = sequence;
    }
  }

  async function discardUnreadable(): Promise<void> {
    await storage.multiRemove(unreadableKeys);
    unreadableKeys = [];
    notify();
  }

  async function append(changes: Change[]): Promise<void> {
    lastSequence += 1;
    const sequence = lastSequence;
    await writeStoredValue(storage, `${keyPrefix}${sequence}`, changes);
    addRecord(sequence, changes);
  }

  async function removeFromRecord(sequence: number, change: Change): Promise<void> {
    const key = `${keyPrefix}${sequence}`;
    const otherChanges = recordsBySequence.get(sequence)?.filter((other) => other !== change) ?? [];
    if (otherChanges.length > 0) {
      await writeStoredValue(storage, key, otherChanges);
      recordsBySequence.set(sequence, otherChanges);
    } else {
      await storage.removeItem(key);
      recordsBySequence.delete(sequence);
    }
  }

  /**
   * Removes `change` and the earlier versions of its subject, and keeps later ones. The oldest
   * goes first, so that a kill cannot leave an outdated version as the latest.
   */
  function remove(change: Change): Promise<void> {
    const id = getSubjectId(change);
    return enqueueRemoval(async () => {
      const versions = [...recordsBySequence].flatMap(([sequence, changes]) =>
        changes
          .filter((stored) => getSubjectId(stored) === id)
          .map((stored) => ({ sequence, stored })),
      );
      const removedCount = versions.findIndex(({ stored }) => stored === change) + 1;
      for (const { sequence, stored } of versions.slice(0, removedCount)) {
        await removeFromRecord(sequence, stored);
      }
      if (latestChangesById.get(id) === change) latestChangesById.delete(id);
    });
  }

  const listChanges = () => [...latestChangesById.values()];

  return {
    restore,
    append,
    remove,
    discardUnreadable,
    countUnreadable: () => unreadableKeys.length,
    findChange: (subjectId: string) => latestChangesById.get(subjectId),
    listChanges,
    listChildChanges: () => listChanges().filter((change) => change.kind === 'child'),
    listEntryChanges: (childId: string) =>
      listChanges()
        .filter((change) => change.kind === 'entry')
        .filter((change) => change.document.childId === childId),
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
