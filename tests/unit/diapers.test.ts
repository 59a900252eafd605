import fc from 'fast-check';

import { countDailyChanges, getDailyAverage } from '@/domain/diapers/history';
import { adjustmentFormSchema, type StockAnchor } from '@/domain/diapers/schemas';
import {
  isWeightOld,
  listSizes,
  predictSizeLimit,
  recommendProduct,
} from '@/domain/diapers/sizing';
import {
  countRemaining,
  createStockBasis,
  getDiaperStock,
  getRolloverInstant,
  getStockStartDate,
  isStockLow,
  listStockIntervals,
} from '@/domain/diapers/stock';
import { type LogEntry, logEntrySchema } from '@/domain/log/schemas';
import type { Product } from '@/domain/points/schemas';
import { addCalendarDays, getLocalDayStart } from '@/domain/time/calendar';
import { HOUR_MS } from '@/domain/time/durations';

import { PRODUCTS } from '../../dev/seed/products';

const TODAY = '2027-01-10';
const getInstant = (daysAgo: number, hour = 0) =>
  getLocalDayStart(addCalendarDays(TODAY, -daysAgo)) + hour * HOUR_MS;
const NOW = getInstant(0, 12);

function getProduct(productId: string): Product {
  const product = PRODUCTS.find(({ id }) => id === productId);
  if (!product) throw new Error(`PRODUCTS has no productId=${productId}`);
  return product;
}

function createPack(daysAgo: number, productId = 'pants-m') {
  return {
    id: `${productId}-${daysAgo}`,
    product: getProduct(productId),
    createdAt: getInstant(daysAgo),
  };
}

function createChanges(daysAgo: number, changeCount: number, fields: Partial<LogEntry> = {}) {
  return Array.from({ length: changeCount }, (_, index) =>
    logEntrySchema.parse({
      id: `${daysAgo}-${index}`,
      userId: 'member',
      childId: 'child',
      type: 'diaper',
      diaperKind: 'wet',
      startAt: getInstant(daysAgo, index + 1),
      updatedAt: NOW,
      deleted: false,
      ...fields,
    }),
  );
}

function getStock(
  packs: ReturnType<typeof createPack>[],
  entries: LogEntry[],
  anchor: StockAnchor | null = null,
) {
  const basis = createStockBasis(anchor, packs);
  return basis && getDiaperStock(basis, entries, TODAY);
}

describe('recommendProduct', () => {
  it.each([
    [0, null, null, 'tape-nb', 'age'],
    [3, null, null, 'tape-s', 'age'],
    [18, null, 'tape-m', 'pants-l', 'age'],
    [4, 6.8, null, 'tape-m', 'weight'],
    [4, 6.8, 'tape-s', 'tape-s', 'lastPack'],
    [4, 8, 'tape-s', 'tape-s', 'lastPack'],
    [4, 8.1, 'tape-s', 'tape-m', 'weight'],
    [2, 8.5, null, 'tape-m', 'weight'],
    [36, 25, 'pants-xl', 'pants-xl', 'nearest'],
    [0, 3, 'wipes', 'tape-nb', 'weight'],
  ])(
    'at ageMonths=%s, weightKg=%s and lastProductId=%s gives %s by %s',
    (ageMonths, weightKg, lastProductId, id, reason) => {
      expect(recommendProduct(PRODUCTS, { ageMonths, weightKg, lastProductId })).toMatchObject({
        product: { id },
        reason,
      });
    },
  );

  it('returns null for a catalog of goods', () => {
    const input = { ageMonths: 4, weightKg: 6.8, lastProductId: null };

    expect(recommendProduct([getProduct('wipes')], input)).toBeNull();
  });
});

it('lists each size once, smallest first', () => {
  expect(listSizes(PRODUCTS)).toEqual(['NB', 'S', 'M', 'L', 'XL']);
});

it.each([
  [29, false],
  [31, true],
])('a weight from %s days ago has isWeightOld=%s', (daysAgo, expected) => {
  expect(isWeightOld({ weightKg: 6, measuredAt: getInstant(daysAgo) }, NOW)).toBe(expected);
});

describe('predictSizeLimit', () => {
  function predictLimit(productId: string, weightsByDaysAgo: Record<number, number>) {
    const weights = Object.entries(weightsByDaysAgo)
      .map(([daysAgo, weightKg]) => ({ weightKg, measuredAt: getInstant(Number(daysAgo), 12) }))
      .reverse();
    return predictSizeLimit(PRODUCTS, getProduct(productId), weights, NOW);
  }

  it('extrapolates the gain to the limit', () => {
    expect(predictLimit('tape-s', { 14: 7.2, 0: 7.6 })).toEqual({ weekCount: 2, nextSize: 'M' });
  });

  it('takes the next size from another line after the largest one', () => {
    expect(predictLimit('tape-l', { 14: 13.7, 0: 13.9 })?.nextSize).toBe('XL');
  });

  it.each([
    ['a distant limit', 'tape-m', { 14: 6.5, 0: 6.8 }],
    ['one weight', 'tape-s', { 0: 7.9 }],
    ['weights a day apart', 'tape-s', { 1: 7.6, 0: 7.8 }],
    ['a falling weight', 'tape-s', { 14: 7.9, 0: 7.8 }],
    ['an old weight', 'tape-s', { 54: 7.2, 40: 7.6 }],
    ['the largest size', 'pants-xl', { 14: 21.5, 0: 21.9 }],
  ])('returns null for %s', (_, productId, weights) => {
    expect(predictLimit(productId, weights)).toBeNull();
  });
});

describe('getDiaperStock', () => {
  it('leaves 38, or 4 days, of a 62-piece pack after 24 changes at 8 a day', () => {
    const changes = [3, 2, 1].flatMap((daysAgo) => createChanges(daysAgo, 8));

    expect(getStock([createPack(3)], changes)).toEqual({
      remainingCount: 38,
      runOut: { dayCount: 4, date: '2027-01-14' },
    });
  });

  it('ignores changes before the first pack', () => {
    expect(getStock([createPack(1)], createChanges(2, 8))?.remainingCount).toBe(62);
  });

  it('stops at 0, so that a later pack counts in full', () => {
    const anchor = { remainingCount: 3, countedAt: getInstant(2) };

    expect(getStock([createPack(1)], createChanges(2, 8), anchor)?.remainingCount).toBe(62);
  });

  it('ignores packs and changes before an adjustment', () => {
    const anchor = { remainingCount: 20, countedAt: getInstant(1) };

    expect(getStock([createPack(3)], createChanges(2, 8), anchor)?.remainingCount).toBe(20);
  });

  it('subtracts the changes of every child', () => {
    const changes = [...createChanges(1, 5), ...createChanges(1, 6, { childId: 'twin' })];

    expect(getStock([createPack(1)], changes)?.remainingCount).toBe(51);
  });

  it('ignores deleted changes', () => {
    expect(getStock([createPack(1)], createChanges(1, 8, { deleted: true }))?.remainingCount).toBe(
      62,
    );
  });

  it('has no count for goods', () => {
    expect(getStock([createPack(1, 'wipes')], [])).toBeNull();
  });

  it('has no run-out date from today alone', () => {
    expect(getStock([createPack(0)], createChanges(0, 2))).toEqual({
      remainingCount: 60,
      runOut: null,
    });
  });

  it.each([
    [3, true],
    [4, false],
  ])('with %s days left has isStockLow=%s', (dayCount, expected) => {
    expect(isStockLow({ remainingCount: 30, runOut: { dayCount, date: TODAY } })).toBe(expected);
  });
});

describe('anchor rollover', () => {
  const createAnchor = (daysAgo: number) => ({
    remainingCount: 10,
    countedAt: getInstant(daysAgo),
  });

  it('keeps a recent anchor', () => {
    expect(getRolloverInstant(createAnchor(13), NOW)).toBeNull();
  });

  it('advances an old anchor to a week ago', () => {
    expect(getRolloverInstant(createAnchor(700), NOW)).toBe(getInstant(7, 12));
  });

  it('loads no entries for a cached anchor that is months old', () => {
    expect(getStockStartDate(createAnchor(90), TODAY)).toBeNull();
  });

  it('never changes the count', () => {
    const daysAgo = fc.integer({ min: 0, max: 40 });
    const property = fc.property(
      fc.array(daysAgo, { maxLength: 4 }),
      fc.array(daysAgo, { size: 'medium' }),
      daysAgo,
      (packDays, changeDays, rolloverDay) => {
        const packs = packDays.map((day) => createPack(day));
        const changes = changeDays.flatMap((day) => createChanges(day, 8));
        const anchor = createAnchor(41);
        const countedAt = getInstant(rolloverDay);
        const basis = { anchor, packs: createStockBasis(anchor, packs)?.packs ?? [] };
        const remainingCount = countRemaining(
          listStockIntervals(basis, countedAt).map(({ addedCount, startAt, endAt }) => ({
            addedCount,
            changeCount: changes.filter(
              (entry) => entry.startAt >= startAt && entry.startAt < endAt,
            ).length,
          })),
        );

        expect(getStock(packs, changes, { remainingCount, countedAt })).toEqual(
          getStock(packs, changes, anchor),
        );
      },
    );

    fc.assert(property, { seed: 4 });
  });
});

describe('daily changes', () => {
  it('counts each kind on its local day', () => {
    const changes = [...createChanges(1, 2), ...createChanges(1, 1, { diaperKind: 'both' })];

    expect(countDailyChanges(changes, TODAY, 2)).toEqual([
      { date: '2027-01-09', wet: 2, dirty: 0, both: 1, total: 3 },
      { date: TODAY, wet: 0, dirty: 0, both: 0, total: 0 },
    ]);
  });

  it('averages without today and unlogged days', () => {
    const changes = [...createChanges(4, 8), ...createChanges(1, 7), ...createChanges(0, 1)];

    expect(getDailyAverage(countDailyChanges(changes, TODAY, 7), TODAY)).toBe(7.5);
  });
});

describe('adjustmentFormSchema', () => {
  it('accepts full-width digits', () => {
    expect(adjustmentFormSchema.parse({ remainingCount: ' ４２' })).toEqual({ remainingCount: 42 });
  });

  it('accepts a thousands separator and a unit', () => {
    expect(adjustmentFormSchema.parse({ remainingCount: '1,200枚' })).toEqual({
      remainingCount: 1200,
    });
  });

  it.each(['', '-3', '4.5', '10000', 'many'])('rejects "%s"', (remainingCount) => {
    expect(adjustmentFormSchema.safeParse({ remainingCount }).success).toBe(false);
  });
});
