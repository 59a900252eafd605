import { z } from 'zod';

import { parseMinutes } from '../log/amounts';
import { MAX_ENTRY_DURATION_MS, sideSchema } from '../log/schemas';
import { MINUTE_MS } from '../time/durations';

export const feedingTimerSchema = z.object({
  /** Chosen at the start, so that a repeated Finish writes the same log entry. */
  entryId: z.string(),
  startAt: z.number(),
  /** The running side, or the side that ran before the pause. */
  side: sideSchema,
  isRunning: z.boolean(),
  /** The instant of the last start, switch or pause. */
  changedAt: z.number(),
  /** The time on each side up to `changedAt`. */
  elapsedMs: z.record(sideSchema, z.number()),
});
export type FeedingTimer = z.infer<typeof feedingTimerSchema>;

/** The result of a finished timer. */
export const feedSchema = z.object({
  entryId: z.string(),
  startAt: z.number(),
  endAt: z.number(),
  leftSec: z.number(),
  rightSec: z.number(),
  lastSide: sideSchema,
});
export type Feed = z.infer<typeof feedSchema>;

/** The timer key of a guest, or of a member who has not selected a born child. */
export const GUEST_TIMER_KEY = 'guest';

/** What the device stores for one member, or for the guest. */
export const timerStateSchema = z.object({
  /** Keyed by child ID or `GUEST_TIMER_KEY`. */
  timers: z.record(z.string(), feedingTimerSchema),
  /** Feeds that were finished without a child. */
  guestFeeds: z.array(feedSchema),
});
export type TimerState = z.infer<typeof timerStateSchema>;

/** Unbounded, because `feedCorrectionSchema` checks the sum of both sides. */
const minutesSchema = z
  .string()
  .transform((text) => parseMinutes(text, Infinity))
  .pipe(z.number('feedMinutesInvalid'));

/** The form that corrects a long feed. An empty field is 0 minutes. */
export const feedCorrectionSchema = z
  .object({ leftMinutes: minutesSchema, rightMinutes: minutesSchema })
  .refine(
    ({ leftMinutes, rightMinutes }) => {
      const durationMs = (leftMinutes + rightMinutes) * MINUTE_MS;
      return durationMs > 0 && durationMs <= MAX_ENTRY_DURATION_MS;
    },
    { path: ['rightMinutes'], message: 'feedMinutesRange' },
  );
export type FeedCorrectionInput = z.input<typeof feedCorrectionSchema>;
export type FeedCorrection = z.output<typeof feedCorrectionSchema>;
