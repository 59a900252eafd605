import {
  collection,
  doc,
  type Firestore,
  limit,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore';

import {
  type Block,
  blockSchema,
  type ChatMessage,
  type ReportReason,
} from '@/domain/chat/schemas';

import { fetchDocuments } from '../documents';
import { type ChatServices, commitCreation, commitWrites } from './messages';

const MAX_BLOCK_COUNT = 200;

/** A repeated report succeeds and changes nothing. */
export function reportMessage(
  services: ChatServices,
  reporterId: string,
  { id: messageId, roomId }: ChatMessage,
  reason: ReportReason,
): Promise<void> {
  const reference = doc(services.firebase.firestore, 'reports', `${messageId}_${reporterId}`);
  const fields = { messageId, roomId, reporterId, reason, createdAt: serverTimestamp() };
  return commitCreation(services, reference, (transaction) => transaction.set(reference, fields));
}

export function fetchBlocks(firestore: Firestore, uid: string): Promise<Block[]> {
  return fetchDocuments(
    query(collection(firestore, 'blocks'), where('userId', '==', uid), limit(MAX_BLOCK_COUNT)),
    blockSchema,
  );
}

export async function createBlock(
  services: ChatServices,
  fields: Omit<Block, 'id' | 'createdAt'>,
): Promise<Block> {
  const id = `${fields.userId}_${fields.blockedUserId}`;
  const reference = doc(services.firebase.firestore, 'blocks', id);
  await commitWrites(services, (transaction) =>
    transaction.set(reference, { ...fields, createdAt: serverTimestamp() }),
  );
  return { ...fields, id, createdAt: services.clock.getNow() };
}

export function deleteBlock(services: ChatServices, blockId: string) {
  const reference = doc(services.firebase.firestore, 'blocks', blockId);
  return commitWrites(services, (transaction) => transaction.delete(reference));
}
