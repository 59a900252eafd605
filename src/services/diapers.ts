import {
  collection,
  doc,
  type Firestore,
  getCountFromServer,
  getDocFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';

import {
  MAX_DIAPER_COUNT,
  type RegisteredPack,
  registeredPackSchema,
  type StockAnchor,
  stockAnchorSchema,
  type StockBasis,
} from '@/domain/diapers/schemas';
import {
  countRemaining,
  createStockBasis,
  getRolloverInstant,
  listStockIntervals,
} from '@/domain/diapers/stock';
import type { TimeRange } from '@/domain/log/schemas';
import { type Product, productSchema } from '@/domain/points/schemas';

import { fetchDocuments, parseDocument } from './documents';
import { ignoreCacheFailure } from './storage';

const RECENT_PACK_COUNT = 6;
/** About six years of packs for one child. Only the first count of a household reads many. */
const MAX_PACK_COUNT = 300;
const MAX_PRODUCT_COUNT = 200;

export function fetchDiaperProducts(firestore: Firestore): Promise<Product[]> {
  return fetchDocuments(
    query(
      collection(firestore, 'products'),
      where('category', '==', 'diaper'),
      limit(MAX_PRODUCT_COUNT),
    ),
    productSchema,
  );
}

/** Newest first. */
function fetchPacks(firestore: Firestore, uid: string, startAt: number, maxCount: number) {
  return fetchDocuments(
    query(
      collection(firestore, 'pointTxns'),
      where('userId', '==', uid),
      where('product.category', '==', 'diaper'),
      where('createdAt', '>=', Timestamp.fromMillis(startAt)),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ),
    registeredPackSchema,
  );
}

/** Newest first. */
export function fetchRecentPacks(firestore: Firestore, uid: string): Promise<RegisteredPack[]> {
  return fetchPacks(firestore, uid, 0, RECENT_PACK_COUNT);
}

/** An aggregation over every child of `uid`, which downloads no entry. */
async function fetchChangeCount(firestore: Firestore, uid: string, range: TimeRange) {
  const snapshot = await getCountFromServer(
    query(
      collection(firestore, 'logEntries'),
      where('userId', '==', uid),
      where('type', '==', 'diaper'),
      where('deleted', '==', false),
      where('startAt', '>=', Timestamp.fromMillis(range.startAt)),
      where('startAt', '<', Timestamp.fromMillis(range.endAt)),
      limit(MAX_DIAPER_COUNT),
    ),
  );
  return snapshot.data().count;
}

async function rollAnchorForward(
  firestore: Firestore,
  uid: string,
  basis: StockBasis,
  countedAt: number,
): Promise<StockAnchor> {
  const intervals = await Promise.all(
    listStockIntervals(basis, countedAt).map(async (interval) => ({
      addedCount: interval.addedCount,
      changeCount: await fetchChangeCount(firestore, uid, interval),
    })),
  );
  const remainingCount = countRemaining(intervals);
  // The write only saves the next fetch this work. The rules deny it after a later adjustment.
  setDoc(doc(firestore, 'diaperStocks', uid), {
    userId: uid,
    remainingCount,
    countedAt: Timestamp.fromMillis(countedAt),
  }).catch(ignoreCacheFailure);
  return { remainingCount, countedAt };
}

/** Null without a pack or an adjustment. Advances and stores an old anchor: see docs/diapers.md. */
export async function fetchStockBasis(
  firestore: Firestore,
  uid: string,
  now: number,
): Promise<StockBasis | null> {
  const snapshot = await getDocFromServer(doc(firestore, 'diaperStocks', uid));
  const anchor = snapshot.exists() ? parseDocument(snapshot, stockAnchorSchema) : null;
  const packs = await fetchPacks(firestore, uid, anchor?.countedAt ?? 0, MAX_PACK_COUNT);
  const basis = createStockBasis(anchor, packs);
  if (!basis) return null;
  const rolloverAt = getRolloverInstant(basis.anchor, now);
  if (rolloverAt === null) return basis;
  return createStockBasis(await rollAnchorForward(firestore, uid, basis, rolloverAt), packs);
}

/** Uses a transaction because it fails offline, where `setDoc` would apply the count later. */
export function saveStockAdjustment(
  firestore: Firestore,
  uid: string,
  remainingCount: number,
): Promise<void> {
  return runTransaction(firestore, async (transaction) => {
    const fields = { userId: uid, remainingCount, countedAt: serverTimestamp() };
    transaction.set(doc(firestore, 'diaperStocks', uid), fields);
  });
}
