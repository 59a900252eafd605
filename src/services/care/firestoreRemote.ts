import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  type DocumentData,
  limit,
  onSnapshot,
  or,
  orderBy,
  type Query,
  query,
  type QuerySnapshot,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import { type Child, childSchema } from '@/domain/children/schemas';
import {
  type EntryType,
  type LogEntry,
  logEntrySchema,
  type TimeRange,
} from '@/domain/log/schemas';
import { instantSchema } from '@/domain/time/schemas';

import { callFunction } from '../callables';
import { parseDocument, parseDocuments } from '../documents';
import { applyNetworkTimeout } from '../timeout';
import type { Services } from '../types';
import { createPageReader, ENTRY_PAGE_SIZE, getNextPageQuery } from './firestorePages';
import { createVersionLookup } from './firestoreVersions';
import {
  type CareRemote,
  type ChildList,
  type DecidePush,
  type EntryBatch,
  type Observer,
  PushDeniedError,
} from './remote';

const CHILD_LIMIT = 100;

const syncedAtSchema = z.object({ syncedAt: instantSchema });
const startAtSchema = z.object({ startAt: instantSchema });
const serverTimeSchema = z.object({ now: z.number() });

function encodeChild({ id, ...child }: Child): DocumentData {
  return { ...child, updatedAt: Timestamp.fromMillis(child.updatedAt) };
}

function encodeEntry({ id, ...entry }: LogEntry): DocumentData {
  return {
    ...entry,
    startAt: Timestamp.fromMillis(entry.startAt),
    endAt: entry.endAt === null ? null : Timestamp.fromMillis(entry.endAt),
    updatedAt: Timestamp.fromMillis(entry.updatedAt),
  };
}

function getCursor(snapshot: QuerySnapshot): number {
  return Math.max(0, ...parseDocuments(snapshot, syncedAtSchema).map(({ syncedAt }) => syncedAt));
}

function parseChildList(snapshot: QuerySnapshot): ChildList {
  return {
    children: parseDocuments(snapshot, childSchema),
    readableIds: snapshot.docs.map(({ id }) => id),
  };
}

/** Skips snapshots from the SDK's cache, which can lack documents. */
function watchServer(watchedQuery: Query, { onValue, onError }: Observer<QuerySnapshot>) {
  return onSnapshot(
    watchedQuery,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onValue(snapshot);
    },
    onError,
  );
}

export function createFirestoreRemote(
  services: Pick<Services, 'firebase' | 'clock'>,
  uid: string,
): CareRemote {
  const { firestore } = services.firebase;
  const pageReader = createPageReader(services.clock);
  const { fetchSnapshot, fetchAllPages } = pageReader;

  function getChildrenQuery(maxCount: number): Query {
    return query(
      collection(firestore, 'children'),
      or(where('userId', '==', uid), where('caregiverIds', 'array-contains', uid)),
      limit(maxCount),
    );
  }

  async function pushDocument<Document>(
    path: string,
    schema: z.ZodType<Document>,
    encode: (document: Document) => DocumentData,
    decide: DecidePush<Document>,
  ): Promise<Document> {
    const reference = doc(firestore, path);
    const commit = runTransaction(firestore, async (transaction) => {
      const snapshot = await transaction.get(reference);
      const { action, document } = decide(
        snapshot.exists() ? parseDocument(snapshot, schema) : null,
      );
      if (action === 'write') {
        transaction.set(reference, { ...encode(document), syncedAt: serverTimestamp() });
      }
      return document;
    });
    try {
      return await applyNetworkTimeout(services.clock, commit);
    } catch (cause) {
      const isDenied = cause instanceof FirebaseError && cause.code === 'permission-denied';
      if (!isDenied && !(cause instanceof z.ZodError)) throw cause;
      throw new PushDeniedError(`Could not write path=${path}`, { cause });
    }
  }

  function fetchEntries(childId: string, { startAt, endAt }: TimeRange) {
    return fetchAllPages(
      query(
        collection(firestore, 'logEntries'),
        where('childId', '==', childId),
        where('startAt', '>=', Timestamp.fromMillis(startAt)),
        where('startAt', '<', Timestamp.fromMillis(endAt)),
        orderBy('startAt'),
        limit(ENTRY_PAGE_SIZE),
      ),
    );
  }

  function fetchEntriesOfType(childId: string, type: EntryType, { startAt, endAt }: TimeRange) {
    return fetchAllPages(
      query(
        collection(firestore, 'logEntries'),
        where('childId', '==', childId),
        where('type', '==', type),
        where('startAt', '>=', Timestamp.fromMillis(startAt)),
        where('startAt', '<', Timestamp.fromMillis(endAt)),
        orderBy('startAt'),
        limit(ENTRY_PAGE_SIZE),
      ),
    );
  }

  async function fetchFirstStartAt(childId: string, minStartAt: number) {
    const firstEntryQuery = query(
      collection(firestore, 'logEntries'),
      where('childId', '==', childId),
      where('deleted', '==', false),
      where('startAt', '>=', Timestamp.fromMillis(minStartAt)),
      orderBy('startAt'),
      limit(1),
    );
    // Parsing the whole entry would make a log that starts with a malformed one look empty.
    return parseDocuments(await fetchSnapshot(firstEntryQuery), startAtSchema)[0]?.startAt ?? null;
  }

  async function fetchCursor(childId: string) {
    const lastSyncedQuery = query(
      collection(firestore, 'logEntries'),
      where('childId', '==', childId),
      orderBy('syncedAt', 'desc'),
      limit(1),
    );
    return getCursor(await fetchSnapshot(lastSyncedQuery));
  }

  /** Listens to one page at a time, and moves to the next page once it is full. */
  function watchEntries(childId: string, since: number, observer: Observer<EntryBatch>) {
    const firstPageQuery = query(
      collection(firestore, 'logEntries'),
      where('childId', '==', childId),
      where('syncedAt', '>=', Timestamp.fromMillis(Math.max(0, since))),
      orderBy('syncedAt'),
      limit(ENTRY_PAGE_SIZE),
    );
    const pageObserver = { onValue: handlePage, onError: observer.onError };
    let unsubscribe = watchServer(firstPageQuery, pageObserver);

    function handlePage(snapshot: QuerySnapshot): void {
      const nextPageQuery = getNextPageQuery(firstPageQuery, snapshot);
      if (nextPageQuery) {
        unsubscribe();
        unsubscribe = watchServer(nextPageQuery, pageObserver);
      }
      const entries = parseDocuments(snapshot, logEntrySchema);
      observer.onValue({ entries, cursor: getCursor(snapshot) });
    }
    return () => unsubscribe();
  }

  return {
    fetchServerTime: async () =>
      (await callFunction(services, 'getServerTime', {}, serverTimeSchema)).now,
    pushChild: (childId, decide) =>
      pushDocument(`children/${childId}`, childSchema, encodeChild, decide),
    pushEntry: (entryId, decide) =>
      pushDocument(`logEntries/${entryId}`, logEntrySchema, encodeEntry, decide),
    // The SDK answers a query that equals a listener's from that listener's last snapshot, so the
    // limit differs to force a request.
    fetchChildren: async () =>
      parseChildList(await fetchSnapshot(getChildrenQuery(CHILD_LIMIT + 1))),
    fetchEntries,
    fetchEntriesOfType,
    fetchOtherVersions: createVersionLookup(firestore, pageReader),
    fetchFirstStartAt,
    fetchCursor,
    watchChildren: ({ onValue, onError }) =>
      watchServer(getChildrenQuery(CHILD_LIMIT), {
        onValue: (snapshot) => onValue(parseChildList(snapshot)),
        onError,
      }),
    watchEntries,
  };
}
