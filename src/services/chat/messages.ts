import {
  collection,
  doc,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  getDocFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type QuerySnapshot,
  runTransaction,
  serverTimestamp,
  startAfter,
  type Transaction,
  where,
} from 'firebase/firestore';

import type { ChatMessage } from '@/domain/chat/schemas';
import type { AgeBand } from '@/domain/children/age';

import { getFailureReason } from '../failures';
import { applyNetworkTimeout } from '../timeout';
import type { Services } from '../types';

export type ChatServices = Pick<Services, 'firebase' | 'clock'>;

interface MessageSubscription {
  roomId: AgeBand;
  maxCount: number;
  /** Limits the query to the messages before this one. */
  cursor?: DocumentSnapshot;
  /** The documents are newest first. */
  onChange(snapshot: QuerySnapshot): void;
  onError(): void;
}

/** Reports only what the server confirmed, since the SDK's cache can hold any part of a room. */
export function subscribeToMessages(
  firestore: Firestore,
  { roomId, maxCount, cursor, onChange, onError }: MessageSubscription,
): () => void {
  const newestQuery = query(
    collection(firestore, 'chatRooms', roomId, 'messages'),
    where('hidden', '==', false),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return onSnapshot(
    cursor ? query(newestQuery, startAfter(cursor)) : newestQuery,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onChange(snapshot);
    },
    onError,
  );
}

/** Uses a transaction because it fails offline, where a batch would be sent at some later time. */
export function commitWrites(
  { firebase, clock }: ChatServices,
  write: (transaction: Transaction) => unknown,
): Promise<unknown> {
  const commit = runTransaction(firebase.firestore, async (transaction) => write(transaction));
  return applyNetworkTimeout(clock, commit);
}

/**
 * An idempotent `commitWrites` that creates `reference`. The rules deny a second creation, so a
 * denial counts as success when the document exists.
 */
export async function commitCreation(
  services: ChatServices,
  reference: DocumentReference,
  write: (transaction: Transaction) => unknown,
): Promise<void> {
  try {
    await commitWrites(services, write);
  } catch (error) {
    if (getFailureReason(error) === 'offline') throw error;
    const snapshot = await applyNetworkTimeout(services.clock, getDocFromServer(reference)).catch(
      () => null,
    );
    if (!snapshot?.exists()) throw error;
  }
}

function getMessageReference({ firebase }: ChatServices, roomId: AgeBand, messageId: string) {
  return doc(firebase.firestore, 'chatRooms', roomId, 'messages', messageId);
}

interface OutgoingMessage extends Pick<ChatMessage, 'id' | 'roomId' | 'text'> {
  userId: string;
  nickname: string;
}

/** Repeating the call with the same `id` posts the message once. */
export function sendMessage(services: ChatServices, { id, ...fields }: OutgoingMessage) {
  const { roomId, userId } = fields;
  const reference = getMessageReference(services, roomId, id);
  return commitCreation(services, reference, (transaction) =>
    transaction
      .set(reference, { ...fields, createdAt: serverTimestamp(), hidden: false })
      .set(doc(services.firebase.firestore, 'chatRateLimits', userId), {
        roomId,
        messageId: id,
        sentAt: serverTimestamp(),
      }),
  );
}

export function deleteMessage(services: ChatServices, { roomId, id }: ChatMessage) {
  return commitWrites(services, (transaction) =>
    transaction.update(getMessageReference(services, roomId, id), { deleted: true, text: '' }),
  );
}
