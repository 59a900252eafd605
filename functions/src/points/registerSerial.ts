import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { createCreditEntry } from '../../../src/domain/points/ledger';
import {
  findLimitRefusalReason,
  getCurrentCounter,
  registrationCounterSchema,
} from '../../../src/domain/points/registrationLimits';
import {
  packSchema,
  serialSchema,
  type Pack,
  type RegisterSerialRequest,
  type Registration,
} from '../../../src/domain/points/schemas';
import { parseSerial } from '../../../src/domain/points/serial';
import { getJapanDate } from '../../../src/domain/time/calendar';
import { parseDocument, parseOptionalDocument, requireProfile } from '../shared/documents';
import { Refusal } from '../shared/refusal';
import { runTransaction } from '../shared/transaction';
import { writeLedgerEntries } from './ledgerStore';

/** Reads outside the transaction, since the catalog needs no lock. */
async function readPack(firestore: Firestore, productId: string): Promise<Pack> {
  return parseDocument(packSchema, await firestore.doc(`products/${productId}`).get());
}

export async function handleRegisterSerial(
  firestore: Firestore,
  now: number,
  uid: string,
  { code: text, requestId }: RegisterSerialRequest,
): Promise<Registration> {
  const code = parseSerial(text);
  if (code === null) {
    throw new Refusal('serialMalformed', 'code is not 17 digits with a valid check digit');
  }
  const serialRef = firestore.doc(`serials/${code}`);
  const counterRef = firestore.doc(`registrationCounters/${uid}`);

  return runTransaction<Registration>(firestore, async (transaction) => {
    const [profileSnapshot, serialSnapshot, counterSnapshot] = await transaction.getAll(
      firestore.doc(`users/${uid}`),
      serialRef,
      counterRef,
    );
    const profile = requireProfile(profileSnapshot);
    const serial = parseOptionalDocument(serialSchema, serialSnapshot);
    const counter = getCurrentCounter(
      parseOptionalDocument(registrationCounterSchema, counterSnapshot),
      getJapanDate(now),
    );

    // Precedes the limits, so that a retry of the day's last serial still succeeds.
    if (serial?.usedBy === uid && serial.requestId === requestId) {
      const product = await readPack(firestore, serial.productId);
      return { points: serial.points, pointBalance: profile.pointBalance, product };
    }

    const limitReason = findLimitRefusalReason(counter);
    if (limitReason) {
      throw new Refusal(
        limitReason,
        `uid=${uid} has successCount=${counter.successCount} unknownCodeCount=${counter.unknownCodeCount}`,
      );
    }
    if (!serial) {
      transaction.set(counterRef, { ...counter, unknownCodeCount: counter.unknownCodeCount + 1 });
      return new Refusal('serialUnknown', `code=${code} is not issued`);
    }
    if (serial.state !== 'unused') {
      const reason = serial.state === 'void' ? 'serialVoid' : 'serialUsed';
      throw new Refusal(reason, `code=${code} has state=${serial.state}`);
    }

    const { points } = serial;
    const product = await readPack(firestore, serial.productId);
    const lotId = firestore.collection('pointLots').doc().id;
    const entry = createCreditEntry({ kind: 'earn', lotId, userId: uid, points, earnedAt: now });
    const pointBalance = writeLedgerEntries(firestore, transaction, now, profile, [
      { ...entry, details: { serialCode: code, product } },
    ]);
    transaction.update(serialRef, {
      state: 'used',
      usedBy: uid,
      usedAt: Timestamp.fromMillis(now),
      requestId,
    });
    transaction.set(counterRef, { ...counter, successCount: counter.successCount + 1 });
    return { points, pointBalance, product };
  });
}
