import { useTranslation } from 'react-i18next';

import { isFeed } from '@/domain/log/day';
import { getSleepRanges, isSleepOverdue } from '@/domain/log/sleep';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { useNow } from '@/hooks/common/useClock';
import { useDurationText } from '@/hooks/common/useDurationText';

import { useOpenSleep } from './useLogEntries';
import { useRecentEntries } from './useRecentEntries';

/** Longer than a child stays awake: a sleep went unlogged, so the time awake is unknown. */
const MAX_AWAKE_MS = 16 * HOUR_MS;

/** The status line of each tile on Home. */
export function useCareStatusText(childId: string) {
  const { t } = useTranslation();
  const { formatAgo, formatDuration } = useDurationText();
  const now = useNow(MINUTE_MS);
  const entries = useRecentEntries(childId);
  const openSleep = useOpenSleep(childId);

  function getSleepText(): string {
    if (openSleep && isSleepOverdue(openSleep, now)) return t('log.needsEnd');
    if (openSleep) return t('log.asleepFor', { duration: formatDuration(now - openSleep.startAt) });
    const awakeMs = now - (getSleepRanges(entries, now).at(-1)?.endAt ?? 0);
    if (awakeMs > MAX_AWAKE_MS) return t('log.tapToStart');
    return t('log.awakeFor', { duration: formatDuration(awakeMs) });
  }

  function getFeedText(): string {
    const feed = entries.findLast(isFeed);
    if (!feed) return t('log.tapToLog');
    const { amountMl } = feed;
    const summary = amountMl
      ? t('log.milliliters', { amountMl })
      : t(feed.type === 'milk' ? 'log.types.milk' : 'log.buttons.breast');
    return `${summary}\n${formatAgo(now - feed.startAt)}`;
  }

  function getDiaperText(): string {
    const diaper = entries.findLast((entry) => entry.type === 'diaper');
    if (!diaper?.diaperKind) return t('log.tapToLog');
    return `${t(`log.diaperKinds.${diaper.diaperKind}`)}\n${formatAgo(now - diaper.startAt)}`;
  }

  return { sleep: getSleepText(), milk: getFeedText(), diaper: getDiaperText() };
}
