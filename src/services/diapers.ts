import {
  collection,
  doc,
  type Firestore,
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
  type RegisteredPack,
  registeredPackSchema,
  type StockAnchor,
  stockAnchorSchema,
  type StockBasis,
} from '@/domain/diapers/schemas';
import { countRemainingUntil, createStockBasis, getRolloverInstant } from '@/domain/diapers/stock';
import type { LogEntry, TimeRange } from '@/domain/log/schemas';
import { type Product, productSchema } from '@/domain/points/schemas';

import { fetchDocuments, tryParseDocument } from './documents';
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

type FetchChanges = (range: TimeRange) => Promise<LogEntry[]>;

async function rollAnchorForward(
  firestore: Firestore,
  uid: string,
  basis: StockBasis,
  countedAt: number,
  fetchChanges: FetchChanges,
): Promise<StockAnchor> {
  const changes = await fetchChanges({ startAt: basis.anchor.countedAt, endAt: countedAt });
  const remainingCount = countRemainingUntil(basis, changes, countedAt);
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
  fetchChanges: FetchChanges,
): Promise<StockBasis | null> {
  const snapshot = await getDocFromServer(doc(firestore, 'diaperStocks', uid));
  const anchor = tryParseDocument(snapshot, stockAnchorSchema);
  const packs = await fetchPacks(firestore, uid, anchor?.countedAt ?? 0, MAX_PACK_COUNT);
  const basis = createStockBasis(anchor, packs);
  if (!basis) return null;
  const rolloverAt = getRolloverInstant(basis.anchor, now);
  if (rolloverAt === null) return basis;
  return createStockBasis(
    await rollAnchorForward(firestore, uid, basis, rolloverAt, fetchChanges),
    packs,
  );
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
