import { isMessageAllowed, isQuietTime, parseAppPath } from '@/domain/notifications/delivery';
import { addReadIds, buildInbox } from '@/domain/notifications/inbox';
import {
  planBedtimeReminders,
  planDiaperReminders,
  planExpiryReminders,
} from '@/domain/notifications/reminders';
import { addCalendarDays } from '@/domain/time/calendar';

import { createNights, createSleep, parseTime, TODAY } from '../support/sleepLog';

const NOON = parseTime('12:00');
const parseFutureTime = (time: string, dayCount: number) => parseTime(time, -dayCount);

describe('delivery', () => {
  const ALL_ON = { campaigns: true, chat: true, reminders: true };
  const ALL_OFF = { campaigns: false, chat: false, reminders: false };

  it.each([
    ['07:59', false],
    ['08:00', true],
    ['20:59', true],
    ['21:00', false],
  ])('at %s, a campaign is allowed: %s', (time, expected) => {
    const message = { category: 'campaign', path: null } as const;
    expect(isMessageAllowed(message, ALL_ON, parseTime(time))).toBe(expected);
  });

  it.each([
    { category: 'order', path: '/orders' },
    { category: 'reminder', path: '/points' },
  ] as const)('allows $category for $path with every toggle off', (message) => {
    expect(isMessageAllowed(message, ALL_OFF, NOON)).toBe(true);
  });

  it.each(['/', '/points', '/orders/a1-B_2'])('accepts the path %s', (path) => {
    expect(parseAppPath(path)).toBe(path);
  });

  it.each(['', 'points', 'https://example.com', '//example.com', '/\\example.com', '/a/../b'])(
    'rejects the path "%s"',
    (path) => {
      expect(parseAppPath(path)).toBeNull();
    },
  );
});

describe('reminder planning', () => {
  const WEEK = createNights(Array(7).fill('20:00'));

  it('reminds 30 days, 7 days and 1 day before points expire', () => {
    expect(planExpiryReminders(addCalendarDays(TODAY, 40), NOON)).toEqual(
      [10, 33, 39].map((dayCount) => parseFutureTime('10:00', dayCount)),
    );
  });

  it('omits a reminder whose time has passed', () => {
    expect(planDiaperReminders(addCalendarDays(TODAY, 3), NOON)).toEqual([
      parseFutureTime('10:00', 2),
    ]);
  });

  it('plans no expiry or diaper reminder in the quiet time', () => {
    const [date, now] = [addCalendarDays(TODAY, 31), parseTime('23:00')];
    const dueTimes = [...planExpiryReminders(date, now), ...planDiaperReminders(date, now)];
    expect(dueTimes.map(isQuietTime)).toEqual([false, false, false, false, false]);
  });

  it('reminds 30 minutes before the usual bedtime on 3 evenings', () => {
    expect(planBedtimeReminders(WEEK, NOON)).toEqual(
      [0, 1, 2].map((dayCount) => parseFutureTime('19:30', dayCount)),
    );
  });

  it('omits tonight once the night sleep has begun', () => {
    const [firstDueAt] = planBedtimeReminders([...WEEK, createSleep('19:10')], parseTime('19:15'));
    expect(firstDueAt).toBe(parseFutureTime('19:30', 1));
  });

  it('reminds before midnight for a bedtime just after it', () => {
    const [firstDueAt] = planBedtimeReminders(createNights(Array(7).fill('00:10')), NOON);
    expect(firstDueAt).toBe(parseTime('23:40'));
  });

  it('plans no bedtime reminder from a single night', () => {
    expect(planBedtimeReminders(createNights(['20:00']), NOON)).toEqual([]);
  });
});

describe('inbox', () => {
  const ORDER = {
    id: 'o1',
    state: 'shipped',
    updatedAt: NOON,
    prizeTitle: 'Bib',
    prizeTitleJa: null,
  } as const;

  function listItemIds(sources: Partial<Parameters<typeof buildInbox>[0]>) {
    const items = buildInbox({ campaigns: [], orders: [], expiry: null, ...sources }, TODAY);
    return items.map(({ id }) => id);
  }

  it('lists the newest item first', () => {
    const campaigns = [{ id: 'c1', title: 'Sale', summary: '', publishedAt: NOON - 1 }];
    expect(listItemIds({ campaigns, orders: [ORDER] })).toEqual([
      'order/o1/shipped',
      'campaign/c1',
    ]);
  });

  it('omits an order that is only placed', () => {
    expect(listItemIds({ orders: [{ ...ORDER, state: 'placed' }] })).toEqual([]);
  });

  it('omits an order update older than 60 days', () => {
    expect(listItemIds({ orders: [{ ...ORDER, updatedAt: parseTime('12:00', 61) }] })).toEqual([]);
  });

  it('gives an order a new ID when its state changes', () => {
    const deliveredIds = listItemIds({ orders: [{ ...ORDER, state: 'delivered' }] });
    expect(deliveredIds).not.toEqual(listItemIds({ orders: [ORDER] }));
  });

  it.each([
    [31, 0],
    [30, 1],
    [0, 1],
  ])('for points that expire in %i days, lists %i items', (dayCount, expectedCount) => {
    const expiry = { expiresOn: addCalendarDays(TODAY, dayCount), points: 20 };
    expect(listItemIds({ expiry })).toHaveLength(expectedCount);
  });

  it('drops the oldest read ID beyond 200', () => {
    const readIds = Array.from({ length: 200 }, (_, index) => String(index));
    expect(addReadIds(readIds, ['new'])).toEqual(['new', ...readIds.slice(0, 199)]);
  });
});
