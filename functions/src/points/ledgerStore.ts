import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { Profile } from '../../../src/domain/accounts/schemas';
import { sumRemainingPoints } from '../../../src/domain/points/expiry';
import { getSpendableLots, type LedgerEntry } from '../../../src/domain/points/ledger';
import { pointLotSchema, type PointLot, type PointTxn } from '../../../src/domain/points/schemas';
import { parseDocument, readPages } from '../shared/documents';

export const LOT_PAGE_SIZE = 100;

/** What the points history shows beside the amount. */
type TxnDetails = Partial<
  Pick<PointTxn, 'serialCode' | 'orderId' | 'product' | 'prizeTitle' | 'prizeTitleJa'>
>;

/** Reads every open lot that has expired, and enough later ones to cover `requiredPoints`. */
export async function readOldestOpenLots(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
  japanToday: string,
  requiredPoints = 0,
): Promise<PointLot[]> {
  const firstPageQuery = firestore
    .collection('pointLots')
    .where('userId', '==', uid)
    .where('isOpen', '==', true)
    .orderBy('expiresOn')
    .limit(LOT_PAGE_SIZE);
  const lots: PointLot[] = [];
  for await (const page of readPages(firstPageQuery, LOT_PAGE_SIZE, transaction)) {
    lots.push(...page.map((snapshot) => parseDocument(pointLotSchema, snapshot)));
    const spendableLots = getSpendableLots(lots, japanToday);
    if (spendableLots.length > 0 && sumRemainingPoints(spendableLots) >= requiredPoints) break;
  }
  return lots;
}

/**
 * The only writer of balances, lots and transactions, which keeps the three in agreement.
 * `profile` must have been read in `transaction`. Null entries are skipped. Returns the new balance.
 */
export function writeLedgerEntries(
  firestore: Firestore,
  transaction: Transaction,
  now: number,
  profile: Profile,
  optionalEntries: ((LedgerEntry & { details?: TxnDetails; txnId?: string }) | null)[],
): number {
  const entries = optionalEntries.filter((entry) => entry !== null);
  if (entries.length === 0) return profile.pointBalance;

  const pointBalance = entries.reduce((sum, { delta }) => sum + delta, profile.pointBalance);
  if (pointBalance < 0)
    throw new Error(`uid=${profile.id} would have pointBalance=${pointBalance}`);
  transaction.update(firestore.doc(`users/${profile.id}`), { pointBalance });

  entries.forEach(({ kind, delta, changedLots, details, txnId }, index) => {
    const txnRef = txnId
      ? firestore.doc(`pointTxns/${txnId}`)
      : firestore.collection('pointTxns').doc();
    transaction.create(txnRef, {
      userId: profile.id,
      kind,
      delta,
      ...details,
      // One millisecond apart, so that the history lists the entries in their order.
      createdAt: Timestamp.fromMillis(now + index),
    });
    for (const { id, earnedAt, ...fields } of changedLots) {
      transaction.set(firestore.doc(`pointLots/${id}`), {
        ...fields,
        earnedAt: Timestamp.fromMillis(earnedAt),
      });
    }
  });
  return pointBalance;
}
