import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  createCreditEntry,
  createExpiryEntry,
  createSpendEntry,
} from '../../../src/domain/points/ledger';
import { getJapanDate } from '../../../src/domain/time/calendar';
import { requireProfile } from '../shared/documents';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';
import { readOldestOpenLots, writeLedgerEntries } from './ledgerStore';

/** `pointAdjustments/{txnId}`. It is apart from the transaction, which the member can read. */
export const pointAdjustmentSchema = z.object({ reason: z.string() });

interface Adjustment {
  /** Positive for a credit, negative for a debit. */
  delta: number;
  reason: string;
}

/** Writes an `adjust` transaction and its reason. Resolves with the new balance. */
export function adjustPoints(
  firestore: Firestore,
  now: number,
  uid: string,
  { delta, reason }: Adjustment,
): Promise<number> {
  const japanToday = getJapanDate(now);
  const adjustmentRef = firestore.collection('pointAdjustments').doc();
  const lotId = firestore.collection('pointLots').doc().id;

  return runTransaction(firestore, async (transaction) => {
    const profile = requireProfile(await transaction.get(firestore.doc(`users/${uid}`)));
    const debitPoints = Math.max(0, -delta);
    const lots = await readOldestOpenLots(firestore, transaction, uid, japanToday, debitPoints);
    const entry =
      delta > 0
        ? createCreditEntry({ kind: 'adjust', lotId, userId: uid, points: delta, earnedAt: now })
        : createSpendEntry(lots, debitPoints, japanToday);
    if (!entry) {
      throw new Refusal(
        'insufficientPoints',
        `uid=${uid} has fewer than ${debitPoints} unexpired points, so nothing was changed`,
      );
    }

    transaction.create(adjustmentRef, { reason, createdAt: Timestamp.fromMillis(now) });
    return writeLedgerEntries(firestore, transaction, now, profile, [
      createExpiryEntry(lots, japanToday),
      { ...entry, kind: 'adjust', txnId: adjustmentRef.id },
    ]);
  });
}
