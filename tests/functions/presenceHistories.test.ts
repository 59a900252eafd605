import fc from 'fast-check';

import { presenceSchema } from '../../functions/src/map/presence';
import { parseDocument } from '../../functions/src/shared/documents';
import { HOUR_MS } from '../../src/domain/time/durations';
import { NOW } from '../support/backendHandlers';
import {
  BIRTH_DATE,
  connectMapHandlers,
  OSAKA_CELL_ID,
  TOKYO_CELL_ID,
} from '../support/backendMap';

const FAMILY_COUNT = 9;

const backend = connectMapHandlers();

// Repeated values make cells and squares cross the threshold of 3 in both directions.
const stepArbitrary = fc.record({
  familyIndex: fc.nat(FAMILY_COUNT - 1),
  cellId: fc.constantFrom(TOKYO_CELL_ID, TOKYO_CELL_ID, '5339462', '5339351', OSAKA_CELL_ID),
  birthDate: fc.constantFrom(BIRTH_DATE, BIRTH_DATE, BIRTH_DATE, '2024-01-01'),
  mapVisible: fc.constantFrom(true, true, true, true, false),
});

/** Counts from the presence documents, without the production code. */
async function recountBand(ageBand: string): Promise<Record<string, number>> {
  const { docs } = await backend.firestore.collection('mapPresence').get();
  const cellIds = docs
    .map((snapshot) => parseDocument(presenceSchema, snapshot))
    .filter((presence) => presence.ageBand === ageBand)
    .map((presence) => presence.cellId);
  const countEqual = (codes: string[], code: string) =>
    codes.filter((other) => other === code).length;
  const codes = cellIds.map((id) => (countEqual(cellIds, id) >= 3 ? id : id.slice(0, 4)));
  return Object.fromEntries(
    codes
      .filter((code) => countEqual(codes, code) >= 3)
      .map((code) => [code, countEqual(codes, code)]),
  );
}

it('publishes exactly a recount from scratch, with nothing under 3, after every step', async () => {
  const historyArbitrary = fc.array(stepArbitrary, { minLength: 25, maxLength: 25 });
  const publishedCodes = new Set<string>();

  const property = fc.asyncProperty(historyArbitrary, async (steps) => {
    await backend.clearMap();
    const uids = await Promise.all(
      Array.from({ length: FAMILY_COUNT }, () => backend.createFamily()),
    );
    for (const [stepIndex, { familyIndex, cellId, birthDate, mapVisible }] of steps.entries()) {
      const uid = uids[familyIndex] ?? '';
      const now = NOW + stepIndex * HOUR_MS;
      await backend.writeChild(uid, 'first', { birthDate });
      await backend.updateDocument(`users/${uid}`, { mapVisible });
      await backend.reconcilePresence(uid, now);
      if (mapVisible) await backend.updatePresence(uid, cellId, now);

      for (const ageBand of ['3-5', '24+']) {
        const counts = await backend.readCounts(ageBand);
        expect(counts).toEqual(await recountBand(ageBand));
        for (const code of Object.keys(counts)) publishedCodes.add(code);
      }
    }
  });

  await fc.assert(property, { seed: 20270110, numRuns: 4, endOnFailure: true });

  // Histories that never publish a cell and a pooled square would prove nothing.
  expect([...publishedCodes]).toEqual(expect.arrayContaining([TOKYO_CELL_ID, '5339']));
}, 180_000);
