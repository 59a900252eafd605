import {
  collection,
  documentId,
  type Firestore,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { type Prize, prizeSchema } from '@/domain/rewards/schemas';

import { fetchDocumentById, fetchDocuments } from './documents';
import { fetchPage, type Page, PAGE_SIZE, type PageCursor } from './paging';

/** More than one, so that a scan which reaches the first prize can show the next at once. */
const NEXT_PRIZE_COUNT = 3;

/** The prizes on offer on `japanToday`, cheapest first. */
export function fetchPrizePage(
  firestore: Firestore,
  japanToday: string,
  cursor: PageCursor | null,
): Promise<Page<Prize>> {
  const firstPageQuery = query(
    collection(firestore, 'prizes'),
    where('activeTo', '>=', japanToday),
    where('activeFrom', '<=', japanToday),
    orderBy('cost'),
    orderBy('activeTo'),
    orderBy('activeFrom'),
    orderBy(documentId()),
    limit(PAGE_SIZE),
  );
  return fetchPage(firstPageQuery, ['cost', 'activeTo', 'activeFrom'], prizeSchema, cursor);
}

/** The cheapest prizes on offer and in stock that cost more than `pointBalance`. */
export function fetchNextPrizes(
  firestore: Firestore,
  japanToday: string,
  pointBalance: number,
): Promise<Prize[]> {
  return fetchDocuments(
    query(
      collection(firestore, 'prizes'),
      where('cost', '>', pointBalance),
      where('activeTo', '>=', japanToday),
      where('activeFrom', '<=', japanToday),
      where('stock', '>', 0),
      orderBy('cost'),
      orderBy('activeTo'),
      orderBy('activeFrom'),
      orderBy('stock'),
      limit(NEXT_PRIZE_COUNT),
    ),
    prizeSchema,
  );
}

export function fetchPrize(firestore: Firestore, prizeId: string): Promise<Prize | null> {
  return fetchDocumentById(firestore, 'prizes', prizeId, prizeSchema);
}
