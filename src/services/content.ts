import { FirebaseError } from 'firebase/app';
import {
  collection,
  documentId,
  type Firestore,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { type Content, type ContentKind, contentSchema } from '@/domain/content/schemas';

import { fetchDocumentById } from './documents';
import { fetchPage, type Page, PAGE_SIZE, type PageCursor } from './paging';

/** Enough rows to fill a screen, so that scrolling can ask for the next page. */
export const MIN_MATCH_COUNT = 8;

interface ContentFilter {
  kinds: readonly ContentKind[];
  locale: Content['locale'];
  /** Evaluated on the device, because a query cannot express open bounds. */
  isMatch(content: Content): boolean;
}

/**
 * Newest first. Reads on until `MIN_MATCH_COUNT` items match. The page also keeps the items that
 * do not match, so that its stored copy serves every age.
 */
export async function fetchContentPage(
  firestore: Firestore,
  { kinds, locale, isMatch }: ContentFilter,
  cursor: PageCursor | null,
): Promise<Page<Content>> {
  const firstBatchQuery = query(
    collection(firestore, 'content'),
    where('isPublished', '==', true),
    where('locale', '==', locale),
    where('kind', 'in', kinds),
    orderBy('publishedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(PAGE_SIZE),
  );
  const items: Content[] = [];
  let nextCursor = cursor;
  do {
    const batch = await fetchPage(firstBatchQuery, ['publishedAt'], contentSchema, nextCursor);
    items.push(...batch.items);
    nextCursor = batch.nextCursor;
  } while (nextCursor && items.filter(isMatch).length < MIN_MATCH_COUNT);
  return { items, nextCursor };
}

/** Null for an item that is missing or unpublished. The rules deny the read in both cases. */
export async function fetchContent(
  firestore: Firestore,
  contentId: string,
): Promise<Content | null> {
  try {
    return await fetchDocumentById(firestore, 'content', contentId, contentSchema);
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') return null;
    throw error;
  }
}
