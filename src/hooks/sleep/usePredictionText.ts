import { useTranslation } from 'react-i18next';

import { isPredictionIrregular } from '@/domain/sleep/history';
import type { Prediction } from '@/domain/sleep/types';
import { MINUTE_MS } from '@/domain/time/durations';
import { useFormat } from '@/hooks/common/useFormat';

/** A prediction is not exact to the minute, so it is not shown as if it were. */
const ROUNDING_MS = 5 * MINUTE_MS;

export function usePredictionText() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  function formatRoundedTime(instant: number): string {
    return formatDate(Math.round(instant / ROUNDING_MS) * ROUNDING_MS, 'time');
  }

  function formatRange({
    earliestAt,
    latestAt,
  }: Pick<Prediction, 'earliestAt' | 'latestAt'>): string {
    const [start, end] = [formatRoundedTime(earliestAt), formatRoundedTime(latestAt)];
    return start === end ? start : t('sleep.timeRange', { start, end });
  }

  /** "around 15:30", or "15:00–16:10" where the history is irregular. */
  function formatPrediction(prediction: Prediction): string {
    if (isPredictionIrregular(prediction)) return formatRange(prediction);
    return t('sleep.around', { time: formatRoundedTime(prediction.expectedAt) });
  }

  return { formatRoundedTime, formatRange, formatPrediction };
}
