import {
  collection,
  doc,
  documentId,
  type Firestore,
  getDocFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { idSchema } from '@/domain/ids';
import {
  cancelOrderResponseSchema,
  type Order,
  orderSchema,
  type PlaceOrderRequest,
  placeOrderResponseSchema,
  type Prize,
  prizeSchema,
} from '@/domain/rewards/schemas';

import { callFunction, sendWithRequestId } from './callables';
import { fetchDocuments, parseDocument } from './documents';
import { fetchPage, type Page, PAGE_SIZE, type PageCursor } from './paging';
import type { Services } from './types';

const MAX_PRIZE_COUNT = 500;

/** Prizes whose offer has not ended by `japanToday`, including those that start later. */
export function fetchPrizes(firestore: Firestore, japanToday: string): Promise<Prize[]> {
  return fetchDocuments(
    query(
      collection(firestore, 'prizes'),
      where('activeTo', '>=', japanToday),
      orderBy('activeTo'),
      limit(MAX_PRIZE_COUNT),
    ),
    prizeSchema,
  );
}

export function fetchOrderPage(
  firestore: Firestore,
  uid: string,
  cursor: PageCursor | null,
): Promise<Page<Order>> {
  const firstPageQuery = query(
    collection(firestore, 'orders'),
    where('userId', '==', uid),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(PAGE_SIZE),
  );
  return fetchPage(firstPageQuery, 'createdAt', orderSchema, cursor);
}

export async function fetchOrder(firestore: Firestore, orderId: string): Promise<Order | null> {
  if (!idSchema.safeParse(orderId).success) return null;
  const snapshot = await getDocFromServer(doc(firestore, 'orders', orderId));
  return snapshot.exists() ? parseDocument(snapshot, orderSchema) : null;
}

export function placeOrder(
  services: Services,
  uid: string,
  request: Omit<PlaceOrderRequest, 'requestId'>,
) {
  const operationKey = `order/${request.prizeId}/${JSON.stringify(request.shippingAddress)}`;
  return sendWithRequestId(services, uid, operationKey, (requestId) =>
    callFunction(services, 'placeOrder', { ...request, requestId }, placeOrderResponseSchema),
  );
}

export function cancelOrder(services: Services, orderId: string) {
  return callFunction(services, 'cancelOrder', { orderId }, cancelOrderResponseSchema);
}
