import { GUEST_TIMER_KEY } from '@/domain/timer/schemas';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';
import { useOpenSleep } from '@/hooks/log/useLogEntries';
import { useFeedingTimers } from '@/hooks/timer/useFeedingTimers';

import { FeedBar } from './FeedBar';
import { SleepBar } from './SleepBar';

function ChildBars({ childId, childName }: { childId: string; childName: string | null }) {
  const timer = useFeedingTimers()[childId];
  const sleep = useOpenSleep(childId);
  return (
    <>
      {timer && <FeedBar timer={timer} childId={childId} childName={childName} />}
      {sleep && <SleepBar sleep={sleep} childName={childName} />}
    </>
  );
}

/** One bar for each unfinished feed and open sleep of any child. */
export function RunningBars() {
  const { children } = useChildren();
  const { getChildName } = useChildText();
  const guestTimer = useFeedingTimers()[GUEST_TIMER_KEY];

  return (
    <>
      {guestTimer && <FeedBar timer={guestTimer} childName={null} />}
      {children.map((child) => (
        <ChildBars
          key={child.id}
          childId={child.id}
          childName={children.length > 1 ? getChildName(child) : null}
        />
      ))}
    </>
  );
}
