import { type Child, childSchema } from '@/domain/children/schemas';
import {
  type EntryDraft,
  entryFieldsSchema,
  type LogEntry,
  logEntrySchema,
} from '@/domain/log/schemas';
import { type ChildChange, type ChildPatch, getChildPatch } from '@/domain/sync/changes';
import { getNextStamp } from '@/domain/sync/conflicts';
import { applyEntryId, canEditInPlace, getEntryId } from '@/domain/sync/versions';

import { AppError } from '../failures';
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
  const listOwnChildren = () => replica.getChildren().filter(({ userId }) => userId === uid);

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
    return listOwnChildren().flatMap((child) =>
      createChildChanges(child, { isActive: child.id === activeChildId }),
    );
  }

  /** Does nothing for a child that was deleted meanwhile. */
  async function patchChild(childId: string, fields: ChildPatch): Promise<void> {
    const child = replica.getChildren().find(({ id }) => id === childId);
    if (child && child.userId !== uid) {
      throw new AppError('childNotFound', `childId=${childId} is not owned by uid=${uid}`);
    }
    const changes = child ? createChildChanges(child, fields) : [];
    if (changes.length > 0) await replica.commit(changes);
  }

  /** A caller can hold an entry that was changed since, here or on another device. */
  function getCurrentVersion(entry: LogEntry): LogEntry {
    return findEntry(replica, entry.childId, getEntryId(entry)) ?? entry;
  }

  function createFirstVersion(id: string, draft: EntryDraft): LogEntry {
    const fields = entryFieldsSchema.parse(draft);
    const updatedAt = serverClock.getNow();
    return logEntrySchema.parse({ ...fields, id, userId: uid, updatedAt, deleted: false });
  }

  function createNextVersion(current: LogEntry, draft: EntryDraft): LogEntry {
    const updatedAt = getNextStamp(serverClock.getNow(), current);
    return canEditInPlace(current, uid)
      ? { ...createFirstVersion(current.id, draft), updatedAt }
      : {
          ...createFirstVersion(createId(), draft),
          updatedAt,
          supersedesEntryId: getEntryId(current),
        };
  }

  function commitEntries(...entries: LogEntry[]): Promise<void> {
    return replica.commit(entries.map((document) => ({ kind: 'entry', document })));
  }

  /** Drops the recorded values, so that the rules accept the deletion of a refused entry too. */
  function createTombstone(current: LogEntry): LogEntry {
    const { childId, type, startAt } = current;
    return { ...createNextVersion(current, { childId, type, startAt }), deleted: true };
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
      const isOwnChild = listOwnChildren().some(({ id }) => id === childId);
      const changes = isOwnChild ? createActivationChanges(childId) : [];
      if (changes.length > 0) await replica.commit(changes);
      await replica.selectChild(childId);
    },
    async addEntry(draft, entryId = createId()) {
      const current = findEntry(replica, draft.childId, entryId);
      const added = current
        ? createNextVersion(current, draft)
        : createFirstVersion(entryId, draft);
      await commitEntries(added);
      return applyEntryId(added);
    },
    async updateEntry(entry, changes) {
      const current = getCurrentVersion(entry);
      const fields = { ...(current.deleted ? entry : current), ...changes };
      if (fields.childId === current.childId) {
        const updated = createNextVersion(current, fields);
        await commitEntries(updated);
        return applyEntryId(updated);
      }
      const moved = createFirstVersion(createId(), fields);
      await commitEntries(moved, createTombstone(current));
      return moved;
    },
    deleteEntry: (entry) => commitEntries(createTombstone(getCurrentVersion(entry))),
    restoreEntry: (entry) => commitEntries(createNextVersion(getCurrentVersion(entry), entry)),
  };
}
