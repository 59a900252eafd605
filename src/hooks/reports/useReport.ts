import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';
import type { Child } from '@/domain/children/schemas';
import { renderReportHtml } from '@/domain/reports/document';
import { createReport, isReportEmpty, type ReportDayCount } from '@/domain/reports/report';
import { addCalendarDays } from '@/domain/time/calendar';
import { useAction } from '@/hooks/common/useAction';
import { useMinuteStart } from '@/hooks/common/useClock';
import { useEntriesOfType, useLogEntries } from '@/hooks/log/useLogEntries';
import { lightColors } from '@/theme/colors';

import { useReportText } from './useReportText';

/** `preview` is null until every day of the period is loaded, and nothing prints before that. */
export function useReport(child: Child, lastDate: string, dayCount: ReportDayCount) {
  const { care, services } = useRuntime();
  const { getDocumentText, getPeriodText } = useReportText(child);
  const isConnected = useStore(care.store, (state) => state.isConnected);
  const now = useMinuteStart();
  const dateBeforePeriod = addCalendarDays(lastDate, -dayCount);
  const { entries, status, retry } = useLogEntries(child.id, dateBeforePeriod, lastDate);
  // The document's header gives the last weight, which can be older than the period.
  const weightStatus = useEntriesOfType(child.id, 'weight').status;
  const isLoaded = status === 'ready' && weightStatus !== 'loading';
  const report = useMemo(
    () => (isLoaded ? createReport(entries, lastDate, dayCount, now) : null),
    [isLoaded, entries, lastDate, dayCount, now],
  );
  const preview = report && { report, text: getDocumentText(report, isConnected) };

  const print = useAction(async () => {
    if (preview)
      await services.printHtml(renderReportHtml(preview.report, preview.text, lightColors));
  });

  return {
    periodText: getPeriodText(lastDate, dayCount),
    preview,
    isConnected,
    canPrint: report !== null && !isReportEmpty(report),
    query: { isError: status === 'error', refetch: retry },
    print,
  };
}
