import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "7:12", or "1:07:12" from an hour on. */
function formatStopwatch(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = padTwoDigits(wholeSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function useDurationText() {
  const { t } = useTranslation();

  return useMemo(() => {
    /** "2h 10m", rounded down to the minute. */
    function formatDuration(durationMs: number): string {
      const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
      const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
      if (parts.hours === 0) return t('common.duration.minutes', parts);
      return t(parts.minutes === 0 ? 'common.duration.hours' : 'common.duration.both', parts);
    }

    function formatAgo(elapsedMs: number): string {
      if (elapsedMs < MINUTE_MS) return t('common.duration.justNow');
      if (elapsedMs < 2 * DAY_MS) {
        return t('common.duration.ago', { duration: formatDuration(elapsedMs) });
      }
      return t('common.duration.daysAgo', { days: Math.floor(elapsedMs / DAY_MS) });
    }

    return { formatDuration, formatAgo, formatStopwatch };
  }, [t]);
}
