import { randomUUID } from 'node:crypto';

import { PROJECT_ID, TEST_PORTS } from '../../../dev/emulatorConfig';
import { createMember, createPrize, EMULATOR_HOST, SHIPPING_ADDRESS } from '../backend';
import { callFunction } from '../backendCallables';

const DOCUMENTS_URL = `http://${EMULATOR_HOST}:${TEST_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

const prizeIds: string[] = [];

/** A prize that is deleted after the test, because all tests share one catalog. */
export async function createTemporaryPrize(overrides?: Parameters<typeof createPrize>[0]) {
  const prize = await createPrize(overrides);
  prizeIds.push(prize.id);
  return prize;
}

/** A member with 20 points left after ordering an 80-point prize. */
export async function createMemberWithOrder() {
  const member = await createMember({ pointBalance: 100 });
  const prize = await createTemporaryPrize({ cost: 80 });
  const { result } = await callFunction(member, 'placeOrder', {
    prizeId: prize.id,
    expectedCost: prize.cost,
    shippingAddress: SHIPPING_ADDRESS,
    requestId: randomUUID(),
  });
  return { member, prize, orderId: String(result?.orderId) };
}

async function deletePrize(prizeId: string): Promise<void> {
  const response = await fetch(`${DOCUMENTS_URL}/prizes/${prizeId}`, {
    method: 'DELETE',
    headers: { Authorization: 'Bearer owner' },
  });
  if (!response.ok) throw new Error(`Deleting prizeId=${prizeId} gave status=${response.status}`);
}

afterEach(() => Promise.all(prizeIds.splice(0).map(deletePrize)));
