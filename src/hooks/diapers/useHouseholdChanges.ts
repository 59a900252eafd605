import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';
import { isDiaperChange } from '@/domain/diapers/history';
import { getDayRange } from '@/domain/log/day';
import { listDays } from '@/domain/sync/days';
import { useChildren } from '@/hooks/children/useChildren';
import { useScreenEntries } from '@/hooks/log/useScreenEntries';
import type { CareState } from '@/services/care';
import { listEntries, memoizeEntries } from '@/services/care/entryQueries';

/** Every child's diaper changes from `startDate` through `endDate`; null until all are loaded. */
export function useHouseholdChanges(startDate: string, endDate: string) {
  const { store } = useRuntime().care;
  const childIds = useChildren().children.map(({ id }) => id);
  const { days, selectChanges } = useMemo(() => {
    const range = { startAt: getDayRange(startDate).startAt, endAt: getDayRange(endDate).endAt };
    return {
      days: listDays(range),
      selectChanges: memoizeEntries(({ replica, children }: CareState) =>
        children
          .flatMap(({ id }) => (replica ? listEntries(replica, id, range) : []))
          .filter(isDiaperChange),
      ),
    };
  }, [startDate, endDate]);

  const changes = useScreenEntries(selectChanges);
  const isReady = useStore(
    store,
    ({ replica, children, isLoaded }) =>
      isLoaded && children.every(({ id }) => replica?.getLog(id).hasDays(days)),
  );
  const loadQuery = useQuery({
    queryKey: ['householdDays', childIds, startDate, endDate],
    async queryFn() {
      const { replica } = store.getState();
      await Promise.all(childIds.map((childId) => replica?.getLog(childId).loadDays(days)));
      return null;
    },
    enabled: !isReady,
    staleTime: 0,
  });

  return { changes: isReady ? changes : null, loadQuery };
}
