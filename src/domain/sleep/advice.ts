import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getBedtimeNights, getUsualBedtime, projectBedtimes } from './bedtime';
import { isNapStart, type Night, type SleepHistory } from './nights';
import type { SleepAdvice } from './types';

const MAX_BEDTIME_SPREAD_MS = 90 * MINUTE_MS;
const LATE_NAP_MS = 2 * HOUR_MS;

/** The total sleep a day that is usual at an age. */
export function getSleepNormMs(ageMonths: number): number {
  if (ageMonths < 4) return 14 * HOUR_MS;
  return ageMonths <= 12 ? 12 * HOUR_MS : 11 * HOUR_MS;
}

function hasLateNap(night: Night, { sleeps, nights }: SleepHistory): boolean {
  return sleeps.some(
    ({ startAt, endAt }) =>
      endAt < night.startAt && night.startAt - endAt <= LATE_NAP_MS && isNapStart(startAt, nights),
  );
}

/** The rules that apply, in their order. Without any, the rhythm is steady. */
export function getSleepAdvice(
  history: SleepHistory,
  { averageMs, normMs }: { averageMs: number; normMs: number },
  now: number,
): SleepAdvice[] {
  const advice: SleepAdvice[] = [];

  const bedtimes = projectBedtimes(history.nights, now);
  const earliestAt = Math.min(...bedtimes);
  const latestAt = Math.max(...bedtimes);
  const spreadMs = bedtimes.length > 0 ? latestAt - earliestAt : 0;
  if (spreadMs > MAX_BEDTIME_SPREAD_MS) {
    advice.push({ kind: 'consistentBedtime', spreadMs, earliestAt, latestAt });
  }

  if (averageMs < normMs) advice.push({ kind: 'addNap', averageMs, normMs });

  const bedtime = getUsualBedtime(history.nights, now);
  const lateNapDayCount = getBedtimeNights(history.nights).filter((night) =>
    hasLateNap(night, history),
  ).length;
  if (bedtime && lateNapDayCount > 0) {
    const wakeByAt = bedtime.expectedAt - LATE_NAP_MS;
    advice.push({ kind: 'shortenLateNap', lateNapDayCount, wakeByAt });
  }

  return advice.length > 0 ? advice : [{ kind: 'steady', spreadMs, averageMs }];
}
