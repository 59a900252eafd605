import { z } from 'zod';

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return (
    typeof value === 'object' &&
    value !== null &&
    'toMillis' in value &&
    typeof value.toMillis === 'function'
  );
}

/** Epoch milliseconds. Also accepts a Firestore Timestamp of the client or the admin SDK. */
export const instantSchema = z.preprocess(
  (value) => (isTimestamp(value) ? value.toMillis() : value),
  z.number(),
);

/** An existing calendar date as `YYYY-MM-DD`. These strings sort chronologically. */
export const calendarDateSchema = z.iso.date();
