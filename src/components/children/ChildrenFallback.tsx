import { ListSkeleton, QueryFallback, ScrollBody } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';

/** Shown until a new device has received the member's children. The sync retries by itself. */
export function ChildrenFallback() {
  const { care } = useRuntime();
  return (
    <ScrollBody>
      <QueryFallback
        query={{ isError: false, refetch: care.retrySync }}
        skeleton={<ListSkeleton rowCount={3} />}
      />
    </ScrollBody>
  );
}
