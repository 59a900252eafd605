import { z } from 'zod';

import { calendarDateSchema } from '../time/schemas';

const DAILY_REGISTRATION_LIMIT = 30;
const DAILY_UNKNOWN_CODE_LIMIT = 10;

/** `registrationCounters/{uid}`: a member's attempts on `date`, in Japan time. */
export const registrationCounterSchema = z.object({
  date: calendarDateSchema,
  successCount: z.int(),
  unknownCodeCount: z.int(),
});
export type RegistrationCounter = z.infer<typeof registrationCounterSchema>;

export function getCurrentCounter(
  storedCounter: RegistrationCounter | null,
  japanToday: string,
): RegistrationCounter {
  return storedCounter?.date === japanToday
    ? storedCounter
    : { date: japanToday, successCount: 0, unknownCodeCount: 0 };
}

export function findLimitRefusalReason(
  counter: RegistrationCounter,
): 'registrationLocked' | 'dailyLimitReached' | null {
  if (counter.unknownCodeCount >= DAILY_UNKNOWN_CODE_LIMIT) return 'registrationLocked';
  if (counter.successCount >= DAILY_REGISTRATION_LIMIT) return 'dailyLimitReached';
  return null;
}
