import { startOfMinute } from 'date-fns/startOfMinute';

import { Chip } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import { MINUTE_MS } from '@/domain/time/durations';
import { useDurationText } from '@/hooks/common/useDurationText';

import { ChipScroller } from './ChipScroller';

const OFFSETS_MS = [5, 10, 15, 30, 60].map((minutes) => minutes * MINUTE_MS);

/** Sets a time shortly before now with one tap, because parents log once their hands are free. */
export function RecentTimeChips({ onPick }: { onPick(instant: number): void }) {
  const { clock } = useServices();
  const { formatAgo } = useDurationText();
  return (
    <ChipScroller>
      {OFFSETS_MS.map((offsetMs) => (
        <Chip
          key={offsetMs}
          label={formatAgo(offsetMs)}
          onPress={() => onPick(startOfMinute(clock.getNow() - offsetMs).getTime())}
        />
      ))}
    </ChipScroller>
  );
}
