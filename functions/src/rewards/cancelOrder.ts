import { FieldValue, Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { profileSchema, type Profile } from '../../../src/domain/accounts/schemas';
import { createExpiryEntry, createRefundEntry } from '../../../src/domain/points/ledger';
import { pointLotSchema } from '../../../src/domain/points/schemas';
import {
  orderSchema,
  type CancelOrderRequest,
  type Order,
} from '../../../src/domain/rewards/schemas';
import { getJapanDate } from '../../../src/domain/time/calendar';
import { writeLedgerEntries } from '../points/ledgerStore';
import { parseDocument, parseOptionalDocument, requireProfile } from '../shared/documents';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';

/** Returns the new balance. */
async function refundOrder(
  firestore: Firestore,
  transaction: Transaction,
  now: number,
  { id: orderId, lotSpends, prizeTitle, prizeTitleJa }: Order,
  profile: Profile,
): Promise<number> {
  const lotSnapshots = await Promise.all(
    lotSpends.map(({ lotId }) => transaction.get(firestore.doc(`pointLots/${lotId}`))),
  );
  const lots = lotSnapshots.map((snapshot) => parseDocument(pointLotSchema, snapshot));
  const refundEntry = createRefundEntry(lots, lotSpends);
  return writeLedgerEntries(firestore, transaction, now, profile, [
    { ...refundEntry, details: { orderId, prizeTitle, prizeTitleJa } },
    createExpiryEntry(refundEntry.changedLots, getJapanDate(now)),
  ]);
}

/** Returns the balance after a refund, or null if there was none to make. */
async function cancelOrder(
  firestore: Firestore,
  transaction: Transaction,
  now: number,
  order: Order,
  profile: Profile | null,
): Promise<number | null> {
  if (order.state === 'cancelled') return null;
  if (order.state !== 'placed') {
    throw new Refusal('orderNotCancellable', `orderId=${order.id} has state=${order.state}`);
  }

  // Read outside the transaction: the increment needs no read lock, which would block orders.
  const prizeSnapshot = await firestore.doc(`prizes/${order.prizeId}`).get();
  const pointBalance = profile && (await refundOrder(firestore, transaction, now, order, profile));
  transaction.update(firestore.doc(`orders/${order.id}`), {
    state: 'cancelled',
    updatedAt: Timestamp.fromMillis(now),
  });
  if (prizeSnapshot.exists) {
    transaction.update(prizeSnapshot.ref, { stock: FieldValue.increment(1) });
  }
  return pointBalance;
}

/** Refunds a placed order and restores its stock. Changes nothing if it is already cancelled. */
export function handleCancelOrder(
  firestore: Firestore,
  now: number,
  uid: string,
  { orderId }: CancelOrderRequest,
): Promise<{ pointBalance: number }> {
  return runTransaction(firestore, async (transaction) => {
    const [profileSnapshot, orderSnapshot] = await transaction.getAll(
      firestore.doc(`users/${uid}`),
      firestore.doc(`orders/${orderId}`),
    );
    const profile = requireProfile(profileSnapshot);
    const order = parseOptionalDocument(orderSchema, orderSnapshot);
    if (order?.userId !== uid) {
      throw new Refusal('orderNotFound', `uid=${uid} has no orderId=${orderId}`);
    }
    const newBalance = await cancelOrder(firestore, transaction, now, order, profile);
    return { pointBalance: newBalance ?? profile.pointBalance };
  });
}

/** Cancels any member's order. `pointBalance` is null for a deleted account, which gets no refund. */
export function handleOperatorCancelOrder(
  firestore: Firestore,
  now: number,
  orderId: string,
): Promise<{ pointBalance: number | null }> {
  return runTransaction(firestore, async (transaction) => {
    const orderSnapshot = await transaction.get(firestore.doc(`orders/${orderId}`));
    const order = parseOptionalDocument(orderSchema, orderSnapshot);
    if (!order) throw new Refusal('orderNotFound', `orderId=${orderId} is not found`);
    const profileSnapshot = await transaction.get(firestore.doc(`users/${order.userId}`));
    const profile = parseOptionalDocument(profileSchema, profileSnapshot);
    const newBalance = await cancelOrder(firestore, transaction, now, order, profile);
    return { pointBalance: newBalance ?? profile?.pointBalance ?? null };
  });
}
