import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import {
  correctFeed,
  findLastFeed,
  getSideSeconds,
  isLongFeed,
  measureFeed,
  mergeTimerStates,
  startTimer,
  toggleTimerSide,
} from '@/domain/timer/feedingTimer';
import { feedCorrectionSchema } from '@/domain/timer/schemas';

function parseTime(time: string): number {
  return Date.parse(`2027-01-10T${time}+09:00`);
}

const START_AT = parseTime('10:00:00');
const leftTimer = startTimer('entry-1', 'L', START_AT);
const pausedTimer = toggleTimerSide(leftTimer, 'L', parseTime('10:05:00'));

describe('measureFeed', () => {
  it('gives 420 and 330 seconds for Left 10:00:00, Right 10:07:00 and Finish 10:12:30', () => {
    const timer = toggleTimerSide(leftTimer, 'R', parseTime('10:07:00'));

    expect(measureFeed(timer, parseTime('10:12:30'))).toEqual({
      entryId: 'entry-1',
      startAt: START_AT,
      endAt: parseTime('10:12:30'),
      leftSec: 420,
      rightSec: 330,
      lastSide: 'R',
    });
  });

  it('ends a paused feed at the pause', () => {
    expect(measureFeed(pausedTimer, parseTime('11:00:00'))).toMatchObject({
      endAt: parseTime('10:05:00'),
      leftSec: 300,
    });
  });

  it('excludes a pause from a resumed side', () => {
    const timer = toggleTimerSide(pausedTimer, 'L', parseTime('10:20:00'));

    expect(measureFeed(timer, parseTime('10:21:00')).leftSec).toBe(360);
  });

  it('limits endAt to 24 hours after startAt', () => {
    expect(measureFeed(leftTimer, START_AT + 30 * HOUR_MS).endAt).toBe(START_AT + 24 * HOUR_MS);
  });

  it('limits a side to 24 hours', () => {
    expect(measureFeed(leftTimer, START_AT + 30 * HOUR_MS).leftSec).toBe(24 * 60 * 60);
  });

  it('keeps endAt at startAt after the clock is set back', () => {
    expect(measureFeed(leftTimer, START_AT - HOUR_MS).endAt).toBe(START_AT);
  });
});

describe('getSideSeconds', () => {
  it('is not negative after the clock is set back', () => {
    expect(getSideSeconds(leftTimer, 'L', START_AT - HOUR_MS)).toBe(0);
  });
});

describe('isLongFeed', () => {
  it.each([
    ['11:30:00', false],
    ['11:30:01', true],
  ])('from 10:00:00 to %s is %s', (time, expected) => {
    expect(isLongFeed(measureFeed(leftTimer, parseTime(time)))).toBe(expected);
  });
});

describe('correctFeed', () => {
  const longFeed = measureFeed(leftTimer, parseTime('14:00:00'));

  it('ends the feed after the corrected minutes', () => {
    expect(correctFeed(longFeed, { leftMinutes: 10, rightMinutes: 5 })).toMatchObject({
      endAt: START_AT + 15 * MINUTE_MS,
      leftSec: 600,
      rightSec: 300,
    });
  });

  it('changes lastSide when that side is corrected to 0', () => {
    expect(correctFeed(longFeed, { leftMinutes: 0, rightMinutes: 5 }).lastSide).toBe('R');
  });
});

describe('feedCorrectionSchema', () => {
  it('accepts full-width digits and an empty side', () => {
    expect(feedCorrectionSchema.parse({ leftMinutes: '１５', rightMinutes: '' })).toEqual({
      leftMinutes: 15,
      rightMinutes: 0,
    });
  });

  it('accepts a unit', () => {
    const correction = feedCorrectionSchema.parse({ leftMinutes: '15分', rightMinutes: '5 min' });

    expect(correction).toEqual({ leftMinutes: 15, rightMinutes: 5 });
  });

  it.each([
    ['1.5', '0', 'feedMinutesInvalid'],
    ['10-15', '0', 'feedMinutesInvalid'],
    ['1800', '0', 'feedMinutesRange'],
    ['0', '0', 'feedMinutesRange'],
    ['1000', '441', 'feedMinutesRange'],
  ])('rejects %s and %s minutes with %s', (leftMinutes, rightMinutes, expected) => {
    const { error } = feedCorrectionSchema.safeParse({ leftMinutes, rightMinutes });

    expect(error?.issues[0]?.message).toBe(expected);
  });
});

describe('findLastFeed', () => {
  it('selects the latest end among the records with a side', () => {
    const lastFeed = findLastFeed([
      { startAt: 100, endAt: 400, lastSide: 'L' },
      { startAt: 200, endAt: 300, lastSide: 'R' },
      { startAt: 500, endAt: null, lastSide: null },
    ]);

    expect(lastFeed).toEqual({ side: 'L', endAt: 400 });
  });
});

describe('mergeTimerStates', () => {
  it('adds no duplicate feed when repeated', () => {
    const guestState = { timers: {}, guestFeeds: [measureFeed(pausedTimer, START_AT)] };
    const memberState = mergeTimerStates({ timers: {}, guestFeeds: [] }, guestState);

    expect(mergeTimerStates(memberState, guestState).guestFeeds).toHaveLength(1);
  });
});
