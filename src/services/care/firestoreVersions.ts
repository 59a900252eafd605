import { collection, documentId, type Firestore, limit, query, where } from 'firebase/firestore';

import type { LogEntry } from '@/domain/log/schemas';
import { getEntryId } from '@/domain/sync/versions';

import { ENTRY_PAGE_SIZE, type PageReader } from './firestorePages';
import type { CareRemote } from './remote';

/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

function splitFilterValues(values: string[]): string[][] {
  const uniqueValues = [...new Set(values)];
  return Array.from(
    { length: Math.ceil(uniqueValues.length / MAX_FILTER_VALUE_COUNT) },
    (_, index) =>
      uniqueValues.slice(index * MAX_FILTER_VALUE_COUNT, (index + 1) * MAX_FILTER_VALUE_COUNT),
  );
}

export function createVersionLookup(
  firestore: Firestore,
  { fetchSnapshot, fetchAllPages }: PageReader,
): CareRemote['fetchOtherVersions'] {
  async function hasCorrections(childId: string): Promise<boolean> {
    const correctionQuery = query(
      collection(firestore, 'logEntries'),
      where('childId', '==', childId),
      where('supersedesEntryId', '>', ''),
      limit(1),
    );
    return !(await fetchSnapshot(correctionQuery)).empty;
  }

  function fetchCorrections(childId: string, entryIds: string[]) {
    return fetchAllPages(
      query(
        collection(firestore, 'logEntries'),
        where('childId', '==', childId),
        where('supersedesEntryId', 'in', entryIds),
        limit(ENTRY_PAGE_SIZE),
      ),
    );
  }

  function fetchFirstVersions(childId: string, entryIds: string[]) {
    return fetchAllPages(
      query(
        collection(firestore, 'logEntries'),
        where('childId', '==', childId),
        where(documentId(), 'in', entryIds),
        limit(ENTRY_PAGE_SIZE),
      ),
    );
  }

  return async function fetchOtherVersions(childId: string, versions: LogEntry[]) {
    const entryIdGroups = splitFilterValues(versions.map(getEntryId));
    // One query replaces many for a log that has no corrections.
    if (entryIdGroups.length > 1 && !(await hasCorrections(childId))) return [];
    const supersededIds = versions.flatMap(({ supersedesEntryId }) => supersedesEntryId ?? []);
    const results = await Promise.all([
      ...entryIdGroups.map((entryIds) => fetchCorrections(childId, entryIds)),
      ...splitFilterValues(supersededIds).map((entryIds) => fetchFirstVersions(childId, entryIds)),
    ]);
    return results.flat();
  };
}
