import { createHash } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';

import { entryFieldsSchema, type EntryDraft, type EntryFields } from '../../src/domain/log/schemas';
import { addCalendarDays, getLocalDate } from '../../src/domain/time/calendar';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/durations';

export interface LogOptions {
  childId: string;
  /** The same seed gives the same entries for a calendar date. */
  seed: string;
  ageMonths: number;
  /** The most recent weight. */
  weightKg: number;
  /** The number of whole days before today. */
  dayCount: number;
}

type DayEntry = Omit<EntryDraft, 'childId'>;
type Random = ReturnType<typeof createRandom>;

const WEIGHT_INTERVAL_DAYS = 7;
const LAST_WEIGHT_DAYS_AGO = 1;
const DAILY_WEIGHT_GROWTH = 1.0026;
const NIGHT_FEED_PROBABILITY = 0.45;
const NOTE_PROBABILITY = 0.25;

/** Each nap is its earliest start and its shortest duration in minutes. */
const INFANT_NAPS = [
  ['08:30', 50],
  ['11:45', 65],
  ['16:00', 25],
] as const;
const OLDER_INFANT_NAPS = [
  ['08:45', 35],
  ['11:50', 70],
] as const;
const TODDLER_NAPS = [['11:45', 80]] as const;

const NOTES = [
  'Rolled over for the first time!',
  'Laughed out loud at peekaboo',
  'A little spit-up after the feed',
  'Walk in the park, fell asleep in the stroller',
  'Held the rattle with both hands',
  'Dry cheeks, put on some lotion',
  'Grandma came to visit',
];

export function createRandom(seed: string) {
  let drawCount = 0;
  const getFraction = () =>
    createHash('sha256').update(`${seed}/${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  /** From `min` to `max`, both inclusive. */
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));
  /** An instant up to `spreadMinutes` after the local `time` (HH:mm) on `date`. */
  const getInstant = (date: string, time: string, spreadMinutes: number) =>
    addMinutes(parseISO(`${date}T${time}`), getInteger(0, spreadMinutes)).getTime();
  return { getFraction, getInteger, getInstant };
}

function getNaps(ageMonths: number) {
  if (ageMonths < 9) return INFANT_NAPS;
  return ageMonths < 15 ? OLDER_INFANT_NAPS : TODDLER_NAPS;
}

function createBreastfeed(random: Random, startAt: number): DayEntry {
  const leftSec = random.getInteger(300, 600);
  const rightSec = random.getInteger(240, 540);
  const endAt = startAt + (leftSec + rightSec) * SECOND_MS;
  const lastSide = random.getFraction() < 0.5 ? 'L' : 'R';
  return { type: 'breast', startAt, endAt, leftSec, rightSec, lastSide };
}

function createMilk(random: Random, startAt: number, ageMonths: number): DayEntry {
  const typicalAmountMl = Math.min(200, 80 + 20 * ageMonths);
  return { type: 'milk', startAt, amountMl: typicalAmountMl + 20 * random.getInteger(-1, 1) };
}

function createDiaper(random: Random, startAt: number): DayEntry {
  const fraction = random.getFraction();
  const soiledKind = fraction < 0.85 ? 'both' : 'dirty';
  return { type: 'diaper', startAt, diaperKind: fraction < 0.65 ? 'wet' : soiledKind };
}

function createDaytime(random: Random, date: string, ageMonths: number): DayEntry[] {
  const naps = getNaps(ageMonths).map(([time, minMinutes]): DayEntry => {
    const startAt = random.getInstant(date, time, 20);
    const endAt = startAt + (minMinutes + random.getInteger(0, 25)) * MINUTE_MS;
    return { type: 'sleep', startAt, endAt };
  });
  const entries: DayEntry[] = [
    ...naps,
    ...['06:50', '10:10', '13:45', '17:20'].map((time) =>
      createDiaper(random, random.getInstant(date, time, 12)),
    ),
    createBreastfeed(random, random.getInstant(date, '07:05', 15)),
    createMilk(random, random.getInstant(date, '10:45', 30), ageMonths),
    createBreastfeed(random, random.getInstant(date, '15:00', 30)),
    { type: 'bath', startAt: random.getInstant(date, '18:30', 25) },
    createMilk(random, random.getInstant(date, '19:20', 20), ageMonths),
  ];
  if (random.getFraction() < NOTE_PROBABILITY) {
    const note = NOTES[random.getInteger(0, NOTES.length - 1)];
    entries.push({ type: 'note', startAt: random.getInstant(date, '11:20', 20), note });
  }
  return entries;
}

/** The night that begins on the evening of `date`. */
function createNight(random: Random, date: string): DayEntry[] {
  const nextDate = addCalendarDays(date, 1);
  const startAt = random.getInstant(date, '20:00', 30);
  const endAt = random.getInstant(nextDate, '06:00', 45);
  if (random.getFraction() >= NIGHT_FEED_PROBABILITY) return [{ type: 'sleep', startAt, endAt }];

  const wokeAt = random.getInstant(nextDate, '02:00', 90);
  return [
    { type: 'sleep', startAt, endAt: wokeAt },
    createBreastfeed(random, wokeAt + 2 * MINUTE_MS),
    { type: 'sleep', startAt: wokeAt + 25 * MINUTE_MS, endAt },
  ];
}

function createDay(options: LogOptions, date: string, daysAgo: number): DayEntry[] {
  const random = createRandom(`${options.seed}/${date}`);
  const entries = [...createDaytime(random, date, options.ageMonths), ...createNight(random, date)];
  if (daysAgo % WEIGHT_INTERVAL_DAYS === LAST_WEIGHT_DAYS_AGO) {
    const weightKg = options.weightKg / DAILY_WEIGHT_GROWTH ** (daysAgo - LAST_WEIGHT_DAYS_AGO);
    const startAt = random.getInstant(date, '18:15', 10);
    entries.push({ type: 'weight', startAt, weightKg: Number(weightKg.toFixed(2)) });
  }
  return entries;
}

/**
 * About 14 entries a day in the process's time zone, oldest first, up to `now`. A sleep that spans
 * `now` is in progress.
 */
export function generateLog(options: LogOptions, now: number): EntryFields[] {
  const today = getLocalDate(now);
  return Array.from({ length: options.dayCount + 1 }, (_, daysAgo) =>
    createDay(options, addCalendarDays(today, -daysAgo), daysAgo),
  )
    .flat()
    .flatMap((entry) => {
      if ((entry.endAt ?? entry.startAt) <= now) return [entry];
      return entry.type === 'sleep' && entry.startAt <= now ? [{ ...entry, endAt: null }] : [];
    })
    .map((entry) => entryFieldsSchema.parse({ ...entry, childId: options.childId }))
    .sort((first, second) => first.startAt - second.startAt);
}
