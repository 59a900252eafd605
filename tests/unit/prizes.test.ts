import {
  findNextPrize,
  getMissingPoints,
  getStockStatus,
  isPrizeActive,
} from '@/domain/rewards/prizes';
import { prizeSchema } from '@/domain/rewards/schemas';

function createPrize(cost: number, stock = 10) {
  const period = { activeFrom: '2027-01-10', activeTo: '2027-01-20' };
  return prizeSchema.parse({ id: `p${cost}`, title: 'Bib', imageUrl: '', cost, stock, ...period });
}

it.each([
  ['2027-01-09', false],
  ['2027-01-10', true],
  ['2027-01-20', true],
  ['2027-01-21', false],
])('a prize from 01-10 through 01-20 has, on %s, isPrizeActive=%s', (today, expected) => {
  expect(isPrizeActive(createPrize(80), today)).toBe(expected);
});

it.each([
  [0, 'out'],
  [1, 'low'],
  [5, 'low'],
  [6, 'inStock'],
])('stock=%i has the status %s', (stock, expected) => {
  expect(getStockStatus({ stock })).toBe(expected);
});

it.each([
  [50, 30],
  [80, 0],
  [100, 0],
])('a balance of %i lacks %i points for a cost of 80', (pointBalance, expected) => {
  expect(getMissingPoints({ cost: 80 }, pointBalance)).toBe(expected);
});

describe('findNextPrize', () => {
  const prizes = [createPrize(200), createPrize(50), createPrize(60, 0), createPrize(80)];

  it('finds the cheapest prize in stock above the balance', () => {
    expect(findNextPrize(prizes, 50)?.cost).toBe(80);
  });

  it('is null when the balance covers every prize', () => {
    expect(findNextPrize(prizes, 200)).toBeNull();
  });
});
