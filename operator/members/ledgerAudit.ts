import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { readDocuments } from '../../functions/src/shared/documents';
import { pointLotSchema, pointTxnSchema } from '../../src/domain/points/schemas';

/** The most values that an `in` filter takes. */
export const MEMBER_PAGE_SIZE = 30;
export const LEDGER_PAGE_SIZE = 300;

const txnPointsSchema = pointTxnSchema.pick({ delta: true }).transform(({ delta }) => delta);
const lotPointsSchema = pointLotSchema
  .pick({ remainingPoints: true, isOpen: true, expiresOn: true })
  .refine((lot) => lot.isOpen === lot.remainingPoints > 0, {
    path: ['isOpen'],
    error: 'disagrees with remainingPoints',
  })
  .transform(({ remainingPoints }) => remainingPoints);

export interface Mismatch {
  uid: string;
  description: string;
}

/** Sums each member's documents. An invalid document becomes a mismatch, and the audit continues. */
async function sumPoints(
  transaction: Transaction,
  firstPageQuery: Query,
  pointsSchema: z.ZodType<number>,
) {
  const sumsByUid = new Map<string, number>();
  const mismatches: Mismatch[] = [];
  for await (const snapshot of readDocuments(firstPageQuery, LEDGER_PAGE_SIZE, transaction)) {
    const uid = z.string().parse(snapshot.get('userId'));
    const { data: points = 0, error } = pointsSchema.safeParse(snapshot.data());
    sumsByUid.set(uid, (sumsByUid.get(uid) ?? 0) + points);
    for (const { path, message } of error?.issues ?? []) {
      mismatches.push({ uid, description: `${snapshot.ref.path} ${path.join('.')}: ${message}` });
    }
  }
  return { sumsByUid, mismatches };
}

/**
 * Audits 1 to `MEMBER_PAGE_SIZE` members. A read-only transaction sees one instant and takes no
 * locks, so concurrent registrations and orders neither wait for it nor appear as mismatches.
 */
export function findMismatches(firestore: Firestore, uids: string[]): Promise<Mismatch[]> {
  return firestore.runTransaction(
    async (transaction) => {
      const profiles = await transaction.getAll(
        ...uids.map((uid) => firestore.doc(`users/${uid}`)),
      );
      const [txns, lots] = await Promise.all([
        sumPoints(
          transaction,
          firestore.collection('pointTxns').where('userId', 'in', uids).limit(LEDGER_PAGE_SIZE),
          txnPointsSchema,
        ),
        sumPoints(
          transaction,
          firestore.collection('pointLots').where('userId', 'in', uids).limit(LEDGER_PAGE_SIZE),
          lotPointsSchema,
        ),
      ]);

      const mismatches = [...txns.mismatches, ...lots.mismatches];
      // An account deletion removes the profile before the transactions and lots.
      for (const profile of profiles.filter(({ exists }) => exists)) {
        const pointBalance: unknown = profile.get('pointBalance');
        const txnSum = txns.sumsByUid.get(profile.id) ?? 0;
        const lotSum = lots.sumsByUid.get(profile.id) ?? 0;
        if (pointBalance === txnSum && pointBalance === lotSum) continue;
        mismatches.push({
          uid: profile.id,
          description: `pointBalance=${JSON.stringify(pointBalance)} transactionSum=${txnSum} lotSum=${lotSum}`,
        });
      }
      return mismatches;
    },
    { readOnly: true },
  );
}
