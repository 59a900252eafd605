import { z } from 'zod';

import { ageBandSchema, getChildBand } from '../../../src/domain/children/ageBands';
import type { Child } from '../../../src/domain/children/schemas';
import { addCalendarMonths, getJapanDate } from '../../../src/domain/time/calendar';
import { DAY_MS } from '../../../src/domain/time/durations';
import { instantSchema } from '../../../src/domain/time/schemas';

export const PRESENCE_LIFETIME_MS = 30 * DAY_MS;
const LAST_BAND_START_MONTHS = 24;

/** `mapPresence/{uid}`. Server-only. */
export const presenceSchema = z.object({
  userId: z.string(),
  cellId: z.string(),
  ageBand: ageBandSchema,
  /** The member's last refresh. A change of band leaves it as it is. */
  updatedAt: instantSchema,
  /** When the presence lapses or the child enters the next band, whichever is first. */
  reviewAt: instantSchema,
});
export type Presence = z.infer<typeof presenceSchema>;

/** The start of the Japan day on which the band changes by age, or Infinity if it never does. */
function getBandChangeTime(birthDate: string | null, today: string): number {
  if (!birthDate) return Infinity;
  const currentBand = getChildBand({ birthDate }, today);
  const changeDate = Array.from({ length: LAST_BAND_START_MONTHS }, (_, index) =>
    addCalendarMonths(birthDate, index + 1),
  ).find((date) => date > today && getChildBand({ birthDate }, date) !== currentBand);
  return changeDate ? Date.parse(`${changeDate}T00:00+09:00`) : Infinity;
}

export function createPresence(
  { userId, cellId, updatedAt }: Pick<Presence, 'userId' | 'cellId' | 'updatedAt'>,
  child: Pick<Child, 'birthDate'>,
  now: number,
): Presence {
  const today = getJapanDate(now);
  return {
    userId,
    cellId,
    ageBand: getChildBand(child, today),
    updatedAt,
    reviewAt: Math.min(updatedAt + PRESENCE_LIFETIME_MS, getBandChangeTime(child.birthDate, today)),
  };
}

/** The fields as Firestore stores them. */
export function serializePresence(presence: Presence) {
  return {
    ...presence,
    updatedAt: new Date(presence.updatedAt),
    reviewAt: new Date(presence.reviewAt),
  };
}
