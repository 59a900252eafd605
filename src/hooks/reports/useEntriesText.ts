import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/RuntimeProvider';
import type { LogEntry } from '@/domain/log/schemas';
import { isSleepOverdue } from '@/domain/log/sleep';
import { compareByStart } from '@/domain/sync/days';
import { getLocalDate } from '@/domain/time/calendar';
import { SECOND_MS } from '@/domain/time/durations';
import { useDurationText } from '@/hooks/common/useDurationText';
import { useFormat } from '@/hooks/common/useFormat';
import { type EntryText, joinDetails, useEntryText } from '@/hooks/log/useEntryText';

/** Entries as plain text, for a reader who does not have the app. */
export function useEntriesText() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormat();
  const { formatDuration } = useDurationText();
  const { describeEntry } = useEntryText();

  function describeSides({ leftSec, rightSec }: LogEntry): string {
    return joinDetails([
      leftSec ? t('log.leftTime', { time: formatDuration(leftSec * SECOND_MS) }) : null,
      rightSec ? t('log.rightTime', { time: formatDuration(rightSec * SECOND_MS) }) : null,
    ]);
  }

  /** Outside the app, "L 7:48" reads as a time of day, and nobody can end an overdue sleep. */
  function describeForReader(entry: LogEntry): EntryText {
    const now = clock.getNow();
    const text = describeEntry(entry, now);
    if (entry.type === 'breast') return { ...text, detail: describeSides(entry) };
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
