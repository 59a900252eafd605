import type { Firestore } from 'firebase/firestore';

import { type ChatMessage, chatMessageSchema } from '@/domain/chat/schemas';
import type { AgeBand } from '@/domain/children/age';

import { parseDocuments } from '../documents';
import { subscribeToMessages } from './messages';

/** Reports messages posted after the first snapshot, at the cost of one document read each. */
export function subscribeToNewMessages(
  firestore: Firestore,
  roomId: AgeBand,
  onMessage: (message: ChatMessage) => void,
): () => void {
  let newestCreatedAt: number | null = null;
  return subscribeToMessages(firestore, {
    roomId,
    maxCount: 1,
    onChange(snapshot) {
      const [message] = parseDocuments(snapshot, chatMessageSchema);
      // Hiding the newest message brings an older one into the query.
      const isNew = message && newestCreatedAt !== null && message.createdAt > newestCreatedAt;
      newestCreatedAt = Math.max(newestCreatedAt ?? 0, message?.createdAt ?? 0);
      if (isNew) onMessage(message);
    },
    // A failure costs only notices, and the next return to the foreground subscribes again.
    onError: () => undefined,
  });
}
