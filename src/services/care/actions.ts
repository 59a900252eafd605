import { type Child, childSchema } from '@/domain/children/schemas';
import {
  type EntryDraft,
  entryFieldsSchema,
  type LogEntry,
  logEntrySchema,
} from '@/domain/log/schemas';
import { type ChildChange, type ChildPatch, getChildPatch } from '@/domain/sync/changes';
import { getNextStamp } from '@/domain/sync/conflicts';

import type { CareContext } from './careContext';
import { findEntry } from './entryQueries';
import type { Replica } from './replica';
import type { ServerClock } from './serverClock';
import type { CareActions } from './types';

export type EditActions = Omit<CareActions, 'retrySync'>;

/** Turns each action into one outbox record. The caller runs them one at a time. */
export function createEditActions(
  { uid, createId }: CareContext,
  replica: Replica,
  serverClock: ServerClock,
): EditActions {
  /** Empty when `fields` changes nothing. */
  function createChildChanges(child: Child, fields: ChildPatch): ChildChange[] {
    const patch = getChildPatch(child, fields);
    if (Object.keys(patch).length === 0) return [];
    const pending = replica.outbox.findChange(child.id);
    const pendingPatch = pending?.kind === 'child' ? pending.patch : {};
    return [
      { kind: 'child', document: { ...child, ...patch }, patch: { ...pendingPatch, ...patch } },
    ];
  }

  function createActivationChanges(activeChildId: string): ChildChange[] {
    return replica
      .getChildren()
      .flatMap((child) => createChildChanges(child, { isActive: child.id === activeChildId }));
  }

  /** Does nothing for a child that was deleted meanwhile. */
  async function patchChild(childId: string, fields: ChildPatch): Promise<void> {
    const child = replica.getChildren().find(({ id }) => id === childId);
    const changes = child ? createChildChanges(child, fields) : [];
    if (changes.length > 0) await replica.commit(changes);
  }

  /** A caller can hold an entry that was changed since, here or on another device. */
  function getCurrentEntry(entry: LogEntry): LogEntry {
    const current = findEntry(replica, entry.childId, entry.id) ?? entry;
    return current.deleted ? { ...entry, updatedAt: current.updatedAt } : current;
  }

  function createVersion(id: string, draft: EntryDraft, previous: LogEntry | null): LogEntry {
    const updatedAt = getNextStamp(serverClock.getNow(), previous);
    const fields = entryFieldsSchema.parse(draft);
    return logEntrySchema.parse({ ...fields, id, userId: uid, updatedAt, deleted: false });
  }

  function commitEntries(...entries: LogEntry[]): Promise<void> {
    return replica.commit(entries.map((document) => ({ kind: 'entry', document })));
  }

  /** Drops the recorded values, so that the rules accept the deletion of a refused entry too. */
  function createTombstone(current: LogEntry): LogEntry {
    const { id, childId, type, startAt } = current;
    return { ...createVersion(id, { childId, type, startAt }, current), deleted: true };
  }

  return {
    async addChild(fields) {
      const child = childSchema.parse({ ...fields, id: createId(), userId: uid, isActive: true });
      await replica.getLog(child.id).markEmpty();
      await replica.commit([
        { kind: 'child', document: child, patch: {} },
        ...createActivationChanges(child.id),
      ]);
      await replica.selectChild(child.id);
      return child;
    },
    updateChild: patchChild,
    deleteChild: (childId) => patchChild(childId, { deleted: true }),
    async selectChild(childId) {
      const changes = createActivationChanges(childId);
      if (changes.length > 0) await replica.commit(changes);
      await replica.selectChild(childId);
    },
    async addEntry(draft, entryId = createId()) {
      const previous = findEntry(replica, draft.childId, entryId) ?? null;
      const entry = createVersion(entryId, draft, previous);
      await commitEntries(entry);
      return entry;
    },
    async updateEntry(entry, changes) {
      const current = getCurrentEntry(entry);
      const fields = { ...current, ...changes };
      if (fields.childId === current.childId) {
        const updated = createVersion(current.id, fields, current);
        await commitEntries(updated);
        return updated;
      }
      const moved = createVersion(createId(), fields, null);
      await commitEntries(moved, createTombstone(current));
      return moved;
    },
    deleteEntry: (entry) => commitEntries(createTombstone(getCurrentEntry(entry))),
    restoreEntry: (entry) => commitEntries(createVersion(entry.id, entry, getCurrentEntry(entry))),
  };
}
