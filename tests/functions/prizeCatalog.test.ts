import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { PAGE_SIZE } from '@/services/paging';
import { fetchNextPrizes, fetchPrizePage } from '@/services/prizes';

import { TEST_PORTS } from '../../dev/emulatorConfig';
import { connectBackend, EMULATOR_HOST } from '../support/backend';

const TODAY = '2027-01-10';

const cleanupTasks: (() => Promise<void>)[] = [];
afterEach(() => Promise.all(cleanupTasks.splice(0).map((cleanUp) => cleanUp())));

/** A connection to a new project whose catalog holds only `prizes`. */
async function createCatalog(prizes: object[]) {
  const projectId = `demo-catalog-${randomUUID().slice(0, 8)}`;
  const { createPrize } = connectBackend(projectId);
  await Promise.all(prizes.map((prize) => createPrize(prize)));
  const firestore = getFirestore(initializeApp({ projectId }, projectId));
  connectFirestoreEmulator(firestore, EMULATOR_HOST, TEST_PORTS.firestore);
  cleanupTasks.push(() => deleteApp(firestore.app));
  return firestore;
}

it('lists the prizes on offer today, cheapest first', async () => {
  const firestore = await createCatalog([
    { id: 'ends-today', cost: 30, activeTo: TODAY },
    { id: 'starts-today', cost: 20, activeFrom: TODAY },
    { id: 'ended', activeTo: '2027-01-09' },
    { id: 'upcoming', activeFrom: '2027-01-11' },
  ]);

  const { items } = await fetchPrizePage(firestore, TODAY, null);

  expect(items.map(({ id }) => id)).toEqual(['starts-today', 'ends-today']);
});

it('continues after a page that ends among prizes of equal cost', async () => {
  const firestore = await createCatalog(Array(PAGE_SIZE + 5).fill({ cost: 80 }));

  const firstPage = await fetchPrizePage(firestore, TODAY, null);
  const secondPage = await fetchPrizePage(firestore, TODAY, firstPage.nextCursor);

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(secondPage.items).toHaveLength(5);
  expect(new Set(ids).size).toBe(PAGE_SIZE + 5);
});

it('finds the next prizes above the balance that can be ordered', async () => {
  const firestore = await createCatalog([
    { id: 'affordable', cost: 100 },
    { id: 'sold-out', cost: 110, stock: 0 },
    { id: 'ended', cost: 120, activeTo: '2027-01-09' },
    { id: 'next', cost: 130 },
  ]);

  expect(await fetchNextPrizes(firestore, TODAY, 100)).toMatchObject([{ id: 'next' }]);
});
