import type { Firestore } from 'firebase-admin/firestore';

import { profileSchema } from '../../../src/domain/accounts/schemas';
import { createExpiryEntry } from '../../../src/domain/points/ledger';
import { pointLotSchema } from '../../../src/domain/points/schemas';
import { getJapanDate } from '../../../src/domain/time/calendar';
import { parseDocument, parseOptionalDocument, readPages } from '../shared/documents';
import { LOT_PAGE_SIZE, readOldestOpenLots, writeLedgerEntries } from './ledgerStore';

const lotOwnerSchema = pointLotSchema.pick({ userId: true });

function expireMemberPoints(firestore: Firestore, now: number, uid: string): Promise<void> {
  const japanToday = getJapanDate(now);
  return firestore.runTransaction(async (transaction) => {
    const profileSnapshot = await transaction.get(firestore.doc(`users/${uid}`));
    const profile = parseOptionalDocument(profileSchema, profileSnapshot);
    if (!profile) return;
    const lots = await readOldestOpenLots(firestore, transaction, uid, japanToday);
    writeLedgerEntries(firestore, transaction, now, profile, [createExpiryEntry(lots, japanToday)]);
  });
}

/**
 * Expires every lot that has ended, in one transaction per member. A failure is thrown only after
 * the other members are done, so that the scheduler retries and one bad document blocks nobody.
 */
export async function handleExpirePoints(firestore: Firestore, now: number): Promise<void> {
  const firstPageQuery = firestore
    .collection('pointLots')
    .where('isOpen', '==', true)
    .where('expiresOn', '<', getJapanDate(now))
    .orderBy('expiresOn')
    .limit(LOT_PAGE_SIZE);
  const errors: Error[] = [];

  for await (const page of readPages(firstPageQuery, LOT_PAGE_SIZE, (query) => query.get())) {
    const uids = new Set(page.map((snapshot) => parseDocument(lotOwnerSchema, snapshot).userId));
    await Promise.all(
      [...uids].map((uid) =>
        expireMemberPoints(firestore, now, uid).catch((cause: unknown) => {
          errors.push(new Error(`expiry failed for uid=${uid}`, { cause }));
        }),
      ),
    );
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `expiry ended with errorCount=${errors.length}`);
  }
}
