import { z } from 'zod';

import { type Child, childSchema } from '@/domain/children/schemas';
import { compareChildren, findActiveChild } from '@/domain/children/selection';
import { applyChildChanges, type Change } from '@/domain/sync/changes';
import { mergeChildren } from '@/domain/sync/conflicts';

import { getStorageKey, ignoreCacheFailure, readStoredValue, writeStoredValue } from '../storage';
import { type ChildLog, createChildLog } from './childLog';
import type { CareContext } from './careContext';
import { createOutbox } from './outbox';
import type { ChildList } from './remote';
import { createRevokedShares } from './revokedShares';
import { createTaskQueue } from '../tasks';

export interface DroppedNotice {
  childName: string;
  entryCount: number;
}

/** One member's data on this device: what the server confirmed, with the outbox on top. */
export function createReplica(context: CareContext) {
  const { uid, storage, remote, notify } = context;
  const childrenKey = getStorageKey(uid, 'children');
  const selectionKey = getStorageKey(uid, 'selectedChild');
  const outbox = createOutbox(context);
  const revokedShares = createRevokedShares(context, outbox);
  const logsByChildId = new Map<string, ChildLog>();
  const enqueueChildrenUpdate = createTaskQueue();
  /** Null until the first pull. */
  let confirmedChildren: Child[] | null = null;
  let children: Child[] = [];
  let acceptedListCount = 0;
  let selectedChildId: string | null = null;
  let droppedNotice: DroppedNotice | null = null;

  const listAllChildren = () =>
    applyChildChanges(confirmedChildren ?? [], outbox.listChildChanges());

  function getLog(childId: string): ChildLog {
    const log = logsByChildId.get(childId) ?? createChildLog(context, childId);
    logsByChildId.set(childId, log);
    return log;
  }

  async function selectChild(childId: string): Promise<void> {
    selectedChildId = childId;
    notify();
    // Without the stored copy, the next start follows the previous selection.
    await writeStoredValue(storage, selectionKey, childId).catch(ignoreCacheFailure);
  }

  function refreshChildren(): void {
    const nextChildren = listAllChildren()
      .filter((child) => !child.deleted)
      .sort(compareChildren);
    if (JSON.stringify(nextChildren) !== JSON.stringify(children)) children = nextChildren;
    const activeChild = findActiveChild(children, selectedChildId);
    if (activeChild && activeChild.id !== selectedChildId) void selectChild(activeChild.id);
    notify();
  }

  async function removeDeletedChildrenData(): Promise<void> {
    for (const { id } of listAllChildren().filter((child) => child.deleted)) {
      for (const change of outbox.listEntryChanges(id)) await outbox.remove(change);
      notify();
      await getLog(id).remove();
    }
  }

  /** A later invitation starts with a new log. */
  async function removeLog(childId: string): Promise<void> {
    await getLog(childId).remove();
    logsByChildId.delete(childId);
  }

  function noteDroppedEntries(deletedChild: Child): void {
    const changes = outbox.listEntryChanges(deletedChild.id);
    const entryCount = changes.filter(({ document }) => !document.deleted).length;
    const isDeletedHere = outbox.findChange(deletedChild.id)?.document.deleted;
    if (entryCount === 0 || isDeletedHere) return;
    // The server blanks the name of a deleted child.
    const { name } = children.find(({ id }) => id === deletedChild.id) ?? deletedChild;
    droppedNotice = { childName: name, entryCount };
  }

  async function restore(): Promise<void> {
    [confirmedChildren, selectedChildId] = await Promise.all([
      readStoredValue(storage, childrenKey, childSchema.array()),
      readStoredValue(storage, selectionKey, z.string()),
      outbox.restore(),
    ]);
    await revokedShares.restore();
    refreshChildren();
    await Promise.all(children.map((child) => getLog(child.id).restored));
  }

  /** Stores `changes` atomically and shows them. */
  async function commit(changes: Change[]): Promise<void> {
    await outbox.append(changes);
    revokedShares.refreshEntries();
    if (changes.every((change) => change.kind === 'entry')) return notify();
    refreshChildren();
    // The next pull of the children repeats an interrupted removal.
    await removeDeletedChildrenData().catch(ignoreCacheFailure);
  }

  /** Shows `nextChildren` even if they cannot be stored, and rejects in that case. */
  async function confirmChildren(nextChildren: Child[]): Promise<void> {
    nextChildren.filter((child) => child.deleted).forEach(noteDroppedEntries);
    confirmedChildren = nextChildren;
    refreshChildren();
    // The children are stored last, so that the next pull repeats an interrupted removal.
    await removeDeletedChildrenData();
    for (const { childId } of revokedShares.list()) await removeLog(childId);
    await revokedShares.save();
    await writeStoredValue(storage, childrenKey, confirmedChildren);
  }

  function acceptChild(child: Child): Promise<void> {
    return enqueueChildrenUpdate(() =>
      confirmChildren(mergeChildren(confirmedChildren ?? [], [child])),
    );
  }

  /** Access to a shared child has ended if it is deleted or missing from `readableIds`. */
  function acceptChildList({ children: received, readableIds }: ChildList): Promise<void> {
    acceptedListCount += 1;
    return enqueueChildrenUpdate(() => {
      const isAccessible = ({ id, userId, deleted }: Child) =>
        userId === uid || (readableIds.includes(id) && !deleted);
      const nextChildren = mergeChildren(confirmedChildren ?? [], received).filter(isAccessible);
      revokedShares.update(children, applyChildChanges(nextChildren, outbox.listChildChanges()));
      return confirmChildren(nextChildren);
    });
  }

  async function pullChildren(): Promise<void> {
    const previousListCount = acceptedListCount;
    const childList = await remote.fetchChildren();
    // A list that arrived meanwhile can be newer, and this one would then end a new share.
    if (acceptedListCount !== previousListCount) return pullChildren();
    await acceptChildList(childList);
  }

  /** Discards the unsynced entries of a child whose access has ended. */
  function dismissRevokedShare(childId: string): Promise<void> {
    return enqueueChildrenUpdate(() => revokedShares.dismiss(childId).finally(notify));
  }

  /** Call once the server's answer to `change` is stored. */
  async function dequeue(change: Change): Promise<void> {
    await outbox.remove(change);
    revokedShares.refreshEntries();
    if (change.kind === 'child') refreshChildren();
    else notify();
  }

  function dismissDroppedNotice(): void {
    droppedNotice = null;
    notify();
  }

  return {
    outbox,
    restore,
    commit,
    dequeue,
    acceptChild,
    acceptChildList,
    pullChildren,
    selectChild,
    getLog,
    getChildren: () => children,
    getActiveChild: () => findActiveChild(children, selectedChildId),
    isLoaded: () => confirmedChildren !== null || children.length > 0,
    /** The server denies every read of a child's entries until it has the child. */
    isConfirmed: (childId: string) => confirmedChildren?.some(({ id }) => id === childId) ?? false,
    getRevokedShares: revokedShares.list,
    isRevokedChange: revokedShares.hasChange,
    dismissRevokedShare,
    getDroppedNotice: () => droppedNotice,
    dismissDroppedNotice,
  };
}

export type Replica = ReturnType<typeof createReplica>;
