import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorText } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';
import { isLongFeed, measureFeed } from '@/domain/timer/feedingTimer';
import type { Feed } from '@/domain/timer/schemas';
import { useAction } from '@/hooks/common/useAction';
import { useToast } from '@/hooks/common/useToast';
import type { TimerSelection } from '@/hooks/timer/useTimerSelection';

import { LongFeedSheet } from './LongFeedSheet';

export function FinishButton({ timerKey, timer, childId }: TimerSelection) {
  const { t } = useTranslation();
  const { feedingTimers, services } = useRuntime();
  const { showSuccess, showFailure } = useToast();
  const [longFeed, setLongFeed] = useState<Feed | null>(null);

  const saveFeed = useAction(async (feed: Feed) => {
    const undoSave = await feedingTimers.finishTimer(timerKey, feed, childId);
    setLongFeed(null);
    showSuccess(t(childId ? 'timer.saved' : 'timer.savedOnPhone'), {
      label: t('log.undo'),
      onPress: () => void undoSave().catch(showFailure),
    });
  });

  function finishFeed(): void {
    if (!timer) return;
    const feed = measureFeed(timer, services.clock.getNow());
    if (isLongFeed(feed)) setLongFeed(feed);
    else void saveFeed.run(feed);
  }

  return (
    <>
      {timer && !longFeed && <ErrorText message={saveFeed.failureText} />}
      <Button
        label={t('timer.finish')}
        isDisabled={!timer}
        isBusy={saveFeed.isBusy}
        onPress={finishFeed}
      />
      {longFeed && (
        <LongFeedSheet
          feed={longFeed}
          isBusy={saveFeed.isBusy}
          errorMessage={saveFeed.failureText}
          onSave={saveFeed.run}
          onClose={() => setLongFeed(null)}
        />
      )}
    </>
  );
}
