import { useTranslation } from 'react-i18next';

import { formatTemperatureC } from '@/domain/log/amounts';
import type { EntryDraft, LogEntry } from '@/domain/log/schemas';
import { isSleepOverdue } from '@/domain/log/sleep';
import { getLocalDate } from '@/domain/time/calendar';
import { SECOND_MS } from '@/domain/time/durations';
import { useDurationText } from '@/hooks/common/useDurationText';
import { useFormat } from '@/hooks/common/useFormat';

const NAP_START_HOURS = { first: 7, last: 16 };

export interface EntryText {
  title: string;
  detail?: string;
  /** The amount or duration. */
  value?: string;
}

export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function useEntryText() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatDuration, formatStopwatch } = useDurationText();

  function describeSleep(entry: LogEntry, now: number): EntryText {
    const startHour = new Date(entry.startAt).getHours();
    const isNap = startHour >= NAP_START_HOURS.first && startHour <= NAP_START_HOURS.last;
    const title = t(isNap ? 'log.nap' : 'log.types.sleep');
    if (isSleepOverdue(entry, now)) return { title, detail: t('log.needsEnd') };
    return {
      title,
      detail:
        entry.endAt === null
          ? t('log.sleepingNow')
          : t('log.until', { time: formatDate(entry.endAt, 'time') }),
      value: formatDuration((entry.endAt ?? now) - entry.startAt),
    };
  }

  function describeBreastfeed({ leftSec, rightSec }: LogEntry): EntryText {
    const totalSec = (leftSec ?? 0) + (rightSec ?? 0);
    const sideTexts = [
      leftSec ? t('log.leftTime', { time: formatStopwatch(leftSec) }) : null,
      rightSec ? t('log.rightTime', { time: formatStopwatch(rightSec) }) : null,
    ];
    return {
      title: t('log.types.breast'),
      detail: joinDetails(sideTexts),
      value: totalSec > 0 ? formatDuration(totalSec * SECOND_MS) : undefined,
    };
  }

  /** Undefined for an entry without a figure, which an import can create. */
  function formatMeasurement({ amountMl, weightKg, heightCm, temperatureC }: LogEntry) {
    if (amountMl) return t('log.milliliters', { amountMl });
    if (weightKg) return t('log.kilograms', { weightKg });
    if (heightCm) return t('log.centimeters', { heightCm });
    if (temperatureC) return t('log.celsius', { temperatureC: formatTemperatureC(temperatureC) });
    return undefined;
  }

  function describeEntry(entry: LogEntry, now: number): EntryText {
    const title = t(`log.types.${entry.type}`);
    switch (entry.type) {
      case 'sleep':
        return describeSleep(entry, now);
      case 'breast':
        return describeBreastfeed(entry);
      case 'pumping':
        return {
          title,
          detail: entry.endAt ? formatDuration(entry.endAt - entry.startAt) : undefined,
          value: formatMeasurement(entry),
        };
      case 'milk':
      case 'weight':
      case 'height':
      case 'temperature':
        return { title, value: formatMeasurement(entry) };
      case 'medicine':
        return { title, detail: joinDetails([entry.title, entry.dose]) };
      case 'solids':
        return {
          title,
          detail: joinDetails([
            entry.title,
            entry.reaction && t(`log.reactions.${entry.reaction}`),
          ]),
        };
      case 'vaccination':
      case 'milestone':
        return { title, detail: entry.title ?? undefined };
      case 'diaper':
        return { title, detail: t(`log.diaperKinds.${entry.diaperKind ?? 'wet'}`) };
      case 'bath':
        return {
          title,
          value: entry.endAt ? formatDuration(entry.endAt - entry.startAt) : undefined,
        };
      case 'note':
        return { title };
    }
  }

  function getSavedText(draft: EntryDraft, now: number): string {
    if (draft.diaperKind) return t(`log.diaperSaved.${draft.diaperKind}`);
    if (draft.type === 'milk' && draft.amountMl)
      return t('log.milkSaved', { amountMl: draft.amountMl });
    if (draft.type === 'sleep' && !draft.endAt) return t('log.sleepStarted');
    const type = t(`log.types.${draft.type}`);
    if (getLocalDate(draft.startAt) === getLocalDate(now)) return t('log.saved', { type });
    return t('log.savedOnDate', { type, date: formatDate(draft.startAt, 'monthDay') });
  }

  return { describeEntry, getSavedText };
}
