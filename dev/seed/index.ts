import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getProcessTimeZone } from '../browser/timeZone';
import { PROJECT_ID } from '../emulatorConfig';
import { seedCaregivers } from './caregivers';
import { seedChat } from './chat';
import { seedContent } from './content';
import { seedDiapers } from './diapers';
import { seedHealth } from './health';
import { seedLegacyMembers } from './legacy';
import { seedLogs } from './logs';
import { seedMap } from './map';
import { createMemberSeeder } from './members';
import { seedPrizes } from './prizes';
import { seedProducts } from './products';
import { seedSerials } from './serials';

type AreaSeeder = (firestore: Firestore, now: number) => Promise<void>;

/** In dependency order. An interrupted seeder runs again, so each must be idempotent. */
const AREA_SEEDERS: Record<string, AreaSeeder> = {
  products: seedProducts,
  prizes: seedPrizes,
  serials: seedSerials,
  members: createMemberSeeder(['hana', 'zero', 'fifty', 'hundred']),
  twins: createMemberSeeder(['twins']),
  papa: createMemberSeeder(['papa']),
  legacy: seedLegacyMembers,
  logs: seedLogs,
  diapers: seedDiapers,
  health: seedHealth,
  caregivers: seedCaregivers,
  content: seedContent,
  chat: seedChat,
  map: seedMap,
};

/** Without these variables, firebase-admin connects to the hosted services. */
function assertEmulatorHosts(): void {
  const firestoreHost = process.env.FIRESTORE_EMULATOR_HOST;
  const authHost = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  if (!firestoreHost || !authHost) {
    throw new Error(
      `seedEmulators requires both FIRESTORE_EMULATOR_HOST=${firestoreHost} and FIREBASE_AUTH_EMULATOR_HOST=${authHost} to be set`,
    );
  }
}

/** Seeds each area once. An area that is added later is seeded into the existing data. */
export async function seedEmulators(): Promise<void> {
  assertEmulatorHosts();
  const firestore = getFirestore(getApps()[0] ?? initializeApp({ projectId: PROJECT_ID }));
  const now = Date.now();

  for (const [area, seedArea] of Object.entries(AREA_SEEDERS)) {
    const markerRef = firestore.doc(`seededAreas/${area}`);
    if ((await markerRef.get()).exists) continue;
    await seedArea(firestore, now);
    await markerRef.set({ seededAt: Timestamp.fromMillis(now), timeZone: getProcessTimeZone() });
  }
}

/** The time zone whose days the sample logs follow. Call it after `seedEmulators`. */
export async function readLogTimeZone(): Promise<string> {
  const marker = await getFirestore().doc('seededAreas/logs').get();
  return z.string().parse(marker.get('timeZone'));
}
