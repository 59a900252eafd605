import { FieldValue, Timestamp, type Firestore } from 'firebase-admin/firestore';

import { createExpiryEntry, createRefundEntry } from '../../../src/domain/points/ledger';
import { pointLotSchema } from '../../../src/domain/points/schemas';
import { orderSchema, type CancelOrderRequest } from '../../../src/domain/rewards/schemas';
import { getJapanDate } from '../../../src/domain/time/calendar';
import { writeLedgerEntries } from '../points/ledgerStore';
import { parseDocument, parseOptionalDocument, requireProfile } from '../shared/documents';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';

/** Refunds a placed order and restores its stock. Changes nothing if it is already cancelled. */
export function handleCancelOrder(
  firestore: Firestore,
  now: number,
  uid: string,
  { orderId }: CancelOrderRequest,
): Promise<{ pointBalance: number }> {
  const orderRef = firestore.doc(`orders/${orderId}`);

  return runTransaction(firestore, async (transaction) => {
    const [profileSnapshot, orderSnapshot] = await transaction.getAll(
      firestore.doc(`users/${uid}`),
      orderRef,
    );
    const profile = requireProfile(profileSnapshot);
    const order = parseOptionalDocument(orderSchema, orderSnapshot);
    if (order?.userId !== uid) {
      throw new Refusal('orderNotFound', `uid=${uid} has no orderId=${orderId}`);
    }
    if (order.state === 'cancelled') return { pointBalance: profile.pointBalance };
    if (order.state !== 'placed') {
      throw new Refusal('orderNotCancellable', `orderId=${orderId} has state=${order.state}`);
    }

    const [prizeSnapshot, ...lotSnapshots] = await transaction.getAll(
      firestore.doc(`prizes/${order.prizeId}`),
      ...order.lotSpends.map(({ lotId }) => firestore.doc(`pointLots/${lotId}`)),
    );
    const lots = lotSnapshots.map((snapshot) => parseDocument(pointLotSchema, snapshot));
    const refundEntry = createRefundEntry(lots, order.lotSpends);
    const { prizeTitle, prizeTitleJa } = order;
    const pointBalance = writeLedgerEntries(firestore, transaction, now, profile, [
      { ...refundEntry, details: { orderId, prizeTitle, prizeTitleJa } },
      createExpiryEntry(refundEntry.changedLots, getJapanDate(now)),
    ]);
    transaction.update(orderRef, { state: 'cancelled', updatedAt: Timestamp.fromMillis(now) });
    if (prizeSnapshot?.exists) {
      transaction.update(prizeSnapshot.ref, { stock: FieldValue.increment(1) });
    }
    return { pointBalance };
  });
}
