import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { useServices } from '@/context/RuntimeProvider';

/**
 * The handler of a Retry button, for use while online. It opens a new Firestore stream first,
 * because the current one can be stalled, or in a backoff of up to a minute that fails every read.
 */
export function useRetry(query: { refetch(): unknown }): () => void {
  const { firestore } = useServices().firebase;
  return () => {
    // Firestore runs these in call order, and before the read.
    void disableNetwork(firestore);
    void enableNetwork(firestore);
    query.refetch();
  };
}
