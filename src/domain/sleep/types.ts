import type { TimeRange } from '../log/schemas';

/** The times are instants. `earliestAt` to `latestAt` is the child's usual range. */
export interface Prediction {
  expectedAt: number;
  earliestAt: number;
  latestAt: number;
}

/** One local day of the week chart. The ranges are clipped to the day. */
export interface SleepDay {
  date: string;
  nightRanges: TimeRange[];
  napRanges: TimeRange[];
}

/** An advice rule that applies, with the child's figures. Instants give only a time of day. */
export type SleepAdvice =
  | { kind: 'consistentBedtime'; spreadMs: number; earliestAt: number; latestAt: number }
  | { kind: 'addNap'; averageMs: number; normMs: number }
  | { kind: 'shortenLateNap'; lateNapDayCount: number; wakeByAt: number }
  | { kind: 'steady'; spreadMs: number; averageMs: number };

export type SleepInsight =
  | { status: 'learning'; loggedDayCount: number; requiredDayCount: number; days: SleepDay[] }
  | {
      status: 'ready';
      /** Null when the logged days hold too few night sleeps. */
      bedtime: Prediction | null;
      averageMs: number;
      normMs: number;
      /** The last 7 days, ending with today. */
      days: SleepDay[];
      /** One to three, in the order of the rules. */
      advice: SleepAdvice[];
    };
