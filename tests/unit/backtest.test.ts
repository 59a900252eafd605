import { MINUTE_MS } from '@/domain/time/durations';

import { parseEntries } from '../../dev/backtest/careLogs';
import { listBedtimeCases } from '../../dev/backtest/cases';
import { getEntriesKnownAt, scoreLog } from '../../dev/backtest/scoring';
import { createSleep, parseTime, repeatSleeps } from '../support/sleepLog';

describe('parseEntries', () => {
  it('reads an empty end as an open sleep', () => {
    expect(
      parseEntries('type,startAt,endAt\r\nsleep,2027-01-20T13:00:00,\r\n', 'a.csv'),
    ).toMatchObject([{ type: 'sleep', startAt: parseTime('13:00'), endAt: null }]);
  });

  it('names the file, row and cause of an invalid value', () => {
    expect(() => parseEntries('type,startAt,endAt\n\nsleep,noon,', 'a.csv')).toThrow(
      'a.csv, row 3: startAt="noon": expected a time',
    );
  });

  it('names a missing column', () => {
    expect(() => parseEntries('type,startAt\nsleep,2027-01-20T13:00:00', 'a.csv')).toThrow(
      'a.csv, row 1: missing columns endAt',
    );
  });
});

describe('getEntriesKnownAt', () => {
  it('hides a later entry', () => {
    expect(getEntriesKnownAt([createSleep('13:00-14:00')], parseTime('12:00'))).toEqual([]);
  });

  it('hides the end of a sleep in progress', () => {
    const entries = getEntriesKnownAt([createSleep('11:00-13:00')], parseTime('12:00'));
    expect(entries).toEqual([createSleep('11:00')]);
  });
});

describe('scoreLog', () => {
  const entries = repeatSleeps(['18:30-19:00', '20:00-06:00'], 9).sort(
    (first, second) => first.startAt - second.startAt,
  );
  const log = { id: 'a', birthDate: '2026-06-01', entries };
  const scoreBedtimes = (predict) => scoreLog(log, { listCases: listBedtimeCases, predict });

  it('starts on the eighth day', () => {
    expect(scoreBedtimes(() => null)).toHaveLength(2);
  });

  it('scores a null prediction as the baseline', () => {
    const [score] = scoreBedtimes(() => null);
    expect(score).toEqual({ errorMinutes: 90, baselineErrorMinutes: 90, isNull: true });
  });

  it('measures the absolute error in minutes', () => {
    const [score] = scoreBedtimes((_, noon) => ({ expectedAt: noon + 470 * MINUTE_MS }));
    expect(score.errorMinutes).toBe(10);
  });
});
