import fc from 'fast-check';

import { createAgeAxis, createValueAxis } from '@/domain/growth/axes';
import { listMeasurements } from '@/domain/growth/measurements';
import { listSizeBands } from '@/domain/growth/sizeBands';

import { PRODUCTS } from '../../dev/seed/products';
import { createEntry, parseTime } from '../support/sleepLog';

const BIRTH_DATE = '2027-01-01';

function listWeights(...weights) {
  const entries = weights.map(([daysAgo, weightKg]) =>
    createEntry({ type: 'weight', startAt: parseTime('10:00', daysAgo), weightKg }),
  );
  return listMeasurements(entries, 'weight', BIRTH_DATE);
}

describe('measurements', () => {
  it('are ordered by age', () => {
    expect(listWeights([0, 3.6], [19, 3.1]).map(({ ageDays }) => ageDays)).toEqual([0, 19]);
  });

  it('give the change since the previous one', () => {
    expect(listWeights([10, 3.3], [0, 3.6])[1]?.change).toEqual({
      amount: 0.3,
      sinceDate: '2027-01-10',
      amountPerDay: 0.03,
    });
  });

  it('give no daily rate over a few days', () => {
    expect(listWeights([2, 3.3], [0, 3.6])[1]?.change?.amountPerDay).toBeNull();
  });
});

describe('axes', () => {
  it.each([
    ['weeks', [0]],
    ['months', [0, 1120]],
    ['years', [0, 2500]],
  ])('count in %s for ages of %j days', (unit, agesDays) => {
    expect(createAgeAxis(agesDays).unit).toBe(unit);
  });

  it('start near the first measurement of an older child', () => {
    expect(createAgeAxis([1100, 1120]).ticks).toEqual([35, 36, 37, 38, 39]);
  });

  it('cover any ages with a few ticks', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(12 * 366), { minLength: 1 }), (agesDays) => {
        const { min, max, ticks, daysPerUnit } = createAgeAxis(agesDays);
        const isCovered = agesDays.every(
          (days) => days / daysPerUnit >= min && days / daysPerUnit <= max,
        );
        return isCovered && ticks.length >= 5 && ticks.length <= 8;
      }),
      { seed: 1 },
    );
  });

  it('cover any weights with a few ticks', () => {
    const weightKg = fc.integer({ min: 300, max: 40_000 }).map((grams) => grams / 1000);
    fc.assert(
      fc.property(fc.array(weightKg, { minLength: 1 }), (weightsKg) => {
        const { min, max, ticks } = createValueAxis(weightsKg, 'weight');
        const isCovered = weightsKg.every((value) => value > min && value < max);
        return isCovered && ticks.length >= 5 && ticks.length <= 8;
      }),
      { seed: 1 },
    );
  });
});

describe('size bands', () => {
  const listBands = (min, max, products = PRODUCTS) =>
    listSizeBands(products, { min, max, ticks: [] });

  it('are only those that reach into the axis', () => {
    expect(listBands(2, 6).map(({ size }) => size)).toEqual(['NB', 'S']);
  });

  it('span all product lines of a size', () => {
    expect(listBands(8, 9)).toMatchObject([{ size: 'M', minKg: 6, maxKg: 12 }]);
  });

  it('put overlapping sizes in different columns', () => {
    expect(listBands(0, 25).map(({ columnIndex }) => columnIndex)).toEqual([0, 1, 0, 1, 0]);
  });

  it('ignore a withdrawn product', () => {
    const products = PRODUCTS.map((product) => ({
      ...product,
      isWithdrawn: product.id === 'pants-m',
    }));

    expect(listBands(8, 9, products)).toMatchObject([{ size: 'M', maxKg: 11 }]);
  });
});
