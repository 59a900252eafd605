import { useTranslation } from 'react-i18next';

import type { Figure, Totals } from '@/domain/reports/days';
import { useDurationText } from '@/hooks/common/useDurationText';
import { useFormat } from '@/hooks/common/useFormat';

/** The key figures of a day or a period, as the summary, the preview and the document show them. */
export function useFigureText() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { formatDuration } = useDurationText();

  function formatTimes(count: number | null): string | null {
    return count === null ? null : t('report.times', { count });
  }

  function describeFigures(totals: Totals, maxTemperatureC: number | null): Figure[] {
    const { sleepMs, feedCount, milkMl, breastMs, diaperCount, wetCount, dirtyCount } = totals;
    return [
      {
        type: 'sleep',
        label: t('log.totals.sleep'),
        value: sleepMs === null ? null : formatDuration(sleepMs),
        details: [],
      },
      {
        type: 'milk',
        label: t('log.totals.feeds'),
        value: formatTimes(feedCount),
        details: [
          ...(milkMl ? [t('report.milkTotal', { amountMl: formatNumber(milkMl) })] : []),
          ...(breastMs ? [t('report.breastTotal', { duration: formatDuration(breastMs) })] : []),
        ],
      },
      {
        type: 'diaper',
        label: t('log.totals.diapers'),
        value: formatTimes(diaperCount),
        details:
          diaperCount === null
            ? []
            : [
                t('report.wetTotal', { total: wetCount }),
                t('report.dirtyTotal', { total: dirtyCount }),
              ],
      },
      {
        type: 'temperature',
        label: t('report.maxTemperature'),
        value:
          maxTemperatureC === null
            ? null
            : t('log.celsius', { temperatureC: maxTemperatureC.toFixed(1) }),
        details: [],
      },
    ];
  }

  return { describeFigures };
}
