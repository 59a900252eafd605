import { useTranslation } from 'react-i18next';

import type { DiaperStock } from '@/domain/diapers/stock';
import { useFormat } from '@/hooks/common/useFormat';

/** Returns a function that gives "About 38 left · 4 days" and "Runs out around Thu, Jan 14". */
export function useStockText() {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();

  return (stock: DiaperStock | null): { title: string; detail: string } => {
    if (!stock) return { title: t('diapers.stockTitle'), detail: t('diapers.noStock') };
    if (stock.remainingCount === 0) {
      return { title: t('diapers.noneLeft'), detail: t('diapers.noneLeftDetail') };
    }
    const { runOut } = stock;
    const remainingCount = formatNumber(stock.remainingCount);
    if (!runOut || runOut.dayCount === 0) {
      const detail = t(runOut ? 'diapers.runsOutToday' : 'diapers.noRate');
      return { title: t('diapers.left', { remainingCount }), detail };
    }
    return {
      title: t('diapers.leftWithDays', { remainingCount, count: runOut.dayCount }),
      detail: t('diapers.runsOutOn', { date: formatDate(runOut.date, 'weekdayMonthDay') }),
    };
  };
}
