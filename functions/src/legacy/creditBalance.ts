import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Profile } from '../../../src/domain/accounts/schemas';
import { createCreditEntry } from '../../../src/domain/points/ledger';
import { writeLedgerEntries } from '../points/ledgerStore';
import type { LegacyRecord } from './records';

/** Credits a record at most once. `record` must have been read in `transaction`. */
export function creditLegacyBalance(
  firestore: Firestore,
  transaction: Transaction,
  now: number,
  profile: Profile,
  record: LegacyRecord,
): void {
  if (record.isCredited) return;
  transaction.update(firestore.doc(`legacyMembers/${record.id}`), { isCredited: true });
  if (record.pointBalance === 0) return;
  const entry = createCreditEntry({
    kind: 'import',
    lotId: firestore.collection('pointLots').doc().id,
    userId: profile.id,
    points: record.pointBalance,
    earnedAt: now,
  });
  writeLedgerEntries(firestore, transaction, now, profile, [entry]);
}
