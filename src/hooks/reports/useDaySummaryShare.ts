import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeProvider';
import { getDayRange } from '@/domain/log/day';
import { type Figure, type ReportDay, summarizeDay } from '@/domain/reports/days';
import { startsInRange } from '@/domain/sync/days';
import { addCalendarDays, getLocalDayStart } from '@/domain/time/calendar';
import { useChildText } from '@/hooks/children/useChildText';
import { useAction } from '@/hooks/common/useAction';
import { useFormat } from '@/hooks/common/useFormat';
import { useToast } from '@/hooks/common/useToast';
import { AppError } from '@/services/failures';

import { useEntriesText } from './useEntriesText';
import { useFigureText } from './useFigureText';

/** Opens the share sheet with a day's totals and entries. A failure shows as a toast. */
export function useDaySummaryShare() {
  const { t } = useTranslation();
  const { care, services } = useRuntime();
  const { showFailure } = useToast();
  const { formatDate } = useFormat();
  const { getChildName } = useChildText();
  const { formatEntry } = useEntriesText();
  const { describeFigures } = useFigureText();

  function formatFigure({ label, value, details }: Figure): string {
    const detail = details.join(t('report.separator'));
    return t(detail ? 'report.summaryLineWithDetail' : 'report.summaryLine', {
      label,
      value,
      detail,
    });
  }

  function formatDay({ range, entries, totals, maxTemperatureC }: ReportDay, now: number): string {
    if (entries.length === 0) return t('log.emptyDay');
    const figureLines = describeFigures(totals, maxTemperatureC)
      .filter(({ value }) => value !== null)
      .map(formatFigure);
    if (now < range.endAt && figureLines.length > 0) {
      figureLines.unshift(t('report.totalsSoFar', { time: formatDate(now, 'time') }));
    }
    const entryLines = entries.map((entry) =>
      startsInRange(entry, range) ? formatEntry(entry) : formatEntry(entry, t('log.fromDayBefore')),
    );
    return `${figureLines.join('\n')}\n\n${entryLines.join('\n')}`.trimStart();
  }

  async function share({ childId, date }: { childId: string; date: string }): Promise<void> {
    const child = care.store.getState().children.find(({ id }) => id === childId);
    if (!child) throw new AppError('childNotFound', `No child with childId=${childId}`);
    const entries = await care.readEntries(childId, {
      startAt: getLocalDayStart(addCalendarDays(date, -1)),
      endAt: getDayRange(date).endAt,
    });
    const now = services.clock.getNow();
    const title = t('report.summaryTitle', {
      name: getChildName(child),
      date: formatDate(date, 'weekdayMonthDay'),
    });
    const message = `${title}\n\n${formatDay(summarizeDay(entries, date, now), now)}`;
    await services.shareText({ title, message });
  }

  const { run, isBusy } = useAction((day: { childId: string; date: string }) =>
    share(day).catch(showFailure),
  );

  return {
    shareDaySummary: (childId: string, date: string) => void run({ childId, date }),
    isBusy,
  };
}
