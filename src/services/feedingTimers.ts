import { createStore } from 'zustand/vanilla';

import type { LogEntry, Side } from '@/domain/log/schemas';
import {
  measureFeed,
  mergeTimerStates,
  pauseTimer,
  startTimer,
  toggleTimerSide,
} from '@/domain/timer/feedingTimer';
import type { Feed, FeedingTimer } from '@/domain/timer/schemas';

import type { CareActions } from './care/types';
import type { createSession } from './session';
import { DEVICE_OWNER } from './storage';
import { createTaskQueue } from './tasks';
import {
  getTimerStateKey,
  readTimerState,
  type StoredTimerState,
  writeTimerState,
} from './timerStorage';
import type { Services } from './types';

const EMPTY_STATE: StoredTimerState = { timers: {}, guestFeeds: [], isDamaged: false };

type Care = Pick<CareActions, 'addEntry' | 'deleteEntry'> & {
  onChildRemoved(listener: (childId: string, wasShared: boolean) => void): () => void;
};

function removeTimer(state: StoredTimerState, timerKey: string): StoredTimerState {
  const timers = { ...state.timers };
  delete timers[timerKey];
  return { ...state, timers };
}

function removeGuestFeed(state: StoredTimerState, entryId: string): StoredTimerState {
  return { ...state, guestFeeds: state.guestFeeds.filter((feed) => feed.entryId !== entryId) };
}

/**
 * The feeding timers of the signed-in member, or of the guest. A change reaches `store` only after
 * it is in storage, so the screen never shows a state that an app kill would lose.
 */
export function createFeedingTimers(
  { storage, clock, createId }: Pick<Services, 'storage' | 'clock' | 'createId'>,
  session: Pick<ReturnType<typeof createSession>, 'store'>,
  care: Care,
) {
  const store = createStore<StoredTimerState>(() => EMPTY_STATE);
  /** Keeps two fast taps from overwriting each other. */
  const enqueueTask = createTaskQueue();

  function getOwnerId(): string {
    return session.store.getState().uid ?? DEVICE_OWNER;
  }

  function updateState(
    getNextState: (state: StoredTimerState) => StoredTimerState,
    ownerId = getOwnerId(),
  ) {
    return enqueueTask(async () => {
      if (ownerId !== getOwnerId()) return;
      const state = getNextState((await readTimerState(storage, ownerId)) ?? EMPTY_STATE);
      await writeTimerState(storage, ownerId, state);
      if (ownerId === getOwnerId()) store.setState(state);
    });
  }

  /** Loads the current owner's state. A member takes over the guest's timer and feeds. */
  function restore(): Promise<void> {
    return enqueueTask(async () => {
      const ownerId = getOwnerId();
      const ownState = (await readTimerState(storage, ownerId)) ?? EMPTY_STATE;
      const guestState =
        ownerId === DEVICE_OWNER ? null : await readTimerState(storage, DEVICE_OWNER);
      if (ownerId !== getOwnerId()) return;
      if (!guestState) return store.setState(ownState);

      const isDamaged = ownState.isDamaged || guestState.isDamaged;
      const state = { ...mergeTimerStates(ownState, guestState), isDamaged };
      // Both parts are in storage already, so a failed write must not hide them.
      store.setState(state);
      await writeTimerState(storage, ownerId, state);
      await storage.removeItem(getTimerStateKey(DEVICE_OWNER));
    });
  }

  function updateTimer(
    timerKey: string,
    getNextTimer: (timer: FeedingTimer | undefined) => FeedingTimer | undefined,
  ): Promise<void> {
    return updateState((state) => {
      const timer = getNextTimer(state.timers[timerKey]);
      return timer ? { ...state, timers: { ...state.timers, [timerKey]: timer } } : state;
    });
  }

  function toggleSide(timerKey: string, side: Side): Promise<void> {
    const now = clock.getNow();
    return updateTimer(timerKey, (timer) =>
      timer ? toggleTimerSide(timer, side, now) : startTimer(createId(), side, now),
    );
  }

  function discardTimer(timerKey: string): Promise<void> {
    return updateState((state) => removeTimer(state, timerKey));
  }

  function addFeedEntry({ entryId, ...fields }: Feed, childId: string): Promise<LogEntry> {
    return care.addEntry({ ...fields, childId, type: 'breast' }, entryId);
  }

  /**
   * Saves `feed` to the log of `childId`, or as a guest feed when `childId` is null, and removes the
   * timer. Resolves with the function that undoes the save.
   */
  async function finishTimer(timerKey: string, feed: Feed, childId: string | null) {
    const ownerId = getOwnerId();
    if (childId === null) {
      await updateState((state) => ({
        ...removeTimer(state, timerKey),
        guestFeeds: [...removeGuestFeed(state, feed.entryId).guestFeeds, feed],
      }));
      return () => updateState((state) => removeGuestFeed(state, feed.entryId), ownerId);
    }
    // A failure or kill between these writes leaves a paused timer with the same `entryId`.
    const now = clock.getNow();
    await updateTimer(timerKey, (timer) => timer && pauseTimer(timer, now));
    const entry = await addFeedEntry(feed, childId);
    await updateState((state) => removeTimer(state, timerKey), ownerId);
    return () => care.deleteEntry(entry);
  }

  /** Moves the guest feeds to the log of `childId`. After a failure, the remaining feeds stay. */
  async function importGuestFeeds(childId: string): Promise<void> {
    const ownerId = getOwnerId();
    for (const feed of store.getState().guestFeeds) {
      await addFeedEntry(feed, childId);
      await updateState((state) => removeGuestFeed(state, feed.entryId), ownerId);
    }
  }

  function deleteGuestFeeds(): Promise<void> {
    return updateState((state) => ({ ...state, guestFeeds: [] }));
  }

  function dismissDamageNotice(): Promise<void> {
    return updateState((state) => ({ ...state, isDamaged: false }));
  }

  /** A former caregiver's feed joins their unsynced entries, which they can share as text. */
  async function endTimer(childId: string, wasShared: boolean): Promise<void> {
    const timer = store.getState().timers[childId];
    if (!timer) return;
    if (wasShared) await finishTimer(childId, measureFeed(timer, clock.getNow()), childId);
    else await discardTimer(childId);
  }

  /** Failures are ignored here: storage keeps its state, and the next launch restores it again. */
  function start(): () => void {
    const unsubscribeSession = session.store.subscribe(({ uid }, { uid: previousUid }) => {
      if (uid === previousUid) return;
      if (previousUid !== null) store.setState(EMPTY_STATE);
      restore().catch(() => undefined);
    });
    const unsubscribeCare = care.onChildRemoved((childId, wasShared) => {
      endTimer(childId, wasShared).catch(() => undefined);
    });
    return () => {
      unsubscribeSession();
      unsubscribeCare();
    };
  }

  return {
    store,
    restore,
    start,
    toggleSide,
    finishTimer,
    discardTimer,
    importGuestFeeds,
    deleteGuestFeeds,
    dismissDamageNotice,
  };
}
