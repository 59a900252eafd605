import { randomInt } from 'node:crypto';
import { type Firestore, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { hasGrpcStatus } from '../../functions/src/shared/grpc';
import { getCheckDigit, SERIAL_LENGTH } from '../../src/domain/points/serial';

const MAX_ATTEMPT_COUNT = 3;

export interface SerialValue {
  productId: string;
  points: number;
  issuedAt: number;
}

function generateRandomCode(): string {
  const digits = Array.from({ length: SERIAL_LENGTH - 1 }, () => randomInt(10)).join('');
  return `${digits}${getCheckDigit(digits)}`;
}

/**
 * Commits `count` new serials atomically, and resolves with their codes. A code that exists
 * already fails the whole commit, which is then retried with new codes.
 */
export async function createSerials(
  firestore: Firestore,
  count: number,
  { productId, points, issuedAt }: SerialValue,
  generateCode = generateRandomCode,
): Promise<string[]> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const codes = new Set<string>();
    while (codes.size < count) codes.add(generateCode());
    const batch = firestore.batch();
    for (const code of codes) {
      batch.create(firestore.doc(`serials/${code}`), {
        code,
        productId,
        points,
        state: 'unused',
        usedBy: null,
        usedAt: null,
        issuedAt: Timestamp.fromMillis(issuedAt),
      });
    }
    try {
      await batch.commit();
      return [...codes];
    } catch (error) {
      const isCollision = hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS);
      if (!isCollision || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
