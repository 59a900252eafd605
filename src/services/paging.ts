import { getDocsFromServer, type Query, query, startAfter, Timestamp } from 'firebase/firestore';
import { z } from 'zod';

import { parseDocuments } from './documents';

export const PAGE_SIZE = 30;

/** The sort position of a page's last document, in a form that survives JSON storage. */
export const pageCursorSchema = z.object({
  seconds: z.number(),
  nanoseconds: z.number(),
  id: z.string(),
});
export type PageCursor = z.infer<typeof pageCursorSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: PageCursor | null;
}

/** `firstPageQuery` orders by `timestampField`, then by document ID, with a limit of `PAGE_SIZE`. */
export async function fetchPage<Item>(
  firstPageQuery: Query,
  timestampField: string,
  itemSchema: z.ZodType<Item>,
  cursor: PageCursor | null,
): Promise<Page<Item>> {
  const snapshot = await getDocsFromServer(
    cursor
      ? query(
          firstPageQuery,
          startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id),
        )
      : firstPageQuery,
  );
  const lastDocument = snapshot.docs[PAGE_SIZE - 1];
  // In descending order, a null or a number follows every timestamp, so it ends the list too.
  const nextCursor = pageCursorSchema.safeParse({
    ...lastDocument?.get(timestampField),
    id: lastDocument?.id,
  });
  return { items: parseDocuments(snapshot, itemSchema), nextCursor: nextCursor.data ?? null };
}
