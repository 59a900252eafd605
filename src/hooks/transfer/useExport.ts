import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeProvider';
import type { Child } from '@/domain/children/schemas';
import { type CsvPart, type ExportMonth, formatCsvParts } from '@/domain/transfer/logCsv';
import { useChildText } from '@/hooks/children/useChildText';
import { useAction } from '@/hooks/common/useAction';
import { createExportPlan } from '@/services/transfer';

import { useTransferText } from './useTransferText';

/** Not stored and not kept after the screen closes, so that an export is never an old copy. */
export function useExportPlan(uid: string, childId: string) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [uid, 'exportPlan', childId],
    queryFn: () => createExportPlan(runtime, childId),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useCsvShare(child: Child) {
  const { t } = useTranslation();
  const { shareText } = useRuntime().services;
  const { getChildName } = useChildText();
  const { formatPeriod } = useTransferText();
  return useAction((part: CsvPart) => {
    const period = formatPeriod(part.firstEntryAt, part.lastEntryAt);
    const title = t('transfer.export.shareTitle', { name: getChildName(child), period });
    return shareText({ title, message: part.text });
  });
}

/** `parts` is null until the month has been read. A month of one part is shared at once. */
export function useMonthExport(child: Child, month: ExportMonth) {
  const { care } = useRuntime();
  const share = useCsvShare(child);
  const [parts, setParts] = useState<CsvPart[] | null>(null);
  const read = useAction(async () => {
    const monthParts = formatCsvParts(await care.readEntries(child.id, month));
    setParts(monthParts);
    const [firstPart] = monthParts;
    if (firstPart && monthParts.length === 1) await share.run(firstPart);
  });
  return { parts, read, share };
}
