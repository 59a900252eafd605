import type { LogEntry } from '../log/schemas';
import type { Product } from '../points/schemas';
import { DAY_MS } from '../time/durations';

const WEIGHT_MAX_AGE_MS = 30 * DAY_MS;
/** Over a shorter span, scale noise exceeds growth. Over a longer one, growth has slowed. */
const TREND_SPAN_MS = { min: 6 * DAY_MS, max: 90 * DAY_MS };
const SIZE_LIMIT_NOTICE_MS = 28 * DAY_MS;
const WEEK_MS = 7 * DAY_MS;

export interface Weight {
  weightKg: number;
  measuredAt: number;
}

export interface Recommendation {
  product: Product;
  reason: 'lastPack' | 'weight' | 'nearest' | 'age';
}

export interface SizeLimit {
  /** Until the trend reaches the product's `maxWeightKg`; at least 1. */
  weekCount: number;
  nextSize: string;
}

interface SizingInput {
  ageMonths: number;
  weightKg: number | null;
  lastProductId: string | null;
}

/** Oldest first. */
export function listWeights(entries: LogEntry[]): Weight[] {
  return entries
    .flatMap(({ weightKg, startAt }) =>
      weightKg === null ? [] : { weightKg, measuredAt: startAt },
    )
    .sort((first, second) => first.measuredAt - second.measuredAt);
}

export function isWeightOld({ measuredAt }: Weight, now: number): boolean {
  return now - measuredAt > WEIGHT_MAX_AGE_MS;
}

export function isOfferedDiaper({ category, isWithdrawn }: Product): boolean {
  return category === 'diaper' && !isWithdrawn;
}

function sortDiapersByAge(products: Product[]): Product[] {
  return products
    .filter(isOfferedDiaper)
    .sort((first, second) => first.minAgeMonths - second.minAgeMonths);
}

/** 0 if the product fits. */
function getWeightDistanceKg({ minWeightKg, maxWeightKg }: Product, weightKg: number): number {
  return Math.max(0, minWeightKg - weightKg, weightKg - maxWeightKg);
}

/** The product with the highest `minAgeMonths` reached, or else the one with the lowest. */
function selectByAge(sortedProducts: Product[], ageMonths: number): Product | undefined {
  const reachedProducts = sortedProducts.filter(({ minAgeMonths }) => minAgeMonths <= ageMonths);
  return reachedProducts.at(-1) ?? sortedProducts[0];
}

/** Null if the catalog has no diaper. */
export function recommendProduct(
  products: Product[],
  { ageMonths, weightKg, lastProductId }: SizingInput,
): Recommendation | null {
  const diapers = sortDiapersByAge(products);
  if (weightKg === null) {
    const product = selectByAge(diapers, ageMonths);
    return product ? { product, reason: 'age' } : null;
  }

  const getDistanceKg = (product: Product) => getWeightDistanceKg(product, weightKg);
  const minDistanceKg = Math.min(...diapers.map(getDistanceKg));
  const candidates = diapers.filter((product) => getDistanceKg(product) === minDistanceKg);
  const isFitting = minDistanceKg === 0;
  const lastProduct = candidates.find(({ id }) => id === lastProductId);
  if (isFitting && lastProduct) return { product: lastProduct, reason: 'lastPack' };
  const product = selectByAge(candidates, ageMonths);
  return product ? { product, reason: isFitting ? 'weight' : 'nearest' } : null;
}

/** The catalog's distinct sizes, smallest first. */
export function listSizes(products: Product[]): string[] {
  const diapers = sortDiapersByAge(products).sort(
    (first, second) => first.minWeightKg - second.minWeightKg,
  );
  return [...new Set(diapers.map(({ size }) => size))];
}

/** Prefers the line of `product`. */
function findNextSize(products: Product[], product: Product): string | undefined {
  const largerProducts = sortDiapersByAge(products).filter(
    ({ size, maxWeightKg }) => size !== product.size && maxWeightKg > product.maxWeightKg,
  );
  return (largerProducts.find(({ line }) => line === product.line) ?? largerProducts[0])?.size;
}

/** Null unless recent `weights`, oldest first, reach the limit of `product` within 4 weeks. */
export function predictSizeLimit(
  products: Product[],
  product: Product,
  weights: Weight[],
  now: number,
): SizeLimit | null {
  const last = weights.at(-1);
  const nextSize = findNextSize(products, product);
  if (!last || !nextSize || isWeightOld(last, now)) return null;
  const first = weights.find(({ measuredAt }) => last.measuredAt - measuredAt <= TREND_SPAN_MS.max);
  if (!first || first.weightKg >= last.weightKg) return null;
  const spanMs = last.measuredAt - first.measuredAt;
  if (spanMs < TREND_SPAN_MS.min) return null;

  const gainKgPerMs = (last.weightKg - first.weightKg) / spanMs;
  const remainingMs = last.measuredAt + (product.maxWeightKg - last.weightKg) / gainKgPerMs - now;
  if (remainingMs > SIZE_LIMIT_NOTICE_MS) return null;
  return { weekCount: Math.max(1, Math.round(remainingMs / WEEK_MS)), nextSize };
}
