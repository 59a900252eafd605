import fc from 'fast-check';

import { predictBedtime, predictNextFeed, predictNextNap } from '@/domain';
import { HISTORY_DAY_COUNT } from '@/domain/sleep/history';
import { getSleepInsight } from '@/domain/sleep/insight';
import { MINUTE_MS } from '@/domain/time/durations';

import { createEntry, parseTime } from '../support/sleepLog';

const DAY_MINUTES = 24 * 60;
const OPTIONS = { seed: 4, numRuns: 100 };

/** Includes overlaps, future entries, and sleeps that are open, empty, reversed or 21 hours long. */
const entryArbitrary = fc
  .record({
    type: fc.constantFrom('sleep', 'sleep', 'milk', 'breast', 'diaper'),
    daysAgo: fc.nat(HISTORY_DAY_COUNT + 4),
    startMinute: fc.noBias(fc.nat(DAY_MINUTES - 1)),
    durationMinutes: fc.option(
      fc.oneof(
        { arbitrary: fc.nat(180), weight: 20 },
        { arbitrary: fc.integer({ min: -30, max: 21 * 60 }), weight: 1 },
      ),
      { freq: 20 },
    ),
    deletionRoll: fc.nat(9),
  })
  .map(({ type, daysAgo, startMinute, durationMinutes, deletionRoll }) => {
    const startAt = parseTime('00:00', daysAgo) + startMinute * MINUTE_MS;
    const endAt = durationMinutes === null ? null : startAt + durationMinutes * MINUTE_MS;
    return { ...createEntry({ type, startAt, endAt }), deleted: deletionRoll === 9 };
  });

const logArbitrary = fc.array(entryArbitrary, { maxLength: 300, size: 'max' });
const nowArbitrary = fc
  .noBias(fc.nat(DAY_MINUTES - 1))
  .map((minute) => parseTime('00:00') + minute * MINUTE_MS);

function getResults(entries, now) {
  return {
    predictions: [predictBedtime, predictNextNap, predictNextFeed].map((predict) =>
      predict(entries, now),
    ),
    insight: getSleepInsight(entries, 6, now),
  };
}

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listNumbers) : [];
}

function assertProperty(checkLog) {
  fc.assert(fc.property(logArbitrary, nowArbitrary, checkLog), OPTIONS);
}

it('gives only finite numbers', () => {
  assertProperty((entries, now) => listNumbers(getResults(entries, now)).every(Number.isFinite));
});

it('puts each expected time within its range', () => {
  assertProperty((entries, now) =>
    getResults(entries, now)
      .predictions.filter(Boolean)
      .every(
        ({ earliestAt, expectedAt, latestAt }) =>
          earliestAt <= expectedAt && expectedAt <= latestAt,
      ),
  );
});

it.each([
  ['duplicates', (entries) => [...entries, ...entries]],
  ['the order of the entries', (entries) => [...entries].reverse()],
  ['deleted entries', (entries) => entries.filter(({ deleted }) => !deleted)],
  [
    'entries older than the history',
    (entries) => entries.filter(({ startAt }) => startAt >= parseTime('00:00', HISTORY_DAY_COUNT)),
  ],
])('is not affected by %s', (_, transformLog) => {
  assertProperty((entries, now) => {
    expect(getResults(transformLog(entries), now)).toEqual(getResults(entries, now));
  });
});
