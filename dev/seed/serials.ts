import type { Firestore } from 'firebase-admin/firestore';

import { SAMPLE_SERIALS, type SampleSerial } from './samples';

export type Sticker = Pick<SampleSerial, 'code' | 'productId' | 'points'>;

/** Leaves an existing serial unchanged, so that a resumed seed cannot credit it twice. */
export async function issueSerial(
  firestore: Firestore,
  { code, productId, points }: Sticker,
  state: 'unused' | 'void' = 'unused',
): Promise<void> {
  const serialRef = firestore.doc(`serials/${code}`);
  if ((await serialRef.get()).exists) return;
  await serialRef.create({ code, productId, points, state, usedBy: null, usedAt: null });
}

/** A `used` sample is issued unused here, and registered in a member's history. */
export async function seedSerials(firestore: Firestore): Promise<void> {
  const issuedSamples = SAMPLE_SERIALS.filter(({ state }) => state !== 'unknown');
  await Promise.all(
    issuedSamples.map((sample) =>
      issueSerial(firestore, sample, sample.state === 'void' ? 'void' : 'unused'),
    ),
  );
}
