import type { DocumentSnapshot, QuerySnapshot } from 'firebase/firestore';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { type ChatMessage, chatMessageSchema } from '@/domain/chat/schemas';
import { hasOverlap, mergePage, type MessagePage } from '@/domain/chat/timeline';
import type { AgeBand } from '@/domain/children/age';

import { parseDocuments } from '../documents';
import type { Runtime } from '../runtime';
import { getStorageKey, ignoreCacheFailure, readStoredValue, writeStoredValue } from '../storage';
import { NETWORK_TIMEOUT_MS } from '../timeout';
import { subscribeToMessages } from './messages';

const PAGE_SIZE = 50;
const storedTailSchema = z.array(chatMessageSchema);

interface RoomFeedState {
  /** Oldest first. Null until the stored tail or the first snapshot has loaded. */
  messages: ChatMessage[] | null;
  isError: boolean;
  earlierStatus: 'none' | 'available' | 'loading' | 'error';
}

interface PageObserver {
  /** Called for the first snapshot. */
  onLoad?(page: MessagePage): void;
  onError(): void;
}

/** The messages of one room: a listener on the newest page, and one on each earlier page. */
export function createRoomFeed({ services, session }: Runtime, uid: string, roomId: AgeBand) {
  const { firebase, storage, clock } = services;
  const storageKey = getStorageKey(uid, `chat/${roomId}`);
  const store = createStore<RoomFeedState>(() => ({
    messages: null,
    isError: false,
    earlierStatus: 'none',
  }));
  /** Query cursors by message ID. A message from the stored tail has none. */
  const documents = new Map<string, DocumentSnapshot>();
  /** The messages that the listener of an earlier page covers. */
  const pagedIds = new Set<string>();
  let stopNewestPage: (() => void) | undefined;
  let earlierStopFunctions: (() => void)[] = [];

  const getMessages = () => store.getState().messages ?? [];
  const showError = () => store.setState({ isError: true });

  function parsePage(snapshot: QuerySnapshot): MessagePage {
    snapshot.forEach((document) => documents.set(document.id, document));
    const messages = parseDocuments(snapshot, chatMessageSchema).reverse();
    return { messages, isFull: snapshot.size === PAGE_SIZE };
  }

  function stopEarlierPages(): void {
    earlierStopFunctions.forEach((stopPage) => stopPage());
    earlierStopFunctions = [];
    pagedIds.clear();
  }

  /** Also calls `onError` if the first snapshot takes longer than `NETWORK_TIMEOUT_MS`. */
  function subscribeToPage(
    cursor: ChatMessage | null,
    onChange: (snapshot: QuerySnapshot) => void,
    onError: () => void,
  ): () => void {
    const cancelTimeout = clock.scheduleTimeout(onError, NETWORK_TIMEOUT_MS);
    const unsubscribe = subscribeToMessages(firebase.firestore, {
      roomId,
      maxCount: PAGE_SIZE,
      cursor: cursor ? documents.get(cursor.id) : undefined,
      onChange(snapshot) {
        cancelTimeout();
        onChange(snapshot);
      },
      onError,
    });
    return () => {
      cancelTimeout();
      unsubscribe();
    };
  }

  /** Keeps the page before `cursor` live. */
  function watchPage(cursor: ChatMessage, { onLoad, onError }: PageObserver): () => void {
    let isLoaded = false;
    function applyPage(snapshot: QuerySnapshot): void {
      const page = parsePage(snapshot);
      for (const { id } of page.messages) pagedIds.add(id);
      store.setState({ messages: mergePage(getMessages(), page, cursor) });
      if (!isLoaded) onLoad?.(page);
      isLoaded = true;
    }
    const stopPage = subscribeToPage(cursor, applyPage, onError);
    earlierStopFunctions.push(stopPage);
    return stopPage;
  }

  /** Covers a message that has left the newest page, and the 49 that will leave it next. */
  function watchDisplacedMessages(): void {
    const messages = getMessages();
    const firstIndex = messages.findIndex(({ id }) => !pagedIds.has(id));
    const cursor = messages[firstIndex + PAGE_SIZE];
    if (firstIndex === -1 || !cursor) return;
    for (const { id } of messages.slice(firstIndex, firstIndex + PAGE_SIZE)) pagedIds.add(id);
    watchPage(cursor, { onError: showError });
  }

  function storeTail(): void {
    // A snapshot can arrive after sign-out has cleared the member's storage.
    if (session.store.getState().uid !== uid) return;
    const tail = getMessages().slice(-PAGE_SIZE);
    writeStoredValue(storage, storageKey, tail).catch(ignoreCacheFailure);
  }

  function applyNewestPage(snapshot: QuerySnapshot): void {
    const liveMessages = getMessages().filter(({ id }) => documents.has(id));
    const page = parsePage(snapshot);
    const isContinuous = page.isFull && hasOverlap(liveMessages, page);
    if (!isContinuous) stopEarlierPages();
    const initialStatus = page.isFull ? 'available' : 'none';
    store.setState(({ earlierStatus }) => ({
      messages: isContinuous ? mergePage(liveMessages, page, null) : page.messages,
      isError: false,
      earlierStatus: isContinuous ? earlierStatus : initialStatus,
    }));
    storeTail();
    watchDisplacedMessages();
  }

  function loadEarlier(): void {
    const { earlierStatus } = store.getState();
    const [cursor] = getMessages();
    if (!cursor || earlierStatus === 'none' || earlierStatus === 'loading') return;

    store.setState({ earlierStatus: 'loading' });
    const stopPage = watchPage(cursor, {
      onLoad: ({ isFull }) => store.setState({ earlierStatus: isFull ? 'available' : 'none' }),
      onError() {
        // A retry starts a listener of its own.
        stopPage();
        store.setState({ earlierStatus: 'error' });
      },
    });
  }

  async function restoreTail(): Promise<void> {
    const tail = await readStoredValue(storage, storageKey, storedTailSchema);
    store.setState(({ messages }) => ({ messages: messages ?? tail }));
  }

  function stop(): void {
    stopNewestPage?.();
    stopEarlierPages();
    documents.clear();
  }

  /** Also restarts the feed after an error. */
  function start(): void {
    stop();
    store.setState({ isError: false, earlierStatus: 'none' });
    restoreTail().catch(ignoreCacheFailure);
    stopNewestPage = subscribeToPage(null, applyNewestPage, showError);
  }

  /** Shows a committed deletion without waiting for the listener. */
  function markDeleted(messageId: string): void {
    store.setState({
      messages: getMessages().map((message) =>
        message.id === messageId ? { ...message, deleted: true, text: '' } : message,
      ),
    });
  }

  return { store, start, stop, loadEarlier, markDeleted };
}
