import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';
import type { LogEntry } from '@/domain/log/schemas';
import { isOpenSleep } from '@/domain/log/sleep';
import { isWeight, listDays, type SparseType } from '@/domain/sync/days';
import { addCalendarDays, getLocalDayStart } from '@/domain/time/calendar';
import type { CareState } from '@/services/care';
import type { ChildLog } from '@/services/care/childLog';
import {
  listEntries,
  listEntriesOfType,
  listPinnedEntries,
  memoizeEntries,
} from '@/services/care/entryQueries';

import { useScreenEntries } from './useScreenEntries';

export type LogStatus = 'loading' | 'ready' | 'error';

interface LogRequest {
  childId: string;
  isLoaded(log: ChildLog): boolean;
  load(log: ChildLog): Promise<void>;
}

/** Loads what `request` lacks in memory. A failed load is repeated after a reconnect. */
function useLogLoader(request: LogRequest) {
  const { store } = useRuntime().care;
  const replica = useStore(store, (state) => state.replica);
  const isConnected = useStore(store, (state) => state.isConnected);
  const isReady = useStore(
    store,
    (state) => state.replica !== null && request.isLoaded(state.replica.getLog(request.childId)),
  );
  const [retryCount, setRetryCount] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<object | null>(null);
  const attempt = useMemo(
    () => ({ ...request, isConnected, retryCount }),
    [request, isConnected, retryCount],
  );

  useEffect(() => {
    if (isReady || !replica) return;
    let isCurrent = true;
    attempt
      .load(replica.getLog(attempt.childId))
      .catch(() => isCurrent && setFailedAttempt(attempt));
    return () => {
      isCurrent = false;
    };
  }, [replica, isReady, attempt]);

  const pendingStatus = failedAttempt === attempt ? 'error' : 'loading';
  const status: LogStatus = isReady ? 'ready' : pendingStatus;
  return { status, retry: useCallback(() => setRetryCount((count) => count + 1), []) };
}

/**
 * The entries that start from `startDate` through `endDate` in local time, by `startAt`. `entries`
 * holds what the device knows in every `status`, and keeps its identity while it is unchanged.
 */
export function useLogEntries(childId: string, startDate: string, endDate: string) {
  const { selectEntries, request } = useMemo(() => {
    const range = {
      startAt: getLocalDayStart(startDate),
      endAt: getLocalDayStart(addCalendarDays(endDate, 1)),
    };
    const days = listDays(range);
    return {
      request: {
        childId,
        isLoaded: (log: ChildLog) => log.hasDays(days),
        load: (log: ChildLog) => log.loadDays(days),
      },
      selectEntries: memoizeEntries(({ replica }: CareState) =>
        replica ? listEntries(replica, childId, range) : [],
      ),
    };
  }, [childId, startDate, endDate]);

  const entries = useScreenEntries(selectEntries);
  return { entries, ...useLogLoader(request) };
}

/** `useLogEntries` for the entries of `type` of all time. Once loaded, they are stored. */
export function useEntriesOfType(childId: string, type: SparseType) {
  const { selectEntries, request } = useMemo(
    () => ({
      request: {
        childId,
        isLoaded: (log: ChildLog) => log.hasType(type),
        load: (log: ChildLog) => log.loadType(type),
      },
      selectEntries: memoizeEntries(({ replica }: CareState) =>
        replica ? listEntriesOfType(replica, childId, type) : [],
      ),
    }),
    [childId, type],
  );

  const entries = useScreenEntries(selectEntries);
  return { entries, ...useLogLoader(request) };
}

function useLatestPinnedEntry(childId: string, isMatch: (entry: LogEntry) => boolean) {
  const selectEntries = useMemo(
    () =>
      memoizeEntries(({ replica }: CareState) =>
        replica ? listPinnedEntries(replica, childId).filter(isMatch).slice(-1) : [],
      ),
    [childId, isMatch],
  );
  return useScreenEntries(selectEntries).at(0) ?? null;
}

/** The latest sleep without an end, however old within the stored months. */
export function useOpenSleep(childId: string): LogEntry | null {
  return useLatestPinnedEntry(childId, isOpenSleep);
}

export function useLastWeight(childId: string): LogEntry | null {
  return useLatestPinnedEntry(childId, isWeight);
}
