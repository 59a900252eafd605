import type { LogEntry } from '@/domain/log/schemas';
import { getQuantile } from '@/domain/sleep/quantiles';
import type { Prediction } from '@/domain/sleep/types';
import { addCalendarDays, getLocalDate, getLocalDayStart } from '@/domain/time/calendar';
import { MINUTE_MS } from '@/domain/time/durations';

import type { CareLog } from './careLogs';
import type { BacktestCase } from './cases';

const WARM_UP_DAY_COUNT = 7;

export interface Backtest {
  name: string;
  listCases: (log: CareLog) => BacktestCase[];
  predict: (entries: LogEntry[], now: number) => Prediction | null;
}

export interface Score {
  errorMinutes: number;
  baselineErrorMinutes: number;
  isNull: boolean;
}

/** The log as it stood at `now`: no later entry, and no end that was still to come. */
export function getEntriesKnownAt(entries: LogEntry[], now: number): LogEntry[] {
  return entries
    .filter(({ startAt }) => startAt < now)
    .map((entry) =>
      entry.endAt !== null && entry.endAt > now ? { ...entry, endAt: null } : entry,
    );
}

/** Scores each case from the log's eighth day. A null prediction gets the baseline's error. */
export function scoreLog(log: CareLog, { listCases, predict }: Backtest): Score[] {
  const firstDate = getLocalDate(log.entries[0]?.startAt ?? 0);
  const scoringStartAt = getLocalDayStart(addCalendarDays(firstDate, WARM_UP_DAY_COUNT));
  return listCases(log)
    .filter(({ now }) => now >= scoringStartAt)
    .map(({ now, actualAt, baselineAt }) => {
      const prediction = predict(getEntriesKnownAt(log.entries, now), now);
      return {
        errorMinutes: Math.abs((prediction?.expectedAt ?? baselineAt) - actualAt) / MINUTE_MS,
        baselineErrorMinutes: Math.abs(baselineAt - actualAt) / MINUTE_MS,
        isNull: prediction === null,
      };
    });
}

function getMean(values: number[]): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

function formatErrors(errors: number[]): string {
  const median = getQuantile(
    errors.map((value) => ({ value, weight: 1 })),
    0.5,
  );
  return `${median.toFixed(1)} / ${getMean(errors).toFixed(1)}`;
}

/** The cells of a report row: case count, errors, baseline errors and null share. */
export function summarizeScores(scores: Score[]): string[] {
  if (scores.length === 0) return ['0', '-', '-', '-'];
  return [
    String(scores.length),
    formatErrors(scores.map(({ errorMinutes }) => errorMinutes)),
    formatErrors(scores.map(({ baselineErrorMinutes }) => baselineErrorMinutes)),
    `${(100 * getMean(scores.map(({ isNull }) => Number(isNull)))).toFixed(1)}%`,
  ];
}
