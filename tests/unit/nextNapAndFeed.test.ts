import { predictNextFeed, predictNextNap } from '@/domain';
import { isPredictionIrregular } from '@/domain/sleep/history';

import { createDays, createFeed, createSleep, parseTime, repeatSleeps } from '../support/sleepLog';

describe('predictNextNap', () => {
  const week = repeatSleeps(['08:00-09:00', '13:00-15:00', '20:00-06:00']);

  it('adds the usual wake window to the last waking', () => {
    const entries = [...week, createSleep('08:00-09:20')];
    expect(predictNextNap(entries, parseTime('09:21')).expectedAt).toBe(parseTime('13:20'));
  });

  it('uses the wake window of that time of day', () => {
    expect(predictNextNap(week, parseTime('06:01')).expectedAt).toBe(parseTime('08:00'));
  });

  it('prefers recent days', () => {
    const entries = createDays(10, (daysAgo) => [
      createSleep(daysAgo <= 4 ? '09:00-16:00' : '08:00-16:00', daysAgo),
      createSleep('20:00-06:00', daysAgo),
    ]);
    expect(predictNextNap(entries, parseTime('06:01')).expectedAt).toBe(parseTime('09:00'));
  });

  it('is null while asleep', () => {
    expect(predictNextNap([...week, createSleep('07:50')], parseTime('07:50'))).toBeNull();
  });

  it('is null when the next sleep is bedtime', () => {
    const entries = [...week, createSleep('13:00-15:00')];
    expect(predictNextNap(entries, parseTime('15:01'))).toBeNull();
  });

  it('is null after a waking at night', () => {
    const entries = [...week, createSleep('20:00-23:00')];
    expect(predictNextNap(entries, parseTime('23:01'))).toBeNull();
  });

  it('is null once the usual range has passed', () => {
    expect(predictNextNap(week, parseTime('08:30'))).toBeNull();
  });

  it('is null with 2 comparable wake windows', () => {
    const entries = repeatSleeps(['08:00-16:00', '20:00-06:00'], 3);
    expect(predictNextNap(entries, parseTime('06:01'))).toBeNull();
  });
});

describe('predictNextFeed', () => {
  const repeatFeeds = (times) =>
    createDays(7, (daysAgo) => times.map((time) => createFeed(time, daysAgo)));
  const week = repeatFeeds(['06:00', '09:00', '12:00', '15:00', '20:00']);

  it('gives the next feed of a regular day', () => {
    const entries = [...week, createFeed('09:00')];
    expect(predictNextFeed(entries, parseTime('09:01')).expectedAt).toBe(parseTime('12:00'));
  });

  it('moves the next feed by half of the delay of a late feed', () => {
    const entries = [...week, createFeed('09:40')];
    expect(predictNextFeed(entries, parseTime('09:41')).expectedAt).toBe(parseTime('12:20'));
  });

  it('expects the long interval of the night', () => {
    const entries = [...week, createFeed('20:00')];
    expect(predictNextFeed(entries, parseTime('20:01')).expectedAt).toBe(parseTime('06:00', -1));
  });

  it('takes a bottle within 30 minutes of the end of a breastfeed as the same feed', () => {
    const createFeeds = (daysAgo) => [
      createFeed('09:00', daysAgo, 20),
      createFeed('09:45', daysAgo),
    ];
    const entries = [...createDays(7, createFeeds), ...repeatFeeds(['13:00']), createFeed('09:45')];
    expect(predictNextFeed(entries, parseTime('09:46')).earliestAt).toBe(parseTime('13:00'));
  });

  it('is null when every interval spans an unlogged time', () => {
    const entries = [...repeatFeeds(['09:00']), createFeed('09:00')];
    expect(predictNextFeed(entries, parseTime('09:01'))).toBeNull();
  });

  it('is null once the usual range has passed', () => {
    expect(predictNextFeed([...week, createFeed('09:00')], parseTime('13:00'))).toBeNull();
  });

  it('is null without feeds', () => {
    expect(predictNextFeed([], parseTime('09:00'))).toBeNull();
  });
});

describe('isPredictionIrregular', () => {
  it.each([
    ['13:00', false],
    ['13:01', true],
  ])('for a range from 12:00 to %s is %s', (latest, isIrregular) => {
    const prediction = {
      earliestAt: parseTime('12:00'),
      expectedAt: parseTime('12:30'),
      latestAt: parseTime(latest),
    };
    expect(isPredictionIrregular(prediction)).toBe(isIrregular);
  });
});
