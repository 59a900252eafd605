import type { Firestore } from 'firebase-admin/firestore';

import { profileSchema } from '../../../src/domain/accounts/schemas';
import { createExpiryEntry } from '../../../src/domain/points/ledger';
import { pointLotSchema } from '../../../src/domain/points/schemas';
import { getJapanDate } from '../../../src/domain/time/calendar';
import { parseDocument, parseOptionalDocument, readPages } from '../shared/documents';
import { runJob } from '../shared/job';
import { runTransaction } from '../shared/transaction';
import { LOT_PAGE_SIZE, readOldestOpenLots, writeLedgerEntries } from './ledgerStore';

const lotOwnerSchema = pointLotSchema.pick({ userId: true });

function expireMemberPoints(firestore: Firestore, now: number, uid: string): Promise<void> {
  const japanToday = getJapanDate(now);
  return runTransaction(firestore, async (transaction) => {
    const profileSnapshot = await transaction.get(firestore.doc(`users/${uid}`));
    const profile = parseOptionalDocument(profileSchema, profileSnapshot);
    if (!profile) return;
    const lots = await readOldestOpenLots(firestore, transaction, uid, japanToday);
    writeLedgerEntries(firestore, transaction, now, profile, [createExpiryEntry(lots, japanToday)]);
  });
}

/** Expires every lot that has ended, in one transaction per member. */
export async function handleExpirePoints(firestore: Firestore, now: number): Promise<void> {
  const firstPageQuery = firestore
    .collection('pointLots')
    .where('isOpen', '==', true)
    .where('expiresOn', '<', getJapanDate(now))
    .orderBy('expiresOn')
    .limit(LOT_PAGE_SIZE);
  await runJob('expiry', async (runTask) => {
    for await (const page of readPages(firstPageQuery, LOT_PAGE_SIZE)) {
      const uids = new Set(page.map((snapshot) => parseDocument(lotOwnerSchema, snapshot).userId));
      await Promise.all(
        [...uids].map((uid) =>
          runTask(`uid=${uid}`, () => expireMemberPoints(firestore, now, uid)),
        ),
      );
    }
  });
}
