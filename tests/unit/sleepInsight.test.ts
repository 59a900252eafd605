import { getSleepInsight } from '@/domain/sleep/insight';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { createNights, createSleep, parseTime, repeatSleeps, TODAY } from '../support/sleepLog';

const NOON = parseTime('12:00');
const LONG_NAPS = repeatSleeps(['07:00-11:00', '12:00-16:30']);
const STEADY_DAY = ['09:00-10:00', '13:00-15:00', '20:00-06:00'];

const getInsight = (entries, ageMonths = 6, now = NOON) => getSleepInsight(entries, ageMonths, now);
const getAdviceKinds = (entries) => getInsight(entries).advice.map(({ kind }) => kind);

describe('logged days', () => {
  it('counts 2 nights as 2 of the 3 required days', () => {
    expect(getInsight(createNights(['20:00', '20:00']))).toMatchObject({
      status: 'learning',
      loggedDayCount: 2,
      requiredDayCount: 3,
    });
  });

  it('is ready with 3 days', () => {
    expect(getInsight(repeatSleeps(STEADY_DAY, 3)).status).toBe('ready');
  });

  it('ignores deleted sleeps', () => {
    const entries = repeatSleeps(STEADY_DAY).map((entry) => ({ ...entry, deleted: true }));
    expect(getInsight(entries).loggedDayCount).toBe(0);
  });

  it('has no bedtime when only naps are logged', () => {
    expect(getInsight(LONG_NAPS)).toMatchObject({ status: 'ready', bedtime: null });
  });

  it('keeps the bedtime after it has passed', () => {
    const { bedtime } = getInsight(repeatSleeps(STEADY_DAY), 6, parseTime('23:00'));
    expect(bedtime.expectedAt).toBe(parseTime('20:00'));
  });
});

describe('the average', () => {
  it('leaves out today', () => {
    const entries = [...repeatSleeps(['13:00-15:00']), createSleep('09:00-09:10')];
    expect(getInsight(entries).averageMs).toBe(2 * HOUR_MS);
  });

  it('leaves out days with no sleep logged', () => {
    const entries = [1, 4, 6].map((daysAgo) => createSleep('13:00-15:00', daysAgo));
    expect(getInsight(entries).averageMs).toBe(2 * HOUR_MS);
  });

  it('covers 7 days', () => {
    const entries = [...repeatSleeps(['13:00-15:00']), createSleep('09:00-16:00', 8)];
    expect(getInsight(entries).averageMs).toBe(2 * HOUR_MS);
  });

  it('counts duplicates and overlaps once', () => {
    const entries = repeatSleeps(['13:00-14:10', '13:00-14:10', '13:50-15:00']);
    expect(getInsight(entries).averageMs).toBe(2 * HOUR_MS);
  });

  it('leaves out a sleep that was never ended', () => {
    const entries = [...repeatSleeps(['13:00-15:00']), createSleep('16:00', 3)];
    expect(getInsight(entries).averageMs).toBe(2 * HOUR_MS);
  });
});

describe('advice', () => {
  it.each([
    [3, 14],
    [4, 12],
    [12, 12],
    [13, 11],
  ])('has a norm at %i months of %i hours', (ageMonths, hours) => {
    expect(getInsight(LONG_NAPS, ageMonths).normMs).toBe(hours * HOUR_MS);
  });

  it('measures a spread of 70 minutes across midnight', () => {
    const entries = [...LONG_NAPS, ...createNights(['23:20', '23:40', '23:50', '00:10', '00:30'])];
    expect(getInsight(entries, 13).advice).toMatchObject([
      { kind: 'steady', spreadMs: 70 * MINUTE_MS },
    ]);
  });

  it('accepts a spread of exactly 90 minutes', () => {
    const entries = createNights(['20:00', '20:30', '21:30']);
    expect(getAdviceKinds(entries)).not.toContain('consistentBedtime');
  });

  it('asks for a consistent bedtime at a spread of 91 minutes', () => {
    expect(getInsight(createNights(['20:00', '20:30', '21:31'])).advice).toContainEqual({
      kind: 'consistentBedtime',
      spreadMs: 91 * MINUTE_MS,
      earliestAt: parseTime('20:00'),
      latestAt: parseTime('21:31'),
    });
  });

  it('asks for another nap below the norm', () => {
    expect(getInsight(repeatSleeps(['13:00-14:00', '20:00-06:00'], 8)).advice).toEqual([
      { kind: 'addNap', averageMs: 11 * HOUR_MS, normMs: 12 * HOUR_MS },
    ]);
  });

  it('accepts an average equal to the norm', () => {
    expect(getAdviceKinds(repeatSleeps(['13:00-15:00', '20:00-06:00'], 8))).toEqual(['steady']);
  });

  it('asks to shorten a nap from 18:30 to 19:00 before a 20:00 bedtime', () => {
    const entries = [...repeatSleeps(STEADY_DAY), createSleep('18:30-19:00', 1)];
    expect(getInsight(entries).advice).toEqual([
      { kind: 'shortenLateNap', lateNapDayCount: 1, wakeByAt: parseTime('18:00') },
    ]);
  });

  it('accepts a nap that ends more than 2 hours before bedtime', () => {
    expect(getAdviceKinds(repeatSleeps([...STEADY_DAY, '17:30-17:59']))).toEqual(['steady']);
  });

  it('lists the rules in order', () => {
    const entries = [...createNights(['20:00', '22:00', '21:00']), createSleep('18:30-19:00', 1)];
    expect(getAdviceKinds(entries)).toEqual(['consistentBedtime', 'addNap', 'shortenLateNap']);
  });

  it('quotes the figures of a steady rhythm', () => {
    expect(getInsight(repeatSleeps(STEADY_DAY, 8)).advice).toEqual([
      { kind: 'steady', spreadMs: 0, averageMs: 13 * HOUR_MS },
    ]);
  });
});

describe('the week chart', () => {
  const createRange = (start, end) => ({ startAt: parseTime(start), endAt: parseTime(end) });

  it('has 7 days that end with today', () => {
    const { days } = getInsight([]);
    expect([days.length, days.at(-1).date]).toEqual([7, TODAY]);
  });

  it('splits a day into night sleep and naps', () => {
    const entries = [...repeatSleeps(STEADY_DAY), createSleep('09:00-10:00')];
    expect(getInsight(entries).days.at(-1)).toEqual({
      date: TODAY,
      nightRanges: [createRange('00:00', '06:00')],
      napRanges: [createRange('09:00', '10:00')],
    });
  });

  it('keeps the rest of a night after a brief waking at 07:00', () => {
    const entries = [createSleep('21:00-07:00', 1), createSleep('07:10-08:00')];
    expect(getInsight(entries).days.at(-1).napRanges).toEqual([]);
  });

  it('shows a sleep that just began at bedtime as night sleep', () => {
    const entries = [...repeatSleeps(STEADY_DAY), createSleep('20:00')];
    const { days } = getInsight(entries, 6, parseTime('20:30'));
    expect(days.at(-1).nightRanges).toContainEqual(createRange('20:00', '20:30'));
  });
});
