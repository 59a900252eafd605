import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';
import { addCalendarDays } from '@/domain/time/calendar';
import { MINUTE_MS } from '@/domain/time/durations';
import { findLastFeed, type LastFeed } from '@/domain/timer/feedingTimer';
import { useClockValue, useToday } from '@/hooks/common/useClock';
import { useDurationText } from '@/hooks/common/useDurationText';
import { useLogEntries } from '@/hooks/log/useLogEntries';
import { useGuestFeeds } from '@/hooks/timer/useFeedingTimers';

const LOOKBACK_DAY_COUNT = 30;

function Pill({ lastFeed }: { lastFeed: LastFeed }) {
  const { t } = useTranslation();
  const { formatAgo } = useDurationText();
  const ago = useClockValue(MINUTE_MS, (now) => formatAgo(now - lastFeed.endAt));
  return (
    <Row
      gap="1.5"
      paddingHorizontal="3.5"
      paddingVertical="2"
      borderRadius="pill"
      borderWidth={1}
      borderColor="border"
      backgroundColor="surface"
    >
      <Icon name="history" size={17} />
      <Text variant="detailMedium" flexShrink={1}>
        {t('timer.lastFeed', { side: t(`timer.sides.${lastFeed.side}`), ago })}
      </Text>
    </Row>
  );
}

export function GuestLastFeedPill() {
  const lastFeed = findLastFeed(useGuestFeeds());
  return lastFeed && <Pill lastFeed={lastFeed} />;
}

/** Reads the log, so that feeds added, edited or undone on any device count. */
export function ChildLastFeedPill({ childId }: { childId: string }) {
  const today = useToday();
  const { entries } = useLogEntries(childId, addCalendarDays(today, -LOOKBACK_DAY_COUNT), today);
  const lastFeed = findLastFeed(entries);
  return lastFeed ? <Pill lastFeed={lastFeed} /> : <GuestLastFeedPill />;
}
