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
  type PointLot,
  pointLotSchema,
  type PointTxn,
  pointTxnSchema,
  registerSerialResponseSchema,
  type Registration,
} from '@/domain/points/schemas';

import { callFunction, sendWithRequestId } from './callables';
import { fetchDocuments } from './documents';
import { fetchPage, type Page, PAGE_SIZE, type PageCursor } from './paging';
import type { Services } from './types';

/** Enough for every lot of the earliest expiry day, at 30 registrations a day. */
const EARLIEST_LOT_COUNT = 70;

export function registerSerial(
  services: Services,
  uid: string,
  code: string,
): Promise<Registration> {
  return sendWithRequestId(services, uid, `serial/${code}`, (requestId) =>
    callFunction(services, 'registerSerial', { code, requestId }, registerSerialResponseSchema),
  );
}

export function fetchPointTxnPage(
  firestore: Firestore,
  uid: string,
  cursor: PageCursor | null,
): Promise<Page<PointTxn>> {
  const firstPageQuery = query(
    collection(firestore, 'pointTxns'),
    where('userId', '==', uid),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(PAGE_SIZE),
  );
  return fetchPage(firstPageQuery, ['createdAt'], pointTxnSchema, cursor);
}

export function fetchEarliestLots(firestore: Firestore, uid: string): Promise<PointLot[]> {
  return fetchDocuments(
    query(
      collection(firestore, 'pointLots'),
      where('userId', '==', uid),
      where('isOpen', '==', true),
      orderBy('expiresOn'),
      limit(EARLIEST_LOT_COUNT),
    ),
    pointLotSchema,
  );
}
