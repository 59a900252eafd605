import {
  type InfiniteData,
  type InfiniteQueryObserverBaseResult,
  type QueryPersister,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';
import { useMemo } from 'react';
import { z } from 'zod';

import { useRuntime } from '@/context/RuntimeProvider';
import { type Page, type PageCursor, pageCursorSchema } from '@/services/paging';
import { createQueryPersister } from '@/services/queryCache';
import { applyNetworkTimeout } from '@/services/timeout';

interface QueryIdentity {
  /** A member's uid, whose queries are cleared at sign-out, or `DEVICE_OWNER`. */
  ownerId: string;
  key: readonly (string | number)[];
}

interface CachedQueryOptions<Data> extends QueryIdentity {
  /** Validates the stored copy. Pass a constant. */
  schema: z.ZodType<Data>;
  fetchData(firestore: Firestore): Promise<Data>;
  staleTime?: number;
}

/** Server data that shows its stored copy at once, offline too, and refreshes behind it. */
export function useCachedQuery<Data>({
  ownerId,
  key,
  schema,
  fetchData,
  ...options
}: CachedQueryOptions<Data>) {
  const runtime = useRuntime();
  const { clock, firebase } = runtime.services;
  const persister = useMemo(
    () => createQueryPersister(runtime, ownerId, schema).persisterFn,
    [runtime, ownerId, schema],
  );
  return useQuery({
    queryKey: [ownerId, ...key],
    queryFn: () => applyNetworkTimeout(clock, fetchData(firebase.firestore)),
    persister,
    ...options,
  });
}

interface PagedQueryOptions<Item> extends QueryIdentity {
  itemSchema: z.ZodType<Item>;
  fetchPage(firestore: Firestore, cursor: PageCursor | null): Promise<Page<Item>>;
  staleTime?: number;
}

export type PagedQuery<Item> = InfiniteQueryObserverBaseResult<Item[]>;

/** Restores only the first page, because a refresh fetches every restored page again. */
function createStoredPagesSchema(itemSchema: z.ZodType) {
  const pageSchema = z.object({
    items: z.array(itemSchema),
    nextCursor: pageCursorSchema.nullable(),
  });
  return z
    .object({ pages: z.tuple([pageSchema], z.unknown()) })
    .transform(({ pages }) => ({ pages: [pages[0]], pageParams: [null] }));
}

function selectItems<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** `useCachedQuery` for a list that loads page by page. */
export function usePagedQuery<Item>({
  ownerId,
  key,
  itemSchema,
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const runtime = useRuntime();
  const { clock, firebase } = runtime.services;
  const persister = useMemo(
    () => createQueryPersister(runtime, ownerId, createStoredPagesSchema(itemSchema)).persisterFn,
    [runtime, ownerId, itemSchema],
  );
  return useInfiniteQuery<Page<Item>, Error, Item[], unknown[], PageCursor | null>({
    queryKey: [ownerId, ...key],
    queryFn: ({ pageParam }) =>
      applyNetworkTimeout(clock, fetchPage(firebase.firestore, pageParam)),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    // The persister handles infinite queries, but its type describes only plain ones.
    persister: persister as QueryPersister<Page<Item>, unknown[], PageCursor | null>,
    ...options,
  });
}
