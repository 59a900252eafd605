import { z } from 'zod';

import { type LogEntry, logEntrySchema } from '@/domain/log/schemas';
import { sparseTypeSchema } from '@/domain/sync/days';

import { listStorageKeys, parseStoredText, readStoredValue, writeStoredValue } from '../storage';
import { type CareContext, getLogKeyPrefix } from './careContext';

const progressSchema = z.object({
  /** The latest `syncedAt` whose entries are stored. Null before the first pull. */
  cursor: z.number().nullable(),
  /** Every day from this one on has been pulled. Null before the first pull. */
  firstCompleteDay: z.number().nullable(),
  /** The types whose entries of all time have been pulled. */
  completeTypes: z.array(sparseTypeSchema),
  pinnedDays: z.array(z.number()),
});
export type LogProgress = z.infer<typeof progressSchema>;

export const INITIAL_PROGRESS: LogProgress = {
  cursor: null,
  firstCompleteDay: null,
  completeTypes: [],
  pinnedDays: [],
};

const storedDaySchema = logEntrySchema.omit({ childId: true }).partial({ userId: true }).array();

/** Omits default values and the IDs that the key holds, which halves the stored size. */
function compactEntry({ childId, userId, isAuthorRemoved, ...fields }: LogEntry, uid: string) {
  return {
    ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)),
    ...(userId !== uid && { userId }),
    ...(isAuthorRemoved && { isAuthorRemoved }),
  };
}

/** The storage keys of one child's confirmed entries: one per day, and the pull's progress. */
export function createLogStorage({ uid, storage }: CareContext, childId: string) {
  const keyPrefix = getLogKeyPrefix(uid, childId);
  const progressKey = `${keyPrefix}progress`;
  const dayKeyPrefix = `${keyPrefix}day/`;
  const getDayKey = (day: number) => `${dayKeyPrefix}${day}`;
  const parseDayKey = (key: string) => Number(key.slice(dayKeyPrefix.length));

  /** `entries` is null for a corrupt day, and empty for a day without a key. */
  async function readDays(days: number[]) {
    const rows = await storage.multiGet(days.map(getDayKey));
    return rows.map(([key, text]) => {
      const storedEntries = text === null ? [] : parseStoredText(text, storedDaySchema);
      const entries =
        storedEntries?.map((entry) => ({ ...entry, userId: entry.userId ?? uid, childId })) ?? null;
      return { day: parseDayKey(key), entries };
    });
  }

  return {
    readProgress: async () =>
      (await readStoredValue(storage, progressKey, progressSchema)) ?? INITIAL_PROGRESS,
    writeProgress: (progress: LogProgress) => writeStoredValue(storage, progressKey, progress),
    listStoredDays: async () => (await listStorageKeys(storage, dayKeyPrefix)).map(parseDayKey),
    readDays,
    writeDay: (day: number, entries: LogEntry[]) =>
      entries.length === 0
        ? storage.removeItem(getDayKey(day))
        : writeStoredValue(
            storage,
            getDayKey(day),
            entries.map((entry) => compactEntry(entry, uid)),
          ),
    async removeAll() {
      const keys = await listStorageKeys(storage, keyPrefix);
      if (keys.length > 0) await storage.multiRemove(keys);
    },
  };
}
