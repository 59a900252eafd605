import { predictBedtime } from '@/domain';

import { createNights, createSleep, parseTime, repeatSleeps } from '../support/sleepLog';

const NOON = parseTime('12:00');
const REGULAR_WEEK = createNights(['20:00', '20:30', '20:10', '20:15', '20:20', '20:05', '20:25']);

const getExpectedAt = (entries, now = NOON) => predictBedtime(entries, now)?.expectedAt;

describe('the start of night sleep', () => {
  it('is 20:00 after a nap from 18:30 to 19:00', () => {
    expect(getExpectedAt(repeatSleeps(['18:30-19:00', '20:00-06:00']))).toBe(parseTime('20:00'));
  });

  it('joins sleeps that are 30 minutes apart', () => {
    expect(getExpectedAt(repeatSleeps(['19:00-19:30', '20:00-06:00']))).toBe(parseTime('19:00'));
  });

  it('separates sleeps that are 31 minutes apart', () => {
    expect(getExpectedAt(repeatSleeps(['19:00-19:29', '20:00-06:00']))).toBe(parseTime('20:00'));
  });

  it('is a block of exactly 2 hours', () => {
    expect(getExpectedAt(repeatSleeps(['18:00-20:00', '22:00-06:00']))).toBe(parseTime('18:00'));
  });

  it('is not a long nap that began before 17:00', () => {
    expect(getExpectedAt(repeatSleeps(['16:30-19:00', '21:00-06:00']))).toBe(parseTime('21:00'));
  });

  it('is the first sleep after 17:00 when no block lasts 2 hours', () => {
    expect(getExpectedAt(repeatSleeps(['19:00-20:00', '22:00-23:30']))).toBe(parseTime('19:00'));
  });

  it('belongs to the evening before when it is after midnight', () => {
    expect(getExpectedAt(createNights(['00:30', '00:30', '00:30']))).toBe(parseTime('00:30', -1));
  });
});

describe('predictBedtime', () => {
  it('gives the median and the interquartile range', () => {
    expect(predictBedtime(REGULAR_WEEK, NOON)).toEqual({
      expectedAt: parseTime('20:15'),
      earliestAt: parseTime('20:05'),
      latestAt: parseTime('20:25'),
    });
  });

  it('takes the median across midnight', () => {
    const entries = createNights(['23:20', '23:40', '23:50', '00:10', '00:30']);
    expect(getExpectedAt(entries)).toBe(parseTime('23:50'));
  });

  it('takes the midpoint of an even number of nights', () => {
    const entries = createNights(['20:00', '20:10', '20:30', '21:00']);
    expect(getExpectedAt(entries)).toBe(parseTime('20:20'));
  });

  it('uses only the last 7 logged nights', () => {
    const entries = createNights([...Array(4).fill('20:00'), ...Array(8).fill('22:00')]);
    expect(getExpectedAt(entries)).toBe(parseTime('20:00'));
  });

  it('skips unlogged days', () => {
    const entries = [2, 8, 11].map((daysAgo) => createSleep('20:00-06:00', daysAgo));
    expect(getExpectedAt(entries)).toBe(parseTime('20:00'));
  });

  it('stays during an afternoon nap', () => {
    const entries = [...REGULAR_WEEK, createSleep('17:10')];
    expect(getExpectedAt(entries, parseTime('17:30'))).toBe(parseTime('20:15'));
  });

  it('is null with 2 nights', () => {
    expect(predictBedtime(createNights(['20:00', '20:00']), NOON)).toBeNull();
  });

  it('is null from the moment that the night sleep begins', () => {
    expect(predictBedtime([...REGULAR_WEEK, createSleep('19:45')], parseTime('19:45'))).toBeNull();
  });

  it('is null once the usual range has passed', () => {
    expect(predictBedtime(REGULAR_WEEK, parseTime('21:00'))).toBeNull();
  });

  it('is null when the log stopped weeks ago', () => {
    expect(predictBedtime(REGULAR_WEEK, parseTime('12:00', -20))).toBeNull();
  });
});
