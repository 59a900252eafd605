import { getDayRange } from '../log/day';
import type { LogEntry, TimeRange } from '../log/schemas';
import { clipRanges, sumRangesMs } from '../log/sleep';
import { getLocalDate, listDates } from '../time/calendar';
import { getSleepAdvice, getSleepNormMs } from './advice';
import { findCurrentNight, getUsualBedtime } from './bedtime';
import { HISTORY_DAY_COUNT } from './history';
import { getSleepBlocks, getSleepHistory, isNapStart, type SleepHistory } from './nights';
import type { SleepDay, SleepInsight } from './types';

const REQUIRED_DAY_COUNT = 3;
const WEEK_DAY_COUNT = 7;

function getWeekDays(history: SleepHistory, now: number): SleepDay[] {
  const currentNight = findCurrentNight(history, now);
  const nights = currentNight ? [...history.nights, currentNight] : history.nights;
  const nightRanges: TimeRange[] = [];
  const napRanges: TimeRange[] = [];
  // A block has one kind, so a brief waking at 07:00 does not turn the rest of a night into a nap.
  for (const block of getSleepBlocks(history.sleeps)) {
    const ranges = isNapStart(block.startAt, nights) ? napRanges : nightRanges;
    ranges.push(...clipRanges(history.sleeps, block));
  }

  return listDates(getLocalDate(now), WEEK_DAY_COUNT).map((date) => {
    const day = getDayRange(date);
    return {
      date,
      nightRanges: clipRanges(nightRanges, day),
      napRanges: clipRanges(napRanges, day),
    };
  });
}

/** The mean of the logged days among the 7 before today, or of earlier ones if none is logged. */
function getAverageMs(pastTotalsMs: number[]): number {
  const weekTotalsMs = pastTotalsMs.slice(-WEEK_DAY_COUNT).filter(isLogged);
  const totalsMs =
    weekTotalsMs.length > 0 ? weekTotalsMs : pastTotalsMs.filter(isLogged).slice(-WEEK_DAY_COUNT);
  return totalsMs.reduce((sumMs, totalMs) => sumMs + totalMs, 0) / totalsMs.length;
}

function isLogged(totalMs: number): boolean {
  return totalMs > 0;
}

export function getSleepInsight(entries: LogEntry[], ageMonths: number, now: number): SleepInsight {
  const history = getSleepHistory(entries, now);
  const days = getWeekDays(history, now);
  const totalsMs = listDates(getLocalDate(now), HISTORY_DAY_COUNT).map((date) =>
    sumRangesMs(clipRanges(history.sleeps, getDayRange(date))),
  );

  // The morning end of a night does not make a second logged day.
  const loggedDayCount = Math.min(
    totalsMs.filter(isLogged).length,
    new Set(history.sleeps.map(({ startAt }) => getLocalDate(startAt))).size,
  );
  if (loggedDayCount < REQUIRED_DAY_COUNT) {
    return { status: 'learning', loggedDayCount, requiredDayCount: REQUIRED_DAY_COUNT, days };
  }

  const averageMs = getAverageMs(totalsMs.slice(0, -1));
  const normMs = getSleepNormMs(ageMonths);
  return {
    status: 'ready',
    bedtime: getUsualBedtime(history.nights, now),
    averageMs,
    normMs,
    days,
    advice: getSleepAdvice(history, { averageMs, normMs }, now),
  };
}
