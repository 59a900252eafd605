import { useTranslation } from 'react-i18next';

import type { PasteProblem } from '@/domain/transfer/pastedText';
import { MAX_IMPORT_ENTRY_COUNT } from '@/domain/transfer/schemas';
import { useFormat } from '@/hooks/common/useFormat';

export function useTransferText() {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();

  /** The values of a text with plural forms that shows its count as `number`. */
  function getCountValues(count: number) {
    return { count, number: formatNumber(count) };
  }

  function formatEntryCount(count: number): string {
    return t('transfer.entryCount', getCountValues(count));
  }

  function formatPeriod(firstAt: number, lastAt: number): string {
    const [first, last] = [formatDate(firstAt, 'compact'), formatDate(lastAt, 'compact')];
    return first === last ? first : t('transfer.period', { first, last });
  }

  function describePasteProblem(problem: PasteProblem) {
    const values = {
      names:
        problem.kind === 'severalChildren'
          ? problem.childNames.slice(0, 3).join(t('transfer.nameSeparator'))
          : '',
      number: problem.kind === 'tooManyEntries' ? formatNumber(problem.entryCount) : '',
      limit: formatNumber(MAX_IMPORT_ENTRY_COUNT),
    };
    return {
      title: t(`transfer.problems.${problem.kind}.title`),
      message: t(`transfer.problems.${problem.kind}.message`, values),
    };
  }

  return { getCountValues, formatEntryCount, formatPeriod, describePasteProblem };
}
