import { z } from 'zod';

import { getPlayableUrl } from '../../src/domain/content/player';
import { idSchema } from '../../src/domain/ids';
import { JAPAN_UTC_OFFSET_MS } from '../../src/domain/time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { dateCell, integerCell } from '../tables/cells';

const MAX_TEXT_LENGTH = 20_000;

export const idCell = z
  .string()
  .normalize('NFKC')
  .refine((text) => idSchema.safeParse(text).success, {
    error: ({ input }) => `value="${input}" is not an ID of ASCII letters, digits, - and _`,
  });

export const textCell = z.string().max(MAX_TEXT_LENGTH);

export const countCell = integerCell.pipe(z.int().nonnegative());

export const httpsUrlCell = textCell
  .transform((text) => getPlayableUrl(text, []))
  .pipe(z.string('is not an HTTPS URL without credentials'));

const TRAILING_TIME = /[ T]([01]?\d|2[0-3]):([0-5]\d)(:00)?$/;

/** Epoch milliseconds of a Japan time. A date without a time is `defaultTimeMs` after midnight. */
function createJapanTimeCell(defaultTimeMs: number) {
  return z
    .string()
    .normalize('NFKC')
    .transform((text) => {
      const [, hours, minutes] = TRAILING_TIME.exec(text) ?? [];
      return {
        date: text.replace(TRAILING_TIME, ''),
        timeMs: hours ? Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS : defaultTimeMs,
      };
    })
    .pipe(z.object({ date: dateCell, timeMs: z.number() }))
    .transform(({ date, timeMs }) => Date.parse(date) + timeMs - JAPAN_UTC_OFFSET_MS);
}

export const startTimeCell = createJapanTimeCell(0);

/** A date without a time includes that whole day. */
export const endTimeCell = createJapanTimeCell(DAY_MS);

export function formatJapanTime(instant: number): string {
  return new Date(instant + JAPAN_UTC_OFFSET_MS).toISOString().slice(0, 16).replace('T', ' ');
}
