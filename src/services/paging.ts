import { getDocsFromServer, type Query, query, startAfter, Timestamp } from 'firebase/firestore';
import { z } from 'zod';

import { parseDocuments } from './documents';

export const PAGE_SIZE = 30;

const timestampSchema = z.object({ seconds: z.number(), nanoseconds: z.number() });

/** The sort values of a page's last document and its ID, in a form that survives JSON storage. */
export const pageCursorSchema = z.array(z.union([z.string(), z.number(), timestampSchema]));
export type PageCursor = z.infer<typeof pageCursorSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: PageCursor | null;
}

function toSortValue(value: PageCursor[number]) {
  return typeof value === 'object' ? new Timestamp(value.seconds, value.nanoseconds) : value;
}

/** `firstPageQuery` orders by `sortFields`, then by document ID, with a limit of `PAGE_SIZE`. */
export async function fetchPage<Item>(
  firstPageQuery: Query,
  sortFields: string[],
  itemSchema: z.ZodType<Item>,
  cursor: PageCursor | null,
): Promise<Page<Item>> {
  const snapshot = await getDocsFromServer(
    cursor ? query(firstPageQuery, startAfter(...cursor.map(toSortValue))) : firstPageQuery,
  );
  const lastDocument = snapshot.docs[PAGE_SIZE - 1];
  // A malformed sort value, such as null, ends the list too.
  const nextCursor = pageCursorSchema.safeParse([
    ...sortFields.map((field) => lastDocument?.get(field)),
    lastDocument?.id,
  ]);
  return { items: parseDocuments(snapshot, itemSchema), nextCursor: nextCursor.data ?? null };
}
