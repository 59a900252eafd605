import { useServices } from '@/context/RuntimeProvider';
import { reconnectFirestore } from '@/services/reconnect';

/** The handler of a Retry button. A read on the stream that failed would fail again. */
export function useRetry(query: { refetch(): unknown }): () => void {
  const { firestore } = useServices().firebase;
  return () => {
    reconnectFirestore(firestore);
    query.refetch();
  };
}
