import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { TEST_PORTS } from '../../dev/emulatorConfig';
import { handleExpirePoints } from '../../functions/src/points/expirePoints';
import { handleRegisterSerial } from '../../functions/src/points/registerSerial';
import { handleCancelOrder } from '../../functions/src/rewards/cancelOrder';
import { handlePlaceOrder } from '../../functions/src/rewards/placeOrder';
import type { RefusalReason } from '../../src/domain/refusals';
import type { PlaceOrderRequest, Prize } from '../../src/domain/rewards/schemas';
import { connectBackend, EMULATOR_HOST, SHIPPING_ADDRESS } from './backend';
import { loadRules } from './backendRules';

process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${TEST_PORTS.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

/** Parses `2027-01-10T12:00` as Japan time. */
export function parseJapanTime(dateTime: string): number {
  return Date.parse(`${dateTime}+09:00`);
}

export const NOW = parseJapanTime('2027-01-10T12:00');

/** For `rejects.toMatchObject`. */
export function describeRefusal(reason: RefusalReason) {
  return { details: { reason } };
}

/**
 * Calls the handlers with an injected time. Each call of this function gets an emulator project of
 * its own, because the expiry job would otherwise close the lots of other test files.
 */
export function connectHandlers() {
  const projectId = `demo-handlers-${randomUUID().slice(0, 8)}`;
  const firestore = getFirestore(initializeApp({ projectId }, projectId));
  const backend = connectBackend(projectId);
  beforeAll(() => loadRules(projectId));
  afterAll(() => firestore.terminate());

  function registerSerial(uid: string, code: string, { now = NOW, requestId = createId() } = {}) {
    return handleRegisterSerial(firestore, now, uid, { code, requestId });
  }

  async function earnPoints(uid: string, points: number, now = NOW) {
    const { code } = await backend.createSerial({ points });
    return registerSerial(uid, code, { now });
  }

  function placeOrder(
    uid: string,
    prize: Pick<Prize, 'id' | 'cost'>,
    { now = NOW, ...overrides }: Partial<PlaceOrderRequest> & { now?: number } = {},
  ) {
    return handlePlaceOrder(firestore, now, uid, {
      prizeId: prize.id,
      expectedCost: prize.cost,
      shippingAddress: SHIPPING_ADDRESS,
      requestId: createId(),
      ...overrides,
    });
  }

  /** Writes `lotCount` lots of one point, and sets the balance to their sum. */
  async function createOnePointLots(uid: string, lotCount: number, expiresOn: string) {
    const batch = firestore
      .batch()
      .update(firestore.doc(`users/${uid}`), { pointBalance: lotCount });
    for (let index = 0; index < lotCount; index += 1) {
      const lot = {
        userId: uid,
        remainingPoints: 1,
        isOpen: true,
        expiresOn,
        earnedAt: new Date(0),
      };
      batch.create(firestore.collection('pointLots').doc(), lot);
    }
    await batch.commit();
  }

  return {
    ...backend,
    firestore,
    createProfile: (options: Parameters<typeof backend.createProfile>[0] = {}) =>
      backend.createProfile({ earnedAt: NOW - 1, ...options }),
    createOnePointLots,
    registerSerial,
    earnPoints,
    placeOrder,
    cancelOrder: (uid: string, orderId: string, now = NOW) =>
      handleCancelOrder(firestore, now, uid, { orderId }),
    expirePoints: (now: number) => handleExpirePoints(firestore, now),
  };
}

function createId(): string {
  return randomUUID();
}
