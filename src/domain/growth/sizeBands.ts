import { isOfferedDiaper, listSizes } from '../diapers/sizing';
import type { Product } from '../points/schemas';
import type { Axis } from './axes';

export interface SizeBand {
  size: string;
  /** Among all of the catalog's sizes, so that a size keeps its color as the chart grows. */
  sizeIndex: number;
  minKg: number;
  maxKg: number;
  /** Bands that overlap have different columns. */
  columnIndex: number;
}

/** The sizes that reach into `axis`, smallest first. A size spans all of its product lines. */
export function listSizeBands(products: Product[], axis: Axis): SizeBand[] {
  const diapers = products.filter(isOfferedDiaper);
  const bands: SizeBand[] = [];
  for (const [sizeIndex, size] of listSizes(diapers).entries()) {
    const sizeProducts = diapers.filter((product) => product.size === size);
    const minKg = Math.min(...sizeProducts.map(({ minWeightKg }) => minWeightKg));
    const maxKg = Math.max(...sizeProducts.map(({ maxWeightKg }) => maxWeightKg));
    if (maxKg <= axis.min || minKg >= axis.max) continue;
    const usedIndexes = bands.filter((band) => band.maxKg > minKg).map((band) => band.columnIndex);
    let columnIndex = 0;
    while (usedIndexes.includes(columnIndex)) columnIndex += 1;
    bands.push({ size, sizeIndex, minKg, maxKg, columnIndex });
  }
  return bands;
}
