import { getPlayableUrl } from '@/domain/content/player';
import { isInPublicationPeriod } from '@/domain/content/publication';
import { getTimeOfDay, selectDailyItem } from '@/domain/content/rotation';
import { type Audience, getChildAudience, matchesAnyAudience } from '@/domain/content/targeting';

const UNTARGETED = {
  minAgeMonths: null,
  maxAgeMonths: null,
  minPregnancyWeeks: null,
  maxPregnancyWeeks: null,
};

const createRange = (min: number, max: number) =>
  Array.from({ length: max - min + 1 }, (_, index) => min + index);

const EVERY_AUDIENCE: Audience[] = [
  ...createRange(0, 44).map((count) => ({ unit: 'weeks' as const, count })),
  ...createRange(0, 36).map((count) => ({ unit: 'months' as const, count })),
];

function listMatchingAges(bounds: Partial<Record<keyof typeof UNTARGETED, number>>) {
  const audiences = EVERY_AUDIENCE.filter((audience) =>
    matchesAnyAudience({ ...UNTARGETED, ...bounds }, [audience]),
  );
  const listCounts = (unit: Audience['unit']) =>
    audiences.filter((audience) => audience.unit === unit).map(({ count }) => count);
  return { weeks: listCounts('weeks'), months: listCounts('months') };
}

describe('targeting', () => {
  it.each([
    [0, 0],
    [0, 2],
    [3, 5],
    [6, 8],
    [9, 11],
    [12, 17],
    [18, 23],
  ])('matches exactly months %i to %i', (minAgeMonths, maxAgeMonths) => {
    expect(listMatchingAges({ minAgeMonths, maxAgeMonths })).toEqual({
      weeks: [],
      months: createRange(minAgeMonths, maxAgeMonths),
    });
  });

  it.each([
    [0, 15],
    [16, 27],
    [28, 42],
  ])('matches exactly weeks %i to %i', (minPregnancyWeeks, maxPregnancyWeeks) => {
    expect(listMatchingAges({ minPregnancyWeeks, maxPregnancyWeeks })).toEqual({
      weeks: createRange(minPregnancyWeeks, maxPregnancyWeeks),
      months: [],
    });
  });

  it('leaves a missing maximum open', () => {
    expect(listMatchingAges({ minAgeMonths: 24 })).toEqual({
      weeks: [],
      months: createRange(24, 36),
    });
  });

  it('does not extend a missing minimum month into pregnancy', () => {
    expect(listMatchingAges({ maxAgeMonths: 2 })).toEqual({ weeks: [], months: [0, 1, 2] });
  });

  it('matches both ranges of an item that spans the birth', () => {
    expect(listMatchingAges({ minPregnancyWeeks: 42, maxAgeMonths: 1 })).toEqual({
      weeks: [42, 43, 44],
      months: [0, 1],
    });
  });

  it('matches every age without bounds', () => {
    expect(listMatchingAges({})).toEqual({ weeks: createRange(0, 44), months: createRange(0, 36) });
  });

  it('matches when only one of two siblings is in range', () => {
    const siblings: Audience[] = [
      { unit: 'months', count: 30 },
      { unit: 'weeks', count: 20 },
    ];

    expect(matchesAnyAudience({ ...UNTARGETED, minPregnancyWeeks: 16 }, siblings)).toBe(true);
  });

  it('matches no targeted item without an audience', () => {
    expect(matchesAnyAudience({ ...UNTARGETED, minAgeMonths: 0 }, [])).toBe(false);
  });
});

describe('getChildAudience', () => {
  it.each([
    ['2026-08-31', 0],
    ['2026-11-29', 2],
    ['2026-11-30', 3],
    ['2027-02-27', 5],
    ['2027-02-28', 6],
    ['2028-08-30', 23],
    ['2028-08-31', 24],
  ])('on %s, a child born on 2026-08-31 is %i months old', (today, count) => {
    const child = { birthDate: '2026-08-31', dueDate: '2026-09-10' };

    expect(getChildAudience(child, today)).toEqual({ unit: 'months', count });
  });

  it.each([
    ['2027-01-25', 27],
    ['2027-01-26', 28],
    ['2027-04-19', 39],
    ['2027-04-20', 40],
    ['2027-04-27', 41],
  ])('on %s, a pregnancy due on 2027-04-20 is in week %i', (today, count) => {
    const child = { birthDate: null, dueDate: '2027-04-20' };

    expect(getChildAudience(child, today)).toEqual({ unit: 'weeks', count });
  });
});

it.each([
  [99, false],
  [100, true],
  [199, true],
  [200, false],
])('at now=%i, the period from 100 to 200 gives %s', (now, expected) => {
  expect(isInPublicationPeriod({ publishedAt: 100, expiresAt: 200 }, now)).toBe(expected);
});

describe('rotation', () => {
  it.each([
    [4, 'night'],
    [5, 'morning'],
    [10, 'morning'],
    [11, 'daytime'],
    [16, 'daytime'],
    [17, 'evening'],
    [20, 'evening'],
    [21, 'night'],
  ])('hour %i is %s', (hour, expected) => {
    expect(getTimeOfDay(hour)).toBe(expected);
  });

  it('selects each item once on consecutive days', () => {
    const dates = ['2026-12-31', '2027-01-01', '2027-01-02'];

    expect(dates.map((date) => selectDailyItem([1, 2, 3], date)).sort()).toEqual([1, 2, 3]);
  });

  it('selects nothing from an empty list', () => {
    expect(selectDailyItem([], '2027-01-10')).toBeUndefined();
  });
});

describe('getPlayableUrl', () => {
  const allowedOrigins = ['http://localhost:8081'];

  it.each(['https://media.example/a.mp4', 'http://localhost:8081/a.mp4'])('allows %s', (url) => {
    expect(getPlayableUrl(url, allowedOrigins)).toBe(url);
  });

  it.each([
    null,
    '/a.mp4',
    'http://media.example/a.mp4',
    'http://localhost:8082/a.mp4',
    'http://localhost:8081@media.example/a.mp4',
    'https://name:password@media.example/a.mp4',
    'blob:http://localhost:8081/a',
    ' JavaScript:alert(1)//https://',
    'data:text/html,<script>alert(1)</script>',
    'file:///a.mp4',
  ])('refuses %s', (url) => {
    expect(getPlayableUrl(url, allowedOrigins)).toBeNull();
  });
});
