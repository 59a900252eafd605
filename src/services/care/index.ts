import { onAuthStateChanged } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import type { Child } from '@/domain/children/schemas';
import type { EntryType, TimeRange } from '@/domain/log/schemas';

import { AppError } from '../failures';
import type { createNetworkMonitor } from '../network';
import type { createSession } from '../session';
import { ignoreCacheFailure } from '../storage';
import type { Services } from '../types';
import type { EditActions } from './actions';
import { type CareEngine, createCareEngine } from './engine';
import { createFirestoreRemote } from './firestoreRemote';
import type { DroppedNotice, Replica } from './replica';
import type { RevokedShare } from './revokedShares';
import type { CareActions } from './types';

export type { RevokedShare };

/** Replaced after every change of the replica, so that selectors of entries run again too. */
export interface CareState {
  /** Null for a guest, and until the member's stored data is read. */
  replica: Replica | null;
  children: Child[];
  activeChild: Child | null;
  isLoaded: boolean;
  isConnected: boolean;
  /** The children and entries that the server has not confirmed, refused ones included. */
  pendingCount: number;
  refusedCount: number;
  /** The outbox records that are corrupt, and so are neither shown nor sent. */
  unreadableCount: number;
  droppedNotice: DroppedNotice | null;
  revokedShares: RevokedShare[];
}

/** `wasShared` is true for another member's child. */
type RemovalListener = (childId: string, wasShared: boolean) => void;

const GUEST_STATE: CareState = {
  replica: null,
  children: [],
  activeChild: null,
  isLoaded: true,
  isConnected: false,
  pendingCount: 0,
  refusedCount: 0,
  unreadableCount: 0,
  droppedNotice: null,
  revokedShares: [],
};

/** The signed-in member's children and logs. Runs one engine for the session's uid. */
export function createCare(
  services: Services,
  session: ReturnType<typeof createSession>,
  network: ReturnType<typeof createNetworkMonitor>,
) {
  const store = createStore<CareState>(() => GUEST_STATE);
  const removalListeners = new Set<RemovalListener>();
  let engine: CareEngine | null = null;
  /** Lags behind the session's uid while Firebase Auth restores its user. */
  let authenticatedUid: string | null = null;

  function publishState(): void {
    if (!engine) return;
    const { replica, uid } = engine;
    const previousChildren = store.getState().children;
    const children = replica.getChildren();
    store.setState({
      replica,
      children,
      activeChild: replica.getActiveChild(),
      isLoaded: replica.isLoaded(),
      pendingCount: replica.outbox
        .listChanges()
        .filter((change) => !replica.isRevokedChange(change)).length,
      refusedCount: engine.countRefused(),
      unreadableCount: replica.outbox.countUnreadable(),
      droppedNotice: replica.getDroppedNotice(),
      revokedShares: replica.getRevokedShares(),
    });
    for (const { id, userId } of previousChildren) {
      if (children.some((child) => child.id === id)) continue;
      removalListeners.forEach((listener) => listener(id, userId !== uid));
    }
  }

  function applyConditions(): void {
    const { isOnline, isForeground } = network.store.getState();
    const isConnected = isOnline && engine?.uid === authenticatedUid;
    store.setState({ isConnected });
    engine?.setConditions({ isConnected, isForeground });
  }

  /** Stops syncing and storing the member's data, and removes it from the screens. */
  function close(): void {
    engine?.close();
    engine = null;
    store.setState(GUEST_STATE);
  }

  /** Opens the data of the session's member, unless it is open already. */
  async function restore(): Promise<void> {
    const { uid } = session.store.getState();
    if (uid === null) return close();
    if (uid === engine?.uid) return;
    engine?.close();
    const { storage, clock, createId } = services;
    const remote = createFirestoreRemote(services, uid);
    engine = createCareEngine({ uid, storage, clock, createId, remote, notify: publishState });
    store.setState({ ...GUEST_STATE, isLoaded: false });
    applyConditions();
    // The next action reads again, and reports the failure.
    await engine.restore().catch(ignoreCacheFailure);
  }

  function start(): () => void {
    const stopFunctions = [
      session.store.subscribe(({ uid }, previous) => {
        if (uid !== previous.uid) void restore();
      }),
      network.store.subscribe(applyConditions),
      onAuthStateChanged(services.firebase.auth, (user) => {
        authenticatedUid = user?.uid ?? null;
        applyConditions();
      }),
    ];
    void restore();
    return () => {
      stopFunctions.forEach((stop) => stop());
      authenticatedUid = null;
      applyConditions();
    };
  }

  function getEngine(): CareEngine {
    if (!engine) throw new AppError('signInRequired', 'A care action was called with uid=null');
    return engine;
  }

  async function runAction<Result>(action: (edits: EditActions) => Promise<Result>) {
    return getEngine().runAction(action);
  }

  const actions: CareActions = {
    addChild: (fields) => runAction((edits) => edits.addChild(fields)),
    updateChild: (childId, changes) => runAction((edits) => edits.updateChild(childId, changes)),
    deleteChild: (childId) => runAction((edits) => edits.deleteChild(childId)),
    selectChild: (childId) => runAction((edits) => edits.selectChild(childId)),
    addEntry: (draft, entryId) => runAction((edits) => edits.addEntry(draft, entryId)),
    updateEntry: (entry, changes) => runAction((edits) => edits.updateEntry(entry, changes)),
    deleteEntry: (entry) => runAction((edits) => edits.deleteEntry(entry)),
    restoreEntry: (entry) => runAction((edits) => edits.restoreEntry(entry)),
    retrySync: () => engine?.retrySync(),
  };

  /** Calls `listener` when a child is deleted, here or on another device, or access to it ends. */
  function onChildRemoved(listener: RemovalListener): () => void {
    removalListeners.add(listener);
    return () => void removalListeners.delete(listener);
  }

  return {
    ...actions,
    store,
    restore,
    start,
    close,
    onChildRemoved,
    /** Reads storage again if that failed, and fetches the children now. After a failure, the listener delivers them later. */
    pullChildren: async () => engine?.pullChildren().catch(ignoreCacheFailure),
    readEntries: async (childId: string, range: TimeRange) =>
      getEngine().reader.readEntries(childId, range),
    findFirstEntryAt: async (childId: string) => getEngine().reader.findFirstEntryAt(childId),
    fetchHouseholdEntries: async (type: EntryType, range: TimeRange) =>
      getEngine().reader.fetchHouseholdEntries(type, range),
    /** Resolves once the server has all of the child's entries, and rejects if it cannot get them. */
    flushChild: async (childId: string) => getEngine().flushChild(childId),
    dismissRevokedShare: async (childId: string) =>
      getEngine().replica.dismissRevokedShare(childId),
    discardUnreadable: async () => getEngine().replica.outbox.discardUnreadable(),
    dismissDroppedNotice: () => engine?.replica.dismissDroppedNotice(),
  };
}
