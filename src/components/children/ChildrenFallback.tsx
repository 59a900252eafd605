import { ListSkeleton, QueryFallback, ScrollBody } from '@/components/ui';
import { useAccountQuery } from '@/hooks/sync/useAccountQuery';

/** Shown until a new device has received the member's children. The sync retries by itself. */
export function ChildrenFallback() {
  const query = useAccountQuery();
  return (
    <ScrollBody>
      <QueryFallback query={query} skeleton={<ListSkeleton rowCount={3} />} />
    </ScrollBody>
  );
}
