import { isDeepStrictEqual } from 'node:util';

import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { createExpiryEntry, createSpendEntry } from '../../../src/domain/points/ledger';
import { isPrizeActive } from '../../../src/domain/rewards/prizes';
import {
  orderSchema,
  prizeSchema,
  type Order,
  type PlaceOrderRequest,
  type Prize,
} from '../../../src/domain/rewards/schemas';
import { getJapanDate } from '../../../src/domain/time/calendar';
import { readOldestOpenLots, writeLedgerEntries } from '../points/ledgerStore';
import { deriveId } from '../shared/digest';
import { parseOptionalDocument, requireProfile } from '../shared/documents';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';

function assertSameRequest(order: Order, request: PlaceOrderRequest): void {
  const { prizeId, shipName, postalCode, address, phone } = order;
  const isSameAddress = isDeepStrictEqual(
    { shipName, postalCode, address, phone },
    request.shippingAddress,
  );
  if (prizeId !== request.prizeId || !isSameAddress) {
    throw new Refusal(
      'requestConflict',
      `requestId=${request.requestId} was used with another prizeId or shippingAddress`,
    );
  }
}

function assertOrderable(
  prize: Prize | null,
  { prizeId, expectedCost }: PlaceOrderRequest,
  japanToday: string,
): asserts prize is Prize {
  if (!prize || !isPrizeActive(prize, japanToday)) {
    throw new Refusal('prizeUnavailable', `prizeId=${prizeId} is not active on date=${japanToday}`);
  }
  if (prize.stock === 0) throw new Refusal('outOfStock', `prizeId=${prizeId} has stock=0`);
  if (prize.cost !== expectedCost) {
    throw new Refusal(
      'costChanged',
      `prizeId=${prizeId} has cost=${prize.cost}, not expectedCost=${expectedCost}`,
    );
  }
}

export function handlePlaceOrder(
  firestore: Firestore,
  now: number,
  uid: string,
  request: PlaceOrderRequest,
): Promise<{ orderId: string; pointBalance: number }> {
  const japanToday = getJapanDate(now);
  // Deterministic, so that a retry finds the order of its first attempt.
  const orderId = deriveId(uid, request.requestId);
  const orderRef = firestore.doc(`orders/${orderId}`);
  const prizeRef = firestore.doc(`prizes/${request.prizeId}`);

  return runTransaction(firestore, async (transaction) => {
    const [profileSnapshot, orderSnapshot] = await transaction.getAll(
      firestore.doc(`users/${uid}`),
      orderRef,
    );
    const profile = requireProfile(profileSnapshot);
    const existingOrder = parseOptionalDocument(orderSchema, orderSnapshot);
    if (existingOrder) {
      assertSameRequest(existingOrder, request);
      return { orderId, pointBalance: profile.pointBalance };
    }
    const { expectedCost } = request;
    const lots = await readOldestOpenLots(firestore, transaction, uid, japanToday, expectedCost);
    // Read last, because every order of this prize waits for its lock.
    const prize = parseOptionalDocument(prizeSchema, await transaction.get(prizeRef));
    assertOrderable(prize, request, japanToday);

    const expiryEntry = createExpiryEntry(lots, japanToday);
    const spendEntry = createSpendEntry(lots, prize.cost, japanToday);
    const prizeTitles = { prizeTitle: prize.title, prizeTitleJa: prize.titleJa };
    const pointBalance = writeLedgerEntries(firestore, transaction, now, profile, [
      expiryEntry,
      spendEntry && { ...spendEntry, details: { orderId, ...prizeTitles } },
    ]);
    // Returned so that the expiry commits, and the member sees the balance that was too low.
    if (!spendEntry) {
      return new Refusal(
        'insufficientPoints',
        `pointBalance=${pointBalance} is below cost=${prize.cost}`,
      );
    }

    const createdAt = Timestamp.fromMillis(now);
    transaction.update(prizeRef, { stock: prize.stock - 1 });
    transaction.create(orderRef, {
      userId: uid,
      prizeId: prize.id,
      ...prizeTitles,
      prizeImageUrl: prize.imageUrl,
      cost: prize.cost,
      lotSpends: spendEntry.lotSpends,
      ...request.shippingAddress,
      state: 'placed',
      createdAt,
      updatedAt: createdAt,
    });
    return { orderId, pointBalance };
  });
}
