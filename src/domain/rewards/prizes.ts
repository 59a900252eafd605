import type { Prize } from './schemas';

const LOW_STOCK_MAX_COUNT = 5;

export type StockStatus = 'inStock' | 'low' | 'out';

export function isPrizeActive(
  prize: Pick<Prize, 'activeFrom' | 'activeTo'>,
  japanToday: string,
): boolean {
  return prize.activeFrom <= japanToday && japanToday <= prize.activeTo;
}

export function getStockStatus(prize: Pick<Prize, 'stock'>): StockStatus {
  if (prize.stock === 0) return 'out';
  return prize.stock <= LOW_STOCK_MAX_COUNT ? 'low' : 'inStock';
}

/** 0 when `pointBalance` covers the cost. */
export function getMissingPoints(prize: Pick<Prize, 'cost'>, pointBalance: number): number {
  return Math.max(0, prize.cost - pointBalance);
}

/** The cheapest prize in stock that costs more than `pointBalance`. */
export function findNextPrize(prizes: readonly Prize[], pointBalance: number): Prize | null {
  const [nextPrize] = prizes
    .filter((prize) => prize.stock > 0 && prize.cost > pointBalance)
    .sort((first, second) => first.cost - second.cost);
  return nextPrize ?? null;
}
