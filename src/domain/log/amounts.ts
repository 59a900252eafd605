import { MAX_ENTRY_DURATION_MS, MILK_ML_RANGE, WEIGHT_KG_RANGE } from './schemas';
import { MINUTE_MS } from '../time/durations';

const GRAMS_PER_KG = 1000;

function normalizeAmountText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

function keepWithin(value: number, range: { min: number; max: number }): number | null {
  return value >= range.min && value <= range.max ? value : null;
}

/** Reads `1200` or `1,200`. NaN for anything else. */
function parseWholeNumber(text: string): number {
  return /^(\d+|\d{1,3}(,\d{3})+)$/.test(text) ? Number(text.replace(/,/g, '')) : NaN;
}

/** Kilograms with a decimal point or comma, or grams. Null outside `WEIGHT_KG_RANGE`. */
export function parseWeightKg(text: string): number | null {
  const match = /^([\d.,、。]+)(kg|キロ|g|グラム)?$/.exec(normalizeAmountText(text));
  if (!match) return null;
  const [, numberText = '', unit] = match;
  const decimalValue = Number(numberText.replace(/[,、。]/, '.'));
  const isGrams = unit ? unit === 'g' || unit === 'グラム' : decimalValue > WEIGHT_KG_RANGE.max;
  const grams = isGrams ? parseWholeNumber(numberText) : Math.round(decimalValue * GRAMS_PER_KG);
  return keepWithin(grams / GRAMS_PER_KG, WEIGHT_KG_RANGE);
}

/** Whole milliliters. Null outside `MILK_ML_RANGE`. */
export function parseMilkMl(text: string): number | null {
  const numberText = normalizeAmountText(text).replace(/(ml|cc)$/, '');
  return keepWithin(parseWholeNumber(numberText), MILK_ML_RANGE);
}

/** Whole minutes, up to the longest entry. Blank text is 0. */
export function parseMinutes(text: string): number | null {
  const numberText = normalizeAmountText(text).replace(/(min|m|分)$/, '');
  const range = { min: 0, max: MAX_ENTRY_DURATION_MS / MINUTE_MS };
  return keepWithin(parseWholeNumber(numberText || '0'), range);
}
