import { createHash } from 'node:crypto';

import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { handleRegisterSerial } from '../../functions/src/points/registerSerial';
import { handleCancelOrder } from '../../functions/src/rewards/cancelOrder';
import { handlePlaceOrder } from '../../functions/src/rewards/placeOrder';
import { parseDocument } from '../../functions/src/shared/documents';
import { getCheckDigit } from '../../src/domain/points/serial';
import { prizeSchema, type Order, type ShippingAddress } from '../../src/domain/rewards/schemas';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/durations';
import { issueSerial } from './serials';

export interface PackEvent {
  kind: 'pack';
  daysAgo: number;
  productId: string;
  points: number;
  /** Generated when omitted. */
  code?: string;
}

interface OrderEvent {
  kind: 'order';
  daysAgo: number;
  prizeId: string;
  state: Order['state'];
  shippingAddress: ShippingAddress;
}

export type HistoryEvent = PackEvent | OrderEvent;

interface EventContext {
  firestore: Firestore;
  uid: string;
  occurredAt: number;
  requestId: string;
}

const SHIPPING_DELAY_MS = { shipped: 2 * DAY_MS, delivered: 4 * DAY_MS };

/** Deterministic, so that a resumed seed replays a registration instead of adding one. */
function deriveSerialCode(requestId: string): string {
  const hash = createHash('sha256').update(requestId).digest().readBigUInt64BE();
  const first16Digits = `4907${String(hash).slice(-12).padStart(12, '0')}`;
  return `${first16Digits}${getCheckDigit(first16Digits)}`;
}

async function registerPack(
  { firestore, uid, occurredAt, requestId }: EventContext,
  { productId, points, code = deriveSerialCode(requestId) }: PackEvent,
): Promise<void> {
  await issueSerial(firestore, { code, productId, points });
  await handleRegisterSerial(firestore, occurredAt, uid, { code, requestId });
}

async function orderPrize(
  { firestore, uid, occurredAt, requestId }: EventContext,
  { prizeId, state, shippingAddress }: OrderEvent,
): Promise<void> {
  const prize = parseDocument(prizeSchema, await firestore.doc(`prizes/${prizeId}`).get());
  const request = { prizeId, shippingAddress, expectedCost: prize.cost, requestId };
  const { orderId } = await handlePlaceOrder(firestore, occurredAt, uid, request);

  if (state === 'cancelled') {
    await handleCancelOrder(firestore, occurredAt + HOUR_MS, uid, { orderId });
  } else if (state !== 'placed') {
    const updatedAt = Timestamp.fromMillis(occurredAt + SHIPPING_DELAY_MS[state]);
    await firestore.doc(`orders/${orderId}`).update({ state, updatedAt });
  }
}

/** Runs `events` through the functions' handlers, oldest first, so that the ledger is consistent. */
export async function replayHistory(
  firestore: Firestore,
  now: number,
  uid: string,
  events: HistoryEvent[],
): Promise<void> {
  const sortedEvents = [...events].sort((first, second) => second.daysAgo - first.daysAgo);
  for (const [index, event] of sortedEvents.entries()) {
    const occurredAt = now - event.daysAgo * DAY_MS;
    const context = { firestore, uid, occurredAt, requestId: `${uid}-${index}` };
    await (event.kind === 'pack' ? registerPack(context, event) : orderPrize(context, event));
  }
}
