import type { MeasureType } from './measurements';

const DAYS_PER_UNIT = { weeks: 7, months: 365.25 / 12, years: 365.25 };
const MAX_AGE_DAYS_IN_WEEKS = 12 * 7;
const MAX_SPAN_DAYS_IN_MONTHS = 4 * 365;
const AGE_STEPS = [1, 2, 3, 6, 12];
const VALUE_STEPS = { weight: [0.5, 1, 2, 5, 10], height: [2, 5, 10, 20, 50] };
const STEP_COUNT = { min: 4, max: 7 };

export interface Axis {
  min: number;
  max: number;
  ticks: number[];
}

export interface AgeAxis extends Axis {
  unit: keyof typeof DAYS_PER_UNIT;
  daysPerUnit: number;
}

/** Covers `low` to `high` with the smallest of `steps` that fits, and never goes below 0. */
function createAxis(low: number, high: number, steps: number[]): Axis {
  const countSteps = (step: number) => Math.ceil(high / step) - Math.floor(low / step);
  const step = steps.find((size) => countSteps(size) <= STEP_COUNT.max) ?? Math.max(...steps);
  const stepCount = Math.max(STEP_COUNT.min, countSteps(step));
  const stepsBelow = Math.floor((stepCount - countSteps(step)) / 2);
  const min = Math.max(0, Math.floor(low / step) - stepsBelow) * step;
  return {
    min,
    max: min + stepCount * step,
    ticks: Array.from({ length: stepCount + 1 }, (_, index) => min + index * step),
  };
}

/** `agesDays` is not empty. */
export function createAgeAxis(agesDays: number[]): AgeAxis {
  const firstDays = Math.min(...agesDays);
  const lastDays = Math.max(...agesDays);
  const longUnit = lastDays - firstDays > MAX_SPAN_DAYS_IN_MONTHS ? 'years' : 'months';
  const unit = lastDays <= MAX_AGE_DAYS_IN_WEEKS ? 'weeks' : longUnit;
  const daysPerUnit = DAYS_PER_UNIT[unit];
  return {
    unit,
    daysPerUnit,
    ...createAxis(firstDays / daysPerUnit, lastDays / daysPerUnit, AGE_STEPS),
  };
}

/** `values` is not empty. The margin keeps a point off the chart's edge. */
export function createValueAxis(values: number[], type: MeasureType): Axis {
  const steps = VALUE_STEPS[type];
  const margin = Math.min(...steps) / 4;
  return createAxis(Math.max(0, Math.min(...values) - margin), Math.max(...values) + margin, steps);
}

/** The position of `value` from 0 at the axis's start to 1 at its end, clamped. */
export function getAxisRatio({ min, max }: Axis, value: number): number {
  return Math.min(1, Math.max(0, (value - min) / (max - min)));
}
