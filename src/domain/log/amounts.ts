import { MINUTE_MS } from '../time/durations';
import {
  HEIGHT_CM_RANGE,
  MAX_ENTRY_DURATION_MS,
  MILK_ML_RANGE,
  TEMPERATURE_C_RANGE,
  WEIGHT_KG_RANGE,
} from './schemas';

export const MILK_PRESETS_ML = [20, 40, 60, 80, 100, 120, 140, 160, 180, 200, 220, 240];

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

/** Reads up to two decimals after a point or a comma. NaN for anything else. */
function parseDecimal(text: string): number {
  const pointText = text.replace(/[,、。]/, '.');
  return /^\d+(\.\d{0,2})?$/.test(pointText) ? Number(pointText) : NaN;
}

/** Reads `37.5℃`, `37,5`, `375` and `37度5分`. Null outside `TEMPERATURE_C_RANGE`. */
export function parseTemperatureC(text: string): number | null {
  const numberText = normalizeAmountText(text)
    .replace(/(°c?|c|度)$/, '')
    .replace(/^(\d\d)度?(\d)分?$/, '$1.$2');
  return keepWithin(parseDecimal(numberText), TEMPERATURE_C_RANGE);
}

/** At least one decimal, as a thermometer shows it. */
export function formatTemperatureC(temperatureC: number): string {
  return Number.isInteger(temperatureC) ? temperatureC.toFixed(1) : String(temperatureC);
}

/** Centimeters with a decimal point or comma. Null outside `HEIGHT_CM_RANGE`. */
export function parseHeightCm(text: string): number | null {
  const numberText = normalizeAmountText(text).replace(/(cm|センチ)$/, '');
  return keepWithin(parseDecimal(numberText), HEIGHT_CM_RANGE);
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
  const numberText = normalizeAmountText(text).replace(/(ml|cc|ミリ)$/, '');
  return keepWithin(parseWholeNumber(numberText), MILK_ML_RANGE);
}

/** Whole minutes. Blank text is 0. Null above `maxMinutes`. */
export function parseMinutes(
  text: string,
  maxMinutes = MAX_ENTRY_DURATION_MS / MINUTE_MS,
): number | null {
  const numberText = normalizeAmountText(text).replace(/(min|m|分)$/, '');
  return keepWithin(parseWholeNumber(numberText || '0'), { min: 0, max: maxMinutes });
}

/** A whole number of diapers. Null above `maxCount`. */
export function parsePieceCount(text: string, maxCount: number): number | null {
  const numberText = normalizeAmountText(text).replace(/(pcs|枚|個)$/, '');
  return keepWithin(parseWholeNumber(numberText), { min: 0, max: maxCount });
}
