import type { Prediction } from './types';

export interface WeightedValue {
  value: number;
  weight: number;
}

export function sumWeights(samples: { weight: number }[]): number {
  return samples.reduce((total, { weight }) => total + weight, 0);
}

/**
 * The value with `fraction` of the weight below it, or the midpoint where that falls between two
 * values. `samples` must not be empty.
 */
export function getQuantile(samples: WeightedValue[], fraction: number): number {
  const sorted = [...samples].sort((first, second) => first.value - second.value);
  const targetWeight = sumWeights(sorted) * fraction;
  let cumulativeWeight = 0;
  for (const [index, { value, weight }] of sorted.entries()) {
    cumulativeWeight += weight;
    if (cumulativeWeight > targetWeight) return value;
    if (cumulativeWeight === targetWeight) return (value + (sorted[index + 1]?.value ?? value)) / 2;
  }
  throw new RangeError(`No quantile at fraction=${fraction} of sampleCount=${samples.length}`);
}

/** The median of `instants`, with their interquartile range. */
export function createPrediction(instants: WeightedValue[]): Prediction {
  return {
    expectedAt: getQuantile(instants, 0.5),
    earliestAt: getQuantile(instants, 0.25),
    latestAt: getQuantile(instants, 0.75),
  };
}
