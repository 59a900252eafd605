import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';
import { getAge } from '@/domain/children/age';
import type { Child } from '@/domain/children/schemas';
import {
  isWeightOld,
  listSizes,
  listWeights,
  predictSizeLimit,
  recommendProduct,
} from '@/domain/diapers/sizing';
import { isWeight } from '@/domain/sync/days';
import { addCalendarDays } from '@/domain/time/calendar';
import { HOUR_MS } from '@/domain/time/durations';
import { useNow, useToday } from '@/hooks/common/useClock';
import { useLogEntries } from '@/hooks/log/useLogEntries';
import type { CareState } from '@/services/care';
import { listPinnedEntries, memoizeEntries } from '@/services/care/entryQueries';

import { useDiaperProducts } from './useDiaperProducts';
import { useRecentPacks } from './useRecentPacks';

const TREND_DAY_COUNT = 28;

/** The last three weights however old, plus recent ones, since three can span only three days. */
function useWeights(childId: string, today: string) {
  const selectPinnedWeights = useMemo(
    () =>
      memoizeEntries(({ replica }: CareState) =>
        replica ? listPinnedEntries(replica, childId).filter(isWeight) : [],
      ),
    [childId],
  );
  const pinnedWeights = useStore(useRuntime().care.store, selectPinnedWeights);
  const { entries, status } = useLogEntries(
    childId,
    addCalendarDays(today, -TREND_DAY_COUNT),
    today,
  );
  const weights = listWeights([...pinnedWeights, ...entries]);
  return weights.length === 0 && status === 'loading' ? undefined : weights;
}

/** `advice` is undefined until it is known, and null if the catalog has no diaper. */
export function useSizeAdvice(uid: string, child: Child) {
  const today = useToday();
  const now = useNow(HOUR_MS);
  const weights = useWeights(child.id, today);
  const packsQuery = useRecentPacks(uid);
  const productsQuery = useDiaperProducts();

  function getAdvice() {
    const products = productsQuery.data;
    if (!products || !packsQuery.data || !weights) return undefined;
    const weight = weights.at(-1) ?? null;
    const recommendation = recommendProduct(products, {
      ageMonths: getAge(child.birthDate ?? today, today).months,
      weightKg: weight?.weightKg ?? null,
      lastProductId: packsQuery.data[0]?.product.id ?? null,
    });
    if (!recommendation) return null;
    return {
      ...recommendation,
      weight,
      isWeightNeeded: weight === null || isWeightOld(weight, now),
      sizes: listSizes(products),
      sizeLimit: predictSizeLimit(products, recommendation.product, weights, now),
    };
  }

  return {
    advice: getAdvice(),
    isError: productsQuery.isError || packsQuery.isError,
    refetch: () => Promise.all([productsQuery.refetch(), packsQuery.refetch()]),
  };
}

export type SizeAdvice = NonNullable<ReturnType<typeof useSizeAdvice>['advice']>;
