import type { Firestore } from 'firebase-admin/firestore';

import { createPresence, serializePresence, type Presence } from '../../functions/src/map/presence';
import { getMapCellId } from '../../src/domain/map/mesh';
import {
  addToCell,
  getPublishedCounts,
  getTallyId,
  type MapTally,
  type MeshCounts,
} from '../../src/domain/map/publishing';
import { addCalendarDays, getJapanDate } from '../../src/domain/time/calendar';
import { DAY_MS } from '../../src/domain/time/durations';
import { writeDocuments, type DocumentWrite } from './batches';
import { createRandom } from './logGenerator';

const FAMILY_COUNT = 4000;
/** Negative ages are pregnancies. */
const MIN_AGE_DAYS = -120;
const MAX_AGE_DAYS = 850;
const MAX_PRESENCE_AGE_MS = 7 * DAY_MS;

/** `weight` is the relative number of families; `radius`, in degrees, keeps most of them on land. */
const CITIES = [
  { latitude: 35.71, longitude: 139.68, weight: 24, radius: 0.14 }, // Tokyo
  { latitude: 35.47, longitude: 139.54, weight: 8, radius: 0.1 }, // Yokohama
  { latitude: 35.89, longitude: 139.63, weight: 5, radius: 0.1 }, // Saitama
  { latitude: 35.76, longitude: 140.03, weight: 4, radius: 0.08 }, // Funabashi
  { latitude: 35.66, longitude: 139.37, weight: 3, radius: 0.08 }, // Hachioji
  { latitude: 34.69, longitude: 135.55, weight: 12, radius: 0.1 }, // Osaka
  { latitude: 34.99, longitude: 135.75, weight: 4, radius: 0.06 }, // Kyoto
  { latitude: 34.72, longitude: 135.2, weight: 3, radius: 0.04 }, // Kobe
  { latitude: 35.17, longitude: 136.92, weight: 8, radius: 0.1 }, // Nagoya
  { latitude: 43.06, longitude: 141.37, weight: 5, radius: 0.07 }, // Sapporo
  { latitude: 43.77, longitude: 142.37, weight: 1, radius: 0.04 }, // Asahikawa
  { latitude: 40.8, longitude: 140.75, weight: 1, radius: 0.03 }, // Aomori
  { latitude: 39.7, longitude: 141.15, weight: 1, radius: 0.04 }, // Morioka
  { latitude: 38.27, longitude: 140.87, weight: 3, radius: 0.06 }, // Sendai
  { latitude: 37.88, longitude: 139.06, weight: 2, radius: 0.04 }, // Niigata
  { latitude: 36.56, longitude: 139.88, weight: 2, radius: 0.07 }, // Utsunomiya
  { latitude: 36.64, longitude: 138.19, weight: 1, radius: 0.04 }, // Nagano
  { latitude: 36.56, longitude: 136.65, weight: 2, radius: 0.04 }, // Kanazawa
  { latitude: 34.99, longitude: 138.39, weight: 2, radius: 0.04 }, // Shizuoka
  { latitude: 34.66, longitude: 133.9, weight: 2, radius: 0.06 }, // Okayama
  { latitude: 34.41, longitude: 132.46, weight: 3, radius: 0.04 }, // Hiroshima
  { latitude: 34.31, longitude: 134.05, weight: 1, radius: 0.03 }, // Takamatsu
  { latitude: 33.83, longitude: 132.78, weight: 1, radius: 0.04 }, // Matsuyama
  { latitude: 33.56, longitude: 130.43, weight: 6, radius: 0.06 }, // Fukuoka
  { latitude: 32.8, longitude: 130.72, weight: 2, radius: 0.06 }, // Kumamoto
  { latitude: 31.58, longitude: 130.52, weight: 1, radius: 0.03 }, // Kagoshima
  { latitude: 26.21, longitude: 127.72, weight: 2, radius: 0.03 }, // Naha
];

/** The same families for the same arguments. They have no profile and no child document. */
export function generatePresences(familyCount: number, now: number): Presence[] {
  const { getFraction } = createRandom('map');
  const weightedCities = CITIES.flatMap((city) => Array.from({ length: city.weight }, () => city));
  const today = getJapanDate(now);

  return Array.from({ length: familyCount }, (_, familyIndex) => {
    const city = weightedCities[familyIndex % weightedCities.length];
    // The difference of two uniform values is densest at the city's center.
    const getOffset = (radius: number) => (getFraction() - getFraction()) * radius;
    const cellId =
      city &&
      getMapCellId(city.latitude + getOffset(city.radius), city.longitude + getOffset(city.radius));
    if (!cellId) throw new Error(`familyIndex=${familyIndex} is outside Japan`);
    const ageDays = Math.floor(MIN_AGE_DAYS + getFraction() * (MAX_AGE_DAYS - MIN_AGE_DAYS));
    const birthDate = ageDays < 0 ? null : addCalendarDays(today, -ageDays);
    const updatedAt = now - Math.floor(getFraction() * MAX_PRESENCE_AGE_MS);
    const userId = `sample-family-${familyIndex}`;
    return createPresence({ userId, cellId, updatedAt }, { birthDate }, now);
  });
}

export function createPresenceDocuments(presences: Presence[]): DocumentWrite[] {
  return presences.map((presence) => ({
    path: `mapPresence/${presence.userId}`,
    fields: serializePresence(presence),
  }));
}

/** The tallies and the published counts of `presences`. */
export function createCountDocuments(presences: Presence[]): DocumentWrite[] {
  const tallies = new Map<string, MapTally>();
  for (const presence of presences) {
    const tallyId = getTallyId(presence);
    const cellCounts = addToCell(tallies.get(tallyId)?.cellCounts ?? {}, presence.cellId, 1);
    tallies.set(tallyId, { ageBand: presence.ageBand, cellCounts });
  }
  const countsByBand = new Map<string, MeshCounts>();
  for (const { ageBand, cellCounts } of tallies.values()) {
    countsByBand.set(ageBand, { ...countsByBand.get(ageBand), ...getPublishedCounts(cellCounts) });
  }
  return [
    ...[...tallies].map(([tallyId, tally]) => ({ path: `mapTallies/${tallyId}`, fields: tally })),
    ...[...countsByBand].map(([band, counts]) => ({
      path: `mapCounts/${band}`,
      fields: { counts },
    })),
  ];
}

/**
 * Writes the presence documents only with SEED_MAP_PRESENCE=1, which `npm run dev` sets. The app
 * never reads them, and thousands of documents slow the emulator that the tests share.
 */
export function seedMap(firestore: Firestore, now: number): Promise<void> {
  const presences = generatePresences(FAMILY_COUNT, now);
  const hasPresenceDocuments = process.env.SEED_MAP_PRESENCE === '1';
  return writeDocuments(firestore, [
    ...createCountDocuments(presences),
    ...(hasPresenceDocuments ? createPresenceDocuments(presences) : []),
  ]);
}
