import { createCaregiverInviteResponseSchema } from '@/domain/caregivers/schemas';
import { type Child, childSchema } from '@/domain/children/schemas';

import { createMember, readDocument } from '../backend';
import { callFunction } from '../backendCallables';
import { addCaregiver } from '../backendCaregivers';
import { createChild } from '../backendLog';

/** Hana, her child Haru, and Ken, who has no access yet. */
export async function createCouple(childFields: Partial<Child> = {}) {
  const [owner, partner] = await Promise.all([
    createMember({ nickname: 'Hana' }),
    createMember({ nickname: 'Ken' }),
  ]);
  const child = await createChild(owner.uid, childFields);
  return { owner, partner, child, familyPath: `/children/caregivers?childId=${child.id}` };
}

/** `createCouple`, with Ken as Haru's caregiver. */
export async function createFamily(childFields: Partial<Child> = {}) {
  const couple = await createCouple(childFields);
  await addCaregiver(couple.child.id, couple.partner.uid);
  return couple;
}

export type Couple = Awaited<ReturnType<typeof createCouple>>;

export async function createInviteCode({ owner, child }: Couple): Promise<string> {
  const { result } = await callFunction(owner, 'createCaregiverInvite', { childId: child.id });
  return createCaregiverInviteResponseSchema.parse(result).code;
}

export async function readCaregiverIds({ child }: Couple): Promise<string[]> {
  return childSchema.parse(await readDocument(`children/${child.id}`)).caregiverIds;
}
