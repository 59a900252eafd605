import {
  collection,
  documentId,
  type Firestore,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import {
  cancelOrderResponseSchema,
  type Order,
  orderSchema,
  type PlaceOrderRequest,
  placeOrderResponseSchema,
} from '@/domain/rewards/schemas';

import { callFunction, sendWithRequestId } from './callables';
import { fetchDocumentById } from './documents';
import { fetchPage, type Page, PAGE_SIZE, type PageCursor } from './paging';
import type { Services } from './types';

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
  return fetchPage(firstPageQuery, ['createdAt'], orderSchema, cursor);
}

export function fetchOrder(firestore: Firestore, orderId: string): Promise<Order | null> {
  return fetchDocumentById(firestore, 'orders', orderId, orderSchema);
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
