import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/RuntimeProvider';
import type { LogEntry } from '@/domain/log/schemas';
import { isSleepOverdue } from '@/domain/log/sleep';
import { compareByStart } from '@/domain/sync/days';
import { getLocalDate } from '@/domain/time/calendar';
import { useFormat } from '@/hooks/common/useFormat';
import { type EntryText, useEntryText } from '@/hooks/log/useEntryText';

/** Entries as plain text, for a reader who does not have the app. */
export function useEntriesText() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormat();
  const { describeEntry } = useEntryText();

  /** The timeline asks the parent to end an overdue sleep, which another reader cannot do. */
  function describeForReader(entry: LogEntry): EntryText {
    const now = clock.getNow();
    const text = describeEntry(entry, now);
    return isSleepOverdue(entry, now) ? { ...text, detail: t('report.noEnd') } : text;
  }

  /** "13:05 Nap 1h (Until 14:05)", with each line of the note indented below it. */
  function formatEntry(entry: LogEntry, timeText = formatDate(entry.startAt, 'time')): string {
    const { title, value, detail } = describeForReader(entry);
    const text = [timeText, title, value].filter(Boolean).join(' ');
    const noteLines = entry.note?.split(/\r?\n/).filter((line) => line.trim()) ?? [];
    return [
      detail ? t('report.entryWithDetail', { text, detail }) : text,
      ...noteLines.map((line) => `  ${line}`),
    ].join('\n');
  }

  /** Oldest first, under a heading for each date. Deleted entries are left out. */
  function formatEntries(entries: LogEntry[]): string {
    const linesByDate = new Map<string, string[]>();
    for (const entry of entries.filter(({ deleted }) => !deleted).sort(compareByStart)) {
      const date = getLocalDate(entry.startAt);
      linesByDate.set(date, [...(linesByDate.get(date) ?? []), formatEntry(entry)]);
    }
    return [...linesByDate]
      .map(([date, lines]) => [formatDate(date, 'full'), ...lines].join('\n'))
      .join('\n\n');
  }

  return { describeForReader, formatEntry, formatEntries };
}
