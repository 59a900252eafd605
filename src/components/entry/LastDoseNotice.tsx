import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, Notice, Text } from '@/components/ui';
import type { EntryFormValues } from '@/domain/log/entryForm';
import { hasName, splitNames } from '@/domain/log/names';
import type { LogEntry } from '@/domain/log/schemas';
import { MINUTE_MS } from '@/domain/time/durations';
import { useNow } from '@/hooks/common/useClock';
import { useDurationText } from '@/hooks/common/useDurationText';
import { useFormat } from '@/hooks/common/useFormat';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useEntryAuthor } from '@/hooks/log/useEntryAuthor';
import { joinDetails } from '@/hooks/log/useEntryText';
import type { LogStatus } from '@/hooks/log/useLogEntries';

interface LastDoseNoticeProps {
  childId: string;
  /** Every member's recent medicine entries, oldest first. */
  doses: LogEntry[];
  status: LogStatus;
}

/** The time since each named medicine was last given, or else since any medicine was. */
export function LastDoseNotice({ childId, doses, status }: LastDoseNoticeProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatAgo } = useDurationText();
  const { isShared, getAuthorName } = useEntryAuthor(childId);
  const now = useNow(MINUTE_MS);
  const isOnline = useIsOnline();
  const names = splitNames(useWatch<EntryFormValues, 'title'>({ name: 'title' }));
  const matchingDoses = names.flatMap(
    (name) => doses.findLast(({ title }) => hasName(title, name)) ?? [],
  );
  const lastDoses = matchingDoses.length > 0 ? [...new Set(matchingDoses)] : doses.slice(-1);
  const isIncomplete = status === 'error' || (isShared && !isOnline);
  const isLoading = status === 'loading' && !isIncomplete;
  if (lastDoses.length === 0 && !isIncomplete && !isLoading) return null;

  return (
    <Column gap="2">
      {lastDoses.map((dose) => (
        <Notice
          key={dose.id}
          tone="milk"
          icon="history"
          title={t(matchingDoses.length > 0 ? 'log.lastDose.same' : 'log.lastDose.any', {
            ago: formatAgo(now - dose.startAt),
          })}
          message={joinDetails([
            dose.title,
            dose.dose,
            formatDate(dose.startAt, 'monthDayTime'),
            getAuthorName(dose),
          ])}
        />
      ))}
      {isLoading && (
        <Text variant="detail" color="muted">
          {t('log.lastDose.loading')}
        </Text>
      )}
      {isIncomplete && (
        <Text variant="detailMedium" color="points">
          {t('log.lastDose.incomplete')}
        </Text>
      )}
    </Column>
  );
}
