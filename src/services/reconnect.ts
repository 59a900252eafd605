import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

/**
 * Opens new Firestore streams, because the current ones can be stalled, or in a backoff of up to a
 * minute that fails every read. Firestore does this before any request that follows the call.
 */
export function reconnectFirestore(firestore: Firestore): void {
  if (!onlineManager.isOnline()) return;
  void disableNetwork(firestore);
  void enableNetwork(firestore);
}
