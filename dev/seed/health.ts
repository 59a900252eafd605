import { parseISO } from 'date-fns/parseISO';
import type { Firestore } from 'firebase-admin/firestore';

import { type EntryDraft, entryFieldsSchema } from '../../src/domain/log/schemas';
import { addCalendarDays, addCalendarMonths, getLocalDate } from '../../src/domain/time/calendar';
import { findSampleChild, writeEntries } from './logs';

type SampleEntry = Omit<EntryDraft, 'childId'>;

/** By age in months. The weekly weights of the generated log continue the series. */
const MONTHLY_WEIGHTS_KG = [3.05, 4.2, 5.2, 5.95];
const MONTHLY_HEIGHTS_CM = [49, 53.4, 57.1, 60.2, 62.8];
const VACCINES = ['5-in-1 (DPT-IPV-Hib)', 'Pneumococcal', 'Rotavirus'];

const getInstant = (date: string, time: string) => parseISO(`${date}T${time}`).getTime();

function createHistory(birthDate: string): SampleEntry[] {
  const getInstantAtAge = (ageMonths: number, time: string) =>
    getInstant(addCalendarMonths(birthDate, ageMonths), time);
  return [
    ...MONTHLY_WEIGHTS_KG.map((weightKg, ageMonths): SampleEntry => {
      return { type: 'weight', startAt: getInstantAtAge(ageMonths, '10:00'), weightKg };
    }),
    ...MONTHLY_HEIGHTS_CM.map((heightCm, ageMonths): SampleEntry => {
      return { type: 'height', startAt: getInstantAtAge(ageMonths, '10:05'), heightCm };
    }),
    ...[2, 3, 4].flatMap((ageMonths) =>
      VACCINES.map((title, index): SampleEntry => {
        return { type: 'vaccination', startAt: getInstantAtAge(ageMonths, `14:0${index}`), title };
      }),
    ),
    { type: 'milestone', startAt: getInstantAtAge(2, '09:40'), title: 'First smile' },
    { type: 'milestone', startAt: getInstantAtAge(4, '11:10'), title: 'Holds her head up' },
  ];
}

/** A fever that passed, and some pumping. */
function createRecentDays(today: string): SampleEntry[] {
  const getPastInstant = (daysAgo: number, time: string) =>
    getInstant(addCalendarDays(today, -daysAgo), time);
  const medicine = { type: 'medicine', title: 'Prescribed syrup', dose: 'As prescribed' } as const;
  return [
    { type: 'temperature', startAt: getPastInstant(3, '07:40'), temperatureC: 37.6 },
    { type: 'temperature', startAt: getPastInstant(3, '14:20'), temperatureC: 38.2 },
    { type: 'temperature', startAt: getPastInstant(2, '07:45'), temperatureC: 37.4 },
    { type: 'temperature', startAt: getPastInstant(1, '07:35'), temperatureC: 36.8 },
    { ...medicine, startAt: getPastInstant(3, '17:45') },
    { ...medicine, startAt: getPastInstant(2, '07:55') },
    { ...medicine, startAt: getPastInstant(1, '07:50') },
    { type: 'pumping', startAt: getPastInstant(2, '21:15'), amountMl: 90 },
    { type: 'pumping', startAt: getPastInstant(1, '21:20'), amountMl: 110 },
  ];
}

function createSolids(today: string): SampleEntry[] {
  const meals = [
    { title: 'Rice porridge', reaction: 'liked' },
    { title: 'Spinach', reaction: 'disliked' },
    { title: 'Tofu', reaction: 'neutral' },
  ] as const;
  return meals.map((meal, index) => ({
    ...meal,
    type: 'solids',
    startAt: getInstant(addCalendarDays(today, -1 - index), '10:30'),
  }));
}

/** Hana is too young for solids, so Aoi has them. */
export async function seedHealth(firestore: Firestore, now: number): Promise<void> {
  const today = getLocalDate(now);
  const hana = await findSampleChild(firestore, 'hana', 'Hana');
  const aoi = await findSampleChild(firestore, 'twins', 'Aoi');

  function writeSamples(child: { id: string; userId: string }, samples: SampleEntry[]) {
    const entries = samples
      .filter(({ startAt }) => startAt <= now)
      .map((sample) => entryFieldsSchema.parse({ ...sample, childId: child.id }));
    return writeEntries(firestore, child.userId, entries);
  }

  if (hana?.birthDate) {
    await writeSamples(hana, [...createHistory(hana.birthDate), ...createRecentDays(today)]);
  }
  if (aoi) await writeSamples(aoi, createSolids(today));
}
