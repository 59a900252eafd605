import {
  getDocsFromServer,
  type Query,
  query,
  type QuerySnapshot,
  startAfter,
} from 'firebase/firestore';

import { type LogEntry, logEntrySchema } from '@/domain/log/schemas';

import { parseDocuments } from '../documents';
import { applyNetworkTimeout } from '../timeout';
import type { Clock } from '../types';

export const ENTRY_PAGE_SIZE = 250;

/** Null when `snapshot` is the last page of `firstPageQuery`. */
export function getNextPageQuery(firstPageQuery: Query, snapshot: QuerySnapshot): Query | null {
  if (snapshot.size < ENTRY_PAGE_SIZE) return null;
  return query(firstPageQuery, startAfter(snapshot.docs.at(-1)));
}

export function createPageReader(clock: Clock) {
  function fetchSnapshot(fetchedQuery: Query): Promise<QuerySnapshot> {
    return applyNetworkTimeout(clock, getDocsFromServer(fetchedQuery));
  }

  async function fetchAllPages(firstPageQuery: Query): Promise<LogEntry[]> {
    const entries: LogEntry[] = [];
    let pageQuery: Query | null = firstPageQuery;
    while (pageQuery) {
      const snapshot = await fetchSnapshot(pageQuery);
      entries.push(...parseDocuments(snapshot, logEntrySchema));
      pageQuery = getNextPageQuery(firstPageQuery, snapshot);
    }
    return entries;
  }

  return { fetchSnapshot, fetchAllPages };
}

export type PageReader = ReturnType<typeof createPageReader>;
